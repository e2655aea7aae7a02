import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
};

/** One family for each weight, because Android ignores `fontWeight` on a custom font. */
export const FONT_FAMILIES = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof FONT_FAMILIES;

type SizedTextStyle = TextStyle & { fontSize: number; lineHeight: number };

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight): SizedTextStyle {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight] };
}

export const TEXT_STYLES = {
  display: createTextStyle(40, 48, 'bold'),
  titleLarge: createTextStyle(32, 42, 'bold'),
  title: createTextStyle(24, 32, 'bold'),
  headline: createTextStyle(22, 28, 'bold'),
  heading: createTextStyle(20, 26, 'bold'),
  subheading: createTextStyle(18, 24, 'semibold'),
  bodyLarge: createTextStyle(18, 26, 'regular'),
  body: createTextStyle(16, 24, 'regular'),
  bodyStrong: createTextStyle(16, 22, 'semibold'),
  label: createTextStyle(14, 20, 'semibold'),
  secondary: createTextStyle(14, 20, 'regular'),
  caption: createTextStyle(12, 17, 'regular'),
  captionStrong: createTextStyle(12, 17, 'semibold'),
  overline: { ...createTextStyle(12, 16, 'bold'), letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Returns how far the phone's text size may enlarge `variant`. Headings grow less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
