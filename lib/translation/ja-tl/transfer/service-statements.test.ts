import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

const SPEAKER_PRONOUN = /\ba?ko(ng)?\b/;

describe('a statement of an office, a clinic or a school', () => {
  it.each([
    ['a record of arrears', '家賃を滞納しています。'],
    ['a record of eligibility', '申請する資格がありません。'],
    ['the reason for a decision', '税金を払っていないので、証明書は出せません。'],
    ['a policy', '支払った手数料は返しません。'],
    ['a report on a child', '休み時間に転びました。'],
    ['a record in a cleft', '払っていないのは、3月です。'],
    ['the reason for a ruling', '働いていなかったので、税金はかかりません。'],
    ['a required procedure', '手術をしなければなりません。'],
    ['a requirement with てからでないと', '予約してからでないと借りられません。'],
    ['a requirement with てもらえません', '契約しないと、働いてもらえません。'],
    ['a record of an absence', '昨日も無断で休んでいます。'],
    ['a payment in a rule', '払った料金は戻りません。'],
    ['a side effect', 'のどが渇くことがあります。'],
    ['a dosage', 'この薬は朝に2錠飲みます。'],
    ['an arrangement', '来週から入院することになります。'],
    ['the condition of a directive', 'また遅刻したら、辞めてもらいます。'],
  ])('has no speaker pronoun in %s', async (_, source) => {
    expect((await translateSentence(source)).text).not.toMatch(SPEAKER_PRONOUN);
  });
});

describe('a record with evidence for the speaker', () => {
  it('has the speaker pronoun after んです', async () => {
    expect((await translateSentence('家賃を滞納しているんです。')).text).toMatch(SPEAKER_PRONOUN);
  });
});

describe('the effect of a treatment', () => {
  it('is not felt by the speaker who gives it', async () => {
    expect((await translateSentence('麻酔をしますから、何も感じません。')).text).toContain(
      'kaya walang nararamdaman',
    );
  });
});
