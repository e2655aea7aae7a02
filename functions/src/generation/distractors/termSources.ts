import { containsKey, getTermKey } from '../language/contentWords';
import { isPlural, toPlural } from '../language/inflection';
import { type KeyTerm, type Knowledge } from '../terms/keyTerms';
import { type LexiconMatch } from '../terms/lexiconMatches';
import { couldBeSameName, type Name } from '../terms/names';
import { getSemanticClass } from '../terms/semanticClass';
import { findCurriculumAlternatives } from './curriculumAlternatives';
import { findGlossedAlternatives, writeGlossedContrast } from './glossedTerms';
import {
  BROAD_GENERA,
  findGenusDistractors,
  findKeyTermDistractors,
  findSectionDistractors,
  SAME_GENUS_SIMILARITY,
} from './keyTermDistractors';
import { findLexiconDistractors } from './lexiconDistractors';
import { findThesaurusTerms } from './thesaurusTerms';
import type { Distractor, TermQuery } from './types';
import { findWellKnownNames } from './wellKnownNames';

/** Sources are tried in turn, and only until there are enough distractors. */
export type DistractorSource = () => Distractor[];

/** These include many other peoples, so they are often true along with the answer. */
const BROAD_PEOPLES = /^the (Europeans|Africans|Asians|Indians|Americans|Christians|Muslims)$/;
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

export function findSetAlternatives(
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

export function findSimilarTerms(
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
export function findGlossedTerms(
  own: KeyTerm,
  { term, claim, isDefinition }: TermQuery,
  { text }: Knowledge,
  genus?: string,
): Distractor[] {
  if (!isDefinition || /^\p{Lu}/u.test(term)) return [];
  const ownClass = getSemanticClass(term);
  return findGlossedAlternatives({ ...own, term, meaning: claim }, text)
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

export function listNameSources(
  name: Name,
  query: TermQuery,
  knowledge: Knowledge,
): DistractorSource[] {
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

export function isEntry({ passage: { role } }: KeyTerm): boolean {
  return role === 'glossary' || role === 'table';
}

export function listTermSources(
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
    () => (isDefinition && findCurriculumAlternatives(term, claim, knowledge)?.distractors) || [],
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
