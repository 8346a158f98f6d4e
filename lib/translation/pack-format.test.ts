// An installed pack outlives an app update. If a change breaks these tests, raise PACK_FORMAT_VERSION.
import type { Language } from '@/lib/language';
import { openPackV1 } from '@/test/fixtures/formats';

import { openTranslationEngine } from './engine';

it.each<[Language, string, string, RegExp]>([
  ['tl', 'memory', 'Aabutin nang isang linggo ang reissuance.', /^再発行には一週間かかります。$/],
  [
    'tl',
    'patterns',
    'Kung tutol kayo sa pasyang ito, maaari kayong umapela sa loob ng 3 buwan.',
    /3か月以内に審査請求/,
  ],
  ['tl', 'lexicon', 'Uminom ng gamot ang pusa.', /^猫[はが]薬を飲/],
  ['ja', 'memory', '1日に何本吸いますか。', /^Ilang stick po ng sigarilyo sa isang araw\?$/],
  [
    'ja',
    'patterns',
    'この決定に不服がある場合は、3か月以内に審査請求をすることができます。',
    /umapela sa loob ng 3 buwan/,
  ],
  ['ja', 'tokenizer and lexicon', '猫が水を飲んだ。', /inom .*tubig/],
])('a format-1 %s pack translates with its %s', async (language, _part, text, expected) => {
  const engine = await openTranslationEngine(language, await openPackV1(language));
  expect((await engine.translateText(text)).text).toMatch(expected);
});
