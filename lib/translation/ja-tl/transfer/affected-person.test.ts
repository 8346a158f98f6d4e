import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('passives', () => {
  it.each([
    ['the speaker is the omitted patient', '店長に叱られた。', 'Pinagalitan ako ng store manager.'],
    ['the listener is the patient of a question', '犬にかまれましたか。', 'Kinagat ka ba ng aso?'],
    ['the speaker owns the object', '弟に時計を壊された。', 'Sinira ng kapatid kong lalaki ang relo ko.'],
    [
      'a stated patient owns the object',
      '娘は犬に手をかまれた。',
      'Kinagat ng aso ang kamay ng anak kong babae.',
    ],
    ['a vehicle is an agent', '兄は車にはねられた。', 'Nabundol ng kotse ang kuya ko.'],
    ['an intransitive passive becomes active', '赤ちゃんに泣かれた。', 'Umiyak ang sanggol.'],
    [
      'the wish of a passive belongs to the speaker',
      '母にほめられたい。',
      'Gusto kong purihin ako ng nanay ko.',
    ],
    [
      'a reported prohibition takes huwag',
      '医者に走らないように言われた。',
      'Sinabi sa akin ng doktor na huwag tumakbo.',
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('favours', () => {
  it.each([
    ['the speaker receives with くれる', '姉が靴をくれた。', 'Binigyan ako ng ate ko ng sapatos.'],
    ['the listener receives with てあげる', '傘を貸してあげる。', 'Papahiramin kita ng payong.'],
    [
      'a service is for the speaker',
      '父がケーキを買ってくれた。',
      'Bumili ng keyk ang tatay ko para sa akin.',
    ],
    [
      'the speaker is the causee of させてくれる',
      '店長が帰らせてくれない。',
      'Hindi ako pinapauwi ng store manager.',
    ],
    [
      'the listener receives the favour in advice',
      '誰かに手伝ってもらったほうがいい。',
      'Mas mabuting may tumulong sa iyo.',
    ],
    [
      'てもらってください delegates',
      '会社に書類を作ってもらってください。',
      'Pakihiling po sa kumpanya na gumawa ng dokumento.',
    ],
    [
      'a request names a third party with に',
      '通訳に来てもらえますか。',
      'Puwede po bang pumunta ang interpreter?',
    ],
    ['a humble verb is directed at the listener', 'あとでお呼びします。', 'Tatawagin ko po kayo mamaya.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});
