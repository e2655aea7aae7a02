import { shuffleSeeded } from '../language/seededRandom';

const MAX_COUNT = 3;

/**
 * Returns up to three of `entries` as sources of distractors, lowest `getDistance` first. Ties are
 * broken by `seed`, and each chosen entry `isCompatible` with those chosen before it.
 */
export function selectNeighbours<Entry>(
  entries: readonly Entry[],
  seed: string,
  getDistance: (entry: Entry) => number,
  isCompatible: (entry: Entry, chosen: readonly Entry[]) => boolean,
): Entry[] {
  const ranked = shuffleSeeded(entries, seed)
    .map((entry) => ({ entry, distance: getDistance(entry) }))
    .sort((first, second) => first.distance - second.distance);
  const chosen: Entry[] = [];
  for (const { entry } of ranked) {
    if (chosen.length === MAX_COUNT) break;
    if (isCompatible(entry, chosen)) chosen.push(entry);
  }
  return chosen;
}
