import type { WeekDay } from '@pagesprout/domain/playOverview';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Monday to Sunday on a `HeroSurface`, with a leaf for each day played. */
export function WeekStrip({ days }: { days: WeekDay[] }): ReactElement {
  const { t } = useTranslation();
  const count = days.filter((day) => day.hasPlayed).length;
  return (
    <View accessible aria-label={t('play.home.week', { count })} style={styles.strip}>
      {days.map(({ date, isToday, hasPlayed }) => (
        <View
          key={date.getTime()}
          style={[styles.day, hasPlayed && styles.played, isToday && styles.today]}
        >
          {hasPlayed ? (
            <Icon name="leaf" size={18} style={styles.leaf} />
          ) : (
            <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.3}>
              {format(date, 'EEEEE')}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { maxWidth: 340, flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  day: {
    flex: 1,
    maxWidth: 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: BRAND_COLORS.heroOverlay,
  },
  played: { backgroundColor: BRAND_COLORS.lightGreen },
  today: { borderColor: BRAND_COLORS.onHero },
  leaf: { color: BRAND_COLORS.navy },
});
