import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a volitional question', () => {
  it('is no offer inside an indirect question', async () => {
    const { text } = await translateSentence('靴を買おうか迷っている。');
    expect(text).toBe('Pinag-iisipan ko pa kung bibilhin ang sapatos.');
  });
});
