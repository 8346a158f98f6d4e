import type { Entry } from '../entry';
import { buildSearchIndex } from './search-index';
import { selectBestRanks, type SearchStore } from './store';

/** Indexes a short list, such as the user's own words. A prefix lookup scans every key. */
export function createMemoryStore(unorderedEntries: readonly Entry[]): SearchStore {
  const { entries, words, ranksByKey } = buildSearchIndex(unorderedEntries);
  const keys = [...ranksByKey.keys()];
  return {
    findRanks: async (requestedKeys) => createMap(requestedKeys, (key) => ranksByKey.get(key)),
    findRanksByPrefix: async (prefix) =>
      selectBestRanks(
        keys.filter((key) => key.startsWith(prefix)).flatMap((key) => ranksByKey.get(key) ?? []),
      ),
    loadEntries: async (ranks) => createMap(ranks, (rank) => entries[rank]),
    loadWords: async (ranks) => createMap(ranks, (rank) => words[rank]),
  };
}

function createMap<Key, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value | undefined,
): Map<Key, Value> {
  const map = new Map<Key, Value>();
  for (const key of keys) {
    const value = getValue(key);
    if (value !== undefined) map.set(key, value);
  }
  return map;
}
