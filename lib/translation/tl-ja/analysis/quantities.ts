// Numbers with their bounds, units and rates.
import {
  AMOUNT_SUFFIXES,
  APPROXIMATORS,
  CURRENCY_SIGNS,
  SCHOOL_GRADE,
  TIMES,
  UNITS,
  WHOLE,
  YEARS,
  YEARS_OF_AGE,
  type Unit,
} from '../grammar/numbers';
import { createTable } from '../grammar/table';
import { createValueTest, parseCardinal, parseOrdinal, parseUpperBound } from './cardinals';
import { chain, filterParses, mapParses, memoize, skip, succeed, type Chart, type Parse } from './chart';
import { createNounPhrase } from './features';
import {
  getToken,
  matchLexemes,
  matchLinker,
  matchOptionalLinker,
  matchOptionalWords,
  matchTable,
  matchWords,
} from './matchers';
import type { Head, NounPhrase, Quantity } from './tree';

/** Words between two numbers that make one value of them, with their Japanese sign. */
const NUMBER_JOINERS = createTable<string>({
  'hanggang|-|~|–|to': '～',
  o: 'か',
  over: '/',
  'punto|point|tuldok': '.',
  'by|×': '×',
});
const LAST_SCHOOL_GRADE = 12;
const RANGE_SIGNS = ['～', 'か'];
/** Words that count occasions without a number: minsan sa isang linggo. */
const OCCASION_COUNTS = createTable<string>({ 'minsan|once': '1', 'makalawa|twice': '2', makaitlo: '3' });

const canStartAmount = createValueTest([
  ...[APPROXIMATORS, OCCASION_COUNTS, CURRENCY_SIGNS].flatMap((table) => [...table.keys()]),
  ...['ilan', 'edad', 'grade'],
]);

function parseRange(chart: Chart, position: number): Parse<Quantity>[] {
  return chain(parseCardinal(chart, position), (next, digits) => [
    ...succeed({ digits, isWrittenInDigits: getToken(chart, position)?.type === 'number' }, next),
    ...chain(matchTable(chart, next, NUMBER_JOINERS), (secondPosition, { rule: sign }) =>
      mapParses(
        RANGE_SIGNS.includes(sign)
          ? parseUpperBound(chart, secondPosition, digits)
          : mapParses(parseCardinal(chart, secondPosition), (second) => [digits, second]),
        ([first, second]) => {
          const isConsecutive = sign === 'か' && Number(second) - Number(first) === 1;
          return { digits: first + (isConsecutive ? '～' : sign) + second };
        },
        // "Mula 5 hanggang 8" has a start and an end, and is no range.
        getToken(chart, position - 2)?.key === 'mula' ? 2 : -0.3,
      ),
    ),
    ...mapParses(/^\d+$/.test(digits) ? matchWords(chart, next, 'at kalahati') : [], () => ({
      digits: `${digits}.5`,
    })),
  ]);
}

export const parseQuantity = memoize<Quantity>((chart, position) => {
  if (!canStartAmount(chart, position)) return [];
  return [
    ...parseRange(chart, position),
    ...chain(matchTable(chart, position, APPROXIMATORS), (next, { rule }) =>
      chain(matchOptionalLinker(chart, next, 0), (numberPosition) =>
        mapParses(
          parseRange(chart, numberPosition),
          (quantity) => ({ ...quantity, approximator: rule }),
          (rule.cost ?? 0) - 0.6,
        ),
      ),
    ),
    ...mapParses(parseOrdinal(chart, position), (value) => ({ digits: String(value), isOrdinal: true })),
    // ilan asks "how many" at the start of a question or after kung or kahit, and is "some" elsewhere.
    ...mapParses(matchWords(chart, position, 'ilan'), () => {
      const previousKey = getToken(chart, position - 2)?.key;
      const isQuestion =
        previousKey === 'kung' ||
        previousKey === 'kahit' ||
        (chart.isQuestion && !['ng', 'ang', 'may'].includes(previousKey ?? ''));
      return { digits: null, isQuestion };
    }),
  ];
});

/** Parses the "per day" of a frequency or a price. */
export function parseRate(chart: Chart, position: number): Parse<Unit>[] {
  const units = chain(
    matchWords(chart, position, 'sa isang', 'kada', 'bawat', 'per', 'sa bawat', 'a', '/'),
    (next) => matchTable(chart, next, UNITS),
  );
  return mapParses(units, ({ rule }) => rule, -0.6);
}

/** Completes an amount after its unit, with a bound (pataas), a rate (kada araw) or nothing. */
function parseUnitSuffix(chart: Chart, position: number, quantity: Quantity, unit: Unit): Parse<Head>[] {
  // A frequency may omit sa: dalawang beses isang araw.
  const bareRates = chain(unit === TIMES ? matchWords(chart, position, 'isang') : [], (next) =>
    mapParses(
      matchTable(chart, next, UNITS),
      ({ rule }) => rule,
      ({ rule }) => (rule.semanticClass === 'time' ? -0.6 : Infinity),
    ),
  );
  const rates = [...parseRate(chart, position), ...bareRates];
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
    ...mapParses(rates, (perUnit): Head => ({ type: 'amount', quantity, unit, perUnit })),
    ...mapParses(
      /^\d+$/.test(quantity.digits ?? '') ? matchWords(chart, position, 'at kalahati') : [],
      (): Head => ({ type: 'amount', quantity: { ...quantity, digits: `${quantity.digits}.5` }, unit }),
    ),
    ...mapParses(
      matchWords(chart, position, 'bawat isa', 'kada isa', 'each'),
      (): Head => ({
        type: 'amount',
        quantity,
        unit,
        perUnit: { counter: 'つ', semanticClass: 'unit' },
      }),
      -0.6,
    ),
  ];
}

