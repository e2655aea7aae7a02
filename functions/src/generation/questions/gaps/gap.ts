import type { Target } from '../../distractors/targets';
import { hasSuperlative } from '../../facts/meanings';
import { getIndefiniteArticle, toSingular } from '../../language/inflection';
import { findNounPhraseEnd, readList } from '../../language/phrases';
import { createWordSet, isWord, joinTokens, type Token } from '../../language/tokens';
import { findNameEnd } from '../../terms/names';

/** Places that take "on"; the rest take "in". */
const SURFACE_NOUNS = createWordSet(`island hill mountain plateau plain beach cliff coast shore dune
  glacier farm ship boat road bridge peninsula volcano roof wall ridge moor riverbank land`);

/** A stem that leaves out one phrase of a statement. */
export interface Gap {
  stem: string;
  form: string;
  /** The words of the correct option. They include the target. */
  phrase: Token[];
  features?: string[];
}

/** The noun phrase around a target, with any "of" phrases, as indexes into a part of a clause. */
export interface Phrase {
  start: number;
  end: number;
  words: Token[];
}

/** Returns whether `target` is the head of `words`, and not a part of an "of" phrase in them. */
function isHead(words: readonly Token[], target: Target): boolean {
  const headEnd = Math.max(findNounPhraseEnd(words, 0), findNameEnd(words, 0));
  return target.words[0] === words[0] || target.words.includes(words[headEnd - 1] as Token);
}

/** Returns the noun phrase of `tokens` that `target` is the head of, unless it is in a list. */
export function findPhrase(tokens: readonly Token[], target: Target): Phrase | null {
  const targetIndex = tokens.findIndex((token) => token === target.words.at(-1));
  for (let start = 0; start <= targetIndex; start += 1) {
    if (tokens[start]?.tag === 'verb') continue;
    const list = readList(tokens, start);
    const nameEnd = findNameEnd(tokens, isWord(tokens[start], 'the') ? start + 1 : start);
    const end = Math.max(list.end, nameEnd);
    if (end > targetIndex) {
      const words = tokens.slice(start, end);
      const isAskable = list.items.length <= 1 && isHead(words, target) && !hasSuperlative(words);
      return isAskable ? { start, end, words } : null;
    }
    start = Math.max(start, end - 1);
  }
  return null;
}

/** Returns the words of the option for `target`, without modifiers that would fit it alone. */
export function trimOption({ words }: Phrase, target: Target): Token[] {
  if (words.at(-1) !== target.words.at(-1) || words.some((token) => isWord(token, 'of')))
    return words;
  const kept = words.filter(
    (token) =>
      target.words.includes(token) ||
      token.tag === 'possessive' ||
      token.tag === 'number' ||
      (token.tag === 'determiner' && !target.isTerm),
  );
  return isWord(kept[0], 'these', 'this', 'some', 'many') && target.words[0]?.isPlural
    ? kept.slice(1)
    : kept;
}

/** Returns `phrase` as text, with `replacement` for the target and the article and preposition to match. */
export function writeOption(phrase: readonly Token[], target: Target, replacement: string): string {
  const index = phrase.findIndex((token) => token === target.words[0]);
  const before = phrase.slice(0, index);
  const after = phrase.slice(index + target.words.length);
  const hasArticle = isWord(before.at(-1), 'a', 'an');
  const text = hasArticle ? `${getIndefiniteArticle(replacement)} ${replacement}` : replacement;
  const option = joinTokens([...before.slice(0, hasArticle ? -1 : undefined), { text }, ...after]);
  if (replacement === joinTokens(target.words) || target.wordClass !== 'noun') return option;
  return option.replace(/^(in|on)(?= )/, SURFACE_NOUNS.has(toSingular(replacement)) ? 'on' : 'in');
}
