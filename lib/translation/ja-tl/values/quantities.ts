import { joinLinked, joinWords } from '../generation/text';
import type { Lexeme } from '../lexicon';
import { COUNTER, COUNTERS } from './counters';
import { AMOUNT, convertCount, formatAmount, RANGE } from './counts';
import { formatCardinal, formatDigits, formatOrdinal, NUMBER, parseNumber } from './numbers';
import { defineValueRule, type ValueRule } from './value-rule';

function createOrdinal(number: string, noun = ''): Lexeme {
  const ordinal = formatOrdinal(number);
  if (!noun)
    return { kind: 'quantity', tl: ordinal, template: joinLinked(ordinal, '{}'), flags: ['definite'] };
  return { kind: 'noun', tl: joinLinked(ordinal, noun), flags: ['definite'] };
}

function createNoun(tl: string): Lexeme {
  return { kind: 'noun', tl, flags: ['definite'] };
}

const SCHOOLS: Record<string, string> = { 小: 'elementarya', 中: 'junior high school', 高: 'high school' };

/** The places that a number with 番 names: 3番窓口. */
const NUMBERED_PLACES: Record<string, string> = {
  線: 'platform',
  ホーム: 'platform',
  窓口: 'counter',
  カウンター: 'counter',
  受付: 'reception',
  レジ: 'kahera',
  出口: 'exit',
  ゲート: 'gate',
  搭乗口: 'gate',
  乗り場: 'sakayan',
  のりば: 'sakayan',
  テーブル: 'mesa',
};

/** The units that add up to one duration: 1時間30分, 2泊3日. */
const DURATION_PAIRS = [
  ['時間', '分'],
  ['年', '[かヶカヵケ]月'],
  ['泊', '日'],
  ['分', '秒'],
];

function convertDurationPair(groups: string[]): Lexeme | null {
  const [larger, smaller] = [convertCount(groups.slice(0, 2)), convertCount(groups.slice(2))];
  return larger && smaller && { ...larger, tl: `${larger.tl} at ${smaller.tl}` };
}

