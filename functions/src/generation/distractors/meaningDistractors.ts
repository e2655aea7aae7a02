import { isSameSection } from '../blocks/classifyBlocks';
import { getGenus, isDistinctive } from '../facts/meanings';
import type { Definition } from '../facts/types';
import { containsKey, countShared, getContentStems, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getHead } from '../language/phrases';
import { getSeededFraction } from '../language/seededRandom';
import { joinTokens, type Token } from '../language/tokens';
import { areSynonyms } from '../language/wordNet';
import type { Knowledge } from '../terms/keyTerms';
import type { LexiconEntry } from '../terms/lexiconMatches';
import { getSemanticClass, isKindOf } from '../terms/semanticClass';
import { findGlossedAlternatives, writeGlossedContrast } from './glossedTerms';
import { findAlternativeMembers, writeGlossSentence } from './lexiconDistractors';
import type { TermOptions } from './termDistractors';
import { findThesaurusMeanings, type WrongMeaning } from './thesaurusTerms';
import { isParaphrase } from './usableDistractors';

/** How the term of a wrong meaning relates to the defined term, closest first. */
const RELATIONS = ['rival', 'taught', 'same_genus', 'same_class', 'unrelated'] as const;
type Relation = (typeof RELATIONS)[number];

export interface MeaningDistractor extends WrongMeaning {
  relation: Relation;
}

const MIN_LENGTH_RATIO = 0.55;
/** How far in RELATIONS a wrong meaning moves for hiding the answer, or for being far shorter. */
const RANK_STEP = 2.5;
export const MAX_MEANING_LENGTH = 110;
/** With more definitions than this, the neighbouring pages hold enough distractors. */
const MANY_DEFINITIONS = 60;

export function isName({ term }: Definition): boolean {
  return /^\p{Lu}\p{Ll}/u.test(term);
}

function isMeaningPlural({ meaning }: Definition): boolean {
  return isPlural(getHead(meaning)?.text ?? '');
}

