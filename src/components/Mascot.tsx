import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { BRAND_COLORS } from '../config/colors';

export type MascotMood = 'smile' | 'cheer' | 'think';

const { navy, paper, paleBlue, green, lightGreen, darkGreen, blush } = BRAND_COLORS;
const OUTLINE = {
  stroke: navy,
  strokeWidth: 3.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function Face({ mood }: { mood: MascotMood }): ReactElement {
  if (mood === 'cheer') {
    return (
      <G>
        <Path d="M42 78q5-8 10 0M68 78q5-8 10 0" fill="none" {...OUTLINE} />
        <Path d="M50 86h20a10 10 0 0 1-20 0z" fill={navy} />
      </G>
    );
  }
  return (
    <G>
      <Circle cx={47} cy={76} r={4.2} fill={navy} />
      <Circle cx={73} cy={76} r={4.2} fill={navy} />
      <Circle cx={48.4} cy={74.6} r={1.3} fill={paper} />
      <Circle cx={74.4} cy={74.6} r={1.3} fill={paper} />
      <Path d={mood === 'smile' ? 'M52 87q8 9 16 0' : 'M54 91q6 2 12-1'} fill="none" {...OUTLINE} />
    </G>
  );
}

interface MascotProps {
  mood?: MascotMood;
  size: number;
}

export function Mascot({ mood = 'smile', size }: MascotProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Ellipse cx={60} cy={115} rx={32} ry={4} fill={navy} opacity={0.1} />
      <Path d="M60 46V28" stroke={darkGreen} strokeWidth={5} strokeLinecap="round" />
      <Path d="M60 32C58 16 44 10 31 13c0 14 12 23 29 19z" fill={lightGreen} />
      <Path d="M60 28C61 10 77 2 93 6c0 16-14 26-33 22z" fill={green} />
      <Path
        d="M40 44h36l18 18v36a14 14 0 0 1-14 14H40a14 14 0 0 1-14-14V58a14 14 0 0 1 14-14z"
        fill={paper}
        {...OUTLINE}
      />
      <Path d="M76 44v10a8 8 0 0 0 8 8h10z" fill={paleBlue} {...OUTLINE} />
      <Circle cx={38.5} cy={87} r={4.5} fill={blush} opacity={0.7} />
      <Circle cx={81.5} cy={87} r={4.5} fill={blush} opacity={0.7} />
      <Face mood={mood} />
    </Svg>
  );
}
