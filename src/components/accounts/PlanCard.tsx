import type { PaidTier } from '@pagesprout/domain/entitlement';
import { TIER_LIMITS } from '@pagesprout/domain/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PlanCardProps {
  tier: PaidTier;
  /** Absent until the store has supplied it. */
  price: string | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  tier,
  price,
  isCurrent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { maxChildCount, maxUploadCount } = TIER_LIMITS[tier];
  const features = [
    t('accounts.access.childLimit', { count: maxChildCount }),
    t('accounts.access.uploadLimit', { count: maxUploadCount }),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
      testID={`access-plan-${tier}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'primary' : 'secondary'}
      />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="heading">{t(`accounts.tiers.${tier}`)}</Text>
          {price !== undefined && (
            <Text variant="subheading" weight="bold">
              {price}
              <Text variant="secondary" color="secondary">
                {t('accounts.access.perMonth')}
              </Text>
            </Text>
          )}
        </View>
        {features.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon name="checkmark" size={16} color="correct" />
            <Text variant="secondary" color="secondary" style={styles.featureText}>
              {feature}
            </Text>
          </View>
        ))}
        {isCurrent && <Badge label={t('accounts.access.current')} tone="correct" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md + 2,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  selected: { borderColor: colors.tones.primary.foreground },
  content: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  featureText: { flex: 1 },
}));
