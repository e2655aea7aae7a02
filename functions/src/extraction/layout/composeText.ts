import type { Bounds } from '@pagesprout/domain/bounds';
import { normalizeText } from '@pagesprout/domain/text';

import { getHeight, getWidth } from '../geometry';
import { getLast } from '../sequences';
import type { Block, PositionedPage, PositionedWord, TextRange } from '../types';
import { joinHyphenatedWord } from './hyphenation';
import type { Line } from './line';

const CELL_SEPARATOR = ' | ';
/** Punctuation is a word of its own after an answer line, a fraction or a change of font. */
const CLOSING_PUNCTUATION = /^[.,;)\]]{1,2}$/;

export type BlockText = Pick<Block, 'text' | 'words' | 'boldRanges'>;

function getBounds(word: PositionedWord, page: PositionedPage): Bounds {
  return (
    word.imageBounds ?? {
      x: word.left / page.width,
      y: word.top / page.height,
      width: getWidth(word) / page.width,
      height: getHeight(word) / page.height,
    }
  );
}

/** Narrows a bold `range` to its term: "(evaporation)," and "Asia—an" end or start unemphasised. */
function trimBoldRange(text: string, { start, end }: TextRange): TextRange {
  const boldText = text.slice(start, end);
  const leadingLength = /^[•("'‘“[ ]*/.exec(boldText)?.[0].length ?? 0;
  const term = boldText.slice(leadingLength).replace(/(—\S*|[\s.,;:!?"'’”\]–-]+)$/, '');
  const length = term.includes('(') ? term.length : term.replace(/\)$/, '').length;
  return { start: start + leadingLength, end: start + leadingLength + length };
}

function appendLines(block: BlockText, lines: readonly Line[], page: PositionedPage): void {
  let separator = '';
  let boldRange: TextRange | null = null;
  lines.forEach((line, lineIndex) => {
    const nextWord = lines[lineIndex + 1]?.words[0];
    for (const word of line.words) {
      const joinedText =
        nextWord && word === getLast(line.words)
          ? joinHyphenatedWord(word.text, nextWord.text)
          : null;
      if (CLOSING_PUNCTUATION.test(word.text) || /(^| )[([]$/.test(block.text.slice(-2)))
        separator = '';
      const start = block.text.length + separator.length;
      block.text += separator + normalizeText(joinedText ?? word.text);
      const end = block.text.length;
      block.words.push({ start, end, bounds: getBounds(word, page) });
      separator = joinedText === null ? ' ' : '';

      if (!word.isBold) boldRange = null;
      else if (boldRange) boldRange.end = end;
      else block.boldRanges.push((boldRange = { start, end }));
    }
  });
}

/** Joins `cells`, each a list of lines, into one text with the range and bounds of each word. */
export function composeText(
  cells: readonly (readonly Line[])[],
  page: PositionedPage,
): BlockText & { cells: TextRange[] } {
  const block: BlockText = { text: '', words: [], boldRanges: [] };
  const cellRanges = cells.map((lines, index) => {
    if (index > 0)
      block.text +=
        block.text === '' || block.text.endsWith(' ') ? CELL_SEPARATOR.trimStart() : CELL_SEPARATOR;
    const start = block.text.length;
    appendLines(block, lines, page);
    return { start, end: block.text.length };
  });
  const boldRanges = block.boldRanges
    .map((range) => trimBoldRange(block.text, range))
    .filter(({ start, end }) => end > start);
  return { ...block, boldRanges, cells: cellRanges };
}
