// What follows a clause's predicate.
import { AND, COORDINATORS } from '../grammar/conjunctions';
import { MODALS } from '../grammar/modals';
import { ACCORDING_TO, IN_LINE_WITH } from '../grammar/prepositions';
import { continuesClause, parseAdjunct } from './adjuncts';
import { addCost, chain, filterParses, mapParses, memoize, skip, type Chart, type Parse } from './chart';
import { parseAside, parseQuotation } from './enclosures';
import {
  getPronoun,
  getVerb,
  hasClass,
  hasPersonalPronoun,
  hasQuestionWord,
  isCopular,
  isInfinitiveClause,
  isQuoting,
  listDependents,
} from './features';
import type { Lexeme } from './lexemes';
import { isSelfContained } from './lists';
import {
  getToken,
  matchComma,
  matchLinker,
  matchOptionalComma,
  matchOptionalLinker,
  matchTable,
  matchWords,
} from './matchers';
import { isNegated } from './negation';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { parseRejectedAlternative } from './rejected-alternative';
import type { Clause, Dependent, NounPhrase } from './tree';

/** The modals that may also follow their predicate: uuwi siya siguro. */
const POSTPOSED_MODAL = /^(siguro$|dapat$|sa tingin|sa palagay)/;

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

function createComplement(clause: Clause): Dependent {
  return { type: 'complement', clause };
}

function parseLinkedDependent(chart: Chart, position: number): Parse<Dependent>[] {
  // Before a clause with its own pronoun, nang is "when" rather than na and a linker.
  const followsNang = getToken(chart, position - 2)?.key === 'nang';
  return [
    ...mapParses(chart.parseClause(chart, position), createComplement, (clause) =>
      followsNang && hasPersonalPronoun(clause) ? 1.5 : 0,
    ),
    ...addCost(parseAdjunct(chart, position), getLinkedAdjunctCost),
  ];
}

function parseCoordinate(chart: Chart, position: number): Parse<Dependent>[] {
  const followsComma = getToken(chart, position)?.key === ',';
  const conjunctions = skip(
    chain(matchOptionalComma(chart, position), (next) => matchTable(chart, next, COORDINATORS)),
    (next) => matchOptionalComma(chart, next),
  );
  return chain(conjunctions, (next, { rule }) =>
    mapParses(
      chart.parseClause(chart, next),
      (clause): Dependent => ({ type: 'coordinate', conjunction: rule, clause, followsComma }),
      rule.cost,
    ),
  );
}

/** Parses ni, "nor", and a predicate that it denies as well: hindi siya kumain ni uminom. */
export function parseNor(chart: Chart, position: number, first: Clause): Parse<Dependent>[] {
  const starts = matchWords(chart, position, 'ni').filter(
    ({ end }) => isNegated(first) && getToken(chart, end)?.text === getToken(chart, end)?.key,
  );
  return mapParses(
    filterParses(
      chain(starts, (next) => chart.parseClause(chart, next)),
      (clause) => clause.predicate.type === first.predicate.type && !isNegated(clause),
    ),
    (clause): Dependent => ({
      type: 'coordinate',
      conjunction: AND,
      clause: { ...clause, dependents: [...listDependents(first, 'negator'), ...clause.dependents] },
    }),
    -0.5,
  );
}

/** Parses what may follow any predicate. */
export const parseDependent = memoize<Dependent>((chart, position) => [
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
    addCost(
      parseAdjunct(chart, next).filter((parse) => continuesClause(chart, parse)),
      ({ type }) => (type === 'subordinate' ? 0.2 : 0.9),
    ),
  ),
  ...chain(matchLinker(chart, position), (next) => parseLinkedDependent(chart, next)),
  ...parseCoordinate(chart, position),
  ...chain(matchOptionalComma(chart, position), (next) =>
    mapParses(parseQuotation(chart, next), (utterance): Dependent => ({ type: 'quotation', utterance })),
  ),
  ...mapParses(
    matchTable(chart, position, MODALS),
    (modal): Dependent => ({ type: 'modal', modal }),
    ({ span }) => (POSTPOSED_MODAL.test(span.key) ? 0.5 : Infinity),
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

/** Whether a verb of speech or knowledge that ends at `position` introduces nothing: hindi ko alam, …; alam ko na, …. */
function isCompleteStatement(chart: Chart, position: number, clause: Clause): boolean {
  return (
    isNegated(clause) ||
    listDependents(clause, 'complement').length > 0 ||
    getToken(chart, position - 2)?.key === 'na'
  );
}

/** Parses what a verb of speech reports with no linker: sabi niya uuwi siya. */
function parseUnlinkedReport(
  chart: Chart,
  position: number,
  clause: Clause,
  verb: Lexeme,
): Parse<Dependent>[] {
  if (getToken(chart, position)?.key === ',' && isCompleteStatement(chart, position, clause)) return [];
  const separators: Parse<unknown>[] = [
    ...matchOptionalComma(chart, position),
    ...matchWords(chart, position, 'ay'),
  ];
  return mapParses(
    chain(separators, (next) => chart.parseClause(chart, next)),
    createComplement,
    (complement) => {
      // After akala, pala marks the truth rather than what was believed.
      if (verb.entry.tl === 'akala' && complement.enclitics.includes('pala')) return Infinity;
      return verb.entry.affixClass === 'none' || hasQuestionWord(complement) ? 0.6 : 2.2;
    },
  );
}

/** Parses a verb or an adjective that directly follows the predicate: mabilis tumakbo, maging masaya. */
function parseSerialPredicate(chart: Chart, position: number, verb: Lexeme | undefined): Parse<Dependent>[] {
  return mapParses(chart.parseClause(chart, position), createComplement, (complement) => {
    if (isCopular(verb) && complement.predicate.type === 'adjective') return 0;
    if (listDependents(complement, 'oblique').some(({ isSetOff }) => isSetOff)) return Infinity;
    return isInfinitiveClause(complement) && !getVerb(complement)?.steps.includes('root') ? 1.2 : Infinity;
  });
}

/** Parses the noun after a copular verb: maging doktor. */
function parseCopularNoun(chart: Chart, position: number): Parse<Dependent>[] {
  const nouns = filterParses(
    chain(matchOptionalLinker(chart, position, 0), (next) => parseNounPhrase(chart, next)),
    (phrase) =>
      isSelfContained(phrase) && !(phrase.head.type === 'grammatical' && phrase.head.noun.rule.isAdverbial),
  );
  return mapParses(nouns, (phrase) => ({ type: 'argument', case: 'bare', phrase }));
}

export function parseUnlinkedComplement(chart: Chart, position: number, clause: Clause): Parse<Dependent>[] {
  const verb = getVerb(clause);
  if (!verb && clause.predicate.type !== 'adjective') return [];
  return [
    ...(verb && isQuoting(verb)
      ? parseUnlinkedReport(chart, position, clause, verb)
      : parseSerialPredicate(chart, position, verb)),
    ...(isCopular(verb) ? parseCopularNoun(chart, position) : []),
  ];
}
