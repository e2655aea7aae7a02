import type { Question, QuestionContent } from '@pagesprout/domain/question';
import { useCallback, useMemo, useRef } from 'react';

import { useChildScope } from '../../context/ParentContext';
import { getErrorCode } from '../../lib/errors';
import {
  QUESTION_PAGE_SIZE,
  type QuestionFilter,
  watchQuestion,
  watchQuestions,
} from '../../services/review/questionService';
import { editQuestion } from '../../services/review/reviewService';
import { type Action, useAction } from '../useAction';
import { type LiveData, useLiveData } from '../useLiveData';
import { type PagedItems, usePagedData } from '../usePagedData';

export function useQuestions(
  childId: string,
  { list, subjectId, materialId }: QuestionFilter,
): LiveData<PagedItems<Question>> {
  const scope = useChildScope(childId);
  return usePagedData(
    useCallback(
      (maxCount) => watchQuestions(scope, { list, subjectId, materialId }, maxCount),
      [scope, list, subjectId, materialId],
    ),
    QUESTION_PAGE_SIZE,
  );
}

/**
 * Returns the size of a list: the number loaded when that is all of it, since `total` lags behind
 * by a trigger. An open-ended list with no `total` reads "40+".
 */
export function formatQuestionCount(page: PagedItems<Question>, total: number | undefined): string {
  const loadedCount = page.items.length;
  if (total === undefined) return page.hasMore ? `${loadedCount}+` : `${loadedCount}`;
  return `${total > QUESTION_PAGE_SIZE ? Math.max(total, loadedCount) : loadedCount}`;
}

export function useQuestion(childId: string, questionId: string): LiveData<Question> {
  const scope = useChildScope(childId);
  return useLiveData(useMemo(() => watchQuestion(scope, questionId), [scope, questionId]));
}

/** Saves an edit of the revision that `question` has. */
export function useEditQuestion(question: Question): Action<[QuestionContent]> {
  const scope = useChildScope(question.childId);
  const timedOutContentsRef = useRef<QuestionContent[]>([]);
  return useAction(async (content: QuestionContent) => {
    try {
      await editQuestion(scope, question, content, timedOutContentsRef.current);
    } catch (error) {
      if (getErrorCode(error) === 'offline') timedOutContentsRef.current.push(content);
      throw error;
    }
  });
}
