import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CodedError } from '@/lib/errors';

import { readLocatedRows } from './read-table';

/** Reads every TSV file of `directory` in name order. Throws one `invalid_data` that lists every invalid row. */
export function readDirectoryRows<Row>(directory: string, schema: z.ZodType<Row>): Row[] {
  const results = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readLocatedRows(path.join(directory, fileName), z.unknown()))
    .map(({ row, location }) => ({ location, result: schema.safeParse(row) }));
  const problems = results.flatMap(({ location, result }) =>
    (result.error?.issues ?? []).map(
      (issue) => `${location}: ${issue.path[0]?.toString() ?? 'row'}: ${issue.message}`,
    ),
  );
  if (problems.length > 0) throw new CodedError('invalid_data', problems.join('\n'));
  return results.flatMap(({ result }) => (result.success ? [result.data] : []));
}
