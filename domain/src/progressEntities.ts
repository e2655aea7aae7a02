import type { FirstAttemptCounts } from './progress';
import type { QuestionStatus } from './question';
import type { Attempt, Round } from './round';

/** The part of an attempt that the summaries keep. */
export interface AttemptRecord extends Pick<
  Attempt,
  'id' | 'answeredAt' | 'reportedAt' | 'correct' | 'isComeback' | 'chosenOptionText'
> {
  /** The calendar day of `answeredAt` in the family's time zone, as `yyyy-MM-dd`. */
  dayKey: string;
}

/** What the totals currently include for one question. */
export interface QuestionHistory {
  concept: string;
  status: QuestionStatus;
  isFlagged: boolean;
  isDeleted: boolean;
  revision: number;
  answerKeyVersion: number;
  /** The earliest attempt at `answerKeyVersion`, which may be a comeback. */
  earliestAttempt: AttemptRecord | null;
  /** The latest attempts at `answerKeyVersion`, newest first. */
  recentAttempts: AttemptRecord[];
}

/** One child's history with one question. Its id is the question's, and it outlives the question. */
export interface QuestionSummary extends QuestionHistory {
  id: string;
  subjectId: string;
  conceptId: string;
  /** Null while no attempt counts. */
  lastSeenAt: Date | null;
  wasLastAttemptCorrect: boolean | null;
  /** Sorts summaries in the order of their latest attempts. */
  lastAttemptKey: string | null;
  /** The server time of the latest write. */
  updatedAt: Date;
}

export interface ConceptCounts extends FirstAttemptCounts {
  /** Pending and approved questions. */
  questionCount: number;
  /** Approved questions with no attempt. */
  unseenCount: number;
}

export interface ConceptAssessment {
  /** The number of consecutive correct answers among the last three. */
  recentStreak: number;
  state: 'new' | 'practising' | 'mastered';
  needsPractice: boolean;
}

export interface ConceptMastery extends ConceptCounts, ConceptAssessment {
  id: string;
  childId: string;
  subjectId: string;
  concept: string;
  /** Newest first. */
  recentAttempts: AttemptRecord[];
  lastPractisedAt: Date | null;
  /** The server time of the latest write. */
  updatedAt: Date;
}

/** One subject's attempts on one calendar day of the family's time zone. */
export interface DailyTotal extends FirstAttemptCounts {
  id: string;
  subjectId: string;
  /** `yyyy-MM-dd` */
  dayKey: string;
}

/** A round with the fields that the functions derive. */
export interface RecordedRound extends Round {
  /** `endedAt`, or else `startedAt`, clamped between the device's pairing and receipt. */
  playedAt: Date;
  isEndRecorded: boolean;
  /** The members of `flaggedQuestionIds` whose flags have been raised. */
  recordedFlagIds: string[];
}
