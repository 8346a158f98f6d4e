import { createSampleTranslator } from '@/test/fixtures/tagalog-lexicon';

const translateSentence = createSampleTranslator();

const CASES: Record<string, [name: string, tagalog: string, expectedValue: string][]> = {
  numbers: [
    ['Spanish thousands and hundreds', 'Dos mil singko siyentos ang buwis.', '2500'],
    ['a fused Spanish numeral', 'Bentesingko pesos ang tinapay.', '25ペソ'],
    ['an English numeral', 'Fifty thousand yen ang buwis.', '5万円'],
    ['ten thousands with a remainder', 'Kinse mil ang buwis.', '1万5000'],
    ['k for thousand', 'Nagbayad ako ng 10k.', '1万'],
    ['half of a multiplier', 'Kalahating milyon ang buwis.', '50万'],
    ['a spoken decimal', 'Trenta y otso punto singko ang lagnat niya.', '38.5'],
    ['blood pressure', 'Nasa 150 over 95 ito.', '150/95'],
    ['a negative temperature', 'Nasa -5 degrees ito.', 'マイナス5度'],
    ['a lower bound with hindi', 'Hindi kukulangin sa 30 katao ang umuwi.', '30人以上'],
    ['a part of a counted whole', 'Tatlo sa sampung tao ang umuwi.', '10人のうち3人'],
    ['a range of two units', 'Edad 6 na buwan hanggang 12 taon ang bata.', '6か月～12歳'],
  ],
  'numbers in other spellings': [
    ['a teen in two words', 'Labing dalawang oras ako natulog.', '12時間'],
    ['a contraction with no apostrophe', 'Tatlumput isang tao ang umuwi.', '31人'],
    ['and inside an English numeral', 'Two hundred and ten yen ang tinapay.', '210円'],
    ['P for pesos', 'P1,200 ang buwis.', '1,200ペソ'],
    ['an English ordinal', 'Nasa 2nd floor ang guro.', '2階'],
    ['pang- before digits', 'Pang-12 ako.', '12人目'],
  ],
  ranges: [
    ['a multiplier that both ends share', 'Apat hanggang limang libong yen ang buwis.', '4000～5000円'],
    ['two shared multipliers', 'Isa hanggang dalawang daang libong yen ang buwis.', '10万～20万円'],
    ['a multiplier of the upper end alone', '800 hanggang isang libong yen ang buwis.', '800～1000円'],
    ['a multiplier after a hyphenated range', '20-30k ang buwis.', '2万～3万'],
    ['digit groups at both ends', '1,000-3,000 yen ang buwis.', '1,000～3,000円'],
    ['hours that share their period', 'Tumakbo ako 7-9 pm.', '午後7時から9時まで'],
    ['hours on both sides of noon', 'Tumakbo ako mula 10 hanggang 3 ng hapon.', '10時から午後3時まで'],
  ],
  'calendar and clock': [
    ['an abbreviated month', 'Uuwi ako sa Okt 9.', '10月9日'],
    ['May before a day', 'Uuwi ako sa May 9.', '5月9日'],
    ['an ordinal day with no month', 'Uuwi ako sa ika-20.', '20日に'],
    ['two days of one month', 'Tatakbo ako sa Abril 6 at 7.', '4月6日と7日'],
    ['twelve at night', 'Umuwi ako nang 12:15 am.', '夜中の12時15分'],
    ['a full stop between hour and minute', 'Uuwi ako nang 6.45 ng umaga.', '午前6時45分'],
    ['pasado after the hour', 'Umuwi ako nang alas-dos pasado.', '2時過ぎ'],
  ],
  doses: [
    ['a decimal with no leading zero', 'Kumain ka ng .5 ml.', '0.5ml'],
    ['a whole number and a fraction', 'Kumain ka ng 2 1/2 tableta.', '2.5錠'],
    ['a whole number and a fraction sign', 'Kumain ka ng 1½ tableta.', '1.5錠'],
    ['half a tablet', 'Bumili ka ng kalahating tableta.', '0.5錠'],
    ['one teaspoon', 'Kumain ka ng isang kutsarita.', '小さじ1杯'],
    ['tig- with a repeated syllable', 'Kumain kayo ng tig-iisang tableta.', '1錠ずつ'],
    ['a frequency with x', 'Kumain ka 3x a day.', '1日に3回'],
    ['a frequency without sa', 'Kumain ka dalawang beses isang araw.', '1日に2回'],
    ['an ordinal interval', 'Kumain ka tuwing ikaanim na oras.', '6時間ごと'],
    ['minsan as once', 'Minsan sa isang linggo ako tumatakbo.', '1週間に1回'],
    ['a rate after its noun', 'Bumili ka ng tatlong litrong tubig bawat tao.', '1人あたり'],
    ['a duration before a clause', 'Kainin ito tatlumpung minuto bago matulog.', '寝る30分前に'],
    ['a duration after a clause', 'Tumakbo ka dalawang oras pagkatapos kumain.', '食べた2時間後に'],
    ['a ban from a duration before a clause', 'Huwag kumain tatlong oras bago matulog.', '寝る3時間前から'],
  ],
  'clock times': [
    ['minutes before the hour', 'Menos diyes para alas-nuwebe ako uuwi.', '9時の10分前'],
    ['menos after the hour', 'Alas-otso menos singko ako uuwi.', '8時の5分前'],
    ['minutes in two words', 'Alas-siyete kuwarenta y singko ako uuwi.', '7時45分'],
    ['an approximate hour', 'Umuwi siya bandang alas-6.', '6時ごろ'],
    ['pasado', 'Pasado alas-diyes siya umuwi.', '10時過ぎ'],
    ['an hour of a day', 'Uuwi ako bukas ng alas-otso ng umaga.', '明日の午前8時'],
  ],
  dates: [
    ['a Spanish day', 'Uuwi ako sa a-beinte ng Disyembre.', '12月20日'],
    ['a Spanish day without its month', 'Uuwi ako sa a-kinse.', '15日'],
    ['an ordinal day', 'Umuwi ako noong ikalima ng Hunyo 1985.', '1985年6月5日'],
    ['a range of days', 'Magtatrabaho ako sa Marso 3 hanggang 5.', '3月3日～5日'],
    ['two weeks of the month', 'Tumatakbo ako tuwing una at ikatlong Miyerkules.', '毎月第1・第3水曜日'],
    ['a month of this year', 'Umuwi siya noong Hunyo ng taong ito.', '今年の6月'],
    ['an era', 'Nagsimula ito noong 356 BCE.', '紀元前356年'],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  it.each(cases)('keeps the value of %s', async (_name, tagalog, expectedValue) => {
    expect((await translateSentence(tagalog)).text).toContain(expectedValue);
  });
});
