import type { Question } from '@pagesprout/domain/question';

import { useChildScope } from '../../context/ParentContext';
import { fetchQuestions, type QuestionFilter } from '../../services/review/questionService';
import { approveQuestions } from '../../services/review/reviewService';
import { type Action, useAction } from '../useAction';

export function useFetchQuestions(childId: string): Action<[QuestionFilter], Question[]> {
  const scope = useChildScope(childId);
  return useAction((filter: QuestionFilter) => fetchQuestions(scope, filter));
}

/** The result is the number approved, which excludes any question that has since changed. */
export function useApproveQuestions(childId: string): Action<[Question[]], number> {
  const scope = useChildScope(childId);
  return useAction((questions: Question[]) => approveQuestions(scope, questions));
}
