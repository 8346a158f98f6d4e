// A start and an end as one phrase.
import {
  HANGGANG,
  INTERVAL,
  MULA,
  PREPOSITIONS,
  TOWARD,
  TRANSITION,
  type Preposition,
} from '../grammar/prepositions';
import { chain, filterParses, mapParses, skip, type Chart, type Parse } from './chart';
import { parseClockDigits, parseClockTime, placeSharedPeriod } from './clock-times';
import { parseDateOrTime } from './dates';
import { createNounPhrase } from './features';
import { matchOptionalWords, matchTable, matchWords } from './matchers';
import { parsePrepositionObject } from './preposition-objects';
import type { ClockTime, NounPhrase, Oblique } from './tree';

const INTERVAL_JOINERS = ['hanggang', 'hanggang noong', 'to', '-', '–', '~'];

function createInterval(preposition: Preposition, items: NounPhrase[]): Oblique {
  return {
    type: 'oblique',
    preposition,
    phrase: createNounPhrase({ type: 'list', items, conjunction: 'から' }),
  };
}

/** Turns mula with a range of days into an interval, so that `lastDay` is its end: mula Mayo 3 hanggang 6. */
export function expandDayRange(oblique: Oblique): Oblique {
  const { preposition, phrase } = oblique;
  if (preposition !== MULA || phrase.head.type !== 'date') return oblique;
  const { lastDay, ...firstDate } = phrase.head.date;
  if (lastDay === undefined) return oblique;
  return createInterval(INTERVAL, [
    { ...phrase, head: { type: 'date', date: firstDate } },
    createNounPhrase({ type: 'date', date: { day: lastDay } }),
  ]);
}

/** Parses "(mula) 8 hanggang 10 ng umaga", where only the end shows that the start is an hour. */
export function parseHourInterval(chart: Chart, position: number): Parse<Oblique>[] {
  const createClockPhrase = (time: ClockTime): NounPhrase => createNounPhrase({ type: 'clock', time });
  const starts = chain(matchOptionalWords(chart, position, 'mula'), (next) => parseClockDigits(chart, next));
  return chain(
    skip(starts, (next) => matchWords(chart, next, ...INTERVAL_JOINERS)),
    (next, start) =>
      mapParses(
        parseClockTime(chart, next),
        (end) => createInterval(INTERVAL, placeSharedPeriod(start, end).map(createClockPhrase)),
        -0.5,
      ),
  );
}

/** Parses "mula A hanggang B" as one phrase, AからBまで. Between two times, mula may be left out. */
export function parseInterval(chart: Chart, position: number): Parse<Oblique>[] {
  const markedStarts = chain(
    filterParses(matchTable(chart, position, PREPOSITIONS), ({ rule }) => rule === MULA),
    (next) => parsePrepositionObject(chart, next, MULA),
  );
  const starts = [...markedStarts, ...mapParses(parseDateOrTime(chart, position), createNounPhrase)];
  return [
    ...chain(
      skip(starts, (next) => matchWords(chart, next, ...INTERVAL_JOINERS)),
      (next, start) =>
        mapParses(
          parsePrepositionObject(chart, next, HANGGANG),
          (end) => createInterval(INTERVAL, [start, end]),
          -0.5,
        ),
    ),
    ...chain(
      skip(markedStarts, (next) =>
        filterParses(matchTable(chart, next, PREPOSITIONS), ({ rule }) => rule === TOWARD),
      ),
      (next, start) =>
        mapParses(
          parsePrepositionObject(chart, next, TOWARD),
          (end) => createInterval(TRANSITION, [start, end]),
          -0.5,
        ),
    ),
  ];
}
