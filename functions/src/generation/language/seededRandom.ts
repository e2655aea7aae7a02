import { createHash } from 'node:crypto';

/** Returns a number in [0, 1) that depends only on `seed`. */
export function getSeededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE(0) / 2 ** 32;
}

/** Returns an integer in [0, `count`) that depends only on `seed`. */
export function getSeededIndex(seed: string, count: number): number {
  return Math.floor(getSeededFraction(seed) * count);
}

/** Returns `items` in an order that depends only on `seed` and the item count. */
export function shuffleSeeded<Item>(items: readonly Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, order: getSeededFraction(`${seed}:${index}`) }))
    .sort((first, second) => first.order - second.order)
    .map(({ item }) => item);
}
