import { getOverlapX } from '../geometry';
import { getShare, sortBy, splitIntoRuns, type NonEmptyArray } from '../sequences';
import type { PageGraphics } from '../types';
import { buildTableRows, continuesTable } from './detectTable';
import { findDividedSection, splitIntoBands, splitIntoColumns, type Strip } from './gutters';
import { getFontSize, groupByBaseline, type Line } from './line';
import { hasLetter } from './textPatterns';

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

/** A long table is often printed as two halves side by side, each with the same header. */
function repeatsHeader(group: NonEmptyArray<Strip>, column: Strip): boolean {
  const [header, nextHeader] = [group[0], column].map(
    ({ lines }) => sortBy(lines, (line) => line.baseline)[0]?.text,
  );
  return group.length >= 2 && header === nextHeader && hasLetter(header ?? '');
}

/** Returns whether `band` is one line, such as a subheading, that hides a gutter of the other bands. */
function spansGutter(band: Strip, bands: readonly Strip[]): boolean {
  const dividedBands = bands.filter((other) =>
    groupByBaseline(other.lines.filter((line) => getOverlapX(line, band) > 0)).some(
      (row) => row.length > 1,
    ),
  );
  return band.lines.length === 1 && dividedBands.length >= 2;
}

function segmentSection(bands: Strip[], graphics: PageGraphics, depth: number): Region[] {
  const lines = getLines(bands);
  const columns = splitIntoColumns(lines, getFontSize(lines));
  const groups = splitIntoRuns(
    columns,
    (column, group) => repeatsHeader(group, column) || !continuesTable(group[0], column, graphics),
  );
  const isGrid = getShare(bands, (band) => band.lines.length > 2) >= 0.5;
  const spanningBands = new Set(isGrid ? bands.filter((band) => spansGutter(band, bands)) : []);
  const parts =
    spanningBands.size > 0
      ? splitIntoRuns(bands, (band, run) => spanningBands.has(band) !== spanningBands.has(run[0]))
      : groups;
  if (parts.length > 1)
    return parts.flatMap((part) => segmentLines(getLines(part), graphics, depth + 1));
  const [first, second, ...rest] = columns;
  if (!first || !second) return [{ type: 'flow', lines }];
  return createTableRegions(buildTableRows([first, second, ...rest], graphics));
}

function segmentLines(lines: Line[], graphics: PageGraphics, depth: number): Region[] {
  if (lines.length === 0) return [];
  const bands = splitIntoBands(lines);
  const section = depth < MAX_DEPTH ? findDividedSection(bands, graphics.verticalRules) : null;
  if (!section) return [{ type: 'flow', lines }];
  return [
    ...segmentLines(getLines(bands.slice(0, section.start)), graphics, depth + 1),
    ...segmentSection(bands.slice(section.start, section.end), graphics, depth),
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
