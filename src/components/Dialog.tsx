import type { ErrorCode } from '@pagesprout/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../config/colors';
import { RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isConfirming?: boolean;
  errorCode?: ErrorCode | null;
  /** A second choice, between the confirm and cancel buttons. */
  alternative?: { label: string; onPress: () => void };
}

/** Asks for confirmation. It is open for as long as it is rendered. */
export function Dialog({
  icon,
  tone = 'primary',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isConfirming = false,
  errorCode = null,
  alternative,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function cancelIfIdle(): void {
    if (!isConfirming) onCancel();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelIfIdle}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.scrollContent}
        >
          <View
            aria-modal
            onAccessibilityEscape={cancelIfIdle}
            style={styles.dialog}
            testID="dialog"
          >
            <View style={styles.heading}>
              <IconTile icon={icon} tone={tone} size={56} />
              <Text variant="heading" role="heading" isCentered>
                {title}
              </Text>
            </View>
            <Text color="secondary" isCentered>
              {message}
            </Text>
            <ErrorNotice errorCode={errorCode} />
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                tone={tone}
                isLoading={isConfirming}
                onPress={onConfirm}
                testID="dialog-confirm"
              />
              {alternative && (
                <Button variant="outline" isDisabled={isConfirming} {...alternative} />
              )}
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="text"
                tone="neutral"
                isDisabled={isConfirming}
                onPress={onCancel}
                testID="dialog-cancel"
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  heading: { alignItems: 'center', gap: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
