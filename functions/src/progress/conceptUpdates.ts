import { MASTERY_RULE } from '@pagesprout/domain/progress';
import type {
  AttemptRecord,
  ConceptCounts,
  ConceptMastery,
  QuestionSummary,
} from '@pagesprout/domain/progressEntities';
import { getContribution, NO_CONTRIBUTION } from '@pagesprout/domain/questionHistory';

import { readEntities } from '../lib/documents';
import type { ChildTransaction } from './childTransaction';
import { buildConceptFigures, type SummaryFields } from './derivedDocuments';

export interface SummaryChange {
  questionId: string;
  previous: SummaryFields | null;
  next: SummaryFields;
}

export interface ConceptUpdate {
  conceptId: string;
  fields: Omit<ConceptMastery, 'id' | 'updatedAt'>;
  masteredCountChange: number;
}

/** A concept's latest three attempts lie in its three most recently answered questions. */
async function readAttemptsAtOtherQuestions(
  { transaction, getCollection }: ChildTransaction,
  conceptId: string,
  questionId: string,
): Promise<AttemptRecord[]> {
  const latestSummaries = getCollection('questionSummaries')
    .where('conceptId', '==', conceptId)
    .orderBy('lastAttemptKey', 'desc')
    .limit(MASTERY_RULE.streakLength + 1);
  return readEntities<QuestionSummary>(await transaction.get(latestSummaries))
    .filter((summary) => summary.id !== questionId)
    .flatMap((summary) => getContribution(summary).recentAttempts);
}

async function prepareConceptUpdate(
  context: ChildTransaction,
  conceptId: string,
  { questionId, previous, next }: SummaryChange,
): Promise<ConceptUpdate> {
  const stored = await context.read<ConceptMastery>('conceptMastery', conceptId);
  const removed = previous?.conceptId === conceptId ? getContribution(previous) : NO_CONTRIBUTION;
  const added = next.conceptId === conceptId ? getContribution(next) : NO_CONTRIBUTION;

  function getCount(field: keyof ConceptCounts): number {
    return (stored?.[field] ?? 0) - removed[field] + added[field];
  }
  const counts = {
    questionCount: getCount('questionCount'),
    unseenCount: getCount('unseenCount'),
    firstAttemptCorrect: getCount('firstAttemptCorrect'),
    firstAttemptTotal: getCount('firstAttemptTotal'),
  };

  const hasLostAttempts =
    removed.recentAttempts.length > 0 &&
    (added.recentAttempts.length === 0 || previous?.answerKeyVersion !== next.answerKeyVersion);
  const otherAttempts = hasLostAttempts
    ? await readAttemptsAtOtherQuestions(context, conceptId, questionId)
    : (stored?.recentAttempts ?? []);
  const figures = buildConceptFigures(counts, [...otherAttempts, ...added.recentAttempts]);

  const isOnlyQuestion = added.questionCount === 1 && counts.questionCount === 1;
  const concept = stored && !isOnlyQuestion ? stored.concept : next.concept;
  return {
    conceptId,
    fields: { ...figures, concept, childId: context.child.id, subjectId: next.subjectId },
    masteredCountChange:
      Number(figures.state === 'mastered') - Number(stored?.state === 'mastered'),
  };
}

/** Returns the new fields of the question's concept, and of its previous one if it has moved. */
export function prepareConceptUpdates(
  context: ChildTransaction,
  change: SummaryChange,
): Promise<ConceptUpdate[]> {
  const { previous, next } = change;
  const conceptIds = new Set([next.conceptId, (previous ?? next).conceptId]);
  return Promise.all([...conceptIds].map((id) => prepareConceptUpdate(context, id, change)));
}
