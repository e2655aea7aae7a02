import { assessConcept, MASTERY_RULE } from '@pagesprout/domain/progress';

import { createRandom, type Random } from '../fixtures/photoText';

export const SIMULATED_ACCURACY = 0.9;

const TRIAL_COUNT = 1000;
const SEED = 1;

/** A child can always replay old questions, so only the first attempts limit mastery. */
const FINAL_STREAK = Array.from({ length: MASTERY_RULE.streakLength }, () => ({ correct: true }));

/** Plays every question of one concept. The comeback after a mistake uses up an unseen question. */
function simulateConcept(questionCount: number, random: Random): boolean {
  const counts = { firstAttemptCorrect: 0, firstAttemptTotal: 0 };
  for (let unseenCount = questionCount; unseenCount > 0; unseenCount--) {
    counts.firstAttemptTotal += 1;
    if (random() < SIMULATED_ACCURACY) counts.firstAttemptCorrect += 1;
    else unseenCount -= 1;
  }
  return assessConcept(counts, FINAL_STREAK).state === 'mastered';
}

/** Returns the mean number of concepts, with `conceptSizes` questions each, that a child masters. */
export function estimateMasteredCount(conceptSizes: readonly number[]): number {
  const random = createRandom(SEED);
  let masteredCount = 0;
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex++) {
    masteredCount += conceptSizes.filter((size) => simulateConcept(size, random)).length;
  }
  return masteredCount / TRIAL_COUNT;
}
