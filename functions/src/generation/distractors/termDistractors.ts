import type { Passage } from '../blocks/classifyBlocks';
import { countShared, getContentStems, getOverlap, getTermKey } from '../language/contentWords';
import { findKeyTerm, type Knowledge } from '../terms/keyTerms';
import { findLexiconMatches, type LexiconMatch } from '../terms/lexiconMatches';
import { couldBeSamePerson, findName, type Name } from '../terms/names';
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
}

export interface TermOptions {
  answer: string;
  distractors: Distractor[];
  match?: LexiconMatch;
  name?: Name;
}

const ENOUGH_DISTRACTORS = 2;
const MAX_POOL_SIZE = 8;
const MAX_CLAIM_COVERAGE = 0.7;

function containsKey(textKey: string, key: string): boolean {
  return ` ${textKey} `.includes(` ${key} `);
}

/** Returns whether the material says of the rival much what the claim says of the answer. */
function isClaimedOf(
  rivalKey: string,
  { term, claim }: TermQuery,
  { text, definitions }: Knowledge,
): boolean {
  const claimStems = getContentStems(claim);
  const termKey = getTermKey(term);
  const isDefined = (key: string): boolean =>
    definitions.some((definition) => getTermKey(definition.term) === key);
  if (
    isDefined(rivalKey) &&
    definitions.some(
      ({ meaning, term: defined }) =>
        getTermKey(defined) === termKey && claim.startsWith(meaning[0]?.text ?? ''),
    )
  )
    return false;
  return text.sentences.some(({ key, stems }) => {
    if (
      !key.includes(rivalKey) ||
      !containsKey(key, rivalKey) ||
      countShared(claimStems, stems) < claimStems.size * MAX_CLAIM_COVERAGE
    )
      return false;
    const isListedTogether = new RegExp(
      `(${termKey}) (and |or )?${rivalKey}|${rivalKey} (and |or )?(${termKey})`,
    ).test(key);
    return !containsKey(key, termKey) || isListedTogether;
  });
}

function selectUsable(
  pool: readonly Distractor[],
  query: TermQuery,
  knowledge: Knowledge,
): Distractor[] {
  const termStems = getContentStems(query.term);
  const claimKey = getTermKey(query.claim);
  const keys = pool.map(({ text }) => getTermKey(text));
  return pool.filter(({ text }, index) => {
    const key = getTermKey(text);
    const isNegation = /\bnon\b/.test(key) !== /\bnon\b/.test(query.term);
    const isVariant =
      key === getTermKey(query.term) ||
      (getOverlap(termStems, getContentStems(text)) === 1 &&
        !isNegation &&
        !/\b[A-Z]\b/.test(text));
    return (
      keys.indexOf(key) === index &&
      !isVariant &&
      !containsKey(claimKey, key) &&
      !isClaimedOf(key, query, knowledge)
    );
  });
}

/** Returns the material's other names of the same kind, nearest in length first. */
function findOtherNames(name: Name, { passage }: TermQuery, { text }: Knowledge): Distractor[] {
  const isPlace = name.kind !== 'person' && name.kind !== 'god' && name.kind !== 'people';
  const passageKey = getTermKey(passage.block.text);
  const isNearby = ({ keys }: Name): boolean => keys.some((key) => containsKey(passageKey, key));
  const getLengthGap = (other: Name): number => Math.abs(other.text.length - name.text.length);
  return text.names
    .filter(
      (other) =>
        other !== name &&
        other.kind === name.kind &&
        !(isPlace && /^(country|city)$/.test(name.kind) && isNearby(other)),
    )
    .filter((other) =>
      isPlace
        ? /s$/.test(name.text) || !/\b(Acts|Wars|Rivers|Islands)$/.test(other.text)
        : !couldBeSamePerson(name.text, other.text),
    )
    .sort((first, second) => getLengthGap(first) - getLengthGap(second))
    .map((other) => ({ text: other.text }));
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
    name?.text.replace(/^(the|Sir|Dr\.?) /, '') ?? term,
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
        .flatMap((other) => findLexiconDistractors(term, other, claim, text)),
    () => (name ? findOtherNames(name, query, knowledge) : findSimilarTerms(SAME_GENUS_SIMILARITY)),
    () =>
      name
        ? findWellKnownNames(name.text, name.kind, text)
        : own
          ? findGenusDistractors(own, claim, knowledge)
          : [],
    () => findSimilarTerms(SAME_KIND_SIMILARITY).slice(0, match ? 1 : ENOUGH_DISTRACTORS + 1),
  ];
  let distractors: Distractor[] = [];
  for (const findMore of sources) {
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
  };
}
