import { ADVERBS } from '../grammar/adverbs';
import { AND, COORDINATORS } from '../grammar/conjunctions';
import { MODALS, NEGATORS } from '../grammar/modals';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { isAdjective, parseAdjunct } from './adjuncts';
import {
  addCost,
  chain,
  filterParses,
  getToken,
  grow,
  mapParses,
  matchComma,
  matchLexemes,
  matchLinker,
  matchOptionalComma,
  matchOptionalLinker,
  matchTable,
  matchWords,
  memoize,
  prune,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { getDependentCost, getSubjectCost, isCopular, isQuoting } from './clause-costs';
import { parseOpening, parsePronounArguments, type Opening } from './clause-opening';
import { parseAside, parseQuotation } from './enclosures';
import {
  createNounPhrase,
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  isInfinitiveClause,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from './features';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { isFiniteVerb, parsePredicate, type PredicateParse } from './predicates';
import type { Clause, Dependent, Predicate } from './tree';

/** Makes a dependent attach to the nearest predicate that takes it equally well. */
const DISTANCE_COST = 0.004;

function getClauseSignature(clause: Clause): string {
  const verb = getVerb(clause);
  const lastType = clause.dependents[clause.dependents.length - 1]?.type;
  const kind = verb ? `${verb.entry.voice === 'actor'} ${isInfinitiveClause(clause)}` : clause.predicate.type;
  return `${kind} ${getSubject(clause) !== undefined} ${listArguments(clause, 'ng').length} ${lastType === 'coordinate'}`;
}

function addDependents(clause: Clause, ...dependents: Dependent[]): Clause {
  return { ...clause, dependents: [...clause.dependents, ...dependents] };
}

/** Returns what it costs for `predicate` to follow `opening`. */
function getPredicateCost(opening: Opening, { predicate, subject }: PredicateParse): number {
  if (subject && getSubject(opening)) return Infinity;
  const modals = listDependents(opening, 'modal')
    .map(({ modal }) => modal.rule)
    .filter((modal) => !modal.isEvidential);
  const agents = listArguments(opening, 'ng').filter((argument) => !argument.isExperiencer);
  if (predicate.type === 'verb') {
    const aspect = getAspect(predicate.lexeme);
    const isMismatched = modals.length > 0 && (aspect === 'completed' || aspect === 'stative');
    const hasStrayAgent =
      predicate.lexeme.entry.voice === 'actor' &&
      opening.dependents[0] !== agents[0] &&
      agents.some(({ phrase }) => getPronoun(phrase)?.person);
    const hasAbstractTopic = listArguments(opening, 'ang').some(
      ({ isTopic, phrase }) => isTopic && hasClass(phrase, 'abstract', 'event'),
    );
    const topicCost = hasAbstractTopic && aspect === 'infinitive' && opening.dependents.length === 1 ? 2 : 0;
    return topicCost + (isMismatched ? 1 : 0) + (hasStrayAgent ? 1.5 : 0);
  }
  if (predicate.type === 'modal') return 0;
  const isProhibition = listDependents(opening, 'negator').some(({ negation }) => negation === 'prohibitive');
  const openingSubject = getSubject(opening);
  const subjectCost = openingSubject
    ? getSubjectCost({ predicate, dependents: [], enclitics: [] }, openingSubject)
    : 0;
  const agentCost = predicate.type === 'nominal' ? 1.5 : 3;
  return (
    subjectCost +
    agents.length * agentCost +
    (modals.some((modal) => modal.hasExperiencer) ? 4 : modals.length) +
    (isProhibition ? 1.5 : 0)
  );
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
  return mapParses(
    parseClause(chart, position),
    (clause): PredicateParse => ({
      predicate: { type: 'nominal', phrase: createNounPhrase({ type: 'statement', clause }) },
    }),
    (clause) => (getSubject(clause) ? 1.5 : isInfinitiveClause(clause) ? 1 : Infinity),
  );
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
  ...parseAdjunct(chart, position),
  ...chain(matchComma(chart, position), (next) =>
    addCost(parseAdjunct(chart, next), ({ type }) => (type === 'subordinate' ? 0.2 : 0.9)),
  ),
  ...chain(matchLinker(chart, position), (next) => [
    ...mapParses(parseClause(chart, next), (clause): Dependent => ({ type: 'complement', clause })),
    ...addCost(parseAdjunct(chart, next), ({ type }) => (type === 'adverb' || type === 'manner' ? 0.3 : 0.6)),
  ]),
  ...chain(
    chain(matchOptionalComma(chart, position), (next) => matchTable(chart, next, COORDINATORS)),
    (next, { rule }) =>
      chain(matchOptionalComma(chart, next), (clausePosition) =>
        mapParses(
          parseClause(chart, clausePosition),
          (clause): Dependent => ({ type: 'coordinate', conjunction: rule, clause }),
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
    ({ span }) => (span.key === 'siguro' || span.key === 'dapat' ? 0.5 : Infinity),
  ),
  ...addCost(parseAside(chart, position), 0.2),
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
        return isInfinitiveClause(complement) ? 1.2 : Infinity;
      });
  const nouns = isCopular(verb)
    ? chain(matchOptionalLinker(chart, position, 0), (next) =>
        filterParses(parseNounPhrase(chart, next), (phrase) => !phrase.displacedSubject),
      )
    : [];
  return [
    ...mapParses(clauses, createComplement),
    ...mapParses(nouns, (phrase): Dependent => ({ type: 'argument', case: 'bare', phrase })),
  ];
}

/** Parses a clause that follows a comma in a series that at or o ends: kumain, uminom, at natulog. */
function parseSeriesClause(chart: Chart, position: number): Parse<Dependent>[] {
  return chain(matchComma(chart, position), (next) =>
    chain(parseClause(chart, next), (end, clause) => {
      const [last] = listDependents(clause, 'coordinate');
      const isSeries =
        last !== undefined && (last.conjunction.form === 'te' || last.conjunction.form === 'bare');
      return isSeries
        ? succeed<Dependent>({ type: 'coordinate', conjunction: last.conjunction, clause }, end, 1)
        : [];
    }),
  );
}

function extendClause(chart: Chart, start: number, position: number, clause: Clause): Parse<Clause>[] {
  if (clause.dependents[clause.dependents.length - 1]?.type === 'coordinate') return [];
  const dependents = [
    ...parseDependent(chart, position),
    ...parseUnlinkedComplement(chart, position, clause),
    ...parseSeriesClause(chart, position),
  ];
  const distanceCost = DISTANCE_COST * (position - start);
  const pronounPairs =
    getToken(chart, position)?.key.startsWith('kita') && !getSubject(clause)
      ? parsePronounArguments(chart, position)
      : [];
  return [
    ...mapParses(
      dependents,
      (dependent) => addDependents(clause, dependent),
      (dependent) => distanceCost + getDependentCost(clause, dependent),
    ),
    ...mapParses(pronounPairs, (pair) => addDependents(clause, ...pair)),
  ];
}

/** Returns what it costs to end the clause as it is. */
function getCompletionCost(clause: Clause): number {
  const { predicate } = clause;
  const verb = getVerb(clause);
  // Without its agent, mahal is the adjective, and mahuli "be late" rather than "catch".
  const isReported =
    listDependents(clause, 'complement').length + listDependents(clause, 'quotation').length > 0 ||
    hasQuestionWord(clause);
  if (verb && REPORTING_PSEUDO_VERBS.includes(verb.entry.tl) && !isReported)
    return verb.span.key === 'sabi' ? 1.5 : 3;
  if (verb && verb.entry.voice !== 'actor' && listArguments(clause, 'ng').length === 0)
    return verb.entry.affixClass === 'none' ? 1 : 0.15;
  if (predicate.type === 'oblique' && !getSubject(clause)) return 0.3;
  if (predicate.type !== 'nominal' || getSubject(clause)) return 0;
  return isQuestionPhrase(predicate.phrase) && predicate.phrase.modifiers.length === 0 ? 0.3 : 1.2;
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
      (next, clause) => extendClause(chart, position, next, clause),
      getClauseSignature,
    );
    return clauses.map(({ node, end, cost, enclitics }) => ({
      node: { ...node, enclitics },
      end,
      cost: cost + getCompletionCost(node),
      enclitics: [],
    }));
  },
);

/** Parses the short clause that can precede its noun: hindi masarap (na ulam), binili ko(ng libro). */
export const parsePrenominalClause = memoize<Clause>((chart, position) => {
  const openings = grow<readonly Dependent[]>(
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
    ...mapParses(matchLexemes(chart, next, isAdjective), (lexeme): Predicate => ({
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
    return mapParses(getVerb(clause)?.entry.voice === 'actor' ? [] : agents, (agent) =>
      addDependents(clause, ...agent),
    );
  });
  return prune([...clauses, ...extensions], (clause) => clause.predicate.type);
});
