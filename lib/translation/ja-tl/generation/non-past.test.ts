import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the non-past', () => {
  it.each([
    ['と gives a general truth', '走ると咳が出ます。', 'Kapag tumakbo ako, umuubo ako.'],
    ['a question about a habit is ongoing', 'お酒は飲みますか。', 'Umiinom ka ba ng alak?'],
    ['a custom of a place is ongoing', '日本では箸を使います。', 'Ginagamit ang chopsticks sa Japan.'],
    [
      'a habitual adverb covers a sequence',
      '毎朝起きて、シャワーを浴びます。',
      'Gumigising ako tuwing umaga at nagsho-shower.',
    ],
    ['今日 gives a plan', '今日は母が来ます。', 'Darating ang nanay ko ngayong araw.'],
    ['a repeated failure is ongoing', 'ドアが閉まらない。', 'Hindi nagsasara ang pinto.'],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toBe(expected);
  });
});

describe('a negation after a failed attempt to rouse someone', () => {
  it('is in the present', async () => {
    expect((await translateSentence('父は呼んでも起きません。')).text).toContain('gumigising');
  });
});