/** Parses "grade three", unless it grades the illness after it. */
function parseSchoolGrade(chart: Chart, position: number): Parse<Head>[] {
  const precedesIllness = (end: number): boolean =>
    chain(matchOptionalLinker(chart, end, 0), (next) =>
      matchLexemes(chart, next, ({ entry }) => entry.semanticClass === 'illness'),
    ).length > 0;
  const grades = chain(matchWords(chart, position, 'grade'), (next) => parseCardinal(chart, next));
  return mapParses(
    grades.filter(({ node, end }) => Number(node) <= LAST_SCHOOL_GRADE && !precedesIllness(end)),
    (digits): Head => ({ type: 'amount', quantity: { digits }, unit: SCHOOL_GRADE }),
    -0.5,
  );
}

/** Parses a number with its unit (tatlong araw, ¥500), or alone. */
const parseSingleAmount = memoize<Head>((chart, position) => {
  const quantities = parseQuantity(chart, position);
  const halves = mapParses(matchWords(chart, position, 'kalahati'), (): Quantity => ({ digits: '0.5' }), 0.3);
  return [
    ...mapParses(quantities, (quantity): Head => ({ type: 'amount', quantity }), 1),
    ...chain(matchTable(chart, position, OCCASION_COUNTS), (next, { rule: digits }) => [
      ...mapParses(parseRate(chart, next), (perUnit): Head => ({
        type: 'amount',
        quantity: { digits },
        unit: TIMES,
        perUnit,
      })),
      ...chain(matchLinker(chart, next), (unitPosition) =>
        mapParses(matchWords(chart, unitPosition, 'beses', 'ulit'), (): Head => ({
          type: 'amount',
          quantity: { digits },
          unit: TIMES,
        })),
      ),
    ]),
    ...chain([...quantities, ...halves], (next, quantity) =>
      chain(matchOptionalLinker(chart, next, 0), (unitPosition) =>
        chain(matchTable(chart, unitPosition, UNITS), (end, { rule }) =>
          parseUnitSuffix(chart, end, quantity, rule),
        ),
      ),
    ),
    // buong stands between a number and its unit: isang buong linggo.
    ...chain(
      skip(quantities, (next) =>
        chain(matchOptionalLinker(chart, next, 0), (wordPosition) =>
          matchWords(chart, wordPosition, 'buong'),
        ),
      ),
      (next, quantity) =>
        mapParses(matchTable(chart, next, UNITS), ({ rule: unit }): Head => ({
          type: 'amount',
          quantity: { ...quantity, approximator: WHOLE },
          unit,
        })),
    ),
    ...chain(matchWords(chart, position, 'edad', 'edad na'), (next) =>
      chain(parseQuantity(chart, next), (end, quantity) =>
        parseUnitSuffix(chart, end, quantity, YEARS_OF_AGE),
      ),
    ),
    ...parseSchoolGrade(chart, position),
    ...chain(matchTable(chart, position, CURRENCY_SIGNS), (next, { rule }) =>
      mapParses(parseQuantity(chart, next), (quantity): Head => ({ type: 'amount', quantity, unit: rule })),
    ),
  ];
});

export function convertYearsToAge(phrase: NounPhrase): NounPhrase {
  const { head } = phrase;
  return head.type === 'amount' && head.unit === YEARS
    ? { ...phrase, head: { ...head, unit: YEARS_OF_AGE } }
    : phrase;
}

/** Parses an amount, or a range whose ends have different units: anim na buwan hanggang dalawang taon. */
export const parseAmount = memoize<Head>((chart, position) => {
  if (!canStartAmount(chart, position)) return [];
  const isAge = getToken(chart, position)?.key === 'edad';
  const createEnd = (head: Head): NounPhrase =>
    isAge ? convertYearsToAge(createNounPhrase(head)) : createNounPhrase(head);
  const hasUnit = (head: Head): boolean => head.type === 'amount' && head.unit !== undefined;
  const starts = chain(matchOptionalWords(chart, position, 'edad', 'edad na'), (next) =>
    getToken(chart, position - 2)?.key === 'mula'
      ? []
      : filterParses(parseSingleAmount(chart, next), hasUnit),
  );
  const ranges = chain(
    skip(starts, (next) => matchWords(chart, next, 'hanggang')),
    (next, start) =>
      mapParses(
        filterParses(parseSingleAmount(chart, next), hasUnit),
        (end): Head => ({ type: 'list', items: [start, end].map(createEnd), conjunction: '～' }),
        -0.3,
      ),
  );
  return [...parseSingleAmount(chart, position), ...ranges];
});
