import type { SemanticClass } from '@/lib/dictionary/entry';

import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, hasHeadClass, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getOuterLayer,
  hasArgument,
  hasFeature,
  hasFocus,
  hasModal,
  hasParticle,
  hasPastTense,
  isComplement,
  type Phrase,
} from '../tree';
import { describesPlace, findArgument, isProportional, type Clause } from './clause-model';
import { OBJECT, SETTING } from './role-map';

/** The potential of these verbs is a person's own ability. */
const SKILL_VERB = /^(泳ぐ|読む|書く|話す|弾く|来る|行く|眠る|寝る|歩く|帰る|歌う|作る|運転する)$/;
/** The negative potential of these verbs tells what is not allowed. */
const RESTRICTED_VERB = /する$|^(使う|入る|もらう|受け付ける)$/;
/** What the participants of a school day or an event do together. */
const GROUP_ACTIVITY_VERB = /^(下校|集合|解散|整列|入場|退場|見学)する$/;
/** What an office or a school announces that it does. */
const ANNOUNCED_VERB =
  /^(受け付ける|行う|配る|引き渡す|禁じる|(実施|開催|募集|停止|一時停止|休止|禁止|徴収|配布|収集|撤去|発行|通知)する)$/;
const ATTENDANCE_VERB = /^(行く|来る|出席する)$/;

/** 申請できます and 使えますか are about what anyone may do, where 泳げます tells what the speaker can. */
function statesRule({ predicate, phrase, lexemes }: Clause): boolean {
  if (!hasFeature(predicate, 'potential') || getOuterLayer(predicate).isPast) return false;
  if (hasModal(predicate, MODALS.desire) || hasFlag(lexemes[0], 'stative')) return false;
  const { lemma } = getHeadWord(phrase);
  const { dependents } = phrase;
  if (SKILL_VERB.test(lemma) || dependents.some((dependent) => hasHeadClass(dependent, 'language')))
    return false;
  // 払えません is the speaker's trouble, where ここでは吸えません and ここには入れません are rules.
  const isDenied =
    predicate.layers[0].isNegative || dependents.some((dependent) => hasFocus(dependent, 'しか'));
  const isRestriction =
    RESTRICTED_VERB.test(lemma) ||
    dependents.some((dependent) => hasParticle(dependent, 'まで') && hasFocus(dependent, 'しか')) ||
    dependents.some(
      (dependent) => dependent.isTopic && hasParticle(dependent, lemma === 'はいる' ? 'に' : 'で'),
    );
  return predicate.isQuestion || !isDenied || isRestriction;
}

/** 急げば, 急がないと and 急がなくても, with no subject of their own. */
function isOpenCondition(phrase: Phrase): boolean {
  const { link, predicate } = phrase;
  const isNegated =
    (link === LINKS.generalCondition || link === LINKS.concession) &&
    predicate?.layers[0].isNegative === true;
  return (link === LINKS.condition || isNegated) && !hasArgument(phrase, 'が');
}

/** 急げば間に合います is as often advice as a plan. */
function statesConsequence({ predicate, subordinates, context }: Clause): boolean {
  const isPlain =
    predicate.layers.length === 1 &&
    !predicate.isQuestion &&
    !context.isPast &&
    !predicate.layers[0].isNegative;
  return isPlain && subordinates.some(isOpenCondition);
}

/** Whether the clause holds for anyone, and so stays without a subject even in a question. */
export function holdsForAnyone(clause: Clause): boolean {
  return (
    statesRule(clause) || statesConsequence(clause) || (isProportional(clause) && !clause.context.isPast)
  );
}

/** Hearsay and guesses are about other people. 帰れないと思う is about the speaker, and 元気そうだ never is. */
function isGuess({ predicate, lexemes }: Clause): boolean {
  return (
    hasFeature(predicate, 'conjecture') ||
    predicate.clitics.includes('raw') ||
    (predicate.opener !== undefined && !hasFeature(predicate, 'potential')) ||
    (hasModal(predicate, MODALS.appearance) && !lexemes[0].verb) ||
    hasModal(predicate, MODALS.resemblance, MODALS.report, MODALS.belief, MODALS.risk, MODALS.danger)
  );
}

/** と言っていた reports what someone else said. */
function isRelayed({ predicate, lexemes, phrase }: Clause): boolean {
  const [{ isProgressive, isNegative }] = predicate.layers;
  return (
    hasFlag(lexemes[0], 'speech') && isProgressive && !isNegative && phrase.dependents.some(isComplement)
  );
}

