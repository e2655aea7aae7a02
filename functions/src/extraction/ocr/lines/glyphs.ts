import { getHeight, getOverlapX, getWidth } from '../../geometry';
import { getAdjacentPairs, sortBy } from '../../sequences';
import type { Box } from '../../types';
import { mergeComponents, type Component } from '../image/components';
import { getMedian, getQuantile } from '../../statistics';

export interface StackedFraction {
  numerator: Component[];
  denominator: Component[];
}

/** Components that lie above one another in a line, such as the parts of "i" or "÷". */
export interface Glyph extends Component {
  /** Set on a glyph that its shape alone identifies. They are not passed to Tesseract. */
  symbol?: '____' | '•';
  /** Set on a stacked fraction. Tesseract reads its two parts separately. */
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

/** The height of an ascender against that of a lower-case "x". */
const MIN_ASCENDER_RATIO = 1.2;
const MAX_ASCENDER_RATIO = 1.7;

export const isPrintedGlyph = (glyph: Glyph): boolean => !glyph.symbol && !glyph.fraction;

/** Leaves out brackets, which are narrow and reach below the baseline of the digits beside them. */
function removeBrackets(glyphs: readonly Box[]): Box[] {
  const digitShaped = glyphs.filter(
    (glyph) =>
      getWidth(glyph) > 0.45 * getHeight(glyph) && getWidth(glyph) < 0.85 * getHeight(glyph),
  );
  const digitHeight = getMedian(digitShaped.map(getHeight)) || Infinity;
  const digitBottom = getMedian(digitShaped.map(({ bottom }) => bottom));
  return glyphs.filter(
    (glyph) =>
      getWidth(glyph) > 0.4 * getHeight(glyph) ||
      glyph.bottom < digitBottom + 0.1 * digitHeight ||
      getHeight(glyph) < 1.1 * digitHeight,
  );
}

export function measureLine(glyphs: readonly Box[]): LineMetrics {
  const letters = removeBrackets(glyphs);
  const tallHeight = getQuantile(letters.map(getHeight), 0.8);
  const isTall = (letter: Box): boolean => getHeight(letter) >= 0.82 * tallHeight;
  const tallTop = Math.min(...letters.filter(isTall).map(({ top }) => top));
  // Operators are smaller than any letter, and exponents are small but reach higher.
  const baselineLetters = letters.filter(
    (letter) => isTall(letter) || (getHeight(letter) >= 0.62 * tallHeight && letter.top > tallTop),
  );
  const baseline = getQuantile(
    baselineLetters.map(({ bottom }) => bottom),
    0.45,
  );
  const heights = baselineLetters.map(({ top }) => baseline - top);
  // A line may have a single ascender, but anything much taller than that is a blot.
  const maxHeight = MAX_ASCENDER_RATIO * getMedian(heights);
  const commonHeight = getQuantile(heights, 0.9);
  const hasCommonAscenders = commonHeight > MIN_ASCENDER_RATIO * getQuantile(heights, 0.25);
  const tallestHeight = hasCommonAscenders
    ? commonHeight
    : Math.max(...heights.filter((height) => height <= maxHeight));
  const minTallHeight = 0.85 * tallestHeight;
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

/** Returns the horizontal gap between each of `boxes` and the next. */
export function getGaps(boxes: readonly Box[]): number[] {
  return getAdjacentPairs(boxes).map(([previous, next]) => next.left - previous.right);
}
