import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a set phrase inside a sentence', () => {
  it.each([
    [
      'keeps its occasion before another clause',
      'プレゼントありがとう、大切にするね。',
      'Salamat sa regalo, iingatan ko.',
    ],
    [
      'stays whole before another greeting',
      '誕生日おめでとう、元気でね。',
      'Maligayang kaarawan, ingat lagi.',
    ],
    ['takes a time', '今日はよろしくお願いします。', 'Umaasa po ako sa inyo ngayong araw.'],
    ['takes the person who is greeted', '奥さんによろしく伝えてね。', 'Ikumusta mo ako sa asawa.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('a person before a comma and an order', () => {
  it('is spoken to, and not listed with the object', async () => {
    expect((await translateSentence('お母さん、鍵をかけるのを忘れないでね。')).text).toMatch(/^Nanay, huwag/);
  });
});

describe('a reason before an indirect question', () => {
  it('belongs to the request', async () => {
    expect((await translateSentence('書類を渡しますので、間違いがないか見てください。')).text).toMatch(
      /kaya pakitingnan/,
    );
  });
});
