import { getOverlapX, getUnion } from '../geometry';
import { sortBy, splitIntoRuns } from '../sequences';
import type { PageGraphics } from '../types';
import { buildTableRows, continuesTable, repeatsHeaders } from './detectTable';
import { segmentGrid } from './gridRegions';
import { findDividedSection, splitIntoBands, splitIntoColumns, type Strip } from './gutters';
import { getFontSize, groupByBaseline, type Line } from './line';
import type { Region, TableRow } from './region';
import { fillCells, findGrids } from './ruledGrids';
import { getShare } from '../statistics';

/** Bounds the work on a page of scattered labels. Deeper parts are read top to bottom. */
const MAX_DEPTH = 40;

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

function createFlowRegions(lines: Line[]): Region[] {
  const runs = splitIntoRuns(
    sortBy(lines, (line) => line.top),
    (line, run) => line.nestedRegions !== undefined || run[0].nestedRegions !== undefined,
  );
  return runs.flatMap((run) => run[0].nestedRegions ?? { type: 'flow', lines: run });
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
    (column, group, index) =>
      repeatsHeaders(
        columns.map((strip) => strip.lines),
        index,
      ) || !continuesTable(group[0], column, graphics),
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
  if (!first || !second) return createFlowRegions(lines);
  return createTableRegions(buildTableRows([first, second, ...rest], graphics));
}

function segmentLines(lines: Line[], graphics: PageGraphics, depth: number): Region[] {
  if (lines.length === 0) return [];
  const bands = splitIntoBands(lines);
  const section = depth < MAX_DEPTH ? findDividedSection(bands, graphics.verticalRules) : null;
  if (!section) return createFlowRegions(lines);
  return [
    ...segmentLines(getLines(bands.slice(0, section.start)), graphics, depth + 1),
    ...segmentSection(bands.slice(section.start, section.end), graphics, depth),
    ...segmentLines(getLines(bands.slice(section.end)), graphics, depth + 1),
  ];
}

/**
 * Returns the columns and tables of a page in reading order. Ruled grids are read cell by cell. The
 * rest is cut above and below its tallest gutter, then along the gutter unless the text on both
 * sides pairs up as table rows.
 */
export function segmentPage(lines: Line[], graphics: PageGraphics): Region[] {
  let pieces = lines;
  for (const grid of findGrids(graphics)) {
    const cells = fillCells(grid, pieces);
    const gridLines = new Set(cells?.flatMap((cell) => cell.lines));
    const [firstLine] = gridLines;
    if (!cells || !firstLine) continue;
    const nestedRegions = segmentGrid(cells, (cellLines) => segmentLines(cellLines, graphics, 0));
    const placeholder = { ...firstLine, ...getUnion([...gridLines]), nestedRegions };
    pieces = [...pieces.filter((line) => !gridLines.has(line)), placeholder];
  }
  return segmentLines(pieces, graphics, 0);
}
