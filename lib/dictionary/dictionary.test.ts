import fc from 'fast-check';

import { openNodeDatabase } from '@/adapters/node/sqlite';
import { DIRECTIONS, type Direction, type Language } from '@/lib/language';
import { writeDictionaryTables } from '@/scripts/data/dictionary-database';
import { createEntry, createSense, SAMPLE_ENTRIES } from '@/test/fixtures/sample-entries';
import { SEARCH_CASES, UNMATCHED_QUERIES } from '@/test/fixtures/search-cases';

import { createDictionary } from './dictionary';
import type { Entry } from './entry';
import type { SearchMatch } from './types';

const database = openNodeDatabase();
const dictionary = createDictionary(database);
const userEntries = [createEntry('kapehan', createSense('喫茶店', 'kissaten'), { source: 'user' })];

beforeAll(() => writeDictionaryTables(database, SAMPLE_ENTRIES, new Map([['retired', 'báhay']])));
afterAll(() => database.close());

function search(direction: Direction, query: string, limit = 50): Promise<SearchMatch[]> {
  return dictionary.searchEntries({ query, direction, limit, userEntries });
}

function getIds(entries: readonly Entry[]): string[] {
  return entries.map(({ id }) => id);
}

function describeMatches(matches: readonly SearchMatch[]): string[] {
  return matches.map(({ entry, matchType }) => `${entry.tl} ${matchType}`);
}

