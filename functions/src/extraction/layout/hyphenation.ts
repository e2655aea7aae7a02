import {
  findAdjectiveLemma,
  getVerbReadings,
  toSingular,
} from '../../generation/language/inflection';
import { getSenses } from '../../generation/language/wordNet';

/** The closed compounds that WordNet lacks, since it has no pronouns or prepositions. */
const CLOSED_COMPOUND =
  /^((some|any|every)(thing|one|body)|(what|when|where|which|who)ever|inside|outside|throughout|cannot)$/;
const HYPHENATED_PREFIX = /^(\p{L}|non|self)$/u;
const SUFFIX =
  /^(er|ers|est|ly|ing|ed|less|ness|ful|able|ment|ion|ions|age|ages|ship|ships|hood|ward|wards)$/;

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

function isHyphenatedCompound(head: string, tail: string): boolean {
  if (head.includes('-') || tail.includes('-') || HYPHENATED_PREFIX.test(head)) return true;
  if (SUFFIX.test(tail) || isEnglishWord(head + tail)) return false;
  return [head, tail].every((part) => part.length >= 3 && isEnglishWord(part));
}

/**
 * Returns the text of `lastWord` when it runs on into `nextWord` on the next line with no space,
 * without its hyphen unless the two form a compound. Returns null when a space separates them.
 */
export function joinHyphenatedWord(lastWord: string, nextWord: string): string | null {
  if (/\p{L}—$/u.test(lastWord)) return lastWord;
  const isHyphenated = /[\p{L}\p{N}][-‐]$/u.test(lastWord) && /^[\p{L}\p{N}]/u.test(nextWord);
  if (!isHyphenated || /^(and|or)$/.test(nextWord)) return null;
  const head = lastWord.slice(0, -1);
  const isSplitWord = /\p{L}$/u.test(head) && /^\p{Ll}/u.test(nextWord);
  return isSplitWord && !isHyphenatedCompound(toBareWord(head), toBareWord(nextWord))
    ? head
    : lastWord;
}
