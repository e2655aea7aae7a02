import type { Child } from '@pagesprout/domain/child';
import { getAccuracyPercent } from '@pagesprout/domain/progress';
import type { SubjectTotals } from '@pagesprout/domain/subject';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { HeroSurface } from '../Hero';
import { Text } from '../Text';

interface ChildSummaryCardProps {
  child: Child;
  totals: SubjectTotals;
  /** A `HeroButton`. */
  action?: ReactNode;
}

export function ChildSummaryCard({ child, totals, action }: ChildSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const accuracyPercent = getAccuracyPercent(totals);
  const statistics = [
    { label: t('family.subjects.rounds'), value: `${child.roundCount}` },
    {
      label: t('family.subjects.firstTry'),
      value: accuracyPercent === null ? t('family.subjects.noFigure') : `${accuracyPercent}%`,
    },
    { label: t('family.subjects.mastered'), value: `${totals.masteredCount}` },
  ];

  return (
    <Card isPadded={false} style={styles.card}>
      <HeroSurface style={styles.hero}>
        <View style={styles.identity}>
          <Avatar name={child.name} colour={child.colour} hasRing />
          <View style={styles.name}>
            <Text variant="subheading" color="onHero">
              {child.name}
            </Text>
            {child.schoolYear !== null && (
              <Text variant="secondary" color="onHeroSecondary">
                {t('family.home.year', { year: child.schoolYear })}
              </Text>
            )}
          </View>
        </View>
        {action}
      </HeroSurface>
      <View style={styles.statistics}>
        {statistics.map(({ label, value }, index) => (
          <View key={label} accessible style={[styles.statistic, index > 0 && styles.divided]}>
            <Text variant="subheading" weight="bold">
              {value}
            </Text>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.6} isCentered>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.hero },
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderBottomStartRadius: 0,
    borderBottomEndRadius: 0,
  },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  name: { flexShrink: 1 },
  statistics: { flexDirection: 'row', paddingVertical: SPACING.md },
  statistic: { flex: 1, alignItems: 'center' },
  divided: { borderStartWidth: 1, borderColor: colors.border },
}));
