// The auxiliary that translates a modal, by its actor, its negation and the kind of sentence.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getAspect,
  getPerson,
  getPronoun,
  getVerb,
  hasClass,
  hasQuestionWord,
  isQuestionPhrase,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { REPORTED_WISH, type Auxiliary } from '../grammar/auxiliaries';
import type { Modal } from '../grammar/modals';
import type { Context, Frame, JapaneseClause } from './context';
import { addAuxiliary } from './endings';
import { preferPotential } from './potential';

function selectStatementAuxiliary(modal: Modal, frame: Frame, context: Context): Auxiliary {
  const actor = getPronoun(frame.subject);
  if (context.isFormal || context.isQuestion || context.level !== 'main') return modal.affirmative;
  if (modal.listener && actor?.person === 2) return modal.listener;
  // What concerns papers, payments or medicine is a requirement, whoever says it.
  const isRequirement = frame.complements.some(({ phrase }) =>
    hasClass(phrase, 'document', 'money', 'substance'),
  );
  const isAdvice =
    !context.isRespectful &&
    !isRequirement &&
    (actor?.person === 2 || actor?.person === 3 || actor?.isInclusive);
  return (isAdvice && modal.casual) || modal.spoken || modal.affirmative;
}

/** Returns the auxiliary that the kind of predicate or of question selects, whoever the actor is. */
export function selectByPredicate(modal: Modal, clause: Clause, frame: Frame): Auxiliary | undefined {
  if (isNegated(clause)) return undefined;
  if (!isJapaneseVerb(frame.predicate)) return modal.descriptive;
  const verb = getVerb(clause);
  if (verb && getAspect(verb) === 'future' && modal.prospective) return modal.prospective;
  const asksWhy = listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key === 'bakit');
  return hasQuestionWord(clause) && !asksWhy && !frame.isPast ? modal.advice : undefined;
}

function selectQuestionAuxiliary(modal: Modal, frame: Frame): Auxiliary {
  const person = getPronoun(frame.subject)?.person;
  if (person === 2) return modal.request ?? modal.affirmative;
  const asksWhere =
    modal.request !== undefined &&
    [...frame.obliques, ...frame.complements].some(({ phrase }) => isQuestionPhrase(phrase));
  return (person !== 3 && !asksWhere && modal.permission) || modal.affirmative;
}

/** Whether a notice says what sometimes happens, rather than what may be so now. */
function isGenericEvent({ predicate, isPast }: Frame, context: Context): boolean {
  return context.isFormal && isJapaneseVerb(predicate) && !isPast && !/(ある|いる)$/.test(predicate.text);
}

function isThirdPersonAction({ subject, predicate }: Frame): boolean {
  const isThirdPerson = subject !== undefined && getPerson(subject) === 3 && !isQuestionPhrase(subject);
  const isPassive = /(ら|さ|か|ま|た)れる$/.test(predicate.text);
  return isThirdPerson && isJapaneseVerb(predicate) && !isPassive;
}

function selectAuxiliary(
  modal: Modal,
  hasNegation: { inner: boolean; outer: boolean },
  frame: Frame,
  context: Context,
): Auxiliary {
  const isMain = context.level === 'main';
  if (frame.isPast && modal.unfulfilled && !hasNegation.inner) return modal.unfulfilled;
  if (frame.hasOtherActor && modal.otherActor) return modal.otherActor;
  if (!frame.isVolitional && modal.involuntary)
    return (isGenericEvent(frame, context) && modal.generic) || modal.involuntary;
  if (modal.thirdPerson && isMain && !hasNegation.inner && isThirdPersonAction(frame))
    return modal.thirdPerson;
  if (hasNegation.inner || (hasNegation.outer && !context.isQuestion)) return modal.affirmative;
  return context.isQuestion && isMain
    ? selectQuestionAuxiliary(modal, frame)
    : selectStatementAuxiliary(modal, frame, context);
}

export function applyModal(
  clause: JapaneseClause,
  modal: Modal,
  isOuterNegated: boolean,
  frame: Frame,
  context: Context,
): JapaneseClause {
  const auxiliary = selectAuxiliary(
    modal,
    { inner: clause.isNegated, outer: isOuterNegated },
    frame,
    context,
  );
  const isPlain = auxiliary === modal.affirmative;
  const asksListener =
    context.isQuestion && context.level === 'main' && getPronoun(frame.subject)?.person === 2;
  if (clause.isNegated && asksListener && modal.negativeRequest)
    return addAuxiliary({ ...clause, isNegated: false }, modal.negativeRequest);
  if (clause.isNegated && modal.beforeNegation && isPlain && !isOuterNegated)
    return addAuxiliary({ ...clause, isNegated: false }, modal.beforeNegation);
  if (isOuterNegated && clause.isNegated && modal.betweenNegations)
    return addAuxiliary({ ...clause, isNegated: false }, modal.betweenNegations);
  if (isOuterNegated && modal.negated && isPlain) return addAuxiliary(clause, modal.negated);
  const modalized = addAuxiliary(
    clause,
    modal.isFormal ? auxiliary : preferPotential(auxiliary, clause, context),
  );
  const result = { ...modalized, isNegated: modalized.isNegated !== isOuterNegated };
  const isOthersWish =
    auxiliary === modal.otherActor && context.level === 'main' && isThirdPersonAction(frame);
  return isOthersWish ? addAuxiliary(result, REPORTED_WISH) : result;
}
