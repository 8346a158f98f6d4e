import type { Entry } from '@/lib/dictionary/entry';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { readDictionaryEntries } from './read-dictionary';

const VALID_ROW = {
  id: '1',
  headword: 'kumáin',
  pos: 'verb',
  senses: '食べる|たべる|ichidan||*|喰べる|注;めしあがる||godan',
  root: 'kain',
  affix: 'um',
  voice: 'actor',
  semantic_class: '',
  band: '1',
  category: 'food',
  labels: '',
  variants: '',
  irregular_forms: '',
  example_tl: '',
  example_ja: '',
  example_reading: '',
};
type RowChanges = Partial<typeof VALID_ROW>;

function formatTable(rows: RowChanges[]): string {
  const lines = [Object.keys(VALID_ROW), ...rows.map((row) => Object.values({ ...VALID_ROW, ...row }))];
  return lines.map((cells) => `${cells.join('\t')}\n`).join('');
}

function readText(text: string): Entry[] {
  return readDictionaryEntries(createTemporaryDirectory({ 'k.tsv': text }));
}

test('reads a row into an entry', () => {
  expect(readText(formatTable([{}]))).toMatchObject([
    {
      tl: 'kumain',
      verb: { affixClass: 'um', voice: 'actor', irregularForms: null },
      senses: [
        { ja: '食べる', reading: 'たべる', isPreferred: true, variants: ['喰べる'], note: '注' },
        { ja: 'めしあがる', reading: 'めしあがる', isPreferred: false, particle: null },
      ],
    },
  ]);
});

test('reads a byte order mark and CRLF like a clean file', () => {
  const text = formatTable([{}]);
  expect(readText(`\uFEFF${text.replace(/\n/g, '\r\n')}`)).toEqual(readText(text));
});

test.each<[string, RowChanges, RegExp]>([
  ['an unknown part of speech', { pos: 'verbb' }, /k\.tsv:3: pos/],
  ['no sense', { senses: '' }, /k\.tsv:3: senses/],
  ['a kanji word without a reading', { senses: '家||noun' }, /k\.tsv:3: senses.0: expected a kana reading/],
  ['a verb without an affix', { affix: '' }, /k\.tsv:3: .*requires affix/],
  ['half an example', { example_tl: 'Kumain ka.' }, /k\.tsv:3: .*requires example_tl/],
  ['an extra cell', { band: '1\t1' }, /k\.tsv:3: expected 16 cells, found 17/],
  ['a duplicate', { headword: 'kumáin' }, /k\.tsv:3: entry "kumáin verb um" is already used at .*k\.tsv:2/],
  ['a reused id', { id: '1' }, /k\.tsv:3: id "1" is already used at .*k\.tsv:2/],
])('rejects %s, naming the file and line', (_, changes, message) => {
  expect(() => readText(formatTable([{}, { id: '2', headword: 'kumúha', ...changes }]))).toThrow(message);
});