function getKind({ meaning, isPerson }: Definition): string | null {
  return isPerson ? 'person' : getSemanticClass(getGenus(meaning)?.lemma ?? '');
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

/** Returns the material's other meanings of the same form: alternative terms' first, then like lengths. */
function findStatedMeanings(
  definition: Definition,
  options: TermOptions | null,
  { definitions }: Knowledge,
): Definition[] {
  const length = joinTokens(definition.meaning).length;
  const maxPageDistance = definitions.length > MANY_DEFINITIONS ? 1 : Infinity;
  const alternativeKeys =
    options?.distractors.map((alternative) => getTermKey(alternative.text)) ?? [];
  const isAlternative = (other: Definition): boolean =>
    alternativeKeys.includes(getTermKey(other.term));
  const needsAlternative =
    (isName(definition) && definition.passage.role !== 'glossary') ||
    (options?.match !== undefined && options.distractors.length > 1);
  const getOrder = (other: Definition): number =>
    Math.abs(joinTokens(other.meaning).length - length) / MAX_MEANING_LENGTH +
    getSeededFraction(definition.term + other.term) / 4 -
    Number(isAlternative(other)) * 2 -
    Number(isSameSection(other.passage, definition.passage)) -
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
    .filter((other) => !other.isPerson === !definition.isPerson)
    .filter(
      (other) =>
        other.isPerson ||
        (needsAlternative ? isAlternative(other) : isName(other) === isName(definition)),
    )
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
    .filter((other) => !isParaphrase(definition, other))
    .map((other) => ({ other, order: getOrder(other) }))
    .sort((first, second) => first.order - second.order)
    .map(({ other }) => other)
    .filter(
      ({ term }, index, all) =>
        all.findIndex((other) => getTermKey(other.term) === getTermKey(term)) === index,
    );
}

function toGlossOption(entry: LexiconEntry): WrongMeaning {
  return { term: entry.member.term, text: entry.member.gloss, contrast: writeGlossSentence(entry) };
}

/** Returns the glosses of the term's alternatives in the lexicon or the thesaurus. */
function findAlternativeGlosses(
  definition: Definition,
  options: TermOptions | null,
  { text }: Knowledge,
): WrongMeaning[] {
  const meaning = joinTokens(definition.meaning);
  const match = options?.match;
  return match
    ? findAlternativeMembers(match, meaning, text, true).map((member) =>
        toGlossOption({ set: match.set, member }),
      )
    : findThesaurusMeanings(definition.term, meaning);
}

/** Returns the glosses of other terms of the same word class and broad kind. */
function findSimilarGlosses(
  { term, meaning, wordClass }: Definition,
  { text }: Knowledge,
): MeaningDistractor[] {
  const genus = wordClass === 'noun' ? (getGenus(meaning)?.lemma ?? null) : null;
  return findGlossedAlternatives(
    { term, meaning: joinTokens(meaning), wordClass, genus },
    text,
  ).map((other) => ({
    term: other.term,
    text: other.gloss,
    contrast: writeGlossedContrast(other),
    relation: other.genus === genus ? 'same_genus' : 'same_class',
  }));
}

function getRelation(
  definition: Definition,
  other: Definition,
  options: TermOptions | null,
): Relation {
  if (isMeaningPlural(other) !== isMeaningPlural(definition)) return 'unrelated';
  const key = getTermKey(other.term);
  if (!options?.isLoose && options?.distractors.some(({ text }) => getTermKey(text) === key))
    return 'rival';
  const isSameKind = definition.form !== 'noun_phrase' || getKind(other) === getKind(definition);
  return isSameKind ? 'taught' : 'unrelated';
}

/** Returns wrong meanings for the defined term, closest in kind first. */
export function findMeaningDistractors(
  definition: Definition,
  options: TermOptions | null,
  knowledge: Knowledge,
): MeaningDistractor[] {
  const stated = findStatedMeanings(definition, options, knowledge).filter(
    ({ meaning }) => joinTokens(meaning).length <= MAX_MEANING_LENGTH,
  );
  const isSingularPhrase = definition.form === 'noun_phrase' && !isMeaningPlural(definition);
  const takesSimilar = definition.wordClass !== 'noun' || (isSingularPhrase && !isName(definition));
  const statedKeys = stated.map(({ term }) => getTermKey(term));
  const glosses: MeaningDistractor[] = [
    ...(isSingularPhrase ? findAlternativeGlosses(definition, options, knowledge) : []).map(
      (gloss): MeaningDistractor => ({ ...gloss, relation: 'rival' }),
    ),
    ...(takesSimilar ? findSimilarGlosses(definition, knowledge) : []),
  ];
  const termStems = getContentStems(definition.term);
  const repeatsTermWord = (text: string): boolean =>
    countShared(termStems, getContentStems(text)) > 0;
  const isRepeated = repeatsTermWord(joinTokens(definition.meaning));
  const minLength = joinTokens(definition.meaning).length * MIN_LENGTH_RATIO;
  // Where the correct meaning repeats a word of the term, wrong ones that do so too hide it.
  const getRank = ({ text, relation }: MeaningDistractor): number =>
    RELATIONS.indexOf(relation) -
    (isRepeated && repeatsTermWord(text) ? RANK_STEP : 0) +
    (text.length < minLength ? RANK_STEP : 0);
  const distractors = [
    ...stated.map((other) => ({
      term: other.term,
      text: joinTokens(other.meaning),
      contrast: other.statement,
      relation: getRelation(definition, other, options),
    })),
    ...glosses.filter(({ term }) => !statedKeys.includes(getTermKey(term))),
  ]
    .filter(({ term }, index, all) => all.findIndex((other) => other.term === term) === index)
    .sort((first, second) => getRank(first) - getRank(second));
  // A plural term gives away the only option that is plural too.
  const isOnlyPlural =
    isPlural(definition.term) && isMeaningPlural(definition) && !stated.some(isMeaningPlural);
  return isOnlyPlural ? [] : distractors;
}
