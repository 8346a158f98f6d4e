// The ongoing aspect is progressive (食べています) unless it states a habit or a general fact (食べます).
import { hasClass, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause, LinkedClause } from '../analysis/tree';
import { hasDependent, hasPreposition } from '../clause-queries';
import { IN_ORDER_TO } from '../grammar/conjunctions';
import { MULA, SA } from '../grammar/prepositions';
import { RESULT_VERBS } from '../grammar/verbs';
import type { Context } from './context';
import type { Roles } from './roles';

export function hasHabitualAdverb(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule.isHabitual);
}

function isRecurrent(clause: Clause): boolean {
  const isRepeated = ({ conjunction }: LinkedClause): boolean =>
    conjunction.isPunctual === true && conjunction.form !== 'te' && conjunction !== IN_ORDER_TO;
  const isRecurring = listDependents(clause, 'oblique').some(
    ({ preposition }) => preposition.attributive === 'ごと の',
  );
  return hasHabitualAdverb(clause) || isRecurring || listDependents(clause, 'subordinate').some(isRepeated);
}

/** Speaking a language, how a thing is done, and drinking or smoking when asked about, are customs rather than what goes on now. */
function isCustom(clause: Clause, verb: Lexeme, { actor, themes }: Roles, context: Context): boolean {
  const { ja } = verb.entry.senses[0];
  if (ja.endsWith('を話す') || (ja === '話す' && themes.some((theme) => hasClass(theme, 'language'))))
    return true;
  const asksHow = listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key === 'paano');
  if (asksHow && !actor) return true;
  const isConsumed =
    ja.endsWith('吸う') || /酒|コーヒー|ビール/.test(ja) || themes.some((theme) => hasClass(theme, 'drink'));
  return context.isQuestion && isConsumed && clause.enclitics.every((enclitic) => /^(ba|po)$/.test(enclitic));
}

function isTimetable(clause: Clause, { actor }: Roles, context: Context): boolean {
  const hasClockTime = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === SA && phrase.head.type === 'clock',
  );
  return (
    (hasClockTime || (context.isQuestion && hasClass(actor, 'vehicle'))) && !clause.enclitics.includes('pa')
  );
}

/** An inner clause of a notice describes a kind of case rather than one that goes on now. */
function isNoticeCase(clause: Clause, verb: Lexeme, context: Context): boolean {
  return (
    context.isFormal &&
    context.level !== 'main' &&
    !hasDependent(clause, 'adverb') &&
    !RESULT_VERBS.has(verb.entry.senses[0].ja)
  );
}

/** In talk, "Hindi ako umiinom" denies a habit, unless na or mula says that something has stopped. */
function isDeniedHabit(clause: Clause, context: Context): boolean {
  const hasStopped = hasPreposition(clause, MULA) || clause.enclitics.includes('na');
  return isNegated(clause) && !isPartialNegation(clause) && !context.isFormal && !hasStopped;
}

export function isHabitual(clause: Clause, verb: Lexeme, roles: Roles, context: Context): boolean {
  return (
    context.isPunctual === true ||
    isRecurrent(clause) ||
    isTimetable(clause, roles, context) ||
    isCustom(clause, verb, roles, context) ||
    isNoticeCase(clause, verb, context) ||
    isDeniedHabit(clause, context)
  );
}
