const MAX_ENTRY_COUNT = 20_000;

/** Caches `compute` by its argument. The cache empties when full, so memory stays bounded. */
export function memoize<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    if (!cache.has(key)) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      cache.set(key, compute(key));
    }
    return cache.get(key) as Value;
  };
}
