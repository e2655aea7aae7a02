import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useIsOffline } from '../../hooks/useIsOffline';

function FamilyUnavailable({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const retry = useSession((state) => state.retryOpeningFamily);
  const signOut = useSession((state) => state.signOut);
  useEffect(
    () =>
      connectivity.subscribe(({ isOffline }, previous) => {
        if (previous.isOffline && !isOffline) void retry();
      }),
    [connectivity, retry],
  );

  return (
    <EmptyState mood="think" title={t('accounts.opening.failedTitle')} message={message}>
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
      <Button label={t('accounts.settings.signOut')} variant="text" onPress={signOut} />
    </EmptyState>
  );
}

/** Shown between signing in and Home, while the account's family is found or created. */
export function OpeningFamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const { tones } = useColors();
  const isOffline = useIsOffline();
  const session = useSession((state) => state.session);
  return (
    <Screen testID="opening-screen">
      {session.status === 'familyUnavailable' ? (
        <FamilyUnavailable
          message={isOffline ? t('common.reconnectToLoad') : t(`errors.${session.errorCode}`)}
        />
      ) : (
        <EmptyState title={t('accounts.opening.title')}>
          <ActivityIndicator color={tones.primary.foreground} aria-label={t('common.loading')} />
        </EmptyState>
      )}
    </Screen>
  );
}
