import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND_COLORS } from '../config/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../config/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `solid` is white with a trailing icon; `translucent` has a leading icon. */
  variant?: 'solid' | 'translucent';
  testID?: string;
}

/** A pill-shaped button for a `HeroSurface`. */
export function HeroButton({
  label,
  icon,
  onPress,
  variant = 'solid',
  testID,
}: HeroButtonProps): ReactElement {
  const color = variant === 'solid' ? BRAND_COLORS.heroButtonText : BRAND_COLORS.onHero;
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      testID={testID}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={16} style={{ color }} />
      <Text variant="label" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: SPACING.xs + 2,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  solid: {
    flexDirection: 'row-reverse',
    alignSelf: 'flex-start',
    marginTop: SPACING.sm,
    backgroundColor: BRAND_COLORS.onHero,
  },
  translucent: { flexDirection: 'row', backgroundColor: BRAND_COLORS.heroOverlay },
  label: { flexShrink: 1 },
});
