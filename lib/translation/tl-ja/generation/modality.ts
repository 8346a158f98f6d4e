// Modals and negation, applied from the innermost outwards so that their scope survives.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getAspect,
  getPronoun,
  getVerb,
  hasGoverningModal,
  hasQuestionWord,
  isQuestionPhrase,
  listDependents,
} from '../analysis/features';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause, Dependent } from '../analysis/tree';
import { IF, WHEN } from '../grammar/conjunctions';
import {
  ABOUT_TO,
  ADVICE,
  ENCLITIC_MODALS,
  HOPE,
  NOT_NECESSARILY,
  OFFER,
  ONLY,
  REGRET,
  SOFTENER,
  WISH,
  type Auxiliary,
  type Modal,
} from '../grammar/modals';
import { isPotentive } from '../lexicon/senses';
import type { Context, Frame, JapaneseClause } from './context';
import { addAuxiliary } from './endings';
import { translateSpan } from './phrase';

function selectStatementAuxiliary(modal: Modal, frame: Frame, context: Context): Auxiliary {
  const isListener = getPronoun(frame.subject)?.person === 2;
  const isSpoken = !context.isFormal && !context.isQuestion && context.level === 'main';
  return (isSpoken && ((isListener && modal.listener) || modal.spoken)) || modal.affirmative;
}

/** Returns the auxiliary that the kind of predicate or of question selects, whoever the actor is. */
function selectByPredicate(modal: Modal, clause: Clause, frame: Frame): Auxiliary | undefined {
  if (isNegated(clause)) return undefined;
  if (!isJapaneseVerb(frame.predicate)) return modal.descriptive;
  const verb = getVerb(clause);
  if (verb && getAspect(verb) === 'future' && modal.prospective) return modal.prospective;
  const asksWhy = listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key === 'bakit');
  return hasQuestionWord(clause) && !asksWhy && !frame.isPast ? modal.advice : undefined;
}

function selectAuxiliary(
  modal: Modal,
  hasNegation: { inner: boolean; outer: boolean },
  frame: Frame,
  context: Context,
): Auxiliary {
  const isInnerNegated = hasNegation.inner;
  if (frame.isPast && modal.unfulfilled && !isInnerNegated) return modal.unfulfilled;
  if (frame.hasOtherActor && modal.otherActor) return modal.otherActor;
  if (!frame.isVolitional && modal.involuntary)
    return (
      (isJapaneseVerb(frame.predicate) &&
        !frame.isPast &&
        !/(ある|いる)$/.test(frame.predicate.text) &&
        context.isFormal &&
        modal.generic) ||
      modal.involuntary
    );
  const isAboutOther =
    frame.subject !== undefined &&
    (getPronoun(frame.subject)?.person ?? 3) === 3 &&
    !isQuestionPhrase(frame.subject);
  if (
    isAboutOther &&
    modal.thirdPerson &&
    context.level === 'main' &&
    !isInnerNegated &&
    isJapaneseVerb(frame.predicate)
  )
    return modal.thirdPerson;
  if (isInnerNegated || (hasNegation.outer && !context.isQuestion)) return modal.affirmative;
  if (!context.isQuestion || context.level !== 'main') return selectStatementAuxiliary(modal, frame, context);
  const person = getPronoun(frame.subject)?.person;
  if (person === 2) return modal.request ?? modal.affirmative;
  const asksWhere =
    modal.request !== undefined &&
    [...frame.obliques, ...frame.complements].some(({ phrase }) => isQuestionPhrase(phrase));
  return (person !== 3 && !asksWhere && modal.permission) || modal.affirmative;
}

function applyModal(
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
  const result = addAuxiliary(clause, auxiliary);
  return { ...result, isNegated: result.isNegated !== isOuterNegated };
}

/** What would have happened: 行ったのですが for the speaker, and 行ったでしょう for anybody else. */
function applyCounterfactual(result: JapaneseClause, isSpeaker: boolean): JapaneseClause {
  const past = { ...result, isPast: true };
  return isSpeaker
    ? { ...addAuxiliary(past, SOFTENER), finalParticle: 'が' }
    : { ...past, mood: 'conjecture' };
}

/** sana softens a wish (…たいのですが), says what did not come about, regrets a past event, and otherwise hopes. */
function applyHope(result: JapaneseClause, clause: Clause, frame: Frame, context: Context): JapaneseClause {
  if (result.mood !== 'statement' || context.level !== 'main' || context.isQuestion) return result;
  const isSpeaker = getPronoun(frame.subject)?.person === 1;
  const isEnclitic = clause.enclitics.includes('sana');
  const isRequest = isEnclitic && clause.predicate.type === 'existential' && isSpeaker;
  const hasModal = hasGoverningModal(clause) || clause.predicate.type === 'modal';
  const isSkill = listDependents(clause, 'modal').some(({ modal }) =>
    /^(marunong|kaya)$/.test(modal.span.key),
  );
  if ((hasModal && (isEnclitic || !isSkill)) || isRequest)
    return { ...addAuxiliary(result, SOFTENER), finalParticle: 'が' };
  const conjunctions = listDependents(clause, 'subordinate').map(({ conjunction }) => conjunction);
  if (isEnclitic && conjunctions.includes(WHEN))
    return isJapaneseVerb(result.predicate) && !result.isNegated
      ? addAuxiliary(result, ABOUT_TO)
      : { ...result, isPast: true };
  if (isEnclitic && conjunctions.includes(IF)) return applyCounterfactual(result, isSpeaker);
  if (result.isPast) return addAuxiliary(result, REGRET);
  const isUnreal = isSkill || (isSpeaker && !getVerb(clause));
  const hope = addAuxiliary(result, isUnreal ? WISH : HOPE.affirmative);
  // ね shares a hope with the listener, so the speaker's own takes のですが.
  return isSpeaker && !getPronoun(frame.subject)?.isInclusive
    ? { ...addAuxiliary(hope, SOFTENER), finalParticle: 'が' }
    : { ...hope, finalParticle: 'ね' };
}

