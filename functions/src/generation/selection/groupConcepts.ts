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

  for (const minSize of [MIN_GROUP_SIZE, 2]) {
    for (const key of minSize === MIN_GROUP_SIZE ? narrowestFirst : narrowestFirst.toReversed()) {
      const indexes = findFreeIndexes(key);
      const isInUse = existingKeys.has(key) || assignedKeys.includes(key);
      if (indexes.length >= minSize || isInUse)
        indexes.forEach((index) => (assignedKeys[index] = key));
    }
  }
  return candidates.map(
    ({ concept }, index) => spellings.get(assignedKeys[index] ?? '') ?? concept,
  );
}
