import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** Asks before the back button, a swipe or a close button leaves a screen with unsaved edits. */
export function DiscardGuard({ hasEdits }: { hasEdits: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      icon="create"
      tone="destructive"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
