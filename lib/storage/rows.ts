import type { SqlValue } from '@/lib/services/database';

import type { SqlReader, Transaction } from './user-database';

export type Row = Record<string, SqlValue>;

/** Rows that one deletion removed from one table, kept so that Undo can put them back. */
export interface DeletedRows {
  table: string;
  rows: Row[];
}

/** An SQL expression for a random 128-bit id, unique across phones so that backups merge. */
export const RANDOM_ID_SQL = 'lower(hex(randomblob(16)))';

/** `table` and `column` are interpolated, so they must be literals and never user input. */
export async function deleteRows(
  transaction: Transaction,
  table: string,
  column: string,
  value: string,
): Promise<DeletedRows> {
  const rows = await transaction.queryRows<Row>(`DELETE FROM ${table} WHERE ${column} = ? RETURNING *`, [
    value,
  ]);
  return { table, rows };
}

/** Inserts `row` unless its key exists. `table` and the keys of `row` must never be user input. */
export async function insertRowIfAbsent(transaction: Transaction, table: string, row: Row): Promise<void> {
  const columns = Object.keys(row);
  await transaction.runStatement(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')}) ON CONFLICT DO NOTHING`,
    Object.values(row),
  );
}

export async function restoreRows(transaction: Transaction, deletions: DeletedRows[]): Promise<void> {
  for (const { table, rows } of deletions) {
    for (const row of rows) await insertRowIfAbsent(transaction, table, row);
  }
}

/** Returns the `value` column of a one-row query, or 0 when it is null. */
export async function queryNumber(
  database: SqlReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await database.queryRows<{ value: number | null }>(sql, parameters);
  return row?.value ?? 0;
}

/** Returns the `entry_id` column of `sql`. One JSON value crosses from SQLite much faster than thousands of rows. */
export async function queryEntryIds(
  database: SqlReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const [row] = await database.queryRows<{ ids: string }>(
    `SELECT json_group_array(entry_id) AS ids FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.ids ?? '[]') as string[];
}
