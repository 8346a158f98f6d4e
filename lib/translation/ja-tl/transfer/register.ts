import type { Context } from '../context';
import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, hasHeadClass, isAnimatePhrase, refersToSpeaker } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasNegation,
  hasParticle,
  hasPastTense,
  isAddressed,
  isCondition,
  isPlainTopic,
  type Phrase,
  type Sentence,
  type Word,
} from '../tree';
import { givesGuidance, mayDescribeListener } from './listener-evidence';
import { listSpeechLevels } from './predicate';
import { announcesTreatment } from './service-statements';

/** Sentences with more phrases or more Sino-Japanese terms than these are notices or reports. */
const MAX_CONVERSATIONAL_PHRASE_COUNT = 7;
const MAX_CONVERSATIONAL_TERM_COUNT = 3;
/** A story about the speaker runs longer than other conversation. */
const MAX_NARRATIVE_PHRASE_COUNT = 11;

const MEDICAL_WORD = /薬|病院|医|診|検査|手術|注射|治療|入院|退院|看護|処方|運動|安静|点滴|血|痛|妊娠/;

/** What an office does with the applications, documents and money of the public. */
const OFFICE_VERB =
  /^(返す|払い戻す|受け付ける|預かる|認める|取り消す|(返却|返金|返還|還付|受付|受理|発行|再発行|交付|支給|許可|対応)する)$/;

const PERSONAL_EXCUSE_VERB = /^(休む|遅れる|行く|来る|帰る|(欠席|遅刻|早退|出席|参加|帰国|退職)する)$/;
const BODILY_VERB = /^(眠る|寝る|歩く|食べる|飲む|立つ|動く|動かす|起きる|話す|読む|書く)$/;
const CONDITIONAL_LINKS = [LINKS.condition, LINKS.generalCondition, LINKS.consequence, LINKS.concession];

type Register = Omit<
  Context,
  'collocations' | 'isPast' | 'isNegative' | 'generateClause' | 'generateSentences'
>;

export function isTerm({ lemma, lexemes: [{ kind, semanticClass }] }: Word): boolean {
  const isSinoJapanese = kind === 'noun' ? /^[一-鿿]{2}/.test(lemma) : /^[一-鿿]{2}する$/.test(lemma);
  return isSinoJapanese && semanticClass !== 'person' && semanticClass !== 'time';
}

function isThirdPersonSubject(phrase: Phrase): boolean {
  return (
    (hasParticle(phrase, 'が') || isPlainTopic(phrase)) &&
    isAnimatePhrase(phrase) &&
    !['ako', 'ikaw'].includes(getHeadLexeme(phrase).tl)
  );
}

function isThirdPersonTopic(phrase: Phrase): boolean {
  const [lexeme] = phrase.words[0].lexemes;
  return isPlainTopic(phrase) && isAnimatePhrase(phrase) && (lexeme.tl === 'siya' || lexeme.kind === 'name');
}

/** Whether `phrase` is a ないと or なければ clause. */
function isRequirement(phrase: Phrase): boolean {
  return isCondition(phrase) && phrase.predicate !== null && hasNegation(phrase.predicate);
}

/** 申請しないと支給されません and 期限を過ぎると受け取れません are rules, where 飲んでも眠れません is a complaint. */
function statesCondition(root: Phrase | null): boolean {
  if (!root?.predicate?.isPolite || root.predicate.isExplanatory) return false;
  const { predicate, dependents } = root;
  const isTimeless = predicate.layers.every(({ isPast, isProgressive }) => !isPast && !isProgressive);
  const isRuling =
    (hasFeature(predicate, 'passive', 'potential') && !BODILY_VERB.test(getHeadWord(root).lemma)) ||
    (hasFeature(predicate, 'favourReceived') && dependents.some(isRequirement));
  return (
    isTimeless && isRuling && dependents.some(({ link }) => link !== null && CONDITIONAL_LINKS.includes(link))
  );
}

/** 料金は返しません and 土日は受け付けていません state what an office does about their topic. */
function statesPolicy(root: Phrase | null): boolean {
  if (!root?.predicate?.isPolite || root.predicate.isExplanatory || hasPastTense(root.predicate))
    return false;
  const { predicate, dependents } = root;
  const isSubjectMatter = (dependent: Phrase): boolean =>
    dependent.isTopic &&
    (hasHeadClass(dependent, 'money', 'document') || (hasNegation(predicate) && !isAnimatePhrase(dependent)));
  return (
    OFFICE_VERB.test(getHeadWord(root).lemma) &&
    !hasModal(predicate, MODALS.desire, MODALS.intention) &&
    dependents.some(isSubjectMatter)
  );
}

