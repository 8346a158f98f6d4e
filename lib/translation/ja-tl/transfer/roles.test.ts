import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('roles', () => {
  it.each([
    [
      'a topic that is cared for is the object',
      '赤ちゃんは起こさないでください。',
      'Huwag po ninyong gisingin ang sanggol.',
    ],
    ['the が of 持っている holds the topic', '私の鍵は兄が持っています。', 'Nasa kuya ko ang susi ko.'],
    ['a topic is the causee', '犬は兄が散歩させます。', 'Pinapapasyal ng kuya ko ang aso.'],
    ['the が of 心配 marks the object', '私は父が心配です。', 'Nag-aalala ako sa tatay ko.'],
    ['a day that is a topic tells when', '休みの日は洗濯します。', 'Maglalaba ako sa araw ng pahinga.'],
    [
      'a topic has the wish of てほしい',
      '父は兄に働いてほしい。',
      'Gusto ng tatay ko na magtrabaho ang kuya ko.',
    ],
    [
      'a relative who is asked about a thing is a vocative',
      'ママ、私の帽子はどこ？',
      'Nanay, nasaan ang sombrero ko?',
    ],
    ['a relative is otherwise the subject of a question', 'お父さん、もう帰った？', 'Umuwi na ba ang tatay?'],
    ['a title with a comma is a vocative', '田中さん、問題があります。', 'Tanaka, may problema ako.'],
    ['the genitive of an activity is its object', '台所の掃除をしてください。', 'Pakilinis po ang kusina.'],
    ['an antecedent selects the sense', '押したボタンは赤い。', 'Pula ang butones na pinindot ko.'],
    ['a question word with permission means any', 'いつ帰ってもいい。', 'Puwede kang umuwi kahit kailan.'],
    ['で names the reason of an absence', '仕事で行けません。', 'Hindi ako makapunta dahil sa trabaho.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('a person with に who does not act', () => {
  it.each([
    ['the recipient of てある', '母には伝えてあります。', 'sa nanay'],
    ['the addressee of a wished message', '父には言わないでほしい。', 'sa tatay'],
    ['the target of an effect', '子どもには影響がありません。', 'epekto sa bata'],
  ])('is %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});

describe('少し after a person', () => {
  it('does not count the person', async () => {
    expect((await translateSentence('父は少し熱を出しています。')).text).toContain(
      'ang tatay ko nang kaunti',
    );
  });
});
