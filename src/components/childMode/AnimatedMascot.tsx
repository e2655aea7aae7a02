import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../config/layout';
import { Mascot, type MascotMood } from '../Mascot';

/** A reaction is two swings: `lift` is a fraction of the mascot's size, and `tilt` is in degrees. */
const REACTIONS: Record<MascotMood, { lift: number; tilt: number }> = {
  cheer: { lift: 0.16, tilt: 6 },
  smile: { lift: 0.04, tilt: 5 },
  think: { lift: 0, tilt: 10 },
};

/** The mascot, which hops or sways when it appears and whenever its mood changes. */
export function AnimatedMascot({ mood, size }: { mood: MascotMood; size: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: 2 * MOTION_DURATION_MS.long, easing: Easing.linear };
    progress.set(0);
    progress.set(withDelay(MOTION_DURATION_MS.short, withTiming(1, timing)));
  }, [mood, progress]);

  const { lift, tilt } = REACTIONS[mood];
  const reactionStyle = useAnimatedStyle(() => {
    const swing = Math.sin(progress.get() * 2 * Math.PI);
    return {
      transform: [{ translateY: -Math.abs(swing) * lift * size }, { rotate: `${swing * tilt}deg` }],
    };
  });
  return (
    <Animated.View style={reactionStyle}>
      <Mascot mood={mood} size={size} />
    </Animated.View>
  );
}
