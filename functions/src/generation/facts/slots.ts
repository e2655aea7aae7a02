import { getMainVerb, type ParsedClause } from '../language/parseClauses';
import { findExtendedPhraseEnd, readList } from '../language/phrases';
import { createWordSet, isWord, joinTokens, type Token } from '../language/tokens';
import { readTerm } from './termPhrases';

/** A part of the complement that a question word can replace: a term or a list of terms. */
export interface Slot {
  /** The words of the complement before the preposition, or before the slot if it has none. */
  before: Token[];
  preposition: Token[];
  items: Token[][];
  after: Token[];
  /** The verb's lemma and the preposition: "make from". */
  frame: string;
}

const ADVERBIAL_PREPOSITIONS = createWordSet(
  'in at on inside from to into by through with across during using',
);
const MAX_SLOT_COUNT = 2;
const MAX_TRAILING_LENGTH = 7;

function readPreposition(complement: readonly Token[], index: number): Token[] {
  const [first, second] = complement.slice(index);
  if (isWord(first, 'out', 'up') && isWord(second, 'of', 'in'))
    return complement.slice(index, index + 2);
  return first && (first.tag === 'preposition' || first.lower === 'using') ? [first] : [];
}

function readItems(tokens: readonly Token[]): { items: Token[][]; end: number } {
  const list = readList(tokens, 0);
  if (list.items.length > 1) return list;
  const isLoneWord =
    ['adjective', 'adverb'].includes(tokens[0]?.tag ?? '') &&
    (!tokens[1] || tokens[1].tag === 'preposition');
  const term = isLoneWord ? tokens.slice(0, 1) : readTerm(tokens);
  return { items: term.length > 0 ? [term] : [], end: term.length };
}

/** Returns the first object and the first adverbial of `complement`, where they can be moved. */
export function findSlots(clause: ParsedClause, complement: readonly Token[]): Slot[] {
  const verb = getMainVerb(clause);
  const isPassive =
    verb?.verbForm === 'participle' && clause.verbGroup.some(({ lemma }) => lemma === 'be');
  const slots: Slot[] = [];
  let index = 0;
  for (let count = 0; count < MAX_SLOT_COUNT && index < complement.length; count += 1) {
    const preposition = readPreposition(complement, index);
    const start = index + preposition.length;
    const { items, end } = readItems(complement.slice(start));
    const after = complement.slice(start + end);
    const [next] = after;
    const isAlternative = complement.slice(start, start + end).some((token) => isWord(token, 'or'));
    const isWhole =
      !next ||
      (['preposition', 'infinitive'].includes(next.tag) &&
        after.length <= MAX_TRAILING_LENGTH &&
        !isWord(next, 'of', 'such', 'like', 'as', 'than'));
    const isDated = isWord(next, 'on', 'in') && after.at(-1)?.tag === 'number';
    const isAdverbial =
      ADVERBIAL_PREPOSITIONS.has(preposition[0]?.lower ?? '') && verb?.lemma !== 'be';
    const canMove =
      index === 0
        ? preposition.length > 0 || !isPassive
        : isAdverbial && (after.length === 0 || isDated);
    const isRange =
      isWord(preposition[0], 'from', 'between') &&
      after.some((token) => isWord(token, 'to', 'into'));
    const isCutList =
      after.length === 0 &&
      clause.tail.length > 0 &&
      !isWord(clause.tail[0], 'which', 'who', 'where', 'but') &&
      complement.length === clause.complement.length;
    if (items.length > 0 && isWhole && canMove && !isRange && !isAlternative && !isCutList) {
      slots.push({
        before: complement.slice(0, index),
        preposition,
        items,
        after,
        frame: `${verb?.lemma} ${joinTokens(preposition)}`.trim(),
      });
    }
    index = Math.max(start + end, findExtendedPhraseEnd(complement, start));
    if (index === start || isWord(preposition[0], 'from')) break;
  }
  return slots;
}
