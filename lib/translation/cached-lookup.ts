import { LruMap } from 'toad-cache';

/** Returns the values of those `keys` that exist. */
export type BatchLookup<Value> = (keys: readonly string[]) => Promise<ReadonlyMap<string, Value>>;

/** Holds the vocabulary of a long document in a few megabytes. */
const MAX_CACHED_KEY_COUNT = 5000;

/**
 * Keeps the most recently used values of `findValues`, so that a frequent word is read and decoded once.
 * A key with no value is not kept, so the cache holds nothing of a user's text but words of the pack.
 */
export function createCachedLookup<Value>(findValues: BatchLookup<Value>): BatchLookup<Value> {
  const cache = new LruMap<Value>(MAX_CACHED_KEY_COUNT);
  return async (keys) => {
    const values = new Map<string, Value>();
    const uncachedKeys: string[] = [];
    for (const key of new Set(keys)) {
      const value = cache.get(key);
      if (value === undefined) uncachedKeys.push(key);
      else values.set(key, value);
    }
    for (const [key, value] of await findValues(uncachedKeys)) {
      cache.set(key, value);
      values.set(key, value);
    }
    return values;
  };
}
