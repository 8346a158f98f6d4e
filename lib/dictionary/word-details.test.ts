import { openNodeDatabase } from '@/adapters/node/sqlite';
import { writeDictionaryTables } from '@/scripts/data/dictionary-database';
import { createEntry, createSense } from '@/test/fixtures/sample-entries';

import { createDictionary } from './dictionary';
import { convertToEntry, isDuplicateWord, userWordInputSchema } from './user-word';
import { getVerbColumns, loadWordDetails, type TagalogWordDetails } from './word-details';
import { attachEntries } from './word-reference';

const HOUSE = createSense('家', 'いえ');
const EAT = createSense('食べる', 'たべる');
const EXAMPLE = { tl: 'Malaki ang bahay.', ja: '家は大きいです。', reading: 'いえ は おおきい です。' };
const INPUT = { tl: 'bahay', ja: '家', reading: '', pos: null, categoryId: null };

const database = openNodeDatabase();
const dictionary = createDictionary(database);

beforeAll(() =>
  writeDictionaryTables(
    database,
    [
      createEntry('báhay', HOUSE, {
        id: '1',
        senses: [HOUSE, createSense('住宅', 'じゅうたく')],
        example: EXAMPLE,
      }),
      createEntry('tahánan', HOUSE, { id: '2' }),
      createEntry('kumáin', EAT, {
        id: '3',
        pos: 'verb',
        root: 'kain',
        verb: { affixClass: 'um', voice: 'actor', irregularForms: null },
      }),
      createEntry('kaínin', EAT, {
        id: '4',
        pos: 'verb',
        root: 'kain',
        verb: { affixClass: 'in', voice: 'object', irregularForms: null },
      }),
    ],
    new Map([['9', '1']]),
  ),
);

describe('stored records', () => {
  it('skips one whose entry is gone', async () => {
    const records = await attachEntries(dictionary, [], [{ entryId: '404' }, { entryId: '2' }]);
    expect(records.map(({ entry }) => entry.tl)).toEqual(['tahanan']);
  });

  it('follows a replaced id', async () => {
    expect(await attachEntries(dictionary, [], [{ entryId: '9' }])).toMatchObject([
      { entryId: '9', entry: { tl: 'bahay' } },
    ]);
  });
});

describe('word details', () => {
  it('lists every Tagalog entry for a Japanese word', async () => {
    const details = await loadWordDetails(dictionary, [], { entryId: '2', japaneseWord: '家' });
    expect(details).toMatchObject({ translations: [{ tl: 'bahay' }, { tl: 'tahanan' }], example: EXAMPLE });
  });

  it("omits an example of the entry's other sense", async () => {
    expect(await loadWordDetails(dictionary, [], { entryId: '1', japaneseWord: '住宅' })).toMatchObject({
      example: null,
    });
  });

  it('pairs a verb with its opposite voice', async () => {
    const details = await loadWordDetails(dictionary, [], { entryId: '3', japaneseWord: null });
    expect(getVerbColumns(details as TagalogWordDetails).map(({ forms }) => forms.ongoing)).toEqual([
      'kumakáin',
      'kinakáin',
    ]);
  });
});

describe('user words', () => {
  it('finds a built-in duplicate regardless of case and accents', async () => {
    expect(await isDuplicateWord(dictionary, [], { ...INPUT, tl: 'BÁHAY' })).toBe(true);
  });

  it('does not count a new meaning as a duplicate', async () => {
    expect(await isDuplicateWord(dictionary, [], { ...INPUT, ja: '自宅' })).toBe(false);
  });

  it("finds a duplicate among the user's words", async () => {
    const input = { ...INPUT, tl: 'kapehan', ja: 'カフェ' };
    expect(
      await isDuplicateWord(dictionary, [convertToEntry({ ...input, id: 'user-1', createdAt: '' })], input),
    ).toBe(true);
  });

  it.each([
    [' \n', 'required'],
    ['a'.repeat(101), 'tooLong'],
  ])('rejects %j as %s', (tl, message) => {
    expect(userWordInputSchema.safeParse({ ...INPUT, tl }).error?.issues).toMatchObject([
      { path: ['tl'], message },
    ]);
  });
});
