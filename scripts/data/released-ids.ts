// Favourites, history and study cards refer to entries by id, so an id must resolve for ever.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { resolveProjectPath } from './paths';
import { entryIdSchema } from './read-dictionary';
import { assertUniqueRows, createDataError, readLocatedRows } from './read-table';

export const RELEASED_IDS_PATH = resolveProjectPath('data/released-ids.txt');
export const REPLACED_IDS_PATH = resolveProjectPath('data/replaced-ids.tsv');

const replacementSchema = z.object({ id: entryIdSchema, replacement_id: entryIdSchema });

/** Maps each retired id to the entry that replaces it. `entryIds` are the ids of the current entries. */
export function readReplacedIds(
  entryIds: ReadonlySet<string>,
  filePath = REPLACED_IDS_PATH,
): Map<string, string> {
  const rows = readLocatedRows(filePath, replacementSchema);
  assertUniqueRows(rows, 'id', ({ id }) => id);
  for (const { row, location } of rows) {
    if (entryIds.has(row.id))
      throw createDataError(location, `replaced id "${row.id}" is reused by an entry`);
    if (!entryIds.has(row.replacement_id))
      throw createDataError(location, `replacement_id "${row.replacement_id}" is not an entry`);
  }
  return new Map(rows.map(({ row }) => [row.id, row.replacement_id]));
}

export function readReleasedIds(): string[] {
  return parseIdRanges(readFileSync(RELEASED_IDS_PATH, 'utf8'));
}

/** Returns the released ids that are neither an entry nor replaced by one. */
export function findLostIds(
  releasedIds: readonly string[],
  entryIds: ReadonlySet<string>,
  replacedIds: ReadonlyMap<string, string>,
): string[] {
  return releasedIds.filter((id) => !entryIds.has(id) && !replacedIds.has(id));
}

/** Expands lines such as "7" and "10-12". */
export function parseIdRanges(text: string): string[] {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .flatMap((range) => {
      const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(range) ?? [];
      if (!first) throw createDataError('data/released-ids.txt', `"${range}" is not an id or a range of ids`);
      return Array.from({ length: Number(last) - Number(first) + 1 }, (_, offset) =>
        String(Number(first) + offset),
      );
    });
}

export function formatIdRanges(ids: Iterable<string>): string {
  const ranges: { first: number; last: number }[] = [];
  for (const id of [...new Set(ids)].map(Number).sort((first, second) => first - second)) {
    const range = ranges[ranges.length - 1];
    if (range?.last === id - 1) range.last = id;
    else ranges.push({ first: id, last: id });
  }
  return ranges.map(({ first, last }) => (first === last ? `${first}\n` : `${first}-${last}\n`)).join('');
}
