import type { Family } from '@pagesprout/domain/family';
import {
  getEffectiveTier,
  getUploadQuota,
  getUploadResetDate,
  TIER_LIMITS,
} from '@pagesprout/domain/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { formatDate } from '../../lib/dates';
import { Card } from '../Card';
import { Text } from '../Text';

interface UsageMeterProps {
  label: string;
  used: number;
  max: number;
}

function UsageMeter({ label, used, max }: UsageMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const usage = t('accounts.access.usage', { used, max });
  return (
    <View accessible aria-label={`${label}, ${usage}`} style={styles.meter}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{usage}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${Math.min(1, used / max) * 100}%` }]} />
      </View>
    </View>
  );
}

export function UsageCard({ family, now }: { family: Family; now: Date }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tier = getEffectiveTier(family, now);
  const { usedCount, maxCount, period } = getUploadQuota(family, now);
  const { maxChildCount } = TIER_LIMITS[tier];
  // Only an earlier plan can have taken usage past the free limits.
  const hasLapsed = tier === 'none' && (usedCount > maxCount || family.childCount > maxChildCount);
  return (
    <Card testID="access-usage">
      <View style={styles.meters}>
        <UsageMeter
          label={t('accounts.access.children')}
          used={family.childCount}
          max={maxChildCount}
        />
        <UsageMeter
          label={t(`accounts.access.uploads.${period}`)}
          used={Math.min(usedCount, maxCount)}
          max={maxCount}
        />
      </View>
      {tier !== 'none' && family.tierExpiresAt && (
        <Text variant="caption" color="secondary">
          {t('accounts.access.dates', {
            resetDate: formatDate(getUploadResetDate(family, now), now),
            paidDate: formatDate(family.tierExpiresAt, now),
          })}
        </Text>
      )}
      {hasLapsed && (
        <Text variant="caption" color="secondary">
          {t('accounts.access.lapsed')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meters: { flexDirection: 'row', gap: SPACING.xl },
  meter: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  track: {
    height: 6,
    marginTop: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.primary.foreground,
  },
}));
