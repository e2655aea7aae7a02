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
