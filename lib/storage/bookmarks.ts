import { sentencesSchema, type TranslationRecord } from '@/lib/translation/result';
import type { TranslatedSentence } from '@/lib/translation/types';

import { deleteRows, RANDOM_ID_SQL, type DeletedRows } from './rows';
import type { SqlReader, Transaction } from './user-database';

export interface Bookmark extends TranslationRecord {
  id: string;
  createdAt: string;
}

/** A list row: its texts are cut to PREVIEW_LENGTH, because a bookmark can hold a whole file. */
export type BookmarkPreview = Omit<Bookmark, 'sentences'>;

export const PREVIEW_LENGTH = 200;

const METADATA_COLUMNS = 'id, direction, origin, file_name AS fileName, engine, created_at AS createdAt';

/** Lists the bookmarks, newest first. */
export function listBookmarks(database: SqlReader): Promise<BookmarkPreview[]> {
  return database.queryRows<BookmarkPreview>(
    `SELECT ${METADATA_COLUMNS}, substr(source_text, 1, ?1) AS sourceText, substr(result_text, 1, ?1) AS text
     FROM bookmarks ORDER BY created_at DESC, rowid DESC`,
    [PREVIEW_LENGTH],
  );
}

/** The texts of a bookmark stay readable when its details are not, as after an edited backup. */
function parseSentences(json: string): TranslatedSentence[] {
  try {
    return sentencesSchema.parse(JSON.parse(json));
  } catch {
    return [];
  }
}

export async function findBookmark(database: SqlReader, bookmarkId: string): Promise<Bookmark | null> {
  const [row] = await database.queryRows<BookmarkPreview & { sentences: string }>(
    `SELECT ${METADATA_COLUMNS}, source_text AS sourceText, result_text AS text, sentences
     FROM bookmarks WHERE id = ?`,
    [bookmarkId],
  );
  return row ? { ...row, sentences: parseSentences(row.sentences) } : null;
}

/** Returns the id of the bookmark with the direction and both texts of `record`. */
export async function findBookmarkId(database: SqlReader, record: TranslationRecord): Promise<string | null> {
  const [row] = await database.queryRows<{ id: string }>(
    'SELECT id FROM bookmarks WHERE direction = ? AND source_text = ? AND result_text = ?',
    [record.direction, record.sourceText, record.text],
  );
  return row?.id ?? null;
}

export async function deleteBookmark(transaction: Transaction, bookmarkId: string): Promise<DeletedRows[]> {
  return [await deleteRows(transaction, 'bookmarks', 'id', bookmarkId)];
}

export async function toggleBookmark(
  transaction: Transaction,
  record: TranslationRecord,
  now: Date,
): Promise<'added' | 'removed'> {
  const bookmarkId = await findBookmarkId(transaction, record);
  if (bookmarkId !== null) {
    await deleteBookmark(transaction, bookmarkId);
    return 'removed';
  }
  const { direction, sourceText, text, sentences, origin, fileName, engine } = record;
  await transaction.runStatement(
    `INSERT INTO bookmarks (id, direction, source_text, result_text, sentences, origin, file_name, engine, created_at)
     VALUES (${RANDOM_ID_SQL}, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [direction, sourceText, text, JSON.stringify(sentences), origin, fileName, engine, now.toISOString()],
  );
  return 'added';
}
