import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('honorific and elliptical verbs', () => {
  it.each([
    ['お and a stem before ください', 'こちらにお座りください。', 'Umupo po kayo dito.'],
    ['お and a stem before する', '私が書類をお送りします。', 'Ako po ang magpapadala sa inyo ng dokumento.'],
    ['お持ちですか is a state', '鍵をお持ちですか。', 'May susi po ba kayo?'],
    ['中 after a verbal noun is ongoing', '母は買い物中です。', 'Namimili ang nanay ko.'],
    ['a verbal noun with an object is a verb', '警察が住所を確認。', 'Kinukumpirma ng pulis ang address.'],
    ['どうする asks what', 'あなたはどうしますか。', 'Ano ang gagawin mo?'],
    [
      'a verbal noun before お願いします is a request',
      '写真の提出をお願いします。',
      'Ipasa po ninyo ang litrato.',
    ],
    [
      '方 after a stem is a manner',
      '私は切符の買い方を知らない。',
      'Hindi ko alam ang paraan ng pagbili ng tiket.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
