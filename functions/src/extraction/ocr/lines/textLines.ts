import {
  getCentreY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getUnion,
  getWidth,
} from '../../geometry';
import { getMedian, getQuantile, sortBy } from '../../sequences';
import type { Box } from '../../types';
import { chainLetters } from '../geometry/letterChains';
import { mergeComponents, type Component } from '../image/components';
import { extractFractions, type StackedFraction } from '../maths/fractions';
import { findMinimum } from '../statistics';
import { extractBlanks, isAnswerLine, isBullet } from './blanks';
import type { SeparatedInk } from './rules';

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

/** Lengths in letter heights. */
const MIN_LETTER_HEIGHT = 0.55;
const MAX_GAP_RATIO = 2;
/** Lengths in ascents. */
const MAX_JOIN_GAP = 1.9;
const MIN_MARK_SIZE = 0.08;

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

/** Returns the distance from `line` to a dot, accent or dash, or infinity when out of reach. */
function getMarkDistance(line: TextLine, mark: Box): number {
  const offset = (line.baseline - getCentreY(mark)) / line.ascent;
  const isRule = getWidth(mark) > 2 * line.ascent && getHeight(mark) < line.ascent;
  if (offset < (isRule ? -0.6 : -0.4) || offset > (isRule ? 0.3 : 1.45)) return Infinity;
  const gap = Math.max(0, -getOverlapX(line, mark)) / line.ascent;
  const reach = getWidth(mark) > 0.3 * line.ascent ? MAX_GAP_RATIO : 0.9;
  return gap > reach ? Infinity : gap + Math.abs(offset - 0.5);
}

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

function createLine(letters: Glyph[]): TextLine {
  return { ...getUnion(letters), ...measureLine(letters), glyphs: letters };
}

/** A short chain inside a longer line holds that line's quotation marks, commas or exponents. */
function isFragmentOf(fragment: TextLine, line: TextLine): boolean {
  if (
    fragment.glyphs.length > 3 ||
    line.glyphs.length < fragment.glyphs.length ||
    fragment.ascent >= line.ascent
  )
    return false;
  return (
    getOverlapY(fragment, line) > 0.2 * getHeight(fragment) &&
    -getOverlapX(fragment, line) < 0.5 * line.ascent &&
    getMarkDistance(line, fragment) < Infinity
  );
}

function isContinuedBy(line: TextLine, next: TextLine): boolean {
  const ascent = Math.max(line.ascent, next.ascent);
  const isSameSize = Math.min(line.ascent, next.ascent) > 0.6 * ascent;
  return (
    isSameSize &&
    Math.abs(line.baseline - next.baseline) < 0.2 * ascent &&
    next.left - line.right < MAX_JOIN_GAP * ascent
  );
}

/** Joins chains on one baseline that an exponent, an operator or a wide space has parted. */
function joinLines(chains: readonly TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const chain of sortBy(chains, ({ left }) => left)) {
    const index = lines.findIndex((line) => isContinuedBy(line, chain));
    if (index < 0) lines.push(chain);
    else lines[index] = createLine([...lines[index]!.glyphs, ...chain.glyphs]);
  }
  return lines;
}

function attachMarks(lines: readonly TextLine[], marks: readonly Glyph[]): void {
  for (const mark of sortBy(marks, ({ left }) => left)) {
    const line = findMinimum(lines, (candidate) => getMarkDistance(candidate, mark));
    if (!line || Math.max(getWidth(mark), getHeight(mark)) < MIN_MARK_SIZE * line.ascent) continue;
    line.glyphs.push(mark);
    if (getWidth(mark) > 0.3 * line.ascent) line.right = Math.max(line.right, mark.right);
  }
}

function finishLine(line: TextLine): TextLine {
  const glyphs = extractBlanks(stackGlyphs(line.glyphs), line);
  if (isBullet(glyphs, line)) glyphs[0] = { ...glyphs[0]!, symbol: '•' };
  return { ...line, ...getUnion(glyphs), glyphs };
}

/** Groups the ink of a level page into text lines. A wide gap, as between table cells, ends a line. */
export function findTextLines(
  { pieces, freeRules }: SeparatedInk,
  letterHeight: number,
): TextLine[] {
  const glyphs = extractFractions(pieces, letterHeight);
  const isLetter = (glyph: Glyph): boolean => getHeight(glyph) >= MIN_LETTER_HEIGHT * letterHeight;
  const letters = glyphs.filter(isLetter);
  const answerLines = freeRules
    .filter((rule) => isAnswerLine(rule, letters, letterHeight))
    .map((rule): Glyph => ({ ...rule, symbol: '____' }));
  const marks = [...glyphs.filter((glyph) => !isLetter(glyph)), ...answerLines];
  const bridges = marks.filter((mark) => getWidth(mark) > 0.35 * letterHeight);

  const chains = chainLetters(letters, MAX_GAP_RATIO, bridges).map(createLine);
  const fragments = new Set(
    chains.filter((chain) => chains.some((line) => isFragmentOf(chain, line))),
  );
  const lines = joinLines(chains.filter((chain) => !fragments.has(chain)));
  attachMarks(lines, [...marks, ...[...fragments].flatMap((fragment) => fragment.glyphs)]);
  return lines.map(finishLine);
}
