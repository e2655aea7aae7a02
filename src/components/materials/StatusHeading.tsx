import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { MascotMood } from '../Mascot';
import { MascotHalo } from '../MascotHalo';
import { Text } from '../Text';

interface StatusHeadingProps {
  mood: MascotMood;
  title: string;
  message: string;
}

/** The mascot and the headline of a material's status, which screen readers announce. */
export function StatusHeading({ mood, title, message }: StatusHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <MascotHalo mood={mood} />
      <Text variant="headline" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="secondary" color="secondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
});
