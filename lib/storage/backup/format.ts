import { z } from 'zod';

import { CATEGORY_IDS } from '@/lib/dictionary/categories';
import { USER_PARTS_OF_SPEECH } from '@/lib/dictionary/user-word';
import { CodedError } from '@/lib/errors';
import { DIRECTIONS } from '@/lib/language';
import type { PickedFile } from '@/lib/services/files';
import { settingsSchema } from '@/lib/settings';
import { BADGE_IDS } from '@/lib/study/badges';
import { GAMES } from '@/lib/study/rounds';
import { ENGINE_KINDS, TRANSLATION_ORIGINS } from '@/lib/translation/result';

export const BACKUP_FORMAT = 'tulay-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

export const BACKUP_ERROR_CODES = [
  'not_backup',
  'damaged',
  'newer_version',
  'too_large',
  'unreadable',
] as const;
export type BackupErrorCode = (typeof BACKUP_ERROR_CODES)[number];

const text = z.string().min(1);
const count = z.int().nonnegative();
const flag = z.literal([0, 1]);
/** A fixed precision, because SQL compares instants as text. */
const instant = z.iso.datetime({ precision: 3 });

/** The rows of every table in user.db except `settings`, with their column names. */
export const ROW_SCHEMAS = {
  user_words: z.object({
    id: z.string().startsWith('user-'),
    tl: text,
    ja: text,
    reading: z.string().nullable(),
    pos: z.enum(USER_PARTS_OF_SPEECH).nullable(),
    // A word outlives a category that a later dictionary has dropped.
    category_id: z.enum(CATEGORY_IDS).nullable().catch(null),
    created_at: instant,
    updated_at: instant,
  }),
  history: z.object({ entry_id: text, japanese_word: z.string().nullable(), viewed_at: instant }),
  favourites: z.object({ entry_id: text, japanese_word: z.string().nullable(), added_at: instant }),
  bookmarks: z.object({
    id: text,
    direction: z.enum(DIRECTIONS),
    source_text: z.string(),
    result_text: z.string(),
    sentences: z.string(),
    origin: z.enum(TRANSLATION_ORIGINS),
    file_name: z.string().nullable(),
    engine: z.enum(ENGINE_KINDS),
    created_at: instant,
  }),
  cards: z.object({
    entry_id: text,
    ease: z.number().positive(),
    interval_days: z.number().nonnegative(),
    due_at: instant,
    reps: count,
    lapses: count,
    first_review_date: z.iso.date(),
    reviewed_at: instant,
  }),
  word_answers: z.object({ game: z.enum(GAMES), entry_id: text, is_correct: flag, answered_at: instant }),
  game_results: z.object({
    id: text,
    game: z.enum(GAMES),
    source: text,
    total: count,
    correct: count,
    duration_seconds: z.number(),
    mistakes: z.string(),
    is_retry: flag,
    finished_at: instant,
  }),
  daily_activity: z.object({
    date: z.iso.date(),
    words_studied: count,
    goal_met: flag,
    is_announced: flag,
  }),
  badges: z.object({ id: z.enum(BADGE_IDS), earned_at: instant, is_announced: flag }),
};

export type BackupTable = keyof typeof ROW_SCHEMAS;
export const BACKUP_TABLES = Object.keys(ROW_SCHEMAS) as BackupTable[];

/** The purchase belongs to the store account, and the first run to the installation. */
export const portableSettingsSchema = settingsSchema
  .omit({ adsRemoved: true, isFirstRunComplete: true })
  .partial();

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = headerSchema.extend({
  exportedAt: instant,
  settings: portableSettingsSchema,
  tables: z.object(Object.fromEntries(BACKUP_TABLES.map((table) => [table, z.array(ROW_SCHEMAS[table])]))),
});
export type Backup = z.infer<typeof backupSchema>;

function parseJson(fileText: string): unknown {
  try {
    return JSON.parse(fileText);
  } catch (cause) {
    // `format` is the first field, so even a truncated backup still names it.
    const code = fileText.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'not_backup';
    throw new CodedError<BackupErrorCode>(code, 'The file is not valid JSON', { cause });
  }
}

/** Validates the whole backup, or throws a BackupErrorCode. */
export function parseBackup(fileText: string): Backup {
  const json = parseJson(fileText);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) throw new CodedError('not_backup', `Expected format "${BACKUP_FORMAT}" and a version`);
  if (header.version > BACKUP_VERSION)
    throw new CodedError('newer_version', `version is ${header.version}; expected at most ${BACKUP_VERSION}`);
  const { data: backup, error } = backupSchema.safeParse(json);
  if (!backup) throw new CodedError('damaged', z.prettifyError(error));
  return backup;
}

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * 1024 * 1024)
    throw new CodedError('too_large', `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_MEGABYTES} MB`);
  return parseBackup(new TextDecoder().decode(await file.readBytes()));
}
