import { getHeight, getOverlapX, getWidth } from '../../geometry';
import { getMedian, getQuantile, sortBy } from '../../sequences';
import type { Box } from '../../types';
import { mergeComponents, type Component } from '../image/components';

export interface StackedFraction {
  numerator: Component[];
  denominator: Component[];
}

/** Components that lie above one another in a line, such as the parts of "i" or "÷". */
export interface Glyph extends Component {
  /** Set on a glyph that its shape alone identifies. Tesseract is not shown these. */
  symbol?: '____' | '•';
  /** Set on a stacked fraction. Tesseract is shown its two parts separately. */
  fraction?: StackedFraction;
}

export interface LineMetrics {
  baseline: number;
  /** The height of the line's tall letters above the baseline. */
  ascent: number;
}

export interface TextLine extends Box, LineMetrics {
  /** From left to right. */
  glyphs: Glyph[];
}

export const isPrintedGlyph = (glyph: Glyph): boolean => !glyph.symbol && !glyph.fraction;

export function measureLine(letters: readonly Box[]): LineMetrics {
  const tallHeight = getQuantile(letters.map(getHeight), 0.8);
  const isTall = (letter: Box): boolean => getHeight(letter) >= 0.82 * tallHeight;
  const tallTop = Math.min(...letters.filter(isTall).map(({ top }) => top));
  // Operators are smaller than any letter, and exponents are small but reach higher.
  const standing = letters.filter(
    (letter) => isTall(letter) || (getHeight(letter) >= 0.62 * tallHeight && letter.top > tallTop),
  );
  const baseline = getQuantile(
    standing.map(({ bottom }) => bottom),
    0.45,
  );
  const heights = standing.map(({ top }) => baseline - top);
  const minTallHeight = 0.85 * getQuantile(heights, 0.94);
  return {
    baseline,
    ascent: Math.max(1, getMedian(heights.filter((height) => height >= minTallHeight))),
  };
}

/** Sorts the `pieces` of a line from left to right and merges those that lie above one another. */
export function stackGlyphs(pieces: readonly Glyph[]): Glyph[] {
  const glyphs: Glyph[] = [];
  for (const piece of sortBy(pieces, ({ left }) => left)) {
    const previous = glyphs.at(-1);
    const isStacked =
      previous &&
      isPrintedGlyph(previous) &&
      isPrintedGlyph(piece) &&
      getOverlapX(previous, piece) > 0.6 * Math.min(getWidth(previous), getWidth(piece));
    if (isStacked) glyphs[glyphs.length - 1] = mergeComponents([previous, piece]);
    else glyphs.push(piece);
  }
  return glyphs;
}
