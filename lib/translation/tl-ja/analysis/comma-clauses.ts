// Clauses that a comma joins with no conjunction.
import { AND, BUT_RATHER, EVEN_IF, SUBORDINATORS, type Conjunction } from '../grammar/conjunctions';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { createWordSet } from '../grammar/table';
import { chain, filterParses, mapParses, succeed, type Chart, type Parse } from './chart';
import {
  addDependents,
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasGoverningModal,
  isQuoting,
  listArguments,
  listDependents,
} from './features';
import {
  getToken,
  isStop,
  matchComma,
  matchLexemes,
  matchLinker,
  matchOptionalComma,
  matchWords,
} from './matchers';
import type { Clause, Dependent } from './tree';

const EVER_SINCE: Conjunction = { form: 'attributive', suffix: '頃=ころ から 、' };
/** In a shorter sentence, a comma between two clauses is a full stop. */
const MIN_PARTICIPIAL_TOKEN_COUNT = 13;
/** After ", na", these verbs tell the result of the whole clause and describe no noun. */
const RESULT_VERBS = createWordSet('原因になる 引き起こす もたらす つながる 至る 招く 生じる');

/** Parses a clause that follows a comma in a series that at or o ends: kumain, uminom, at natulog. */
function parseSeriesClause(chart: Chart, position: number): Parse<Dependent>[] {
  return chain(matchComma(chart, position), (next) =>
    chain(chart.parseClause(chart, next), (end, clause) => {
      const [last] = listDependents(clause, 'coordinate');
      const isSeries =
        last !== undefined && (last.conjunction.form === 'te' || last.conjunction.form === 'bare');
      return isSeries
        ? succeed<Dependent>({ type: 'coordinate', conjunction: last.conjunction, clause }, end, 1)
        : [];
    }),
  );
}

/** Parses what "hindi lang …," leads up to when kundi is left out: hindi lang mabait, masipag pa. */
function parseAddition(chart: Chart, start: number, position: number): Parse<Dependent>[] {
  const followsNotOnly = chart.tokens
    .slice(start / 2, position / 2)
    .some(({ key, enclitics }) => key === 'hindi' && enclitics.includes('lang'));
  const additions = chain(followsNotOnly ? matchComma(chart, position) : [], (next) =>
    filterParses(
      chart.parseClause(chart, next),
      ({ enclitics }) => enclitics.includes('pa') || enclitics.includes('rin'),
    ),
  );
  return mapParses(additions, (clause) => ({
    type: 'coordinate',
    conjunction: BUT_RATHER,
    clause: { ...clause, enclitics: clause.enclitics.filter((each) => each !== 'pa') },
  }));
}

function isNarrated(clause: Clause): boolean {
  const verb = getVerb(clause);
  return verb !== undefined && ['completed', 'unmarked', 'ongoing'].includes(getAspect(verb));
}

function lacksParticipants(clause: Clause): boolean {
  return !getSubject(clause) && !listArguments(clause, 'ng').some(({ phrase }) => getPronoun(phrase));
}

function createCoordinate(clause: Clause): Dependent {
  return { type: 'coordinate', conjunction: AND, clause };
}

/** Parses a second verb after a comma, when one of the two has no subject: ipinanganak sa Cebu, lumaki siya sa Maynila. */
function parseParticipialClause(chart: Chart, position: number, first: Clause): Parse<Dependent>[] {
  if (chart.tokens.length < MIN_PARTICIPIAL_TOKEN_COUNT || !isNarrated(first)) return [];
  const clauses = filterParses(
    chain(matchComma(chart, position), (next) => chart.parseClause(chart, next)),
    (clause) => isNarrated(clause) && (lacksParticipants(first) || lacksParticipants(clause)),
  );
  return mapParses(clauses, createCoordinate, 1.4);
}

/** Parses a relative clause that comments on the whole clause before it: …, na nagdulot ng baha. */
function parseSententialRelative(chart: Chart, position: number): Parse<Dependent>[] {
  const clauses = chain(
    chain(matchComma(chart, position), (next) => matchLinker(chart, next)),
    (next) => chart.parseClause(chart, next),
  );
  return mapParses(
    clauses.filter(({ end }) => isStop(chart, end)),
    createCoordinate,
    (clause) =>
      RESULT_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '') && !hasGoverningModal(clause) ? 0 : 2.4,
  );
}

/** Parses what continues `clause`, which runs from `start` to `position`, after a comma. */
export function parseCommaClause(
  chart: Chart,
  start: number,
  position: number,
  clause: Clause,
): Parse<Dependent>[] {
  if (getToken(chart, position)?.key !== ',') return [];
  const isSubordinate = SUBORDINATORS.has(getToken(chart, start - 2)?.key ?? '');
  return [
    ...parseSeriesClause(chart, position),
    ...parseAddition(chart, start, position),
    ...(isSubordinate ? [] : parseParticipialClause(chart, position, clause)),
    ...parseSententialRelative(chart, position),
  ];
}

/** Parses the main clause after one that only its enclitics subordinate: gustuhin ko man, …; bata pa lang siya ay …. */
export function parseClauseAfterEnclitic(
  chart: Chart,
  start: number,
  position: number,
  first: Clause,
): Parse<Dependent>[] {
  const separators = [
    ...matchComma(chart, position),
    ...mapParses(matchWords(chart, position, 'ay'), () => null),
  ];
  if (separators.length === 0) return [];
  const enclitics = chart.tokens.slice(start / 2, start / 2 + 2).flatMap((token) => token.enclitics);
  const isSinceChildhood =
    first.predicate.type !== 'verb' && enclitics.includes('pa') && getToken(chart, start)?.key === 'bata';
  if (!isSinceChildhood && !enclitics.includes('man')) return [];
  return mapParses(
    chain(separators, (next) => chart.parseClause(chart, next)),
    (clause) => ({ type: 'coordinate', conjunction: isSinceChildhood ? EVER_SINCE : EVEN_IF, clause }),
    -0.3,
  );
}

function isAttribution(clause: Clause): boolean {
  return (
    listArguments(clause, 'ng').length > 0 &&
    !clause.enclitics.includes('muna') &&
    clause.dependents.every(
      (each) => each.type === 'oblique' || (each.type === 'argument' && each.case === 'ng'),
    )
  );
}

/** Parses "…, sabi ng doktor" after `statement`, and returns it as the main clause that reports the statement. */
export function parseAttribution(chart: Chart, position: number, statement: Clause): Parse<Clause>[] {
  const starts = matchOptionalComma(chart, position, -1).filter(
    ({ end }) =>
      matchLexemes(
        chart,
        end,
        (lexeme) => isQuoting(lexeme) && REPORTING_PSEUDO_VERBS.includes(lexeme.entry.tl),
      ).length > 0,
  );
  const attributions = chain(starts, (next) => chart.parseClause(chart, next)).filter(
    ({ node, end }) => getVerb(node) !== undefined && isAttribution(node) && isStop(chart, end),
  );
  // raw only repeats that the statement is reported.
  const reported = { ...statement, enclitics: statement.enclitics.filter((enclitic) => enclitic !== 'raw') };
  return mapParses(
    attributions,
    (clause) => addDependents(clause, { type: 'complement', clause: reported }),
    -0.5,
  );
}
