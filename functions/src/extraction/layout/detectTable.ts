import { getCentreY, getOverlapY, getUnion } from '../geometry';
import { getAdjacentPairs, getMedian, getShare, sortBy } from '../sequences';
import type { Box, PageGraphics } from '../types';
import { findRulesInGutter, getGutter, type Strip } from './gutters';
import { countWords, getFontSize, hasEntryShape, type Line } from './line';
import { continuesSentence, splitAtKeys, splitAtRules } from './tableRows';
import { startsEnumeratedItem, startsListItem } from './textPatterns';

const MAX_KEY_LINE_COUNT = 4;
const MAX_KEY_WORD_COUNT = 25;
const MIN_PAIRED_ROW_SHARE = 0.6;
const MIN_PROSE_WRAP_SHARE = 0.35;
const MIN_WIDE_WORD_COUNT = 4.5;

function sortByBaseline(lines: readonly Line[]): Line[] {
  return sortBy(lines, (line) => line.baseline);
}

function selectCell(row: readonly Line[], column: Box): Line[] {
  return sortByBaseline(
    row.filter((line) => line.left >= column.left && line.right <= column.right),
  );
}

function findContinuations(column: Strip): Set<Line> {
  const pairs = getAdjacentPairs(sortByBaseline(column.lines));
  return new Set(
    pairs
      .filter(([previous, line]) => continuesSentence(previous, line, column.right))
      .map(([, line]) => line),
  );
}

/** Two lists printed side by side, such as the halves of a matching exercise, pair nothing. */
function areParallelLists(leftColumn: Strip, rightColumn: Strip): boolean {
  const isShapeShared = (hasShape: (line: Line) => boolean, minShare: number): boolean =>
    [leftColumn, rightColumn].every((column) => getShare(column.lines, hasShape) >= minShare);
  return (
    getShare(rightColumn.lines, (line) => startsEnumeratedItem(line.text)) >= 0.6 ||
    isShapeShared((line) => startsListItem(line.text), 0.25) ||
    isShapeShared(hasEntryShape, 0.6)
  );
}

function findRuledRows(
  lines: Line[],
  keyColumn: Strip,
  column: Strip,
  graphics: PageGraphics,
): Line[][] | null {
  const gutter = getGutter(keyColumn, column);
  const rows = splitAtRules(lines, gutter, graphics.horizontalRules);
  const hasBorder = findRulesInGutter(graphics.verticalRules, gutter).some(
    (rule) => getOverlapY(rule, column) > 0,
  );
  const keyLineCounts = rows.map((row) => selectCell(row, keyColumn).length);
  const isRuled =
    rows.length >= 3
      ? getMedian(keyLineCounts) <= MAX_KEY_LINE_COUNT
      : rows.length === 2 && hasBorder && Math.max(...keyLineCounts) <= 2;
  return isRuled ? rows : null;
}

function areCellsAligned(key: Line[], value: Line[], fontSize: number): boolean {
  const [keyBox, valueBox] = [getUnion(key), getUnion(value)];
  const offset = Math.min(
    Math.abs(keyBox.top - valueBox.top),
    Math.abs(getCentreY(keyBox) - getCentreY(valueBox)),
  );
  return offset < 0.25 * fontSize;
}

function isUnruledTable(keyColumn: Strip, column: Strip): boolean {
  const lines = [...keyColumn.lines, ...column.lines];
  const fontSize = getFontSize(lines);
  const continuations = findContinuations(column);
  const rows = splitAtKeys(lines, keyColumn).map((row) => ({
    key: selectCell(row, keyColumn),
    value: selectCell(row, column),
  }));
  const pairs = rows.filter(
    ({ key, value }) =>
      key.length > 0 &&
      value.length > 0 &&
      key.length <= MAX_KEY_LINE_COUNT &&
      areCellsAligned(key, value, fontSize),
  );
  const brokenShare = getShare(pairs.slice(1), ({ value }) =>
    value.some((line, index) => index === 0 && continuations.has(line)),
  );
  const pairedLineCount = pairs.reduce((sum, { key, value }) => sum + key.length + value.length, 0);

  const keyWrapShare = findContinuations(keyColumn).size / keyColumn.lines.length;
  const isKeyWide = countWords(keyColumn.lines) >= MIN_WIDE_WORD_COUNT * keyColumn.lines.length;
  const isKeyProse = keyWrapShare >= MIN_PROSE_WRAP_SHARE || (isKeyWide && keyWrapShare > 0.1);
  if (isKeyProse)
    return pairs.length >= 3 && pairedLineCount >= 0.85 * lines.length && brokenShare < 0.25;
  return (
    pairs.length >= 2 && pairedLineCount >= MIN_PAIRED_ROW_SHARE * lines.length && brokenShare < 0.7
  );
}

/** Returns whether `column` adds a cell to the rows that `keyColumn` starts. */
export function continuesTable(keyColumn: Strip, column: Strip, graphics: PageGraphics): boolean {
  if (areParallelLists(keyColumn, column)) return false;
  const ruledRows = findRuledRows(
    [...keyColumn.lines, ...column.lines],
    keyColumn,
    column,
    graphics,
  );
  if (ruledRows) {
    return (
      getMedian(ruledRows.map((row) => countWords(selectCell(row, keyColumn)))) <=
      MAX_KEY_WORD_COUNT
    );
  }
  // A second ruled table beside the first shares none of its rules.
  const gutter = getGutter(keyColumn, column);
  const insideKey = { left: keyColumn.right - 1, right: keyColumn.right + 1 };
  const hasOwnRules =
    splitAtRules(keyColumn.lines, insideKey, graphics.horizontalRules).length >= 3;
  const isBordered =
    findRulesInGutter(graphics.verticalRules, gutter).filter(
      (rule) => getOverlapY(rule, column) > 0,
    ).length >= 2;
  return !(hasOwnRules && isBordered) && isUnruledTable(keyColumn, column);
}

/** Returns the lines of each cell of the table that `columns` form, row by row. */
export function buildTableRows(
  columns: [Strip, Strip, ...Strip[]],
  graphics: PageGraphics,
): Line[][][] {
  const [keyColumn, secondColumn] = columns;
  const lines = columns.flatMap((column) => column.lines);
  const rows =
    findRuledRows(lines, keyColumn, secondColumn, graphics) ?? splitAtKeys(lines, keyColumn);
  return rows.map((row) => columns.map((column) => selectCell(row, column)));
}
