// Relative clauses that stand for a noun.
import { filterParses, mapParses, memoize, prune } from './chart';
import { createNounPhrase, getSubject, hasSentenceCoordinate } from './features';
import type { Clause, NounPhrase } from './tree';

/** Whether the clause lacks an ang phrase, which a noun outside it can then supply. */
function hasGap(clause: Clause): boolean {
  return getSubject(clause) === undefined && clause.predicate.type !== 'nominal';
}

/** Parses a relative clause that stands for a noun: (ang) binili ko. */
export const parseHeadlessRelative = memoize<NounPhrase>((chart, position) =>
  mapParses(
    prune(filterParses(chart.parseClause(chart, position), hasGap), (clause) => clause.predicate.type),
    (clause) => createNounPhrase({ type: 'relative', clause }),
    (clause) =>
      (clause.predicate.type === 'modal' ||
      ('lexeme' in clause.predicate &&
        (clause.predicate.type === 'verb' || clause.predicate.lexeme.span.key.startsWith('naka')))
        ? 0.8
        : 1.5) +
      (clause.dependents.some(({ type }) => type === 'coordinate' || type === 'subordinate') ? 0.6 : 0) +
      (hasSentenceCoordinate(clause) ? 1.5 : 0),
  ),
);
