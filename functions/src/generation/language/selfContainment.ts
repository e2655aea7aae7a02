import { createWordSet, isNoun, isWord, type Token } from './tokens';

const CONTEXT_WORDS = createWordSet(`this these here i me my let's former latter following previous
  aforementioned too again instead else etc likewise similarly respectively however therefore thus
  it's that's there's they're you're you'll we'll we're`);
const PAGE_WORDS = createWordSet(`figure fig diagram picture photo photograph illustration chapter
  lesson module worksheet activity page video slide shown pictured exercise quiz teacher classmate`);
const SINGULAR_PRONOUNS = createWordSet('it its itself');
const PLURAL_PRONOUNS = createWordSet('they them their themselves');
const PERSONAL_PRONOUNS = createWordSet('he him his she her himself herself');

function hasAntecedent(pronoun: Token, before: readonly Token[]): boolean {
  if (SINGULAR_PRONOUNS.has(pronoun.lower)) {
    return before.some((token) => (isNoun(token) && !token.isPlural) || /thing$/.test(token.lower));
  }
  if (PLURAL_PRONOUNS.has(pronoun.lower)) {
    return before.some(
      (token, index) =>
        (token.tag === 'noun' && token.isPlural) ||
        (token.tag === 'proper' &&
          (token.lower.endsWith('s') || isWord(before[index - 1], 'the'))) ||
        isWord(token, 'someone', 'person', 'and'),
    );
  }
  if (PERSONAL_PRONOUNS.has(pronoun.lower)) {
    return before.some(
      (token) => token.tag === 'proper' || isWord(token, 'king', 'queen', 'person', 'who'),
    );
  }
  return true;
}

function pointsOutside(token: Token, index: number, tokens: readonly Token[]): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (CONTEXT_WORDS.has(token.lower) && !(token.text === 'I' && previous?.tag === 'proper')) {
    return !(token.lower === 'too' && (next?.tag === 'adjective' || isWord(next, 'much', 'many')));
  }
  if (PAGE_WORDS.has(token.lower)) return !['adjective', 'noun'].includes(previous?.tag ?? '');
  if (isWord(token, 'that', 'those')) return token.tag !== 'relative' && !isWord(next, 'of', 'who');
  if (isWord(token, 'such')) return !isWord(next, 'as');
  if (isWord(token, 'there')) return next?.tag !== 'verb' && next?.tag !== 'modal';
  if (isWord(token, 'above', 'below')) return !next || next.tag === 'punctuation';
  if (isWord(token, 'other', 'another', 'others', 'both', 'same'))
    return !tokens.slice(0, index).some(isNoun);
  return /[_|=<>@#*�]/.test(token.text) || /\p{L}{3}\/\p{L}{3}/u.test(token.text);
}

/**
 * Returns whether `tokens` make sense without the page or the previous sentence. `context` holds
 * words that the reader meets first, which pronouns in `tokens` may refer to.
 */
export function isSelfContained(tokens: readonly Token[], context: readonly Token[] = []): boolean {
  const all = [...context, ...tokens];
  return all.every(
    (token, index) =>
      index < context.length ||
      (!pointsOutside(token, index, all) && hasAntecedent(token, all.slice(0, index))),
  );
}
