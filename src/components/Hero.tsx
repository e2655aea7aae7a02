import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BRAND_COLORS } from '../config/colors';
import { RADII, SPACING } from '../config/layout';
import { useWindowTraits } from '../config/windowTraits';
import { Mascot, type MascotMood } from './Mascot';
import { Text } from './Text';

interface HeroSurfaceProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The brand gradient. Text on it uses the colours `onHero` and `onHeroSecondary`. */
export function HeroSurface({ children, style }: HeroSurfaceProps): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_COLORS.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
    >
      {children}
    </LinearGradient>
  );
}

interface HeroProps {
  overline: string;
  title: string;
  mood?: MascotMood;
  /** Below the title. */
  children?: ReactNode;
}

export function Hero({ overline, title, mood, children }: HeroProps): ReactElement {
  const { isShort, isLargeText } = useWindowTraits();
  return (
    <HeroSurface style={styles.hero}>
      <View style={styles.content}>
        <Text variant="overline" color="onHeroSecondary">
          {overline}
        </Text>
        <Text variant="heading" color="onHero" role="heading">
          {title}
        </Text>
        {children}
      </View>
      {!isLargeText && <Mascot mood={mood} size={isShort ? 68 : 96} />}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.hero, padding: SPACING.lg + 2, overflow: 'hidden' },
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { flex: 1, gap: SPACING.xs },
});
