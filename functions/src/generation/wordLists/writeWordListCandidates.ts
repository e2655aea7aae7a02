import type { Block, ExtractedPage } from '../../extraction/types';
import type { Candidate, GenerationInput } from '../types';
import { writeAffixCandidates } from './english/writeAffixCandidates';
import { writeCollectiveNounCandidates } from './english/writeCollectiveNounCandidates';
import {
  writeHomophoneMeaningCandidates,
  writeHomophonePairCandidates,
} from './english/writeHomophoneCandidates';
import { writeRelatedWordCandidates } from './english/writeRelatedWordCandidates';
import { isSpellingTitle, writeSpellingCandidates } from './english/writeSpellingCandidates';
import { writeWordFormCandidates } from './english/writeWordFormCandidates';
import { readListLines } from './reading/readListLines';
import { readPairs } from './reading/readPairs';
import { writeTranslationCandidates } from './translations/writeTranslationCandidates';

const TITLE_BLOCK_COUNT = 5;
const MAX_TITLE_LENGTH = 120;
/** Frequent in sentences and rare in lists, unlike the articles and "to". */
const SENTENCE_WORD = /\b(?:of|and|in|that|was|were|with|for|it|as|by|from|had|is|are)\b/g;
const PAIR_SEPARATOR = / [-–=→] .* [-–=→] /;
const MIN_PARAGRAPH_WORD_COUNT = 15;
const MIN_SENTENCE_WORD_SHARE = 0.08;
const MIN_PROSE_SHARE = 0.6;
const MIN_LONG_PAGE_COUNT = 10;

/** True for many pages of mostly English paragraphs, which are too slow to search for a list. */
function isLongProse(pages: readonly ExtractedPage[]): boolean {
  if (pages.length < MIN_LONG_PAGE_COUNT) return false;
  const blocks = pages.flatMap((page) => page.blocks);
  const countWords = (selected: readonly Block[]): number =>
    selected.reduce((sum, { words }) => sum + words.length, 0);
  const proseBlocks = blocks.filter(
    ({ table, text, words }) =>
      !table &&
      words.length >= MIN_PARAGRAPH_WORD_COUNT &&
      (text.match(SENTENCE_WORD)?.length ?? 0) >= words.length * MIN_SENTENCE_WORD_SHARE &&
      !PAIR_SEPARATOR.test(text),
  );
  return countWords(proseBlocks) > countWords(blocks) * MIN_PROSE_SHARE;
}

/** Returns the subject name, the headings and the short opening blocks, such as a header row. */
function getTitles({ pages, subjectName }: GenerationInput): string {
  const titles = pages
    .flatMap(({ blocks }) => blocks)
    .filter(
      ({ type, text }, index) =>
        (type === 'heading' || index < TITLE_BLOCK_COUNT) && text.length <= MAX_TITLE_LENGTH,
    );
  return [subjectName ?? '', ...titles.map(({ text }) => text)].join('\n');
}

/** Writes questions for a foreign-language, grammar or spelling list. */
export function writeWordListCandidates(input: GenerationInput): Candidate[] {
  if (isLongProse(input.pages)) return [];
  const lines = readListLines(input.pages);
  const pairs = readPairs(lines);
  const titles = getTitles(input);
  const translations = writeTranslationCandidates(pairs, titles);
  if (translations.length > 0) return translations;

  const grammarCandidates = [
    ...writeWordFormCandidates(lines, titles),
    ...writeRelatedWordCandidates(pairs, titles),
    ...writeAffixCandidates(pairs),
    ...writeHomophoneMeaningCandidates(pairs),
    ...writeHomophonePairCandidates(lines, titles),
    ...writeCollectiveNounCandidates(lines, titles),
  ];
  if (grammarCandidates.length > 0 && !isSpellingTitle(titles)) return grammarCandidates;
  const answers = new Set(grammarCandidates.map(({ answer }) => answer));
  return [
    ...grammarCandidates,
    ...writeSpellingCandidates(lines, titles).filter(({ answer }) => !answers.has(answer)),
  ];
}
