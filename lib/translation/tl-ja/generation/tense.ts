// Tense, aspect and mood: Tagalog marks aspect on the verb, and leaves tense and commands to the context.

import {
  getAspect,
  getPronoun,
  hasClass,
  hasGoverningModal,
  isAnimate,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause, LinkedClause } from '../analysis/tree';
import { EVER } from '../grammar/adverbs';
import { IN_ORDER_TO, WHEN } from '../grammar/conjunctions';
import { HOPE } from '../grammar/modals';
import { MULA, NOONG, SA } from '../grammar/prepositions';
import { PAST_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import {
  INVOLUNTARY_VERBS,
  LIFE_EVENT_VERBS,
  POSTURE_ROOTS,
  RESULT_VERBS,
  ROUTINE_VERBS,
} from '../grammar/verbs';
import { isPotentive } from '../lexicon/senses';
import type { Context, Mood } from './context';
import type { Roles } from './roles';

export interface VerbTense {
  /** `nonPast` covers the future, habits and infinitives. */
  time: 'past' | 'recent' | 'progressive' | 'nonPast';
  mood: Mood;
  isFinite: boolean;
  /** Whether it asks or says that something has ever happened. */
  isExperience?: boolean;
}

/** Whether a word such as kahapon or dati places the clause in the past. */
export function hasPastAdverbial(clause: Clause): boolean {
  return clause.dependents.some((dependent) => {
    if (dependent.type === 'adverb') return dependent.adverb.rule.isPast;
    if (dependent.type === 'manner')
      return /^(昔|かつて|当時|その時|以前)/.test(dependent.lexeme.entry.senses[0].ja);
    if (dependent.type === 'subordinate') return dependent.conjunction === WHEN;
    if (dependent.type !== 'oblique') return false;
    const { preposition, phrase } = dependent;
    return (
      preposition === NOONG ||
      (preposition === SA && phrase.head.type === 'grammatical' && phrase.head.noun.rule.isPast)
    );
  });
}

/** Whether sana opens the clause. */
export function isHope(clause: Clause): boolean {
  return listDependents(clause, 'modal').some(({ modal }) => modal.rule === HOPE);
}

function hasHabitualAdverb(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule.isHabitual);
}

function isHabitual(clause: Clause): boolean {
  const isRepeated = ({ conjunction }: LinkedClause): boolean =>
    conjunction.isPunctual === true && conjunction.form !== 'te' && conjunction !== IN_ORDER_TO;
  const isRecurring = listDependents(clause, 'oblique').some(
    ({ preposition }) => preposition.attributive === 'ごと の',
  );
  return hasHabitualAdverb(clause) || isRecurring || listDependents(clause, 'subordinate').some(isRepeated);
}

function getCommandMood(clause: Clause, verb: Lexeme, roles: Roles, context: Context): Mood {
  const actor = getPronoun(roles.actor);
  const isMarkedRequest =
    listDependents(clause, 'request').length > 0 ||
    listDependents(clause, 'negator').some(({ negation }) => negation === 'prohibitive');
  if (context.level !== 'main' || hasGoverningModal(clause)) return 'statement';

  if (actor?.isInclusive && !hasPastAdverbial(clause) && !isHope(clause)) return 'invitation';
  const isWishAboutOther = actor?.person === 3 && (isHope(clause) || clause.enclitics.includes('sana'));
  if (isMarkedRequest && !isWishAboutOther) return 'request';
  const isInvoluntary =
    INVOLUNTARY_VERBS.has(verb.entry.senses[0].ja) &&
    !/^(um|mag)$/.test(actor ? (verb.entry.affixClass ?? '') : '') &&
    verb.entry.tl !== 'maging';
  const isAccidental = isPotentive(verb.entry) || verb.steps.includes('ability') || isInvoluntary;
  if (
    context.isQuestion ||
    isAccidental ||
    hasPastAdverbial(clause) ||
    listDependents(clause, 'modal').length > 0
  )
    return 'statement';
  if (isNegated(clause) || clause.enclitics.includes('sana')) return 'statement';
  if (roles.actor) return actor?.person === 2 ? 'request' : 'statement';
  if (
    context.precedingFrame &&
    (context.continuesSeries || (isAnimate(context.precedingFrame.subject) && getAspect(verb) === 'unmarked'))
  )
    return context.precedingFrame.mood ?? 'statement';
  // A weather verb has no actor, and is no command: umulan.
  const isImpersonal =
    /が|(なる|られる|まれる|される)$/.test(verb.entry.senses[0].ja.replace(/上が|下が|曲が|ながら/, '')) &&
    verb.entry.tl !== 'maging';
  return isImpersonal ? 'statement' : 'request';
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
    !listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key.startsWith('malapit')) &&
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

