import { getEffectiveTier } from '@pagesprout/domain/plans';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/accounts/RowGroup';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useSession } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useHasPassword } from '../../../hooks/accounts/useHasPassword';
import { useParentEmail } from '../../../hooks/accounts/useParentEmail';
import { useFamily } from '../../../hooks/useFamily';
import type { ParentScreenProps } from '../../../navigation/parentStack';
import { SetPasswordSheet } from './SetPasswordSheet';

const LEGAL_ROWS = [
  { document: 'privacy', icon: 'shield-checkmark' },
  { document: 'terms', icon: 'document-text' },
] as const;

export function SettingsScreen({ navigation }: ParentScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const email = useParentEmail();
  const hasPassword = useHasPassword();
  const family = useFamily().data;
  const signOut = useSession((state) => state.signOut);
  const [openModal, setOpenModal] = useState<'setPassword' | 'signOut' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  function confirmPasswordSaved(): void {
    closeModal();
    showToast({ message: t('accounts.setPassword.saved') });
  }

  return (
    <Screen header={<ScreenHeader title={t('accounts.settings.title')} />} testID="settings-screen">
      <RowGroup>
        <ListRow
          title={t('accounts.settings.account')}
          subtitle={email}
          leading={<IconTile icon="person" />}
        />
        <ListRow
          title={t('accounts.settings.plan')}
          leading={<IconTile icon="sparkles" tone="violet" />}
          badge={
            family && <Badge label={t(`accounts.tiers.${getEffectiveTier(family, new Date())}`)} />
          }
          onPress={() => navigation.navigate('Access', {})}
          testID="settings-plan"
        />
        {!hasPassword && (
          <ListRow
            title={t('accounts.setPassword.title')}
            subtitle={t('accounts.settings.setPasswordHint')}
            leading={<IconTile icon="key" tone="orange" />}
            onPress={() => setOpenModal('setPassword')}
            testID="settings-set-password"
          />
        )}
      </RowGroup>
      <SectionHeading title={t('accounts.settings.data')} />
      <RowGroup>
        <ListRow
          title={t('accounts.export.title')}
          subtitle={t('accounts.settings.exportHint')}
          leading={<IconTile icon="download" tone="teal" />}
          onPress={() => navigation.navigate('Export')}
          testID="settings-export"
        />
        <ListRow
          title={t('accounts.deleteFamily.title')}
          titleColor="destructive"
          subtitle={t('accounts.settings.deleteHint')}
          leading={<IconTile icon="trash" tone="destructive" />}
          onPress={() => navigation.navigate('DeleteFamily')}
          testID="settings-delete"
        />
      </RowGroup>
      <SectionHeading title={t('accounts.settings.about')} />
      <RowGroup>
        {LEGAL_ROWS.map(({ document, icon }) => (
          <ListRow
            key={document}
            title={t(`accounts.legal.${document}.title`)}
            leading={<IconTile icon={icon} tone="neutral" />}
            onPress={() => navigation.navigate('Legal', { document })}
            testID={`settings-${document}`}
          />
        ))}
      </RowGroup>
      <Button
        label={t('accounts.settings.signOut')}
        icon="log-out-outline"
        variant="outline"
        onPress={() => setOpenModal('signOut')}
        testID="settings-sign-out"
      />
      <Text variant="caption" color="secondary" isCentered>
        {t('common.educationalNotice')}
      </Text>
      {openModal === 'setPassword' && (
        <SetPasswordSheet onDone={confirmPasswordSaved} onClose={closeModal} />
      )}
      {openModal === 'signOut' && (
        <Dialog
          icon="log-out"
          title={t('accounts.settings.signOutTitle')}
          message={t('accounts.settings.signOutMessage')}
          confirmLabel={t('accounts.settings.signOut')}
          onConfirm={signOut}
          onCancel={closeModal}
        />
      )}
    </Screen>
  );
}
