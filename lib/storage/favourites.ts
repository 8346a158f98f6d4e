import type { WordReference } from '@/lib/dictionary/word-reference';

import { awardBadges } from './badges';
import { deleteRows, insertRowIfAbsent, type DeletedRows } from './rows';
import type { SqlReader, Transaction } from './user-database';

/** Lists the favourites, newest first. */
export function listFavourites(database: SqlReader): Promise<WordReference[]> {
  return database.queryRows<WordReference>(
    'SELECT entry_id AS entryId, japanese_word AS japaneseWord FROM favourites ORDER BY added_at DESC, rowid DESC',
  );
}

export async function isFavourite(database: SqlReader, entryId: string): Promise<boolean> {
  const rows = await database.queryRows('SELECT 1 FROM favourites WHERE entry_id = ?', [entryId]);
  return rows.length > 0;
}

export async function addFavourite(transaction: Transaction, word: WordReference, now: Date): Promise<void> {
  await insertRowIfAbsent(transaction, 'favourites', {
    entry_id: word.entryId,
    japanese_word: word.japaneseWord,
    added_at: now.toISOString(),
  });
  await awardBadges(transaction, now, ['collector']);
}

export async function deleteFavourite(transaction: Transaction, entryId: string): Promise<DeletedRows[]> {
  return [await deleteRows(transaction, 'favourites', 'entry_id', entryId)];
}

export async function toggleFavourite(
  transaction: Transaction,
  word: WordReference,
  now: Date,
): Promise<void> {
  if (await isFavourite(transaction, word.entryId)) await deleteFavourite(transaction, word.entryId);
  else await addFavourite(transaction, word, now);
}
