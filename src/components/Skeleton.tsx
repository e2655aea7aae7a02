import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CARD_GAP, RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const ROW_HEIGHT = 72;

interface SkeletonProps {
  /** The height of each card that the loaded screen will show. */
  cardHeights?: number[];
}

/** Pulsing outlines of the cards that are loading. */
export function Skeleton({
  cardHeights = [ROW_HEIGHT, ROW_HEIGHT, ROW_HEIGHT],
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </View>
          </View>
          {height >= 2 * ROW_HEIGHT && <View style={styles.body} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: CARD_GAP },
  card: { overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACING.md },
  body: { flex: 1, borderRadius: RADII.input, backgroundColor: colors.inset },
  tile: { width: 40, height: 40, borderRadius: RADII.input, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
  line: { width: '80%', height: 12, borderRadius: RADII.pill, backgroundColor: colors.border },
  shortLine: { width: '45%' },
}));
