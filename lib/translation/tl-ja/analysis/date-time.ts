import { DAY_PERIODS, MONTHS, WEEKDAYS } from '../grammar/calendar';
import { HOUR_WORDS, NUMBER_WORDS } from '../grammar/numbers';
import {
  addCost,
  chain,
  filterParses,
  getToken,
  mapParses,
  matchOptionalComma,
  matchOptionalLinker,
  matchTable,
  matchWords,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { matchDigits } from './quantities';
import type { CalendarDate, ClockTime, Head } from './tree';

const CLOCK_DIGITS = /^([01]?\d|2[0-4])(?::([0-5]\d))?$/;

export function matchYear(chart: Chart, position: number): Parse<string>[] {
  return filterParses(matchDigits(chart, position), (digits) => /^(1\d|20)\d\d$/.test(digits));
}

function matchDay(chart: Chart, position: number): Parse<number>[] {
  const starts = [
    ...succeed(null, position),
    ...mapParses(matchWords(chart, position, 'ika', 'a'), () => null),
  ];
  return filterParses(
    mapParses(
      chain(starts, (next) => matchDigits(chart, next)),
      Number,
    ),
    (day) => Number.isInteger(day) && day >= 1 && day <= 31,
  );
}

function parseMonthAndDay(chart: Chart, position: number): Parse<CalendarDate>[] {
  const months = matchTable(chart, position, MONTHS);
  return [
    ...mapParses(months, ({ rule }) => ({ month: rule })),
    ...chain(months, (next, { rule }) =>
      mapParses(matchDay(chart, next), (day) => ({ month: rule, day }), -0.3),
    ),
    ...chain(matchDay(chart, position), (next, day) =>
      chain(
        [...succeed(null, next), ...mapParses(matchWords(chart, next, 'ng'), () => null)],
        (monthPosition) =>
          mapParses(matchTable(chart, monthPosition, MONTHS), ({ rule }) => ({ month: rule, day }), -0.3),
      ),
    ),
  ];
}

function parseDate(chart: Chart, position: number): Parse<CalendarDate>[] {
  const dates = chain([...succeed(null, position), ...matchWords(chart, position, 'buwan ng')], (next) =>
    parseMonthAndDay(chart, next),
  );
  const isAfterTimeWord = ['noong', 'taong', 'mula', 'hanggang', 'sa'].includes(
    getToken(chart, position - 2)?.key ?? '',
  );
  return [
    ...dates,
    ...mapParses(
      skip(matchDay(chart, position), (next) => matchWords(chart, next, 'ng buwan', 'ng bawat buwan')),
      (day) => ({ day }),
      -0.5,
    ),
    ...chain(dates, (next, date) =>
      chain(matchOptionalComma(chart, next), (yearPosition) =>
        mapParses(matchYear(chart, yearPosition), (year) => ({ ...date, year }), -0.3),
      ),
    ),
    ...mapParses(isAfterTimeWord ? matchYear(chart, position) : [], (year) => ({ year })),
    ...chain(matchWords(chart, position, 'taong'), (next) =>
      mapParses(matchYear(chart, next), (year) => ({ year })),
    ),
    ...chain(matchWords(chart, position, 'dekada', 'dekadang', 'dekada ng'), (next) =>
      mapParses(matchDigits(chart, next), (year) => ({ year, isDecade: true })),
    ),
    ...mapParses(
      skip(matchYear(chart, position), (next) => matchWords(chart, next, 's')),
      (year) => ({ year, isDecade: true }),
    ),
    // Lower-case linggo is more often "week".
    ...mapParses(
      matchTable(chart, position, WEEKDAYS),
      ({ rule }) => ({ weekday: rule }),
      ({ span }) => (span.text === 'linggo' ? 2 : 0),
    ),
  ];
}

function parseClockDigits(chart: Chart, position: number): Parse<ClockTime>[] {
  return chain(matchDigits(chart, position), (next, digits) => {
    const [, hour, minute = '0'] = CLOCK_DIGITS.exec(digits) ?? [];
    return hour ? succeed({ hour: Number(hour), minute: Number(minute) }, next) : [];
  });
}

function parseSpanishClock(chart: Chart, position: number): Parse<ClockTime>[] {
  const hours = chain(matchWords(chart, position, 'alas', 'ala'), (next) => [
    ...mapParses(matchTable(chart, next, HOUR_WORDS), ({ rule }) => ({ hour: rule, minute: 0 })),
    ...parseClockDigits(chart, next),
  ]);
  return chain(hours, (next, time) => [
    ...succeed(time, next),
    ...mapParses(
      matchWords(chart, next, 'y medya', 'i medya', 'imedya', 'medya', 'y media', '-y-medya'),
      () => ({ ...time, minute: 30 }),
    ),
    ...chain(matchOptionalLinker(chart, next, 0), (minutePosition) =>
      mapParses(
        matchTable(chart, minutePosition, NUMBER_WORDS),
        ({ rule }) => ({ ...time, minute: rule }),
        ({ rule }) => (rule >= 5 && rule < 60 ? 0 : Infinity),
      ),
    ),
  ]);
}

function parseClockTime(chart: Chart, position: number): Parse<ClockTime>[] {
  const spanishTimes = parseSpanishClock(chart, position);
  const digitTimes = chain(
    [...succeed(null, position), ...mapParses(matchWords(chart, position, 'ika'), () => null)],
    (next) => parseClockDigits(chart, next),
  );
  const hasColon = getToken(chart, position)?.key.includes(':') ?? false;
  return [
    ...spanishTimes,
    ...addCost(digitTimes, hasColon ? 0 : Infinity),
    ...chain([...spanishTimes, ...digitTimes], (next, time) =>
      mapParses(matchTable(chart, next, DAY_PERIODS), ({ rule }) => ({ ...time, period: rule }), -0.3),
    ),
  ];
}

export function parseDateOrTime(chart: Chart, position: number): Parse<Head>[] {
  return [
    ...mapParses(parseDate(chart, position), (date): Head => ({ type: 'date', date })),
    ...mapParses(parseClockTime(chart, position), (time): Head => ({ type: 'clock', time })),
  ];
}
