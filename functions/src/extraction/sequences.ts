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
