import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '@/lib/services/database';

/** Opens or creates the database at `filePath`, or an in-memory one. */
export function openNodeDatabase(filePath = ':memory:'): SqlDatabase {
  const database = new Database(filePath);
  // Without this, node-sqlite3-wasm creates and removes a lock directory for every statement.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) => database.all(sql, parameters) as Row[],
    runStatement: async (sql, parameters) => void database.run(sql, parameters),
    executeScript: async (sql) => database.exec(sql),
    close: async () => database.close(),
  };
}

/**
 * Opens a private copy of the built database at `filePath`. node-sqlite3-wasm locks a file even to
 * read it, so parallel processes cannot share one. `close` deletes the copy.
 */
export function openNodeDatabaseCopy(filePath: string): SqlDatabase {
  const directory = mkdtempSync(path.join(tmpdir(), 'tulay-'));
  const copyPath = path.join(directory, path.basename(filePath));
  copyFileSync(filePath, copyPath);
  const database = openNodeDatabase(copyPath);
  return {
    ...database,
    async close() {
      await database.close();
      rmSync(directory, { recursive: true });
    },
  };
}
