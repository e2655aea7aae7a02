import { createWordSet } from '../../language/tokens';
import { getLemma } from './storyWords';
import type { Quantity, Story } from './types';

export const TOTAL_QUESTION = /\b(?:altogether|in all|total|together|combined)\b/;
export const HOLDING_VERBS = createWordSet('have be own hold contain');
export const PRICE_VERBS = createWordSet('buy cost spend pay');
const RATE_WORD =
  /\b(?:each|every|per|apiece|one|daily|weekly|monthly|(?:mon|tues|wednes|thurs|fri|satur|sun)days|an? (?:day|week|month|year|hour|minute))\b/;
const RELATION_WORD = /\b(?:than|as|some|several|rest|all|same|equal|equally|evenly|fewer|less)\b/;
/** Marks a quantity that is a later state, so that printed order is not the order of events. */
const STATE_WORD =
  /\b(?:left|now|still|remain\w*|altogether|total|together|before|originally|initially|needs?|needed|wants?|wanted)\b/;

export function getText({ clause }: Quantity): string {
  return clause.words.join(' ');
}

/** Returns the verb of `quantity`, with one name for the verbs of owning and one for those of price. */
export function getAction({ clause: { verb }, noun }: Quantity): string {
  if (noun === 'money' && PRICE_VERBS.has(verb)) return 'cost';
  return HOLDING_VERBS.has(verb) ? 'have' : verb;
}

export function hasRateWord(text: string): boolean {
  return RATE_WORD.test(text);
}

function hasRelationWord(text: string): boolean {
  return RELATION_WORD.test(text);
}

/** True for "3 of them" or "3 of the pears". */
export function isPartitive({ clause, before }: Quantity): boolean {
  return clause.words[before.length + 1] === 'of';
}

export function isPortion({ digits, unit }: Quantity): boolean {
  return unit === '%' || digits.includes('/');
}

/** True for an amount that is alone in its statement and is no rate, comparison, target or result. */
export function isPlainAmount(quantity: Quantity): boolean {
  const text = getText(quantity);
  return (
    !quantity.clause.isQuestion &&
    !isPortion(quantity) &&
    quantity.clause.words.filter((word) => /\d/.test(word)).length === 1 &&
    !quantity.before.includes('and') &&
    !hasRateWord(text) &&
    !hasRelationWord(text) &&
    !STATE_WORD.test(text)
  );
}

/** True when `other` counts the same things as `first`, in the same unit, or leaves them out. */
export function countsSameNoun(first: Quantity, other: Quantity): boolean {
  if (other.noun === '') return first.noun !== '' && first.unit === null && other.unit === null;
  return other.noun === first.noun && (first.noun !== 'money' || other.unit === first.unit);
}

/** Returns the lemmas of the clause of `quantity`, with its inherited subject and verb. */
export function listLemmas({ clause, noun }: Quantity): string[] {
  return [...clause.words.map(getLemma), clause.subject, clause.verb, noun];
}

/** True when the question uses no content word but `lemmas` and those of the introduction. */
export function asksOnlyAbout(
  { question, introduction }: Story,
  lemmas: readonly string[],
): boolean {
  const known = new Set([...lemmas, ...introduction.map(getLemma)]);
  return question.lemmas.every((lemma) => known.has(lemma));
}

/** True when the question asks for the things, the measure or the money that `quantity` counts. */
export function asksForNounOf({ question }: Story, { noun, unit, clause }: Quantity): boolean {
  if (question.noun !== '')
    return (
      question.noun === noun ||
      (noun === '' &&
        clause.words.map(getLemma).includes(question.noun) &&
        clause.words.at(-2) === 'of')
    );
  if (unit === null)
    return /^how many (?:more |fewer )?(?:is|are|was|were|do|does|did|will|has|have|remain|of them)\b/.test(
      question.text,
    );
  return (
    /^(?:how much|what|find|work out|calculate)\b/.test(question.text) ||
    (noun !== 'money' && /^how (?:far|long)/.test(question.text))
  );
}

/** Returns the fields of a solution that make its result an amount of the things of `quantity`. */
export function getResultKind({ unit }: Quantity): { unit: string | null; isCount: boolean } {
  return { unit, isCount: unit === null };
}
