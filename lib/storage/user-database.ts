import { CodedError } from '@/lib/errors';
import type { SqlDatabase } from '@/lib/services/database';

import { MIGRATIONS } from './migrations';

export type SqlReader = Pick<SqlDatabase, 'queryRows'>;
export type Transaction = Omit<SqlDatabase, 'close'>;

/** user.db. Operations run one at a time, so a read never sees half of a transaction. */
export interface UserDatabase extends SqlReader {
  /** Commits when `operation` resolves and rolls back when it rejects. Inside, use only `transaction`. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

function createUserDatabase(connection: SqlDatabase): UserDatabase {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    queryRows: (sql, parameters) => enqueueOperation(() => connection.queryRows(sql, parameters)),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself after a full disk; ROLLBACK then fails and must not hide `error`.
          await Promise.allSettled([connection.executeScript('ROLLBACK')]);
          throw error;
        }
      }),
  };
}

/** Applies the pending migrations, each in its own transaction. Rejects with `newer_version` after a downgrade. */
export async function prepareUserDatabase(
  connection: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<UserDatabase> {
  const database = createUserDatabase(connection);
  const [versionRow] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new CodedError(
      'newer_version',
      `user_version is ${storedVersion}; expected at most ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return database;
}
