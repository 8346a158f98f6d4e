import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('aspect and modality', () => {
  it.each([
    ['the past is completed', '私は手紙を書いた。', 'Sumulat ako ng liham.'],
    ['ている is ongoing', '弟は寝ている。', 'Natutulog ang kapatid kong lalaki.'],
    ['a plan is future', '私は明日出かける。', 'Aalis ako bukas.'],
    ['a habit is ongoing', '私は毎朝走る。', 'Tumatakbo ako tuwing umaga.'],
    ['a resulting state is an adjective', 'エレベーターは壊れている。', 'Sira ang elevator.'],
    ['まだ with a negative is hindi pa', '私はまだ払っていません。', 'Hindi pa ako nagbabayad.'],
    ['experience', '私は大阪に行ったことがある。', 'Nakapunta na ako sa Osaka.'],
    ['desire', '私は泳ぎたい。', 'Gusto kong lumangoy.'],
    ['negative desire is ayaw', '私は泳ぎたくない。', 'Ayaw kong lumangoy.'],
    ['obligation', '私は帰らなければならない。', 'Kailangan kong umuwi.'],
    ['the absence of an obligation', 'あなたは来なくてもいい。', 'Hindi mo kailangang dumating.'],
    ['prohibition', 'ここで泳いではいけません。', 'Bawal lumangoy dito.'],
    ['permission', 'ここに座ってもいいですか。', 'Puwede ba akong umupo dito?'],
    ['inability', '私は歩けない。', 'Hindi ako makapaglakad.'],
    [
      'a negation under a possibility stays on the verb',
      '彼は来ないかもしれない。',
      'Baka hindi siya dumating.',
    ],
    ['hearsay is a clitic', '彼は帰ったそうだ。', 'Umuwi raw siya.'],
    ['しか with a negative is lang', '私は水しか飲まない。', 'Tubig lang ang iniinom ko.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
