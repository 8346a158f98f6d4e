import type { Direction } from '@/lib/language';
import { createEntry, createSense, createVerbEntry, SAMPLE_ENTRIES } from '@/test/fixtures/sample-entries';

import { getSense } from './matches';
import { createMemoryStore } from './memory-store';
import { searchStores } from './search';

const store = createMemoryStore([
  ...SAMPLE_ENTRIES,
  createVerbEntry('tumúlo', 'um', 'tulo', createSense('垂れる', 'たれる', 'ichidan')),
  createEntry('túlong', createSense('助け', 'たすけ')),
  createEntry('túlò', createSense('滴', 'しずく'), { frequencyBand: 3 }),
  createEntry('datíng', createSense('到着', 'とうちゃく')),
  createEntry('dáti', createSense('以前', 'いぜん')),
  createEntry('áraw-áraw', createSense('毎日', 'まいにち')),
  createEntry('bank code', createSense('銀行コード', 'ぎんこうコード')),
  createEntry('bangkáy', createSense('遺体', 'いたい'), { labels: ['sensitive'] }),
  createEntry('napakasakít', createSense('痛い', 'いたい', 'i-adjective')),
  createEntry('tuntúnin', createSense('規定', 'きてい')),
  createEntry('pulô', createSense('島', 'しま')),
  createEntry('mag-isá', createSense('一人', 'ひとり')),
  createEntry('pag-aáral', createSense('勉強', 'べんきょう')),
  createVerbEntry('isuót', 'i', 'suot', createSense('着る', 'きる', 'ichidan')),
  createVerbEntry('dumatíng', 'um', 'dating', createSense('来る', 'くる', 'kuru')),
  createVerbEntry('magkítà', 'mag', 'kita', createSense('会う', 'あう', 'godan')),
  createVerbEntry('magkaroón', 'mag', 'roon', createSense('ある', 'ある', 'godan')),
  createVerbEntry('gumawâ', 'um', 'gawa', createSense('する', 'する', 'suru')),
]);

async function listMatches(direction: Direction, query: string) {
  const matches = await searchStores([store], { query, direction, limit: 50 });
  return matches.map(
    (match) => `${direction === 'tl-ja' ? match.entry.tl : getSense(match).ja} ${match.matchType}`,
  );
}

describe('Tagalog', () => {
  test.each([
    [
      'reads no linker on a form of another verb',
      'nakakatulong',
      ['makatulong inflected', 'tulong inflected'],
    ],
    ['reads no linker on a rarer word', 'tulong', ['tulong exact', 'makatulong substring']],
    ['reads a linker on a word that is as frequent', 'dating', ['dating exact', 'dati inflected']],
    ['reads a final 2 as a doubled word', 'araw2', ['araw-araw inflected']],
    ['finds no substring across two words', 'kc', []],
    ['finds a substring from the start of a later word', 'ng buw', ['magbayad ng buwis substring']],
    ['suggests a word without its marker and enclitics', 'Ang ospital po ba?', ['ospital suggestion']],
  ])('%s', async (_name, query, expected) => {
    expect(await listMatches('tl-ja', query)).toEqual(expected);
  });
});

describe('Japanese', () => {
  test.each([
    ['keeps a voicing mark', 'かぎ', ['鍵 exact']],
    ['does not read ハン as パン', 'ハン', []],
    [
      'reads romaji as a conjugation before a longer vowel',
      'kite',
      ['来る inflected', '着る inflected', '規定 prefix'],
    ],
    ['ranks a verb that is written in kana first', 'あった', ['ある inflected', '会う inflected']],
    ['ranks a labelled homophone last', 'いたい', ['痛い exact', '遺体 exact']],
    ['reads no noun into a form of する', 'しました', ['する inflected']],
    ['lists the noun of a する verb', '勉強します', ['勉強する inflected', '勉強 inflected']],
    ['reads a digit before a counter as its kanji', '１人', ['一人 exact']],
    ['suggests a word without its particles', '病院には', ['病院 suggestion']],
    ['suggests a word without the copula', '金曜日ですか？', ['金曜日 suggestion']],
    ['suggests a romaji word without its particle', 'watashi wa', ['私 suggestion']],
  ])('%s', async (_name, query, expected) => {
    expect(await listMatches('ja-tl', query)).toEqual(expected);
  });
});
