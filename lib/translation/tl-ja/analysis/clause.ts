import {
  addCost,
  chain,
  mapParses,
  memoize,
  searchBeam,
  type BeamFilter,
  type Chart,
  type Parse,
} from './chart';
import { getDependentCost } from './clause-costs';
import { parseOpening, parsePronounArguments, type Opening } from './clause-opening';
import { parseClauseAfterEnclitic, parseCommaClause } from './comma-clauses';
import { markDeadlines } from './deadlines';
import { parseDependent, parseNor, parseUnlinkedComplement } from './dependents';
import { parseDetachedModifier } from './detached-modifiers';
import { parseEllipticalContrast } from './ellipsis';
import {
  addDependents,
  createNounPhrase,
  getSubject,
  getVerb,
  hasClass,
  isInfinitiveClause,
  listArguments,
} from './features';
import { parseQuestionPhrase } from './headless';
import { canStartPhrase, getToken, isStop, matchWords } from './matchers';
import { isNationality } from './noun-features';
import { getCompletionCost, getPredicateCost } from './predicate-costs';
import { parsePredicate, type PredicateParse } from './predicates';
import { restrictFrontedPhrase, restrictNegatedFocus } from './restriction';
import { parseSecondSubject } from './second-subject';
import type { Clause, Dependent } from './tree';
import { parseUnmarkedArgument } from './unmarked-arguments';

/** Makes a dependent attach to the nearest predicate that takes it equally well. */
const DISTANCE_COST = 0.004;

/** Distinguishes the predicates whose dependents cost differently. */
function getPredicateSignature(clause: Clause): string {
  const { predicate } = clause;
  if (predicate.type === 'verb')
    return `${predicate.lexeme.entry.voice === 'actor'} ${isInfinitiveClause(clause)} ${predicate.lexeme.steps.includes('request')}`;
  return predicate.type === 'nominal' && isNationality(predicate.phrase) ? 'nationality' : predicate.type;
}

function getClauseSignature(clause: Clause): string {
  const endsWithCoordinate = clause.dependents.at(-1)?.type === 'coordinate';
  return `${getPredicateSignature(clause)} ${getSubject(clause) !== undefined} ${listArguments(clause, 'ng').length} ${endsWithCoordinate}`;
}

function createClause(opening: Opening, { predicate, subject }: PredicateParse): Clause {
  const subjects: Dependent[] = subject ? [{ type: 'argument', case: 'ang', phrase: subject }] : [];
  return { predicate, dependents: [...opening.dependents, ...subjects], enclitics: [] };
}

/** Parses a clause that says what an abstract topic is: ang plano ko ay umuwi. */
function parseClausalPredicate(chart: Chart, position: number, opening: Opening): Parse<PredicateParse>[] {
  const topic = opening.dependents.at(-1);
  if (topic?.type !== 'argument' || !topic.isTopic || getToken(chart, position - 2)?.key !== 'ay') return [];
  if (topic.phrase.head.type !== 'relative' && !hasClass(topic.phrase, 'abstract', 'event')) return [];
  const questions = parseQuestionPhrase(chart, position);
  if (questions.length > 0)
    return mapParses(questions, (phrase) => ({ predicate: { type: 'nominal', phrase } }));
  return mapParses(
    parseClause(chart, position),
    (clause): PredicateParse => ({
      predicate: { type: 'nominal', phrase: createNounPhrase({ type: 'statement', clause }) },
    }),
    (clause) => {
      if (isInfinitiveClause(clause)) return 1;
      return getSubject(clause) ? 1.5 : Infinity;
    },
  );
}

function extendClause(
  chart: Chart,
  start: number,
  position: number,
  clause: Clause,
  keepViable: BeamFilter,
): Parse<Clause>[] {
  if (isStop(chart, position) || clause.dependents.at(-1)?.type === 'coordinate') return [];
  const dependents = [
    ...parseDependent(chart, position),
    ...parseUnlinkedComplement(chart, position, clause),
    ...parseCommaClause(chart, start, position, clause),
    ...parseClauseAfterEnclitic(chart, start, position, clause),
    ...parseUnmarkedArgument(chart, position, clause),
    ...parseNor(chart, position, clause),
    ...parseEllipticalContrast(chart, position, clause),
  ];
  const distanceCost = DISTANCE_COST * (position - start);
  const pronounPairs =
    getToken(chart, position)?.key.startsWith('kita') &&
    !getSubject(clause) &&
    (getVerb(clause) || clause.predicate.type === 'modal')
      ? parsePronounArguments(chart, position)
      : [];
  return [
    ...mapParses(
      keepViable(dependents),
      (dependent) => addDependents(clause, dependent),
      (dependent) => distanceCost + getDependentCost(clause, dependent),
    ),
    ...addCost(
      [...parseSecondSubject(chart, position, clause), ...parseDetachedModifier(chart, position, clause)],
      distanceCost,
    ),
    // "O hindi" makes the clause a question, as ba does.
    ...matchWords(chart, position, 'o hindi').map((parse) => ({ ...parse, node: clause, enclitics: ['ba'] })),
    ...mapParses(pronounPairs, (pair) => addDependents(clause, ...pair)),
  ];
}

export const parseClause: (chart: Chart, position: number) => readonly Parse<Clause>[] = memoize<Clause>(
  (chart, position) => {
    if (!canStartPhrase(chart, position)) return [];
    const initialParses = chain(parseOpening(chart, position).map(restrictFrontedPhrase), (next, opening) =>
      mapParses(
        [...parsePredicate(chart, next), ...parseClausalPredicate(chart, next, opening)],
        (parse) => createClause(opening, parse),
        (parse) => getPredicateCost(opening, parse),
      ),
    );
    const clauses = searchBeam(
      initialParses,
      (next, clause, _cost, keepViable) => extendClause(chart, position, next, clause, keepViable),
      getClauseSignature,
    );
    return clauses.map(({ node, end, cost, enclitics, isAmbiguous }) => ({
      isAmbiguous,
      node: restrictNegatedFocus(markDeadlines({ ...node, enclitics })),
      end,
      cost: cost + getCompletionCost(node, enclitics),
      enclitics: [],
    }));
  },
);
