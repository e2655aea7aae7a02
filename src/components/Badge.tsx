import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../config/colors';
import { RADII, SPACING } from '../config/layout';
import { useColors } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'round', icon }: BadgeProps): ReactElement {
  const { tint } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.input,
  },
  label: { flexShrink: 1 },
});
