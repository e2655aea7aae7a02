import type { Child } from '@pagesprout/domain/child';
import type { Question } from '@pagesprout/domain/question';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SPACING } from '../../../config/layout';
import { createErrorToast, useToast } from '../../../context/ToastContext';
import { useApproveQuestions, useFetchQuestions } from '../../../hooks/review/useApproveAll';
import type { QuestionFilter } from '../../../services/review/questionService';

interface ConfirmationProps {
  child: Child;
  questions: Question[];
  onClose: () => void;
}

function Confirmation({ child, questions, onClose }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const approveQuestions = useApproveQuestions(child.id);

  async function confirmApproval(): Promise<void> {
    if ((await approveQuestions.run(questions)).status === 'succeeded') onClose();
  }

  return (
    <Dialog
      icon="checkmark-done"
      tone="correct"
      title={t('review.approveAll.title', { count: questions.length })}
      message={t('review.approveAll.message', { name: child.name })}
      confirmLabel={t('review.approveAll.confirm', { count: questions.length })}
      isConfirming={approveQuestions.isRunning}
      errorCode={approveQuestions.errorCode}
      onConfirm={confirmApproval}
      onCancel={onClose}
    />
  );
}

interface ApproveAllButtonProps {
  child: Child;
  filter: QuestionFilter;
  /** The button hides while its dialog stays open, as the list empties during approval. */
  isVisible: boolean;
}

/** Approves the revisions that its confirmation counted, and no question that arrives later. */
export function ApproveAllButton({
  child,
  filter,
  isVisible,
}: ApproveAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const fetchQuestions = useFetchQuestions(child.id);
  const [questions, setQuestions] = useState<Question[]>([]);

  async function openConfirmation(): Promise<void> {
    const outcome = await fetchQuestions.run(filter);
    if (outcome.status === 'succeeded') setQuestions(outcome.result);
    if (outcome.status === 'failed') showToast(createErrorToast(outcome.errorCode));
  }

  return (
    <>
      {isVisible && (
        <Button
          label={t('review.approveAll.action')}
          variant="text"
          size="compact"
          isLoading={fetchQuestions.isRunning}
          onPress={openConfirmation}
          style={styles.button}
          testID="review-approve-all"
        />
      )}
      {questions.length > 0 && (
        <Confirmation child={child} questions={questions} onClose={() => setQuestions([])} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, marginHorizontal: -SPACING.sm },
});
