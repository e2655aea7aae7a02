import { getCentreY, getOverlapX, getUnion } from '../geometry';
import { getAdjacentPairs, sortBy } from '../sequences';
import type { Box, PageGraphics } from '../types';
import { getGutter, type Strip } from './gutters';
import { countWords, getFontSize, hasEntryShape, type Line } from './line';
import { continuesSentence, splitAtKeys, splitAtRules } from './tableRows';
import { hasLetter, isEnumerator, startsListItem } from './textPatterns';
import { getShare, getSum } from '../statistics';

const MAX_KEY_LINE_COUNT = 4;

const MIN_PAIRED_ROW_SHARE = 0.6;
const MIN_PROSE_WRAP_SHARE = 0.35;
const MIN_WIDE_WORD_COUNT = 4.5;
/** The marks that a test prints in the margin beside each question. */
const MARKS = /^(\[\d+( marks?)?\]|\(\d+ marks?\))$/;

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
export function areParallelLists(leftLines: Line[], rightLines: Line[]): boolean {
  const labelCount = rightLines.filter((line) => isEnumerator(line.words[0].text)).length;
  const isShapeShared = (hasShape: (line: Line) => boolean, minShare: number): boolean =>
    [leftLines, rightLines].every((lines) => getShare(lines, hasShape) >= minShare);
  return (
    labelCount >= 0.6 * Math.min(leftLines.length, rightLines.length) ||
    getShare(rightLines, (line) => MARKS.test(line.text)) >= 0.6 ||
    isShapeShared((line) => startsListItem(line.text), 0.25) ||
    isShapeShared(hasEntryShape, 0.6)
  );
}

/**
 * Returns whether the headers of `columns` start over at `index`. A long table is often printed in
 * parts side by side, each with the same headers.
 */
export function repeatsHeaders(columns: Line[][], index: number): boolean {
  const headers = columns.map((column) => sortByBaseline(column)[0]?.text ?? '');
  const leading = headers.slice(0, index);
  return (
    new Set(leading).size > 1 &&
    leading.every((header, offset) => hasLetter(header) && header === headers[index + offset])
  );
}

/** Returns the rows between horizontal rules or stripes, or null when those do not mark the rows. */
function findRuledRows(
  lines: Line[],
  keyColumn: Strip,
  column: Strip,
  graphics: PageGraphics,
): Line[][] | null {
  const rows = splitAtRules(lines, getGutter(keyColumn, column), graphics.horizontalRules);
  const isPaired = (row: Line[]): boolean => {
    const key = selectCell(row, keyColumn);
    return key.length > 0 && key.length <= MAX_KEY_LINE_COUNT && selectCell(row, column).length > 0;
  };
  return rows.length >= 3 && getShare(rows, isPaired) > 0.7 ? rows : null;
}

function areCellsAligned(key: Line[], value: Line[], fontSize: number): boolean {
  const [keyBox, valueBox] = [getUnion(key), getUnion(value)];
  const offset = Math.min(
    Math.abs(keyBox.top - valueBox.top),
    Math.abs(getCentreY(keyBox) - getCentreY(valueBox)),
  );
  return offset < 0.25 * fontSize;
}

/** Returns whether most of `column` lies in panels that leave out `otherColumn`, as a sidebar does. */
function isOwnPanel(column: Strip, otherColumn: Strip): boolean {
  const share = getShare(
    column.lines,
    ({ panel }) => panel !== null && getOverlapX(panel, otherColumn) <= 0,
  );
  return share > 0.6 && new Set(column.lines.map((line) => line.panel)).size <= 2;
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
  const pairedLineCount = getSum(pairs.map(({ key, value }) => key.length + value.length));

  const keyWrapShare = findContinuations(keyColumn).size / keyColumn.lines.length;
  const isKeyWide = countWords(keyColumn.lines) >= MIN_WIDE_WORD_COUNT * keyColumn.lines.length;
  const isKeyProse = keyWrapShare >= MIN_PROSE_WRAP_SHARE || (isKeyWide && keyWrapShare > 0.1);
  if (isKeyProse || (isKeyWide && pairs.length < 3))
    return pairs.length >= 3 && pairedLineCount >= 0.85 * lines.length && brokenShare < 0.25;
  return (
    pairs.length >= 2 && pairedLineCount >= MIN_PAIRED_ROW_SHARE * lines.length && brokenShare < 0.7
  );
}

/** Returns whether `column` adds a cell to the rows that `keyColumn` starts. */
export function continuesTable(keyColumn: Strip, column: Strip, graphics: PageGraphics): boolean {
  const lines = [...keyColumn.lines, ...column.lines];
  if (lines.some((line) => line.nestedRegions) || areParallelLists(keyColumn.lines, column.lines))
    return false;
  if (findRuledRows(lines, keyColumn, column, graphics)) return true;
  return (
    !isOwnPanel(keyColumn, column) &&
    !isOwnPanel(column, keyColumn) &&
    isUnruledTable(keyColumn, column)
  );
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
