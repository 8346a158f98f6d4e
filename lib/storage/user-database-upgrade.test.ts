import { createTestUserDatabase } from '@/test/fakes/user-database';
import { openUserDatabaseV1 } from '@/test/fixtures/formats';

import { listBookmarks } from './bookmarks';
import { listMetDates } from './daily-activity';
import { listFavourites } from './favourites';
import { readStoredSettings } from './settings';
import type { SqlReader } from './user-database';
import { listUserWords } from './user-words';

function describeSchema(database: SqlReader) {
  return database.queryRows(
    `SELECT item.type, item.name, field.name AS field, field.type AS fieldType, field.pk
     FROM sqlite_schema AS item LEFT JOIN pragma_table_info(item.name) AS field ORDER BY 2, 3`,
  );
}

test('a version-1 database migrates to the schema of a fresh install', async () => {
  expect(await describeSchema(await openUserDatabaseV1())).toEqual(
    await describeSchema(await createTestUserDatabase()),
  );
});

test.each([
  ['settings', readStoredSettings, { adsRemoved: true, reminderTime: '07:30' }],
  ['words', listUserWords, [{ ja: 'カフェ', categoryId: 'food' }]],
  ['favourites', listFavourites, [{ entryId: '95' }]],
  ['bookmarks', listBookmarks, [{ sourceText: 'Salamat po.', fileName: 'liham.txt' }]],
  ['streak dates', listMetDates, ['2027-01-09']],
])('a version-1 database keeps its %s', async (_name, readRecords, expected) => {
  expect(await readRecords(await openUserDatabaseV1())).toMatchObject(expected);
});
