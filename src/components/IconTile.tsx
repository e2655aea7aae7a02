import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../config/colors';
import { useColors } from '../config/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}

/** An icon in a tinted square, as beside a list row. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isFilled = false,
}: IconTileProps): ReactElement {
  const { foreground, tint } = useColors().tones[tone];
  const backgroundColor = isFilled ? foreground : tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={isFilled ? 'onTone' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
