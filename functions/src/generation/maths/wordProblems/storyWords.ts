import { getVerbReadings, isPlural, toSingular } from '../../language/inflection';
import { createWordSet } from '../../language/tokens';
import { isFunctionWord } from '../../language/wordReadings';
import { findUnit } from '../measures/units';
import type { Quantity } from './types';

const UNCHANGED_PLURALS = createWordSet('fish sheep deer people children goldfish men women');
export const MONEY_NOUNS = createWordSet('dollar cent euro peso rupee');
const MAX_NOUN_PHRASE_LENGTH = 3;

export function isNumber(token: string | undefined): boolean {
  return /\d/.test(token ?? '');
}

export function findVerbLemma(word: string, allowsBase: boolean): string | undefined {
  if (/^(?:is|are|was|were|am)$/.test(word)) return 'be';
  if (isFunctionWord(word)) return undefined;
  const readings = getVerbReadings(word);
  return (readings.find(({ form }) => form !== 'base') ?? (allowsBase ? readings[0] : undefined))
    ?.lemma;
}

/** Returns the base form of a noun or a verb, so that inflections compare equal. */
export function getLemma(word: string): string {
  const bareWord = word.replace(/'s?$/, '');
  return isPlural(bareWord) ? toSingular(bareWord) : (findVerbLemma(bareWord, false) ?? bareWord);
}

function endsNounPhrase(word: string): boolean {
  return (
    isFunctionWord(word) || isNumber(word) || /^(?:do|does|did|has|have|had|costs?)$/.test(word)
  );
}

function isCountedNoun(word: string): boolean {
  return (
    /[^s']s$/.test(word) ||
    isPlural(word) ||
    UNCHANGED_PLURALS.has(word) ||
    findUnit(word) !== undefined
  );
}

/** Returns the noun phrase at the start of `words` and how many of them it takes. */
export function readNounPhrase(
  words: readonly string[],
): Pick<Quantity, 'noun' | 'modifiers'> & { length: number } {
  const start =
    /^(?:more |fewer |of (?:the|his|her|their|my|its|these) )?/
      .exec(`${words.join(' ')} `)?.[0]
      .split(' ').length ?? 1;
  const candidates = words.slice(start - 1, start - 1 + MAX_NOUN_PHRASE_LENGTH);
  const headIndex = candidates.findIndex((word) => endsNounPhrase(word) || isCountedNoun(word));
  const head = candidates[headIndex];
  if (!head || endsNounPhrase(head)) return { noun: '', modifiers: [], length: 0 };
  const end = start + headIndex;
  const content =
    words[end] === 'of' && words[end + 1] && !isFunctionWord(words[end + 1] ?? '')
      ? words.slice(end + 1, end + 2)
      : [];
  return {
    noun: findUnit(head)?.name ?? toSingular(head),
    modifiers: [...candidates.slice(0, headIndex), ...content].map(getLemma),
    length: end + content.length * 2,
  };
}
