import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('で after a noun', () => {
  it.each([
    [
      'is the copula before a parallel equation',
      '父は会社員で、母は主婦です。',
      'Empleyado ang tatay ko at maybahay ang nanay ko.',
    ],
    [
      'is the copula after an occupation',
      '兄は医者で、東京に住んでいます。',
      'Doktor ang kuya ko at nakatira sa Tokyo.',
    ],
    [
      'marks a place before a verb',
      '父は公園で、毎日走っています。',
      'Tumatakbo ang tatay ko sa parke araw-araw.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
