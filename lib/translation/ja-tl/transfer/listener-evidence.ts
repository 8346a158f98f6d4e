import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasNegation,
  hasParticle,
  hasPastTense,
  isCondition,
  isOrderMood,
  isPlainTopic,
  hasNoun,
  listNouns,
  type Phrase,
  type Predicate,
} from '../tree';
import {
  announcesArrangement,
  isAmbiguousReport,
  isDirective,
  mayReportRecord,
  predictsEffectOfTreatment,
  statesDosage,
  statesProcedure,
  statesRuling,
  statesSideEffect,
} from './service-statements';
import { isSubjective } from './subjective-predicates';

/** These events are not deliberate, so their non-past is a warning and not a plan. */
const INVOLUNTARY_VERB =
  /(忘れる|間違える|なる)$|^(落とす|挟む|ひねる|太る|やせる|痩せる|転ぶ|滑る|倒れる|痛める|壊す|ひく|引く|かかる|治る|疲れる|酔う|慣れる|(けが|怪我|やけど|火傷|骨折|感染|後悔|損|失敗|ミス)する)$/;
/** What an examination shows and a patient cannot see. */
const EXAMINED_NOUN = /肺|肝臓|腎臓|心臓|血管|腸|骨|虫歯|腫瘍|炎症|ポリープ|鼓膜|甲状腺/;
/** Modesty keeps speakers from saying these of themselves. */
const PRAISE_WORD =
  /^(優しい|やさしい|親切|真面目|まじめ|偉い|えらい|賢い|かわいい|可愛い|かっこいい|上手|優秀|頭がいい)$/;
const GUIDANCE_WORD = /^(心配|安心|大丈夫|必要|異常|治る|受け付ける)/;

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

