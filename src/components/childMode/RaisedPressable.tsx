import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { BRAND_COLORS } from '../../config/colors';
import { MOTION_DURATION_MS } from '../../config/layout';
import { applyOpacity } from '../../config/theme';

const EDGE_HEIGHT = 4;

interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  faceColor: string;
  /** The colour of the outline and the lower edge. Without it, the edge is a darker `faceColor`. */
  edgeColor?: string;
  radius: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button with a visible lower edge, whose face sinks onto that edge while it is pressed. */
export function RaisedPressable({
  faceColor,
  edgeColor,
  radius: borderRadius,
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const depth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ translateY: depth.get() }] }));
  return (
    <Pressable
      role="button"
      onPressIn={() => depth.set(EDGE_HEIGHT)}
      onPressOut={() => depth.set(withTiming(0, { duration: MOTION_DURATION_MS.short }))}
      {...pressableProps}
      style={[styles.pressable, style]}
    >
      <View style={[styles.edge, { borderRadius, backgroundColor: edgeColor ?? faceColor }]} />
      {edgeColor === undefined && <View style={[styles.edge, styles.shade, { borderRadius }]} />}
      <Animated.View
        style={[
          styles.face,
          { borderRadius, backgroundColor: faceColor, borderColor: edgeColor ?? faceColor },
          faceStyle,
          pressStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressable: { paddingBottom: EDGE_HEIGHT },
  edge: { ...StyleSheet.absoluteFill, top: EDGE_HEIGHT },
  shade: { backgroundColor: applyOpacity(BRAND_COLORS.ink, 0.45) },
  face: { flexGrow: 1, borderWidth: 2 },
});
