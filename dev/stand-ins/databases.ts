import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { wrapExpoDatabase } from '@/adapters/sqlite';
import { openUserDatabase } from '@/adapters/user-database';
import dictionaryAssetModule from '@/assets/generated/dictionary.db';
import type { Databases, SqlDatabase } from '@/lib/services/database';
import { prepareUserDatabase } from '@/lib/storage/user-database';

import { getScenario } from '../scenario';
import { SEED_STORAGE_KEY } from '../storage-keys';

/** Runs, once, the SQL that a test or benchmark left in localStorage to start from existing records. */
async function applySeed(database: SqlDatabase): Promise<void> {
  const seedSql = localStorage.getItem(SEED_STORAGE_KEY);
  if (!seedSql) return;
  localStorage.removeItem(SEED_STORAGE_KEY);
  const userDatabase = await prepareUserDatabase(database);
  await userDatabase.runTransaction((transaction) => transaction.executeScript(seedSql));
}

export const databases: Databases = {
  // In memory, because the browser's SQLite file pool has only six slots.
  async openDictionaryDatabase() {
    const response = await fetch(Asset.fromModule(dictionaryAssetModule).uri);
    return wrapExpoDatabase(await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer())));
  },
  async openUserDatabase() {
    if (getScenario().userDatabase === 'open-fails') throw new Error('Scenario userDatabase is open-fails');
    const database = await openUserDatabase();
    await applySeed(database);
    return {
      ...database,
      async executeScript(sql) {
        if (sql === 'COMMIT' && getScenario().userDatabase === 'write-fails')
          throw new Error('Scenario userDatabase is write-fails');
        await database.executeScript(sql);
      },
    };
  },
};
