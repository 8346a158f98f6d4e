import { COORDINATORS } from '../grammar/conjunctions';
import { MODALS } from '../grammar/modals';
import { ACCORDING_TO, IN_LINE_WITH } from '../grammar/prepositions';
import { parseAdjunct } from './adjuncts';
import {
  addCost,
  chain,
  filterParses,
  grow,
  mapParses,
  memoize,
  type BeamFilter,
  type Chart,
  type Parse,
} from './chart';
import { getDependentCost } from './clause-costs';
import { parseOpening, parsePronounArguments, type Opening } from './clause-opening';
import { parseClauseAfterEnclitic, parseCommaClause } from './comma-clauses';
import { parseDetachedModifier } from './detached-modifiers';
import { parseAside, parseQuotation } from './enclosures';
import {
  addDependents,
  createNounPhrase,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasPersonalPronoun,
  hasQuestionWord,
  isCopular,
  isInfinitiveClause,
  isQuoting,
  listArguments,
  listDependents,
} from './features';
import {
  getToken,
  matchTable,
  matchWords,
  matchLinker,
  matchOptionalLinker,
  matchComma,
  matchOptionalComma,
  isStop,
} from './matchers';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { getCompletionCost, getPredicateCost } from './predicate-costs';
import { parsePredicate, type PredicateParse } from './predicates';
import { parseRejectedAlternative } from './rejected-alternative';
import { parseSecondSubject } from './second-subject';
import type { Clause, Dependent, NounPhrase } from './tree';
import { parseUnmarkedArgument } from './unmarked-arguments';

/** Makes a dependent attach to the nearest predicate that takes it equally well. */
const DISTANCE_COST = 0.004;

function getClauseSignature(clause: Clause): string {
  const verb = getVerb(clause);
  const lastType = clause.dependents[clause.dependents.length - 1]?.type;
  const kind = verb ? `${verb.entry.voice === 'actor'} ${isInfinitiveClause(clause)}` : clause.predicate.type;
  return `${kind} ${getSubject(clause) !== undefined} ${listArguments(clause, 'ng').length} ${lastType === 'coordinate'}`;
}

function createClause(opening: Opening, { predicate, subject }: PredicateParse): Clause {
  const subjects: Dependent[] = subject ? [{ type: 'argument', case: 'ang', phrase: subject }] : [];
  return { predicate, dependents: [...opening.dependents, ...subjects], enclitics: [] };
}

/** Parses a clause that says what an abstract topic is: ang plano ko ay umuwi. */
function parseClausalPredicate(chart: Chart, position: number, opening: Opening): Parse<PredicateParse>[] {
  const topic = opening.dependents[opening.dependents.length - 1];
  if (topic?.type !== 'argument' || !topic.isTopic || getToken(chart, position - 2)?.key !== 'ay') return [];
  if (topic.phrase.head.type !== 'relative' && !hasClass(topic.phrase, 'abstract', 'event')) return [];
  const questions = chain(matchWords(chart, position, 'kung'), (next) =>
    filterParses(parseClause(chart, next), hasQuestionWord),
  );
  if (questions.length > 0)
    return mapParses(questions, (clause) => ({
      predicate: { type: 'nominal', phrase: createNounPhrase({ type: 'question', clause }) },
    }));
  return mapParses(
    parseClause(chart, position),
    (clause): PredicateParse => ({
      predicate: { type: 'nominal', phrase: createNounPhrase({ type: 'statement', clause }) },
    }),
    (clause) => (isInfinitiveClause(clause) ? 1 : getSubject(clause) ? 1.5 : Infinity),
  );
}

function isOwnedNoun(phrase: NounPhrase): boolean {
  const [first] = phrase.modifiers;
  return (
    phrase.head.type === 'word' &&
    !phrase.displacedSubject &&
    first?.type === 'possessor' &&
    getPronoun(first.phrase) !== undefined
  );
}

function getLinkedAdjunctCost(adjunct: Dependent): number {
  if (adjunct.type === 'adverb' || adjunct.type === 'manner') return 0.3;
  // A time takes no linker, so bukas in "iwan mong bukas" is "open".
  return adjunct.type === 'oblique' && adjunct.phrase.head.type === 'grammatical' ? 2 : 1;
}

/** Right after its verb, "ayon sa" and a thing name what the action follows, and no source of the statement. */
function readAsStandard(adjunct: Dependent): Dependent {
  const isStandard =
    adjunct.type === 'oblique' &&
    adjunct.preposition === ACCORDING_TO &&
    adjunct.phrase.head.type !== 'name' &&
    !hasClass(adjunct.phrase, 'person', 'organization', 'document');
  return isStandard ? { ...adjunct, preposition: IN_LINE_WITH } : adjunct;
}

