import {
  AMOUNT_SUFFIXES,
  APPROXIMATORS,
  CURRENCY_SIGNS,
  MULTIPLIERS,
  NUMBER_WORDS,
  ORDINAL_WORDS,
  UNITS,
  YEARS_OF_AGE,
  type Unit,
} from '../grammar/numbers';
import {
  chain,
  createSpanParse,
  filterParses,
  getSpans,
  getToken,
  grow,
  mapParses,
  matchOptionalLinker,
  matchTable,
  matchWords,
  memoize,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import type { Head, Quantity } from './tree';

/** A number being read from left to right: 2,300 is `total` 2000 and `group` 300. */
interface PartialNumber {
  total: number;
  group: number;
  /** The next word must be worth less than this: after dalawampu, less than 10. */
  limit: number;
}

const JAPANESE_MAGNITUDES = [
  { value: 1e8, name: '億' },
  { value: 1e4, name: '万' },
];

/** Writes large round numbers as Japanese does: 2,000,000 is 200万. */
function formatNumber(value: number): string {
  const magnitude = JAPANESE_MAGNITUDES.find(
    (each) => value >= each.value && value % (each.value / 10) === 0,
  );
  return magnitude ? `${value / magnitude.value}${magnitude.name}` : String(value);
}

/** Writes an ascending pair as a range (3-5), and leaves a score or a code (7-2) as it is. */
function formatDigits(text: string): string {
  const [lower, upper] = text.split(/[-–~]/);
  return Number(lower) < Number(upper) ? `${lower}～${upper}` : text;
}

/** Matches a token of digits. */
export function matchDigits(chart: Chart, position: number): Parse<string>[] {
  if (getToken(chart, position)?.type !== 'number') return [];
  return getSpans(chart, position)
    .filter((span) => !span.key.includes(' '))
    .map((span) => createSpanParse(span.key, span));
}

function addWord(number: PartialNumber, value: number): PartialNumber {
  const magnitude = value >= 100 ? value : 10;
  return {
    total: number.total,
    group: number.group + value,
    limit: value >= 10 && value % 10 === 0 ? magnitude : 0,
  };
}

function multiply({ total, group }: PartialNumber, multiplier: number): PartialNumber {
  if (multiplier === 100) return { total, group: group * multiplier, limit: multiplier };
  return { total: total + Math.round(group * multiplier), group: 0, limit: multiplier };
}

function extendNumber(chart: Chart, position: number, number: PartialNumber): Parse<PartialNumber>[] {
  const multipliers = chain(matchOptionalLinker(chart, position, 0), (next) =>
    matchTable(chart, next, MULTIPLIERS),
  );
  const joiners = [
    ...matchOptionalLinker(chart, position, 0),
    ...mapParses(matchWords(chart, position, 'at', 'y'), () => null, -0.5),
  ];
  const words = chain(joiners, (next) => matchTable(chart, next, NUMBER_WORDS));
  return [
    ...mapParses(number.group > 0 ? multipliers : [], ({ rule }) => multiply(number, rule), -0.5),
    ...mapParses(
      filterParses(words, ({ rule }) => rule < number.limit),
      ({ rule }) => addWord(number, rule),
      -0.5,
    ),
  ];
}

/** Parses a cardinal number in digits, words or both, and returns it in digits. */
const parseCardinal = memoize<string>((chart, position) => {
  const digits = matchDigits(chart, position);
  const seeds = [
    ...mapParses(matchTable(chart, position, NUMBER_WORDS), ({ rule }) =>
      addWord({ total: 0, group: 0, limit: 0 }, rule),
    ),
    ...chain(digits, (next, text) =>
      extendNumber(chart, next, { total: 0, group: Number(text.replace(/,/g, '')), limit: 0 }),
    ),
  ];
  const numbers = grow(
    seeds,
    (next, number) => extendNumber(chart, next, number),
    () => '',
  );
  return [
    ...mapParses(digits, formatDigits),
    ...mapParses(numbers, ({ total, group }) => formatNumber(total + group)),
  ];
});

function parseRange(chart: Chart, position: number): Parse<Quantity>[] {
  return chain(parseCardinal(chart, position), (next, digits) => [
    ...succeed({ digits, isWrittenInDigits: getToken(chart, position)?.type === 'number' }, next),
    ...chain(matchWords(chart, next, 'hanggang', 'o', '-', '~'), (upperPosition, { key }) =>
      mapParses(parseCardinal(chart, upperPosition), (upper) => ({
        digits: `${digits}${key === 'o' && Number(upper) - Number(digits) !== 1 ? 'か' : '～'}${upper}`,
      })),
    ),
    ...mapParses(/^\d+$/.test(digits) ? matchWords(chart, next, 'at kalahati') : [], () => ({
      digits: `${digits}.5`,
    })),
  ]);
}

export const parseQuantity = memoize<Quantity>((chart, position) => [
  ...parseRange(chart, position),
  ...chain(matchTable(chart, position, APPROXIMATORS), (next, { rule }) =>
    chain(matchOptionalLinker(chart, next, 0), (numberPosition) =>
      mapParses(parseRange(chart, numberPosition), (quantity) => ({ ...quantity, approximator: rule }), -0.6),
    ),
  ),
  ...mapParses(matchTable(chart, position, ORDINAL_WORDS), ({ rule }) => ({
    digits: String(rule),
    isOrdinal: true,
  })),
  ...chain(matchWords(chart, position, 'ika'), (next) =>
    mapParses(matchDigits(chart, next), (digits) => ({ digits, isOrdinal: true })),
  ),
  // ilan asks "how many" at the start of a question or after kung, and is "some" elsewhere.
  ...mapParses(matchWords(chart, position, 'ilan'), () => {
    const previousKey = getToken(chart, position - 2)?.key;
    const isQuestion =
      previousKey === 'kung' || (chart.isQuestion && !['ng', 'ang', 'may'].includes(previousKey ?? ''));
    return { digits: null, isQuestion };
  }),
]);

/** Parses the "per day" of a frequency or a price. */
function parseRate(chart: Chart, position: number): Parse<Unit>[] {
  const units = chain(
    matchWords(chart, position, 'sa isang', 'kada', 'bawat', 'per', 'sa bawat', 'a'),
    (next) => matchTable(chart, next, UNITS),
  );
  return mapParses(units, ({ rule }) => rule, -0.6);
}

/** Completes an amount after its unit, with a bound (pataas), a rate (kada araw) or nothing. */
function parseUnitSuffix(chart: Chart, position: number, quantity: Quantity, unit: Unit): Parse<Head>[] {
  return [
    ...succeed<Head>({ type: 'amount', quantity, unit }, position),
    ...mapParses(
      matchTable(chart, position, AMOUNT_SUFFIXES),
      ({ rule }): Head => ({
        type: 'amount',
        quantity: { ...quantity, approximator: { ...quantity.approximator, ...rule } },
        unit,
      }),
      ({ rule }) => rule.cost ?? 0,
    ),
    ...mapParses(parseRate(chart, position), (perUnit): Head => ({
      type: 'amount',
      quantity,
      unit,
      perUnit,
    })),
  ];
}

/** Parses a number with its unit (tatlong araw, ¥500), or alone. */
export function parseAmount(chart: Chart, position: number): Parse<Head>[] {
  const quantities = parseQuantity(chart, position);
  return [
    ...mapParses(quantities, (quantity): Head => ({ type: 'amount', quantity }), 1),
    ...chain(quantities, (next, quantity) =>
      chain(matchOptionalLinker(chart, next, 0), (unitPosition) =>
        chain(matchTable(chart, unitPosition, UNITS), (end, { rule }) =>
          parseUnitSuffix(chart, end, quantity, rule),
        ),
      ),
    ),
    ...chain(matchWords(chart, position, 'edad', 'edad na'), (next) =>
      chain(parseQuantity(chart, next), (end, quantity) =>
        parseUnitSuffix(chart, end, quantity, YEARS_OF_AGE),
      ),
    ),
    ...chain(matchTable(chart, position, CURRENCY_SIGNS), (next, { rule }) =>
      mapParses(parseQuantity(chart, next), (quantity): Head => ({ type: 'amount', quantity, unit: rule })),
    ),
  ];
}
