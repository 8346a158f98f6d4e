import { openNodeDatabase } from '@/adapters/node/sqlite';
import type { SqlDatabase } from '@/lib/services/database';
import { BACKUP_V1_TEXT, connectToUserDatabaseV1 } from '@/test/fixtures/formats';
import { createEntry, createSense } from '@/test/fixtures/sample-entries';
import { PERFECT_QUIZ } from '@/test/fixtures/study';
import { createTranslationRecord } from '@/test/fixtures/translation-record';

import { claimAchievements } from './achievements';
import { BACKUP_TABLES, parseBackup } from './backup/format';
import { importBackup } from './backup/transfer';
import { toggleBookmark } from './bookmarks';
import { toggleFavourite } from './favourites';
import { clearHistory, recordLookup } from './history';
import { MIGRATIONS } from './migrations';
import { restoreRows } from './rows';
import { writeSettings } from './settings';
import { recordAnswer, type AnswerRecord } from './study-records';
import { prepareUserDatabase, type Transaction } from './user-database';
import { deleteUserWord, saveUserWord } from './user-words';

const NOW = new Date('2027-01-10T03:00:00.000Z');
const USER_WORD_ID = 'user-0a1b2c3d4e5f60718293a4b5c6d7e8f9';
const WORD = { entryId: '96', japaneseWord: null };
const WORD_INPUT = { tl: 'kapehan', ja: '喫茶店', reading: '', pos: null, categoryId: null };
const LAST_ANSWER: AnswerRecord = {
  game: 'quiz',
  answer: { entry: createEntry('báhay', createSense('家', 'いえ')), isCorrect: true },
  dailyGoal: 1,
  result: PERFECT_QUIZ,
};
const DELETED_ROWS = ['97', '98'].map((entryId) => ({
  table: 'favourites',
  rows: [{ entry_id: entryId, added_at: NOW.toISOString() }],
}));
/** The released backup with other ids and dates, so that it adds rows to the released database. */
const BACKUP = parseBackup(BACKUP_V1_TEXT.replace(/"95"/g, '"99"').replace(/2027-/g, '2028-'));

/** Wraps `connection` so that the statement after the next `count` ones fails, once `failAfter` is called. */
function injectFailure(connection: SqlDatabase) {
  let remainingCount = Infinity;
  async function runUnlessFailing<Result>(runStatement: () => Promise<Result>) {
    if (remainingCount-- === 0) throw new Error('disk I/O error');
    return runStatement();
  }
  const failingConnection: SqlDatabase = {
    ...connection,
    queryRows: (sql, parameters) => runUnlessFailing(() => connection.queryRows(sql, parameters)),
    runStatement: (sql, parameters) => runUnlessFailing(() => connection.runStatement(sql, parameters)),
    executeScript: (sql) => runUnlessFailing(() => connection.executeScript(sql)),
  };
  return { failingConnection, failAfter: (count: number) => void (remainingCount = count) };
}

function readTables(connection: SqlDatabase) {
  return Promise.all(
    [...BACKUP_TABLES, 'settings'].map((table) => connection.queryRows(`SELECT * FROM ${table}`)),
  );
}

test.each<[string, (transaction: Transaction) => Promise<unknown>]>([
  ['a lookup', (transaction) => recordLookup(transaction, WORD, NOW)],
  ['clearing the history', clearHistory],
  ['a favourite', (transaction) => toggleFavourite(transaction, WORD, NOW)],
  ['a bookmark', (transaction) => toggleBookmark(transaction, createTranslationRecord(), NOW)],
  ['a word edit', (transaction) => saveUserWord(transaction, USER_WORD_ID, WORD_INPUT, NOW)],
  ['a word deletion', (transaction) => deleteUserWord(transaction, USER_WORD_ID)],
  ['an undo', (transaction) => restoreRows(transaction, DELETED_ROWS)],
  ['the last answer of a quiz', (transaction) => recordAnswer(transaction, LAST_ANSWER, NOW)],
  [
    'a flashcard grade',
    (transaction) => recordAnswer(transaction, { ...LAST_ANSWER, game: 'flashcards', grade: 'good' }, NOW),
  ],
  ['claiming achievements', (transaction) => claimAchievements(transaction, 1, new Date(2027, 0, 8, 12))],
  ['a settings change', (transaction) => writeSettings(transaction, { dailyGoal: 30, theme: 'light' })],
  ['a backup import', (transaction) => importBackup(transaction, BACKUP, NOW)],
])('%s changes nothing until an attempt in which no statement fails', async (_name, write) => {
  const connection = await connectToUserDatabaseV1();
  const { failingConnection, failAfter } = injectFailure(connection);
  const database = await prepareUserDatabase(failingConnection);
  const initialTables = await readTables(connection);

  // Each attempt fails one statement later, from BEGIN to COMMIT.
  for (let statementCount = 0; ; statementCount++) {
    failAfter(statementCount);
    const [attempt] = await Promise.allSettled([database.runTransaction(write)]);
    if (attempt.status === 'fulfilled') break;
    expect(attempt.reason.message).toBe('disk I/O error');
    expect(await readTables(connection)).toEqual(initialTables);
  }
  expect(await readTables(connection)).not.toEqual(initialTables);
});

describe('a first launch on a disk that fills up midway', () => {
  let connection: SqlDatabase;

  beforeEach(async () => {
    connection = openNodeDatabase();
    await connection.executeScript('PRAGMA max_page_count = 8');
    await expect(prepareUserDatabase(connection)).rejects.toThrow('full');
  });

  test('creates no table', async () => {
    expect(await connection.queryRows('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  test('is completed by the next launch', async () => {
    await connection.executeScript('PRAGMA max_page_count = 1000');
    const database = await prepareUserDatabase(connection);
    expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  });
});