/** Parses what may follow any predicate. */
const parseDependent = memoize<Dependent>((chart, position) => [
  ...mapParses(
    filterParses(parseMarkedPhrase(chart, position), (marked) => marked.case !== 'sa'),
    (marked): Dependent => ({
      type: 'argument',
      case: marked.case === 'ang' ? 'ang' : 'ng',
      phrase: marked.phrase,
    }),
  ),
  ...mapParses(parseAdjunct(chart, position), readAsStandard),
  ...chain(matchComma(chart, position), (next) =>
    addCost(parseAdjunct(chart, next), ({ type }) => (type === 'subordinate' ? 0.2 : 0.9)),
  ),
  ...chain(matchLinker(chart, position), (next) => [
    ...mapParses(
      parseClause(chart, next),
      (clause): Dependent => ({ type: 'complement', clause }),
      // Before a clause with its own pronoun, nang is "when" rather than na and a linker.
      (clause) => (getToken(chart, next - 2)?.key === 'nang' && hasPersonalPronoun(clause) ? 1.5 : 0),
    ),
    ...addCost(parseAdjunct(chart, next), getLinkedAdjunctCost),
  ]),
  ...chain(
    chain(matchOptionalComma(chart, position), (next) => matchTable(chart, next, COORDINATORS)),
    (next, { rule }) =>
      chain(matchOptionalComma(chart, next), (clausePosition) =>
        mapParses(
          parseClause(chart, clausePosition),
          (clause): Dependent => ({
            type: 'coordinate',
            conjunction: rule,
            clause,
            followsComma: getToken(chart, position)?.key === ',',
          }),
          rule.cost,
        ),
      ),
  ),
  ...chain(matchOptionalComma(chart, position), (next) =>
    mapParses(parseQuotation(chart, next), (utterance): Dependent => ({ type: 'quotation', utterance })),
  ),
  ...mapParses(
    matchTable(chart, position, MODALS),
    (modal): Dependent => ({ type: 'modal', modal }),
    ({ span }) => (/^(siguro$|dapat$|sa tingin|sa palagay)/.test(span.key) ? 0.5 : Infinity),
  ),
  ...addCost(parseAside(chart, position), 0.2),
  ...parseRejectedAlternative(chart, position),
  // Chat omits ang before an owned noun: nabasa ko message mo.
  ...mapParses(
    parseNounPhrase(chart, position),
    (phrase): Dependent => ({ type: 'argument', case: 'ang', phrase }),
    (phrase) => (isOwnedNoun(phrase) ? 2.2 : Infinity),
  ),
]);

/** Parses a complement that has no linker: sabi niya uuwi siya, mabilis tumakbo, maging masaya. */
function parseUnlinkedComplement(chart: Chart, position: number, clause: Clause): Parse<Dependent>[] {
  const verb = getVerb(clause);
  const { type } = clause.predicate;
  if (type !== 'verb' && type !== 'adjective') return [];
  const createComplement = (complement: Clause): Dependent => ({ type: 'complement', clause: complement });
  const clauses = isQuoting(verb)
    ? chain(
        [...matchOptionalComma(chart, position), ...mapParses(matchWords(chart, position, 'ay'), () => null)],
        (next) =>
          addCost(parseClause(chart, next), (complement) =>
            verb?.entry.affixClass === 'none' || hasQuestionWord(complement) ? 0.6 : 2.2,
          ),
      )
    : addCost(parseClause(chart, position), (complement) => {
        if (isCopular(verb) && complement.predicate.type === 'adjective') return 0;
        if (listDependents(complement, 'oblique').some(({ isSetOff }) => isSetOff)) return Infinity;
        return isInfinitiveClause(complement) && !getVerb(complement)?.steps.includes('root')
          ? 1.2
          : Infinity;
      });
  const nouns = isCopular(verb)
    ? chain(matchOptionalLinker(chart, position, 0), (next) =>
        filterParses(
          parseNounPhrase(chart, next),
          (phrase) =>
            !phrase.displacedSubject &&
            !(phrase.head.type === 'grammatical' && phrase.head.noun.rule.isAdverbial),
        ),
      )
    : [];
  return [
    ...mapParses(clauses, createComplement),
    ...mapParses(nouns, (phrase): Dependent => ({ type: 'argument', case: 'bare', phrase })),
  ];
}

function extendClause(
  chart: Chart,
  start: number,
  position: number,
  clause: Clause,
  keepViable: BeamFilter,
): Parse<Clause>[] {
  if (isStop(chart, position) || clause.dependents[clause.dependents.length - 1]?.type === 'coordinate')
    return [];
  const dependents = [
    ...parseDependent(chart, position),
    ...parseUnlinkedComplement(chart, position, clause),
    ...parseCommaClause(chart, start, position, clause),
    ...parseClauseAfterEnclitic(chart, start, position, clause),
    ...parseUnmarkedArgument(chart, position, clause),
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
    const seeds = chain(parseOpening(chart, position), (next, opening) =>
      mapParses(
        [...parsePredicate(chart, next), ...parseClausalPredicate(chart, next, opening)],
        (parse) => createClause(opening, parse),
        (parse) => getPredicateCost(opening, parse),
      ),
    );
    const clauses = grow(
      seeds,
      (next, clause, _cost, keepViable) => extendClause(chart, position, next, clause, keepViable),
      getClauseSignature,
    );
    return clauses.map(({ node, end, cost, enclitics, isContested }) => ({
      isContested,
      node: { ...node, enclitics },
      end,
      cost: cost + getCompletionCost(node, enclitics),
      enclitics: [],
    }));
  },
);
