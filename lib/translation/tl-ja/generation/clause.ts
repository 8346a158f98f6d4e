import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasGoverningModal,
  listDependents,
} from '../analysis/features';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { hasDependent } from '../clause-queries';
import { AND, OR } from '../grammar/conjunctions';
import { AVERSION } from '../grammar/modals';
import { rewriteClause } from '../restructuring';
import { createAdjectiveFrame } from './adjective-frame';
import { makeTaskTheObject } from './assistance';
import type { Context, Frame, JapaneseClause } from './context';
import { asksAlternative, contrastsObjects, markContrast } from './contrast';
import { endClause } from './endings';
import { createExistentialFrame } from './existential-frame';
import { applyFocus } from './focus';
import { endLinkedClause, endRequest } from './linked-clauses';
import { createModalFrame } from './modal-frame';
import { applyModality } from './modality';
import { createNominalFrame } from './nominal-frame';
import { createObliqueFrame } from './oblique-frame';
import { join } from './phrase';
import { markSkillObject } from './potential';
import { identifiesWoman } from './pronouns';
import { adoptTopic } from './subject';
import { inheritsPast } from './tense-sequence';
import { createVerbFrame } from './verb-frame';
import { translateBody } from './word-order';

function createFrame(clause: Clause, context: Context): Frame {
  const { predicate } = clause;
  switch (predicate.type) {
    case 'verb':
      return makeTaskTheObject(createVerbFrame(clause, predicate.lexeme, context));
    case 'adjective':
      return createAdjectiveFrame(clause, predicate.lexeme, context);
    case 'nominal':
      return createNominalFrame(clause, predicate.phrase, context);
    case 'oblique':
      return createObliqueFrame(clause, predicate, context);
    case 'existential':
      return createExistentialFrame(clause, predicate.existential, predicate.phrase, context);
    case 'modal':
      return createModalFrame(clause, predicate.modal, context);
  }
}

/** Whether an -um- verb in the clause may be a command, a wish or an invitation rather than completed. */
function isAddressed(clause: Clause): boolean {
  const pronoun = getPronoun(getSubject(clause));
  return (
    !getSubject(clause) ||
    pronoun?.person === 2 ||
    pronoun?.isInclusive === true ||
    hasDependent(clause, 'modal')
  );
}

/** Whether indefinites take their negative form (誰も), as they do under hindi and ayaw. */
function hasNegativePolarity(clause: Clause): boolean {
  if (isNegated(clause)) return !isPartialNegation(clause);
  return listDependents(clause, 'modal').some(({ modal }) => modal.rule === AVERSION);
}

function translateSingleClause(clause: Clause, frame: Frame, context: Context): JapaneseClause {
  const { predicate, isNegated: isInherentlyNegated = false, mood = 'statement' } = frame;
  const isPast = frame.isPast === true || inheritsPast(clause, context);
  const body = translateBody(
    clause,
    applyFocus(clause, markContrast(markSkillObject(clause, frame, context), context), context),
    isInherentlyNegated || hasNegativePolarity(clause),
    context,
  );
  return applyModality(
    { body, predicate, isNegated: isInherentlyNegated, isPast, mood },
    clause,
    frame,
    context,
  );
}

/** Translates a clause and those coordinated with it. The ending of the last one is left to the caller. */
export function translateClause(originalClause: Clause, outerContext: Context): JapaneseClause {
  const clause = rewriteClause(originalClause);
  const context = identifiesWoman(clause) ? { ...outerContext, refersToWoman: true } : outerContext;
  const [coordinate] = listDependents(clause, 'coordinate');
  if (!coordinate) return translateSingleClause(clause, createFrame(clause, context), context);

  const continuesSeries = coordinate.conjunction === AND || coordinate.conjunction === OR;
  // The modal that moved to the last verb of a series still makes this one an infinitive.
  const isInfinitive = context.isInfinitive || (continuesSeries && hasGoverningModal(originalClause));
  const result = coordinate.conjunction.form === 'explanatory' ? getVerb(coordinate.clause) : undefined;
  const explainsPast =
    result !== undefined &&
    (getAspect(result) === 'completed' ||
      (getAspect(result) === 'unmarked' && !isAddressed(coordinate.clause)));
  const firstContext = {
    ...context,
    explainsPast,
    isInfinitive,
    isQuestion: context.isQuestion && continuesSeries,
  };
  const isContrasted = contrastsObjects(clause, coordinate);
  const frame = createFrame(clause, firstContext);
  const first = translateSingleClause(clause, frame, { ...firstContext, isContrasted });
  const next = translateClause(coordinate.clause, {
    ...adoptTopic(frame, context),
    precedingFrame: frame,
    continuesSeries,
    isContrasted,
  });
  // Each choice is a question of its own: 歩きますか、それともバスに乗りますか.
  if (asksAlternative(originalClause, coordinate, context))
    return { ...next, body: join(endClause(first, 'polite'), 'か 、 それとも', next.body) };
  const changesMood =
    coordinate.conjunction === AND && first.mood !== 'statement' && next.mood === 'statement';
  const link =
    changesMood && !isInfinitive
      ? endRequest(first, coordinate.clause)
      : endLinkedClause(first, coordinate.conjunction, context);
  return { ...next, body: join(link, next.body) };
}
