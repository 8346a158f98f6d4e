import { parseValues } from './parse-value';

describe('parseValues', () => {
  it.each([
    ['digits mixed with 万 and 千', '12万3千円', '123,000 yen'],
    ['kanji digits', '二千五百ペソ', '2,500 piso'],
    ['millions', '350万人', '3.5 milyong tao'],
    ['a small count in words', '4回', 'apat na beses'],
    ['a range that shares its unit', '20~30万円', '200,000 hanggang 300,000 yen'],
    ['a percentage', '8%', '8%'],
    ['tenths', '3割', '30%'],
    ['a fraction', '3分の1', '1/3'],
    ['a fever', '38度5分', '38.5 degrees'],
    ['a rate', '週に2回', 'dalawang beses sa isang linggo'],
    ['a half', '2時間半', 'dalawang oras at kalahati'],
    ['an ordinal', '3階', 'ikatlong palapag'],
    ['a whole hour', '午後4時', 'alas-kuwatro ng hapon'],
    ['an hour with minutes', '午前7時5分', '7:05 ng umaga'],
    ['a date with its weekday', '6月2日(火)', 'Hunyo 2 (Martes)'],
    ['an era year', '平成10年8月1日', 'Agosto 1, 1998'],
    ['the first year of an era', '令和元年', '2019'],
    ['a number of years, which is no date', '15年', '15 taon'],
    ['minutes before the hour', '8時5分前', 'limang minuto bago mag-alas-otso'],
    ['an hour after midnight', '深夜3時', 'alas-tres ng madaling-araw'],
    ['a list of weekdays', '毎週火・木', 'tuwing Martes at Huwebes'],
    ['a few items', '3点', 'tatlo'],
    ['a score', '85点', '85 puntos'],
    ['a daily amount', '1日5グラム', '5 gramo sa isang araw'],
    ['years and months, which are no rate', '2年6か月', 'dalawang taon at anim na buwan'],
    ['an amount for each person and day', '1人1日2リットル', '2 litro bawat tao sa isang araw'],
    ['a series of doses', '朝2錠、夜1錠', 'dalawang tableta sa umaga at isang tableta sa gabi'],
    ['a proportion', '5人に1人', 'isa sa bawat limang tao'],
    ['an upper limit', '500円以内', 'hindi hihigit sa 500 yen'],
    ['a band of temperatures', '38度台', '38.0 hanggang 38.9 degrees'],
    ['a time after a meal', '食後30分以内', 'sa loob ng 30 minuto pagkatapos kumain'],
    ['a temperature below zero', '氷点下3度', '-3 degrees'],
    ['a phone number', '03-1234-5678', '03-1234-5678'],
  ])('reads %s', (_, text, expected) => {
    expect(parseValues(text)[0]).toMatchObject({ length: text.length, lexeme: { tl: expected } });
  });

  it('finds no date in a thirteenth month', () => {
    expect(parseValues('13月').map(({ lexeme }) => lexeme.kind)).not.toContain('date');
  });
});
