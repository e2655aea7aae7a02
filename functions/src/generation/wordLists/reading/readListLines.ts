import type { Block, ExtractedPage, TextRange } from '../../../extraction/types';
import { announcesUnreliableText } from '../../blocks/blockCues';
import { getListMarkerLength } from '../../language/splitSentences';
import { splitSegments } from '../../segments/splitSegments';
import type { SourceSpan } from '../../types';

export interface Cell {
  /** Without its list marker. */
  text: string;
  source: SourceSpan;
}

/** One table row or printed line. */
export interface ListLine {
  cells: Cell[];
  text: string;
  source: SourceSpan;
  /** True in a list of numbers, where `text` keeps its figures, as in "7 sept". */
  isNumberLine: boolean;
  /** The nearest heading above the line, or an empty string. */
  heading: string;
  /** True in a matching or translation exercise, whose neighbouring cells need not belong together. */
  isUnreliable: boolean;
}

const EXERCISE_INSTRUCTION =
  /^\W*(?:\w[.)] )?(?:match|join|link|connect|draw (?:a )?lines?|pair up|translate|unscramble|correct the|relie[zr]?|associe[zr]?|trouve[zr]? les paires|empareja|relaciona|une (?:las|los|con)|verbinde|ordne|was passt|abbina|collega|cysyllt\w+)\b/i;
const NUMBERS_HEADING = /numbers|counting|nombres|chiffres|números|zahlen|numeri|rhifau/i;
export const ARTICLE = /^(?:der|die|das|eine?|l[aeo]s?|l['’]|une?|una|el|il)$/i;
/** An item number has a full stop or a bracket, and a figure to learn has neither. */
const NUMBER_LINE = /^\d{1,4} (?![.)])|[ =–-]\d{1,4}$/;
const LETTER_MARKER = /^\(?[a-z][.)](?: |$)/i;
const ENTRY_SEPARATOR = /[,:=→(]| [-–—] /;
/** Fewer lines with a lone article are entries for it, or for a word such as the prefix "un". */
const MIN_ARTICLE_LINE_COUNT = 3;
const MAX_INSTRUCTION_LENGTH = 200;

function splitLines(block: Block): TextRange[][] {
  if (block.table) return [block.table.cells.filter(({ start, end }) => end > start)];
  const lines: TextRange[][] = [];
  for (const segment of splitSegments(block)) {
    if (segment.separator === 'line') lines.push([]);
    lines.at(-1)?.push({ start: segment.start, end: segment.end });
  }
  const getText = (range: TextRange): string => block.text.slice(range.start, range.end);
  // A line without a separator, after a line with one, is the wrapped end of that entry.
  return lines.reduce<TextRange[][]>((joined, line) => {
    const [previous, first] = [joined.at(-1)?.at(-1), line[0]];
    const isWrapped =
      previous &&
      first &&
      line.length === 1 &&
      ENTRY_SEPARATOR.test(getText(previous)) &&
      !ENTRY_SEPARATOR.test(getText(first));
    if (isWrapped) previous.end = first.end;
    else joined.push(line);
    return joined;
  }, []);
}

/** True for "1. dog   c. le chat": items numbered on the left and lettered on the right. */
function hasMatchingMarkers(texts: readonly string[]): boolean {
  const lineText = texts.join(' ');
  return (
    /^[_\s]*\d+[.)] .* [a-z][.)] \p{L}{2}/u.test(lineText.replace(/ [mfnv]\. /g, ' ')) ||
    texts.slice(1).some((text) => LETTER_MARKER.test(text) && !/^[mfnv]\./.test(text))
  );
}

/** Joins a cell that holds only an article, as the first column of a table may, to its noun. */
function joinArticles(cells: readonly Cell[]): Cell[] {
  return cells.flatMap((cell, index) => {
    const previous = cells[index - 1];
    if (cells.length < 3) return cell;
    if (ARTICLE.test(cell.text) && index < cells.length - 1) return [];
    if (!previous || !ARTICLE.test(previous.text)) return cell;
    const text = `${previous.text} ${cell.text}`.replace(/(?<=['’]) /, '');
    return { text, source: { ...previous.source, end: cell.source.end } };
  });
}

/** Splits the pages into lines of cells, each with its heading. */
export function readListLines(pages: readonly ExtractedPage[]): ListLine[] {
  const lines: ListLine[] = [];
  let heading = '';
  let isInExercise = false;
  for (const { pageNumber, blocks } of pages) {
    blocks.forEach((block, blockIndex) => {
      const isInstruction =
        !block.table &&
        block.text.length <= MAX_INSTRUCTION_LENGTH &&
        block.text.includes(' ') &&
        !/ [-–=] /.test(block.text) &&
        (EXERCISE_INSTRUCTION.test(block.text) || announcesUnreliableText(block.text));
      const isHeading = block.type === 'heading' || /^[^.,:]{3,60}:$/.test(block.text);
      const isColumnLabel = /^(?:column )?[A-B]\b\W*(?:(?:column )?B\W*)?$/i.test(block.text);
      if (isInstruction) isInExercise = true;
      else if (isHeading && !isColumnLabel && lines.at(-1)?.isUnreliable) isInExercise = false;
      if (isHeading) heading = block.text;
      if (isHeading || isInstruction) return;

      for (const ranges of splitLines(block)) {
        const texts = ranges.map(({ start, end }) => block.text.slice(start, end));
        const cells = ranges
          .map(({ start, end }, index): Cell => {
            const text = texts[index] ?? '';
            const markerLength = /^-\p{L}/u.test(text) ? 0 : getListMarkerLength(text);
            return {
              text: text.slice(markerLength),
              source: { pageNumber, blockIndex, start: start + markerLength, end },
            };
          })
          .filter(({ text }) => /\p{L}/u.test(text));
        const [first, last] = [cells[0], cells.at(-1)];
        if (!first || !last) continue;
        const [start, end] = [ranges[0]?.start ?? 0, last.source.end];
        const lineEnd = ranges.at(-1)?.end ?? end;
        const isNumberLine =
          NUMBERS_HEADING.test(heading) && NUMBER_LINE.test(block.text.slice(start, lineEnd));
        const source = isNumberLine
          ? { ...first.source, start, end: lineEnd }
          : { ...first.source, end };
        const text = block.text.slice(source.start, source.end);
        lines.push({
          cells,
          isNumberLine,
          text,
          source,
          heading,
          isUnreliable: isInExercise || hasMatchingMarkers(texts),
        });
      }
    });
  }
  const articleLineCount = lines.filter(({ cells }) =>
    cells.some(({ text }) => ARTICLE.test(text)),
  ).length;
  return articleLineCount < MIN_ARTICLE_LINE_COUNT
    ? lines
    : lines.map((line) => ({ ...line, cells: joinArticles(line.cells) }));
}

/** Returns the span of `length` characters from `offset` in the text that `source` covers. */
export function sliceSpan(source: SourceSpan, offset: number, length: number): SourceSpan {
  return { ...source, start: source.start + offset, end: source.start + offset + length };
}
