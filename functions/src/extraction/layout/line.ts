import { getUnion, getWidth } from '../geometry';
import { sortBy, splitIntoRuns, type NonEmptyArray } from '../sequences';
import type { Box, PositionedWord } from '../types';
import type { Region } from './region';
import { hasLetter, isListMarker } from './textPatterns';
import { getMedian, getShare, getSum } from '../statistics';

/** Lines are boxed tightly around their capitals, so that neighbouring lines never overlap. */
const CAP_HEIGHT = 0.68;
const DESCENT = 0.07;
const SPACE_WIDTH = 0.3;
const MAX_SIZE_RATIO = 1.13;

/** Words that share a baseline within one column or table cell. */
export interface Line extends Box {
  words: NonEmptyArray<PositionedWord>;
  text: string;
  baseline: number;
  fontSize: number;
  /** The smallest panel that holds the line. */
  panel: Box | null;
  /** Present when the line stands in for a ruled grid, which is placed on the page as one piece. */
  nestedRegions?: Region[];
}

export function createLine(words: NonEmptyArray<PositionedWord>, panel: Box | null): Line {
  const content = words.length > 1 && isListMarker(words[0].text) ? words.slice(1) : words;
  const baseline = getMedian(content.map((word) => word.baseline));
  const fontSize = getMedian(content.map((word) => word.fontSize));
  const { left, right } = getUnion(words);
  const top = baseline - CAP_HEIGHT * fontSize;
  const bottom = baseline + DESCENT * fontSize;
  const text = words.map((word) => word.text).join(' ');
  return { words, text, left, right, top, bottom, baseline, fontSize, panel };
}

export function getFontSize(lines: readonly Line[]): number {
  return getMedian(lines.map((line) => line.fontSize));
}

export function countWords(lines: readonly Line[]): number {
  return getSum(lines.map((line) => line.words.length));
}

export function joinLineText(lines: readonly Line[]): string {
  return lines.map((line) => line.text).join(' ');
}

export function hasSameFontSize(
  first: { fontSize: number },
  second: { fontSize: number },
): boolean {
  return (
    Math.max(first.fontSize, second.fontSize) <=
    MAX_SIZE_RATIO * Math.min(first.fontSize, second.fontSize)
  );
}

/** Returns the distance between two baselines, in font sizes. */
export function getAdvance(upper: Line, lower: Line): number {
  return (lower.baseline - upper.baseline) / upper.fontSize;
}

export function getBoldShare(words: readonly PositionedWord[]): number {
  return getShare(
    words.filter((word) => hasLetter(word.text)),
    (word) => word.isBold,
  );
}

export function isBoldLine(line: Line): boolean {
  return getBoldShare(line.words) === 1;
}

/** Returns whether the first word of `next` would not have fitted between `line` and `rightEdge`. */
export function isLineFull(line: Line, next: Line, rightEdge: number): boolean {
  return line.right + 2 * SPACE_WIDTH * line.fontSize + getWidth(next.words[0]) > rightEdge;
}

/** Returns how `line` resembles the start of a glossary entry, a word pair or a sum, if it does. */
export function getEntryShape(line: Line): 'bold_term' | 'separator' | 'sum' | null {
  if (line.words[0].isBold && line.words.some((word) => !word.isBold)) return 'bold_term';
  if (/=|^\d\S* [+−×x÷] \d/.test(line.text)) return 'sum';
  return /^(\S+ ){0,5}\S+( [-–—]|:) \S/.test(line.text) ? 'separator' : null;
}

export function hasEntryShape(line: Line): boolean {
  return getEntryShape(line) !== null;
}

/** Groups `lines` by baseline, top to bottom, with each group ordered left to right. */
export function groupByBaseline(lines: readonly Line[]): NonEmptyArray<Line>[] {
  const groups = splitIntoRuns(
    sortBy(lines, (line) => line.baseline),
    (line, group) => getAdvance(group[0], line) > 0.45,
  );
  return groups.map((group) => group.sort((first, second) => first.left - second.left));
}
