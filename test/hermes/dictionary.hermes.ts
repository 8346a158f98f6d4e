import { findMatchRange } from '@/lib/dictionary/highlight';
import { createMemoryStore } from '@/lib/dictionary/search/memory-store';
import { searchStores } from '@/lib/dictionary/search/search';
import { segmentText } from '@/lib/dictionary/search/segment-text';
import { getWordOfDayIndex } from '@/lib/dictionary/word-of-day';
import { convertToRomaji } from '@/lib/japanese/romaji';
import { inflectVerb } from '@/lib/tagalog/inflection';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';
import { INFLECTION_CASES } from '@/test/fixtures/inflection-cases';
import { createVerbEntry, SAMPLE_ENTRIES } from '@/test/fixtures/sample-entries';
import { SEARCH_CASES, UNMATCHED_QUERIES } from '@/test/fixtures/search-cases';

import { assertEqual, defineTest } from './harness';

const stores = [createMemoryStore(SAMPLE_ENTRIES)];

for (const [direction, query, headword, matchType] of SEARCH_CASES) {
  defineTest(`${direction} "${query}" finds ${headword}`, async () => {
    const [match] = await searchStores(stores, { query, direction, limit: 10 });
    assertEqual([match?.entry.stressedTl, match?.matchType], [headword, matchType]);
  });
}

UNMATCHED_QUERIES.forEach((query, index) => {
  defineTest(`unmatched query ${index} returns no match`, async () => {
    assertEqual(await searchStores(stores, { query, direction: 'tl-ja', limit: 10 }), []);
    assertEqual(await searchStores(stores, { query, direction: 'ja-tl', limit: 10 }), []);
  });
});

for (const [infinitive, affixClass, root, completed, ongoing, future] of INFLECTION_CASES) {
  defineTest(`inflects ${infinitive}`, () => {
    assertEqual(inflectVerb(createVerbEntry(infinitive, affixClass, root)), {
      infinitive,
      completed,
      ongoing,
      future,
    });
  });
}

defineTest('segments Japanese text', async () => {
  const segments = await segmentText(stores, '私は食べました。', 'ja');
  assertEqual(
    segments.map(({ text }) => text),
    ['私', 'は', '食べました'],
  );
});

defineTest('converts a sentence to romaji', () => {
  assertEqual(convertToRomaji('もう ごはん を たべました か。'), 'Mō gohan o tabemashita ka.');
});

defineTest('writes a katakana guide', () => assertEqual(getKatakanaGuide('kumáin'), 'クマーイン'));

defineTest('highlights through accents', () =>
  assertEqual(findMatchRange('kumáin', 'MAI'), { start: 2, end: 5 }),
);

defineTest('counts days from 2024-01-01', () => assertEqual(getWordOfDayIndex('2024-03-01', 1000), 60));
