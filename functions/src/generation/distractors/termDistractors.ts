import { getSemanticClass } from '../terms/semanticClass';
import { isPlural, toPlural } from '../language/inflection';
import { findGlossedRivals, writeGlossedContrast } from './glossedTerms';
import { containsKey, getTermKey } from '../language/contentWords';
import { bucket, flag } from '../ranking/features';
import { findKeyTerm, type KeyTerm, type Knowledge } from '../terms/keyTerms';
import { findLexiconMatches, type LexiconMatch } from '../terms/lexiconMatches';
import { couldBeSameName, findName, type Name } from '../terms/names';
import { findWellKnownNames } from './wellKnownNames';
import {
  BROAD_GENERA,
  findGenusDistractors,
  findKeyTermDistractors,
  findSectionDistractors,
  SAME_GENUS_SIMILARITY,
  SAME_KIND_SIMILARITY,
} from './keyTermDistractors';
import {
  findLexiconDistractors,
  findNeighbourRivals,
  isSharedProperty,
} from './lexiconDistractors';
import { findCurriculumRivals } from './curriculumRivals';
import { findThesaurusTerms } from './thesaurusTerms';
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

/** Sources are tried in turn, and only until there are enough distractors. */
type DistractorSource = () => Distractor[];

const ENOUGH_DISTRACTORS = 2;
/** These include many other peoples, so they are often true along with the answer. */
const BROAD_PEOPLES = /^the (Europeans|Africans|Asians|Indians|Americans|Christians|Muslims)$/;
const MAX_POOL_SIZE = 8;
/** The entries under such a heading are of many kinds, unlike those under "Tools". */
const MIXED_BOX_HEADING = /vocab|glossary|words?\b|\bterm|definitions/i;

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
  return {
    ...distractor,
    contrast: distractor.contrast ?? findKeyTerm(distractor.text, knowledge)?.statement,
  };
}

function findSetRivals(
  matches: readonly LexiconMatch[],
  { term, claim, isDefinition }: TermQuery,
  { text }: Knowledge,
): Distractor[] {
  const [best] = matches;
  return matches
    .filter(
      ({ set, score }) => best && set.category === best.set.category && score >= best.score - 1,
    )
    .flatMap((match) => findLexiconDistractors(term, match, claim, text, isDefinition));
}

function findSimilarTerms(
  own: KeyTerm,
  answer: string,
  minSimilarity: number,
  knowledge: Knowledge,
): Distractor[] {
  return findKeyTermDistractors(own, answer, knowledge).filter(
    ({ similarity }) => similarity >= minSimilarity,
  );
}

/** Returns the data files' terms of the same kind as `own`; with `genus`, only those glossed with it. */
function findGlossedTerms(
  own: KeyTerm,
  { term, claim, isDefinition }: TermQuery,
  { text }: Knowledge,
  genus?: string,
): Distractor[] {
  if (!isDefinition || /^\p{Lu}/u.test(term)) return [];
  const ownClass = getSemanticClass(term);
  return findGlossedRivals({ ...own, term, meaning: claim }, text)
    .filter((other) =>
      genus
        ? other.genus === genus
        : own.wordClass !== 'noun' ||
          (own.genus !== null && ownClass !== null && getSemanticClass(other.term) === ownClass),
    )
    .map((other) => ({
      text: isPlural(term) && other.gloss.startsWith('a') ? toPlural(other.term) : other.term,
      contrast: writeGlossedContrast(other),
    }));
}

function listNameSources(name: Name, query: TermQuery, knowledge: Knowledge): DistractorSource[] {
  return [
    () => findOtherNames(name, query, knowledge),
    () =>
      findWellKnownNames(
        name.text,
        name.kind === 'mountain' && name.text.endsWith('s') ? 'mountain range' : name.kind,
        knowledge.text,
      ),
  ];
}

function isEntry({ passage: { role } }: KeyTerm): boolean {
  return role === 'glossary' || role === 'table';
}

function listTermSources(
  own: KeyTerm | undefined,
  query: TermQuery,
  knowledge: Knowledge,
): DistractorSource[] {
  const { term, claim, isDefinition } = query;
  const findListed: DistractorSource = () => findSiblings(term, knowledge);
  if (!own) return [findListed];
  const { headings } = own.passage;
  const isBoxed = isDefinition && isEntry(own) && headings.length > 1;
  const isOfOneKind = !MIXED_BOX_HEADING.test(headings.at(-1) ?? '');
  const asAsked = { ...own, text: term };
  const isCommonNoun = own.wordClass === 'noun' && !/^\p{Lu}/u.test(term);
  return [
    findListed,
    () => findSimilarTerms(own, term, SAME_GENUS_SIMILARITY, knowledge),
    () => (isDefinition && findCurriculumRivals(term, claim, knowledge)?.distractors) || [],
    () => (isBoxed && isOfOneKind ? findSectionDistractors(own, term, knowledge) : []),
    () => findGenusDistractors(asAsked, claim, knowledge),
    () => (isDefinition && isCommonNoun ? findThesaurusTerms(term, claim) : []),
    () => (isBoxed ? findSectionDistractors(own, term, knowledge) : []),
    () =>
      own.genus && !BROAD_GENERA.has(own.genus)
        ? findGlossedTerms(own, query, knowledge, own.genus)
        : [],
  ];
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
    if (distractors.length >= ENOUGH_DISTRACTORS) return;
    distractors = selectUsable(
      [...distractors, ...findMore().slice(0, MAX_POOL_SIZE)],
      query,
      knowledge,
    );
  };
  addFrom(() => findSetRivals(matches, query, knowledge));
  (name && !own
    ? listNameSources(name, query, knowledge)
    : listTermSources(own, query, knowledge)
  ).forEach(addFrom);
  if (match && query.isDefinition && distractors.length === 1)
    addFrom(() => findNeighbourRivals(term, match, claim, knowledge.text).slice(0, 1));
  const closeCount = distractors.length;
  if (own?.genus)
    addFrom(() =>
      findSimilarTerms(own, term, SAME_KIND_SIMILARITY, knowledge).slice(
        0,
        match ? 1 : ENOUGH_DISTRACTORS + 1,
      ),
    );
  // Between the entries of one glossary, or words that nobody knows, any other entry is a fair guess.
  const isOpen = (own && isEntry(own)) || getSemanticClass(term) === null;
  if (own && own.wordClass === 'noun') addFrom(() => findGlossedTerms(own, query, knowledge));
  const sameKindCount = distractors.length;
  if (own && query.isDefinition && isEntry(own))
    addFrom(() => findSectionDistractors(own, term, knowledge));
  if (own && query.isDefinition && isOpen)
    addFrom(() => findSimilarTerms(own, term, 0, knowledge).slice(0, ENOUGH_DISTRACTORS + 1));
  if (own && own.wordClass !== 'noun') addFrom(() => findGlossedTerms(own, query, knowledge));

  if (distractors.length < ENOUGH_DISTRACTORS && !distractors[0]?.set) return null;
  return {
    answer,
    distractors: distractors.map((rival) => withOwnContrast(rival, knowledge)),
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
    bucket('terms_of_set', setCount, [1, 2]),
    bucket('term_gloss_overlap', match?.glossOverlapCount ?? 0, [1, 2]),
    ...flag('loose_terms', isLoose),
    ...flag('mixed_terms', isMixed),
    ...flag('named_term', name !== undefined),
  ];
}
