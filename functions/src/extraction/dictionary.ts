import { findAdjectiveLemma, getVerbReadings, toSingular } from '../generation/language/inflection';
import { getSenses } from '../generation/language/wordNet';

/** The closed compounds that WordNet lacks, since it has no pronouns or prepositions. */
const CLOSED_COMPOUND =
  /^((some|any|every)(thing|one|body)|(what|when|where|which|who)ever|inside|outside|throughout|cannot)$/;

export function isEnglishWord(word: string): boolean {
  return (
    getSenses(toSingular(word), 'noun').length > 0 ||
    getVerbReadings(word).length > 0 ||
    findAdjectiveLemma(word) !== null ||
    getSenses(word, 'adjective').length > 0 ||
    getSenses(word, 'adverb').length > 0 ||
    CLOSED_COMPOUND.test(word)
  );
}

/** Returns `word` in lower case, without the punctuation around it. */
export function toBareWord(word: string): string {
  return word.toLowerCase().replace(/^\P{L}+|(['’]s)?\P{L}*$/gu, '');
}
