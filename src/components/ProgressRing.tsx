import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { BRAND_COLORS, type Tone } from '../config/colors';
import { MOTION_DURATION_MS } from '../config/layout';
import { useColors } from '../config/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  /** The ring is brand green when absent. */
  tone?: Tone;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth = size / 10,
  tone,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const shownFraction = useSharedValue(0);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: MOTION_DURATION_MS.long }));
  }, [fraction, shownFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={tone ? colors.tones[tone].foreground : BRAND_COLORS.green}
            strokeDasharray={circumference}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
