import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('〜ば〜ほど', () => {
  it.each([
    [
      'gives a verb lalo',
      '歩けば歩くほど足が痛くなります。',
      'Habang naglalakad ako, lalong sumasakit ang paa ko.',
    ],
    ['gives both adjectives mas', '人が多ければ多いほど楽しい。', 'Habang mas marami ang tao, mas masaya.'],
    [
      'keeps the negation under lalo',
      '高ければ高いほど売れません。',
      'Habang mas mataas, lalong hindi nabebenta.',
    ],
    [
      'reads an adjectival noun',
      '部屋は静かなら静かなほどいい。',
      'Habang mas tahimik, mas mabuti ang kuwarto.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
