import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../config/theme';
import { useWindowTraits } from '../config/windowTraits';
import { Mascot, type MascotMood } from './Mascot';

const SIZES = { compact: 96, regular: 152 };
const MASCOT_SIZE_FRACTION = 0.78;

/** The mascot in a tinted circle, above a centred heading. */
export function MascotHalo({ mood }: { mood?: MascotMood }): ReactElement {
  const styles = useStyles();
  const { isShort, isLargeText } = useWindowTraits();
  const size = isShort || isLargeText ? SIZES.compact : SIZES.regular;
  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      <Mascot mood={mood} size={size * MASCOT_SIZE_FRACTION} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.primary.tint,
  },
}));
