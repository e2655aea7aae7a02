import type { ChildProfile } from '@pagesprout/domain/child';
import { getPlayStyle, type WeekDay } from '@pagesprout/domain/playOverview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { useWindowTraits } from '../../config/windowTraits';
import { HeroSurface } from '../Hero';
import { Text } from '../Text';
import { AnimatedMascot } from './AnimatedMascot';
import { WeekStrip } from './WeekStrip';

interface ChildHeroProps {
  child: ChildProfile;
  weekDays: WeekDay[];
  canPlay: boolean;
}

export function ChildHero({ child, weekDays, canPlay }: ChildHeroProps): ReactElement {
  const { t } = useTranslation();
  const playStyle = getPlayStyle(child);
  const { isTablet, isLargeText } = useWindowTraits();
  const hasMascot = playStyle === 'playful' && canPlay && !isLargeText;
  return (
    <HeroSurface style={[styles.hero, isTablet && styles.tabletHero]}>
      <View style={styles.greeting}>
        <View style={styles.text}>
          <Text variant={isTablet ? 'titleLarge' : 'title'} color="onHero" role="heading">
            {t('play.home.greeting', { name: child.name })}
          </Text>
          <Text variant={isTablet ? 'bodyLarge' : 'body'} color="onHeroSecondary">
            {t(canPlay ? `play.home.prompt.${playStyle}` : 'play.home.welcome')}
          </Text>
        </View>
        {hasMascot && <AnimatedMascot mood="cheer" size={isTablet ? 132 : 84} />}
      </View>
      <WeekStrip days={weekDays} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md },
  tabletHero: { padding: SPACING.xxl },
  greeting: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