/** この薬は眠くなる is about the medicine. */
function describesEffect(clause: Clause): boolean {
  const hasCause = clause.arguments.some(
    ({ role, nounPhrase }) => role === SETTING && hasClass(nounPhrase.head, 'substance', 'thing'),
  );
  return hasCause && !clause.context.isPast;
}

/** ごみは回収しません and 落とし物は事務室で預かっています tell what an office does. */
function describesService(clause: Clause): boolean {
  const { predicate, context, lexemes, phrase } = clause;
  const isService =
    getHeadWord(phrase).lemma.endsWith('する') ||
    (predicate.layers[0].isProgressive && findArgument(clause, 'で') !== undefined);
  const isRoutine =
    predicate.isPolite &&
    !context.isPast &&
    predicate.layers.length === 1 &&
    !hasFlag(lexemes[0], 'personal');
  return isService && isRoutine && findArgument(clause, OBJECT)?.isTopic === true;
}

/** 3時に下校します and 当日はバスで移動します announce what the participants will do. */
function announcesSchedule({ predicate, phrase }: Clause): boolean {
  const isAnnouncement = predicate.isPolite && predicate.layers.length === 1 && !hasPastTense(predicate);
  const isEventDay = (dependent: Phrase): boolean =>
    dependent.isTopic && getHeadWord(dependent).surface === '当日';
  const { lemma } = getHeadWord(phrase);
  return (
    isAnnouncement &&
    (GROUP_ACTIVITY_VERB.test(lemma) || (lemma.endsWith('する') && phrase.dependents.some(isEventDay)))
  );
}

/** 申請を受け付けています, 説明会を開きます and 千円を集めます are the words of an office. */
function announcesOfficeAction({ predicate, phrase }: Clause): boolean {
  if (!predicate.isPolite || predicate.layers.length > 1 || hasPastTense(predicate)) return false;
  const { lemma } = getHeadWord(phrase);
  const hasNounOfClass = (semanticClass: SemanticClass): boolean =>
    phrase.dependents.some((noun) => hasHeadClass(noun, semanticClass));
  return (
    ANNOUNCED_VERB.test(lemma) ||
    (lemma === '開く' && hasNounOfClass('event')) ||
    (lemma === '集める' && hasNounOfClass('money'))
  );
}

/** Whether a sentence with the vocabulary of a notice still tells what the speaker does. */
function isOwnActivity(clause: Clause): boolean {
  const { predicate, lexemes, phrase, subordinates } = clause;
  const [{ isNegative, isProgressive }, governor] = predicate.layers;
  const isAbsence = isNegative && ATTENDANCE_VERB.test(getHeadWord(phrase).lemma);
  if (governor || (hasFeature(predicate, 'potential') && !isAbsence)) return false;
  if (lexemes[0].tl === 'kailangan' || findArgument(clause, OBJECT)?.isTopic) return false;
  // 紹介状を書きますので tells what the speaker is about to do.
  const announcesAction = predicate.isPolite && phrase.link === LINKS.reason && isTransitive(lexemes);
  return (
    hasFlag(lexemes[0], 'personal') ||
    isProgressive ||
    announcesAction ||
    subordinates.some(({ link }) => link?.omitsSubject)
  );
}

/** Whoever was told is the one who went in 行かないでと言ったのに、行ってしまった. */
function defiesRequest({ subordinates }: Clause): boolean {
  return subordinates.some(
    (clause) =>
      clause.link?.template.startsWith('kahit na') === true &&
      hasFlag(getHeadLexeme(clause), 'speech') &&
      clause.predicate?.features.length === 0,
  );
}

/** A statement of one of these kinds is about someone or something other than the speaker. */
const THIRD_PARTY_TESTS = [
  isGuess,
  isRelayed,
  describesPlace,
  describesEffect,
  describesService,
  announcesSchedule,
  announcesOfficeAction,
  defiesRequest,
];

/** Whether the speaker is the omitted subject of a statement. */
export function isAboutSpeaker(clause: Clause): boolean {
  const { predicate, context, options } = clause;
  const isWish = hasModal(predicate, MODALS.desire, MODALS.intention) && options.position === 'main';
  // 行きたいそうです passes on the wish of someone else.
  if (isWish) return !predicate.clitics.includes('raw');
  if (context.isImpersonal || context.mayDescribeListener) return false;
  if (THIRD_PARTY_TESTS.some((applies) => applies(clause))) return false;
  return !context.isOfficial || isOwnActivity(clause);
}