/** "Paano gamitin ito?" and "Saan ako pipirma?" ask what one should do: どこに署名すればいいですか. */
function asksForMethod(clause: Clause, frame: Frame): boolean {
  const verb = getVerb(clause);
  if (!verb || !frame.isVolitional || isPotentive(verb.entry) || verb.steps.includes('ability')) return false;
  if (clause.dependents.some(({ type }) => type === 'modal' || type === 'negator')) return false;
  const speaker = getPronoun(frame.subject);
  if (frame.subject && speaker?.person !== 1) return false;
  const questionAdverb = listDependents(clause, 'adverb').find(({ adverb }) => adverb.rule.isQuestion)?.adverb
    .span.key;
  if (questionAdverb === 'paano') return ['infinitive', 'future'].includes(getAspect(verb));
  const isOwnStep = speaker ? !speaker.isInclusive : verb.entry.voice !== 'actor';
  const isReceived = /(もらう|受け取る)$/.test(frame.predicate.text);
  return (
    getAspect(verb) === 'future' &&
    isOwnStep &&
    !isReceived &&
    questionAdverb !== 'bakit' &&
    hasQuestionWord(clause)
  );
}

/** In "Nagbibiro lang siya", lang has no phrase to restrict but the action. */
function isMereAction(clause: Clause, context: Context): boolean {
  const verb = getVerb(clause);
  return (
    verb !== undefined &&
    getAspect(verb) === 'ongoing' &&
    context.level === 'main' &&
    clause.enclitics.filter((enclitic) => enclitic !== 'po').join() === 'lang' &&
    clause.dependents.every(
      (each) => each.type === 'argument' && each.case === 'ang' && !each.phrase.isFocused,
    )
  );
}

function listEncliticModals(clause: Clause, context: Context): Modal[] {
  const isQuoted = context.level !== 'main' && !context.precedingFrame;
  return isQuoted || context.isQuestion
    ? []
    : [...new Set(clause.enclitics)]
        .flatMap((enclitic) => ENCLITIC_MODALS.get(enclitic) ?? [])
        .filter((rule) => !listDependents(clause, 'modal').some(({ modal }) => modal.rule === rule));
}

/** Adds the clause's negators and modals to its predicate. */
export function applyModality(
  base: JapaneseClause,
  clause: Clause,
  frame: Frame,
  context: Context,
): JapaneseClause {
  const isHope = (dependent: Dependent): boolean =>
    dependent.type === 'modal' && dependent.modal.rule === HOPE;
  const operators = clause.dependents.filter(
    (each) => (each.type === 'negator' || each.type === 'modal') && !isHope(each),
  );
  // hindi before an evidential (hindi siguro) still negates the predicate.
  const takesNegation = (each: Dependent | undefined): boolean =>
    each?.type === 'modal' && (!each.modal.rule.isEvidential || each.modal.span.key === 'posible');
  const innerNegatorCount = operators.filter(
    (each, index) => each.type === 'negator' && !takesNegation(operators[index + 1]),
  ).length;
  const innermostModal = listDependents({ dependents: operators }, 'modal').pop();
  let result = { ...base, isNegated: base.isNegated !== (innerNegatorCount % 2 === 1) };
  if (isPartialNegation(clause) && innerNegatorCount > 0)
    result = addAuxiliary({ ...result, isNegated: !result.isNegated }, NOT_NECESSARILY);
  for (const [index, operator] of [...operators.entries()].reverse()) {
    if (operator.type !== 'modal') continue;
    const { rule, span } = operator.modal;
    const isOuterNegated = takesNegation(operator) && operators[index - 1]?.type === 'negator';
    const auxiliary = selectByPredicate(rule, clause, frame);
    const modalFrame = operator === innermostModal ? frame : { ...frame, isVolitional: false };
    if (rule === OFFER) result = { ...result, mood: 'invitation' };
    else if (auxiliary && operator === innermostModal) result = addAuxiliary(result, auxiliary);
    else result = applyModal(result, rule, isOuterNegated, modalFrame, context);
    const { glosses } = translateSpan(span, rule.gloss ?? rule.affirmative.suffix);
    result.predicate = { ...result.predicate, glosses: [...result.predicate.glosses, ...glosses] };
  }
  if (asksForMethod(clause, frame)) result = addAuxiliary(result, ADVICE);
  if (isMereAction(clause, context)) result = addAuxiliary(result, ONLY);
  if (clause.dependents.some(isHope) || clause.enclitics.includes('sana'))
    result = applyHope(result, clause, frame, context);
  const evidentials =
    result.mood === 'statement' && !result.finalParticle ? listEncliticModals(clause, context) : [];
  return evidentials.reduce((current, modal) => addAuxiliary(current, modal.affirmative), result);
}
