import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('a person of an earlier clause', () => {
  it.each([
    ['a patient is the subject of a later inability', '父が転んで、歩けません。', 'hindi siya makapaglakad'],
    [
      'a patient continues through several symptoms',
      '娘が熱を出して、吐いて、水が飲めません。',
      'hindi siya makainom',
    ],
    ['the carer misses work', '子どもが熱を出して、仕事に行けません。', 'hindi ako makapasok'],
    ['the carer had no sleep', '子どもが熱を出したので、眠れませんでした。', 'hindi ako nakatulog'],
    ['the person called does not answer', '田中さんに電話しましたが、出ませんでした。', 'hindi siya sumagot'],
    ['the person invited does not come', '友達を誘ったけど、来なかった。', 'hindi siya dumating'],
    [
      'the speaker does not answer after being called',
      '先生に呼ばれたけど、答えなかった。',
      'hindi ako sumagot',
    ],
    ['the speaker acts without an absent person', '妻は残業なので、一人で食べます。', 'kakain ako'],
    ['a topic who is present stays the subject', '父は疲れたので、先に寝ました。', 'natulog muna siya'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
