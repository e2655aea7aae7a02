import { findTokenIndex, isNoun, isWord, type Token } from './tokens';

function isModifier(token: Token | undefined): boolean {
  if (!token) return false;
  if (token.tag === 'verb') return token.verbForm === 'participle' || token.verbForm === 'gerund';
  return ['adjective', 'number', 'possessive', 'noun', 'proper'].includes(token.tag);
}

/**
 * Returns the end index of the base noun phrase that starts at `start`: determiners, modifiers and
 * a head, with nothing attached after it. Returns `start` when no noun phrase starts there.
 */
export function findNounPhraseEnd(tokens: readonly Token[], start: number): number {
  if (tokens[start]?.tag === 'pronoun') return start + 1;
  let index = findTokenIndex(tokens, ({ tag }) => tag !== 'determiner', start);
  let end = start;
  for (let token = tokens[index]; token; token = tokens[++index]) {
    const previous = index > start ? tokens[index - 1] : undefined;
    const next = tokens[index + 1];
    if (isNoun(previous) && !isNoun(token) && token.tag !== 'possessive') {
      if (!(previous?.tag === 'proper' && ['number', 'adjective'].includes(token.tag))) break;
    }
    const joinsAdjectives =
      isWord(token, ',', 'and', 'or') && previous?.tag === 'adjective' && next?.tag === 'adjective';
    const gradesAdjective =
      token.tag === 'adverb' &&
      (next?.tag === 'adjective' || (next?.verbForm === 'participle' && index > start));
    if (!isModifier(token) && !joinsAdjectives && !gradesAdjective) break;
    if (isNoun(token) || token.tag === 'number') end = index + 1;
  }
  return end;
}

/** Returns the end index of the noun phrase at `start` with the "of" phrases attached to it. */
export function findExtendedPhraseEnd(tokens: readonly Token[], start: number): number {
  let end = findNounPhraseEnd(tokens, start);
  while (end > start && isWord(tokens[end], 'of')) {
    const next = findNounPhraseEnd(tokens, end + 1);
    if (next === end + 1) break;
    end = next;
  }
  return end;
}

/** Returns the head of the noun phrase that starts `tokens`. */
export function getHead(tokens: readonly Token[]): Token | undefined {
  return tokens[findNounPhraseEnd(tokens, 0) - 1];
}

export function removeArticle(tokens: readonly Token[]): Token[] {
  return tokens.slice(isWord(tokens[0], 'a', 'an', 'the') ? 1 : 0);
}

/** Returns the index of the first finite verb that no relative or subordinate clause owns. */
export function findMainVerbIndex(tokens: readonly Token[]): number {
  let openClauseCount = 0;
  return findTokenIndex(tokens, (token, index) => {
    if (token.tag === 'relative' || token.tag === 'subordinator') openClauseCount += 1;
    if (!token.isFinite || tokens[index - 1]?.tag === 'conjunction') return false;
    openClauseCount -= 1;
    return openClauseCount < 0;
  });
}

/** Returns whether `tokens` end where a phrase can end and leave no clause without its verb. */
export function isComplete(tokens: readonly Token[]): boolean {
  const last = tokens.at(-1);
  if (!last) return false;
  const openTags = [
    'determiner',
    'conjunction',
    'subordinator',
    'relative',
    'infinitive',
    'possessive',
  ];
  if (openTags.includes(last.tag) || isWord(last, 'as', 'than', 'including', 'like', 'such'))
    return false;
  if (last.tag === 'adjective' && isWord(tokens.at(-2), 'a', 'an')) return false;
  if (last.tag === 'preposition' && tokens.at(-2)?.tag !== 'verb') return false;
  const lastOpenerIndex = tokens.findLastIndex(
    ({ tag }) => tag === 'relative' || tag === 'subordinator',
  );
  const quoteCount = tokens.filter((token) => /^["“”]$/.test(token.text)).length;
  const needsTense =
    tokens[lastOpenerIndex]?.tag === 'relative' &&
    tokens[lastOpenerIndex + 1]?.tag === 'infinitive';
  const hasVerb = tokens
    .slice(lastOpenerIndex)
    .some(({ tag, isFinite }) => isFinite || (tag === 'verb' && !needsTense));
  return quoteCount % 2 === 0 && (lastOpenerIndex < 0 || hasVerb);
}

/** Returns the items of the coordinated noun phrases that start at `start`, and where they end. */
export function readList(
  tokens: readonly Token[],
  start: number,
): { items: Token[][]; end: number } {
  const items: Token[][] = [];
  let index = start;
  let isLastItem = false;
  for (;;) {
    const end = findExtendedPhraseEnd(tokens, index);
    if (end === index) break;
    items.push(tokens.slice(index, end));
    if (isLastItem) return { items, end };
    index = isWord(tokens[end], ',') ? end + 1 : end;
    isLastItem = isWord(tokens[index], 'and', 'or');
    if (isLastItem) index += 1;
    if (index === end) break;
  }
  return { items: items.slice(0, 1), end: start + (items[0]?.length ?? 0) };
}
