import type { TextRange } from '../../../extraction/types';
import { splitWords } from '../../language/contentWords';
import type { StoryLine } from '../types';

const MAX_LENGTH = 150;
const MIN_WORD_COUNT = 5;
const CLAUSE_BOUNDARY =
  /[,;:]["”’']? |["”’']? [–—-] |—| (?=(?:and|but) (?:he|she|they|it|I|then) )/g;
const QUOTATION_MARK = /["“”‘]|(?<!\p{L})['’]|(?<!s)['’](?!\p{L})/u;

/** Returns the sentence or the clauses around `target`, short enough for a stem, or null. */
export function quoteContext({ text }: StoryLine, target: TextRange): string | null {
  const boundaries = [...text.matchAll(CLAUSE_BOUNDARY)];
  const starts = [0, ...boundaries.map((match) => match.index + match[0].length)];
  const ends = [...boundaries.map(({ index }) => index), text.length];
  const quotes = starts
    .filter((start) => start <= target.start)
    .flatMap((start) =>
      ends
        .filter((end) => end >= target.end && end - start <= MAX_LENGTH)
        .flatMap((end) => {
          const part = text.slice(start, end).replace(/^["“‘']|["”’']$/g, '');
          const isFinished = /[.!?]$/.test(part);
          const isCutOff =
            (start === 0 && !/^\p{Lu}/u.test(part)) || (end === text.length && !isFinished);
          if (isCutOff || QUOTATION_MARK.test(part) || /[()_*]/.test(part)) return [];
          if (splitWords(part).length < MIN_WORD_COUNT) return [];
          return `${start === 0 ? '' : '…'}${part}${isFinished ? '' : '…'}`;
        }),
    );
  return quotes.sort((first, second) => second.length - first.length)[0] ?? null;
}
