import { getGenus } from '../facts/meanings';
import type { Definition } from '../facts/types';
import { getContentStems, getOverlap, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getSeededFraction } from '../language/seededRandom';
import { joinTokens } from '../language/tokens';
import { areSynonyms } from '../language/wordNet';
import type { Knowledge } from '../terms/keyTerms';
import type { LexiconEntry } from '../terms/lexiconMatches';
import { getSemanticClass, isKindOf } from '../terms/semanticClass';
import { findRivalMembers, writeGlossSentence } from './lexiconDistractors';
import type { TermOptions } from './termDistractors';
import type { Distractor } from './types';

export const MAX_MEANING_LENGTH = 110;

export function isName({ term }: Definition): boolean {
  return /^\p{Lu}\p{Ll}/u.test(term);
}

function getKind({ meaning }: Definition): string | null {
  return getSemanticClass(getGenus(meaning)?.lemma ?? '');
}

/** Returns whether the meaning of `otherTerm` could be taken for a meaning of the defined term. */
function isConfusable(
  { term, meaning }: Definition,
  otherTerm: string,
  otherMeaning: string,
): boolean {
  return (
    getTermKey(otherTerm) === getTermKey(term) ||
    areSynonyms(otherTerm, term) ||
    isKindOf(term, otherTerm) ||
    isKindOf(otherTerm, term) ||
    getGenus(meaning)?.lemma === getTermKey(otherTerm) ||
    getOverlap(getContentStems(otherMeaning), getContentStems(term)) === 1
  );
}

/** Returns the material's other meanings of the same form: rival terms' first, then like lengths. */
function findStatedMeanings(
  definition: Definition,
  options: TermOptions | null,
  { definitions }: Knowledge,
): Definition[] {
  const length = joinTokens(definition.meaning).length;
  const rivalKeys = options?.distractors.map((rival) => getTermKey(rival.text)) ?? [];
  const isRival = (other: Definition): boolean => rivalKeys.includes(getTermKey(other.term));
  const needsRival =
    isName(definition) || (options?.match !== undefined && options.distractors.length > 1);
  const getOrder = (other: Definition): number =>
    Math.abs(joinTokens(other.meaning).length - length) / MAX_MEANING_LENGTH +
    getSeededFraction(definition.term + other.term) / 4 -
    Number(isRival(other)) * 2 -
    Number(getKind(other) === getKind(definition));
  return definitions
    .filter(({ form, wordClass }) => form === definition.form && wordClass === definition.wordClass)
    .filter(
      (other) =>
        isPlural(other.term) === isPlural(definition.term) &&
        (needsRival ? isRival(other) : !isName(other)),
    )
    .filter((other) => !isConfusable(definition, other.term, joinTokens(other.meaning)))
    .sort((first, second) => getOrder(first) - getOrder(second))
    .filter(
      ({ term }, index, all) =>
        all.findIndex((other) => getTermKey(other.term) === getTermKey(term)) === index,
    );
}

function toGlossOption(entry: LexiconEntry): Distractor {
  return { text: entry.member.gloss, contrast: writeGlossSentence(entry) };
}

/** Returns wrong meanings for the defined term: the material's own, then the lexicon's glosses. */
export function findMeaningDistractors(
  definition: Definition,
  options: TermOptions | null,
  knowledge: Knowledge,
): Distractor[] {
  const stated = findStatedMeanings(definition, options, knowledge).filter(
    ({ meaning }) => joinTokens(meaning).length <= MAX_MEANING_LENGTH,
  );
  const takesGlosses =
    definition.form === 'noun_phrase' && !isPlural(getGenus(definition.meaning)?.text ?? '');
  const match = takesGlosses ? options?.match : undefined;
  const rivals = match
    ? findRivalMembers(match, joinTokens(definition.meaning), knowledge.text).map((member) => ({
        set: match.set,
        member,
      }))
    : [];
  return [
    ...stated.map((other) => ({ text: joinTokens(other.meaning), contrast: other.statement })),
    ...rivals
      .filter(
        ({ member }) => !stated.some(({ term }) => getTermKey(term) === getTermKey(member.term)),
      )
      .map(toGlossOption),
  ];
}
