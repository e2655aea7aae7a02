import { countShared, getContentStems } from '../language/contentWords';
import { toSingular } from '../language/inflection';
import { memoize } from '../language/memoize';
import { getAncestors, getNounSynset, getSenses, type Synset } from '../language/wordNet';

const FREQUENT_SENSE_COUNT = 3;

/** Broad kinds of common noun, by WordNet lexicographer file number. */
const CLASSES_BY_FILE: Record<number, string> = {
  4: 'process',
  5: 'organism',
  6: 'artefact',
  7: 'attribute',
  8: 'body_part',
  9: 'idea',
  10: 'communication',
  11: 'process',
  13: 'food',
  14: 'group',
  15: 'location',
  17: 'location',
  18: 'person',
  19: 'process',
  20: 'organism',
  21: 'idea',
  22: 'process',
  23: 'attribute',
  24: 'attribute',
  25: 'attribute',
  26: 'idea',
  27: 'substance',
  28: 'time',
};

/** Returns the synsets of the common noun `noun`, most frequent first. */
const getCommonSynsets = memoize((noun): Synset[] =>
  getSenses(toSingular(noun), 'noun')
    .map(({ synsetOffset }) => getNounSynset(synsetOffset))
    .filter(({ isInstance }) => !isInstance),
);

const getAncestorOffsets = memoize((noun): ReadonlySet<number> => {
  const ancestors = getCommonSynsets(noun).slice(0, FREQUENT_SENSE_COUNT).flatMap(getAncestors);
  return new Set(ancestors.map(({ offset }) => offset));
});

/** Returns the broad kind of the most frequent sense of `noun`, or null for an unknown word. */
export const getSemanticClass = memoize((noun): string | null => {
  const lemma = toSingular(noun).toLowerCase();
  if (/^(person|people|someone|somebody)$/.test(lemma)) return 'person';
  if (/^(substance|material|chemical|matter|gas|liquid)$/.test(lemma)) return 'substance';
  if (/^(process|change|movement)$/.test(lemma)) return 'process';
  if (/^(animal|plant|organism)$/.test(lemma)) return 'organism';
  if (/^(amount|measure|number|ability)$/.test(lemma)) return 'attribute';
  const sense = getSenses(lemma, 'noun').find(
    ({ synsetOffset }) => !getNounSynset(synsetOffset).isInstance,
  );
  return sense ? (CLASSES_BY_FILE[sense.fileNumber] ?? null) : null;
});

/** Returns whether a frequent sense of `specific` is a kind of, or the same as, `general`. */
export function isKindOf(specific: string, general: string): boolean {
  return getCommonSynsets(general).some(({ offset }) => getAncestorOffsets(specific).has(offset));
}

/** Returns the dictionary sense of `noun` that shares most words with `description`, and how many. */
function findClosestSense(
  noun: string,
  description: string,
): { synset: Synset; overlapCount: number } | undefined {
  const nounStems = getContentStems(noun);
  const stems = new Set([...getContentStems(description)].filter((stem) => !nounStems.has(stem)));
  const senses = getCommonSynsets(noun).map((synset) => {
    const [definition = ''] = synset.gloss.split('; "');
    const relatedWords = getAncestors(synset)
      .slice(0, 2)
      .flatMap(({ words }) => words);
    return {
      synset,
      overlapCount: countShared(stems, getContentStems(`${definition} ${relatedWords.join(' ')}`)),
    };
  });
  const [closest] = senses.sort((first, second) => second.overlapCount - first.overlapCount);
  return senses.length === 1 || closest?.overlapCount ? closest : undefined;
}

/** Returns how many words `description` shares with a sense of `noun`, or null for an unknown noun. */
export function countDictionaryOverlap(noun: string, description: string): number | null {
  return getCommonSynsets(noun).length > 0
    ? (findClosestSense(noun, description)?.overlapCount ?? 0)
    : null;
}
