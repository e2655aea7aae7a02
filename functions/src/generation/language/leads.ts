import { findMainVerbIndex, findNounPhraseEnd } from './phrases';
import { findTokenIndex, isNoun, isWord, type Token } from './tokens';

const MAX_SHORT_LEAD_LENGTH = 6;
const OPENING_ADVERBS = ['today', 'sometimes', 'soon', 'now', 'often', 'usually', 'normally'];

/** Returns whether `tokens` start with a word that cannot start a subject. */
function isFronted(tokens: readonly Token[]): boolean {
  const [first] = tokens;
  const commaIndex = findTokenIndex(tokens, ({ text }) => text === ',');
  const isPercentage =
    isWord(first, 'about', 'around', 'over') &&
    tokens.slice(1, 3).some(({ lower }) => /%|percent/.test(lower));
  return (
    !isPercentage &&
    (['preposition', 'subordinator', 'infinitive'].includes(first?.tag ?? '') ||
      (first?.tag === 'adverb' && commaIndex <= 3) ||
      isWord(tokens[commaIndex - 1], 'ago', 'later', 'earlier') ||
      isWord(first, 'according') ||
      (first?.tag === 'verb' && !first.isFinite && commaIndex < findMainVerbIndex(tokens)))
  );
}

/** Returns the index of the comma that closes a fronted phrase, or the token count. */
function findClosingComma(tokens: readonly Token[]): number {
  return findTokenIndex(tokens, ({ text }, index) => {
    if (text !== ',') return false;
    const rest = tokens.slice(index + 1);
    const isPlaceOrYear =
      isWord(rest[findNounPhraseEnd(rest, 0)], ',') &&
      rest.slice(0, findMainVerbIndex(rest)).filter((token) => isWord(token, ',')).length === 1 &&
      ['proper', 'number'].includes(rest[0]?.tag ?? '');
    return (
      findMainVerbIndex(tokens.slice(0, index)) === index &&
      findNounPhraseEnd(rest, 0) > 0 &&
      !isPlaceOrYear
    );
  });
}

/** Finds the end of "A week into the voyage, …": the only comma before the verb, in no list. */
function findShortLeadEnd(tokens: readonly Token[]): number {
  const opening = tokens.slice(0, findMainVerbIndex(tokens));
  const commaIndex = findTokenIndex(opening, ({ text }) => text === ',');
  const subject = opening.slice(commaIndex + 1);
  const isLead =
    commaIndex <= MAX_SHORT_LEAD_LENGTH &&
    opening[commaIndex - 1]?.tag !== 'adjective' &&
    findNounPhraseEnd(subject, 0) > 0 &&
    !subject.some((token) => isWord(token, ',', 'and', 'or'));
  return isLead ? commaIndex : 0;
}

/** Finds where the subject starts when no comma marks it: "When ice melts | the water rises". */
function findUnmarkedLeadEnd(tokens: readonly Token[]): number {
  const verbIndex = findMainVerbIndex(tokens);
  const ownVerbIndex =
    tokens[0]?.tag === 'subordinator' ? findTokenIndex(tokens, ({ isFinite }) => !!isFinite) : 1;
  return Math.max(
    0,
    tokens.slice(0, verbIndex).findLastIndex(({ tag }, index) => {
      const previous = tokens[index - 1];
      const startsPhrase = tag === 'determiner' || tag === 'pronoun';
      const endsPhrase =
        isNoun(previous) || ['adjective', 'adverb', 'pronoun'].includes(previous?.tag ?? '');
      const isOnlyPhrase = index === ownVerbIndex + 1 && previous?.isFinite === true;
      return index > ownVerbIndex && startsPhrase && (endsPhrase || isOnlyPhrase);
    }),
  );
}

/** Returns the end index of the phrase or subordinate clause in front of the subject, or 0. */
export function findLeadEnd(tokens: readonly Token[]): number {
  if (isWord(tokens[0], ...OPENING_ADVERBS) && findNounPhraseEnd(tokens, 1) > 1) return 1;
  if (!isFronted(tokens)) return findShortLeadEnd(tokens);
  const commaIndex = findClosingComma(tokens);
  if (commaIndex < tokens.length) return commaIndex;
  const unmarkedEnd = findUnmarkedLeadEnd(tokens);
  if (unmarkedEnd > 0 || tokens[0]?.tag !== 'preposition' || isWord(tokens[2], 'time'))
    return unmarkedEnd;
  const dateEnd = findTokenIndex(
    tokens,
    ({ tag, text }) => tag !== 'number' && !/^(BCE?|AD|CE)$/.test(text),
    1,
  );
  return dateEnd > 1 ? dateEnd : findNounPhraseEnd(tokens, 1);
}
