import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import type { WordClass } from '../blocks/labels';
import { getGenus } from '../facts/meanings';
import type { Definition, Naming } from '../facts/types';
import { countShared, getContentStems, getOverlap, getTermKey } from '../language/contentWords';
import { isPlural, toPlural, toSingular } from '../language/inflection';
import { getPredicate } from '../language/parseClauses';
import { joinTokens } from '../language/tokens';
import { findLexiconMatches, type LexiconMatch } from '../terms/lexiconMatches';
import { findName, type Name } from '../terms/names';
import { getSemanticClass, isKindOf } from '../terms/semanticClass';
import { findLexiconDistractors, isSharedProperty } from './lexiconDistractors';
import type { Distractor } from './types';

/** A term that the material defines or names. */
export interface KeyTerm {
  text: string;
  wordClass: WordClass;
  genus: string | null;
  /** The material's own sentence about the term. */
  statement: string;
  isCountable: boolean;
  passage: Passage;
}

/** What question writers know of the material. */
export interface Knowledge {
  text: StudyText;
  definitions: Definition[];
  keyTerms: KeyTerm[];
}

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
  /** "same_kind": every distractor is the answer's kind of thing, not only its part of speech. */
  similarity: 'same_kind' | 'same_word_class';
}

const MAX_CLAIM_OVERLAP = 0.66;

export function collectKeyTerms(
  definitions: readonly Definition[],
  namings: readonly Naming[],
): KeyTerm[] {
  const defined = definitions.map(
    ({ term, wordClass, meaning, statement, passage, article, form }) => ({
      text: term,
      wordClass,
      genus: form === 'noun_phrase' ? (getGenus(meaning)?.lemma ?? null) : null,
      statement,
      isCountable: isPlural(term) || /^an?$/.test(article ?? meaning[0]?.lower ?? ''),
      passage,
    }),
  );
  const named = namings.map(({ term, genus, statement, passage }): KeyTerm => {
    return {
      text: term,
      wordClass: 'noun',
      genus,
      statement,
      isCountable: isPlural(term),
      passage,
    };
  });
  return [...defined, ...named];
}

export function findKeyTerm(term: string, { keyTerms }: Knowledge): KeyTerm | undefined {
  const key = getTermKey(term);
  return keyTerms.find(({ text }) => getTermKey(text) === key);
}

function getKinds({ text, genus }: KeyTerm): string[] {
  const kinds = [
    getSemanticClass(genus ?? ''),
    getSemanticClass(text) ?? getSemanticClass(text.split(' ').at(-1) ?? ''),
  ];
  return kinds.filter((kind) => kind !== null);
}

function getSimilarity(first: KeyTerm, second: KeyTerm): number {
  const sharedKindCount = getKinds(first).filter((kind) => getKinds(second).includes(kind)).length;
  const getHeadWord = ({ text }: KeyTerm): string | undefined => getTermKey(text).split(' ').at(-1);
  const isSameSection = first.passage.headings.at(-1) === second.passage.headings.at(-1);
  return (
    (first.genus && first.genus === second.genus ? 3 : 0) +
    (getHeadWord(first) === getHeadWord(second) ? 3 : 0) +
    (sharedKindCount > 0 ? 1.5 + sharedKindCount / 2 : 0) +
    (isSameSection ? 0.5 : 0) +
    (isPlural(first.text) === isPlural(second.text) ? 0.25 : 0)
  );
}

function findKeyTermDistractors(
  own: KeyTerm,
  answer: string,
  knowledge: Knowledge,
): (Distractor & { similarity: number })[] {
  const isProper = ({ text }: KeyTerm): boolean => /^\p{Lu}\p{Ll}/u.test(text);
  const isPerson = (term: KeyTerm): boolean => getKinds(term)[0] === 'person';
  return knowledge.keyTerms
    .filter(
      (other) =>
        other.wordClass === own.wordClass &&
        isProper(other) === isProper(own) &&
        isPerson(other) === isPerson(own),
    )
    .filter((other) => getTermKey(other.text) !== own.genus && other.genus !== getTermKey(own.text))
    .filter((other) => !isKindOf(own.text, other.text) && !isKindOf(other.text, own.text))
    .map((other) => {
      const singular = isProper(other) ? other.text : toSingular(other.text);
      const text =
        isPlural(answer) && other.isCountable && !isProper(other) ? toPlural(singular) : singular;
      return { text, contrast: other.statement, similarity: getSimilarity(own, other) };
    })
    .sort((first, second) => second.similarity - first.similarity);
}

