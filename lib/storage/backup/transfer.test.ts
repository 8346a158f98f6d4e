import { createTestUserDatabase } from '@/test/fakes/user-database';
import { BACKUP_V1_TEXT, openUserDatabaseV1 } from '@/test/fixtures/formats';

import { recordLookup } from '../history';
import type { Row } from '../rows';
import { readStoredSettings, writeSettings } from '../settings';
import type { Transaction, UserDatabase } from '../user-database';
import { BACKUP_TABLES, parseBackup, ROW_SCHEMAS } from './format';
import { countRows, exportBackup, importBackup } from './transfer';

const NOW = new Date('2027-01-10T03:00:00.000Z');
const LATER = '2027-01-10T00:00:00.000Z';
const EARLIER = '2027-01-01T00:00:00.000Z';

async function exportText(database: UserDatabase) {
  return (await database.runTransaction((transaction) => exportBackup(transaction, NOW))).text;
}

function importText(database: UserDatabase, fileText = BACKUP_V1_TEXT) {
  return database.runTransaction((transaction) => importBackup(transaction, parseBackup(fileText), NOW));
}

async function listTables(database: UserDatabase) {
  const rows = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'settings'",
  );
  return rows.map(({ name }) => name);
}

/** Reads by the database's own schema, so that it does not share a mistake with the backup code. */
async function readAllRecords(database: UserDatabase) {
  const records: Record<string, Row[]> = {};
  for (const table of await listTables(database))
    records[table] = await database.queryRows(`SELECT * FROM ${table}`);
  return records;
}

test('the backup covers every table and column of user.db', async () => {
  const database = await createTestUserDatabase();
  const columnsByTable: Record<string, string[]> = {};
  for (const table of await listTables(database)) {
    const columns = await database.queryRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
      table,
    ]);
    columnsByTable[table] = columns.map(({ name }) => name).sort();
  }
  const coveredColumns = BACKUP_TABLES.map((table) => [table, Object.keys(ROW_SCHEMAS[table].shape).sort()]);
  expect(Object.fromEntries(coveredColumns)).toEqual(columnsByTable);
});

test('a backup of every record type restores to an equal state on a fresh install', async () => {
  const [original, restored] = [await openUserDatabaseV1(), await createTestUserDatabase()];
  await importText(restored, await exportText(original));
  const records = await readAllRecords(original);
  expect(Object.values(records)).not.toContainEqual([]);
  expect(await readAllRecords(restored)).toEqual(records);
});

test('a version-1 backup file restores its records', async () => {
  const database = await createTestUserDatabase();
  await importText(database);
  expect(await readAllRecords(database)).toEqual(await readAllRecords(await openUserDatabaseV1()));
});

test('a backup carries the settings, but not the purchase or the first run', async () => {
  const { settings } = JSON.parse(await exportText(await openUserDatabaseV1()));
  expect(settings).toEqual(JSON.parse(BACKUP_V1_TEXT).settings);
});

test('an import applies the settings and keeps the purchase', async () => {
  const database = await createTestUserDatabase();
  await database.runTransaction((transaction) =>
    writeSettings(transaction, { adsRemoved: true, dailyGoal: 30 }),
  );
  await importText(database);
  expect(await readStoredSettings(database)).toMatchObject({ adsRemoved: true, dailyGoal: 5 });
});

test('importing twice adds no duplicate', async () => {
  const database = await createTestUserDatabase();
  await importText(database);
  const records = await readAllRecords(database);
  await importText(database);
  expect(await readAllRecords(database)).toEqual(records);
});

test('an import adds to the records on the phone, over several statements', async () => {
  const [source, database] = [await createTestUserDatabase(), await openUserDatabaseV1()];
  await source.runTransaction(async (transaction) => {
    for (let index = 0; index < 250; index++)
      await recordLookup(transaction, { entryId: `entry-${index}`, japaneseWord: null }, NOW);
  });
  await importText(database, await exportText(source));
  expect(await countRows(database, 'history')).toBe(252);
});

test.each([
  ['user_words', `ja = '喫茶店', updated_at = '${LATER}'`, { ja: '喫茶店' }],
  ['user_words', `ja = '喫茶店', updated_at = '${EARLIER}'`, { ja: 'カフェ' }],
  ['cards', `reps = 9, reviewed_at = '${LATER}'`, { reps: 9 }],
  ['cards', `reps = 9, reviewed_at = '${EARLIER}'`, { reps: 2 }],
  ['word_answers', `is_correct = 1, answered_at = '${LATER}'`, { is_correct: 1 }],
  ['word_answers', `is_correct = 1, answered_at = '${EARLIER}'`, { is_correct: 0 }],
  ['daily_activity', 'words_studied = 20', { words_studied: 20 }],
  ['daily_activity', 'words_studied = 3, goal_met = 0', { words_studied: 11, goal_met: 1 }],
  ['badges', `earned_at = '${EARLIER}'`, { earned_at: EARLIER }],
  ['badges', `earned_at = '${LATER}'`, { earned_at: '2027-01-08T02:00:00.000Z' }],
])('merging %s into a stored row with %s gives %j', async (table, assignments, expected) => {
  const database = await openUserDatabaseV1();
  await database.runTransaction((transaction) =>
    transaction.runStatement(`UPDATE ${table} SET ${assignments}`),
  );
  await importText(database);
  expect((await readAllRecords(database))[table]?.at(-1)).toMatchObject(expected);
});

test.each([...BACKUP_TABLES, 'settings'])('an import interrupted at %s changes nothing', async (table) => {
  const database = await createTestUserDatabase();
  const initialText = await exportText(database);
  const interruptAtTable = (transaction: Transaction): Transaction => ({
    ...transaction,
    async runStatement(sql, parameters) {
      await transaction.runStatement(sql, parameters);
      if (sql.includes(`INTO ${table} `)) throw new Error('database or disk is full');
    },
  });
  await expect(
    database.runTransaction((transaction) =>
      importBackup(interruptAtTable(transaction), parseBackup(BACKUP_V1_TEXT), NOW),
    ),
  ).rejects.toThrow('disk is full');
  expect(await exportText(database)).toBe(initialText);
});
