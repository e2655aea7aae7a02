import type { Block, ExtractedPage, TextRange } from '../../extraction/types';
import { announcesUnreliableText } from '../blocks/blockCues';
import { getListMarkerLength } from '../language/splitSentences';
import { splitSegments } from '../segments/splitSegments';
import type { SourceSpan } from '../types';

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
  /** The figure that starts a line of a list of numbers, as in "7 sept", else null. */
  numeral: Cell | null;
  /** The nearest heading above the line, or an empty string. */
  heading: string;
  /** True in a matching or translation exercise, whose neighbouring cells need not belong together. */
  isUnreliable: boolean;
}

const EXERCISE_INSTRUCTION =
  /^\W*(?:\w[.)] )?(?:match|join|link|connect|draw (?:a )?lines?|pair up|translate|unscramble|correct the|relie[zr]?|associe[zr]?|trouve[zr]? les paires|empareja|relaciona|une (?:las|los|con)|verbinde|ordne|was passt|abbina|collega|cysyllt\w+)\b/i;
const NUMBERS_HEADING = /numbers|counting|nombres|chiffres|números|zahlen|numeri|rhifau/i;
const LETTER_MARKER = /^\(?[a-z][.)](?: |$)/i;
const ENTRY_SEPARATOR = /[,:=→(]| [-–—] /;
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

/** An item number has a full stop or a bracket, and a numeral to learn has neither. */
function readNumeral(block: Block, source: SourceSpan): Cell | null {
  const [, text] =
    /^(\d{1,4}) (?:[|=–-] )?[\p{L} -]+$/u.exec(block.text.slice(source.start, source.end)) ?? [];
  return text ? { text, source } : null;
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
        const source = { ...first.source, end: last.source.end };
        const numeral = NUMBERS_HEADING.test(heading)
          ? readNumeral(block, { ...source, start: ranges[0]?.start ?? 0 })
          : null;
        const text = block.text.slice(source.start, source.end);
        lines.push({
          cells,
          numeral,
          text,
          source,
          heading,
          isUnreliable: isInExercise || hasMatchingMarkers(texts),
        });
      }
    });
  }
  return lines;
}

/** Returns the span of `length` characters from `offset` in the text that `source` covers. */
export function sliceSpan(source: SourceSpan, offset: number, length: number): SourceSpan {
  return { ...source, start: source.start + offset, end: source.start + offset + length };
}