/** Returns whether the material says of `rival` much what `claim` says of the answer. */
function isClaimedOf(rival: string, claim: string, { text, definitions }: Knowledge): boolean {
  const key = getTermKey(rival);
  const claimStems = getContentStems(claim);
  const isClose = (other: string): boolean =>
    countShared(claimStems, getContentStems(other)) >= claimStems.size * MAX_CLAIM_OVERLAP;
  const hasOwnDefinition = definitions.some(({ term }) => getTermKey(term) === key);
  return (
    !hasOwnDefinition &&
    text.clauses.some(
      (clause) =>
        ` ${getTermKey(joinTokens(clause.subject))} `.includes(` ${key} `) &&
        isClose(joinTokens(getPredicate(clause))),
    )
  );
}

function selectUsable(
  pool: readonly Distractor[],
  { term, claim }: TermQuery,
  knowledge: Knowledge,
): Distractor[] {
  const termStems = getContentStems(term);
  const claimKey = ` ${getTermKey(claim)} `;
  const keys = pool.map(({ text }) => getTermKey(text));
  return pool.filter(({ text }, index) => {
    const key = getTermKey(text);
    const isVariant =
      getOverlap(termStems, getContentStems(text)) === 1 &&
      !/\b(non|in|un|not)\b/.test(key + ' ' + term);
    return (
      keys.indexOf(key) === index &&
      !isVariant &&
      !claimKey.includes(` ${key} `) &&
      !isClaimedOf(text, claim, knowledge)
    );
  });
}

function withOwnContrast(distractor: Distractor, knowledge: Knowledge): Distractor {
  return {
    ...distractor,
    contrast: distractor.contrast ?? findKeyTerm(distractor.text, knowledge)?.statement,
  };
}

/** Returns the options for a question whose answer is a term: the lexicon's, then the material's. */
export function findTermOptions(query: TermQuery, knowledge: Knowledge): TermOptions | null {
  const { term, claim, passage } = query;
  const { text } = knowledge;
  const matches = findLexiconMatches(term, claim, passage, text);
  const [match] = matches;
  if (match && isSharedProperty(claim, match)) return null;
  const name = findName(term, text.names);
  const own = findKeyTerm(term, knowledge);
  const isLexiconName = match?.member.takesDefiniteArticle && /^\p{Lu}/u.test(term);
  const answer = name?.text ?? (isLexiconName ? `the ${term}` : term);
  const keyTermPool = own && !name ? findKeyTermDistractors(own, answer, knowledge) : [];
  const namePool = text.names.filter((other) => other !== name && other.kind === name?.kind);
  const lexiconPool = matches
    .filter(
      ({ set, score }) =>
        set === match?.set || (set.topic === match?.set.topic && score >= match.score - 1),
    )
    .flatMap((other) => findLexiconDistractors(term, other, claim, text));
  const unlistedNames = namePool.filter(
    ({ keys }) => !lexiconPool.some((rival) => keys.includes(getTermKey(rival.text))),
  );
  const documentPool = [
    ...unlistedNames,
    ...keyTermPool.filter(({ similarity }) => similarity >= 2),
  ];
  const listed = selectUsable(lexiconPool, query, knowledge);
  const sameKind =
    listed.length >= 2 ? listed : selectUsable([...listed, ...documentPool], query, knowledge);
  const distractors =
    sameKind.length >= 2
      ? sameKind
      : selectUsable([...sameKind, ...keyTermPool], query, knowledge).slice(0, 2);
  if (distractors.length === 0) return null;
  return {
    answer,
    distractors: distractors.map((distractor) => withOwnContrast(distractor, knowledge)),
    match,
    name,
    similarity: distractors.length === sameKind.length ? 'same_kind' : 'same_word_class',
  };
}
