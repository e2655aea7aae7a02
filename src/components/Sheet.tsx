import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

/** A modal panel at the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, testID }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS.medium)}
          aria-modal
          onAccessibilityEscape={onClose}
          testID={testID}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="secondary"
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingStart: SCREEN_PADDING,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SCREEN_PADDING, paddingTop: SPACING.sm },
}));
