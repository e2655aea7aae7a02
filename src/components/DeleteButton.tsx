import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../context/ToastContext';
import type { Action } from '../hooks/useAction';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  /** Shown as a toast afterwards. */
  deletedMessage: string;
  deletion: Action<[]>;
  onDeleted: () => void;
  testID?: string;
}

/** Runs `deletion` once the user has confirmed it. */
export function DeleteButton({
  label,
  dialogTitle,
  dialogMessage,
  deletedMessage,
  deletion,
  onDeleted,
  testID,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    deletion.clearError();
    setIsDialogOpen(false);
  }

  async function confirmDeletion(): Promise<void> {
    if ((await deletion.run()).status !== 'succeeded') return;
    closeDialog();
    showToast({ message: deletedMessage });
    onDeleted();
  }

  return (
    <>
      <Button
        label={label}
        variant="text"
        tone="neutral"
        size="compact"
        icon="trash-outline"
        onPress={() => setIsDialogOpen(true)}
        testID={testID}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="destructive"
          title={dialogTitle}
          message={dialogMessage}
          confirmLabel={t('common.delete')}
          isConfirming={deletion.isRunning}
          errorCode={deletion.errorCode}
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
