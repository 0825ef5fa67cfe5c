/** Above the 5,000 categories that one month can hold. */
const MAX_CACHE_SIZE = 10_000;

/** Caches `compute` per name. The cache is emptied when it is full. */
export function memoizeByKey<Result extends object>(
  compute: (name: string) => Result,
): (name: string) => Result {
  const cache = new Map<string, Result>();
  return name => {
    let result = cache.get(name);
    if (!result) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      result = compute(name);
      cache.set(name, result);
    }
    return result;
  };
}
