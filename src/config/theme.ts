import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): ThemeColors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current theme. Both are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

/** Returns the six-digit `hexColor` with `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
