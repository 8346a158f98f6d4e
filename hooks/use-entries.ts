import type { UseQueryResult } from '@tanstack/react-query';

import type { Entry } from '@/lib/dictionary/entry';
import { loadWordDetails, type WordDetails } from '@/lib/dictionary/word-details';
import { attachEntries, type WordReference } from '@/lib/dictionary/word-reference';
import type { SqlReader } from '@/lib/storage/user-database';
import { listUserEntries } from '@/lib/storage/user-words';

import { useAppData } from './use-app-data';
import { useUserQuery } from './use-user-data';

/** Reads records that refer to entries, and adds each one's built-in or user entry. */
export function useRecordsWithEntries<StoredRecord extends { entryId: string }>(
  key: readonly unknown[],
  listRecords: (database: SqlReader) => Promise<StoredRecord[]>,
): UseQueryResult<(StoredRecord & { entry: Entry })[]> {
  const { dictionary } = useAppData();
  return useUserQuery(
    key,
    async (database) =>
      attachEntries(dictionary, await listUserEntries(database), await listRecords(database)),
    { keepsPreviousData: true },
  );
}

export function useUserEntries(): UseQueryResult<Entry[]> {
  return useUserQuery(['user-entries'], listUserEntries);
}

export function useWordDetails(word: WordReference): UseQueryResult<WordDetails | null> {
  const { dictionary } = useAppData();
  return useUserQuery(['word-details', word], async (database) =>
    loadWordDetails(dictionary, await listUserEntries(database), word),
  );
}
