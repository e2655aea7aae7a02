import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { BRAND_COLORS, type ThemeColors, type Tone } from '../config/colors';
import { useColors } from '../config/theme';
import {
  FONT_FAMILIES,
  type FontWeight,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../config/typography';

/** A named colour for text and icons. */
export type ContentColor = Tone | 'text' | 'secondary' | 'onTone' | 'onHero' | 'onHeroSecondary';

export function getContentColor(colors: ThemeColors, color: ContentColor): string {
  switch (color) {
    case 'text':
    case 'onTone':
      return colors[color];
    case 'secondary':
      return colors.secondaryText;
    case 'onHero':
    case 'onHeroSecondary':
      return BRAND_COLORS[color];
    default:
      return colors.tones[color].foreground;
  }
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: FontWeight;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: getContentColor(colors, color) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
