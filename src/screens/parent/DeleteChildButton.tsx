import type { Child } from '@pagesprout/domain/child';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SPACING } from '../../config/layout';
import { useToast } from '../../context/ToastContext';
import { useDeleteChild } from '../../hooks/useChildActions';

interface DeleteChildButtonProps {
  child: Child;
  onDeleted: () => void;
}

export function DeleteChildButton({ child, onDeleted }: DeleteChildButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const deleteChild = useDeleteChild(child.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { name } = child;

  function closeDialog(): void {
    deleteChild.clearError();
    setIsDialogOpen(false);
  }

  async function confirmDeletion(): Promise<void> {
    if ((await deleteChild.run()).status !== 'succeeded') return;
    closeDialog();
    showToast({ message: t('family.childForm.deleted', { name }) });
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('family.childForm.delete')}
        variant="text"
        tone="destructive"
        icon="trash-outline"
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
        testID="child-form-delete"
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="destructive"
          title={t('family.childForm.deleteTitle', { name })}
          message={t('family.childForm.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          isConfirming={deleteChild.isRunning}
          errorCode={deleteChild.errorCode}
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.lg },
});
