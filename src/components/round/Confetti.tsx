import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BRAND_COLORS } from '../../config/colors';
import { useWindowTraits } from '../../config/windowTraits';

const PIECE_COUNT = 26;
const BURST_DURATION_MS = 1100;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const COLORS = [BRAND_COLORS.lightGreen, BRAND_COLORS.sky, BRAND_COLORS.amber, BRAND_COLORS.pink];

/** The half-axes of the ellipse that the pieces settle in, and the share of it left clear. */
const SPREAD = { x: 175, y: 88, clearFraction: 0.45 };
const TABLET_SPREAD_SCALE = 1.5;

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
}

function Piece({ index, progress }: PieceProps): ReactElement {
  const spreadScale = useWindowTraits().isTablet ? TABLET_SPREAD_SCALE : 1;
  // Successive golden angles spread the pieces evenly, with no visible pattern.
  const angle = index * GOLDEN_ANGLE;
  const radius = SPREAD.clearFraction + (1 - SPREAD.clearFraction) * Math.sqrt(index / PIECE_COUNT);
  const x = Math.cos(angle) * radius * SPREAD.x * spreadScale;
  const y = Math.sin(angle) * radius * SPREAD.y * spreadScale;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 4),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${((angle % Math.PI) + 2 * Math.PI) * progress.get()}rad` },
    ],
  }));
  const shape = { width: index % 3 === 0 ? 8 : 14, backgroundColor: COLORS[index % COLORS.length] };
  return <Animated.View style={[styles.piece, shape, burstStyle]} />;
}

/** Bursts once from the centre of its parent. Under Reduce Motion it appears already settled. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return (
    <View aria-hidden style={styles.layer} testID="summary-confetti">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  piece: { position: 'absolute', height: 8, borderRadius: 3 },
});
