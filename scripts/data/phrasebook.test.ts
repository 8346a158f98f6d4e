import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PHRASE_SECTIONS, SITUATION_IDS } from '@/lib/phrasebook/phrase';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { readPhrasebook } from './phrasebook';

test('every situation has phrases to say and to hear', () => {
  const sections = new Set(readPhrasebook().map(({ situationId, section }) => `${situationId} ${section}`));
  expect(sections.size).toBe(SITUATION_IDS.length * PHRASE_SECTIONS.length);
});

test.each([
  ['an unknown section', 'ask\tTulong!\t助けて！\tたすけて！', 'emergency.tsv:2: section'],
  ['kanji in a reading', 'say\tTulong!\t助けて！\t助けて！', 'emergency.tsv:2: reading: must be kana'],
  [
    'the reading of another phrase',
    'say\tTulong!\t助けて！\tかじ だ！',
    'emergency.tsv:2: reading: does not match',
  ],
])('rejects %s, naming the line', (_name, row, expectedMessage) => {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'emergency.tsv'), `section\ttl\tja\treading\n${row}\n`);
  expect(() => readPhrasebook(directory)).toThrow(expectedMessage);
});
