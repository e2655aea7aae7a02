import { z } from 'zod';

import type { SyncedSummary } from './contracts/pairing';
import { playableQuestionSchema, type PlayHistory } from './playableQuestion';

/** Bounds for one child, chosen so that five children fit Android's 6 MB of AsyncStorage. */
export const CACHE_LIMITS = {
  maxQuestionBytes: 500_000,
  maxDownloadCountPerSubject: 2000,
  maxHistoryCount: 2500,
  playedDayCount: 7,
} as const;

const CLOCK_TOLERANCE_MS = 60_000;

export const cachedSubjectSchema = z.object({
  subjectId: z.string(),
  questionsVersion: z.string(),
  /** Most recently approved first. */
  questions: z.array(playableQuestionSchema),
});

export type CachedSubject = z.infer<typeof cachedSubjectSchema>;

/**
 * Returns `subjects` within `maxQuestionBytes`. They take turns to keep their next question, so a
 * large subject cannot displace a small one. A subject that loses nothing keeps its identity.
 */
export function trimCachedSubjects(subjects: readonly CachedSubject[]): CachedSubject[] {
  const encoder = new TextEncoder();
  const longestCount = Math.max(0, ...subjects.map(({ questions }) => questions.length));
  let keptCount = 0;
  let byteCount = 0;
  for (; keptCount < longestCount; keptCount++) {
    const nextQuestions = subjects.flatMap(({ questions }) => questions[keptCount] ?? []);
    byteCount += encoder.encode(JSON.stringify(nextQuestions)).length;
    if (byteCount > CACHE_LIMITS.maxQuestionBytes) break;
  }
  return subjects.map((subject) =>
    subject.questions.length <= keptCount
      ? subject
      : { ...subject, questions: subject.questions.slice(0, keptCount) },
  );
}

/**
 * Returns `history` updated with the server's `summaries`. A later local answer is kept, since the
 * server may not have counted it yet, unless a wrong clock dated it after `syncedAt`.
 */
export function mergeHistory(
  history: PlayHistory,
  summaries: readonly SyncedSummary[],
  syncedAt: number,
): PlayHistory {
  const entries = new Map(Object.entries(history));
  for (const { questionId, lastSeenAt, wasLastAttemptCorrect } of summaries) {
    const localSeenAt = entries.get(questionId)?.[0] ?? -Infinity;
    if (localSeenAt <= lastSeenAt || localSeenAt > syncedAt + CLOCK_TOLERANCE_MS) {
      entries.set(questionId, [lastSeenAt, wasLastAttemptCorrect]);
    }
  }
  const newestFirst = [...entries].sort((left, right) => right[1][0] - left[1][0]);
  return Object.fromEntries(newestFirst.slice(0, CACHE_LIMITS.maxHistoryCount));
}

/** Returns the latest distinct days of `dayKeys`. */
export function getRecentDayKeys(dayKeys: readonly string[]): string[] {
  return [...new Set(dayKeys)].sort().slice(-CACHE_LIMITS.playedDayCount);
}
