import { settingsSchema, type Settings } from '@/lib/settings';

import type { SqlReader, Transaction } from './user-database';

/** Returns only the settings that the user has chosen, so that the others keep following their defaults. */
export async function readStoredSettings(database: SqlReader): Promise<Partial<Settings>> {
  const rows = await database.queryRows<{ key: string; value: string }>('SELECT key, value FROM settings');
  return settingsSchema
    .partial()
    .parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

export async function writeSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(settingsSchema.partial().parse(changes))) {
    await transaction.runStatement('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
