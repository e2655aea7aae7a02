const MAX_ENTRY_COUNT = 50_000;

/** Caches `compute` by its argument. The cache empties when full, so memory stays bounded. */
export function memoize<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined || cache.has(key)) return cached as Value;
    if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
