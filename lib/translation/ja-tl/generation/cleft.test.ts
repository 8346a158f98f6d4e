import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('clefts', () => {
  it.each([
    ['the speaker with が volunteers', '私が払います。', 'Ako ang magbabayad.'],
    ['a numerous subject comes first', 'たくさんの人が来た。', 'Maraming tao ang dumating.'],
    ['誰と asks for the companion', '誰と行きましたか。', 'Sino ang kasama mong pumunta?'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
