import type { PositionedWord } from '../types';

/** Words that keep their hyphen when they start or end a compound. */
const COMPOUND_PREFIX =
  /^(self|well|non|half|ill|all|cross|long|high|low|(twen|thir|for|fif|six|seven|eigh|nine)ty|one|two|three|four)$/;
const COMPOUND_SUFFIX =
  /^(based|shaped|sized|known|made|blooded|eating|old|year|day|term|century|free)$/;

/** How often each word occurs on a page, in lower case and without surrounding punctuation. */
export type Vocabulary = ReadonlyMap<string, number>;

export function getVocabularyKey(word: string): string {
  return word.toLowerCase().replace(/^\P{L}+|[^\p{L}-]+$/gu, '');
}

export function buildVocabulary(words: readonly PositionedWord[]): Vocabulary {
  const vocabulary = new Map<string, number>();
  for (const word of words) {
    const key = getVocabularyKey(word.text);
    vocabulary.set(key, (vocabulary.get(key) ?? 0) + 1);
  }
  return vocabulary;
}

function isCompound(head: string, tail: string, vocabulary: Vocabulary): boolean {
  if (vocabulary.has(`${head}-${tail}`)) return true;
  if (vocabulary.has(head + tail)) return false;
  if (
    head.includes('-') ||
    tail.includes('-') ||
    COMPOUND_PREFIX.test(head) ||
    COMPOUND_SUFFIX.test(tail)
  ) {
    return !/^(er|est|ly|ing|ed)$/.test(tail);
  }
  return head.length >= 4 && vocabulary.has(head) && (vocabulary.get(tail) ?? 0) > 1;
}

/**
 * Returns the text of `lastWord` when it runs on into `nextWord` on the next line with no space,
 * without its hyphen unless the two form a compound. Returns null when a space separates them.
 */
export function joinHyphenatedWord(
  lastWord: string,
  nextWord: string,
  vocabulary: Vocabulary,
): string | null {
  if (/\p{L}—$/u.test(lastWord)) return lastWord;
  if (
    !/[\p{L}\p{N}][-‐]$/u.test(lastWord) ||
    !/^[\p{L}\p{N}]/u.test(nextWord) ||
    /^(and|or)$/.test(nextWord)
  )
    return null;
  const head = lastWord.slice(0, -1);
  const isSplitWord = /\p{L}$/u.test(head) && /^\p{Ll}/u.test(nextWord);
  return isSplitWord && !isCompound(getVocabularyKey(head), getVocabularyKey(nextWord), vocabulary)
    ? head
    : lastWord;
}
