// The adverbs for the enclitics na, pa, muna and rin.
import {
  getAspect,
  getPronoun,
  getVerb,
  hasClass,
  hasComparative,
  hasGoverningModal,
  hasQuestionWord,
  isAnimate,
  isQuoting,
  listModifiers,
} from '../analysis/features';
import type { Clause } from '../analysis/tree';
import { hasModal, hasPastAdverbial, isOverByNow } from '../clause-queries';
import { AVERSION, DESIRE } from '../grammar/modals';
import type { Notation } from '../grammar/table';
import { PAUSE_VERBS } from '../grammar/verbs';
import type { Context, Frame } from './context';

/** Whether rin adds the whole event (また) rather than its subject (も). */
export function isAdditive(clause: Clause, context: Context): boolean {
  const verb = getVerb(clause);
  return verb !== undefined && context.isFormal && (verb.entry.voice !== 'actor' || isQuoting(verb));
}

/** pa adds to a time that remains (あと2時間), and to what is asked for or wanted. */
function getIncrementAdverb(clause: Clause, frame: Frame): Notation | undefined {
  const amount = clause.predicate.type === 'nominal' ? clause.predicate.phrase : undefined;
  if (amount?.head.type === 'amount' && hasClass(amount, 'time') && !isAnimate(frame.subject)) return 'あと';
  if (frame.mood !== 'request' && !hasModal(clause, DESIRE)) return undefined;
  const hasAmount = frame.complements.some(({ phrase }) => listModifiers(phrase, 'quantity').length > 0);
  return hasAmount ? 'あと' : 'もっと';
}

function translatePa(clause: Clause, frame: Frame, isNegated: boolean, context: Context): Notation {
  const verb = getVerb(clause);
  if (clause.enclitics.includes('lang')) return verb && getAspect(verb) === 'future' ? 'これから' : 'まだ';
  if (isNegated) return 'まだ';
  const isPersistent = clause.enclitics.includes('rin');
  // "Pumasok pa rin siya" happened in spite of something, and does not go on.
  if (isPersistent && verb && frame.isPast && getAspect(verb) !== 'ongoing') return '';
  const increment = isPersistent ? undefined : getIncrementAdverb(clause, frame);
  const isState =
    ((!verb || hasGoverningModal(clause)) && !hasQuestionWord(clause)) ||
    frame.predicate.text.endsWith('いる') ||
    isPersistent;
  return increment ?? (isState && context.level !== 'subordinate' ? 'まだ' : '');
}

/** Whether the clause says without もう that things have changed, or says when or how much. */
function impliesChange(clause: Clause, frame: Frame): boolean {
  const verb = getVerb(clause);
  const hasSetIn =
    verb !== undefined && getAspect(verb) === 'ongoing' && frame.predicate.text.endsWith('くる');
  const isCounted = clause.predicate.type === 'nominal' && clause.predicate.phrase.head.type !== 'word';
  const hasTime = hasPastAdverbial(clause) || frame.obliques.some(({ phrase }) => hasClass(phrase, 'time'));
  return (
    hasSetIn || isCounted || hasTime || hasComparative(clause) || frame.predicate.text.endsWith('ところ')
  );
}

function translateNa(clause: Clause, frame: Frame, isNegated: boolean, context: Context): Notation {
  if (clause.enclitics.includes('lang')) return '';
  if (clause.enclitics.includes('naman')) return 'また';
  // With a duration, na says "by now" rather than "no longer".
  if (frame.obliques.some(({ phrase }) => phrase.head.type === 'amount')) return '';
  if (isNegated || hasModal(clause, AVERSION)) return 'もう';
  const isSpokenStatement =
    (frame.mood ?? 'statement') === 'statement' &&
    context.level === 'main' &&
    !context.isFormal &&
    !hasGoverningModal(clause);
  const isNews =
    clause.predicate.type === 'verb' &&
    !isOverByNow(clause) &&
    !context.isQuestion &&
    !getPronoun(frame.subject);
  return isSpokenStatement && !isNews && !frame.subject?.isFocused && !impliesChange(clause, frame)
    ? 'もう'
    : '';
}

function translateMuna(frame: Frame, isNegated: boolean): Notation {
  if (isNegated) return '今=いま は';
  return PAUSE_VERBS.has(frame.governor?.verb ?? '') ? 'ちょっと' : 'まず';
}

export function getAspectualAdverb(
  clause: Clause,
  frame: Frame,
  isNegated: boolean,
  context: Context,
): Notation {
  const has = (enclitic: string): boolean => clause.enclitics.includes(enclitic);
  if (frame.predicate.text.endsWith('たことがある') && !isNegated) return '';
  if (has('rin') && !has('pa') && isAdditive(clause, context)) return 'また';
  if (has('muna')) return translateMuna(frame, isNegated);
  // "Hindi na … pa" is an emphatic "no longer".
  if (has('pa') && (has('lang') || !(has('na') && isNegated)))
    return translatePa(clause, frame, isNegated, context);
  return has('na') ? translateNa(clause, frame, isNegated, context) : '';
}
