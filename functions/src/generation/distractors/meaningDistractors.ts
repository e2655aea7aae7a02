import { getHead } from '../language/phrases';
import { getGenus, isDistinctive } from '../facts/meanings';
import type { Definition } from '../facts/types';
import { containsKey, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getSeededFraction } from '../language/seededRandom';
import { joinTokens, type Token } from '../language/tokens';
import { areSynonyms } from '../language/wordNet';
import type { Knowledge } from '../terms/keyTerms';
import type { LexiconEntry } from '../terms/lexiconMatches';
import { getSemanticClass, isKindOf } from '../terms/semanticClass';
import { findRivalMembers, writeGlossSentence } from './lexiconDistractors';
import type { TermOptions } from './termDistractors';
import { findThesaurusMeanings } from './thesaurusTerms';
import type { Distractor } from './types';

export const MAX_MEANING_LENGTH = 110;
/** With more definitions than this, the neighbouring pages hold enough distractors. */
const MANY_DEFINITIONS = 60;

export function isName({ term }: Definition): boolean {
  return /^\p{Lu}\p{Ll}/u.test(term);
}

function isMeaningPlural({ meaning }: Definition): boolean {
  return isPlural(getHead(meaning)?.text ?? '');
}

function getKind({ meaning }: Definition): string | null {
  return getSemanticClass(getGenus(meaning)?.lemma ?? '');
}

/** Returns whether the meaning of `otherTerm` could be taken for a meaning of the defined term. */
function isConfusable(
  { term, meaning }: Definition,
  otherTerm: string,
  otherMeaning: readonly Token[],
): boolean {
  return (
    getTermKey(otherTerm) === getTermKey(term) ||
    areSynonyms(otherTerm, term) ||
    isKindOf(term, otherTerm) ||
    isKindOf(otherTerm, term) ||
    getGenus(meaning)?.lemma === getTermKey(otherTerm) ||
    getGenus(otherMeaning)?.lemma === getTermKey(term)
  );
}

/** Returns the material's other meanings of the same form: rival terms' first, then like lengths. */
function findStatedMeanings(
  definition: Definition,
  options: TermOptions | null,
  { definitions }: Knowledge,
): Definition[] {
  const length = joinTokens(definition.meaning).length;
  const maxPageDistance = definitions.length > MANY_DEFINITIONS ? 1 : Infinity;
  const rivalKeys = options?.distractors.map((rival) => getTermKey(rival.text)) ?? [];
  const isRival = (other: Definition): boolean => rivalKeys.includes(getTermKey(other.term));
  const needsRival =
    (isName(definition) && definition.passage.role !== 'glossary') ||
    (options?.match !== undefined && options.distractors.length > 1);
  const getOrder = (other: Definition): number =>
    Math.abs(joinTokens(other.meaning).length - length) / MAX_MEANING_LENGTH +
    getSeededFraction(definition.term + other.term) / 4 -
    Number(isRival(other)) * 2 -
    Number(isMeaningPlural(other) === isMeaningPlural(definition)) * 2 -
    Number(getKind(other) === getKind(definition));
  return definitions
    .filter(
      ({ passage }) =>
        Math.abs(passage.pageNumber - definition.passage.pageNumber) <= maxPageDistance,
    )
    .filter(({ form, wordClass }) => form === definition.form && wordClass === definition.wordClass)
    .filter(
      ({ form, term }) => form !== 'predicate' || isPlural(term) === isPlural(definition.term),
    )
    .filter((other) => (needsRival ? isRival(other) : !isName(other)))
    .filter(
      (other) =>
        other.evidence !== 'outline' ||
        (isDistinctive(other.meaning) &&
          getGenus(other.meaning)?.lemma !== getGenus(definition.meaning)?.lemma),
    )
    .filter((other) => (getKind(other) === 'person') === (getKind(definition) === 'person'))
    .filter(
      (other) => !containsKey(getTermKey(joinTokens(other.meaning)), getTermKey(definition.term)),
    )
    .filter((other) => !isConfusable(definition, other.term, other.meaning))
    .map((other) => ({ other, order: getOrder(other) }))
    .sort((first, second) => first.order - second.order)
    .map(({ other }) => other)
    .filter(
      ({ term }, index, all) =>
        all.findIndex((other) => getTermKey(other.term) === getTermKey(term)) === index,
    );
}

function toGlossOption(entry: LexiconEntry): Distractor {
  return { text: entry.member.gloss, contrast: writeGlossSentence(entry) };
}

/** Returns wrong meanings for the defined term: the material's own, then the glosses of rivals. */
export function findMeaningDistractors(
  definition: Definition,
  options: TermOptions | null,
  knowledge: Knowledge,
): Distractor[] {
  const stated = findStatedMeanings(definition, options, knowledge).filter(
    ({ meaning }) => joinTokens(meaning).length <= MAX_MEANING_LENGTH,
  );
  // A plural term gives away the only option that is plural too.
  if (
    isPlural(definition.term) &&
    stated.length > 0 &&
    !stated.some(isMeaningPlural) &&
    isMeaningPlural(definition)
  )
    return [];
  const takesGlosses = definition.form === 'noun_phrase' && !isMeaningPlural(definition);
  const match = takesGlosses ? options?.match : undefined;
  const rivals = match
    ? findRivalMembers(match, joinTokens(definition.meaning), knowledge.text, true).map(
        (member) => ({
          set: match.set,
          member,
        }),
      )
    : [];
  return [
    ...stated.map((other) => ({ text: joinTokens(other.meaning), contrast: other.statement })),
    ...rivals
      .filter(
        ({ member }) => !stated.some(({ term }) => getTermKey(term) === getTermKey(member.term)),
      )
      .map(toGlossOption),
    ...(takesGlosses && !match
      ? findThesaurusMeanings(definition.term, joinTokens(definition.meaning))
      : []),
  ];
}
