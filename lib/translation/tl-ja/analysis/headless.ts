// Clauses that stand for a noun.
import { HUMAN_ADJECTIVES } from '../grammar/nouns';
import { chain, filterParses, mapParses, memoize, prune, type Chart, type Parse } from './chart';
import {
  createNounPhrase,
  getSubject,
  getVerb,
  hasQuestionWord,
  hasSentenceCoordinate,
  listDependents,
} from './features';
import { matchWords } from './matchers';
import type { Clause, NounPhrase } from './tree';

/** Whether the clause lacks an ang phrase, which a noun outside it can then supply. */
function hasGap(clause: Clause): boolean {
  return (
    getSubject(clause) === undefined &&
    clause.predicate.type !== 'nominal' &&
    !getVerb(clause)?.steps.includes('request')
  );
}

/** A verb, a state in naka- or a plural such as matatanda stands for a noun more often than other predicates do. */
function getPredicateTypeCost({ predicate }: Clause): number {
  if (predicate.type !== 'adjective')
    return predicate.type === 'verb' || predicate.type === 'modal' ? 0.8 : 1.5;
  const { span, steps, entry } = predicate.lexeme;
  if (steps.includes('plural') && HUMAN_ADJECTIVES.has(entry.tl)) return 0.6;
  return span.key.startsWith('naka') ? 0.8 : 1.5;
}

function getRelativeCost(chart: Chart, clause: Clause): number {
  // In talk, a phrase before a comma opens a main clause only.
  if (!chart.isWritten && listDependents(clause, 'oblique').some(({ isSetOff }) => isSetOff)) return Infinity;
  const hasLinkedClause = clause.dependents.some(
    ({ type }) => type === 'coordinate' || type === 'subordinate',
  );
  return (
    getPredicateTypeCost(clause) + (hasLinkedClause ? 0.6 : 0) + (hasSentenceCoordinate(clause) ? 1.5 : 0)
  );
}

/** Parses a relative clause that stands for a noun: (ang) binili ko. */
export const parseHeadlessRelative = memoize<NounPhrase>((chart, position) =>
  mapParses(
    prune(filterParses(chart.parseClause(chart, position), hasGap), (clause) => clause.predicate.type),
    (clause) => createNounPhrase({ type: 'relative', clause }),
    (clause) => getRelativeCost(chart, clause),
  ),
);

/** Parses a question that stands for a noun: (tungkol sa) kung saan siya nakatira. */
export function parseQuestionPhrase(chart: Chart, position: number): Parse<NounPhrase>[] {
  const questions = chain(matchWords(chart, position, 'kung'), (next) =>
    filterParses(
      chart.parseClause(chart, next),
      (clause) => hasQuestionWord(clause) || clause.enclitics.includes('ba'),
    ),
  );
  return mapParses(questions, (clause) => createNounPhrase({ type: 'question', clause }));
}
