import { joinLinked } from '../generation/text';
import type { Lexeme, LexemeFlag } from '../lexicon';
import { COUNTER, COUNTERS, type Counter } from './counters';
import { formatCardinal, formatDigits, formatOrdinal, NUMBER, parseNumber } from './numbers';
import { defineValueRule, type ValueRule } from './value-rule';

const VAGUE_NUMBERS: Record<string, string> = {
  何: 'ilan',
  数: 'ilan',
  数十: 'dose-dosena',
  何十: 'dose-dosena',
  数百: 'daan-daan',
  何百: 'daan-daan',
  数千: 'libo-libo',
  何千: 'libo-libo',
  数万: 'sampu-sampung libo',
  何万: 'sampu-sampung libo',
  数十万: 'daan-daang libo',
  数百万: 'milyon-milyon',
  何百万: 'milyon-milyon',
  数十億: 'bilyon-bilyon',
  半: 'kalahati',
  多: 'marami',
};
const PERIODS: Record<string, string> = { 週: 'linggo', 月: 'buwan', 年: 'taon', 日: 'araw' };

const RANGE = `${NUMBER}(?:(?:[~〜-]|から)${NUMBER})?|[1-9一二三四五六七八]、[2-9二三四五六七八九]`;
const AMOUNT = `(?:${RANGE}|[数何][十百千万億]{0,2}|半)`;

function formatAmount(text: string, formatNumber: (text: string) => string): string {
  const [low = '', high] = text.split(/[~〜、-]|から/);
  if (high === undefined) return VAGUE_NUMBERS[text] ?? formatNumber(text);
  // In 200~300万 the unit applies to both bounds.
  const sharedUnit = /[万億]$/.test(low) ? '' : (/[万億]$/.exec(high)?.[0] ?? '');
  return `${formatDigits(low + sharedUnit)} hanggang ${formatDigits(high)}`;
}

function formatCount(amount: string, counter: Counter): string {
  const number = formatAmount(amount, counter.type === 'measure' ? formatDigits : formatCardinal);
  if (/^[%°]/.test(counter.tl) && /\d$/.test(number)) return number + counter.tl;
  return counter.tl ? joinLinked(number, counter.tl) : number;
}

function convertCount([amount = '', counterText = '', half]: string[]): Lexeme | null {
  const counter = COUNTERS.get(counterText);
  if (!counter) return null;
  const tl = formatCount(amount, counter) + (half ? ' at kalahati' : '');
  const flags: LexemeFlag[] = amount === '何' ? ['question'] : [];
  if (counter.type === 'duration') return { kind: 'duration', tl, flags, semanticClass: 'time' };
  if (counter.type === 'measure' || counter.type === 'frequency') flags.push('measure');
  const template =
    counter.type === 'classifier'
      ? joinLinked(formatAmount(amount, formatCardinal), '{}')
      : counter.type === 'container'
        ? `${tl} ng {}`
        : tl.endsWith(' yen')
          ? `${tl} na {}`
          : joinLinked(tl, '{}');
  const noun = counter.type === 'classifier' ? formatAmount(amount, formatCardinal) : undefined;
  return { kind: 'quantity', tl, template, noun, flags, semanticClass: counter.semanticClass };
}

/** 1日3回 and 週に2日. */
function convertRate([periodCount, periodText = '', amount = '', counterText = '']: string[]): Lexeme | null {
  const period = PERIODS[periodText] ?? COUNTERS.get(periodText)?.tl;
  const count = convertCount([amount, counterText]);
  if (!period || !count || (counterText === '日' && periodText === '月' && periodCount)) return null;
  const tl = `${count.tl} sa ${joinLinked(formatCardinal(periodCount || '1'), period)}`;
  return { kind: 'quantity', tl, flags: [...(count.flags ?? []), 'measure', 'habitual'] };
}

function createOrdinal(number: string, noun = ''): Lexeme {
  const ordinal = formatOrdinal(number);
  if (!noun)
    return { kind: 'quantity', tl: ordinal, template: joinLinked(ordinal, '{}'), flags: ['definite'] };
  return { kind: 'noun', tl: joinLinked(ordinal, noun), flags: ['definite'] };
}

function createNoun(tl: string): Lexeme {
  return { kind: 'noun', tl, flags: ['definite'] };
}

