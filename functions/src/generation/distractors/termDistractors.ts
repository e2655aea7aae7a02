import type { Sentence } from '../analysis/sentences';
import type { Passage } from '../blocks/classifyBlocks';
import { countShared, getContentStems, getOverlap, getTermKey } from '../language/contentWords';
import { findKeyTerm, type Knowledge } from '../terms/keyTerms';
import { findLexiconMatches, type LexiconMatch } from '../terms/lexiconMatches';
import { couldBeSameName, findName, type Name } from '../terms/names';
import { findWellKnownNames } from './everydayClasses';
import {
  findGenusDistractors,
  findKeyTermDistractors,
  SAME_GENUS_SIMILARITY,
  SAME_KIND_SIMILARITY,
} from './keyTermDistractors';
import { findLexiconDistractors, isSharedProperty } from './lexiconDistractors';
import type { Distractor } from './types';

/** A term that is to be the correct option. */
export interface TermQuery {
  term: string;
  /** What the stem says of the term. */
  claim: string;
  passage: Passage;
  /** True when the claim defines the term. Definitions of rivals are alike on purpose. */
  isDefinition?: boolean;
}

export interface TermOptions {
  answer: string;
  distractors: Distractor[];
  match?: LexiconMatch;
  name?: Name;
  /** True when the distractors are only broadly like the answer, so that only a definition tells them apart. */
  isLoose: boolean;
}

const ENOUGH_DISTRACTORS = 2;
/** These include many other peoples, so they are often true along with the answer. */
const BROAD_PEOPLES = /^the (Europeans|Africans|Asians|Indians|Americans|Christians|Muslims)$/;
const MAX_POOL_SIZE = 8;
const MAX_CLAIM_COVERAGE = 0.7;

function containsKey(textKey: string, key: string): boolean {
  return ` ${textKey} `.includes(` ${key} `);
}

/** Returns whether a sentence like the claim is about the rival, alone or listed beside the term. */
function isClaimedOf(
  rivalKey: string,
  termKey: string,
  similarSentences: readonly Sentence[],
): boolean {
  const listPattern = new RegExp(
    `${termKey} (and |or )?${rivalKey}|${rivalKey} (and |or )?${termKey}`,
  );
  return similarSentences.some(
    ({ key }) =>
      containsKey(key, rivalKey) && (!containsKey(key, termKey) || listPattern.test(key)),
  );
}

function selectUsable(
  pool: readonly Distractor[],
  query: TermQuery,
  knowledge: Knowledge,
): Distractor[] {
  const termStems = getContentStems(query.term);
  const claimKey = getTermKey(query.claim);
  const claimStems = getContentStems(query.claim);
  const termKey = getTermKey(query.term);
  const similarSentences =
    pool.length === 0
      ? []
      : knowledge.text.sentences.filter(
          ({ stems }) => countShared(claimStems, stems) >= claimStems.size * MAX_CLAIM_COVERAGE,
        );
  const isDefinedApart = (key: string): boolean =>
    query.isDefinition === true &&
    knowledge.definitions.some(({ term }) => getTermKey(term) === key);
  const keys = pool.map(({ text }) => getTermKey(text));
  return pool.filter(({ text }, index) => {
    const key = getTermKey(text);
    const isInClaim =
      countShared(getContentStems(text), claimStems) >= Math.max(1, getContentStems(text).size);
    const isNegation = /\bnon\b/.test(key) !== /\bnon\b/.test(query.term);
    const isVariant =
      key === termKey ||
      (getOverlap(termStems, getContentStems(text)) === 1 &&
        !isNegation &&
        !/\b[A-Z]\b/.test(text));
    return (
      keys.indexOf(key) === index &&
      !isVariant &&
      !containsKey(claimKey, key) &&
      (query.isDefinition || !isInClaim) &&
      (isDefinedApart(key) || !isClaimedOf(key, termKey, similarSentences))
    );
  });
}

