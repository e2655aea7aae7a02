import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../config/layout';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" color="secondary" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
