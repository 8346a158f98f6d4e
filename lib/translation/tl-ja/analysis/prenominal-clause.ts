import { ADVERBS } from '../grammar/adverbs';
import { AND, COORDINATORS } from '../grammar/conjunctions';
import { MODALS, NEGATORS } from '../grammar/modals';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { createWordSet } from '../grammar/table';
import { isAdjective, matchAdjectives } from './adjuncts';
import {
  chain,
  filterParses,
  mapParses,
  memoize,
  prune,
  searchBeam,
  skip,
  succeed,
  type Parse,
} from './chart';
import { parsePronounArguments } from './clause-opening';
import { addDependents, getAspect, getVerb } from './features';
import { matchLexemes, matchOptionalLinker, matchTable, matchWords } from './matchers';
import { isFiniteVerb } from './predicates';
import type { Clause, Dependent, Predicate } from './tree';

/** These can stand between a verb and the linker of its noun: dumating ulit na sulat. */
const REPETITION_ADVERBS = createWordSet('ulit uli');

/** Parses the short clause that can precede its noun: hindi masarap (na ulam), binili ko(ng libro). */
export const parsePrenominalClause = memoize<Clause>((chart, position) => {
  const openings = searchBeam<Clause['dependents']>(
    succeed([], position),
    (next, dependents) =>
      dependents.length > 1
        ? []
        : skip(
            [
              ...mapParses(
                matchTable(chart, next, NEGATORS),
                ({ rule }): Dependent[] => [...dependents, { type: 'negator', negation: rule }],
                ({ rule }) => (rule === 'plain' ? 0.3 : Infinity),
              ),
              ...mapParses(
                matchTable(chart, next, ADVERBS),
                (adverb): Dependent[] => [...dependents, { type: 'adverb', adverb }],
                ({ rule }) => (rule.isDegree && !rule.isQuestion ? 0 : 1),
              ),
            ],
            (linkerPosition) => matchOptionalLinker(chart, linkerPosition, 0),
          ),
    () => '',
  );
  const parseHead = (next: number): Parse<Predicate>[] => [
    ...mapParses(matchAdjectives(chart, next), (lexeme): Predicate => ({
      type: 'adjective',
      lexeme,
    })),
    ...mapParses(
      matchLexemes(
        chart,
        next,
        (lexeme) => isFiniteVerb(lexeme) && !REPORTING_PSEUDO_VERBS.includes(lexeme.entry.tl),
      ),
      (lexeme): Predicate => ({ type: 'verb', lexeme }),
      (lexeme) => (getAspect(lexeme) === 'infinitive' ? 1.5 : 0),
    ),
    ...mapParses(
      filterParses(matchTable(chart, next, MODALS), ({ rule }) => rule.predicate !== undefined),
      (modal): Predicate => ({ type: 'modal', modal }),
      0.8,
    ),
  ];
  const clauses = chain(openings, (next, dependents) =>
    mapParses(parseHead(next), (predicate): Clause => ({ predicate, dependents, enclitics: [] })),
  );
  const extensions = chain(clauses, (next, clause) => {
    if (clause.predicate.type === 'adjective') {
      const adjectives = chain(matchWords(chart, next, 'at', 'o'), (adjectivePosition, { key }) =>
        mapParses(matchLexemes(chart, adjectivePosition, isAdjective), (lexeme): Dependent => ({
          type: 'coordinate',
          conjunction: COORDINATORS.get(key) ?? AND,
          clause: { predicate: { type: 'adjective', lexeme }, dependents: [], enclitics: [] },
        })),
      );
      return mapParses(adjectives, (coordinate) => addDependents(clause, coordinate));
    }
    const agents = filterParses(
      parsePronounArguments(chart, next),
      ([agent, patient]) => agent?.case === 'ng' && !patient,
    );
    const repetitions = filterParses(matchTable(chart, next, ADVERBS), ({ span }) =>
      REPETITION_ADVERBS.has(span.key),
    );
    return [
      ...mapParses(getVerb(clause)?.entry.voice === 'actor' ? [] : agents, (agent) =>
        addDependents(clause, ...agent),
      ),
      ...mapParses(repetitions, (adverb) => addDependents(clause, { type: 'adverb', adverb })),
    ];
  });
  return prune([...clauses, ...extensions], (clause) => clause.predicate.type);
});
