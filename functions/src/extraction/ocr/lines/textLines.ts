import {
  getCentreY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getUnion,
  getWidth,
} from '../../geometry';
import { sortBy } from '../../sequences';
import type { Box } from '../../types';
import { chainLetters } from '../geometry/letterChains';
import { extractFractions } from '../maths/fractions';
import { extractBlanks, findAnswerBoxes, isAnswerLine, isBullet } from './blanks';
import { measureLine, stackGlyphs, type Glyph, type TextLine } from './glyphs';
import type { SeparatedInk } from './rules';
import { findMinimum } from '../../statistics';

/** Lengths in letter heights. */
const MIN_LETTER_HEIGHT = 0.55;
const MAX_GAP_RATIO = 2;
/** Lengths in ascents. */
const MAX_JOIN_GAP = 1.9;
const MIN_MARK_SIZE = 0.08;
const MAX_BRACKET_HEIGHT = 1.7;

/** Returns the distance from `line` to a dot, accent or dash, or infinity when it is too far. */
function getMarkDistance(line: TextLine, mark: Box): number {
  const offset = (line.baseline - getCentreY(mark)) / line.ascent;
  const isRule = getWidth(mark) > 2 * line.ascent && getHeight(mark) < line.ascent;
  if (offset < (isRule ? -0.6 : -0.4) || offset > (isRule ? 0.3 : 1.45)) return Infinity;
  const gap = Math.max(0, -getOverlapX(line, mark)) / line.ascent;
  const maxGap = getWidth(mark) > 0.3 * line.ascent ? MAX_GAP_RATIO : 0.9;
  return gap > maxGap ? Infinity : gap + Math.abs(offset - 0.5);
}

function createLine(letters: Glyph[]): TextLine {
  return { ...getUnion(letters), ...measureLine(letters), glyphs: letters };
}

/** A short chain inside a longer line holds that line's quotation marks, commas, brackets or exponents. */
function isFragmentOf(fragment: TextLine, line: TextLine): boolean {
  if (
    fragment.top >= line.bottom ||
    fragment.bottom <= line.top ||
    fragment.glyphs.length > 3 ||
    line.glyphs.length < fragment.glyphs.length ||
    fragment.ascent >=
      (line.glyphs.length > fragment.glyphs.length ? MAX_BRACKET_HEIGHT : 1) * line.ascent
  )
    return false;
  return (
    getOverlapY(fragment, line) > 0.2 * getHeight(fragment) &&
    -getOverlapX(fragment, line) < 0.7 * line.ascent &&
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
    if (Math.max(getWidth(mark), getHeight(mark)) > 0.25 * line.ascent)
      line.right = Math.max(line.right, mark.right);
  }
}

function finishLine(line: TextLine): TextLine {
  const glyphs = extractBlanks(stackGlyphs(line.glyphs), line);
  if (isBullet(glyphs, line)) glyphs[0] = { ...glyphs[0]!, symbol: '•' };
  return { ...line, ...getUnion(glyphs), glyphs };
}

/** Groups the ink of a level page into text lines. A wide gap, as between table cells, ends a line. */
export function findTextLines(ink: SeparatedInk, letterHeight: number): TextLine[] {
  const answerBoxes = findAnswerBoxes(ink, letterHeight);
  const glyphs = extractFractions(
    ink.pieces.filter((piece) => !answerBoxes.includes(piece)),
    letterHeight,
  );
  const isLetter = (glyph: Glyph): boolean => getHeight(glyph) >= MIN_LETTER_HEIGHT * letterHeight;
  const letters = glyphs.filter(isLetter);
  const answerLines = ink.freeRules.filter((rule) => isAnswerLine(rule, letters, letterHeight));
  const blanks = [...answerLines, ...answerBoxes].map((blank): Glyph => ({
    ...blank,
    symbol: '____',
  }));
  const marks = [...glyphs.filter((glyph) => !isLetter(glyph)), ...blanks];
  const bridges = marks.filter((mark) => getWidth(mark) > 0.35 * letterHeight);

  const chains = chainLetters(letters, MAX_GAP_RATIO, bridges).map(createLine);
  const fragments = new Set(
    chains.filter((chain) => chains.some((line) => isFragmentOf(chain, line))),
  );
  const lines = joinLines(chains.filter((chain) => !fragments.has(chain)));
  attachMarks(lines, [...marks, ...[...fragments].flatMap((fragment) => fragment.glyphs)]);
  return lines.map(finishLine);
}
