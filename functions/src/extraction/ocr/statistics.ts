export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the first item with the lowest finite cost. An infinite cost excludes an item. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      best = item;
      bestCost = cost;
    }
  }
  return best;
}
