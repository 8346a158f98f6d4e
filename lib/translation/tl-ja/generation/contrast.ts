// Two clauses that are set against each other.
import { getAspect, getVerb, hasQuestionWord } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, LinkedClause } from '../analysis/tree';
import { getActorPronoun, hasModal } from '../clause-queries';
import { OR } from '../grammar/conjunctions';
import { AVERSION, DESIRE } from '../grammar/modals';
import type { Context, Frame } from './context';

/** Whether pero affirms a verb of one object and denies it of another: 英語は話しますが、日本語は話しません. */
export function contrastsObjects(clause: Clause, { conjunction, clause: next }: LinkedClause): boolean {
  const getHeadword = ({ predicate }: Clause): string | undefined =>
    predicate.type === 'modal'
      ? predicate.modal.span.key
      : predicate.type === 'verb'
        ? predicate.lexeme.entry.tl
        : undefined;
  const headword = getHeadword(clause);
  const isOpposite =
    headword === getHeadword(next)
      ? isNegated(clause) !== isNegated(next)
      : hasModal(clause, DESIRE) && hasModal(next, AVERSION);
  return (
    conjunction.suffix.startsWith('が') &&
    headword !== undefined &&
    isOpposite &&
    getActorPronoun(clause) !== undefined &&
    getActorPronoun(clause) === getActorPronoun(next)
  );
}

export function markContrast(frame: Frame, { isContrasted }: Context): Frame {
  if (!isContrasted) return frame;
  const complements = frame.complements.map((each) =>
    /^[をが]$/.test(each.particle) ? { ...each, particle: 'は' } : each,
  );
  return { ...frame, complements };
}

/** "Maglalakad ka ba o sasakay?" asks which. A question about symptoms or a history asks whether either is so. */
export function asksAlternative(clause: Clause, { conjunction }: LinkedClause, context: Context): boolean {
  const verb = getVerb(clause);
  const isPlan = verb !== undefined && getAspect(verb) === 'future' && !isNegated(clause);
  return (
    conjunction === OR && context.isQuestion && context.level === 'main' && isPlan && !hasQuestionWord(clause)
  );
}
