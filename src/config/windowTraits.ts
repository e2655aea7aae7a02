import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from './layout';

const MIN_TABLET_SIDE = 700;
const MIN_TALL_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.5;

interface WindowTraits {
  /** Child mode draws larger on a tablet. */
  isTablet: boolean;
  /** Illustrations shrink in a short window. */
  isShort: boolean;
  /** Decoration gives its width to the text, and rows become columns. */
  isLargeText: boolean;
  /** The width inside a screen's padding. */
  contentWidth: number;
  fontScale: number;
}

export function useWindowTraits(): WindowTraits {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isShort: height < MIN_TALL_HEIGHT,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING,
    fontScale,
  };
}
