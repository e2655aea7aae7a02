import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

/** The number of distractors that a question shows when enough are available. */
export const DISTRACTOR_COUNT = QUESTION_LIMITS.maxOptionCount - 1;
export const MIN_DISTRACTOR_COUNT = 2;
