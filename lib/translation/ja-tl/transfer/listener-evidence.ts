import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasHeadClass } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasNegation,
  hasParticle,
  hasPastTense,
  isOrderMood,
  joinSurfaces,
  listTreePhrases,
  type Phrase,
  type Predicate,
} from '../tree';

/** Japanese states these sensations and attitudes directly only of the speaker. */
const SUBJECTIVE_PREDICATE =
  /^(痛い|いたい|痛む|(痛|かゆ|苦し)くなる|かゆい|痒い|苦しい|だるい|眠い|つらい|辛い|しびれる|すく|空く|渇く|うれしい|嬉しい|寂しい|さびしい|悲しい|怖い|忙しい|好き|大好き|嫌い|苦手|元気|幸せ|楽しみ|困る|待つ|知る|分かる|わかる|思う|覚える|愛する|信じる|急ぐ|向かう|住む|(応援|感謝|心配|期待)する)$/;
/** A patient reports these symptoms, whatever the verb: せきが出る. */
const FELT_SYMPTOM = /^(せき|咳|めまい|吐き気|動悸|息切れ)$/;
/** These events are not deliberate, so their non-past is a warning and not a plan. */
const INVOLUNTARY_VERB =
  /(忘れる|間違える|なる)$|^(落とす|挟む|ひねる|太る|やせる|痩せる|転ぶ|滑る|倒れる|痛める|壊す|ひく|引く|かかる|治る|疲れる|酔う|慣れる|(けが|怪我|やけど|火傷|骨折|感染|後悔|損|失敗|ミス)する)$/;
/** What an examination shows and a patient cannot see. */
const EXAMINED_NOUN = /肺|肝臓|腎臓|心臓|血管|腸|骨|虫歯|腫瘍|炎症|ポリープ|鼓膜|甲状腺/;
const GUIDANCE_WORD = /^(心配|安心|大丈夫|必要|異常|治る|受け付ける)/;

/** Returns the nouns of the clause itself with their modifiers, without those of its subordinate clauses. */
function listNouns({ dependents }: Phrase): Phrase[] {
  return dependents.filter(({ predicate }) => !predicate).flatMap(listTreePhrases);
}

function isSubjective(phrase: Phrase, predicate: Predicate): boolean {
  return (
    SUBJECTIVE_PREDICATE.test(getHeadWord(phrase).lemma) ||
    phrase.dependents.some((dependent) => FELT_SYMPTOM.test(getHeadWord(dependent).surface)) ||
    predicate.isExplanatory === true ||
    hasFeature(predicate, 'humble', 'favourOffered', 'favourGiven', 'favourReceived', 'unintended') ||
    hasModal(predicate, MODALS.desire, MODALS.intention) ||
    (hasFeature(predicate, 'potential') && hasNegation(predicate))
  );
}

/** In the non-past, 目を検査する is the speaker's act, where 目が赤い and けがをする are a condition. */
function describesHealth({ dependents, words }: Phrase, predicate: Predicate): boolean {
  const isAffected = (dependent: Phrase): boolean =>
    hasHeadClass(dependent, 'illness') ||
    (hasHeadClass(dependent, 'body') && (!hasParticle(dependent, 'を') || hasPastTense(predicate)));
  const isExamination = /^(測る|はかる|診る|見る|調べる)$/.test(words[0].lemma);
  return !isExamination && dependents.some(isAffected);
}

/** Whether `phrase` states something that can be observed in another person. */
function isObservable(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (predicate?.mood !== 'statement' || predicate.isQuestion || isSubjective(phrase, predicate))
    return false;
  return (
    phrase.category !== 'verb' ||
    predicate.layers.some(({ isProgressive }) => isProgressive) ||
    hasFeature(predicate, 'excessive') ||
    hasModal(predicate, MODALS.forgetting) ||
    INVOLUNTARY_VERB.test(getHeadWord(phrase).lemma) ||
    describesHealth(phrase, predicate)
  );
}

/** A polite statement about the body in the present may be a finding as well as a complaint. */
function mayReportFinding(phrase: Phrase, predicate: Predicate): boolean {
  const isExamined = (noun: Phrase): boolean =>
    hasHeadClass(noun, 'body') || EXAMINED_NOUN.test(joinSurfaces(noun.words));
  return predicate.isPolite && !hasPastTense(predicate) && listNouns(phrase).some(isExamined);
}

/** よ and ね point a state out. The polite 合格しましたよ also brings news of what someone else did. */
function isObservation(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate || isSubjective(phrase, predicate)) return false;
  if (predicate.isAssertive && predicate.isPolite && hasPastTense(predicate)) return true;
  const isPointedOut = predicate.isAssertive === true || hasFeature(predicate, 'shared');
  return isObservable(phrase) && (isPointedOut || mayReportFinding(phrase, predicate));
}

/** Whether `phrase` instructs, advises or reassures. 助けてください and 見てもらえますか ask for a favour instead. */
function givesGuidance(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate || predicate.isQuestion) return false;
  const lexeme = getHeadLexeme(phrase);
  if (isOrderMood(predicate.mood)) return !hasFlag(lexeme, 'speaker') && lexeme.tl !== 'pahingi';
  return (
    predicate.mood === 'hortative' ||
    hasModal(predicate, MODALS.recommendation, MODALS.advice, MODALS.prohibition, MODALS.permission) ||
    [phrase, ...listNouns(phrase)].some((each) => GUIDANCE_WORD.test(getHeadWord(each).lemma)) ||
    isObservation(phrase)
  );
}

/** 吸うと肺が悪くなります and 急がないと乗れないよ tell what happens to anyone. */
function isWarning(phrase: Phrase): boolean {
  const { predicate, dependents } = phrase;
  return (
    predicate !== null &&
    !hasPastTense(predicate) &&
    (isObservable(phrase) || (predicate.isAssertive === true && !predicate.isExplanatory)) &&
    dependents.some(({ link }) => link === LINKS.generalCondition)
  );
}

/**
 * Whether the independent clause `phrase` may describe the listener, so that "I" and "my" must not be supplied.
 * `mainPhrase` is the clause that it leads to, if any: 折れていないので安心してください.
 */
export function mayDescribeListener(phrase: Phrase, mainPhrase?: Phrase): boolean {
  const justifiesGuidance = mainPhrase !== undefined && isObservable(phrase) && givesGuidance(mainPhrase);
  const isAdvice = phrase.predicate?.mood === 'hortative' && phrase.predicate.isPolite;
  return justifiesGuidance || isAdvice || isObservation(phrase) || isWarning(phrase);
}
