import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../config/colors';
import { SPACING } from '../config/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
  icon: IconName;
  tone: Tone;
  message: string;
}

/** A centred remark below a card. */
export function Footnote({ icon, tone, message }: FootnoteProps): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="secondary" color="secondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    padding: SPACING.xs,
  },
  message: { flexShrink: 1 },
});
