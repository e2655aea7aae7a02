import type { Line } from './line';

/** The lines of one table row, by cell. */
export type TableRow = Line[][];

/** A single column of text, or a table. */
export type Region = { type: 'flow'; lines: Line[] } | { type: 'table'; rows: TableRow[] };
