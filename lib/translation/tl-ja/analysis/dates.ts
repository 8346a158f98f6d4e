import { ERAS, JAPANESE_ERAS, MONTHS, TIME_QUALIFIERS, WEEKDAYS } from '../grammar/calendar';
import { LIST_CONJUNCTIONS } from '../grammar/conjunctions';
import { UNITS } from '../grammar/numbers';
import { createValueTest, matchDigits, parseCardinal, parseInteger, parseOrdinal } from './cardinals';
import {
  addCost,
  chain,
  filterParses,
  mapParses,
  memoize,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { parseClockTime } from './clock-times';
import { createNounPhrase } from './features';
import {
  getToken,
  matchLinker,
  matchTable,
  matchWords,
  matchOptionalWords,
  matchOptionalLinker,
  matchOptionalComma,
} from './matchers';
import type { CalendarDate, Head } from './tree';

const LAST_DAY = 31;
const LAST_WEEK = 5;
/** Words after which four digits are a year rather than an amount. */
const YEAR_MARKERS = ['noong', 'noon', 'taong', 'mula', 'hanggang', 'sa', 'ng', 'at', 'nitong', 'ngayong'];
const DAY_MARKERS = ['sa', 'tuwing', 'noong', 'mula', 'hanggang'];

export function matchYear(chart: Chart, position: number): Parse<string>[] {
  return filterParses(matchDigits(chart, position), (digits) => /^(1\d|20)\d\d$/.test(digits));
}

/** Parses a day of the month that needs no month beside it: a-kinse, a-primero. */
function parseSpanishDay(chart: Chart, position: number): Parse<number>[] {
  return chain(matchWords(chart, position, 'a'), (next) => [
    ...addCost(parseInteger(chart, next, 1, LAST_DAY), -0.5),
    ...mapParses(matchWords(chart, next, 'primero'), () => 1, -0.5),
  ]);
}

function parseDay(chart: Chart, position: number): Parse<number>[] {
  const ordinals = [
    ...parseOrdinal(chart, position),
    ...mapParses(matchWords(chart, position, 'una'), () => 1),
  ];
  return [
    ...parseInteger(chart, position, 1, LAST_DAY),
    ...parseSpanishDay(chart, position),
    ...skip(
      filterParses(ordinals, (day) => day <= LAST_DAY),
      (next) => [
        ...succeed(null, next),
        ...chain(matchOptionalLinker(chart, next, 0), (wordPosition) =>
          mapParses(matchWords(chart, wordPosition, 'araw'), () => null),
        ),
      ],
    ),
  ];
}

/** Parses a day or a range of days: 3, 3-5, 3 hanggang 5. */
function parseDays(chart: Chart, position: number): Parse<CalendarDate>[] {
  const hyphenatedRanges = chain(matchDigits(chart, position), (next, digits) => {
    const [, day, lastDay] = /^([1-3]?\d)[-–~]([1-3]?\d)$/.exec(digits) ?? [];
    return day ? succeed({ day: Number(day), lastDay: Number(lastDay) }, next) : [];
  });
  return [
    ...hyphenatedRanges,
    ...chain(parseDay(chart, position), (next, day) => [
      ...succeed({ day }, next),
      ...chain(matchWords(chart, next, 'hanggang'), (lastPosition) =>
        mapParses(
          filterParses(parseDay(chart, lastPosition), (lastDay) => lastDay > day),
          (lastDay) => ({ day, lastDay }),
        ),
      ),
    ]),
  ];
}

function parseMonthAndDay(chart: Chart, position: number): Parse<CalendarDate>[] {
  const months = matchTable(chart, position, MONTHS);
  return [
    ...mapParses(months, ({ rule }) => ({ month: rule })),
    ...chain(months, (next, { rule }) =>
      mapParses(parseDays(chart, next), (days) => ({ month: rule, ...days }), -0.3),
    ),
    ...chain(
      skip(parseDays(chart, position), (next) => matchOptionalWords(chart, next, 'ng')),
      (next, days) =>
        mapParses(matchTable(chart, next, MONTHS), ({ rule }) => ({ month: rule, ...days }), -0.6),
    ),
  ];
}

/** Parses a month with or without its day and its year. */
function parseMonthDate(chart: Chart, position: number): Parse<CalendarDate>[] {
  const dates = chain(matchOptionalWords(chart, position, 'buwan ng'), (next) =>
    parseMonthAndDay(chart, next),
  );
  return chain(dates, (next, date) => [
    ...succeed(date, next),
    ...chain(
      chain(matchOptionalComma(chart, next), (wordPosition) =>
        matchOptionalWords(chart, wordPosition, 'ng', 'ng taong', 'taong', 'noong'),
      ),
      (yearPosition) => mapParses(matchYear(chart, yearPosition), (year) => ({ ...date, year }), -0.5),
    ),
  ]);
}

function parseYear(chart: Chart, position: number): Parse<CalendarDate>[] {
  const previousKey = getToken(chart, position - 2)?.key ?? '';
  const years = matchYear(chart, position);
  return [
    ...mapParses(
      YEAR_MARKERS.includes(previousKey) ? years : [],
      (year) => ({ year }),
      previousKey === 'ng' ? 1.2 : 0,
    ),
    ...chain(matchWords(chart, position, 'taong', 'taon'), (next) =>
      mapParses(matchYear(chart, next), (year) => ({ year })),
    ),
    ...chain(parseCardinal(chart, position), (next, year) =>
      mapParses(matchTable(chart, next, ERAS), ({ rule }) => ({ era: rule, year })),
    ),
    ...chain(matchTable(chart, position, JAPANESE_ERAS), (next, { rule }) =>
      mapParses(matchDigits(chart, next), (year) => ({ era: rule, year })),
    ),
    ...chain(matchWords(chart, position, 'dekada', 'dekadang', 'dekada ng'), (next) =>
      mapParses(
        skip(parseCardinal(chart, next), (end) => matchOptionalWords(chart, end, 's', "' s")),
        (year) => ({ year, isDecade: true }),
      ),
    ),
    ...mapParses(
      skip(years, (next) => matchWords(chart, next, 's', "' s")),
      (year) => ({ year, isDecade: true }),
    ),
  ];
}

/** Parses "una at ikatlong Lunes (ng buwan)". */
function parseMonthlyWeekday(chart: Chart, position: number): Parse<CalendarDate>[] {
  const parseWeek = (start: number): Parse<number>[] => [
    ...filterParses(parseOrdinal(chart, start), (week) => week <= LAST_WEEK),
    ...mapParses(matchWords(chart, start, 'una'), () => 1),
  ];
  const weekLists = chain(parseWeek(position), (next, week) => [
    ...succeed([week], next),
    ...chain(matchWords(chart, next, 'at'), (secondPosition) =>
      mapParses(parseWeek(secondPosition), (second) => [week, second]),
    ),
  ]);
  const dates = chain(
    skip(weekLists, (next) => matchOptionalLinker(chart, next, 0)),
    (next, weeks) =>
      mapParses(
        filterParses(matchTable(chart, next, WEEKDAYS), ({ span }) => span.text !== 'linggo'),
        ({ rule }) => ({ monthlyWeekday: { weeks, weekday: rule } }),
        -0.3,
      ),
  );
  return skip(dates, (next) => matchOptionalWords(chart, next, 'ng buwan', 'ng bawat buwan'));
}

function parseWeekday(chart: Chart, position: number): Parse<CalendarDate>[] {
  const weekdays = chain(matchOptionalWords(chart, position, 'araw ng'), (next) =>
    // Lower-case linggo is more often "week".
    addCost(matchTable(chart, next, WEEKDAYS), ({ span }) =>
      span.text === 'linggo' && next === position ? 2 : 0,
    ),
  );
  return chain(weekdays, (next, { rule: weekday }) => [
    ...succeed({ weekday }, next),
    ...chain(matchOptionalComma(chart, next), (datePosition) =>
      mapParses(
        filterParses(parseMonthDate(chart, datePosition), ({ day }) => day !== undefined),
        (date) => ({ ...date, weekday }),
      ),
    ),
  ]);
}

function parseDate(chart: Chart, position: number): Parse<CalendarDate>[] {
  const monthlyDays = skip(parseDays(chart, position), (next) =>
    matchWords(chart, next, 'ng buwan', 'ng bawat buwan'),
  );
  return [
    ...parseMonthDate(chart, position),
    ...addCost(monthlyDays, -0.5),
    ...mapParses(parseSpanishDay(chart, position), (day) => ({ day })),
    ...parseOrdinalDay(chart, position),
    ...parseYear(chart, position),
    ...parseWeekday(chart, position),
    ...parseMonthlyWeekday(chart, position),
  ];
}

/** Whether a linker or a unit is at `position`, so that the number before it is no day. */
function precedesCountedNoun(chart: Chart, position: number): boolean {
  return matchLinker(chart, position).length > 0 || matchTable(chart, position, UNITS).length > 0;
}

/** Parses a day that only its preposition tells from an ordinal: sa ika-15. */
function parseOrdinalDay(chart: Chart, position: number): Parse<CalendarDate>[] {
  const isDay =
    getToken(chart, position)?.key === 'ika' &&
    DAY_MARKERS.includes(getToken(chart, position - 2)?.key ?? '');
  const days = (isDay ? parseOrdinal(chart, position) : []).filter(
    ({ node, end }) => node <= LAST_DAY && !precedesCountedNoun(chart, end),
  );
  return mapParses(days, (day) => ({ day }), 0.3);
}

/** Parses two days, of which the second omits its month: Marso 3 at 4. */
function parseDayPair(chart: Chart, position: number): Parse<Head>[] {
  const firstDates = filterParses(
    [...parseMonthAndDay(chart, position), ...parseOrdinalDay(chart, position)],
    ({ day }) => day !== undefined,
  );
  return chain(firstDates, (next, first) =>
    chain(matchTable(chart, next, LIST_CONJUNCTIONS), (dayPosition, { rule: conjunction }) =>
      mapParses(
        parseDay(chart, dayPosition).filter(
          ({ node, end }) => node > (first.day ?? 0) && !precedesCountedNoun(chart, end),
        ),
        (day): Head => ({
          type: 'list',
          items: [first, { day }].map((date) => createNounPhrase({ type: 'date', date })),
          conjunction,
        }),
      ),
    ),
  );
}

const canStartDateOrTime = createValueTest([
  ...[MONTHS, WEEKDAYS, JAPANESE_ERAS, TIME_QUALIFIERS].flatMap((table) => [...table.keys()]),
  ...['a', 'una', 'buwan ng', 'araw ng', 'taon', 'dekada', 'alas', 'ala', 'menos'],
]);

export const parseDateOrTime = memoize<Head>((chart, position) => {
  if (!canStartDateOrTime(chart, position)) return [];
  return [
    ...parseDayPair(chart, position),
    ...mapParses(parseDate(chart, position), (date): Head => ({ type: 'date', date })),
    ...mapParses(parseClockTime(chart, position), (time): Head => ({ type: 'clock', time })),
  ];
});
