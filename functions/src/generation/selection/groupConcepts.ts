import { getTermKey } from '../language/contentWords';
import type { Candidate } from '../types';

/** Mastery needs this many first attempts in a concept. */
const MIN_GROUP_SIZE = 5;

function getConceptKey(concept: string): string {
  return getTermKey(concept.replace('&', 'and'));
}

function getTags({ concept, broaderConcepts = [] }: Candidate): string[] {
  return [concept, ...broaderConcepts];
}

/**
 * Returns the concept tag of each of `candidates`. The most specific tag that enough questions can
 * share takes them first; the rest join a tag in use, or keep the widest that fits them. A tag of
 * `existingConcepts` always counts as in use, and keeps its spelling.
 */
export function groupConcepts(
  candidates: readonly Candidate[],
  existingConcepts: readonly string[],
): string[] {
  const spellings = new Map<string, string>();
  for (const tag of [...existingConcepts, ...candidates.flatMap(getTags)]) {
    if (!spellings.has(getConceptKey(tag))) spellings.set(getConceptKey(tag), tag);
  }
  const keyLists = candidates.map((candidate) => getTags(candidate).map(getConceptKey));
  const assignedKeys: (string | undefined)[] = candidates.map(() => undefined);
  const findFreeIndexes = (key: string): number[] =>
    keyLists.flatMap((keys, index) => (!assignedKeys[index] && keys.includes(key) ? [index] : []));
  const countFitting = (key: string): number =>
    keyLists.filter((keys) => keys.includes(key)).length;
  const existingKeys = new Set(existingConcepts.map(getConceptKey));
  const narrowestFirst = [...new Set(keyLists.flat())].sort(
    (first, second) => countFitting(first) - countFitting(second),
  );

  const assign = (key: string): void =>
    findFreeIndexes(key).forEach((index) => (assignedKeys[index] = key));
  const isNeedlessSplit = (key: string): boolean => {
    const indexes = findFreeIndexes(key);
    const widestKey = keyLists[indexes[0] ?? 0]?.at(-1) ?? key;
    const widestIndexes = findFreeIndexes(widestKey);
    const remainingCount = widestIndexes.filter((index) => !indexes.includes(index)).length;
    const isFacetOfAll = remainingCount === 0 && key !== widestKey && key.startsWith(widestKey);
    return isFacetOfAll || (remainingCount > 0 && remainingCount < MIN_GROUP_SIZE);
  };

  narrowestFirst.filter((key) => existingKeys.has(key)).forEach(assign);
  for (const key of narrowestFirst) {
    if (findFreeIndexes(key).length >= MIN_GROUP_SIZE && !isNeedlessSplit(key)) assign(key);
  }
  for (const key of narrowestFirst.toReversed()) {
    if (findFreeIndexes(key).length >= 2 || assignedKeys.includes(key)) assign(key);
  }
  return candidates.map(
    ({ concept }, index) =>
      spellings.get(assignedKeys[index] ?? keyLists[index]?.at(-1) ?? '') ?? concept,
  );
}
