import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Secondary text at the end of the row, such as a count. */
  detail?: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of mutually exclusive choices, which closes when one is chosen. */
export function ChoiceSheet<Value extends string | null>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {choices.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              style={[styles.choice, isSelected && styles.selected]}
              onPress={() => {
                onSelect(value);
                onClose();
              }}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'primary' : 'secondary'}
              />
              <Text weight={isSelected ? 'semibold' : 'regular'} style={styles.label}>
                {label}
              </Text>
              {detail !== undefined && (
                <Text variant="secondary" color="secondary">
                  {detail}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.tones.primary.tint },
  label: { flex: 1 },
}));
