import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../config/colors';
import { RADII } from '../../config/layout';
import { useColors } from '../../config/theme';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';

const DOODLES = [
  { name: 'star', size: 26, start: '9%', top: 22 },
  { name: 'leaf', size: 22, start: '19%', top: 92 },
  { name: 'sparkles', size: 28, start: '74%', top: 26 },
  { name: 'help-circle', size: 26, start: '83%', top: 88 },
] as const;

/** The picture of a large subject tile. */
export function SubjectBanner({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { tint } = useColors().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      {DOODLES.map(({ name, size, start, top }) => (
        <Icon
          key={name}
          name={name}
          size={size}
          color={tone}
          style={[styles.doodle, { start, top }]}
        />
      ))}
      <IconTile icon={icon} tone={tone} size={84} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  doodle: { position: 'absolute', opacity: 0.25 },
});
