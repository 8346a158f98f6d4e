// Which phrase takes the も of rin or the だけ of lang, which Tagalog puts in second position whatever they focus.
import {
  getAspect,
  getPronoun,
  getVerb,
  hasClass,
  hasPersonalPronoun,
  isAnimate,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import { isRestrictive } from '../analysis/restriction';
import type { Clause, LinkedClause, NounPhrase, Oblique } from '../analysis/tree';
import { hasModal, hasPreposition } from '../clause-queries';
import { DESIRE } from '../grammar/modals';
import { EVERY, PARA, PREPOSITIONS, SA } from '../grammar/prepositions';
import { USAGE_VERBS } from '../grammar/verbs';
import { isAdditive } from './aspectual-adverbs';
import type { Constituent, Context, Frame } from './context';
import { isIndirectQuestion } from './indirect-questions';
import { isArticle } from './nouns';

const BESIDES = PREPOSITIONS.get('bukod');

export function hasAdditiveFocus(clause: Clause, context: Context): boolean {
  const { enclitics } = clause;
  // With pa, na or sa wakas, rin means "still" or "at last".
  const isAspectual =
    enclitics.includes('pa') ||
    enclitics.includes('na') ||
    listDependents(clause, 'manner').some(({ lexeme }) => lexeme.entry.tl === 'sa wakas');
  return enclitics.includes('rin') && !isAspectual && !isAdditive(clause, context);
}

/** With no subject to compare, or with the listener of a request, rin adds the object: 薬も持ってきてください. */
export function focusesComplement(clause: Clause, { subject, complements, mood }: Frame): boolean {
  const isAddressed = mood === 'request' && getPronoun(subject)?.person === 2;
  const isIndefinite = subject === undefined && clause.predicate.type !== 'nominal';
  const hasBesides = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === BESIDES && !isAnimate(phrase),
  );
  return complements.length > 0 && (isAddressed || isIndefinite || hasBesides);
}

function addEnclitic<Role extends { phrase: NounPhrase }>(
  roles: readonly Role[],
  focus: { phrase: NounPhrase } | undefined,
  enclitic: string,
): Role[] {
  return roles.map((each) =>
    each === focus ? { ...each, phrase: { ...each.phrase, enclitics: [enclitic] } } : each,
  );
}

function isCounted({ phrase }: { phrase: NounPhrase }): boolean {
  return (
    phrase.head.type === 'amount' ||
    listModifiers(phrase, 'quantity').some(({ quantity }) => !isArticle(quantity))
  );
}

function isPermission(clause: Clause): boolean {
  return listDependents(clause, 'modal').some(({ modal }) => modal.rule.request !== undefined);
}

/** Returns the purpose or the recurring time, or where or when something is allowed. */
function findLimit(clause: Clause, frame: Frame): Oblique | undefined {
  return frame.obliques.find(
    ({ preposition }) =>
      preposition === PARA || preposition === EVERY || (preposition === SA && isPermission(clause)),
  );
}

/** Returns the object of what is allowed or usually done. */
function findRestrictedObject(clause: Clause, frame: Frame): Constituent | undefined {
  const verb = getVerb(clause);
  const isPolicy = isPermission(clause) || (verb !== undefined && getAspect(verb) === 'ongoing');
  return frame.complements.find(({ particle }) => isPolicy && particle === 'を');
}

/** Returns the phrase that lang restricts. In a request, a question or a denial, it softens unless there is a number. */
function findRestrictedPhrase(
  clause: Clause,
  frame: Frame,
  context: Context,
): Oblique | Constituent | undefined {
  if (!isRestrictive(clause) || frame.subject?.enclitics?.length) return undefined;
  const counted = getVerb(clause) && [...frame.obliques, ...frame.complements].find(isCounted);
  const isAssertion =
    (frame.mood ?? 'statement') === 'statement' && !context.isQuestion && !isNegated(clause);
  // "Okay lang para sa akin" restricts nothing.
  const isOpinion = clause.predicate.type === 'adjective' && hasPreposition(clause, PARA);
  if (counted || !isAssertion || isOpinion || !('lexeme' in clause.predicate)) return counted;
  if (findRestrictedCondition(clause, frame)) return undefined;
  return findLimit(clause, frame) ?? findRestrictedObject(clause, frame);
}

/** Returns the kapag or kung clause that lang makes the only case. "Tumawag ka lang kung…" merely encourages. */
export function findRestrictedCondition(clause: Clause, frame: Frame): LinkedClause | undefined {
  if (!isRestrictive(clause) || !getVerb(clause) || isNegated(clause)) return undefined;
  if (frame.mood === 'request' && !USAGE_VERBS.has(frame.governor?.verb ?? '')) return undefined;
  if ([...frame.obliques, ...frame.complements].some(isCounted)) return undefined;
  return listDependents(clause, 'subordinate').find(
    (each) => each.conjunction.form === 'conditional' && !each.isFronted && !isIndirectQuestion(each, clause),
  );
}

/** In "Nagbibiro lang siya" and "Bumili lang ako ng gatas", lang restricts the whole action: だけです. */
export function isMereAction(clause: Clause, frame: Frame, context: Context): boolean {
  const verb = getVerb(clause);
  if (!verb || !isRestrictive(clause) || context.level !== 'main' || frame.mood !== 'statement') return false;
  // "Gusto ko lang matulog" wants no more than that; with po, lang only softens.
  if (hasModal(clause, DESIRE))
    return (
      clause.enclitics.length === 1 && !isNegated(clause) && !findRestrictedPhrase(clause, frame, context)
    );
  const isPlain = clause.dependents.every((each) =>
    each.type === 'argument'
      ? !each.phrase.isFocused
      : each.type === 'oblique' && !hasClass(each.phrase, 'time'),
  );
  const isActual = ['ongoing', 'completed', 'unmarked'].includes(getAspect(verb));
  const hasPersonalActor = hasPersonalPronoun(clause) || isAnimate(frame.subject);
  const hasOtherEnclitic = clause.enclitics.some((each) => !['lang', 'po', 'naman'].includes(each));
  return (
    isPlain &&
    isActual &&
    hasPersonalActor &&
    !hasOtherEnclitic &&
    !findRestrictedPhrase(clause, frame, context)
  );
}

function applyRestriction(clause: Clause, frame: Frame, context: Context): Frame {
  const focus = findRestrictedPhrase(clause, frame, context);
  return {
    ...frame,
    obliques: addEnclitic(frame.obliques, focus, 'lang'),
    complements: addEnclitic(frame.complements, focus, 'lang'),
  };
}

/** Moves rin and lang from the clause to the phrase of `frame` that they focus. */
export function applyFocus(clause: Clause, frame: Frame, context: Context): Frame {
  if (!hasAdditiveFocus(clause, context) || !focusesComplement(clause, frame))
    return applyRestriction(clause, frame, context);
  return { ...frame, complements: addEnclitic(frame.complements, frame.complements.at(-1), 'rin') };
}
