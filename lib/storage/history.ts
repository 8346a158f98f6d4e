import type { WordReference } from '@/lib/dictionary/word-reference';

import { awardBadges } from './badges';
import { deleteRows, queryNumber, type DeletedRows } from './rows';
import type { SqlReader, Transaction } from './user-database';

export interface HistoryItem extends WordReference {
  viewedAt: string;
}

export async function recordLookup(transaction: Transaction, word: WordReference, now: Date): Promise<void> {
  await transaction.runStatement(
    'INSERT OR REPLACE INTO history (entry_id, japanese_word, viewed_at) VALUES (?, ?, ?)',
    [word.entryId, word.japaneseWord, now.toISOString()],
  );
  await awardBadges(transaction, now, ['firstWord']);
}

/** Lists each entry once, by its latest view, newest first. */
export function listHistory(database: SqlReader, limit: number): Promise<HistoryItem[]> {
  return database.queryRows<HistoryItem>(
    `SELECT entry_id AS entryId, japanese_word AS japaneseWord, viewed_at AS viewedAt
     FROM history AS item
     WHERE viewed_at = (SELECT max(viewed_at) FROM history WHERE entry_id = item.entry_id)
     ORDER BY viewed_at DESC, rowid DESC LIMIT ?`,
    [limit],
  );
}

export function countLookups(database: SqlReader): Promise<number> {
  return queryNumber(database, 'SELECT count(*) AS value FROM history');
}

export async function deleteEntryHistory(transaction: Transaction, entryId: string): Promise<DeletedRows[]> {
  return [await deleteRows(transaction, 'history', 'entry_id', entryId)];
}

export function clearHistory(transaction: Transaction): Promise<void> {
  return transaction.runStatement('DELETE FROM history');
}
