import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../config/colors';
import { RADII, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { useIsSettled } from '../../hooks/childMode/useIsSettled';
import { Text } from '../Text';
import { RaisedPressable } from './RaisedPressable';

interface RaisedButtonProps {
  label: string;
  tone?: Tone;
  onPress: () => void;
  testID?: string;
}

/** The primary action of a child's screen. It ignores a tap in the moment after it appears. */
export function RaisedButton({
  label,
  tone = 'round',
  onPress,
  testID,
}: RaisedButtonProps): ReactElement {
  return (
    <RaisedPressable
      faceColor={useColors().tones[tone].foreground}
      radius={RADII.hero}
      faceStyle={styles.face}
      disabled={!useIsSettled()}
      onPress={onPress}
      testID={testID}
    >
      <Text variant="subheading" weight="bold" color="onTone" isCentered>
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 56, justifyContent: 'center', padding: SPACING.sm },
});
