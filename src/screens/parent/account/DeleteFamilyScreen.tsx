import { DELETION_CONFIRMATION } from '@pagesprout/domain/contracts/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/accounts/RowGroup';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useDeleteFamily } from '../../../hooks/accounts/useDeleteFamily';
import { useLinkedProviders } from '../../../hooks/accounts/useReauthentication';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { ConfirmIdentitySheet } from './ConfirmIdentitySheet';

const EFFECTS = [
  { name: 'data', icon: 'trash', tone: 'destructive' },
  { name: 'devices', icon: 'log-out', tone: 'destructive' },
  { name: 'subscription', icon: 'card', tone: 'attention' },
] as const;

export function DeleteFamilyScreen({
  navigation,
}: ParentScreenProps<'DeleteFamily'>): ReactElement {
  const { t } = useTranslation();
  const deleteFamily = useDeleteFamily();
  // Revoking Apple's token takes an authorization code, which only a new Apple sign-in gives.
  const requiredProvider = useLinkedProviders().find((provider) => provider === 'apple');
  const [confirmation, setConfirmation] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);

  async function startDeletion(): Promise<void> {
    if (requiredProvider) return setIsConfirming(true);
    const outcome = await deleteFamily.run(null);
    if (outcome.status === 'failed' && outcome.errorCode === 'recent_sign_in_required') {
      deleteFamily.clearError();
      setIsConfirming(true);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.deleteFamily.title')} />}
      footer={
        <>
          <TextField
            label={t('accounts.deleteFamily.label', { word: DELETION_CONFIRMATION })}
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            testID="delete-family-confirmation"
          />
          <ErrorNotice errorCode={deleteFamily.errorCode} />
          <Button
            label={t('accounts.deleteFamily.submit')}
            tone="destructive"
            isLoading={deleteFamily.isRunning}
            isDisabled={confirmation.trim().toUpperCase() !== DELETION_CONFIRMATION}
            onPress={startDeletion}
            testID="delete-family-submit"
          />
        </>
      }
      testID="delete-family-screen"
    >
      <Text variant="title" role="heading">
        {t('accounts.deleteFamily.heading')}
      </Text>
      <RowGroup>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            {...t(`accounts.deleteFamily.effects.${name}`, { returnObjects: true })}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
      <Button
        label={t('accounts.deleteFamily.exportFirst')}
        icon="download-outline"
        variant="text"
        onPress={() => navigation.navigate('Export')}
      />
      {isConfirming && (
        <ConfirmIdentitySheet
          requiredProvider={requiredProvider}
          onConfirmed={({ appleAuthorizationCode }) => deleteFamily.run(appleAuthorizationCode)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
