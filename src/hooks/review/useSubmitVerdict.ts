import type { ErrorCode } from '@pagesprout/domain/errors';
import type { Question } from '@pagesprout/domain/question';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildScope } from '../../context/ParentContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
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
      function showError(errorCode: ErrorCode): void {
        showToast({ message: t(`errors.${errorCode}`), isError: true });
      }

      function startWrite(write: () => Promise<void>): boolean {
        if (connectivity.getState().isOffline) {
          showError('offline');
          return false;
        }
        write().catch((error: unknown) => showError(getErrorCode(error)));
        return true;
      }

      function undoVerdict(): void {
        if (startWrite(() => undoReview(scope, question))) {
          showToast({ message: t('review.results.undone') });
        }
      }

      if (!startWrite(() => reviewQuestion(scope, question, verdict))) return false;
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
