import type { Direction } from '@/lib/language';

import type { Entry, Sense } from './entry';
import type { Dictionary, SearchMatch } from './types';

/** Identifies what a Word Detail screen shows: an entry, led by `japaneseWord` in JA→TL. */
export interface WordReference {
  entryId: string;
  japaneseWord: string | null;
}

export function getMatchReference(match: SearchMatch, direction: Direction): WordReference {
  const japaneseWord = direction === 'ja-tl' ? (match.entry.senses[match.senseIndex]?.ja ?? null) : null;
  return { entryId: match.entry.id, japaneseWord };
}

/** Returns the sense spelt `japaneseWord`, or the first one when a correction has removed it. */
export function findSense(entry: Entry, japaneseWord: string | null): Sense {
  return entry.senses.find((sense) => sense.ja === japaneseWord) ?? entry.senses[0];
}

/** Adds its entry to each record, keeping the order. A record whose entry is gone is skipped. */
export async function attachEntries<StoredRecord extends { entryId: string }>(
  dictionary: Dictionary,
  userEntries: readonly Entry[],
  records: readonly StoredRecord[],
): Promise<(StoredRecord & { entry: Entry })[]> {
  const builtInEntries = await dictionary.getEntries(records.map((record) => record.entryId));
  const entriesById = new Map([...builtInEntries, ...userEntries].map((entry) => [entry.id, entry]));
  const results: (StoredRecord & { entry: Entry })[] = [];
  for (const record of records) {
    // A replaced id resolves to an entry with another id, so the map misses it.
    const entry = entriesById.get(record.entryId) ?? (await dictionary.getEntries([record.entryId]))[0];
    if (entry) results.push({ ...record, entry });
  }
  return results;
}