/** 工事のため、通れません and 安全のため、門を閉めます give the formal reason of a notice. 風邪のため休みます is an excuse. */
function statesFormalReason(root: Phrase | null): boolean {
  if (!root?.predicate?.isPolite || root.predicate.layers.length > 1 || hasPastTense(root.predicate))
    return false;
  const isFormalReason = (dependent: Phrase): boolean =>
    dependent.link === LINKS.cause || hasParticle(dependent, 'のため');
  const isExcuse = PERSONAL_EXCUSE_VERB.test(getHeadWord(root).lemma);
  return !isExcuse && root.dependents.some(isFormalReason);
}

/** 腫れていますね and 折れていないようです observe a body, where 腫れています may be a complaint. */
function reportsFinding(root: Phrase | null): boolean {
  if (!root?.predicate?.isPolite || root.predicate.isExplanatory || isAddressed(root)) return false;
  return (
    hasFeature(root.predicate, 'shared') || hasModal(root.predicate, MODALS.resemblance, MODALS.appearance)
  );
}

function isRespectful({ predicate }: Phrase): boolean {
  if (!predicate) return false;
  // てくれる? is a casual request, and てくれますか a polite one.
  if (predicate.mood === 'request') return predicate.isPolite || !predicate.isQuestion;
  return hasFeature(predicate, 'honorific', 'humble');
}

/** ご住所 and お名前 are the listener's, where ご飯 and お金 are plain words. */
export function hasHonorificPrefix({ surface, lexemes: [lexeme] }: Word): boolean {
  return (
    /^ご(?!飯)[一-鿿]/.test(surface) || (/^お(?![腹尻])[一-鿿]/.test(surface) && hasFlag(lexeme, 'owned'))
  );
}

export function isMedicalWord({ surface, lexemes: [lexeme] }: Word): boolean {
  return hasClass(lexeme, 'illness', 'body') || MEDICAL_WORD.test(surface);
}

/** Infers from its length, vocabulary and endings whom a sentence is about, which Japanese leaves unsaid. */
export function inferRegister({ root, phrases, punctuation }: Sentence): Register {
  const words = phrases.flatMap((phrase) => phrase.words);
  const predicate = root?.predicate;
  const isPast = predicate?.layers.some((layer) => layer.isPast) ?? false;
  const isPolite = predicate?.isPolite === true || predicate?.mood === 'request';
  const isAddressedSentence = root !== null && isAddressed(root);
  const termCount = words.filter(isTerm).length;

  const isLabel = punctuation === '' && !isPolite && !isAddressedSentence;
  const isRule =
    !isAddressedSentence &&
    (phrases.some(({ link }) => link?.isOfficial) ||
      statesCondition(root) ||
      statesPolicy(root) ||
      statesFormalReason(root));
  const isNarrative =
    isPast &&
    isPolite &&
    !phrases.some(({ isTopic }) => isTopic) &&
    phrases.length <= MAX_NARRATIVE_PHRASE_COUNT &&
    !phrases.some(({ link }) => link === LINKS.cause && termCount > MAX_CONVERSATIONAL_TERM_COUNT);
  const isLong =
    phrases.length > MAX_CONVERSATIONAL_PHRASE_COUNT || termCount > MAX_CONVERSATIONAL_TERM_COUNT;
  const isPersonal = words.some(refersToSpeaker);
  const showsRespect =
    phrases.some((phrase) => isRespectful(phrase) || listSpeechLevels(phrase).length > 0) ||
    (isPolite && words.some(hasHonorificPrefix));
  return {
    isImpersonal: !isPersonal && (isLabel || isRule || (isLong && !isNarrative)),
    isOfficial:
      !isPersonal && isPolite && !isPast && (termCount >= 2 || (root !== null && announcesTreatment(root))),
    isGeneral:
      phrases.length > MAX_CONVERSATIONAL_PHRASE_COUNT && !!predicate && !isAddressedSentence && !isPast,
    isAddressed:
      isAddressedSentence ||
      phrases.some((phrase) => isPlainTopic(phrase) && getHeadLexeme(phrase).tl === 'ikaw'),
    isInstruction: root !== null && givesGuidance(root),
    hasThirdPerson: phrases.some(isThirdPersonSubject),
    listener: showsRespect ? 'kayo' : 'ikaw',
    kinOwner: phrases.some(isThirdPersonTopic) ? 'siya' : 'ako',
    isMedical: words.some(isMedicalWord),
    isFinding: !isPersonal && reportsFinding(root),
    mayDescribeListener: root !== null && mayDescribeListener(root),
  };
}
