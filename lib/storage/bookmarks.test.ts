import type { TranslationRecord } from '@/lib/translation/result';
import { createTestUserDatabase } from '@/test/fakes/user-database';
import { createTranslationRecord } from '@/test/fixtures/translation-record';

import { findBookmark, findBookmarkId, listBookmarks, PREVIEW_LENGTH, toggleBookmark } from './bookmarks';
import type { UserDatabase } from './user-database';

let database: UserDatabase;

beforeEach(async () => {
  database = await createTestUserDatabase();
});

async function toggleRecord(record: TranslationRecord, instant = '2027-01-10T00:00:00.000Z') {
  await database.runTransaction((transaction) => toggleBookmark(transaction, record, new Date(instant)));
  return (await findBookmarkId(database, record)) ?? '';
}

test('a bookmark reopens with every field', async () => {
  const record = createTranslationRecord({
    sourceText: "'); DROP TABLE bookmarks; -- 😀",
    origin: 'file',
    fileName: 'a.pdf',
  });
  expect(await findBookmark(database, await toggleRecord(record))).toMatchObject(record);
});

test('toggling twice removes the bookmark', async () => {
  await toggleRecord(createTranslationRecord());
  await toggleRecord(createTranslationRecord());
  expect(await listBookmarks(database)).toEqual([]);
});

test('the newest bookmark is listed first', async () => {
  await toggleRecord(createTranslationRecord({ text: 'newer' }), '2027-01-10T00:00:00Z');
  await toggleRecord(createTranslationRecord({ text: 'older' }), '2027-01-09T00:00:00Z');
  expect((await listBookmarks(database)).map(({ text }) => text)).toEqual(['newer', 'older']);
});

test('the list holds only the beginning of a long text', async () => {
  await toggleRecord(createTranslationRecord({ text: 'あ'.repeat(50_000) }));
  expect((await listBookmarks(database))[0]?.text).toHaveLength(PREVIEW_LENGTH);
});

test('a bookmark with unreadable details keeps its texts', async () => {
  const bookmarkId = await toggleRecord(createTranslationRecord());
  await database.runTransaction((transaction) =>
    transaction.runStatement("UPDATE bookmarks SET sentences = '[1'"),
  );
  expect(await findBookmark(database, bookmarkId)).toMatchObject({ text: '頭が痛いです。', sentences: [] });
});
