// The ongoing aspect is progressive (食べています) unless it states a habit or a general fact (食べます).
import {
  getHeadLexeme,
  getPronoun,
  hasClass,
  isGerund,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause, LinkedClause } from '../analysis/tree';
import { asksClockTime, hasDependent, hasPreposition } from '../clause-queries';
import { MULA, SA } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { RESULT_VERBS } from '../grammar/verbs';
import { EXISTENTIAL_NEGATOR } from '../restructuring/editing';
import type { Context } from './context';
import { isIndirectQuestion } from './indirect-questions';
import type { Roles } from './roles';

const PURPOSE_SUFFIX = /^(ため|よう) に/;
/** Japanese words for times that come round again. */
const RECURRING_TIMES = createWordSet('食前に 食後に 食間に 寝る前に 春 夏 秋 冬 雨季 乾季');
const PASTIME_VERBS = createWordSet('食べる 弾く 読む 見る 料理する 運転する 泳ぐ 踊る 歌う');
const CELESTIAL_NOUNS = createWordSet('araw buwan mundo daigdig planeta');

export function hasHabitualAdverb(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule.isHabitual);
}

function isRecurrent(clause: Clause): boolean {
  const isRepeated = ({ conjunction }: LinkedClause): boolean =>
    conjunction.isPunctual === true && conjunction.form !== 'te' && !PURPOSE_SUFFIX.test(conjunction.suffix);
  const isRecurring = listDependents(clause, 'oblique').some(
    ({ preposition, phrase: { head } }) =>
      preposition.attributive === 'ごと の' || (head.type === 'amount' && head.perUnit !== undefined),
  );
  const followsAction = listArguments(clause, 'bare').some(({ phrase }) => isGerund(phrase));
  return (
    hasHabitualAdverb(clause) ||
    isRecurring ||
    followsAction ||
    listDependents(clause, 'subordinate').some(
      (each) => isRepeated(each) && !isIndirectQuestion(each, clause),
    )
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

/** Whether `actor` is a whole people or species, named with what it eats, makes or keeps. */
function isKind({ actor, undergoer, themes }: Roles): boolean {
  if (!actor?.isPlural || actor.modifiers.length > 0 || (!undergoer && themes.length === 0)) return false;
  return getHeadLexeme(actor)?.entry.pos === 'name' || hasClass(actor, 'animal');
}

function isGeneralFact(clause: Clause, roles: Roles): boolean {
  const obliques = listDependents(clause, 'oblique').map(({ phrase }) => phrase);
  const isAboutNow =
    clause.enclitics.some((each) => each === 'na' || each === 'pa') ||
    obliques.some(({ head }) => head.type === 'grammatical');
  const adverbials = [
    ...listDependents(clause, 'manner').map(({ lexeme }) => lexeme),
    ...obliques.map(getHeadLexeme),
  ];
  const hasRecurringTime = adverbials.some((lexeme) => RECURRING_TIMES.has(lexeme?.entry.senses[0].ja ?? ''));
  const isOrbit = CELESTIAL_NOUNS.has(getHeadLexeme(roles.actor)?.entry.tl ?? '') && obliques.length > 0;
  return !isAboutNow && (isKind(roles) || hasRecurringTime || isOrbit);
}

function isTimetable(clause: Clause, { actor }: Roles, context: Context): boolean {
  const hasClockTime = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) =>
      preposition === SA && (phrase.head.type === 'clock' || asksClockTime(phrase)),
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
  if (clause.dependents.includes(EXISTENTIAL_NEGATOR)) return false;
  const isSince = listDependents(clause, 'manner').some(({ lexeme }) =>
    lexeme.entry.senses[0].ja.endsWith('から'),
  );
  const hasStopped = isSince || hasPreposition(clause, MULA) || clause.enclitics.includes('na');
  return isNegated(clause) && !isPartialNegation(clause) && !context.isFormal && !hasStopped;
}

/** "Kumakain ka ba ng isda?" asks what the listener does in general, since the speaker sees what goes on now. */
function asksAboutPastime(clause: Clause, verb: Lexeme, { actor, themes }: Roles, context: Context): boolean {
  const { ja } = verb.entry.senses[0];
  // With no food named, a nurse asks whether the patient has been eating.
  if (ja === '食べる' && themes.length === 0) return false;
  const isPlain =
    clause.enclitics.every((enclitic) => /^(ba|po|rin)$/.test(enclitic)) &&
    clause.dependents.every(({ type }) => type === 'argument');
  const isAboutListener =
    context.isQuestion && getPronoun(actor)?.person === 2 && verb.entry.voice === 'actor';
  return isPlain && isAboutListener && PASTIME_VERBS.has(ja);
}

/** What is done early or late is a routine. */
function isRoutine(clause: Clause): boolean {
  return (
    listDependents(clause, 'manner').some(({ lexeme }) => lexeme.span.key.includes('maaga')) &&
    !clause.enclitics.includes('na')
  );
}

/** The second verb of "Tuwing Linggo, naglilinis ako at naglalaba" shares the habit of the first. */
function continuesHabit({ actor }: Roles, { precedingFrame, continuesSeries }: Context): boolean {
  if (!continuesSeries || !precedingFrame?.isVolitional || actor) return false;
  return !precedingFrame.predicate.text.endsWith('いる');
}

export function isHabitual(clause: Clause, verb: Lexeme, roles: Roles, context: Context): boolean {
  return (
    context.isPunctual === true ||
    isRecurrent(clause) ||
    isRoutine(clause) ||
    continuesHabit(roles, context) ||
    asksAboutPastime(clause, verb, roles, context) ||
    isGeneralFact(clause, roles) ||
    isTimetable(clause, roles, context) ||
    isCustom(clause, verb, roles, context) ||
    isNoticeCase(clause, verb, context) ||
    isDeniedHabit(clause, context)
  );
}
