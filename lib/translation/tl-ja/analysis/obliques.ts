// sa phrases and prepositional phrases.
import type { Conjunction } from '../grammar/conjunctions';
import { TIMES, YEARS_OF_AGE, type Unit } from '../grammar/numbers';
import {
  EVERY,
  PER_ITEM,
  PER_PERIOD,
  PER_UNIT,
  PREPOSITIONS,
  SA,
  type Preposition,
} from '../grammar/prepositions';
import { parseCardinal } from './cardinals';
import { chain, filterParses, mapParses, memoize, type Chart, type Parse } from './chart';
import { createNounPhrase, hasClass } from './features';
import { expandDayRange, parseHourInterval, parseInterval } from './intervals';
import { canStartPhrase, matchOptionalWords, matchTable, matchWords } from './matchers';
import { parseCase } from './noun-phrase';
import { parsePrepositionObject } from './preposition-objects';
import { parseAmount, parseRate } from './quantities';
import type { NounPhrase, Oblique } from './tree';

/** Outweighs a dictionary phrase such as "bago kumain", which would leave the duration on its own. */
const OFFSET_COST = -1.6;

const NUMBER_QUESTIONS = ['ilang', 'ilan', 'magkano'];

interface Offset {
  offset: NounPhrase;
  isWithinOffset: boolean;
}

function parseDuration(chart: Chart, position: number, isWithinOffset: boolean): Parse<Offset>[] {
  return mapParses(
    // With pa or na lang, the duration is the time that remains: dalawang araw pa bago ang sahod.
    parseAmount(chart, position).filter(
      ({ enclitics }) => !enclitics.includes('pa') && !enclitics.includes('na'),
    ),
    (head) => ({ offset: createNounPhrase(head), isWithinOffset }),
    (head) =>
      head.type === 'amount' && head.unit?.semanticClass === 'time' && head.unit !== TIMES && !head.perUnit
        ? OFFSET_COST
        : Infinity,
  );
}

/** Parses the duration before bago, pagkatapos or mula: (sa loob ng) walong oras (bago ang pagsusuri). */
export const parseOffsetDuration = memoize<Offset>((chart, position) => [
  ...chain(matchOptionalWords(chart, position, 'nang', 'ng'), (next) => parseDuration(chart, next, false)),
  ...chain(matchWords(chart, position, 'sa loob ng'), (next) => parseDuration(chart, next, true)),
]);

export function acceptsOffset(rule: Preposition | Conjunction, { isWithinOffset }: Offset): boolean {
  return (isWithinOffset ? rule.beforePeriod : rule.afterOffset) !== undefined;
}

function parseOffset(chart: Chart, position: number): Parse<Oblique>[] {
  return chain(parseOffsetDuration(chart, position), (next, offset) =>
    chain(
      filterParses(matchTable(chart, next, PREPOSITIONS), ({ rule }) => acceptsOffset(rule, offset)),
      (objectPosition, { rule }) =>
        mapParses(parsePrepositionObject(chart, objectPosition, rule), (phrase): Oblique => ({
          type: 'oblique',
          preposition: rule,
          phrase,
          ...offset,
        })),
    ),
  );
}

function createRate(unit: Unit, preposition: Preposition): Oblique {
  return {
    type: 'oblique',
    preposition,
    phrase: createNounPhrase({ type: 'amount', quantity: { digits: '1' }, unit }),
  };
}

/** Parses a rate that other words separate from its number: tatlong litrong tubig bawat tao. */
function parseDetachedRate(chart: Chart, position: number): Parse<Oblique>[] {
  const markers = matchWords(chart, position, 'bawat', 'kada', 'per');
  const followsNumber =
    markers.length > 0 &&
    chart.tokens.slice(0, position / 2).some((_, index) => parseCardinal(chart, 2 * index).length > 0);
  if (!followsNumber) return [];
  return [
    ...mapParses(
      parseRate(chart, position),
      (unit) => createRate(unit, PER_UNIT),
      (unit) => (unit.semanticClass === 'time' ? 1 : 0),
    ),
    ...chain(markers, (next) =>
      mapParses(
        parsePrepositionObject(chart, next, PER_ITEM),
        (phrase): Oblique => ({ type: 'oblique', preposition: PER_ITEM, phrase }),
        (phrase) => (phrase.head.type === 'word' && !hasClass(phrase, 'time') ? 0 : Infinity),
      ),
    ),
  ];
}

/** After a number of times or a question about a number, "sa isang linggo" is per week and not next week: tatlong beses akong naglalaba sa isang linggo. */
function parseDetachedPeriod(chart: Chart, position: number): Parse<Oblique>[] {
  if (matchWords(chart, position, 'sa isang').length === 0) return [];
  const keys = chart.tokens.slice(0, position / 2).map(({ key }) => key);
  const isFuture = chart.lexemes.flat().some(({ steps }) => steps.includes('future'));
  const isCounted =
    keys.includes('beses') || (!isFuture && keys.some((key) => NUMBER_QUESTIONS.includes(key)));
  return mapParses(isCounted ? parseRate(chart, position) : [], (unit) => createRate(unit, PER_PERIOD), 0.2);
}

/** The preposition tells what an amount counts: years of age, or for tuwing and an ordinal, the interval. */
function interpretAmount(phrase: NounPhrase, preposition: Preposition): NounPhrase {
  const { head } = phrase;
  if (head.type !== 'amount') return phrase;
  if (preposition.isAge) return { ...phrase, head: { ...head, unit: YEARS_OF_AGE } };
  const isInterval =
    preposition === EVERY && head.quantity.isOrdinal && /^(か月|週間|時間)=/.test(head.unit?.counter ?? '');
  return isInterval && phrase.modifiers.length === 0
    ? { ...phrase, head: { ...head, quantity: { digits: head.quantity.digits } } }
    : phrase;
}

/** Parses a sa phrase or a preposition with its object. */
export const parseOblique: (chart: Chart, position: number) => readonly Parse<Oblique>[] = memoize<Oblique>(
  (chart, position) => {
    if (!canStartPhrase(chart, position)) return [];
    return [
      ...mapParses(parseCase(chart, position, 'sa'), (phrase): Oblique => ({
        type: 'oblique',
        preposition: SA,
        phrase,
      })),
      ...parseOffset(chart, position),
      ...parseInterval(chart, position),
      ...parseHourInterval(chart, position),
      ...parseDetachedRate(chart, position),
      ...parseDetachedPeriod(chart, position),
      ...chain(matchTable(chart, position, PREPOSITIONS), (next, { rule }) =>
        mapParses(parsePrepositionObject(chart, next, rule), (phrase) =>
          expandDayRange({
            type: 'oblique',
            preposition: chart.isWritten && rule.written ? { ...rule, adverbial: rule.written } : rule,
            phrase: interpretAmount(phrase, rule),
          }),
        ),
      ),
    ];
  },
);
