import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('noun phrases', () => {
  it.each([
    ['an adjective takes the linker', 'これは新しい靴です。', 'Bagong sapatos ito.'],
    ['a demonstrative follows its noun', 'この町は静かだ。', 'Tahimik ang bayang ito.'],
    [
      'a personal name takes si, ni and kay',
      '山田さんは佐藤さんの本を鈴木さんに貸した。',
      'Ipinahiram ni Yamada ang libro ni Sato kay Suzuki.',
    ],
    ['a list shares one marker', '私は米と魚と卵を買った。', 'Bumili ako ng bigas, isda at itlog.'],
    ['a relative clause about its subject', '歌っている人は私の先生です。', 'Guro ko ang taong kumakanta.'],
    [
      'a relative clause about its object',
      '母が作った服を見ました。',
      'Nakita ko ang damit na ginawa ng nanay ko.',
    ],
    ['an activity is an infinitive after gusto', '私は歌うのが好きです。', 'Gusto kong kumanta.'],
    ['a comparison takes mas', '私は弟より若い。', 'Mas bata ako kaysa sa kapatid kong lalaki.'],
    ['a superlative', 'この店が一番安い。', 'Pinakamura ang tindahang ito.'],
    ['a topic that owns the subject', '彼女は髪が長い。', 'Mahaba ang buhok niya.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
