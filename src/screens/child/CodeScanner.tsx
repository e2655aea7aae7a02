import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/childMode/useCameraPermission';
import type { PairingAction } from '../../hooks/childMode/usePairing';
import { PairingStatus } from './PairingStatus';

export function CodeScanner({ pairing }: { pairing: PairingAction }): ReactElement {
  const { t } = useTranslation();
  const { qrScanner, playHaptic } = useServices();
  const permission = useCameraPermission();
  // The camera reports one code many times a second, and each refusal would count as a miss.
  const lastPayloadRef = useRef<string | null>(null);

  async function submitPayload(qrPayload: string): Promise<void> {
    if (pairing.isRunning || qrPayload === lastPayloadRef.current) return;
    lastPayloadRef.current = qrPayload;
    const { status } = await pairing.run({ qrPayload });
    playHaptic(status === 'succeeded' ? 'success' : 'warning');
  }

  function scanAgain(): void {
    lastPayloadRef.current = null;
    pairing.clearError();
  }

  if (permission.status === 'denied') {
    return (
      <EmptyState
        mood="think"
        title={t('pairing.scan.deniedTitle')}
        message={t('pairing.scan.deniedMessage')}
      >
        <Button label={t('common.openSettings')} onPress={permission.openSettings} />
      </EmptyState>
    );
  }
  return (
    <>
      <PairingStatus
        pairing={pairing}
        title={t('pairing.scan.title')}
        hint={t('pairing.scan.message')}
      />
      <View style={styles.viewfinder}>
        {permission.status === 'granted' && <qrScanner.Viewfinder onScan={submitPayload} />}
        <View style={styles.frame} />
      </View>
      {pairing.errorCode !== null && (
        <Button label={t('pairing.scan.again')} icon="refresh" variant="text" onPress={scanAgain} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: BRAND_COLORS.ink,
  },
  frame: {
    ...StyleSheet.absoluteFill,
    margin: SPACING.xxxl,
    borderRadius: RADII.hero,
    borderWidth: 4,
    borderColor: BRAND_COLORS.lightGreen,
    pointerEvents: 'none',
  },
});
