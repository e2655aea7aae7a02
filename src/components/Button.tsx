import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ThemeColors, Tone } from '../config/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../config/layout';
import { applyOpacity, useColors } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { getContentColor, Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outline' | 'dashed' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'large' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getVariantStyle(variant: ButtonVariant, colors: ThemeColors, tone: Tone): ViewStyle {
  const { foreground } = colors.tones[tone];
  switch (variant) {
    case 'filled':
      return { backgroundColor: foreground };
    case 'outline':
      return { backgroundColor: colors.card, borderColor: applyOpacity(foreground, 0.5) };
    case 'dashed':
      return {
        backgroundColor: applyOpacity(foreground, 0.05),
        borderColor: applyOpacity(foreground, 0.35),
        borderStyle: 'dashed',
      };
    case 'text':
      return { paddingHorizontal: SPACING.sm, minHeight: MIN_TOUCH_SIZE };
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = variant === 'filled' ? 'onTone' : tone;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      shouldDimWhenDisabled={!isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      testID={testID}
      style={[styles.button, styles[size], getVariantStyle(variant, colors, tone), style]}
    >
      {isLoading && <ActivityIndicator color={getContentColor(colors, contentColor)} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  large: { minHeight: 54, paddingHorizontal: SPACING.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
