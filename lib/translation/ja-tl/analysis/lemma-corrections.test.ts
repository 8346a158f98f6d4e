import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('入れる', () => {
  it.each([
    [
      'is "can enter" after a clause with its own object',
      'マスクをしないと病室に入れません。',
      'Kapag hindi isinuot ang face mask, hindi maaaring pumasok sa kuwarto sa ospital.',
    ],
    [
      'is "can enter" in a question about a place',
      '何時から会場に入れますか。',
      'Mula anong oras puwedeng pumasok sa venue?',
    ],
    [
      'is "put in" after a container',
      '塩は鍋の中に入れません。',
      'Hindi ako naglalagay ng asin sa loob ng kaldero.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('入れません after a described person', () => {
  it('is the potential of 入る', async () => {
    expect((await translateSentence('マスクをしていない人は、中に入れません。')).text).toContain('pumasok');
  });
});
