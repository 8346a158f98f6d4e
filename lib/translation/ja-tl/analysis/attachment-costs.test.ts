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

describe('a negative clause before a condition and a request', () => {
  it.each([
    [
      'is part of the condition when it has a subject',
      '熱が下がらず、咳がひどくなったら、受診してください。',
      /^Kapag hindi bumaba/,
    ],
    [
      'is part of the condition when it is an inability',
      '歩けず、腫れている場合は、来てください。',
      /^Kung hindi /,
    ],
    ['is part of a past case', '予約をせず、来院した場合は、お待ちください。', /^Kung hindi /],
    ['is an order when it is a deliberate act', '無理をせず、痛いときは休んでください。', /^Huwag /],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});

describe('a bare noun before a comma and a statement', () => {
  it.each([
    [
      'is the object when a person is the subject',
      '私の傘、弟が持っていった。',
      'Dinala ng kapatid kong lalaki ang payong ko.',
    ],
    [
      "is the subject when it is the listener's child",
      'お子さん、熱がありますね。',
      'May lagnat po ang anak ninyo.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
