import { joinLinked, joinWords } from '../generation/text';
import { hasFlag, type Lexeme } from '../lexicon';
import { COUNTER, COUNTERS } from './counters';
import { AMOUNT, convertCount, formatAmount } from './counts';
import { formatCardinal, NUMBER, parseNumber } from './numbers';
import { defineValueRule, type ValueRule } from './value-rule';

/** Before these, the て form that ends a value is the verb of its clause: 5日間続けてください. */
const NOT_PREDICATE = '(?!くだ|下さ|ほし|欲し|もら|いただ|い[るまな]|み[るまて]|[もはねよ。])';

const PERIODS: Record<string, string> = { 週: 'linggo', 月: 'buwan', 年: 'taon', 日: 'araw' };

const PERIOD = '週間?|[かヶカ]?月|年|日|時間';
const PER = '(?:に|あたり|当たり|につき)';

/** The durations that fit into each period. 1年3か月 and 1時間30分 are sums, not rates. */
const DURATIONS_BY_PERIOD: Record<string, RegExp> = {
  araw: /^(時間|分)/,
  linggo: /^(日|時間)/,
  buwan: /^(日|時間)/,
  taon: /^(日|時間)/,
};

function createRate(tl: string, count: Lexeme): Lexeme {
  return { kind: 'quantity', tl, flags: [...(count.flags ?? []), 'measure', 'habitual'] };
}

/** 1日3回, 週に2日 and 1日6グラム. */
function convertRate([
  periodCount = '',
  periodText = '',
  connector,
  amount = '',
  counterText = '',
]: string[]): Lexeme | null {
  const period = PERIODS[periodText] ?? COUNTERS.get(periodText)?.tl;
  const count = convertCount([amount, counterText]);
  // 4月 is April, and the 15日 of 15日500円 a date.
  const isDate =
    periodCount !== '' &&
    (periodText === '月' ||
      (periodText === '日' && counterText === '円' && connector === 'に' && parseNumber(periodCount) > 1) ||
      (parseNumber(periodCount) > 1 && !connector && !/^[回度]$/.test(counterText)));
  if (!period || !count || isDate) return null;
  if (count.kind === 'duration' && !connector && !DURATIONS_BY_PERIOD[period]?.test(counterText)) return null;
  return createRate(`${count.tl} sa ${joinLinked(formatCardinal(periodCount || '1'), period)}`, count);
}

/** 1通300円, 1世帯につき2枚 and 1人1日3リットル. */
function convertUnitRate([unitText = '', day, amount = '', counterText = '']: string[]): Lexeme | null {
  const count = convertCount([amount, counterText]);
  if (!count || unitText === counterText) return null;
  const unit = unitText === '枚' ? '' : COUNTERS.get(unitText)?.tl;
  const rate = joinWords('bawat', unitText === '回' ? 'pagkakataon' : unit || 'isa', day && 'sa isang araw');
  const template = hasFlag(count, 'measure') ? undefined : `${count.template ?? `${count.tl} na {}`} ${rate}`;
  return { ...count, tl: `${count.tl} ${rate}`, template };
}

/** What each amount of a series applies to: 朝2錠、夜1錠. */
const AMOUNT_LABELS: Record<string, string> = {
  朝: 'sa umaga',
  昼: 'sa tanghali',
  夕: 'sa hapon',
  夕方: 'sa hapon',
  夜: 'sa gabi',
  晩: 'sa gabi',
  寝る前: 'bago matulog',
  縦: 'ang haba',
  横: 'ang lapad',
  幅: 'ang lapad',
  高さ: 'ang taas',
  右: 'sa kanan',
  左: 'sa kaliwa',
  右目: 'sa kanang mata',
  左目: 'sa kaliwang mata',
  右耳: 'sa kanang tainga',
  左耳: 'sa kaliwang tainga',
  身長: 'ang tangkad',
  体重: 'ang timbang',
  大人: 'para sa matanda',
  子ども: 'para sa bata',
  子供: 'para sa bata',
};
const LABELED_AMOUNT = `(${Object.keys(AMOUNT_LABELS).join('|')})[には]?(${AMOUNT})(${COUNTER})`;

function convertLabeledAmounts([series = '']: string[]): Lexeme {
  const tl = [...series.matchAll(new RegExp(LABELED_AMOUNT, 'g'))]
    .map(([, label = '', ...groups]) => joinWords(convertCount(groups)?.tl, AMOUNT_LABELS[label]))
    .join(' at ');
  return { kind: 'quantity', tl, template: `{} na ${tl}`, flags: ['measure'] };
}

export const RATE_RULES: ValueRule[] = [
  defineValueRule('週に?([1-7])(?=[でのはに、。])', ([days = '']) => convertRate(['', '週', '', days, '日'])),
  // 2日おき leaves two days between, where 2時間おき is every two hours.
  defineValueRule(`((?![1一]日)${NUMBER})(日|週間|[かヶ]月)おきに?`, (groups) => ({
    kind: 'adverb',
    tl: `nang may pagitang ${convertCount(groups)?.tl}`,
    flags: ['habitual'],
  })),
  defineValueRule(`(${NUMBER})(${COUNTER})(?:連続で?|続けて${NOT_PREDICATE})`, (groups) => ({
    kind: 'adverb',
    tl: `nang ${joinLinked(convertCount(groups)?.tl ?? '', 'sunod-sunod')}`,
  })),
  defineValueRule(`(${LABELED_AMOUNT}(?:[、と×]?${LABELED_AMOUNT})+)`, convertLabeledAmounts),
  defineValueRule(
    `(${NUMBER})(人|名|回)(に|中|のうち)(${AMOUNT})\\2`,
    ([total = '', counter = '', connector, part = '']) => {
      const tl = joinWords(
        formatAmount(part, formatCardinal),
        connector === 'に' ? 'sa bawat' : 'sa',
        convertCount([total, counter])?.tl,
      );
      return counter === '回'
        ? { kind: 'quantity', tl, flags: ['measure', 'habitual'] }
        : { kind: 'noun', tl, semanticClass: 'person' };
    },
  ),
  defineValueRule(`([年月]|[1一]日)?(${AMOUNT})回に分けて${NOT_PREDICATE}`, ([period = '', count = '']) => ({
    kind: 'adverb',
    tl: `nang hinati sa ${(period ? convertRate(['', period.slice(-1), '', count, '回']) : convertCount([count, '回']))?.tl}`,
  })),
  defineValueRule(`(${NUMBER})?(${PERIOD})(${PER})?(${AMOUNT})(${COUNTER})(?![目分前後])`, convertRate),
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
  defineValueRule('[1一]日おきに?', () => ({
    kind: 'adverb',
    tl: 'tuwing makalawang araw',
    flags: ['habitual'],
  })),
  defineValueRule(
    `(?:お?[1一]|体重[1一])(通|個|本|枚|つ|人|名|回|件|台|泊|世帯|家庭|家族|キロ|kg)様?${PER}?([1一]日)?(${AMOUNT})(${COUNTER})`,
    convertUnitRate,
  ),
  defineValueRule(`(${NUMBER})(?:人|名)[1一]組で?`, ([size = '']) => ({
    kind: 'adverb',
    tl: `nang tig-${joinLinked(formatCardinal(size), 'tao')} bawat grupo`,
  })),
];
