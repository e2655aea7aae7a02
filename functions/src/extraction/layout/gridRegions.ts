import { getOverlapX, getUnion } from '../geometry';
import { sortBy, splitIntoRuns, type NonEmptyArray } from '../sequences';
import { areParallelLists, repeatsHeaders } from './detectTable';
import { countWords, groupByBaseline, type Line } from './line';
import type { Region } from './region';
import type { Cell } from './ruledGrids';
import { startsListItem } from './textPatterns';
import { getShare } from '../statistics';

/** Borders that are this close, in page units, are the same border. */
const TOLERANCE = 4;
const MIN_MISALIGNED_SHARE = 0.25;
const MAX_KEY_WORD_COUNT = 25;
const MAX_HEADER_WORD_COUNT = 6;
const MIN_PASSAGE_WORD_COUNT = 10;

type Row = NonEmptyArray<Cell>;

/** Lays out the lines of one cell as if it were a page. */
type SegmentLines = (lines: Line[]) => Region[];

function getLines(cells: readonly Cell[]): Line[] {
  return cells.flatMap((cell) => cell.lines);
}

function groupCells(cells: readonly Cell[], edge: 'top' | 'left'): Row[] {
  return splitIntoRuns(
    sortBy(cells, (cell) => cell[edge]),
    (cell, run) => cell[edge] - run[0][edge] > TOLERANCE,
  );
}

function getRows(cells: readonly Cell[]): Row[] {
  return groupCells(cells, 'top').map((row) =>
    row.sort((first, second) => first.left - second.left),
  );
}

/** Groups the cells of `rows` into as few columns as keep the cells of each row apart. */
function getColumns(rows: Row[]): Cell[][] {
  const rowsByCell = new Map(rows.flatMap((row) => row.map((cell) => [cell, row])));
  const runs = splitIntoRuns(groupCells(rows.flat(), 'left'), (column, run) => {
    const occupiedRows = new Set(run.flat().map((cell) => rowsByCell.get(cell)));
    return (
      column[0].left > run[0][0].right - TOLERANCE ||
      column.some((cell) => occupiedRows.has(rowsByCell.get(cell)))
    );
  });
  return runs.map((run) => run.flat());
}

function startsInside(cell: Cell, others: readonly Cell[]): boolean {
  return others.some(
    (other) => cell.top > other.top + TOLERANCE && cell.top < other.bottom - TOLERANCE,
  );
}

function hasSpanningHeader(cells: readonly Cell[]): boolean {
  const [header, nextRow] = getRows(cells);
  return (
    header?.length === 1 &&
    (nextRow ?? []).filter((cell) => getOverlapX(cell, header[0]) > TOLERANCE).length > 1
  );
}

/** Returns whether the border at `x` separates two tables that merely share one grid. */
function isTableBoundary(leftCells: Cell[], rightCells: Cell[], x: number): boolean {
  const leftEdge = leftCells.filter((cell) => cell.right > x - TOLERANCE);
  const rightEdge = rightCells.filter((cell) => cell.left < x + TOLERANCE);
  const misalignedShare = getShare([...leftEdge, ...rightEdge], (cell) =>
    startsInside(cell, cell.left < x - TOLERANCE ? rightEdge : leftEdge),
  );
  const leftColumns = groupCells(leftCells, 'left');
  const firstColumn = getLines(leftColumns[0] ?? []);
  return (
    misalignedShare >= MIN_MISALIGNED_SHARE ||
    hasSpanningHeader(leftCells) ||
    (hasSpanningHeader(rightCells) && leftColumns.length > 1) ||
    repeatsHeaders(
      [...leftColumns, ...groupCells(rightCells, 'left')].map(getLines),
      leftColumns.length,
    ) ||
    areParallelLists(firstColumn, getLines(rightEdge))
  );
}

function splitSideBySide(cells: Cell[]): Cell[][] {
  for (const [{ left: x }] of groupCells(cells, 'left').slice(1)) {
    const leftCells = cells.filter((cell) => cell.left < x);
    const rightCells = cells.filter((cell) => cell.left >= x);
    const isUncrossed = leftCells.every((cell) => cell.right < x + TOLERANCE);
    if (isUncrossed && isTableBoundary(leftCells, rightCells, x)) return [leftCells, rightCells];
  }
  return [cells];
}

/** Splits `cells` above and below each title that spans all of their columns. */
function splitAtTitles(cells: Cell[]): Cell[][] {
  const { left, right } = getUnion(cells);
  const isTitle = ([cell]: Row): boolean =>
    cell.left < left + TOLERANCE && cell.right > right - TOLERANCE;
  return splitIntoRuns(getRows(cells), (row, run) => isTitle(row) || isTitle(run[0])).map((rows) =>
    rows.flat(),
  );
}

/** A record has a short key and plain cells. Other rows only use the grid to arrange passages. */
function isRecord(row: Row, rowCount: number): boolean {
  const [{ lines: key }] = row;
  const maxKeyWordCount = rowCount > 2 ? MAX_KEY_WORD_COUNT : MIN_PASSAGE_WORD_COUNT;
  const hasColumns = (cell: Cell): boolean =>
    groupByBaseline(cell.lines).filter((group) => group.length > 1).length > 2;
  return (
    row.length > 1 &&
    countWords(key) <= maxKeyWordCount &&
    key.filter((line) => startsListItem(line.text)).length < 2 &&
    row.every((cell) => !hasColumns(cell) && cell.lines.every((line) => !line.nestedRegions))
  );
}

function isHeaderOf(row: Row, nextRow: Row): boolean {
  return (
    row.length === nextRow.length &&
    row.every(
      (cell, index) =>
        countWords(cell.lines) <= MAX_HEADER_WORD_COUNT &&
        Math.abs(cell.left - (nextRow[index]?.left ?? 0)) < TOLERANCE,
    )
  );
}

function createRegions(cells: Cell[], segmentLines: SegmentLines): Region[] {
  const rows = getRows(cells);
  const records = new Set(rows.filter((row) => isRecord(row, rows.length)));
  const columns = getColumns([...records]);
  // A row of headers stays with the passages below it, so that each header precedes its passage.
  const groups = splitIntoRuns(
    rows,
    (row, group) =>
      records.has(row) || group.length > 1 || !records.has(group[0]) || !isHeaderOf(group[0], row),
  );

  const regions: Region[] = [];
  for (const [row, passages] of groups) {
    if (passages || !records.has(row)) {
      const orderedCells = row.flatMap((cell, index) => [
        cell,
        ...(passages?.slice(index, index + 1) ?? []),
      ]);
      regions.push(...orderedCells.flatMap((cell) => segmentLines(cell.lines)));
      continue;
    }
    const record = columns.map((column) => getLines(row.filter((cell) => column.includes(cell))));
    const table = regions.at(-1);
    if (table?.type === 'table') table.rows.push(record);
    else regions.push({ type: 'table', rows: [record] });
  }
  return regions;
}

/** Returns the tables and passages that the `cells` of a ruled grid hold, in reading order. */
export function segmentGrid(cells: Cell[], segmentLines: SegmentLines): Region[] {
  const sections = splitAtTitles(cells);
  const parts = sections.length > 1 ? sections : splitSideBySide(cells);
  return parts.length > 1
    ? parts.flatMap((part) => segmentGrid(part, segmentLines))
    : createRegions(cells, segmentLines);
}
