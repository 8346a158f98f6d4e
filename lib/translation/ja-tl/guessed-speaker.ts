import { MODALS } from './grammar/modals';
import { isAnimatePhrase, isPersonNoun, isTransitive, refersToSpeaker } from './semantics';
import { isMedicalWord, isTerm } from './transfer/register';
import { isAmbiguousReport } from './transfer/service-statements';
import { isSubjective } from './transfer/subjective-predicates';
import {
  getHeadWord,
  hasFeature,
  hasModal,
  hasNegation,
  hasParticle,
  hasPastTense,
  listTreePhrases,
  type Phrase,
  type Predicate,
  type Word,
} from './tree';

const SPEAKER_PRONOUN = /\ba?ko(?:ng)?\b/i;

const MIN_NOTICE_TERM_COUNT = 2;

/** The settings in which one person reports on another: a school, a workplace, an office. */
const SERVICE_WORD = /学校|授業|宿題|遅刻|欠席|欠勤|休ん|残業|出勤|契約|申請|手続き|保険|年金|税|口座|家賃/;

/** Questions, wishes and explanations show by their form whom they concern. */
function indicatesSubject(predicate: Predicate): boolean {
  return (
    predicate.isQuestion ||
    predicate.isExplanatory === true ||
    hasFeature(predicate, 'humble') ||
    hasModal(predicate, MODALS.desire, MODALS.intention, MODALS.wishOfOther)
  );
}

function isReport({ isPolite, layers }: Predicate): boolean {
  return isPolite && layers.some(({ isPast, isProgressive }) => isPast || isProgressive);
}

/** A report is the speaker's own, unless it is one that staff make about a patient, a pupil or a client. */
function mayReportOnClient(phrases: Phrase[]): boolean {
  const isServiceWord = (word: Word): boolean => isMedicalWord(word) || SERVICE_WORD.test(word.surface);
  const isExperienced = (phrase: Phrase): boolean =>
    phrase.predicate !== null &&
    (isSubjective(phrase, phrase.predicate) || hasFeature(phrase.predicate, 'passive'));
  return phrases.some(({ words }) => words.some(isServiceWord)) && !phrases.some(isExperienced);
}

/** Conditions, requests, potentials and passives are the forms of rules and instructions. */
function isInstructive({ link, predicate }: Phrase): boolean {
  return (
    link?.type === 'adverbial' ||
    (predicate !== null && (predicate.mood === 'request' || hasFeature(predicate, 'potential', 'passive')))
  );
}

/** 設備の点検で部屋に入ります has the Sino-Japanese terms of a notice. */
function hasNoticeVocabulary(phrases: Phrase[]): boolean {
  return phrases.flatMap(({ words }) => words).filter(isTerm).length >= MIN_NOTICE_TERM_COUNT;
}

/**
 * Whether `translation` says "I" for a polite instruction or report that names nobody. At a counter or a clinic such a
 * sentence is as often about the listener: 手術の後は歩けません.
 */
function hasGuessedSpeaker(phrases: Phrase[], translation: string): boolean {
  const predicates = phrases.flatMap(({ predicate }) => predicate ?? []);
  return (
    SPEAKER_PRONOUN.test(translation) &&
    predicates.some(({ isPolite, mood }) => isPolite || mood === 'request') &&
    (predicates.some(isReport)
      ? mayReportOnClient(phrases)
      : phrases.some(isInstructive) || hasNoticeVocabulary(phrases)) &&
    !predicates.some(indicatesSubject)
  );
}

/** Casual 買った and 連絡した nearly always tell the speaker's own act, where anyone may have come, left or not eaten. */
function isCasualNews(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate || predicate.isPolite || predicate.mood !== 'statement' || indicatesSubject(predicate))
    return false;
  if (hasNegation(predicate)) return true;
  return hasPastTense(predicate)
    ? !isTransitive(getHeadWord(phrase).lexemes)
    : predicate.isAssertive === true;
}

/** The regret of 帰っちゃった is the speaker's, but the act may be anyone's. */
function statesOwnFeeling(phrase: Phrase): boolean {
  const { predicate } = phrase;
  return predicate !== null && isSubjective(phrase, predicate) && !hasFeature(predicate, 'unintended');
}

/**
 * Whether `translation` says "I" for casual news or encouragement of several clauses that names nobody:
 * さっき来たけど、すぐ帰った is as often about a third person, and 練習したから、きっと勝てるよ about the listener.
 */
function hasGuessedCasualSpeaker(phrases: Phrase[], translation: string): boolean {
  const main = phrases.at(-1);
  return (
    main !== undefined &&
    isCasualNews(main) &&
    phrases.some(({ link }) => link?.strength === 3) &&
    !phrases.some(statesOwnFeeling) &&
    SPEAKER_PRONOUN.test(translation)
  );
}

/** The translation of 保険料を滞納しています names nobody, and the reader may supply the wrong person. */
function hasUnknownSubject(phrase: Phrase): boolean {
  const { predicate, dependents } = phrase;
  if (!predicate || predicate.isAssertive || hasFeature(predicate, 'shared', 'passive')) return false;
  const namesSubject = dependents.some(
    (dependent) => (dependent.isTopic || hasParticle(dependent, 'が')) && isAnimatePhrase(dependent),
  );
  return !namesSubject && isAmbiguousReport(phrase);
}

/** Either the parent or the child stays home in 子どもが熱を出したので、休ませてください. */
function hasAmbiguousCausee(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate || !hasModal(predicate, MODALS.permission) || !hasFeature(predicate, 'humble')) return false;
  const isOtherSubject = (each: Phrase): boolean => hasParticle(each, 'が') && isPersonNoun(each);
  return listTreePhrases(phrase).some(isOtherSubject);
}

/** Whether the sentence leaves open whom it is about, so that `translation` may concern the wrong person. */
export function hasUncertainPerson(phrases: Phrase[], translation: string): boolean {
  if (phrases.some(hasAmbiguousCausee)) return true;
  if (phrases.some(({ words }) => words.some(refersToSpeaker))) return false;
  return (
    hasGuessedSpeaker(phrases, translation) ||
    hasGuessedCasualSpeaker(phrases, translation) ||
    phrases.some(hasUnknownSubject)
  );
}
