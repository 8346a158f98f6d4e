import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('と after a predicate', () => {
  it.each([
    ['is a condition before a noun with する that reports nothing', '急がないと遅刻する。', /^Kapag hindi /],
    ['is a condition before another negation', '会員でないと予約できない。', /^Kapag hindi miyembro/],
    ['is a quotation before a noun with する that reports', '彼は知らないと主張した。', / na hindi /],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});

describe('と before 心配する', () => {
  it('is a condition', async () => {
    expect((await translateSentence('連絡がないと心配するよ。')).text).toMatch(/^Kapag/);
  });
});
