// sa phrases and prepositional phrases.
import { YEARS_OF_AGE } from '../grammar/numbers';
import { HANGGANG, INTERVAL, MULA, PREPOSITIONS, SA, type Preposition } from '../grammar/prepositions';
import type { Case } from '../grammar/pronouns';
import {
  addCost,
  chain,
  filterParses,
  mapParses,
  matchOptionalLinker,
  matchTable,
  matchWords,
  memoize,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { parseDateOrTime } from './date-time';
import { createNounPhrase, getPronoun, hasClass } from './features';
import { isSelfContained } from './lists';
import { parseCase, parseNounPhrase } from './noun-phrase';
import { parseAmount } from './quantities';
import type { NounPhrase, Oblique } from './tree';

function getObjectCost(preposition: Preposition, objectCase: Case | 'bare', phrase: NounPhrase): number {
  if (preposition.needsTime && !hasClass(phrase, 'time')) return Infinity;
  if (preposition.needsAbstract && hasClass(phrase, 'place', 'thing', 'organization')) return Infinity;
  // After a word that is also a conjunction, a pronoun starts a clause: bago ka umalis.
  const startsClause =
    objectCase !== 'sa' &&
    preposition.cases.includes('ang') &&
    (getPronoun(phrase)?.person !== undefined || phrase.head.type === 'relative');
  return (preposition.cost ?? 0) + (startsClause ? 1.5 : 0) + (objectCase === 'bare' ? 0.2 : 0);
}

function parsePrepositionObject(
  chart: Chart,
  position: number,
  preposition: Preposition,
): Parse<NounPhrase>[] {
  return preposition.cases.flatMap((objectCase) => {
    const objects =
      objectCase === 'bare'
        ? chain(matchOptionalLinker(chart, position, 0), (next) =>
            filterParses(parseNounPhrase(chart, next), isSelfContained),
          )
        : parseCase(chart, position, objectCase);
    return addCost(objects, (phrase) => getObjectCost(preposition, objectCase, phrase));
  });
}

/** Parses "mula A hanggang B" as one phrase, AからBまで. Between two times, mula may be left out. */
function parseInterval(chart: Chart, position: number): Parse<Oblique>[] {
  const starts = [
    ...chain(matchWords(chart, position, 'mula', 'simula', 'magmula'), (next) =>
      parsePrepositionObject(chart, next, MULA),
    ),
    ...mapParses(parseDateOrTime(chart, position), createNounPhrase),
  ];
  return chain(
    skip(starts, (next) => matchWords(chart, next, 'hanggang', '-', '~')),
    (next, start) =>
      mapParses(
        parsePrepositionObject(chart, next, HANGGANG),
        (end): Oblique => ({
          type: 'oblique',
          preposition: INTERVAL,
          phrase: createNounPhrase({ type: 'list', items: [start, end], conjunction: 'から' }),
        }),
        -0.3,
      ),
  );
}

/** Parses a duration before bago or pagkatapos: walong oras bago ang pagsusuri. */
function parseOffset(chart: Chart, position: number): Parse<Oblique>[] {
  const starts = [
    ...succeed(null, position),
    ...mapParses(matchWords(chart, position, 'nang', 'sa loob ng'), () => null),
  ];
  const durations = filterParses(
    chain(starts, (next) => parseAmount(chart, next)),
    (head) => head.type === 'amount' && head.unit?.semanticClass === 'time',
  );
  return chain(durations, (next, head) =>
    chain(
      filterParses(matchTable(chart, next, PREPOSITIONS), ({ rule }) => rule.afterOffset !== undefined),
      (objectPosition, { rule }) =>
        mapParses(parsePrepositionObject(chart, objectPosition, rule), (phrase): Oblique => ({
          type: 'oblique',
          preposition: rule,
          phrase,
          offset: createNounPhrase(head),
        })),
    ),
  );
}

/** Parses a sa phrase or a preposition with its object. */
export const parseOblique: (chart: Chart, position: number) => readonly Parse<Oblique>[] = memoize<Oblique>(
  (chart, position) => [
    ...mapParses(parseCase(chart, position, 'sa'), (phrase): Oblique => ({
      type: 'oblique',
      preposition: SA,
      phrase,
    })),
    ...parseOffset(chart, position),
    ...parseInterval(chart, position),
    ...chain(matchTable(chart, position, PREPOSITIONS), (next, { rule }) =>
      mapParses(parsePrepositionObject(chart, next, rule), (phrase): Oblique => ({
        type: 'oblique',
        preposition: rule,
        phrase:
          rule.isAge && phrase.head.type === 'amount'
            ? { ...phrase, head: { ...phrase.head, unit: YEARS_OF_AGE } }
            : phrase,
      })),
    ),
  ],
);
