import { CHILD_COLOURS, type ChildColour } from '@pagesprout/domain/child';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../config/layout';
import { useColors } from '../../config/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ColourPickerProps {
  value: ChildColour;
  onChange: (colour: ChildColour) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useColors();
  return (
    <View role="radiogroup" style={styles.row}>
      {CHILD_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={t(`family.childForm.colours.${colour}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.swatch, { backgroundColor: tones[colour].foreground }]}
        >
          {colour === value && <Icon name="checkmark" size={24} color="onTone" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 358, gap: SPACING.xs },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
