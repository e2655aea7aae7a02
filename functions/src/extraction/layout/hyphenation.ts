import { isEnglishWord, toBareWord } from '../dictionary';

const HYPHENATED_PREFIX = /^(\p{L}|non|self)$/u;
const SUFFIX =
  /^(er|ers|est|ly|ing|ed|less|ness|ful|able|ment|ion|ions|age|ages|ship|ships|hood|ward|wards)$/;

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
