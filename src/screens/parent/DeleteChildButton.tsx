import type { Child } from '@pagesprout/domain/child';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components/DeleteButton';
import { useDeleteChild } from '../../hooks/useChildActions';

interface DeleteChildButtonProps {
  child: Child;
  onDeleted: () => void;
}

export function DeleteChildButton({ child, onDeleted }: DeleteChildButtonProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteChild(child.id);
  const { name } = child;
  return (
    <DeleteButton
      label={t('family.childForm.delete')}
      dialogTitle={t('family.childForm.deleteTitle', { name })}
      dialogMessage={t('family.childForm.deleteMessage', { name })}
      deletedMessage={t('family.childForm.deleted', { name })}
      deletion={deletion}
      onDeleted={onDeleted}
      testID="child-form-delete"
    />
  );
}
