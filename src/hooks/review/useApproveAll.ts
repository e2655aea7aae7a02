import type { Question } from '@pagesprout/domain/question';
import { useTranslation } from 'react-i18next';

import { useChildScope } from '../../context/ParentContext';
import { createErrorToast, type Toast, useToast } from '../../context/ToastContext';
import { fetchQuestions, type QuestionFilter } from '../../services/review/questionService';
import {
  approveQuestions,
  type QuestionRevision,
  returnQuestionsToReview,
} from '../../services/review/reviewService';
import { type Action, useAction } from '../useAction';
import { usePrepareRetry } from '../usePrepareRetry';

export function useFetchQuestions(childId: string): Action<[QuestionFilter], Question[]> {
  const scope = useChildScope(childId);
  return useAction((filter: QuestionFilter) => fetchQuestions(scope, filter));
}

/** Approves the questions that have not changed, and reports the result in a toast with Undo. */
export function useApproveQuestions(childId: string): Action<[Question[]]> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const scope = useChildScope(childId);
  const prepareRetry = usePrepareRetry();

  function createResultToast(
    key: 'approvedMany' | 'returnedMany',
    writtenCount: number,
    requestedCount: number,
  ): Toast {
    const result = t(`review.results.${key}`, { count: writtenCount });
    const count = requestedCount - writtenCount;
    if (count === 0) return { message: result };
    return { message: t('review.results.skipped', { result, count }), isError: true };
  }

  const undo = useAction(async (approved: QuestionRevision[]) => {
    const returned = await returnQuestionsToReview(scope, approved);
    showToast(createResultToast('returnedMany', returned.length, approved.length));
  });

  async function undoApproval(approved: QuestionRevision[]): Promise<void> {
    const outcome = await undo.run(approved);
    if (outcome.status !== 'failed') return;
    // The toast outlives this hook's component, so `undo` does not keep its error code.
    const retryUndo = (): Promise<void> => {
      prepareRetry(outcome.errorCode);
      return undoApproval(approved);
    };
    showToast({
      ...createErrorToast(outcome.errorCode),
      action: { label: t('common.retry'), onPress: retryUndo },
    });
  }

  return useAction(async (questions: Question[]) => {
    const approved = await approveQuestions(scope, questions);
    const action = { label: t('common.undo'), onPress: () => undoApproval(approved) };
    showToast({
      ...createResultToast('approvedMany', approved.length, questions.length),
      action: approved.length > 0 ? action : undefined,
    });
  });
}
