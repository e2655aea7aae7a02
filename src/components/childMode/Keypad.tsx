import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RaisedPressable } from './RaisedPressable';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function renderKey(digit: string): ReactElement {
    return (
      <RaisedPressable
        key={digit}
        faceColor={colors.card}
        edgeColor={colors.border}
        radius={RADII.card}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={styles.cell}
        faceStyle={styles.centered}
        testID={`pair-key-${digit}`}
      >
        <Text variant="headline" maxFontSizeMultiplier={1.4}>
          {digit}
        </Text>
      </RaisedPressable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell} />
        {renderKey('0')}
        <Touchable
          aria-label={t('pairing.pair.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          style={[styles.cell, styles.centered]}
        >
          <Icon name="backspace-outline" size={28} color="secondary" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    maxHeight: 360,
    gap: SPACING.sm,
  },
  row: { flexGrow: 1, flexDirection: 'row', minHeight: 46, maxHeight: 68, gap: SPACING.md },
  cell: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
