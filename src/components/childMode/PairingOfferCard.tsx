import type { PairingOffer } from '@pagesprout/domain/contracts/pairing';
import { formatQrPayload } from '@pagesprout/domain/device';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { formatCountdown } from '../../lib/dates';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';
import { CodeBoxes } from './CodeBoxes';

interface PairingOfferCardProps {
  offer: PairingOffer;
  remainingMs: number;
}

export function PairingOfferCard({ offer, remainingMs }: PairingOfferCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('pairing.offer.qrCode')} style={styles.qrCode}>
        <QRCode
          value={formatQrPayload(offer.secret)}
          size={184}
          color={BRAND_COLORS.navy}
          backgroundColor={BRAND_COLORS.paper}
        />
      </View>
      <Text variant="secondary" color="secondary">
        {t('pairing.offer.orType')}
      </Text>
      <CodeBoxes
        digits={offer.code}
        variant="display"
        accessibilityLabel={[...offer.code].join(' ')}
        testID="pair-device-code"
      />
      <View style={styles.countdown}>
        <ProgressRing
          fraction={remainingMs / PAIRING_LIMITS.codeLifetimeMs}
          size={22}
          strokeWidth={4}
          tone="primary"
        />
        <Text variant="secondary" color="secondary" role="timer">
          {t('pairing.offer.expiresIn')}
          <Text variant="label" style={styles.time}>
            {formatCountdown(remainingMs)}
          </Text>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: SPACING.xl },
  // A scanner needs a light margin around the code in both themes.
  qrCode: { padding: SPACING.lg, borderRadius: RADII.input, backgroundColor: BRAND_COLORS.paper },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  time: { fontVariant: ['tabular-nums'] },
});