/** Returns the material's other names of the same kind, nearest in length first. */
function findOtherNames(name: Name, { passage }: TermQuery, { text }: Knowledge): Distractor[] {
  const passageKey = getTermKey(passage.block.text);
  const isNearby = ({ keys }: Name): boolean => keys.some((key) => containsKey(passageKey, key));
  const isCollective = (other: Name): boolean =>
    /(Acts|Wars|Rivers|Islands)$/.test(other.text) ||
    (other.kind === 'mountain' && other.text.endsWith('s'));
  const getLengthGap = (other: Name): number => Math.abs(other.text.length - name.text.length);
  return text.names
    .filter(
      (other) =>
        other !== name &&
        other.kind === name.kind &&
        !(/^(country|city)$/.test(name.kind) && isNearby(other)),
    )
    .filter((other) => !BROAD_PEOPLES.test(other.text))
    .filter(
      (other) =>
        !couldBeSameName(name.text, other.text) && isCollective(other) === isCollective(name),
    )
    .sort((first, second) => getLengthGap(first) - getLengthGap(second))
    .map((other) => ({ text: other.text }));
}

function findSiblings(term: string, { siblingGroups }: Knowledge): Distractor[] {
  const group = siblingGroups.find((terms) =>
    terms.some((other) => getTermKey(other) === getTermKey(term)),
  );
  return (group ?? []).map((text) => ({ text }));
}

function withOwnContrast(distractor: Distractor, knowledge: Knowledge): Distractor {
  const key = getTermKey(distractor.text);
  const stated =
    findKeyTerm(distractor.text, knowledge)?.statement ?? knowledge.statementsBySubject.get(key);
  return { ...distractor, contrast: distractor.contrast ?? stated };
}

/** Returns the options for a question whose answer is a term: the lexicon's, then the material's. */
export function findTermOptions(query: TermQuery, knowledge: Knowledge): TermOptions | null {
  const { term, claim, passage } = query;
  const { text } = knowledge;
  const name = findName(term, text.names);
  const matches = findLexiconMatches(
    name?.text.replace(/^(the|Sir|Dr\.?) /, '').replace(/^Mt\.? /, 'Mount ') ?? term,
    claim,
    passage,
    text,
  );
  const [match] = matches;
  if (match && isSharedProperty(claim, match)) return null;
  const own = name ? undefined : findKeyTerm(term, knowledge);
  const isLexiconName = match?.member.takesDefiniteArticle && /^\p{Lu}/u.test(term);
  const answer =
    isLexiconName && !name?.text.startsWith('the ') ? `the ${term}` : (name?.text ?? term);
  const findSimilarTerms = (minSimilarity: number): Distractor[] =>
    own
      ? findKeyTermDistractors(own, answer, knowledge).filter(
          ({ similarity }) => similarity >= minSimilarity,
        )
      : [];
  const sources: (() => Distractor[])[] = [
    () =>
      matches
        .filter(
          ({ set, score }) =>
            set === match?.set ||
            (set.category === match?.set.category && score >= match.score - 1),
        )
        .flatMap((other) => findLexiconDistractors(term, other, claim, text, query.isDefinition)),
    () => (name ? findOtherNames(name, query, knowledge) : findSiblings(term, knowledge)),
    () => findSimilarTerms(SAME_GENUS_SIMILARITY),
    () =>
      name
        ? findWellKnownNames(name.text, name.kind, text)
        : own
          ? findGenusDistractors({ ...own, text: answer }, claim, knowledge)
          : [],
    () => findSimilarTerms(SAME_KIND_SIMILARITY).slice(0, match ? 1 : ENOUGH_DISTRACTORS + 1),
  ];
  let distractors: Distractor[] = [];
  let strictCount = 0;
  for (const findMore of sources) {
    strictCount = distractors.length;
    if (distractors.length < ENOUGH_DISTRACTORS)
      distractors = selectUsable(
        [...distractors, ...findMore().slice(0, MAX_POOL_SIZE)],
        query,
        knowledge,
      );
  }
  if (distractors.length < ENOUGH_DISTRACTORS && !distractors[0]?.set) return null;
  return {
    answer,
    distractors: distractors.map((rival) => withOwnContrast(rival, knowledge)),
    match,
    name,
    isLoose: distractors.length > strictCount,
  };
}
