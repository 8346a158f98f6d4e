import type { SqlDatabase, SqlValue } from '@/lib/services/database';

/** Inserts rows of text, numbers and nulls with one statement, which is far quicker than one each. */
export async function insertRows(
  database: SqlDatabase,
  table: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = firstRow.map((_, index) => `value ->> ${index}`).join(', ');
  await database.runStatement(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [
    JSON.stringify(rows),
  ]);
}
