/** Above the 5,000 category names that one month can hold. */
const MAX_CACHE_SIZE = 10_000;

/** Caches `compute` per key. The cache is emptied when it is full. */
export function memoizeByKey<Result extends object>(
  compute: (key: string) => Result,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return key => {
    let result = cache.get(key);
    if (!result) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}
