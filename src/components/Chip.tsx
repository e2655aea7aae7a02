import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import type { Tone } from '../config/colors';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  iconTone?: Tone;
  /** True for a chip that opens a list of choices; false for one that is itself a choice. */
  isMenu?: boolean;
  /** `button` for a chip that acts and is never selected. */
  role?: 'radio' | 'button';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  iconTone,
  isMenu = false,
  role = isMenu ? 'button' : 'radio',
  accessibilityLabel = label,
  style,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onTone' : 'text';
  return (
    <Touchable
      onPress={onPress}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      testID={testID}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={iconTone ?? color} />}
      <Text variant="label" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {isMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** True to wrap onto further lines; otherwise the row scrolls to the screen's edges. */
  isWrapping?: boolean;
}

export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 288,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.tones.primary.foreground,
    borderColor: colors.tones.primary.foreground,
  },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  scrollingContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
}));
