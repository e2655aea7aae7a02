import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Mascot, type MascotMood } from '../Mascot';
import { Text } from '../Text';

const MAX_HALO_SIZE = 176;
const HALO_HEIGHT_FRACTION = 0.19;
const MASCOT_HALO_FRACTION = 0.8;

interface StatusHeadingProps {
  mood: MascotMood;
  title: string;
  message: string;
}

/** The mascot and the headline of a material's status, which screen readers announce. */
export function StatusHeading({ mood, title, message }: StatusHeadingProps): ReactElement {
  const styles = useStyles();
  const size = Math.min(MAX_HALO_SIZE, useWindowDimensions().height * HALO_HEIGHT_FRACTION);
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View style={[styles.halo, { width: size, height: size }]}>
        <Mascot mood={mood} size={size * MASCOT_HALO_FRACTION} />
      </View>
      <Text variant="headline" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="secondary" color="secondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.primary.tint,
  },
}));
