import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { Mascot, type MascotMood } from './Mascot';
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
  const styles = useStyles();
  return (
    <View style={styles.container} testID={testID}>
      <View style={styles.illustration}>
        <Mascot mood={mood} size={104} />
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  illustration: {
    width: 140,
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.primary.tint,
  },
  message: { maxWidth: 340 },
  actions: { minWidth: 200, gap: SPACING.sm, marginTop: SPACING.md },
}));