describe('searchEntries', () => {
  test.each(SEARCH_CASES)('%s %j finds %s (%s)', async (direction, query, headword, matchType) => {
    expect((await search(direction, query))[0]).toMatchObject({ entry: { stressedTl: headword }, matchType });
  });

  test('ranks exact before prefix before substring', async () => {
    expect(describeMatches(await search('tl-ja', 'bahay'))).toEqual([
      'bahay exact',
      'bahay-bata prefix',
      'kapitbahay substring',
    ]);
  });

  test('lists the root after an inflected verb', async () => {
    expect(describeMatches(await search('tl-ja', 'kumakain'))).toEqual([
      'kumain inflected',
      'kain inflected',
    ]);
  });

  test('returns one row per Japanese word, led by the preferred entry', async () => {
    expect(await search('ja-tl', '家')).toMatchObject([
      { entry: { tl: 'bahay' }, synonyms: [{ tl: 'tahanan' }] },
    ]);
  });

  test.each<[Direction, string, string, string[]]>([
    ['tl-ja', 'Nag-aaral', 'nag-aaral', ['ongoing']],
    ['tl-ja', 'magagandang', 'magagandang', ['plural', 'linker']],
    ['tl-ja', 'nag-taxi', 'nag-taxi', ['affixed', 'completed']],
    ['ja-tl', '食べました', '食べました', ['polite', 'past']],
    ['ja-tl', 'tabemashita', '食べました', ['polite', 'past']],
  ])('%s %s shows its derivation', async (direction, query, form, steps) => {
    expect((await search(direction, query))[0]?.derivation).toEqual({ form, steps });
  });

  test.each<[Direction, string]>([
    ['tl-ja', 'kapehan'],
    ['ja-tl', '喫茶'],
    ['ja-tl', 'kissaten'],
  ])('%s %s finds a user word', async (direction, query) => {
    expect((await search(direction, query))[0]?.entry).toBe(userEntries[0]);
  });

  test('returns no more than the limit', async () => {
    expect(await search('tl-ja', 'a', 3)).toHaveLength(3);
  });

  test.each(UNMATCHED_QUERIES)('returns nothing for unmatched query %#', async (query) => {
    expect([await search('tl-ja', query), await search('ja-tl', query)]).toEqual([[], []]);
  });

  test('resolves for any query', async () => {
    const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-zぁ-ん' %_-]{0,12}$/));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...DIRECTIONS), queries, async (direction, query) => {
        expect(await search(direction, query)).toBeInstanceOf(Array);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('ranks by frequency under a prefix that has too many keys to scan', async () => {
    const entries = Array.from({ length: 400 }, (_, index) =>
      createEntry(`ka${index + 100}`, createSense('蚊', 'か'), { frequencyBand: index === 399 ? 1 : 2 }),
    );
    const largeDatabase = openNodeDatabase();
    await writeDictionaryTables(largeDatabase, entries);
    const matches = await createDictionary(largeDatabase).searchEntries({
      query: 'ka',
      direction: 'tl-ja',
      limit: 2,
    });
    await largeDatabase.close();
    expect(describeMatches(matches)).toEqual(['ka499 prefix', 'ka100 prefix']);
  });
});

describe('lookups', () => {
  test('every entry is read back unchanged, in the requested order', async () => {
    expect(await dictionary.getEntries(getIds(SAMPLE_ENTRIES))).toEqual(SAMPLE_ENTRIES);
  });

  test('getEntries follows a replaced id and skips an unknown one', async () => {
    expect(getIds(await dictionary.getEntries(['unknown', 'retired']))).toEqual(['báhay']);
  });

  test('getEntriesByJapanese lists the preferred entry first', async () => {
    expect(getIds(await dictionary.getEntriesByJapanese('家', 'いえ'))).toEqual(['báhay', 'tahánan']);
  });

  test('getEntriesByRoot includes the root itself', async () => {
    expect(getIds(await dictionary.getEntriesByRoot('kain'))).toEqual(['kumáin', 'káin']);
  });

  test('getEntriesByCategory returns only that category', async () => {
    expect(getIds(await dictionary.getEntriesByCategory('home'))).toEqual(['báhay', 'tahánan']);
  });

  test('getCategoryCounts counts the categories in use', async () => {
    expect(await dictionary.getCategoryCounts()).toEqual({ home: 2, body: 1 });
  });

  test.each(['gágo', 'ang', 'káin'])('getStudyEntries leaves out %s', async (id) => {
    expect(getIds(await dictionary.getStudyEntries({ limit: 100 }))).not.toContain(id);
  });

  test('getStudyEntries orders by frequency band', async () => {
    const bands = (await dictionary.getStudyEntries({ limit: 100 })).map((entry) => entry.frequencyBand);
    expect([...new Set(bands)]).toEqual([1, 2, 3, 4]);
  });

  test('filterFamilySafeIds applies the limit to the matching ids, in the requested order', async () => {
    const entryIds = ['gágo', 'tinápay', 'báhay', 'súsì'];
    expect(await dictionary.filterFamilySafeIds(entryIds, { limit: 2 })).toEqual(['tinápay', 'báhay']);
  });
});

describe('getWordOfDay', () => {
  const getDate = (dayNumber: number): string =>
    new Date(Date.UTC(2024, 0, 1 + dayNumber)).toISOString().slice(0, 10);

  test('starts with a common word that has an example', async () => {
    expect((await dictionary.getWordOfDay('2024-01-01')).id).toBe('báhay');
  });

  test('repeats after as many days as there are entries', async () => {
    expect((await dictionary.getWordOfDay(getDate(await dictionary.getEntryCount()))).id).toBe('báhay');
  });

  test('shows every entry but the vulgar one', async () => {
    const words = await Promise.all(
      SAMPLE_ENTRIES.map((_, index) => dictionary.getWordOfDay(getDate(-index))),
    );
    expect(new Set(getIds(words))).toEqual(new Set(getIds(SAMPLE_ENTRIES).filter((id) => id !== 'gágo')));
  });
});

describe('segmentText', () => {
  test.each<[Language, string, string[]]>([
    ['tl', 'Kumakain ako, Juan!', ['Kumakain=kumain', 'ako=ako', 'Juan=']],
    [
      'tl',
      'Nagbayad ng buwis ang kapehan',
      ['Nagbayad ng buwis=magbayad ng buwis', 'ang=ang', 'kapehan=kapehan'],
    ],
    ['ja', '私は勉強しています。', ['私=ako', 'は=ang', '勉強しています=mag-aral']],
    ['ja', 'パンを', ['パン=tinapay', 'を=']],
    ['ja', '😀 山田はﾊﾟﾝ', ['山田=', 'は=ang', 'ﾊﾟﾝ=tinapay']],
  ])('splits %s %j at its offsets', async (language, text, expected) => {
    const segments = await dictionary.segmentText(text, language, userEntries);
    expect(
      segments.map(({ start, end, match }) => `${text.slice(start, end)}=${match?.entry.tl ?? ''}`),
    ).toEqual(expected);
  });
});
