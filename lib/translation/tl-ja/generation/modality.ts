// Modals and negation, applied from the innermost outwards so that their scope survives.
import { getAspect, getPronoun, getVerb, hasQuestionWord, listDependents } from '../analysis/features';
import { isPartialNegation } from '../analysis/negation';
import type { Clause, Dependent } from '../analysis/tree';
import { isHope, isNonVolitional } from '../clause-queries';
import { ADVICE, HAS_BECOME, NOT_NECESSARILY, ONLY } from '../grammar/auxiliaries';
import { ENCLITIC_MODALS, HOPE, INVITATION, LOOK, OFFER, type Modal } from '../grammar/modals';
import { applyAppearance } from './appearance';
import { applyModal, selectByPredicate } from './auxiliaries';
import type { Context, Frame, JapaneseClause } from './context';
import { addAuxiliary } from './endings';
import { isMereAction } from './focus';
import { applyHope } from './hope';
import { translateSpan } from './phrase';
import { isNewSkill } from './potential';

/** "Paano gamitin ito?" and "Saan ako pipirma?" ask what one should do: どこに署名すればいいですか. */
function asksForMethod(clause: Clause, frame: Frame): boolean {
  const verb = getVerb(clause);
  if (!verb || !frame.isVolitional || isNonVolitional(verb)) return false;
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
  const operators = clause.dependents.filter(
    (each) => each.type === 'negator' || (each.type === 'modal' && each.modal.rule !== HOPE),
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
    const appearance = rule === LOOK && operator === innermostModal ? applyAppearance(result) : undefined;
    if (rule === OFFER) result = { ...result, mood: 'invitation' };
    else if (rule === INVITATION) result = { ...result, isNegated: true };
    else if (appearance) result = appearance;
    else if (auxiliary && operator === innermostModal) result = addAuxiliary(result, auxiliary);
    else result = applyModal(result, rule, isOuterNegated, modalFrame, context);
    const { glosses } = translateSpan(span, rule.gloss ?? rule.affirmative.suffix);
    result.predicate = { ...result.predicate, glosses: [...result.predicate.glosses, ...glosses] };
  }
  if (isNewSkill(clause)) result = addAuxiliary(result, HAS_BECOME);
  if (asksForMethod(clause, frame)) result = addAuxiliary(result, ADVICE);
  if (isMereAction(clause, frame, context)) result = addAuxiliary(result, ONLY);
  if (isHope(clause) || clause.enclitics.includes('sana')) result = applyHope(result, clause, frame, context);
  const evidentials =
    result.mood === 'statement' && !result.finalParticle ? listEncliticModals(clause, context) : [];
  return evidentials.reduce((current, modal) => addAuxiliary(current, modal.affirmative), result);
}
