import type { Block, ExtractedPage, TextRange } from '../../../extraction/types';
import { splitSentences } from '../../language/splitSentences';
import type { SheetItem } from '../types';
import { splitAtMarkers } from './markers';
import { normalizeNumbers } from './normalizeNotation';

const MAX_BLOCK_LENGTH = 1200;
const TASK_SENTENCE = /\?$|^(?:Find|Calculate|Work out|Convert)\b/;
const LABEL = /^(?:(?:Example|Problem|Question|Challenge)(?: \d+)?[:.]?|\d\d?) (?=\p{Lu})/u;

/** Returns the offset after a label or a bold run-in title at the start of `range`. */
function skipTitle({ text, boldRanges }: Block, { start, end }: TextRange): number {
  const title = boldRanges.find((range) => range.start <= start && range.end > start);
  const isRunIn = title && /^ \p{Lu}/u.test(text.slice(title.end, end));
  return isRunIn ? title.end + 1 : start + (LABEL.exec(text.slice(start, end))?.[0].length ?? 0);
}

/** Splits `range` after each sentence that sets a task, and drops the text after the last one. */
function splitAfterTasks(block: Block, range: TextRange): TextRange[] {
  const offset = skipTitle(block, range);
  const text = block.text.slice(offset, range.end);
  let start = offset;
  return splitSentences(text.replace(/\?[ _]*(?:_.*| \(\d marks?\)| \[\d\])$/, '?')).flatMap(
    (sentence) => {
      if (!TASK_SENTENCE.test(text.slice(sentence.start, sentence.end))) return [];
      const passage = { start, end: offset + sentence.end };
      start = passage.end + 1;
      return passage;
    },
  );
}

/** Returns each problem in sentences as one item, however many printed lines it takes. */
export function readPassages(pages: readonly ExtractedPage[]): SheetItem[] {
  return pages.flatMap(({ pageNumber, blocks }) =>
    blocks.flatMap((block, blockIndex) => {
      if (block.text.length > MAX_BLOCK_LENGTH || !/\d/.test(block.text)) return [];
      return (block.table?.cells ?? [{ start: 0, end: block.text.length }])
        .flatMap((range) => splitAtMarkers(block.text, range))
        .flatMap((range) => splitAfterTasks(block, range))
        .map((range) => ({
          text: normalizeNumbers(block.text.slice(range.start, range.end)),
          instruction: '',
          title: '',
          isListed: true,
          source: { pageNumber, blockIndex, ...range },
        }));
    }),
  );
}
