import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import { Text } from './Text';

interface FormSectionProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** Labels a form control that is not a text field. */
export function FormSection({ label, hint, children }: FormSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});
