// Tagalog marks aspect on the verb, and leaves tense to the context.
import { getAspect, hasClass, hasGoverningModal, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import {
  hasLongDuration,
  hasPastAdverbial,
  hasPreposition,
  isImminent,
  isNonVolitional,
  isOverByNow,
  isProhibited,
} from '../clause-queries';
import { SUBORDINATORS, WHEN } from '../grammar/conjunctions';
import { HANGGANG, MULA } from '../grammar/prepositions';
import { PAST_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { POSTURE_ROOTS, RECEIVING_VERBS } from '../grammar/verbs';
import type { Context, Mood } from './context';
import { isExperience } from './experience';
import { hasHabitualAdverb, isHabitual } from './habits';
import { getCommandMood } from './mood';
import type { Roles } from './roles';

export interface VerbTense {
  /** `nonPast` covers the future, habits and infinitives. */
  time: 'past' | 'recent' | 'progressive' | 'nonPast';
  mood: Mood;
  isFinite: boolean;
  /** Whether it asks or says that something has ever happened. */
  isExperience?: boolean;
}

function getInfinitiveTense(clause: Clause, verb: Lexeme, roles: Roles, context: Context): VerbTense {
  const mood = getCommandMood(clause, verb, roles, context);
  const isGoverned = context.isInfinitive || hasGoverningModal(clause) || mood !== 'statement';
  const isRegret = clause.enclitics.includes('na') && clause.enclitics.includes('lang');
  const isWish =
    !isRegret &&
    (clause.enclitics.includes('sana') ||
      listDependents(clause, 'modal').some(({ modal }) => /^(sana|baka)$/.test(modal.span.key)));
  const isCompleted =
    getAspect(verb) === 'unmarked' &&
    !isGoverned &&
    !isWish &&
    !isImminent(clause) &&
    !(hasHabitualAdverb(clause) && !hasPastAdverbial(clause)) &&
    !(context.precedingFrame && !context.precedingFrame.isPast && !roles.actor);
  return { time: isCompleted ? 'past' : 'nonPast', mood, isFinite: isCompleted || (isWish && !isGoverned) };
}

/** "Kahapon ko lang nalaman" has only just happened: 昨日知ったばかりです. */
function isJustNow(clause: Clause): boolean {
  const [first] = clause.dependents;
  const head = first?.type === 'oblique' ? first.phrase.head : undefined;
  const isRecentTime =
    head?.type === 'grammatical' && /^(ngayon|kanina|kahapon|kagabi)/.test(head.noun.span.key);
  return isRecentTime && clause.enclitics.includes('lang') && !isNegated(clause);
}

function isPosture(clause: Clause, { entry, span }: Lexeme): boolean {
  const isAchievement = isNegated(clause) || clause.enclitics.includes('na');
  return (
    entry.affixClass !== 'ma' &&
    /^naka(?!pag)/.test(span.key) &&
    POSTURE_ROOTS.has(entry.root ?? '') &&
    !isAchievement
  );
}

function getUnadjustedTense(clause: Clause, verb: Lexeme, roles: Roles, context: Context): VerbTense {
  const createTense = (time: VerbTense['time']): VerbTense => ({ time, mood: 'statement', isFinite: true });
  if (verb.steps.includes('request'))
    return {
      time: 'nonPast',
      mood: context.level === 'main' && !hasGoverningModal(clause) ? 'request' : 'statement',
      isFinite: false,
    };
  // "Hindi ko akalain" looks back on a surprise.
  if (verb.span.key.startsWith('akalain') && isNegated(clause)) return createTense('past');
  const isProhibition = isProhibited(clause);
  switch (isProhibition ? 'infinitive' : getAspect(verb)) {
    case 'completed':
      if (isPosture(clause, verb)) return createTense('progressive');
      return createTense(isJustNow(clause) ? 'recent' : 'past');
    case 'recent':
      return createTense('recent');
    case 'future':
      return createTense('nonPast');
    case 'stative':
      return createTense(PAST_PSEUDO_VERBS.includes(verb.entry.tl) ? 'past' : 'nonPast');
    case 'ongoing':
      return createTense(isHabitual(clause, verb, roles, context) ? 'nonPast' : 'progressive');
    default:
      return getInfinitiveTense(clause, verb, roles, context);
  }
}

/** Whether mula starts a period that lasts until now. */
function hasStartingPoint(clause: Clause): boolean {
  const hasStartTime = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === MULA && hasClass(phrase, 'time'),
  );
  return (
    (hasStartTime && !hasPreposition(clause, HANGGANG)) ||
    listDependents(clause, 'subordinate').some(
      ({ conjunction }) => conjunction === SUBORDINATORS.get('mula nang'),
    )
  );
}

export function getVerbTense(clause: Clause, verb: Lexeme, roles: Roles, context: Context): VerbTense {
  const tense = getUnadjustedTense(clause, verb, roles, context);
  if (isExperience(clause, verb, roles, tense.time === 'past', context))
    return { ...tense, time: 'past', isExperience: true };
  // hindi pa kumain and hindi pa kumakain both mean "has not eaten yet".
  const isPending =
    isNegated(clause) &&
    (clause.enclitics.includes('pa') || hasLongDuration(clause) || hasStartingPoint(clause)) &&
    (tense.time === 'past' || getAspect(verb) === 'ongoing');
  // "Nakaalis na nang dumating ako" was over by then: もう出ていました.
  const isAnterior =
    tense.time === 'past' &&
    isOverByNow(clause) &&
    listDependents(clause, 'subordinate').some(({ conjunction }) => conjunction === WHEN);
  // 受け取りませんでした would be a refusal.
  const isUnreceived =
    tense.time === 'past' &&
    isNegated(clause) &&
    isNonVolitional(verb) &&
    RECEIVING_VERBS.has(verb.entry.senses[0].ja);
  return isPending || isAnterior || isUnreceived ? { ...tense, time: 'progressive' } : tense;
}
