import type { Question } from '@pagesprout/domain/question';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { createErrorToast, useToast } from '../../context/ToastContext';
import { getErrorCode } from '../../lib/errors';
import { reviewQuestion, undoReview, type Verdict } from '../../services/review/reviewService';

/**
 * Returns a stable function that records a verdict and offers Undo. It does not wait for the
 * server, so the parent can go straight on; a refused write returns the card and says why. The
 * function returns false when the phone is offline and nothing was written.
 */
export function useSubmitVerdict(
  childId: string,
): (question: Question, verdict: Verdict) => boolean {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const { showToast } = useToast();
  const scope = useChildScope(childId);

  return useCallback(
    (question, verdict) => {
      function showError(error: unknown): void {
        showToast(createErrorToast(getErrorCode(error)));
      }

      function checkConnection(): boolean {
        const { isOffline } = connectivity.getState();
        if (isOffline) showToast(createErrorToast('offline'));
        return !isOffline;
      }

      if (!checkConnection()) return false;
      const write = reviewQuestion(scope, question, verdict);
      write.catch(showError);

      function undoVerdict(): void {
        if (!checkConnection()) return;
        // After a refused write the next revision is another phone's, which must not be undone.
        write.then(() => undoReview(scope, question)).catch(showError);
        showToast({ message: t('review.results.undone') });
      }

      // Only a child can raise a flag, so clearing one with no change of status has no undo.
      const canUndo = verdict.status !== question.status;
      showToast({
        message: t(`review.results.${verdict.status}`),
        action: canUndo ? { label: t('common.undo'), onPress: undoVerdict } : undefined,
      });
      return true;
    },
    [connectivity, scope, showToast, t],
  );
}
