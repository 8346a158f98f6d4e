// A question that another predicate reports: alam kung saan…
import { getSubject, hasQuestionWord, isAnimate, listDependents } from '../analysis/features';
import type { Clause, LinkedClause } from '../analysis/tree';
import { IF, OR } from '../grammar/conjunctions';
import { PREPOSITIONS } from '../grammar/prepositions';
import { ASKING_VERBS } from '../grammar/verbs';
import { createInnerContext, type Context } from './context';
import { endClause } from './endings';
import { join, type Phrase } from './phrase';

function hasAlternative(clause: Clause): boolean {
  return listDependents(clause, 'coordinate').some(({ conjunction }) => conjunction === OR);
}

/** Whether a kung clause of `clause` is a question that its predicate reports, not a condition. */
export function isIndirectQuestion(subordinate: LinkedClause, clause: Clause): boolean {
  if (subordinate.conjunction !== IF) return false;
  if (hasQuestionWord(subordinate.clause)) return true;
  const { predicate, dependents } = clause;
  if (predicate.type === 'oblique' && predicate.preposition === PREPOSITIONS.get('depende'))
    return !getSubject(clause);
  if (subordinate.isFronted || (predicate.type !== 'verb' && predicate.type !== 'adjective')) return false;
  const hasObject =
    predicate.lexeme.entry.voice !== 'actor' &&
    dependents.some(
      (each) =>
        each.type === 'argument' &&
        each.case === 'ang' &&
        each.phrase.head.type === 'word' &&
        !(predicate.lexeme.entry.root === 'tanong' && isAnimate(each.phrase)),
    );
  const isAsking = predicate.lexeme.entry.senses.some(
    ({ ja }) =>
      ASKING_VERBS.has(ja) ||
      ja === '確か' ||
      (hasAlternative(subordinate.clause) && /^(大切|重要)$/.test(ja)),
  );
  return (
    dependents.indexOf(subordinate) === dependents.length - 1 &&
    ((isAsking && !hasObject) || subordinate.clause.enclitics.includes('ba'))
  );
}

export function translateIndirectQuestion(clause: Clause, context: Context): Phrase {
  const question = context.translateClause(clause, createInnerContext(context));
  return join(
    endClause(question, 'bare'),
    hasQuestionWord(clause) || hasAlternative(clause) ? 'か' : 'か どう か',
  );
}
