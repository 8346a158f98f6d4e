// A clause after pero that keeps only hindi and one phrase: kumakain ako ng isda pero hindi ng karne.
import { BUT, COORDINATORS } from '../grammar/conjunctions';
import { SA } from '../grammar/prepositions';
import { chain, filterParses, mapParses, type Chart, type Parse } from './chart';
import { getPronoun } from './features';
import { isStop, matchOptionalComma, matchTable, matchWords } from './matchers';
import { isNegated } from './negation';
import { parseMarkedPhrase } from './noun-phrase';
import type { Argument, Clause, Dependent, Oblique } from './tree';

/** Outweighs reading the phrase as a predicate: "but it is not meat". */
const ELLIPSIS_COST = -1;
const REPEATABLE_PREDICATES: readonly Clause['predicate']['type'][] = ['verb', 'adjective', 'modal'];

/** Whether `remnant` takes the place of `dependent`. */
function isCounterpart(dependent: Dependent, remnant: Argument | Oblique): boolean {
  if (remnant.type === 'oblique') return dependent.type === 'oblique' && dependent.preposition === SA;
  if (dependent.type !== 'argument' || dependent.case !== remnant.case) return false;
  return dependent.case === 'ang' || !(dependent.isExperiencer || getPronoun(dependent.phrase)?.person);
}

/** Any verb takes a sa phrase; every other remnant needs a counterpart in `first`. */
function canComplete(first: Clause, remnant: Argument | Oblique): boolean {
  if (remnant.type === 'oblique' && first.predicate.type === 'verb') return true;
  return first.dependents.some((each) => isCounterpart(each, remnant));
}

function restoreClause(first: Clause, remnant: Argument | Oblique, enclitics: readonly string[]): Clause {
  const sharedDependents = first.dependents.filter(
    (each) => (each.type === 'modal' || each.type === 'argument') && !isCounterpart(each, remnant),
  );
  return {
    predicate: first.predicate,
    dependents: [{ type: 'negator', negation: 'plain' }, ...sharedDependents, remnant],
    enclitics,
  };
}

function parseRemnant(chart: Chart, position: number): Parse<Argument | Oblique>[] {
  const phrases = parseMarkedPhrase(chart, position).filter(
    ({ node, end }) => node.phrase.head.type !== 'relative' && isStop(chart, end),
  );
  return mapParses(phrases, ({ case: phraseCase, phrase }) =>
    phraseCase === 'sa'
      ? { type: 'oblique', preposition: SA, phrase }
      : { type: 'argument', case: phraseCase, phrase },
  );
}

/** Parses "pero hindi" and a phrase, and returns the clause that denies the predicate of `first` for that phrase. */
export function parseEllipticalContrast(chart: Chart, position: number, first: Clause): Parse<Dependent>[] {
  const coordinators = chain(matchOptionalComma(chart, position), (next) =>
    filterParses(matchTable(chart, next, COORDINATORS), ({ rule }) => rule === BUT),
  );
  if (coordinators.length === 0) return [];
  if (!REPEATABLE_PREDICATES.includes(first.predicate.type) || isNegated(first)) return [];
  const negators = chain(coordinators, (next) => matchWords(chart, next, 'hindi'));
  const clauses = chain(negators, (next, { enclitics }) =>
    mapParses(
      filterParses(parseRemnant(chart, next), (remnant) => canComplete(first, remnant)),
      (remnant): Dependent => ({
        type: 'coordinate',
        conjunction: BUT,
        clause: restoreClause(first, remnant, enclitics),
      }),
      ELLIPSIS_COST,
    ),
  );
  return clauses.map((parse) => ({ ...parse, enclitics: [] }));
}
