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
  memoize,
  type Chart,
  type Parse,
} from './chart';
import { getPronoun, hasClass } from './features';
import { isSelfContained } from './lists';
import { parseCase, parseNounPhrase } from './noun-phrase';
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

/** Parses a sa phrase or a preposition with its object. */
export const parseOblique: (chart: Chart, position: number) => readonly Parse<Oblique>[] = memoize<Oblique>(
  (chart, position) => [
    ...mapParses(parseCase(chart, position, 'sa'), (phrase): Oblique => ({
      type: 'oblique',
      preposition: SA,
      phrase,
    })),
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