function getUnadjustedTense(clause: Clause, verb: Lexeme, roles: Roles, context: Context): VerbTense {
  const createTense = (time: VerbTense['time']): VerbTense => ({ time, mood: 'statement', isFinite: true });
  if (verb.steps.includes('request'))
    return {
      time: 'nonPast',
      mood: context.level === 'main' && !hasGoverningModal(clause) ? 'request' : 'statement',
      isFinite: false,
    };
  const isProhibition = listDependents(clause, 'negator').some(({ negation }) => negation === 'prohibitive');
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
    case 'ongoing': {
      const isGeneric =
        context.isFormal &&
        context.level !== 'main' &&
        !listDependents(clause, 'adverb').length &&
        !RESULT_VERBS.has(verb.entry.senses[0].ja);
      const hasClockTime = listDependents(clause, 'oblique').some(
        ({ preposition, phrase }) => preposition === SA && phrase.head.type === 'clock',
      );
      const isTimetable =
        (hasClockTime || (context.isQuestion && hasClass(roles.actor, 'vehicle'))) &&
        !clause.enclitics.includes('pa');
      const isGeneral =
        isTimetable ||
        isCustom(clause, verb, roles, context) ||
        isGeneric ||
        isHabitual(clause) ||
        context.isPunctual ||
        (isNegated(clause) &&
          !isPartialNegation(clause) &&
          !context.isFormal &&
          !listDependents(clause, 'oblique').some(({ preposition }) => preposition === MULA) &&
          !clause.enclitics.includes('na'));
      return createTense(isGeneral ? 'nonPast' : 'progressive');
    }
    default:
      return getInfinitiveTense(clause, verb, roles, context);
  }
}

export function hasLongDuration(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key.startsWith('matagal na'));
}

export function getVerbTense(clause: Clause, verb: Lexeme, roles: Roles, context: Context): VerbTense {
  const tense = getUnadjustedTense(clause, verb, roles, context);
  const isAttainment =
    verb.entry.affixClass === 'maka' ||
    verb.entry.affixClass === 'magka' ||
    (verb.steps.includes('ability') && verb.entry.voice === 'actor') ||
    /^(maranasan|masubukan|matikman)$/.test(verb.entry.tl) ||
    LIFE_EVENT_VERBS.has(verb.entry.senses[0].ja);
  const isOpenEnded =
    clause.enclitics.includes(isNegated(clause) ? 'pa' : 'na') &&
    (context.isQuestion || isNegated(clause)) &&
    !ROUTINE_VERBS.has(verb.entry.senses[0].ja);
  // "Nakita ko na noon" has happened at some time, rather than at a named one.
  const saysEver = listDependents(clause, 'adverb').some(
    ({ adverb }) => adverb.rule === EVER || (adverb.rule.isPast && clause.enclitics.includes('na')),
  );
  if (tense.time === 'past' && (saysEver || (isAttainment && isOpenEnded)))
    return { ...tense, isExperience: true };
  // hindi pa kumain and hindi pa kumakain both mean "has not eaten yet".
  const isPending =
    isNegated(clause) &&
    (clause.enclitics.includes('pa') || hasLongDuration(clause)) &&
    (tense.time === 'past' || getAspect(verb) === 'ongoing');
  // "Nakaalis na nang dumating ako" was over by then: もう出ていました.
  const isAnterior =
    tense.time === 'past' &&
    verb.span.key.startsWith('naka') &&
    clause.enclitics.includes('na') &&
    listDependents(clause, 'subordinate').some(({ conjunction }) => conjunction === WHEN);
  return isPending || isAnterior ? { ...tense, time: 'progressive' } : tense;
}
