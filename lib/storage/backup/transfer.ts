import { getLocalDate } from '@/lib/dates';
import type { TextFile } from '@/lib/services/files';

import { awardBadges } from '../badges';
import { queryNumber, type Row } from '../rows';
import { readStoredSettings, writeSettings } from '../settings';
import type { SqlReader, Transaction } from '../user-database';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  portableSettingsSchema,
  ROW_SCHEMAS,
  type Backup,
  type BackupTable,
} from './format';

const ROWS_PER_STATEMENT = 100;

function listColumns(table: BackupTable): string[] {
  return Object.keys(ROW_SCHEMAS[table].shape);
}

function createReplaceAction(table: BackupTable, condition: string): string {
  const assignments = listColumns(table).map((column) => `${column} = excluded.${column}`);
  return `DO UPDATE SET ${assignments.join(', ')} WHERE ${condition}`;
}

/** What happens when an imported row (`excluded`) has the key of a stored one. Each action is idempotent. */
const CONFLICT_ACTIONS: Record<BackupTable, string> = {
  user_words: createReplaceAction('user_words', 'excluded.updated_at > updated_at'),
  history: 'DO NOTHING',
  favourites: 'DO NOTHING',
  bookmarks: 'DO NOTHING',
  cards: createReplaceAction('cards', 'excluded.reviewed_at > reviewed_at'),
  word_answers: createReplaceAction('word_answers', 'excluded.answered_at > answered_at'),
  game_results: 'DO NOTHING',
  daily_activity: `DO UPDATE SET words_studied = max(words_studied, excluded.words_studied),
    goal_met = max(goal_met, excluded.goal_met),
    is_announced = max(is_announced, excluded.is_announced)`,
  badges: createReplaceAction('badges', 'excluded.earned_at < earned_at'),
};

async function mergeRows(transaction: Transaction, table: BackupTable, rows: Row[]): Promise<void> {
  const columns = listColumns(table);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await transaction.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT ${CONFLICT_ACTIONS[table]}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** Adds the records of `backup` and applies its settings. It deletes nothing. */
export async function importBackup(transaction: Transaction, backup: Backup, now: Date): Promise<void> {
  for (const table of BACKUP_TABLES) await mergeRows(transaction, table, backup.tables[table] ?? []);
  await writeSettings(transaction, backup.settings);
  await awardBadges(transaction, now);
}

/** Takes a transaction, so that the tables are read at one moment. */
export async function exportBackup(transaction: Transaction, now: Date): Promise<TextFile> {
  const tables: Record<string, Row[]> = {};
  for (const table of BACKUP_TABLES) {
    tables[table] = await transaction.queryRows<Row>(
      `SELECT ${listColumns(table).join(', ')} FROM ${table} ORDER BY rowid`,
    );
  }
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    settings: portableSettingsSchema.parse(await readStoredSettings(transaction)),
    tables,
  };
  return {
    name: `${BACKUP_FORMAT}-${getLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup),
  };
}

export function countRows(database: SqlReader, table: BackupTable): Promise<number> {
  return queryNumber(database, `SELECT count(*) AS value FROM ${table}`);
}