export const QUANTITY_RULES: ValueRule[] = [
  defineValueRule(
    `(${NUMBER})?(週間?|[かヶカ]?月|年|日|時間)(?:に|あたり|につき)?(${AMOUNT})(回|度|錠|時間|日|本|杯|円)`,
    convertRate,
  ),
  defineValueRule(`[1一]回に?(${AMOUNT})(錠|包|滴|個|粒|本)`, (groups) => {
    const dose = convertCount(groups);
    return (
      dose && { kind: 'quantity', tl: `${dose.tl} sa bawat pagkakataon`, flags: ['measure', 'habitual'] }
    );
  }),
  defineValueRule(`(時|秒)速(${AMOUNT})(${COUNTER})`, ([period, ...groups]) => {
    const distance = convertCount(groups);
    return (
      distance && {
        kind: 'quantity',
        tl: `${distance.tl.replace(/kilo$/, 'kilometro')} bawat ${period === '時' ? 'oras' : 'segundo'}`,
        flags: ['measure'],
      }
    );
  }),
  defineValueRule(`[1一](?:通|個|本|枚|つ|人|回|件)(${AMOUNT})(円|ペソ)`, (groups) => {
    const price = convertCount(groups);
    return price && { ...price, tl: `${price.tl} bawat isa`, template: undefined };
  }),
  defineValueRule(`(${NUMBER})分の(${NUMBER})`, ([denominator = '', numerator = '']) => {
    const tl = `${formatDigits(numerator)}/${formatDigits(denominator)}`;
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
  defineValueRule(`(${NUMBER})時間(${NUMBER})分`, ([hours = '', minutes = '']) => ({
    kind: 'duration',
    tl: `${joinLinked(formatCardinal(hours), 'oras')} at ${joinLinked(formatCardinal(minutes), 'minuto')}`,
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
  defineValueRule(`第(${NUMBER})[回次代]?`, ([number = '']) => ({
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
  defineValueRule('[1一]日おきに?', () => ({
    kind: 'adverb',
    tl: 'tuwing makalawang araw',
    flags: ['habitual'],
  })),
  defineValueRule(
    `(${NUMBER})(${COUNTER})以上(${NUMBER})(${COUNTER})(未満|以下)`,
    ([low = '', lowCounter = '', high = '', highCounter = '', bound]) => {
      const [minimum, maximum] = [convertCount([low, lowCounter]), convertCount([high, highCounter])];
      if (!minimum || !maximum) return null;
      const tl = `${minimum.tl} hanggang ${bound === '未満' ? 'wala pang ' : ''}${maximum.tl}`;
      return { ...maximum, tl, template: `{} na ${tl}` };
    },
  ),
  defineValueRule(
    `(${NUMBER})(週間|[かヶカ]月|時間|分)から(${NUMBER})(日|週間|[かヶカ]月|時間|年|分)`,
    ([low = '', lowCounter = '', high = '', highCounter = '']) => {
      const [minimum, maximum] = [convertCount([low, lowCounter]), convertCount([high, highCounter])];
      return minimum && maximum && { ...maximum, tl: `${minimum.tl} hanggang ${maximum.tl}` };
    },
  ),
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
  defineValueRule(`(${NUMBER})位`, ([number = '']) => createOrdinal(number, 'puwesto')),
  defineValueRule(`(${NUMBER})年生`, ([number = '']) => createOrdinal(number, 'baitang')),
  defineValueRule(`(${NUMBER})番線`, ([number = '']) => createNoun(`platform ${formatDigits(number)}`)),
  defineValueRule(`(${NUMBER})号室`, ([number = '']) => createNoun(`kuwarto ${formatDigits(number)}`)),
  defineValueRule(`([0-9]+)[番号]`, ([number = '']) => ({
    kind: 'quantity',
    tl: `numero ${number}`,
    template: `{} numero ${number}`,
    flags: ['definite'],
  })),
  defineValueRule(`(${AMOUNT})(${COUNTER})(半)?`, convertCount),
  defineValueRule(`何(${COUNTER})か(?![ら。?])`, ([counter = '']) => convertCount(['数', counter])),
  defineValueRule(`(${AMOUNT})(${COUNTER})前までに?`, ([amount = '', counter = '']) => {
    const duration = convertCount([amount, counter]);
    return (
      duration && { kind: 'time', tl: `nang hindi bababa sa ${duration.tl} bago nito`, semanticClass: 'time' }
    );
  }),
  defineValueRule(`もう[1一](${COUNTER})`, ([counter = '']) => {
    const count = convertCount(['1', counter]);
    return count?.kind === 'quantity' && !count.flags?.includes('measure')
      ? { ...count, tl: 'isa pa', template: 'isa pang {}' }
      : null;
  }),
  defineValueRule(`何(${COUNTER})も`, ([counter = '']) => convertCount(['多', counter])),
  defineValueRule(`(${RANGE}|数[十百千万億]{1,2})`, ([amount = '']) => {
    const tl = formatAmount(amount, formatDigits);
    return { kind: 'quantity', tl, template: joinLinked(tl, '{}') };
  }),
];
