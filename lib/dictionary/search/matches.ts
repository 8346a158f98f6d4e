import type { Entry, Sense } from '../entry';
import type { Derivation, MatchType, SearchMatch } from '../types';
import type { SenseReference } from './store';

export function createEntryMatch(
  entry: Entry,
  matchType: MatchType,
  derivation: Derivation | null = null,
): SearchMatch {
  return { entry, senseIndex: 0, synonyms: [], matchType, derivation };
}

/** Returns the row of one Japanese word, or no row when `senses` is empty. */
export function createWordMatches(
  senses: readonly SenseReference[],
  matchType: MatchType,
  derivation: Derivation | null = null,
): SearchMatch[] {
  const [best, ...others] = senses;
  if (!best) return [];
  const synonyms = others.map(({ entry }) => entry);
  return [{ entry: best.entry, senseIndex: best.senseIndex, synonyms, matchType, derivation }];
}

export function getSense({ entry, senseIndex }: SenseReference): Sense {
  return entry.senses[senseIndex] ?? entry.senses[0];
}

/** A later sense is rarer than the frequency band of its entry says. */
export function getSenseBand({ entry, senseIndex }: SenseReference): number {
  return entry.frequencyBand + Math.min(senseIndex, 2);
}

/** Keeps the first, and so the best, match of each row. */
export function removeDuplicateMatches(matches: readonly SearchMatch[]): SearchMatch[] {
  const matchesByRow = new Map<string, SearchMatch>();
  for (const match of matches) {
    const row = `${match.entry.id} ${match.senseIndex}`;
    if (!matchesByRow.has(row)) matchesByRow.set(row, match);
  }
  return [...matchesByRow.values()];
}
