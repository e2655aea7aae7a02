import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../config/layout';
import {
  useChildMode,
  useChildModeActions,
  useChildModeStatus,
} from '../../context/ChildModeContext';
import { usePairChildDevice, usePairingLockRemainingMs } from '../../hooks/childMode/usePairing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CodeEntry } from './CodeEntry';
import { CodeScanner } from './CodeScanner';

export function PairScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairing = usePairChildDevice();
  const lockRemainingMs = usePairingLockRemainingMs();
  const { leaveChildMode } = useChildModeActions();
  const hasPlayers = useChildMode(({ players }) => players.length > 0);
  const wasUnpaired = useChildModeStatus() === 'active' && !hasPlayers;
  const [isScanning, setIsScanning] = useState(false);
  const isLocked = lockRemainingMs > 0;
  useAnnouncement(isLocked ? t('errors.pairing_locked') : null);

  function switchInput(): void {
    pairing.clearError();
    setIsScanning(!isScanning);
  }

  function renderContent(): ReactElement {
    if (isLocked) {
      const message = t('pairing.pair.lockedMessage', {
        count: Math.ceil(lockRemainingMs / millisecondsInMinute),
      });
      return <EmptyState mood="think" title={t('pairing.pair.lockedTitle')} message={message} />;
    }
    if (isScanning) return <CodeScanner pairing={pairing} />;
    return <CodeEntry pairing={pairing} wasUnpaired={wasUnpaired} />;
  }

  const footer = (
    <>
      {!isLocked && (
        <Button
          label={t(isScanning ? 'pairing.scan.type' : 'pairing.pair.scan')}
          icon={isScanning ? 'keypad-outline' : 'qr-code-outline'}
          variant="outline"
          isDisabled={pairing.isRunning}
          onPress={switchInput}
          testID="pair-switch-input"
        />
      )}
      {wasUnpaired && (
        <Button label={t('pairing.pair.grownUp')} variant="text" onPress={leaveChildMode} />
      )}
    </>
  );
  return (
    <Screen
      header={navigation.canGoBack() ? <ScreenHeader /> : <View style={styles.topSpace} />}
      footer={footer}
      testID="pair-screen"
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpace: { height: SPACING.xl },
});
