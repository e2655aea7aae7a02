import { createWordSet } from '../language/tokens';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { getTermKey, splitWords } from '../language/contentWords';
import { getLexiconEntries } from '../terms/lexiconMatches';

export interface TableRow {
  passage: Passage;
  cells: string[];
}

export interface Table {
  header: string[] | null;
  /** The first row, which an excerpt needs to show what a column means. */
  firstPassage: Passage;
  rows: TableRow[];
  /** True when each column describes the thing that its header names, and rows have no label. */
  isComparison: boolean;
}

const MAX_HEADER_WORD_COUNT = 5;
/** Words that mark a row as a header where no bold type does, as in a photo. */
const COLUMN_NAMES = createWordSet(`word term vocabulary keyword name meaning definition description
  function role job purpose example type feature property use source symbol unit formula capital
  location habitat diet date event year number size height length distance mass temperature
  population language advantage disadvantage cause effect`);
/** Numbers on one side and letters on the other mark a matching exercise, whose rows are shuffled. */
const ITEM_MARKER = /^(_+ ?)?\(?(\d{1,2}|[a-z])[.)](\s|$)/i;

function isHeader(first: TableRow, rest: readonly TableRow[]): boolean {
  const isShort = first.cells.every(
    (cell) => splitWords(cell).length <= MAX_HEADER_WORD_COUNT && !/^\d|\.$|^an? /.test(cell),
  );
  const lastCellStart = first.passage.block.table?.cells.at(-1)?.start ?? 0;
  const isBold = first.passage.block.boldRanges.some(({ end }) => end > lastCellStart);
  const isBodyBold = rest.every(({ passage }) =>
    passage.block.boldRanges.some(({ end }) => end === passage.block.text.length),
  );
  const hasColumnName = first.cells.some((cell) =>
    splitWords(getTermKey(cell)).some((word) => COLUMN_NAMES.has(word)),
  );
  const isTitled = first.cells.slice(1).every((cell) => /^\p{Lu}/u.test(cell));
  return isShort && isTitled && ((isBold && !isBodyBold) || hasColumnName);
}

/** Returns whether the header sets like things side by side: "Solids | Liquids | Gases". */
function isComparisonHeader({ cells }: TableRow): boolean {
  const [firstSets = [], ...otherSets] = cells.map((cell) =>
    getLexiconEntries(cell).map(({ set }) => set),
  );
  return (
    firstSets.some((set) => otherSets.every((sets) => sets.includes(set))) &&
    !cells.some((cell) => COLUMN_NAMES.has(getTermKey(cell)))
  );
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
    const isComparison = isHeader(first, rest) && isComparisonHeader(first);
    return [
      isHeader(first, rest)
        ? { header: first.cells, rows: rest, isComparison, firstPassage: first.passage }
        : { header: null, rows: [first, ...rest], isComparison, firstPassage: first.passage },
    ];
  });
}
