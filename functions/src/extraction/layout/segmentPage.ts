import { splitIntoRuns, type NonEmptyArray } from '../sequences';
import type { PageGraphics } from '../types';
import { buildTableRows, continuesTable } from './detectTable';
import { findDividedSection, splitIntoBands, splitIntoColumns, type Strip } from './gutters';
import { getFontSize, type Line } from './line';

/** Bounds the work on a page of scattered labels. Deeper parts are read top to bottom. */
const MAX_DEPTH = 40;

/** The lines of one table row, by cell. */
export type TableRow = Line[][];

export type Region = { type: 'flow'; lines: Line[] } | { type: 'table'; rows: TableRow[] };

function getLines(strips: readonly Strip[]): Line[] {
  return strips.flatMap((strip) => strip.lines);
}

function isSingleCell(row: TableRow): boolean {
  return row.filter((cell) => cell.length > 0).length === 1;
}

/** A row with one cell is a title, a subheading or a note rather than a record. */
function createTableRegions(rows: TableRow[]): Region[] {
  return splitIntoRuns(rows, (row, run) => isSingleCell(row) || isSingleCell(run[0])).map((run) =>
    isSingleCell(run[0]) ? { type: 'flow', lines: run.flat(2) } : { type: 'table', rows: run },
  );
}

function segmentSection(lines: Line[], graphics: PageGraphics, depth: number): Region[] {
  const columns = splitIntoColumns(lines, getFontSize(lines));
  const groups = splitIntoRuns(
    columns,
    (column, group) => !continuesTable(group[0], column, graphics),
  );
  return groups.flatMap((group: NonEmptyArray<Strip>) => {
    const [first, second, ...rest] = group;
    if (groups.length > 1) return segmentLines(getLines(group), graphics, depth + 1);
    if (!second) return [{ type: 'flow', lines }];
    return createTableRegions(buildTableRows([first, second, ...rest], graphics));
  });
}

function segmentLines(lines: Line[], graphics: PageGraphics, depth: number): Region[] {
  if (lines.length === 0) return [];
  const bands = splitIntoBands(lines);
  const section = depth < MAX_DEPTH ? findDividedSection(bands, graphics.verticalRules) : null;
  if (!section) return [{ type: 'flow', lines }];
  return [
    ...segmentLines(getLines(bands.slice(0, section.start)), graphics, depth + 1),
    ...segmentSection(getLines(bands.slice(section.start, section.end)), graphics, depth),
    ...segmentLines(getLines(bands.slice(section.end)), graphics, depth + 1),
  ];
}

/**
 * Returns the columns and tables of a page in reading order. The page is cut above and below its
 * tallest gutter, then along the gutter unless the text on both sides pairs up as table rows.
 */
export function segmentPage(lines: Line[], graphics: PageGraphics): Region[] {
  return segmentLines(lines, graphics, 0);
}
