import { toBucketFeature, toFlagFeatures } from '../ranking/features';
import { findKeyTerm, type Knowledge } from '../terms/keyTerms';
import { findLexiconMatches, type LexiconMatch } from '../terms/lexiconMatches';
import { findName, type Name } from '../terms/names';
import { getSemanticClass } from '../terms/semanticClass';
import { DISTRACTOR_COUNT, MIN_DISTRACTOR_COUNT } from './distractorCounts';
import { findSectionDistractors, SAME_KIND_SIMILARITY } from './keyTermDistractors';
import { findNeighbourAlternatives, isSharedProperty } from './lexiconDistractors';
import {
  type DistractorSource,
  findGlossedTerms,
  findSetAlternatives,
  findSimilarTerms,
  isEntry,
  listNameSources,
  listTermSources,
} from './termSources';
import type { Distractor, TermQuery } from './types';
import { selectUsable } from './usableDistractors';

export interface TermOptions {
  answer: string;
  distractors: Distractor[];
  match?: LexiconMatch;
  name?: Name;
  /** True when the distractors are only broadly like the answer, so that only a definition tells them apart. */
  isLoose: boolean;
  /** True when some distractors are nouns for another kind of thing. */
  isMixed: boolean;
}

const MAX_POOL_SIZE = 8;

function withOwnContrast(distractor: Distractor, knowledge: Knowledge): Distractor {
  return {
    ...distractor,
    contrast: distractor.contrast ?? findKeyTerm(distractor.text, knowledge)?.statement,
  };
}

/** Returns the options for a question whose answer is a term: the lexicon's, then the material's. */
export function findTermOptions(query: TermQuery, knowledge: Knowledge): TermOptions | null {
  const { term, claim, passage } = query;
  const name = findName(term, knowledge.text.names);
  const lexiconForm =
    name?.text.replace(/^(the|Sir|Dr\.?) /, '').replace(/^Mt\.? /, 'Mount ') ?? term;
  const matches = findLexiconMatches(lexiconForm, claim, passage, knowledge.text);
  const [match] = matches;
  if (match && isSharedProperty(claim, match)) return null;
  const needsArticle =
    match?.member.takesDefiniteArticle && /^\p{Lu}/u.test(term) && !name?.text.startsWith('the ');
  const answer = needsArticle ? `the ${term}` : (name?.text ?? term);
  const keyTerm = findKeyTerm(term, knowledge);
  const own = name && !keyTerm?.isPerson ? undefined : keyTerm;

  let distractors: Distractor[] = [];
  const addFrom = (findMore: DistractorSource): void => {
    if (distractors.length >= MIN_DISTRACTOR_COUNT) return;
    distractors = selectUsable(
      [...distractors, ...findMore().slice(0, MAX_POOL_SIZE)],
      query,
      knowledge,
    );
  };
  addFrom(() => findSetAlternatives(matches, query, knowledge));
  (name && !own
    ? listNameSources(name, query, knowledge)
    : listTermSources(own, query, knowledge)
  ).forEach(addFrom);
  if (match && query.isDefinition && distractors.length === 1)
    addFrom(() => findNeighbourAlternatives(term, match, claim, knowledge.text).slice(0, 1));
  const closeCount = distractors.length;
  if (own?.genus)
    addFrom(() =>
      findSimilarTerms(own, term, SAME_KIND_SIMILARITY, knowledge).slice(
        0,
        match ? 1 : DISTRACTOR_COUNT,
      ),
    );
  // Between the entries of one glossary, or words that nobody knows, any other entry is a fair guess.
  const isOpen = (own && isEntry(own)) || getSemanticClass(term) === null;
  if (own && own.wordClass === 'noun') addFrom(() => findGlossedTerms(own, query, knowledge));
  const sameKindCount = distractors.length;
  if (own && query.isDefinition && isEntry(own))
    addFrom(() => findSectionDistractors(own, term, knowledge));
  if (own && query.isDefinition && isOpen)
    addFrom(() => findSimilarTerms(own, term, 0, knowledge).slice(0, DISTRACTOR_COUNT));
  if (own && own.wordClass !== 'noun') addFrom(() => findGlossedTerms(own, query, knowledge));

  if (distractors.length < MIN_DISTRACTOR_COUNT && !distractors[0]?.set) return null;
  return {
    answer,
    distractors: distractors.map((alternative) => withOwnContrast(alternative, knowledge)),
    match,
    name,
    isLoose: distractors.length > closeCount,
    isMixed: distractors.length > sameKindCount && own?.wordClass === 'noun',
  };
}

/** Returns the approval model's features of where the wrong terms come from. */
export function listOptionSourceFeatures({
  match,
  name,
  distractors,
  isLoose,
  isMixed,
}: TermOptions): string[] {
  const setCount = distractors.slice(0, 3).filter(({ set }) => set && set === match?.set).length;
  return [
    toBucketFeature('terms_of_set', setCount, [1, 2]),
    toBucketFeature('term_gloss_overlap', match?.glossOverlapCount ?? 0, [1, 2]),
    ...toFlagFeatures('loose_terms', isLoose),
    ...toFlagFeatures('mixed_terms', isMixed),
    ...toFlagFeatures('named_term', name !== undefined),
  ];
}
