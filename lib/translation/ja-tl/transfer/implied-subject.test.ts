import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the subject in service language', () => {
  it.each([
    [
      'the office performs a humble subordinate verb',
      'カードをお返しするまで、動かないでください。',
      'Huwag po kayong gumalaw hanggang sa ibalik namin ang card.',
    ],
    [
      'こちらから names the office',
      'こちらからご連絡するまでお待ちください。',
      'Maghintay po kayo hanggang sa kontakin namin kayo.',
    ],
    ['a finding leaves the body part without an owner', '扁桃腺が腫れていますね。', 'Namamaga ang tonsil.'],
    ['a complaint keeps the speaker as the owner', '腕が腫れているんです。', 'Namamaga ang braso ko.'],
    [
      'a group activity has no subject',
      '3時に校門に集合します。',
      'Magtitipon sa school gate nang alas-tres.',
    ],
    [
      'the schedule of an event day has no subject',
      '当日はバスで移動します。',
      'Lilipat sakay ng bus sa mismong araw.',
    ],
    [
      'a required document has no author',
      '診断書は一か月以内に作成したものに限ります。',
      'Medical certificate na ginawa sa loob ng isang buwan lang.',
    ],
    [
      'a closed area is closed to anyone',
      'この区域には入れません。',
      'Hindi maaaring pumasok sa lugar na ito.',
    ],
    ['one is glad to have met the listener', 'また会えてよかった。', 'Mabuti at nakita kita ulit.'],
    [
      'a humble condition of a request has no subject',
      'ご相談したいときは、電話してください。',
      'Kapag gustong kumonsulta, tumawag po kayo.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('the listener as the omitted subject', () => {
  it.each([
    ['a wish with a goal of motion', '学校まで迎えに来てほしい。', 'sunduin mo ako'],
    ['a wish softened by と思う', 'お酒をやめてほしいと思っています。', 'tumigil ka'],
    ['both verbs of a wish', '家に帰って寝てほしい。', 'Gusto kong umuwi ka sa bahay at matulog'],
    ['the event before a question about elapsed time', '結婚してから何年になりますか。', 'nagpakasal ka'],
    ['a wish with a verb that a thing also does', 'ここに残ってほしい。', 'manatili ka'],
    ['a rule with てもらいます', '壊した場合は、払ってもらいます。', 'magbabayad ka'],
    ['a demand with てもらわないと困る', '明日払ってもらわないと困ります。', 'Kailangan mong'],
  ])('acts in %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});
