import { getOverlapX, getWidth } from '../geometry';
import { getLast, sortBy, type NonEmptyArray } from '../sequences';
import { getAdvance, getFontSize, isBoldLine, type Line } from './line';
import { getSum } from '../statistics';

const MAX_ADVANCE = 1.8;
const MAX_SIZE_RATIO = 1.35;
const MAX_LETTER_WIDTH_RATIO = 1.25;
const MIN_LETTER_COUNT = 8;

function getRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}

function getLetterWidth({ words }: Line): number {
  return getSum(words.map(getWidth)) / getSum(words.map((word) => word.text.length));
}

function continuesStack(previous: Line, line: Line): boolean {
  const advance = getAdvance(previous, line);
  const isMeasurable = Math.min(previous.text.length, line.text.length) >= MIN_LETTER_COUNT;
  return (
    advance > 0.7 &&
    advance < MAX_ADVANCE &&
    getOverlapX(previous, line) > 0 &&
    getRatio(previous.fontSize, line.fontSize) < MAX_SIZE_RATIO &&
    isBoldLine(previous) === isBoldLine(line) &&
    (!isMeasurable ||
      getRatio(getLetterWidth(previous), getLetterWidth(line)) < MAX_LETTER_WIDTH_RATIO)
  );
}

/**
 * Gives lines that are stacked closely, with letters of one width, their median font size. OCR
 * estimates the size from letter heights, which vary with the ascenders that a line happens to have.
 */
export function smoothFontSizes(lines: readonly Line[]): Line[] {
  const stacks: NonEmptyArray<Line>[] = [];
  for (const line of sortBy(lines, (item) => item.baseline)) {
    const stack = stacks.findLast((candidate) => continuesStack(getLast(candidate), line));
    if (stack) stack.push(line);
    else stacks.push([line]);
  }
  return stacks.flatMap((stack) => {
    const fontSize = getFontSize(stack);
    return stack.map((line) => ({ ...line, fontSize }));
  });
}
