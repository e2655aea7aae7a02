import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import type { WordClass } from '../blocks/labels';
import generalVocabulary from '../data/generalVocabulary.json';
import { containsKey, countShared, getContentStems, getTermKey } from '../language/contentWords';
import { capitalize, isPlural, toSingular } from '../language/inflection';
import { memoize } from '../language/memoize';
import { getSeededFraction } from '../language/seededRandom';
import { createWordSet } from '../language/tokens';
import { areSynonyms } from '../language/wordNet';
import { isFunctionWord } from '../language/wordReadings';
import { CONTRAST_SETS } from '../lexicon/lexicon';
import type { ContrastSet } from '../lexicon/types';
import { getSemanticClass, isKindOf } from '../terms/semanticClass';
import { THESAURUS } from '../thesaurus/thesaurus';

/** A term of the data files with its gloss. The general vocabulary is model-written. */
export interface GlossedTerm {
  term: string;
  gloss: string;
  /** The noun that the gloss starts with; '' for a verb or an adjective. */
  genus: string;
  /** Absent for an everyday word. */
  set?: ContrastSet;
}

/** A term that the material defines. */
export interface GlossQuery {
  term: string;
  meaning: string;
  wordClass: WordClass;
  genus: string | null;
}

const MAX_ALTERNATIVE_COUNT = 8;
const MAX_SCHOOL_YEAR_GAP = 2;
const MIN_CONTEXT_SHARE = 0.5;
/** Semantic classes whose members are alike enough to be each other's wrong options. */
const NARROW_CLASS = /^(person|artefact|substance|body_part|location|process|food|time)$/;
/** Semantic classes whose everyday members suit any topic. */
const EVERYDAY_CLASS = /^(person|artefact|food)$/;
const LENGTH_SCALE = 30;
/** Nouns that do not say what kind of thing a term is. */
const EMPTY_GENERA = createWordSet(
  'thing set part line pattern mass piece form way series group number stage cycle point',
);

/** Returns the noun before the first postmodifier. Tagging thousands of glosses would be too slow. */
function readGenus(gloss: string): string {
  if (gloss.startsWith('someone')) return 'person';
  const words = gloss.replace(/^(an?|the) ((type|kind|form|piece) of )?/, '').split(/,? /);
  const end = words.findIndex(
    (word, index) =>
      index > 0 && (isFunctionWord(word) || /.{2}(ed|ing)$|^(made|found)$/.test(word)),
  );
  return toSingular(words.at(end < 0 ? -1 : end - 1) ?? '');
}

function listNouns(): GlossedTerm[] {
  const listed = CONTRAST_SETS.filter(({ termType }) => termType === 'noun').flatMap((set) =>
    set.terms.map(({ term, gloss }) => ({ term, gloss, set })),
  );
  const everyday = THESAURUS.noun.map(({ words: [term = ''], gloss = '' }) => ({
    term,
    gloss,
  }));
  return [...listed, ...everyday]
    .filter(({ term, gloss }) => /^(an?|the|someone) /.test(gloss) && /^\p{Ll}/u.test(term))
    .map((entry) => ({ ...entry, genus: readGenus(entry.gloss) }));
}

/** Returns the glossed terms of a word class, grouped by the semantic class of their genus. */
const getIndex = memoize((wordClass): Map<string | null, GlossedTerm[]> => {
  if (wordClass === 'verb' || wordClass === 'adjective') {
    const entries = Object.entries(generalVocabulary[wordClass]);
    return new Map([[null, entries.map(([term, gloss]) => ({ term, gloss, genus: '' }))]]);
  }
  const index = new Map<string | null, GlossedTerm[]>();
  for (const entry of listNouns()) {
    const semanticClass = getSemanticClass(entry.genus);
    if (semanticClass === null || isPlural(entry.term)) continue;
    if (!index.get(semanticClass)?.push(entry)) index.set(semanticClass, [entry]);
  }
  return index;
});

/** Returns whether the term or the gloss of `other` could also be a correct answer. */
function isConfusable({ term, meaning, genus }: GlossQuery, other: GlossedTerm): boolean {
  const genusStems = getContentStems(genus ?? '');
  const stems = new Set(
    [...getContentStems(`${term} ${meaning}`)].filter((stem) => !genusStems.has(stem)),
  );
  return (
    countShared(stems, getContentStems(other.term)) > 0 ||
    containsKey(getTermKey(other.gloss), getTermKey(term)) ||
    countShared(stems, getContentStems(other.gloss)) > (genus ? 1 : 0) ||
    getTermKey(other.term) === genus ||
    areSynonyms(term, other.term) ||
    isKindOf(term, other.term) ||
    isKindOf(other.term, term)
  );
}

/** Returns whether a child who reads the material could take `other` for one of its terms. */
function isPlausible(
  { term, genus, set }: GlossedTerm,
  query: GlossQuery,
  text: StudyText,
): boolean {
  if (query.wordClass !== 'noun') return true;
  const semanticClass = getSemanticClass(genus) ?? '';
  const isSameGenus = genus === query.genus;
  if (EMPTY_GENERA.has(genus) || !(isSameGenus || NARROW_CLASS.test(semanticClass))) return false;
  if (!set)
    return isSameGenus || EVERYDAY_CLASS.test(semanticClass) || countMentions(term, text) > 0;
  const contextStems = getContentStems(set.contextWords.join(' '));
  return (
    set.minSchoolYear <= (text.schoolYear ?? Infinity) + MAX_SCHOOL_YEAR_GAP &&
    !set.id.startsWith('english') &&
    countShared(contextStems, text.stems) >= contextStems.size * MIN_CONTEXT_SHARE
  );
}

/** Returns glossed terms of the same broad kind as the query's: same genus first, then same topic. */
export function findGlossedAlternatives(query: GlossQuery, text: StudyText): GlossedTerm[] {
  const { term, meaning, wordClass, genus } = query;
  const semanticClass = wordClass === 'noun' ? getSemanticClass(genus ?? term) : null;
  const getScore = (other: GlossedTerm): number => {
    const stems = getContentStems(`${other.term} ${other.gloss}`);
    return (
      Number(other.genus === genus) * 3 +
      (countShared(stems, text.stems) / stems.size) * 3 -
      Math.abs(other.gloss.length - meaning.length) / LENGTH_SCALE +
      (wordClass === 'noun' ? 0 : getSeededFraction(term + other.term))
    );
  };
  return (getIndex(wordClass).get(semanticClass) ?? [])
    .filter((other) => isPlausible(other, query, text))
    .map((other) => ({ other, score: getScore(other) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_ALTERNATIVE_COUNT * 2)
    .map(({ other }) => other)
    .filter((other, index, all) => all.findIndex((first) => first.term === other.term) === index)
    .filter((other) => !isConfusable(query, other))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

export function writeGlossedContrast({ term, gloss }: GlossedTerm): string {
  return `“${capitalize(term)}” means ${gloss}.`;
}
