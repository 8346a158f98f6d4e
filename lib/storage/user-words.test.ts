import { createTestUserDatabase } from '@/test/fakes/user-database';

import { addFavourite, listFavourites } from './favourites';
import { listHistory, recordLookup } from './history';
import { restoreRows } from './rows';
import { deleteUserWord, listUserWords, saveUserWord } from './user-words';

const NOW = new Date('2027-01-10T03:00:00Z');
const INPUT = { tl: 'kapehan', ja: 'カフェ', reading: '', pos: null, categoryId: null };

async function createDatabaseWithWord() {
  const database = await createTestUserDatabase();
  const entryId = await database.runTransaction(async (transaction) => {
    const wordId = await saveUserWord(transaction, null, INPUT, NOW);
    await addFavourite(transaction, { entryId: wordId, japaneseWord: null }, NOW);
    await recordLookup(transaction, { entryId: wordId, japaneseWord: null }, NOW);
    return wordId;
  });
  const readRecords = () =>
    Promise.all([listUserWords(database), listFavourites(database), listHistory(database, 10)]);
  return { database, entryId, readRecords };
}

it('keeps the id and creation time of an edited word', async () => {
  const { database, entryId } = await createDatabaseWithWord();
  await database.runTransaction((transaction) =>
    saveUserWord(transaction, entryId, { ...INPUT, ja: '喫茶店' }, new Date('2028-01-01')),
  );
  expect(await listUserWords(database)).toEqual([
    { ...INPUT, id: entryId, ja: '喫茶店', createdAt: NOW.toISOString() },
  ]);
});

it('stores SQL-like text as text', async () => {
  const database = await createTestUserDatabase();
  const tl = "'); DROP TABLE user_words; --";
  await database.runTransaction((transaction) => saveUserWord(transaction, null, { ...INPUT, tl }, NOW));
  expect(await listUserWords(database)).toMatchObject([{ tl }]);
});

it('deletes the favourite and history of a deleted word', async () => {
  const { database, entryId, readRecords } = await createDatabaseWithWord();
  await database.runTransaction((transaction) => deleteUserWord(transaction, entryId));
  expect(await readRecords()).toEqual([[], [], []]);
});

it('restores everything that a deletion removed', async () => {
  const { database, entryId, readRecords } = await createDatabaseWithWord();
  const expectedRecords = await readRecords();
  const deletedRows = await database.runTransaction((transaction) => deleteUserWord(transaction, entryId));
  await database.runTransaction((transaction) => restoreRows(transaction, deletedRows));
  expect(await readRecords()).toEqual(expectedRecords);
});
