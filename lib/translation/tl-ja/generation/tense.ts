// Tagalog marks aspect on the verb, and leaves tense to the context.
import { getAspect, getHeadLexeme, hasClass, hasGoverningModal, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase, Oblique } from '../analysis/tree';
import {
  getPredicateWord,
  hasLongDuration,
  hasPastAdverbial,
  hasPreposition,
  isImminent,
  isNonVolitional,
  isOverByNow,
  isProhibited,
} from '../clause-queries';
import { EVER } from '../grammar/adverbs';
import { SUBORDINATORS, WHEN } from '../grammar/conjunctions';
import { HANGGANG, MULA } from '../grammar/prepositions';
import { PAST_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { createWordSet } from '../grammar/table';
import {
  LIFE_EVENT_VERBS,
  POSTURE_ROOTS,
  RECEIVING_VERBS,
  ROUTINE_VERBS,
  VISITING_VERBS,
} from '../grammar/verbs';
import type { Context, Mood } from './context';
import { hasHabitualAdverb, isHabitual } from './habits';
import { getCommandMood } from './mood';
import type { Roles } from './roles';

const MEALS = createWordSet('almusal agahan tanghalian hapunan meryenda kanin pagkain lugaw');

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

function isOccasionCount({ phrase: { head } }: Oblique): boolean {
  return head.type === 'amount' && (head.unit?.counter.startsWith('回') ?? false);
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

/** Whether the clause names a dish, a sight or a named place, which somebody may never have tried. */
function isNovelty(clause: Clause, { themes }: Roles): boolean {
  const isDish = (phrase: NounPhrase): boolean =>
    hasClass(phrase, 'food') && !MEALS.has(getHeadLexeme(phrase)?.entry.tl ?? '');
  const isSight = getPredicateWord(clause) === '見る' && themes.length > 0;
  const visitsNamedPlace =
    getPredicateWord(clause) === '行く' &&
    listDependents(clause, 'oblique').some(
      ({ phrase }) => getHeadLexeme(phrase)?.entry.pos === 'name' && hasClass(phrase, 'place'),
    );
  return (themes.some(isDish) && getPredicateWord(clause) === '食べる') || isSight || visitsNamedPlace;
}

export function getVerbTense(clause: Clause, verb: Lexeme, roles: Roles, context: Context): VerbTense {
  const tense = getUnadjustedTense(clause, verb, roles, context);
  const isAttainment =
    verb.entry.affixClass === 'maka' ||
    verb.entry.affixClass === 'magka' ||
    (verb.steps.includes('ability') && verb.entry.voice === 'actor') ||
    /^(maranasan|masubukan|matikman)$/.test(verb.entry.tl) ||
    LIFE_EVENT_VERBS.has(verb.entry.senses[0].ja);
  const isNovel = isNovelty(clause, roles);
  const isOpenEnded =
    clause.enclitics.includes(isNegated(clause) ? 'pa' : 'na') &&
    (context.isQuestion || isNegated(clause)) &&
    (!ROUTINE_VERBS.has(verb.entry.senses[0].ja) || isNovel);
  // "Nakita ko na noon" has happened at some time, rather than at a named one.
  const saysEver = listDependents(clause, 'adverb').some(
    ({ adverb }) =>
      adverb.rule === EVER ||
      (adverb.span.key.startsWith('minsan n') && !isNegated(clause)) ||
      (adverb.rule.isPast && clause.enclitics.includes('na')),
  );
  // "Dalawang beses na akong nakapunta" counts the times in a life, unless it names a period.
  const times = listDependents(clause, 'oblique').filter(
    ({ phrase }) => phrase.head.type === 'amount' || hasClass(phrase, 'time'),
  );
  const countsOccasions =
    isOverByNow(clause) &&
    VISITING_VERBS.has(verb.entry.senses[0].ja) &&
    times.length === 1 &&
    times.some(isOccasionCount);
  if (tense.time === 'past' && countsOccasions) return { ...tense, isExperience: true };
  const isUntried = getAspect(verb) === 'ongoing' && isNegated(clause) && isNovel;
  if ((tense.time === 'past' || isUntried) && ((saysEver && !isUntried) || (isAttainment && isOpenEnded)))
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
