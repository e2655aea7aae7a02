import type { Subject, SubjectTotals } from '@pagesprout/domain/subject';
import { useState } from 'react';

import type { ChildTabParams } from '../../navigation/childTabs';
import type { QuestionFilter } from '../../services/review/questionService';

type ReviewParams = ChildTabParams['Review'];

function toFilter({ isFlagged, status, subjectId, materialId }: ReviewParams = {}): QuestionFilter {
  return {
    list: isFlagged ? 'flagged' : (status ?? 'pending'),
    subjectId: subjectId ?? null,
    materialId: materialId ?? null,
  };
}

/** Returns the size of the filter's list where the subject totals hold it. */
export function getListTotal(
  totals: SubjectTotals,
  { list, materialId }: QuestionFilter,
): number | undefined {
  return materialId !== null || list === 'rejected' ? undefined : totals[`${list}Count`];
}

/** Returns the filter that the parent chose, until a navigation brings new `params`. */
export function useQuestionFilter(
  params: ReviewParams,
  subjects: Subject[],
): [QuestionFilter, (filter: QuestionFilter) => void] {
  const [choice, setChoice] = useState<{ params: ReviewParams; filter: QuestionFilter }>();
  const filter = choice && choice.params === params ? choice.filter : toFilter(params);
  const isSubjectDeleted =
    filter.subjectId !== null && !subjects.some(({ id }) => id === filter.subjectId);
  return [
    isSubjectDeleted ? { ...filter, subjectId: null, materialId: null } : filter,
    (chosenFilter) => setChoice({ params, filter: chosenFilter }),
  ];
}
