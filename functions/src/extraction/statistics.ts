export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Returns the value at `quantile` (0 to 1) of `values`, or 0 when there are none. */
export function getQuantile(values: readonly number[], quantile: number): number {
  return new Float64Array(values).sort()[Math.round((values.length - 1) * quantile)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 when there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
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
