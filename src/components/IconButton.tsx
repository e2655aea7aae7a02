import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../config/layout';
import { Icon, type IconName } from './Icon';
import type { ContentColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ContentColor;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  style,
  testID,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      testID={testID}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
