import { getCentreY, getUnion } from '../geometry';
import { getAdjacentPairs, getLast, sortBy, splitIntoRuns, type NonEmptyArray } from '../sequences';
import type { Box } from '../types';
import { splitIntoBands, type Interval, type Strip } from './gutters';
import { getAdvance, getFontSize, isBoldLine, isLineFull, type Line } from './line';
import { endsMidPhrase, endsSentence, startsLowerCase } from './textPatterns';
import { getQuantile } from '../statistics';

/** Distances are multiples of the font size. */
const ROW_GAP = 0.95;
const MIN_ROW_PADDING = 0.18;
const MAX_CELL_ADVANCE = 1.5;

/** Returns whether `line` continues a sentence that `previous` broke off at `rightEdge`. */
export function continuesSentence(previous: Line, line: Line, rightEdge: number): boolean {
  return (
    previous.words.length >= 3 &&
    getAdvance(previous, line) < 2.2 &&
    isLineFull(previous, line, rightEdge) &&
    !endsSentence(previous.text) &&
    (startsLowerCase(line.text) || endsMidPhrase(previous.text))
  );
}

/** Splits `lines` at the rules that cross `gutter`. */
export function splitAtRules(
  lines: readonly Line[],
  gutter: Interval,
  horizontalRules: readonly Box[],
): Line[][] {
  const levels = horizontalRules
    .filter((rule) => rule.left < gutter.left && rule.right > gutter.right)
    .map(getCentreY);
  return splitIntoRuns(sortBy(lines, getCentreY), (line, row) =>
    levels.some((level) => level > getCentreY(getLast(row)) && level < getCentreY(line)),
  );
}

/** Splits the lines of a table without rules into rows. `keyColumn` is its first column. */
export function splitAtKeys(lines: readonly Line[], keyColumn: Box): Line[][] {
  const bands = splitIntoBands(lines);
  const fontSize = getFontSize(lines);
  const { right } = getUnion(lines);
  const gaps = getAdjacentPairs(bands).map(
    ([upper, lower]) => (lower.top - upper.bottom) / fontSize,
  );
  const [smallestGap, largeGap] = [getQuantile(gaps, 0), getQuantile(gaps, 0.8)];
  const isKey = (line: Line): boolean => line.left < keyColumn.right;
  const isValue = (line: Line): boolean => !isKey(line);

  function startsRow(band: Strip, rowBands: NonEmptyArray<Strip>): boolean {
    const gap = (band.top - getLast(rowBands).bottom) / fontSize;
    const row = rowBands.flatMap((rowBand) => rowBand.lines);
    const [key, value] = [band.lines.find(isKey), band.lines.find(isValue)];
    const [previousKey, previousValue] = [row.findLast(isKey), row.findLast(isValue)];
    const isPadded = gap > smallestGap + MIN_ROW_PADDING;
    const isValueWrapped =
      value && previousValue && !isPadded && continuesSentence(previousValue, value, right);

    if (!key)
      return !isValueWrapped && (gap > ROW_GAP || (isPadded && gap > largeGap - MIN_ROW_PADDING));
    if (!previousKey)
      return gap > ROW_GAP || (row.every(isBoldLine) && !band.lines.every(isBoldLine));
    const isTight = !isPadded && getAdvance(previousKey, key) < MAX_CELL_ADVANCE;
    if (!value)
      return !(isTight && (startsLowerCase(key.text) || gap < largeGap - MIN_ROW_PADDING));
    if (!isValueWrapped) return true;
    // Both cells may have wrapped. Rows are then padded, or start with a capital letter.
    const startsCapitalised = !startsLowerCase(row.find(isValue)?.text ?? '');
    return !(
      getAdvance(previousKey, key) < 2.2 &&
      (startsCapitalised || gap < largeGap - MIN_ROW_PADDING)
    );
  }

  return splitIntoRuns(bands, startsRow).map((rowBands) => rowBands.flatMap((band) => band.lines));
}
