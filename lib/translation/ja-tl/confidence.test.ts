import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the approximate mark', () => {
  it.each([
    ['an unknown word', '彼は韜晦した。'],
    ['a compound that no table lists', '鉛筆政策が変わった。'],
    ['a verb with many senses and no collocation', '彼は線をかけた。'],
    ['a speaker that a polite instruction does not name', '手術の後は歩けません。'],
    ['a record that may concern either party', '家賃を滞納しています。'],
    ['leave that may be for the parent or the child', '娘が風邪をひいたので、休ませてください。'],
    ['a report that staff may make about someone', '今週は3回遅刻しました。'],
    ['an amount whose verb is omitted', '最初の2日間に1錠、3日目から3錠飲んでください。'],
    ['a person who may act or receive in a wish', '兄に電話してほしい。'],
    ['a treatment inside a request', '点滴をして、明日来てください。'],
    ['casual news of several clauses that names nobody', '朝は来たけど、昼に帰ったよ。'],
    ['a speaker in a sentence with the terms of a notice', '水道の点検で台所に入ります。'],
    ['a subject that two verbs could take', '妹が借りた本を読んだ。'],
    ['a negation that may cover the verb before it', '手を洗って寝なかった。'],
  ])('is set for %s', async (_, source) => {
    expect((await translateSentence(source)).isApproximate).toBe(true);
  });

  it.each([
    ['a plain statement', '私は毎朝パンを食べます。'],
    ['a record that names its subject', '父は家賃を滞納しています。'],
    ['a casual report of a deliberate act', '安かったから、靴を買った。'],
    ['a verb whose sense a collocation selects', '彼は電話をかけた。'],
  ])('is not set for %s', async (_, source) => {
    expect((await translateSentence(source)).isApproximate).toBe(false);
  });
});
