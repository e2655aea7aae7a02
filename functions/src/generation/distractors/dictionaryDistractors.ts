import { BROAD_GENERA } from './keyTermDistractors';
import type { StudyText } from '../analysis/studyText';
import { getGenus } from '../facts/meanings';
import { countShared, getContentStems } from '../language/contentWords';
import { memoize } from '../language/memoize';
import { tagWords } from '../language/tagWords';
import { getAncestors, type Synset } from '../language/wordNet';
import { CONTRAST_SETS } from '../lexicon/lexicon';
import type { KeyTerm } from '../terms/keyTerms';
import type { LexiconEntry } from '../terms/lexiconMatches';
import { findClosestSense, getSemanticClass, isKindOf } from '../terms/semanticClass';
import { toDistractor } from './lexiconDistractors';
import type { Distractor } from './types';

const NOUN_ENTRIES: LexiconEntry[] = CONTRAST_SETS.filter(
  ({ termType }) => termType === 'noun',
).flatMap((set) => set.terms.map((member) => ({ set, member })));
/** How many levels above a term its relatives may meet it. */
const MAX_ANCESTOR_DEPTH = 2;
/** Above this depth from the root, a shared ancestor such as "artefact" says too little. */
const MIN_ANCESTOR_COUNT = 5;
const MIN_SCORE = 3;

/** Returns the lexicon terms whose gloss starts with the noun `genus`. */
const findEntriesOfGenus = memoize((genus) =>
  NOUN_ENTRIES.filter(
    ({ member: { gloss } }) =>
      gloss.includes(genus) && getGenus(tagWords(gloss, { isFragment: true }))?.lemma === genus,
  ),
);

function getNearAncestorOffsets(synset: Synset): number[] {
  return getAncestors(synset)
    .slice(1, MAX_ANCESTOR_DEPTH + 1)
    .filter((ancestor) => getAncestors(ancestor).length > MIN_ANCESTOR_COUNT)
    .map(({ offset }) => offset);
}

const getGlossAncestorOffsets = memoize((termAndGloss): number[] => {
  const [term = '', gloss = ''] = termAndGloss.split('|');
  const sense = findClosestSense(term, gloss);
  return sense ? getNearAncestorOffsets(sense.synset) : [];
});

function getEntryAncestorOffsets({ member }: LexiconEntry): number[] {
  return getGlossAncestorOffsets(`${member.term}|${member.gloss}`);
}

/**
 * Returns lexicon terms of the same kind as `own`, which no contrast set holds: those that are
 * glossed with the same noun or that the dictionary classes close by, nearest in topic first.
 */
export function findRelatedTerms(own: KeyTerm, meaning: string, text: StudyText): Distractor[] {
  const sense = findClosestSense(own.text, meaning);
  const ownClass = getSemanticClass(own.text);
  if (!sense || ownClass === 'organism') return [];
  const ancestorOffsets = getNearAncestorOffsets(sense.synset);
  const sameGenus = new Set(
    own.genus && !BROAD_GENERA.has(own.genus) ? findEntriesOfGenus(own.genus) : [],
  );
  const genusStems = getContentStems(own.genus ?? '');
  const meaningStems = new Set(
    [...getContentStems(meaning)].filter((stem) => !genusStems.has(stem)),
  );
  const getScore = (entry: LexiconEntry): number => {
    const isRelative = getEntryAncestorOffsets(entry).some((offset) =>
      ancestorOffsets.includes(offset),
    );
    const contextCount = countShared(getContentStems(entry.set.contextWords.join(' ')), text.stems);
    return (
      Number(isRelative) * 2 + Number(sameGenus.has(entry)) * 2 + Math.min(3, contextCount) / 2
    );
  };
  const rivals = NOUN_ENTRIES.filter(({ member }) => getSemanticClass(member.term) === ownClass)
    .filter(({ set }) => set.minSchoolYear <= (text.schoolYear ?? Infinity) + 2)
    .map((entry) => ({ ...entry, score: getScore(entry) }))
    .filter(
      ({ score, member }) =>
        score >= MIN_SCORE && countShared(getContentStems(member.gloss), meaningStems) < 2,
    )
    .filter(({ member }) => !isKindOf(own.text, member.term) && !isKindOf(member.term, own.text))
    .sort((first, second) => second.score - first.score);
  const bestSet = rivals.find(
    ({ set }) => rivals.filter((other) => other.set === set).length >= 2,
  )?.set;
  return rivals
    .filter(({ set }) => set === bestSet)
    .map((entry) => ({ ...toDistractor(entry, own.text, text), set: undefined }));
}