export const QUANTITY_RULES: ValueRule[] = [
  defineValueRule(`(${NUMBER})分の(${NUMBER})(錠|包)?`, ([denominator = '', numerator = '', unit = '']) => {
    const tl = joinWords(`${formatDigits(numerator)}/${formatDigits(denominator)}`, COUNTERS.get(unit)?.tl);
    return { kind: 'quantity', tl, template: `${tl} ng {}`, flags: ['measure'] };
  }),
  defineValueRule(`(${NUMBER})割`, ([tenths = '']) => convertCount([`${parseNumber(tenths) * 10}`, '%'])),
  defineValueRule(`(${NUMBER})(割|%|円)(?:引き?|オフ)`, ([number = '', unit = '']) => {
    const amount =
      unit === '割' ? convertCount([`${parseNumber(number) * 10}`, '%']) : convertCount([number, unit]);
    return amount && { kind: 'adjective', tl: `may ${amount.tl} na diskuwento` };
  }),
  defineValueRule(`先着(${NUMBER})(?:名様?|人)`, ([number = '']) =>
    createNoun(`unang ${joinLinked(formatCardinal(number), 'tao')}`),
  ),
  ...DURATION_PAIRS.map(([larger, smaller]) =>
    defineValueRule(`(${NUMBER})(${larger})(${NUMBER})(${smaller})`, convertDurationPair),
  ),
  defineValueRule('([23二三])倍', ([factor = '']) => ({
    kind: 'adjective',
    tl: parseNumber(factor) === 2 ? 'doble' : 'triple',
  })),
  defineValueRule(`(?:マイナス|氷点下|零下)(${NUMBER})(?:度|°C)`, ([degrees = '']) => ({
    kind: 'quantity',
    tl: `-${formatDigits(degrees)} degrees`,
    flags: ['measure'],
  })),
  // 度 counts times up to a few, and degrees beyond that.
  defineValueRule(
    '([0-9]{2,3}(?:\\.[0-9])?|[二三四]十[一二三四五六七八九]?)度(?:([0-9一二三四五六七八九])分)?',
    ([degrees = '', tenths]) => ({
      kind: 'quantity',
      tl: `${formatDigits(degrees)}${tenths ? `.${formatDigits(tenths)}` : ''} degrees`,
      flags: ['measure'],
    }),
  ),
  defineValueRule(`(${NUMBER})(?:番目|つ目|人目|個目)`, ([number = '']) => createOrdinal(number)),
  defineValueRule(`(${NUMBER})(${COUNTER})目`, ([number = '', counter = '']) =>
    createOrdinal(number, COUNTERS.get(counter)?.tl),
  ),
  defineValueRule(`第(${NUMBER})(?:回目|[回次代])?`, ([number = '']) => ({
    kind: 'prefix',
    tl: joinLinked(formatOrdinal(number), '{}'),
  })),
  defineValueRule(`(${NUMBER})回分`, ([number = '']) =>
    createNoun(joinLinked(formatCardinal(number), 'dosis')),
  ),
  defineValueRule(`(${NUMBER})人(?:兄弟|姉妹|きょうだい)`, ([number = '']) => ({
    kind: 'noun',
    tl: joinLinked(formatCardinal(number), 'magkakapatid'),
  })),
  defineValueRule(`(${NUMBER})(?:人|名)分`, ([number = '']) => {
    const tl = `para sa ${joinLinked(formatCardinal(number), 'tao')}`;
    return { kind: 'quantity', tl, template: `{} ${tl}` };
  }),
  defineValueRule(`第(${NUMBER})[、・と]第?(${NUMBER})`, ([first = '', second = '']) => ({
    kind: 'prefix',
    tl: `${formatOrdinal(first)} at ${joinLinked(formatOrdinal(second), '{}')}`,
  })),
  defineValueRule(`第(${NUMBER})期分?`, ([number = '']) => createOrdinal(number, 'hulog')),
  defineValueRule('震度([1-7])(強|弱)?', ([grade, half]) =>
    createNoun(`intensity ${half ? (half === '強' ? 'upper ' : 'lower ') : ''}${grade}`),
  ),
  defineValueRule(`(${NUMBER})階`, ([number = '']) => ({
    ...createOrdinal(number, 'palapag'),
    semanticClass: 'place',
  })),
  // 点 counts a few items, and the points of a score beyond that.
  defineValueRule('([0-9]{2,3})点', ([score]) => convertCount([score ?? '', 'ポイント'])),
  defineValueRule(`生後(${NUMBER})(${COUNTER})`, (groups) => {
    const age = convertCount(groups);
    return age && { kind: 'quantity', tl: joinLinked(age.tl, 'gulang'), flags: ['measure'] };
  }),
  defineValueRule(`(${NUMBER})位`, ([number = '']) => createOrdinal(number, 'puwesto')),
  defineValueRule(`(${NUMBER})年生`, ([number = '']) => createOrdinal(number, 'baitang')),
  defineValueRule('([0-9]+)丁目([0-9]+)番地?(?:([0-9]+)号)?', (numbers) =>
    createNoun(numbers.filter(Boolean).join('-')),
  ),
  defineValueRule(`(${NUMBER})人とも`, ([number = '']) => ({
    ...createNoun(formatCardinal(number)),
    semanticClass: 'person',
  })),
  defineValueRule(`([小大])さじ(${AMOUNT})杯?`, ([size, amount = '']) => {
    const tl = joinLinked(formatAmount(amount, formatCardinal), size === '小' ? 'kutsarita' : 'kutsara');
    return { kind: 'quantity', tl, template: `${tl} ng {}` };
  }),
  defineValueRule('([小中高])([1-6])(?=[ぁ-ん、。]|$)', ([school = '', year = '']) =>
    createOrdinal(year, `taon sa ${SCHOOLS[school]}`),
  ),
  defineValueRule(`(${NUMBER})階建て?`, ([floors = '']) => ({
    kind: 'adjective',
    tl: `may ${joinLinked(formatCardinal(floors), 'palapag')}`,
  })),
  defineValueRule('何日分', () => ({
    kind: 'quantity',
    tl: 'para sa ilang araw',
    flags: ['question', 'measure'],
  })),
  defineValueRule(
    `(${NUMBER})番(${Object.keys(NUMBERED_PLACES).join('|')})`,
    ([number = '', place = '']) => ({
      ...createNoun(`${NUMBERED_PLACES[place]} ${formatDigits(number)}`),
      semanticClass: 'place',
    }),
  ),
  defineValueRule(`([1-6一二三四五六])年(?:([A-Z])|(${NUMBER}))組`, ([grade = '', letter, number = '']) =>
    createNoun(`Grade ${formatDigits(grade)}, Section ${letter || formatDigits(number)}`),
  ),
  defineValueRule(`(${NUMBER})号室`, ([number = '']) => createNoun(`kuwarto ${formatDigits(number)}`)),
  defineValueRule(`([0-9]+)[番号]`, ([number = '']) => ({
    kind: 'quantity',
    tl: `numero ${number}`,
    template: `{} numero ${number}`,
    flags: ['definite'],
  })),
  defineValueRule(`(${AMOUNT})(${COUNTER})(半)?`, convertCount),
  defineValueRule(`何(${COUNTER})か(?![ら。?])`, ([counter = '']) => convertCount(['数', counter])),
  defineValueRule(`もう[1一](${COUNTER})`, ([counter = '']) => {
    const count = convertCount(['1', counter]);
    return count?.kind === 'quantity' && !count.flags?.includes('measure')
      ? { ...count, tl: 'isa pa', template: 'isa pang {}' }
      : null;
  }),
  defineValueRule(`何(?![度回])(${COUNTER})も`, ([counter = '']) => convertCount(['多', counter])),
  defineValueRule(`(${RANGE}|数[十百千万億]{1,2})`, ([amount = '']) => {
    const tl = formatAmount(amount, formatDigits);
    return { kind: 'quantity', tl, template: joinLinked(tl, '{}') };
  }),
];
