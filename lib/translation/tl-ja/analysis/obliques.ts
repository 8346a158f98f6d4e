// sa phrases and prepositional phrases.
import { YEARS_OF_AGE } from '../grammar/numbers';
import { PREPOSITIONS, SA, type Preposition } from '../grammar/prepositions';
import {
  addCost,
  chain,
  filterParses,
  mapParses,
  matchOptionalLinker,
  matchTable,
  matchWords,
  memoize,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { createNounPhrase, getPronoun, hasClass } from './features';
import { isSelfContained } from './lists';
import { parseCase, parseNounPhrase } from './noun-phrase';
import { parseAmount } from './quantities';
import type { NounPhrase, Oblique } from './tree';

function parsePrepositionObject(
  chart: Chart,
  position: number,
  preposition: Preposition,
): Parse<NounPhrase>[] {
  const objects = preposition.cases.flatMap((objectCase) =>
    objectCase === 'bare'
      ? chain(matchOptionalLinker(chart, position, 0), (next) =>
          addCost(filterParses(parseNounPhrase(chart, next), isSelfContained), 0.2),
        )
      : parseCase(chart, position, objectCase),
  );
  return addCost(objects, (phrase) => {
    if (preposition.needsTime && !hasClass(phrase, 'time')) return Infinity;
    if (preposition.needsAbstract && hasClass(phrase, 'place', 'thing', 'organization')) return Infinity;
    // After a word that is also a conjunction, a pronoun or a verb starts a clause: bago ka umalis.
    const startsClause =
      preposition.cases.includes('ang') &&
      (getPronoun(phrase)?.person !== undefined || phrase.head.type === 'relative');
    return (preposition.cost ?? 0) + (startsClause ? 1.5 : 0);
  });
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
