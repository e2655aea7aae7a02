/** Returns how often each of `values` occurs, in order of first occurrence. */
export function countOccurrences<Value>(values: readonly Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Returns the value that occurs most often in `values`, the earliest when several tie. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  return [...countOccurrences(values)].sort((first, second) => second[1] - first[1])[0]?.[0];
}
