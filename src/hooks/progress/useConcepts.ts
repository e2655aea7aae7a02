import type { ConceptMastery, QuestionSummary } from '@pagesprout/domain/progressEntities';
import { useCallback, useMemo } from 'react';

import { useChildScope } from '../../context/ParentContext';
import {
  SUMMARY_PAGE_SIZE,
  watchAllConcepts,
  watchAnsweredQuestions,
  watchConcept,
} from '../../services/progress/progressService';
import { combineLiveData, type LiveData, useLiveData } from '../useLiveData';
import { type PagedItems, usePagedData } from '../usePagedData';

export interface ConceptDetails {
  concept: ConceptMastery;
  summaries: PagedItems<QuestionSummary>;
}

export function useConceptDetails(childId: string, conceptId: string): LiveData<ConceptDetails> {
  const scope = useChildScope(childId);
  return combineLiveData({
    concept: useLiveData(useMemo(() => watchConcept(scope, conceptId), [scope, conceptId])),
    summaries: usePagedData(
      useCallback(
        (maxCount) => watchAnsweredQuestions(scope, conceptId, maxCount),
        [scope, conceptId],
      ),
      SUMMARY_PAGE_SIZE,
    ),
  });
}

/** Returns the tags that the subject's questions use, in alphabetical order. */
export function useConceptTags(childId: string, subjectId: string): LiveData<string[]> {
  const scope = useChildScope(childId);
  const concepts = useLiveData(
    useMemo(() => watchAllConcepts({ ...scope, subjectId }), [scope, subjectId]),
  );
  if (concepts.status !== 'ready') return concepts;

  const tags = concepts.data.filter((item) => item.questionCount > 0).map((item) => item.concept);
  return { status: 'ready', data: tags.sort((left, right) => left.localeCompare(right)) };
}
