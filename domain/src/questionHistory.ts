import { MASTERY_RULE } from './progress';
import type { AttemptRecord, ConceptCounts, QuestionHistory } from './progressEntities';
import type { Question } from './question';
import type { SubjectTotals } from './subject';

// A history only keeps maxima and minima (of revisions, answer keys and attempt times), so applying
// the same questions and attempts again, or in another order, gives the same history.

export const EMPTY_HISTORY: QuestionHistory = {
  concept: '',
  status: 'approved',
  isFlagged: false,
  isDeleted: true,
  revision: -1,
  answerKeyVersion: 0,
  earliestAttempt: null,
  recentAttempts: [],
};

/** Returns a string that sorts attempts by time. Clamping can make `answeredAt` values equal. */
export function getAttemptKey({ answeredAt, reportedAt, id }: AttemptRecord): string {
  return `${answeredAt.toISOString()} ${reportedAt.toISOString()} ${id}`;
}

/** Returns the distinct members of `attempts`, newest first. */
function sortAttempts(attempts: readonly AttemptRecord[]): AttemptRecord[] {
  const attemptsById = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  return [...attemptsById.values()].sort((left, right) =>
    getAttemptKey(left) < getAttemptKey(right) ? 1 : -1,
  );
}

export function selectRecentAttempts(attempts: readonly AttemptRecord[]): AttemptRecord[] {
  return sortAttempts(attempts).slice(0, MASTERY_RULE.streakLength);
}

/** Returns the earliest and the recent attempts of `history`, newest first. */
export function getKnownAttempts(history: QuestionHistory): AttemptRecord[] {
  const { earliestAttempt, recentAttempts } = history;
  return earliestAttempt ? sortAttempts([earliestAttempt, ...recentAttempts]) : [];
}

function advanceAnswerKey(history: QuestionHistory, answerKeyVersion: number): QuestionHistory {
  if (answerKeyVersion <= history.answerKeyVersion) return history;
  return { ...history, answerKeyVersion, earliestAttempt: null, recentAttempts: [] };
}

/** Returns `history` with the state of `question`, unless it already has a later revision. */
export function applyQuestion(history: QuestionHistory, question: Question): QuestionHistory {
  if (question.revision < history.revision) return history;
  const { concept, status, revision, flaggedAt, answerKeyVersion } = question;
  const isFlagged = flaggedAt !== null;
  return { ...advanceAnswerKey(history, answerKeyVersion), concept, status, revision, isFlagged };
}

/** Returns `history` with `attempt`, unless it was marked against another answer key. */
export function applyAttempt(
  history: QuestionHistory,
  attempt: AttemptRecord,
  answerKeyVersion: number,
): QuestionHistory {
  // A deleted question's last revision may not have been applied yet.
  const current = history.isDeleted ? advanceAnswerKey(history, answerKeyVersion) : history;
  if (answerKeyVersion !== current.answerKeyVersion) return history;
  const attempts = sortAttempts([attempt, ...getKnownAttempts(current)]);
  return {
    ...current,
    earliestAttempt: attempts.at(-1) ?? null,
    recentAttempts: selectRecentAttempts(attempts),
  };
}

/** Returns the first attempt. A question first seen as a comeback has none. */
export function getFirstAttempt({ earliestAttempt }: QuestionHistory): AttemptRecord | null {
  return earliestAttempt?.isComeback ? null : earliestAttempt;
}

/** What one question adds to the totals of its subject, concept and day. */
export interface Contribution extends ConceptCounts, Omit<SubjectTotals, 'masteredCount'> {
  /** The day of the first attempt. */
  dayKey: string | null;
  recentAttempts: AttemptRecord[];
}

/** A rejected question's attempts do not count. A deleted question's attempts do. */
export function getContribution(history: QuestionHistory): Contribution {
  const isRejected = history.status === 'rejected';
  const firstAttempt = isRejected ? null : getFirstAttempt(history);
  const isPending = !history.isDeleted && history.status === 'pending';
  const isApproved = !history.isDeleted && history.status === 'approved';
  return {
    pendingCount: Number(isPending),
    approvedCount: Number(isApproved),
    flaggedCount: Number(!history.isDeleted && history.isFlagged),
    questionCount: Number(isPending || isApproved),
    unseenCount: Number(isApproved && history.earliestAttempt === null),
    firstAttemptTotal: Number(firstAttempt !== null),
    firstAttemptCorrect: Number(firstAttempt?.correct === true),
    dayKey: firstAttempt?.dayKey ?? null,
    recentAttempts: isRejected ? [] : history.recentAttempts,
  };
}

export const NO_CONTRIBUTION = getContribution(EMPTY_HISTORY);
