import type { ChildColour } from '@pagesprout/domain/child';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '../config/colors';
import { RADII } from '../config/layout';
import { useColors } from '../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  colour: ChildColour;
  size?: number;
  /** Separates the avatar from the hero's gradient. */
  hasRing?: boolean;
}

export function Avatar({ name, colour, size = 48, hasRing = false }: AvatarProps): ReactElement {
  const backgroundColor = useColors().tones[colour].foreground;
  const [initial] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        hasRing && styles.ring,
        { width: size, height: size, backgroundColor },
      ]}
    >
      {initial === undefined ? (
        <Icon name="person" size={size / 2} color="onTone" />
      ) : (
        <Text
          variant="heading"
          color="onTone"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  ring: { borderWidth: 2, borderColor: BRAND_COLORS.onHero },
});
