import type { Entry } from '../entry';

/** The most matches that one search returns, and so the most that a prefix lookup has to rank. */
export const MAXIMUM_MATCH_COUNT = 50;

export interface SenseReference {
  entry: Entry;
  senseIndex: number;
}

/**
 * What search needs from storage. Entries and Japanese words are each numbered by rank, best first,
 * so ordering results needs no more than sorting numbers. Keys come from `createKey`.
 */
export interface SearchStore {
  /** Maps each key that exists to its ranks, ascending. */
  findRanks(keys: readonly string[]): Promise<Map<string, number[]>>;
  /** Returns the lowest `MAXIMUM_MATCH_COUNT` ranks of the keys that start with `prefix`, ascending. */
  findRanksByPrefix(prefix: string): Promise<number[]>;
  loadEntries(entryRanks: readonly number[]): Promise<Map<number, Entry>>;
  /** Maps the rank of each Japanese word to the senses that have it, best first. */
  loadWords(wordRanks: readonly number[]): Promise<Map<number, SenseReference[]>>;
}

export function selectBestRanks(ranks: Iterable<number>): number[] {
  return [...new Set(ranks)].sort((first, second) => first - second).slice(0, MAXIMUM_MATCH_COUNT);
}

/** Returns the values of `keys` in that order, skipping absent keys. */
export function getValues<Key, Value>(map: ReadonlyMap<Key, Value>, keys: readonly Key[]): Value[] {
  return keys.map((key) => map.get(key)).filter((value) => value !== undefined);
}