/** A polite statement about an organ, or about the body in the present, may be a finding as well as a complaint. */
function mayReportFinding(phrase: Phrase, predicate: Predicate): boolean {
  // 見つかりました reports a result, and 指は腫れていませんでした rules something out.
  const isResult =
    !hasPastTense(predicate) ||
    getHeadWord(phrase).lemma === '見つかる' ||
    (predicate.layers[0].isProgressive && hasNegation(predicate));
  const namesBodyPart = listNouns(phrase).some((noun) => hasHeadClass(noun, 'body'));
  const namesOrgan = hasNoun(phrase, EXAMINED_NOUN);
  return (
    predicate.isPolite && (isResult ? namesBodyPart || namesOrgan : namesOrgan && phrase.category !== 'verb')
  );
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
export function givesGuidance(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate || predicate.isQuestion) return false;
  const lexeme = getHeadLexeme(phrase);
  if (isOrderMood(predicate.mood)) return !hasFlag(lexeme, 'speaker') && lexeme.tl !== 'pahingi';
  return (
    predicate.mood === 'hortative' ||
    isDirective(phrase) ||
    hasFeature(predicate, 'favourOffered') ||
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

function isAdvice({ predicate }: Phrase): boolean {
  return predicate?.mood === 'hortative' && predicate.isPolite;
}

function justifiesGuidance(phrase: Phrase, mainPhrase: Phrase): boolean {
  return isObservable(phrase) && givesGuidance(mainPhrase);
}

/** 申告していないので、証明書は出せません and 日本にいなかったので、税金はかかりません explain a decision. */
function justifiesDecision(phrase: Phrase, mainPhrase: Phrase): boolean {
  const isReason = phrase.link === LINKS.reason && !phrase.predicate?.isExplanatory;
  return (
    (isReason && statesRuling(mainPhrase)) ||
    (mainPhrase.predicate?.isPolite === true && [phrase, mainPhrase].some(mayReportRecord))
  );
}

/** 顔色が悪いけど、大丈夫？ remarks on the listener, where 熱があるけど、行ってもいい？ asks for the speaker. */
function promptsQuestion(phrase: Phrase, { predicate, words }: Phrase): boolean {
  const asksAboutListener =
    predicate?.isQuestion && predicate.mood === 'statement' && predicate.layers.length === 1;
  // 学校では話しませんが、家ではどうですか asks about the same person.
  const asksForComparison = words[0].surface === 'どう' && !phrase.predicate?.isExplanatory;
  return (
    asksAboutListener === true &&
    phrase.link === LINKS.contrast &&
    (isObservable(phrase) || asksForComparison)
  );
}

/** A school or a nursery calls a parent with 熱があるので、迎えに来てもらえますか. */
function justifiesPickup(phrase: Phrase, mainPhrase: Phrase): boolean {
  const isPickup = mainPhrase.dependents.some(({ words }) => words[0].surface.includes('迎え'));
  return isPickup && mainPhrase.predicate?.mood === 'request' && isObservable(phrase);
}

/** 昨日来なかったから、みんな困っていたよ tells the listener what came of an act, which may be the listener's. */
function explainsNews(phrase: Phrase, mainPhrase: Phrase): boolean {
  const isPastReason = phrase.link === LINKS.reason && !!phrase.predicate && hasPastTense(phrase.predicate);
  const isAboutOthers = listNouns(mainPhrase).some(
    (noun) => isAnimatePhrase(noun) && hasParticle(noun, '', 'が'),
  );
  return (
    isPastReason && (isAboutOthers || mayReportRecord(phrase)) && mainPhrase.predicate?.isAssertive === true
  );
}

/** 骨がついていないので、運動はできません draws a conclusion from what an examination shows. */
function justifiesPrognosis(phrase: Phrase, { predicate }: Phrase): boolean {
  const isPrediction =
    predicate?.isPolite === true &&
    !predicate.isExplanatory &&
    predicate.layers.length === 1 &&
    !hasPastTense(predicate);
  return (
    isPrediction && phrase.link === LINKS.reason && hasNoun(phrase, EXAMINED_NOUN) && isObservable(phrase)
  );
}

function isPrognosis(phrase: Phrase): boolean {
  return phrase.dependents.some((reason) => justifiesPrognosis(reason, phrase));
}

function isPraise(phrase: Phrase): boolean {
  const { predicate, dependents } = phrase;
  if (!predicate || hasNegation(predicate) || predicate.layers.length > 1) return false;
  const { lemma } = getHeadWord(phrase);
  const subject = dependents.find((noun) => hasParticle(noun, 'が') || isPlainTopic(noun));
  if (subject && isAnimatePhrase(subject)) return false;
  return (
    PRAISE_WORD.test(lemma) || (!!subject && PRAISE_WORD.test(`${getHeadWord(subject).lemma}が${lemma}`))
  );
}

/** Every clause of 優しいし、よく働くし、みんなに好かれている is about the person who is praised. */
function continuesPraise(phrase: Phrase): boolean {
  if (!phrase.predicate || isSubjective(phrase, phrase.predicate)) return false;
  return phrase.dependents.some(
    (clause) => clause.link?.strength === 3 && (isPraise(clause) || continuesPraise(clause)),
  );
}

const LEAD_IN_TESTS = [
  isPraise,
  justifiesPrognosis,
  explainsNews,
  justifiesGuidance,
  justifiesDecision,
  promptsQuestion,
  justifiesPickup,
];
const IMPERSONAL_STATEMENT_TESTS = [
  continuesPraise,
  isAdvice,
  isObservation,
  isWarning,
  isPrognosis,
  statesSideEffect,
  isAmbiguousReport,
  statesDosage,
  statesProcedure,
  announcesArrangement,
  predictsEffectOfTreatment,
];

/**
 * Whether the independent clause `phrase` may describe the listener, so that "I" and "my" must not be supplied.
 * `mainPhrase` is the clause that it leads to, if any: 折れていないので安心してください.
 */
export function mayDescribeListener(phrase: Phrase, mainPhrase?: Phrase): boolean {
  if (mainPhrase && LEAD_IN_TESTS.some((applies) => applies(phrase, mainPhrase))) return true;
  return IMPERSONAL_STATEMENT_TESTS.some((applies) => applies(phrase));
}

/** Whether `condition` is that of an instruction or an offer, and so is not about the speaker: 痛いなら、送ってあげる. */
export function isConditionOfGuidance(condition: Phrase, mainPhrase: Phrase): boolean {
  return isCondition(condition) && givesGuidance(mainPhrase);
}
