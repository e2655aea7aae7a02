import type { ErrorCode } from '@pagesprout/domain/errors';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { AnimatedMascot } from '../../components/childMode/AnimatedMascot';
import { CodeBoxes } from '../../components/childMode/CodeBoxes';
import { Keypad } from '../../components/childMode/Keypad';
import { useServices } from '../../context/ServicesContext';
import type { PairingAction } from '../../hooks/childMode/usePairing';
import { PairingStatus } from './PairingStatus';

const { codeLength } = PAIRING_LIMITS;
/** On a shorter screen the keypad needs the mascot's space. */
const MIN_MASCOT_WINDOW_HEIGHT = 740;
const RETRYABLE_CODES: (ErrorCode | null)[] = ['offline', 'service_unavailable', 'unknown'];

interface CodeEntryProps {
  pairing: PairingAction;
  wasUnpaired: boolean;
}

export function CodeEntry({ pairing, wasUnpaired }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { height } = useWindowDimensions();
  const [digits, setDigits] = useState('');
  const isComplete = digits.length === codeLength;
  const isRefused = isComplete && pairing.errorCode !== null;

  async function submitCode(code: string): Promise<void> {
    const { status } = await pairing.run({ code });
    playHaptic(status === 'succeeded' ? 'success' : 'warning');
  }

  function changeDigits(nextDigits: string): void {
    playHaptic('tap');
    pairing.clearError();
    setDigits(nextDigits);
    if (nextDigits.length === codeLength) void submitCode(nextDigits);
  }

  return (
    <>
      {height >= MIN_MASCOT_WINDOW_HEIGHT && (
        <View style={styles.mascot}>
          <AnimatedMascot mood={isRefused ? 'think' : 'smile'} size={108} />
        </View>
      )}
      <PairingStatus
        pairing={pairing}
        title={t('pairing.pair.title')}
        hint={t(wasUnpaired ? 'pairing.pair.unpaired' : 'pairing.pair.message')}
      />
      <CodeBoxes
        digits={digits}
        variant={isRefused ? 'refused' : 'entry'}
        accessibilityLabel={t('pairing.pair.code', {
          count: digits.length,
          total: codeLength,
          digits: [...digits].join(' '),
        })}
      />
      {isComplete && RETRYABLE_CODES.includes(pairing.errorCode) && (
        <Button
          label={t('pairing.pair.tryAgain')}
          icon="refresh"
          variant="text"
          onPress={() => submitCode(digits)}
        />
      )}
      <Keypad
        isDisabled={pairing.isRunning}
        onDigit={(digit) => changeDigits(isComplete ? digit : digits + digit)}
        onDelete={() => changeDigits(digits.slice(0, -1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mascot: { alignItems: 'center' },
});
