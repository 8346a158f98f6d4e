import { createTestUserDatabase } from '@/test/fakes/user-database';

import { countLookups, listHistory, recordLookup } from './history';

async function createHistory(entryIds: string[]) {
  const database = await createTestUserDatabase();
  await database.runTransaction(async (transaction) => {
    for (const [index, entryId] of entryIds.entries()) {
      await recordLookup(transaction, { entryId, japaneseWord: null }, new Date(index * 1000));
    }
  });
  return database;
}

it('stores every lookup', async () => {
  expect(await countLookups(await createHistory(['1', '2', '1']))).toBe(3);
});

it('lists each entry once, by its latest view', async () => {
  const items = await listHistory(await createHistory(['1', '2', '3', '1', '1']), 2);
  expect(items.map((item) => item.entryId)).toEqual(['1', '3']);
});
