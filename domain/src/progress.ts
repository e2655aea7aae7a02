import type { AttemptRecord, ConceptAssessment } from './progressEntities';

export const MASTERY_RULE = { minAttemptCount: 5, minPercent: 80, streakLength: 3 } as const;
const PRACTICE_RULE = { minAttemptCount: 3, belowPercent: 60 } as const;

export interface FirstAttemptCounts {
  firstAttemptCorrect: number;
  firstAttemptTotal: number;
}

/** Returns first-attempt accuracy as a whole percentage, or null with no first attempt. */
export function getAccuracyPercent(counts: FirstAttemptCounts): number | null {
  if (counts.firstAttemptTotal === 0) return null;
  return Math.round((100 * counts.firstAttemptCorrect) / counts.firstAttemptTotal);
}

/** Compares the exact ratio, so that 79.6% does not round up to 80%. */
function reachesPercent(counts: FirstAttemptCounts, percent: number): boolean {
  return 100 * counts.firstAttemptCorrect >= percent * counts.firstAttemptTotal;
}

/** Classifies a concept. `recentAttempts` is newest first and includes repeats and comebacks. */
export function assessConcept(
  counts: FirstAttemptCounts,
  recentAttempts: readonly Pick<AttemptRecord, 'correct'>[],
): ConceptAssessment {
  const mistakeIndex = recentAttempts.findIndex((attempt) => !attempt.correct);
  const recentStreak = mistakeIndex === -1 ? recentAttempts.length : mistakeIndex;
  const isMastered =
    counts.firstAttemptTotal >= MASTERY_RULE.minAttemptCount &&
    reachesPercent(counts, MASTERY_RULE.minPercent) &&
    recentStreak >= MASTERY_RULE.streakLength;
  const needsPractice =
    counts.firstAttemptTotal >= PRACTICE_RULE.minAttemptCount &&
    !reachesPercent(counts, PRACTICE_RULE.belowPercent);

  if (recentAttempts.length === 0) return { recentStreak, needsPractice, state: 'new' };
  return { recentStreak, needsPractice, state: isMastered ? 'mastered' : 'practising' };
}

export const CONCEPT_GROUPS = ['needsPractice', 'mastered', 'practising'] as const;

/** The list of the Progress tab in which a played concept appears. */
export type ConceptGroup = (typeof CONCEPT_GROUPS)[number];

export function getConceptGroup({ state, needsPractice }: ConceptAssessment): ConceptGroup {
  if (needsPractice) return 'needsPractice';
  return state === 'mastered' ? 'mastered' : 'practising';
}
