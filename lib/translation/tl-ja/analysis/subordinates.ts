// Subordinate clauses.
import {
  NEGATING_SUBORDINATORS,
  REPEATED_CONJUNCTIONS,
  SUBORDINATORS,
  THAN,
  WITHOUT,
  type Conjunction,
} from '../grammar/conjunctions';
import { SOMETHING } from '../grammar/nouns';
import { createWordSet } from '../grammar/table';
import { chain, filterParses, mapParses, prune, succeed, type Chart, type Parse } from './chart';
import {
  addDependents,
  appendCoordinate,
  createNounPhrase,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  hasSentenceCoordinate,
} from './features';
import {
  getToken,
  isNangAfterWala,
  matchLexemes,
  matchOptionalComma,
  matchOptionalLinker,
  matchOptionalWords,
  matchTable,
} from './matchers';
import { acceptsOffset, parseOffsetDuration } from './obliques';
import { hasLinker, type Span } from './spans';
import type { Clause, Dependent, LinkedClause } from './tree';

/** With a linker these are no subordinators: parang is "as if", and kasing is the enclitic kasi. */
const UNLINKED_SUBORDINATORS = createWordSet('para kasi');

const FROM_EXCESS: Conjunction = { form: 'past', suffix: 'せい で 、', takesInfinitive: true };

/** Whether a comma follows the first word, and so ends the clause before its supposed predicate: bagaman bihira, maaaring …. */
function hasCommaAfterAdverb(chart: Chart, position: number, { dependents }: Clause): boolean {
  return dependents[0]?.type === 'adverb' && getToken(chart, position + 2)?.key === ',';
}

function getSubordinateClauseCost(clause: Clause): number {
  const { predicate } = clause;
  const isLoneNoun =
    predicate.type === 'nominal' && (!getSubject(clause) || predicate.phrase.head.type === 'date');
  // In "noong Lunes, umalis siya", noong is a preposition and starts no clause.
  const [first] = clause.dependents;
  const startsWithTime =
    first?.type === 'oblique' &&
    (first.isSetOff || first.phrase.head.type === 'amount') &&
    hasClass(first.phrase, 'time');
  return (isLoneNoun ? 1 : 0) + (startsWithTime ? 2 : 0) + (hasSentenceCoordinate(clause) ? 1.5 : 0);
}

/** Reads "nang walang sinasabi" as "without saying anything". Returns undefined for any other clause. */
function readAsUndoneAction(clause: Clause, span: Span): LinkedClause | undefined {
  const { predicate } = clause;
  const head =
    predicate.type === 'existential' && predicate.existential.isNegative ? predicate.phrase?.head : undefined;
  if (span.key !== 'nang' || head?.type !== 'relative' || clause.dependents.length > 0) return undefined;
  const verb = getVerb(head.clause);
  if (!verb || verb.entry.voice === 'actor') return undefined;
  const anything = createNounPhrase({ type: 'grammatical', noun: { rule: SOMETHING, span } });
  const action = addDependents(
    { ...head.clause, predicate: { type: 'verb', lexeme: { ...verb, steps: [] } } },
    { type: 'negator', negation: 'plain' },
    { type: 'argument', case: 'ang', phrase: anything },
  );
  return { type: 'subordinate', conjunction: WITHOUT, clause: action };
}

function parseSubordinateClause(chart: Chart, position: number): Parse<LinkedClause>[] {
  const subordinators = filterParses(
    matchTable(chart, position, SUBORDINATORS),
    ({ span }) => !UNLINKED_SUBORDINATORS.has(span.key) || !hasLinker(span),
  );
  return chain(subordinators, (next, { rule, span }) =>
    chain(matchOptionalLinker(chart, next, 0), (clausePosition) =>
      mapParses(
        prune(chart.parseClause(chart, clausePosition), () => ''),
        (clause): LinkedClause => {
          const negators: Dependent[] = NEGATING_SUBORDINATORS.includes(span.key)
            ? [{ type: 'negator', negation: 'plain' }]
            : [];
          return (
            readAsUndoneAction(clause, span) ?? {
              type: 'subordinate',
              conjunction: rule,
              clause: { ...clause, dependents: [...negators, ...clause.dependents] },
            }
          );
        },
        (clause) =>
          (rule.cost ?? 0) +
          (span.key === 'oras na' && position > 0 ? 1.5 : 0) +
          (isNangAfterWala(chart, position) ? 3 : 0) +
          (hasCommaAfterAdverb(chart, clausePosition, clause) ? 2 : 0) +
          (rule === THAN && !getVerb(clause) ? 1.5 : 0) +
          getSubordinateClauseCost(clause),
      ),
    ),
  );
}

/** Parses a subordinate clause, and a second one that repeats its conjunction: kung A o kung B. */
function parseSubordinateSeries(chart: Chart, position: number): Parse<LinkedClause>[] {
  return chain(parseSubordinateClause(chart, position), (end, first) => {
    const joiners = chain(matchOptionalComma(chart, end), (next) =>
      matchTable(chart, next, REPEATED_CONJUNCTIONS),
    );
    const series = chain(joiners, (next, { rule }) =>
      mapParses(
        filterParses(
          parseSubordinateClause(chart, next),
          (second) => second.conjunction.form === first.conjunction.form && !hasQuestionWord(second.clause),
        ),
        (second) => ({ ...first, clause: appendCoordinate(first.clause, rule, second.clause) }),
      ),
    );
    return [...succeed(first, end), ...series];
  });
}

/** Parses kaka- on a verb with no subject, which blames too much of it: napuyat ako (sa) kakanood ng drama. */
function parseExcess(chart: Chart, position: number): Parse<LinkedClause>[] {
  const verbs = chain(position > 0 ? matchOptionalWords(chart, position, 'sa') : [], (next) =>
    matchLexemes(
      chart,
      next,
      ({ steps, span }) =>
        steps.includes('recentlyCompleted') && span.key.startsWith('kaka') && span.enclitics.length === 0,
    ),
  );
  return chain(verbs, (next, verb) =>
    mapParses(
      [
        ...succeed(undefined, next),
        ...filterParses(chart.parseCase(chart, next, 'ng'), (object) => !getPronoun(object)),
      ],
      (object): LinkedClause => ({
        type: 'subordinate',
        conjunction: FROM_EXCESS,
        clause: {
          predicate: { type: 'verb', lexeme: { ...verb, steps: [] } },
          dependents: object ? [{ type: 'argument', case: 'ng', phrase: object }] : [],
          enclitics: [],
        },
      }),
      0.8,
    ),
  );
}

export function parseSubordinate(chart: Chart, position: number): Parse<LinkedClause>[] {
  return [
    ...parseSubordinateSeries(chart, position),
    ...chain(parseOffsetDuration(chart, position), (next, offset) =>
      mapParses(
        filterParses(parseSubordinateClause(chart, next), ({ conjunction }) =>
          acceptsOffset(conjunction, offset),
        ),
        (subordinate) => ({ ...subordinate, ...offset }),
      ),
    ),
    ...parseExcess(chart, position),
  ];
}
