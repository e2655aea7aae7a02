import { assessConcept } from '@pagesprout/domain/progress';
import type {
  AttemptRecord,
  ConceptCounts,
  ConceptMastery,
  QuestionHistory,
  QuestionSummary,
} from '@pagesprout/domain/progressEntities';
import {
  getAttemptKey,
  getContribution,
  selectRecentAttempts,
} from '@pagesprout/domain/questionHistory';
import { getComparisonKey } from '@pagesprout/domain/text';

import { getSha256 } from '../lib/hash';

export type SummaryFields = Omit<QuestionSummary, 'id' | 'updatedAt'>;
export type ConceptFigures = Omit<
  ConceptMastery,
  'id' | 'childId' | 'subjectId' | 'concept' | 'updatedAt'
>;

/** Tags that differ only in case or spacing share an id. Hashing keeps the tag out of the path. */
export function getConceptId(subjectId: string, concept: string): string {
  const digest = getSha256(getComparisonKey(concept));
  return `${subjectId}_${digest.slice(0, 32)}`;
}

export function getDailyTotalId(subjectId: string, dayKey: string): string {
  return `${subjectId}_${dayKey}`;
}

export function buildSummaryFields(subjectId: string, history: QuestionHistory): SummaryFields {
  const [lastAttempt] = getContribution(history).recentAttempts;
  return {
    ...history,
    subjectId,
    conceptId: getConceptId(subjectId, history.concept),
    lastSeenAt: lastAttempt?.answeredAt ?? null,
    wasLastAttemptCorrect: lastAttempt?.correct ?? null,
    lastAttemptKey: lastAttempt ? getAttemptKey(lastAttempt) : null,
  };
}

/** `attempts` must include the concept's latest three. */
export function buildConceptFigures(
  counts: ConceptCounts,
  attempts: readonly AttemptRecord[],
): ConceptFigures {
  const recentAttempts = selectRecentAttempts(attempts);
  return {
    ...counts,
    ...assessConcept(counts, recentAttempts),
    recentAttempts,
    lastPractisedAt: recentAttempts[0]?.answeredAt ?? null,
  };
}
