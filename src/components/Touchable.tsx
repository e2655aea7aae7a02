import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../config/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE_CHANGE = 0.02;
const PRESSED_OPACITY_CHANGE = 0.2;
const DISABLED_OPACITY = 0.5;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Whether `disabled` fades the control. */
  shouldDimWhenDisabled?: boolean;
  children?: ReactNode;
}

/** A button that shrinks and fades while pressed. Every tappable control is built on it. */
export function Touchable({
  style,
  disabled,
  shouldDimWhenDisabled = true,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled && shouldDimWhenDisabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_CHANGE,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_CHANGE }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: MOTION_DURATION_MS.short }))}
      {...pressableProps}
      style={[style, pressStyle]}
    />
  );
}
