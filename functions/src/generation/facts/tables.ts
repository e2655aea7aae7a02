import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { splitWords } from '../language/contentWords';

export interface TableRow {
  passage: Passage;
  cells: string[];
}

export interface Table {
  header: string[] | null;
  rows: TableRow[];
}

const MAX_HEADER_WORD_COUNT = 5;
/** Numbers on one side and letters on the other mark a matching exercise, whose rows are shuffled. */
const ITEM_MARKER = /^(_+ ?)?\(?(\d{1,2}|[a-z])[.)](\s|$)/i;

function isHeader(first: TableRow, rest: readonly TableRow[]): boolean {
  const getLength = ({ cells }: TableRow): number => splitWords(cells.slice(1).join(' ')).length;
  const isShort = first.cells.every(
    (cell) => splitWords(cell).length <= MAX_HEADER_WORD_COUNT && !/^\d|\.$|^an? /.test(cell),
  );
  const lastCellStart = first.passage.block.table?.cells.at(-1)?.start ?? 0;
  const isBold = first.passage.block.boldRanges.some(({ end }) => end > lastCellStart);
  const hasNumbersBelow = rest.every(({ cells }) => cells.some((cell) => /\d/.test(cell)));
  return isShort && (isBold || hasNumbersBelow || getLength(first) <= 2 * (first.cells.length - 1));
}

/** Returns the tables that teach, each with the rows that have the usual number of cells. */
export function findTables({ passages }: StudyText): Table[] {
  const rowsByTable = new Map<string, TableRow[]>();
  for (const passage of passages) {
    const { table, text } = passage.block;
    if (!table || passage.role !== 'table') continue;
    const key = `${passage.pageNumber}:${table.tableIndex}`;
    const cells = table.cells.map(({ start, end }) => text.slice(start, end));
    if (cells.length > 1)
      rowsByTable.set(key, [...(rowsByTable.get(key) ?? []), { passage, cells }]);
  }
  return [...rowsByTable.values()].flatMap((allRows) => {
    const cellCount = allRows[Math.floor(allRows.length / 2)]?.cells.length;
    const [first, ...rest] = allRows.filter(({ cells }) => cells.length === cellCount);
    const isMatching = rest.some(({ cells }) =>
      cells.slice(1).some((cell) => ITEM_MARKER.test(cell)),
    );
    if (!first || rest.length === 0 || isMatching) return [];
    return [
      isHeader(first, rest)
        ? { header: first.cells, rows: rest }
        : { header: null, rows: [first, ...rest] },
    ];
  });
}
