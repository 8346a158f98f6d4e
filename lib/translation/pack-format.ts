import { CodedError } from '@/lib/errors';
import type { Language } from '@/lib/language';
import type { SqlDatabase } from '@/lib/services/database';

/** Increases when a change to the tables would make an installed app misread a pack. */
export const PACK_FORMAT_VERSION = 1;

/** The tables that both packs have. Each direction adds its own. */
export const SHARED_PACK_SCHEMA = `
  CREATE TABLE pack (language TEXT NOT NULL, format_version INTEGER NOT NULL);
  CREATE TABLE memory (
    key TEXT NOT NULL,
    is_question INTEGER NOT NULL,
    target TEXT NOT NULL,
    reading TEXT,
    PRIMARY KEY (key, is_question)
  ) WITHOUT ROWID;
  CREATE TABLE patterns (pattern TEXT NOT NULL);
`;

/** Throws `unknown_format` unless `pack` is a pack for `language` in the format that this app reads. */
export async function assertPackFormat(pack: SqlDatabase, language: Language): Promise<void> {
  const [row] = await pack
    .queryRows<{ language: string; format_version: number }>('SELECT language, format_version FROM pack')
    .catch((cause: unknown) => {
      throw new CodedError('unknown_format', 'The database has no readable "pack" table', { cause });
    });
  if (row?.language !== language || row.format_version !== PACK_FORMAT_VERSION) {
    throw new CodedError(
      'unknown_format',
      `Expected a "${language}" pack of format ${PACK_FORMAT_VERSION}, found ${JSON.stringify(row)}`,
    );
  }
}
