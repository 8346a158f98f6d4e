import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database, type Statement } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '@/lib/services/database';

function connectDatabase(filePath: string): Database {
  const database = new Database(filePath);
  // Without this, node-sqlite3-wasm creates and removes a lock directory for every statement.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

/** Opens or creates the database at `filePath`, or an in-memory one. */
export function openNodeDatabase(filePath = ':memory:'): SqlDatabase {
  return wrapDatabase(connectDatabase(filePath));
}

function wrapDatabase(database: Database): SqlDatabase {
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
  const database = connectDatabase(copyPath);
  // A built database gets the same few queries for every sentence or keystroke.
  const statements = new Map<string, Statement>();
  return {
    ...wrapDatabase(database),
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement.all(parameters) as Row[];
    },
    async close() {
      for (const statement of statements.values()) statement.finalize();
      database.close();
      rmSync(directory, { recursive: true });
    },
  };
}
