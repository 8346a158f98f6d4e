import type { Entry } from '@/lib/dictionary/entry';
import { convertToEntry, type UserWord, type UserWordInput } from '@/lib/dictionary/user-word';
import { CodedError } from '@/lib/errors';

import { deleteRows, RANDOM_ID_SQL, type DeletedRows } from './rows';
import type { SqlReader, Transaction } from './user-database';

/** Tables whose `entry_id` rows are deleted with a user word. */
const DEPENDENT_TABLES = ['favourites', 'history', 'cards', 'word_answers'];

/** Lists the user's words, newest first. */
export function listUserWords(database: SqlReader): Promise<UserWord[]> {
  return database.queryRows<UserWord>(
    `SELECT id, tl, ja, coalesce(reading, '') AS reading, pos, category_id AS categoryId, created_at AS createdAt
     FROM user_words ORDER BY created_at DESC, rowid DESC`,
  );
}

export async function listUserEntries(database: SqlReader): Promise<Entry[]> {
  return (await listUserWords(database)).map(convertToEntry);
}

export async function findUserWord(database: SqlReader, wordId: string): Promise<UserWord | null> {
  return (await listUserWords(database)).find((word) => word.id === wordId) ?? null;
}

/** Inserts a word, or updates the one with `wordId`, and returns its id. */
export async function saveUserWord(
  transaction: Transaction,
  wordId: string | null,
  input: UserWordInput,
  now: Date,
): Promise<string> {
  const [savedRow] = await transaction.queryRows<{ id: string }>(
    `INSERT INTO user_words (id, tl, ja, reading, pos, category_id, created_at, updated_at)
     VALUES (coalesce(?1, 'user-' || ${RANDOM_ID_SQL}), ?2, ?3, ?4, ?5, ?6, ?7, ?7)
     ON CONFLICT (id) DO UPDATE SET tl = ?2, ja = ?3, reading = ?4, pos = ?5, category_id = ?6, updated_at = ?7
     RETURNING id`,
    [wordId, input.tl, input.ja, input.reading || null, input.pos, input.categoryId, now.toISOString()],
  );
  if (!savedRow) throw new CodedError('write_failed', `Saving wordId ${wordId} returned no row`);
  return savedRow.id;
}

export async function deleteUserWord(transaction: Transaction, wordId: string): Promise<DeletedRows[]> {
  const deletions = [await deleteRows(transaction, 'user_words', 'id', wordId)];
  for (const table of DEPENDENT_TABLES)
    deletions.push(await deleteRows(transaction, table, 'entry_id', wordId));
  return deletions;
}
