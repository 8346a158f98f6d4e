import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CodedError } from '@/lib/errors';

export interface LocatedRow<Row> {
  row: Row;
  /** `file:line`, with the file relative to the working directory. */
  location: string;
}

export function createDataError(location: string, message: string): CodedError<'invalid_data'> {
  return new CodedError('invalid_data', `${location}: ${message}`);
}

/** Splits a cell that holds a comma-separated list; an empty cell is an empty list. */
export function splitList(cell: string): string[] {
  return cell === '' ? [] : cell.split(',');
}

/**
 * Reads an unquoted TSV file whose first line names the columns. `schema` receives each row as an
 * object of strings. Blank lines are skipped, and omitted trailing cells are empty strings.
 */
export function readLocatedRows<Row>(filePath: string, schema: z.ZodType<Row>): LocatedRow<Row>[] {
  const text = readFileSync(filePath, 'utf8').replace(/^\uFEFF/, '');
  const [header = '', ...lines] = text.split(/\r?\n/);
  const columns = header.split('\t');
  const fileName = path.relative(process.cwd(), filePath);

  return lines.flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    const location = `${fileName}:${lineIndex + 2}`;
    const cells = line.split('\t');
    if (cells.length > columns.length) {
      throw createDataError(location, `expected ${columns.length} cells, found ${cells.length}`);
    }
    const record = Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? '']));
    const result = schema.safeParse(record);
    if (!result.success) throw createDataError(location, describeIssues(result.error));
    return [{ row: result.data, location }];
  });
}

/** Throws at the second row that has the same `getKey` value, naming both locations. */
export function assertUniqueRows<Row>(
  rows: readonly LocatedRow<Row>[],
  keyName: string,
  getKey: (row: Row) => string,
): void {
  const locationsByKey = new Map<string, string>();
  for (const { row, location } of rows) {
    const key = getKey(row);
    const firstLocation = locationsByKey.get(key);
    if (firstLocation)
      throw createDataError(location, `${keyName} "${key}" is already used at ${firstLocation}`);
    locationsByKey.set(key, location);
  }
}

function describeIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.') || 'row'}: ${issue.message}`).join('; ');
}
