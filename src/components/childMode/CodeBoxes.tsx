import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { Text } from '../Text';

const { codeLength } = PAIRING_LIMITS;

interface CodeBoxesProps {
  digits: string;
  /** `display` shows a code to copy; the others show one being typed. */
  variant: 'display' | 'entry' | 'refused';
  accessibilityLabel: string;
  testID?: string;
}

export function CodeBoxes({
  digits,
  variant,
  accessibilityLabel,
  testID,
}: CodeBoxesProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row} testID={testID}>
      {Array.from({ length: codeLength }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            styles[variant],
            index === digits.length && styles.next,
            index === codeLength / 2 && styles.groupStart,
          ]}
        >
          <Text
            variant="title"
            color={variant === 'display' ? 'round' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {digits[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 340, gap: 6 },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 2,
  },
  groupStart: { marginStart: SPACING.sm },
  display: { backgroundColor: colors.tones.round.tint, borderColor: colors.tones.round.tint },
  entry: { backgroundColor: colors.card, borderColor: colors.border },
  refused: {
    backgroundColor: colors.tones.attention.tint,
    borderColor: colors.tones.attention.foreground,
  },
  next: { borderColor: colors.tones.primary.foreground },
}));
