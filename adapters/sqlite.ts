import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '@/lib/services/database';

export function wrapExpoDatabase(database: SQLiteDatabase): SqlDatabase {
  return {
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
