import { fillTemplate, joinWords } from '../generation/text';
import { hasFlag, type Lexeme } from '../lexicon';
import { COUNTER } from './counters';
import { AMOUNT, convertCount } from './counts';
import { formatDigits, NUMBER } from './numbers';
import { defineValueRule, type ValueRule } from './value-rule';

const AGE_BOUNDS: Record<string, string> = { 以上: '{} pataas', 以下: '{} pababa', 未満: 'wala pang {}' };

function createTime(tl: string, template?: string): Lexeme {
  return { kind: 'time', tl, template, semanticClass: 'time' };
}

/** Ranges, limits, and times that are measured from another. */
export const BOUND_RULES: ValueRule[] = [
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
  defineValueRule(`(${AMOUNT})(${COUNTER})以内`, (groups) => {
    const limit = convertCount(groups);
    if (limit?.kind !== 'quantity') return null;
    return { ...limit, tl: `hindi hihigit sa ${limit.tl}`, template: `hindi hihigit sa ${limit.template}` };
  }),
  defineValueRule(`(${NUMBER})[歳才](以上|以下|未満)(?=の)`, ([age = '', bound = '']) => {
    const tl = fillTemplate(AGE_BOUNDS[bound] ?? '', `${formatDigits(age)} taong gulang`);
    return { kind: 'quantity', tl, template: `{}~ ${tl}`, flags: ['measure'] };
  }),
  defineValueRule(`(約)?(${AMOUNT})(${COUNTER})後`, ([approximation, ...groups]) => {
    const count = convertCount(groups);
    const delay = count && { ...count, tl: joinWords(approximation && 'humigit-kumulang', count.tl) };
    return delay?.kind === 'duration'
      ? { ...createTime(`pagkalipas ng ${delay.tl}`, `${delay.tl} pagkatapos {ng}`), flags: delay.flags }
      : null;
  }),
  defineValueRule(`(${NUMBER})(${COUNTER})(以上|以下)(?=の)`, ([amount = '', counter = '', bound]) => {
    const limit = convertCount([amount, counter]);
    if (!limit || !hasFlag(limit, 'measure') || /^[歳才度]$/.test(counter)) return null;
    const tl = `${limit.tl} o ${bound === '以上' ? 'higit pa' : 'mas mababa'}`;
    return { ...limit, tl, template: `{}~ ${tl}` };
  }),
  defineValueRule('([34][0-9])度台', ([degrees]) => ({
    kind: 'quantity',
    tl: `${degrees}.0 hanggang ${degrees}.9 degrees`,
    flags: ['measure'],
  })),
  defineValueRule('([1-9])0歳?代', ([decade]) => ({
    kind: 'quantity',
    tl: `${decade}0 hanggang ${decade}9 taong gulang`,
    template: `{} na ${decade}0 hanggang ${decade}9 taong gulang`,
    flags: ['measure'],
  })),
  defineValueRule(`(${AMOUNT})(${COUNTER})前までに?`, (groups) => {
    const leadTime = convertCount(groups);
    const minimum = leadTime && `nang hindi bababa sa ${leadTime.tl}`;
    return minimum ? createTime(`${minimum} bago nito`, `${minimum} bago {ang}`) : null;
  }),
  defineValueRule(
    `食(前|後)(約)?(${AMOUNT})(分|時間)(以内)?`,
    ([side, approximation, amount = '', counter = '', limit]) => {
      const interval = convertCount([amount, counter]);
      const meal = side === '前' ? 'bago kumain' : 'pagkatapos kumain';
      return (
        interval && createTime(joinWords(limit && 'sa loob ng', approximation && 'mga', interval.tl, meal))
      );
    },
  ),
];
