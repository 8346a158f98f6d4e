import {
  DAY_PERIODS,
  POSTPOSED_TIME_QUALIFIERS,
  TIME_QUALIFIERS,
  TWELVE_O_CLOCK_PERIODS,
} from '../grammar/calendar';
import { HOUR_WORDS } from '../grammar/numerals';
import type { Notation } from '../grammar/table';
import { matchDigits, parseInteger } from './cardinals';
import { chain, mapParses, skip, succeed, type Chart, type Parse } from './chart';
import { getToken, matchTable, matchWords, matchOptionalWords, matchOptionalLinker } from './matchers';
import type { ClockTime } from './tree';

const CLOCK_DIGITS = /^([01]?\d|2[0-4])(?:[:.]([0-5]\d))?$/;
const HALF_PAST = ['y medya', 'i medya', 'imedya', 'medya', 'y media', 'ay medya', 'at kalahati'];
/** A smaller number after the hour more often counts the next noun. */
const FIRST_SPOKEN_MINUTE = 5;
const LAST_MINUTE = 59;

export function parseClockDigits(chart: Chart, position: number): Parse<ClockTime>[] {
  return chain(matchDigits(chart, position), (next, digits) => {
    const [, hour, minute = '0'] = CLOCK_DIGITS.exec(digits) ?? [];
    return hour ? succeed({ hour: Number(hour), minute: Number(minute) }, next) : [];
  });
}

/** Parses a number of minutes, with or without its unit. */
function parseMinutes(chart: Chart, position: number): Parse<number>[] {
  return skip(parseInteger(chart, position, FIRST_SPOKEN_MINUTE, LAST_MINUTE), (next) => [
    ...succeed(null, next),
    ...chain(matchOptionalLinker(chart, next, 0), (unitPosition) =>
      mapParses(matchWords(chart, unitPosition, 'minuto', 'minutos'), () => null),
    ),
  ]);
}

function parseSpanishClock(chart: Chart, position: number): Parse<ClockTime>[] {
  const hours = chain(matchWords(chart, position, 'alas', 'ala'), (next) => [
    ...mapParses(matchTable(chart, next, HOUR_WORDS), ({ rule }) => ({ hour: rule, minute: 0 })),
    ...parseClockDigits(chart, next),
  ]);
  return chain(hours, (next, time) => [
    ...succeed(time, next),
    ...mapParses(matchWords(chart, next, ...HALF_PAST), () => ({ ...time, minute: 30 })),
    ...chain(matchOptionalWords(chart, next, 'y'), (minutePosition) =>
      mapParses(parseInteger(chart, minutePosition, FIRST_SPOKEN_MINUTE, LAST_MINUTE), (minute) => ({
        ...time,
        minute,
      })),
    ),
    ...chain(matchWords(chart, next, 'menos'), (minutePosition) =>
      mapParses(parseMinutes(chart, minutePosition), (minutesBefore) => ({ ...time, minutesBefore })),
    ),
  ]);
}

function addPeriod(time: ClockTime, period: Notation): ClockTime {
  return { ...time, period: time.hour === 12 ? (TWELVE_O_CLOCK_PERIODS.get(period) ?? period) : period };
}

function parsePlainTime(chart: Chart, position: number): Parse<ClockTime>[] {
  const spanishTimes = parseSpanishClock(chart, position);
  const digitTimes = chain(matchOptionalWords(chart, position, 'ika'), (next) =>
    parseClockDigits(chart, next),
  );
  return [
    ...spanishTimes,
    ...(getToken(chart, position)?.key.includes(':') ? digitTimes : []),
    ...chain([...spanishTimes, ...digitTimes], (next, time) =>
      mapParses(matchTable(chart, next, DAY_PERIODS), ({ rule }) => addPeriod(time, rule), -0.3),
    ),
  ];
}

/** Parses "menos diyes para alas-nuwebe" and "sampung minuto bago mag-alas-nuwebe". */
function parseTimeBeforeHour(chart: Chart, position: number): Parse<ClockTime>[] {
  const minutes = chain(matchOptionalWords(chart, position, 'menos'), (next) => parseMinutes(chart, next));
  return chain(
    skip(minutes, (next) => matchWords(chart, next, 'para', 'para sa', 'para mag', 'bago', 'bago mag')),
    (next, minutesBefore) =>
      mapParses(parsePlainTime(chart, next), (time) => ({ ...time, minutesBefore }), -0.6),
  );
}

export function parseClockTime(chart: Chart, position: number): Parse<ClockTime>[] {
  const plainTimes = parsePlainTime(chart, position);
  return [
    ...plainTimes,
    ...chain(plainTimes, (next, time) =>
      mapParses(
        matchTable(chart, next, POSTPOSED_TIME_QUALIFIERS),
        ({ rule }) => ({ ...time, qualifier: rule }),
        -0.2,
      ),
    ),
    ...parseTimeBeforeHour(chart, position),
    ...chain(matchTable(chart, position, TIME_QUALIFIERS), (next, { rule }) =>
      mapParses(parsePlainTime(chart, next), (time) => ({ ...time, qualifier: rule }), -0.2),
    ),
  ];
}

/** Moves the period of the day to the start of an interval that lies within it: 8 to 10 pm is 午後8時から10時. */
export function placeSharedPeriod(start: ClockTime, end: ClockTime): ClockTime[] {
  const isShared = start.hour < end.hour && end.hour < 12;
  return isShared
    ? [
        { ...start, period: end.period },
        { ...end, period: undefined },
      ]
    : [start, end];
}
