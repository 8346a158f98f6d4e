import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('amounts in a clause', () => {
  it.each([
    ['a lead time before an action', '食べる20分前に飲む。', /20 minuto bago .*kumain/],
    ['a delay after an action', '食べた2時間後に測る。', /dalawang oras pagkatapos kumain/],
    ['the new value of a change', '家賃が5万円から6万円に上がる。', /mula sa 50,000 yen tungo sa 60,000 yen/],
    ['a count of listed people', '妻と息子の2人が来る。', /dalawang tao \(asawa/],
    [
      'a range before a noun keeps its order',
      '3歳から5歳までの子どもが対象だ。',
      /3 taong gulang hanggang 5 taong gulang/,
    ],
    [
      'parallel values stay with their topics',
      '大人は800円、学生は400円です。',
      /800 yen ang matanda at 400 yen ang estudyante/,
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});

describe('続けて after a duration', () => {
  it('is the verb of a request', async () => {
    expect((await translateSentence('この薬は7日間続けてください。')).text).toContain('Ipagpatuloy');
  });
});

describe('分けて after a number of times', () => {
  it('is the verb of a request', async () => {
    expect((await translateSentence('この薬は2回に分けてください。')).text).toMatch(/^(Pakihati|Hatiin)/);
  });
});
