import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import type { MascotMood } from './Mascot';
import { MascotHalo } from './MascotHalo';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  mood?: MascotMood;
  /** The next action, usually a `Button`. */
  children?: ReactNode;
  testID?: string;
}

/** The mascot with a sentence and the next action, centred in the available space. */
export function EmptyState({
  title,
  message,
  mood,
  children,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container} testID={testID}>
      <MascotHalo mood={mood} />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  message: { maxWidth: 340 },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});
