export type NonEmptyArray<Item> = [Item, ...Item[]];

export function getLast<Item>(items: NonEmptyArray<Item>): Item {
  return items.at(-1) ?? items[0];
}

/** Splits `items` into consecutive runs. A run ends before each item that `startsRun` accepts. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  startsRun: (item: Item, run: NonEmptyArray<Item>, index: number) => boolean,
): NonEmptyArray<Item>[] {
  const runs: NonEmptyArray<Item>[] = [];
  items.forEach((item, index) => {
    const run = runs.at(-1);
    if (run && !startsRun(item, run, index)) run.push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Returns each item after the first, paired with its predecessor. */
export function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items.toSorted((first, second) => getKey(first) - getKey(second));
}

/** Returns the value at `quantile` (0 to 1) of `values`, or 0 when there are none. */
export function getQuantile(values: readonly number[], quantile: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * quantile)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 when there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
