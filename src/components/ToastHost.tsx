import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { BRAND_COLORS } from '../config/colors';
import {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { useToast, useVisibleToast } from '../context/ToastContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the current toast at the foot of the focused screen's content. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useVisibleToast();
  const { hideToast } = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS.short)}
      style={styles.toast}
      testID="toast"
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        style={isError ? styles.errorIcon : styles.successIcon}
      />
      <Text variant="secondary" color="onHero" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    start: SCREEN_PADDING,
    end: SCREEN_PADDING,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: BRAND_COLORS.heroOverlay,
    backgroundColor: colors.toast,
  },
  successIcon: { color: BRAND_COLORS.paleGreen },
  errorIcon: { color: BRAND_COLORS.blush },
  message: { flex: 1, paddingVertical: SPACING.md + 2 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  actionLabel: { color: BRAND_COLORS.toastAction },
}));
