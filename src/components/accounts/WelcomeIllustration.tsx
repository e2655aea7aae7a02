import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { BRAND_COLORS, type Tone } from '../../config/colors';
import { RADII } from '../../config/layout';
import { applyOpacity, createThemedStyles, useColors } from '../../config/theme';
import { Icon, type IconName } from '../Icon';
import { Mascot } from '../Mascot';

const MIN_HEIGHT = 120;
const MAX_HEIGHT = 400;
/** The height that the rest of the Welcome screen needs. */
const RESERVED_HEIGHT = 540;

const TILES: { icon: IconName; tone: Tone; rotate: string; position: ViewStyle }[] = [
  { icon: 'camera', tone: 'primary', rotate: '-8deg', position: { top: '12%', start: '7%' } },
  {
    icon: 'checkmark-circle',
    tone: 'correct',
    rotate: '8deg',
    position: { top: '20%', end: '7%' },
  },
  { icon: 'flask', tone: 'violet', rotate: '6deg', position: { bottom: '12%', start: '9%' } },
  { icon: 'star', tone: 'attention', rotate: '-6deg', position: { bottom: '14%', end: '10%' } },
];

export function WelcomeIllustration(): ReactElement {
  const { tones } = useColors();
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, availableHeight));
  const tileSize = Math.max(32, height * 0.17);
  const circleSize = { width: height * 0.55, height: height * 0.55 };

  return (
    <LinearGradient
      aria-hidden
      colors={[tones.blue.tint, tones.green.tint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, { height }]}
    >
      <View style={[styles.circle, styles.blueCircle, circleSize]} />
      <View style={[styles.circle, styles.greenCircle, circleSize]} />
      {TILES.map(({ icon, tone, rotate, position }) => (
        <View
          key={icon}
          style={[
            styles.tile,
            position,
            { width: tileSize, height: tileSize, transform: [{ rotate }] },
          ]}
        >
          <Icon name={icon} color={tone} size={tileSize / 2} />
        </View>
      ))}
      <Mascot size={height * 0.7} />
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: RADII.pill },
  blueCircle: { top: '-14%', start: '-10%', backgroundColor: applyOpacity(BRAND_COLORS.sky, 0.22) },
  greenCircle: {
    bottom: '-20%',
    end: '-12%',
    backgroundColor: applyOpacity(BRAND_COLORS.lightGreen, 0.22),
  },
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
}));
