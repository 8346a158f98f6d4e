import path from 'node:path';

import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { readDictionaryEntries } from './read-dictionary';
import { findLostIds, formatIdRanges, parseIdRanges, readReleasedIds, readReplacedIds } from './released-ids';

test('every released id is an entry or has a replacement in data/replaced-ids.tsv', () => {
  const entryIds = new Set(readDictionaryEntries().map(({ id }) => id));
  expect(findLostIds(readReleasedIds(), entryIds, readReplacedIds(entryIds))).toEqual([]);
});

test('an id that disappears without a replacement is reported', () => {
  expect(findLostIds(['1', '2', '3'], new Set(['1']), new Map([['2', '1']]))).toEqual(['3']);
});

test.each([
  ['1\t2', /replaced\.tsv:2: replaced id "1" is reused/],
  ['3\t4', /replaced\.tsv:2: replacement_id "4" is not an entry/],
])('rejects the replacement %j', (row, message) => {
  const directory = createTemporaryDirectory({ 'replaced.tsv': `id\treplacement_id\n${row}\n` });
  expect(() => readReplacedIds(new Set(['1', '2']), path.join(directory, 'replaced.tsv'))).toThrow(message);
});

test('consecutive ids are written as a range', () => {
  expect(formatIdRanges(['10', '2', '9', '11'])).toBe('2\n9-11\n');
});

test('a range is read as its ids', () => {
  expect(parseIdRanges('2\r\n9-11\n')).toEqual(['2', '9', '10', '11']);
});
