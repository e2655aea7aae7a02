import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { PairingAction } from '../../hooks/childMode/usePairing';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface PairingStatusProps {
  pairing: PairingAction;
  title: string;
  /** Shown until there is progress or an error to report. */
  hint: string;
}

/** The Pair screen's heading. Its message has a fixed least height, so the keypad does not move. */
export function PairingStatus({ pairing, title, hint }: PairingStatusProps): ReactElement {
  const { t } = useTranslation();
  const { errorCode, isRunning } = pairing;
  const progressText = isRunning ? t('pairing.pair.checking') : null;
  const statusText = errorCode ? t(`errors.${errorCode}`) : progressText;
  useAnnouncement(statusText);
  return (
    <View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <View style={styles.message}>
        <Text
          variant={errorCode ? 'label' : 'body'}
          color={errorCode ? 'attention' : 'secondary'}
          isCentered
        >
          {statusText ?? hint}
        </Text>
        {errorCode === 'code_expired' && (
          <Text variant="secondary" color="secondary" isCentered>
            {t('pairing.pair.unpaired')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 40, justifyContent: 'center' },
});
