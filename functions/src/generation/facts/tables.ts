import type { TextRange } from '../../extraction/types';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { getTermKey, splitWords } from '../language/contentWords';
import { createWordSet } from '../language/tokens';
import { getLexiconEntries } from '../terms/lexiconMatches';
import { isAttributeLabel } from './factFiles';

export interface TableRow {
  passage: Passage;
  cells: string[];
  /** The range of each of `cells` in the block's text. */
  ranges: TextRange[];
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
const AFFIX_LENGTH = 4;
const OPPOSITE_HEADERS = /^(then now|before after|pros cons|for against|past present)$/;
const ROW_NUMBER = /^\d{1,2}(\. |\.? \| (?=\p{L}.* \| ))/u;
/** Words that mark a row as a header where no bold type does, as in a photo. */
const COLUMN_NAMES = createWordSet(`word term vocabulary keyword name meaning definition description
  function role job purpose example type feature property use source symbol unit formula capital
  location habitat diet date event year number size height length distance mass temperature
  population language advantage disadvantage cause effect`);
/** Numbers on one side and letters on the other mark a matching exercise, whose rows are shuffled. */
const ITEM_MARKER = /^(_+ ?)?\(?(\d{1,2}|[a-z])[.)](\s|$)/i;

function isColumnName(cell: string): boolean {
  return splitWords(getTermKey(cell)).some((word) => COLUMN_NAMES.has(word));
}

function isHeader(first: TableRow, rest: readonly TableRow[]): boolean {
  const isShort = first.cells.every(
    (cell) => splitWords(cell).length <= MAX_HEADER_WORD_COUNT && !/^\d|\.$|^an? /.test(cell),
  );
  const lastCellStart = first.passage.block.table?.cells.at(-1)?.start ?? 0;
  const isBold = first.passage.block.boldRanges.some(({ end }) => end > lastCellStart);
  const isBodyBold = rest.every(({ passage }) =>
    passage.block.boldRanges.some(({ end }) => end === passage.block.text.length),
  );
  // "Capital | Lima" is the first line of a fact file.
  const hasColumnName = first.cells
    .slice(isAttributeLabel(first.cells[0] ?? '') ? 1 : 0)
    .some(isColumnName);
  const isTitled = first.cells.slice(1).every((cell) => /^\p{Lu}/u.test(cell));
  return isShort && isTitled && ((isBold && !isBodyBold) || hasColumnName);
}

/** Returns whether two headers are variants of one wording, such as "Wired | Wireless". */
function isContrastingPair(cells: readonly string[]): boolean {
  const [first = '', second = ''] = cells.map((cell) => cell.toLowerCase());
  const lastWord = first.split(' ').at(-1) ?? '';
  const hasSharedAffix =
    lastWord.length >= AFFIX_LENGTH &&
    (second.startsWith(first.slice(0, AFFIX_LENGTH)) || second.endsWith(lastWord));
  return (
    cells.length === 2 &&
    (OPPOSITE_HEADERS.test(`${first} ${second}`) || (hasSharedAffix && !cells.some(isColumnName)))
  );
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

/** Returns the cells of a row without its number: "3 | Term | Meaning", "3. Term | Meaning". */
function readRow(
  passage: Passage,
  cellRanges: readonly TextRange[],
  isNumbered: boolean,
): TableRow {
  const { text } = passage.block;
  const start = isNumbered ? (ROW_NUMBER.exec(text)?.[0].length ?? 0) : 0;
  const ranges = cellRanges
    .filter(({ end }) => end >= start)
    .map((range) => ({ ...range, start: Math.max(start, range.start) }));
  return { passage, ranges, cells: ranges.map((range) => text.slice(range.start, range.end)) };
}

/** Returns the tables that teach, each with the rows that have the usual number of cells. */
export function findTables({ passages }: StudyText): Table[] {
  const passagesByTable = new Map<string, Passage[]>();
  for (const passage of passages) {
    const { table } = passage.block;
    if (!table || passage.role !== 'table' || table.cells.length < 2) continue;
    const key = `${passage.pageNumber}:${table.tableIndex}`;
    passagesByTable.set(key, [...(passagesByTable.get(key) ?? []), passage]);
  }
  return [...passagesByTable.values()].flatMap((rowPassages) => {
    const isNumbered = rowPassages.every(({ block }) => ROW_NUMBER.test(block.text));
    const allRows = rowPassages.map((passage) =>
      readRow(passage, passage.block.table?.cells ?? [], isNumbered),
    );
    const cellCount = allRows[Math.floor(allRows.length / 2)]?.cells.length;
    const [first, ...rest] = allRows.filter(({ cells }) => cells.length === cellCount);
    const isMatching = rest.some(({ cells }) =>
      cells.slice(1).some((cell) => ITEM_MARKER.test(cell)),
    );
    if (!first || rest.length === 0 || isMatching) return [];
    const isComparison =
      isHeader(first, rest) && (isComparisonHeader(first) || isContrastingPair(first.cells));
    return [
      isHeader(first, rest)
        ? { header: first.cells, rows: rest, isComparison, firstPassage: first.passage }
        : { header: null, rows: [first, ...rest], isComparison, firstPassage: first.passage },
    ];
  });
}
