import type { Entry } from '@/lib/dictionary/entry';
import { isFamilySafe } from '@/lib/dictionary/family-safe';
import type { StudyEntryFilter } from '@/lib/dictionary/types';
import { attachEntries, findSense } from '@/lib/dictionary/word-reference';
import { sortByScore } from '@/lib/sort-by-score';
import { listFavourites } from '@/lib/storage/favourites';
import { listUserEntries } from '@/lib/storage/user-words';

import type { StudyContext } from './context';
import { findCategoryId } from './sources';

/** The family-safe words of one study source. Games ask about the first sense of each. */
export interface WordPool {
  /** Lists the user's own words, then the dictionary's in frequency order. */
  listEntries(filter: Omit<StudyEntryFilter, 'categoryId'>): Promise<Entry[]>;
  /** Returns the first `limit` of `entryIds` that are in the pool; without `limit`, all of them. */
  filterIds(entryIds: readonly string[], limit?: number): Promise<string[]>;
  /** Returns the entries of ids that `filterIds` has kept, in their order. */
  getEntries(entryIds: readonly string[]): Promise<Entry[]>;
}

/** A favourite saved from JA→TL is studied by that Japanese word, which the entry's example may not show. */
function moveSenseFirst(entry: Entry, japaneseWord: string | null): Entry {
  const sense = findSense(entry, japaneseWord);
  if (sense === entry.senses[0]) return entry;
  return { ...entry, senses: [sense, ...entry.senses.filter((other) => other !== sense)], example: null };
}

function createListPool(entries: readonly Entry[]): WordPool {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return {
    async listEntries({ pos, excludedIds, limit }) {
      return entries
        .filter((entry) => !excludedIds?.has(entry.id) && (!pos || entry.pos === pos))
        .slice(0, limit);
    },
    filterIds: async (entryIds, limit) =>
      entryIds.filter((entryId) => entriesById.has(entryId)).slice(0, limit),
    getEntries: async (entryIds) => entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []),
  };
}

function createDictionaryPool({ dictionary, source }: StudyContext, userEntries: readonly Entry[]): WordPool {
  const categoryId = findCategoryId(source);
  const userPool = createListPool(
    userEntries.filter((entry) => !categoryId || entry.categoryId === categoryId),
  );
  return {
    async listEntries(filter) {
      const builtInEntries = await dictionary.getStudyEntries({ ...filter, categoryId });
      return [...(await userPool.listEntries(filter)), ...builtInEntries].slice(0, filter.limit);
    },
    async filterIds(entryIds, limit) {
      const builtInIds = await dictionary.filterFamilySafeIds(entryIds, { categoryId, limit });
      const poolIds = new Set([...builtInIds, ...(await userPool.filterIds(entryIds))]);
      return entryIds.filter((entryId) => poolIds.has(entryId)).slice(0, limit);
    },
    async getEntries(entryIds) {
      const records = await attachEntries(
        dictionary,
        userEntries,
        entryIds.map((entryId) => ({ entryId })),
      );
      // An entry whose id was replaced keeps the stored id, so that its card is the one that is updated.
      return records.map(({ entry, entryId }) => ({ ...entry, id: entryId }));
    },
  };
}

export async function openWordPool(context: StudyContext): Promise<WordPool> {
  const { dictionary, database, source } = context;
  const userEntries = await listUserEntries(database);
  if (source === 'mine') return createListPool(userEntries);
  if (source !== 'favourites') return createDictionaryPool(context, userEntries);
  const favourites = await attachEntries(dictionary, userEntries, await listFavourites(database));
  const entries = favourites.map(({ entry, japaneseWord }) => moveSenseFirst(entry, japaneseWord));
  return createListPool(sortByScore(entries.filter(isFamilySafe), (entry) => entry.frequencyBand));
}
