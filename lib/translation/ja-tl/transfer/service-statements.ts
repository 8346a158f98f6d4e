import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasHeadClass, isAnimatePhrase, isExistential } from '../semantics';
import {
  getHeadWord,
  hasFeature,
  hasModal,
  hasNoun,
  hasPastTense,
  isSequenced,
  joinSurfaces,
  listNouns,
  type Phrase,
} from '../tree';
import { isSubjective } from './subjective-predicates';

/** What an office, a clinic, a school or an employer finds in its records, and tells the person concerned. */
const RECORDED_VERB =
  /^(滞納|違反|加入|申告|登録|提出|申請|納付|更新|記入|受給|超過|遅刻|欠席|欠勤|早退|感染|骨折|脱水|妊娠|発症)する$|^(納める|払う|支払う|届け出る|超える|間違える|忘れる|かかる|起こす)$/;
const RECORDED_NOUN = /資格$|^(未納|滞納|前科|無断|記録|加入歴)/;
/** A teacher reports to a parent what a child did on these occasions. */
const SCHOOL_OCCASION =
  /^(給食|体育|保健室|休み時間|授業中|昼休み|お昼寝|園庭|校庭|お友達|保育園|幼稚園|目を離した|子$)/;
const SCHOOLWORK_NOUN = /^(宿題|忘れ物|授業|給食)/;
const DOSING_VERB = /^(飲む|塗る|貼る|使う|さす|(服用|内服|使用|吸入|点眼)する)$/;
const MEDICINE_NOUN = /薬$|剤$|錠$|湿布|シロップ|カプセル|軟膏|抗生物質|痛み止め/;
const TREATMENT_VERB = /^(縫う|診る|(固定|治療|消毒|切除|処方|検査|診察|麻酔)する)$/;
const PROCEDURE_WORD = /^(手術|検査|入院|通院|治療|申請|申告|手続き|更新)/;
const TREATMENT_NOUN = /^(麻酔|消毒|点滴|注射)$/;

/** 税金を滞納しています and 資格がありません are as often said to someone as about oneself. */
export function mayReportRecord(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (predicate?.mood !== 'statement' || predicate.isQuestion || isSubjective(phrase, predicate))
    return false;
  const { lemma, lexemes } = getHeadWord(phrase);
  if (isExistential(lexemes) || lemma === 'なくなる') return hasNoun(phrase, RECORDED_NOUN);
  // 申告がされている is 申告する.
  const verbs = [lemma, ...phrase.dependents.map((noun) => getHeadWord(noun).lemma + lemma)];
  return (
    predicate.layers[0].isProgressive &&
    (verbs.some((verb) => RECORDED_VERB.test(verb)) ||
      hasNoun(phrase, RECORDED_NOUN) ||
      hasFeature(predicate, 'excessive'))
  );
}

/** 休み時間に転びました is what a teacher tells a parent, more often than what a pupil says. */
function mayReportOnChild(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (predicate?.mood !== 'statement' || predicate.isQuestion) return false;
  if (hasModal(predicate, MODALS.tendency)) return hasNoun(phrase, SCHOOLWORK_NOUN);
  const [{ isPast, isProgressive }, governor] = predicate.layers;
  const isAtSchool = (clause: Phrase): boolean =>
    hasNoun(clause, SCHOOL_OCCASION) || clause.dependents.filter(isSequenced).some(isAtSchool);
  return !governor && (isPast || isProgressive) && isAtSchool(phrase);
}

/** Whether the polite statement `phrase` reports on someone whom only the situation identifies. */
export function isAmbiguousReport(phrase: Phrase): boolean {
  return phrase.predicate?.isPolite === true && (mayReportRecord(phrase) || mayReportOnChild(phrase));
}

/** この薬は寝る前に飲みます tells how anyone takes the medicine. */
export function statesDosage(phrase: Phrase): boolean {
  const { predicate, dependents } = phrase;
  const { lemma } = getHeadWord(phrase);
  if (!predicate?.isPolite || predicate.layers.length > 1 || !DOSING_VERB.test(lemma)) return false;
  const [{ isPast, isProgressive, isNegative }] = predicate.layers;
  const isMedicineTopic = (noun: Phrase): boolean =>
    noun.isTopic && MEDICINE_NOUN.test(joinSurfaces(noun.words));
  const isDose = (noun: Phrase): boolean =>
    /^[1一]日.回|[1-9一二三四半][錠包滴]/.test(joinSurfaces(noun.words));
  return (
    !(isPast || isProgressive || isNegative) && (dependents.some(isMedicineTopic) || dependents.some(isDose))
  );
}

/** 入院してもらいます tells the listener what to do, where 医者に診てもらいます names who does it. */
export function isDirective(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate?.isPolite || !hasFeature(predicate, 'favourReceived') || predicate.isQuestion) return false;
  const [{ isPast, isProgressive, isNegative }, governor] = predicate.layers;
  const namesPerson = listNouns(phrase).some(isAnimatePhrase);
  return !(isPast || isProgressive || isNegative || governor || namesPerson);
}

/** 毎日注射することになります tells what has been decided for someone. */
export function announcesArrangement({ predicate }: Phrase): boolean {
  return predicate?.isPolite === true && hasFeature(predicate, 'arranged') && !hasPastTense(predicate);
}

/** A clinician's 固定します is about the patient's body, not the speaker's. */
export function announcesTreatment(phrase: Phrase): boolean {
  const { predicate, words, dependents } = phrase;
  if (!predicate || predicate.layers.length > 1 || predicate.layers[0].isProgressive) return false;
  const [{ lemma }] = words;
  const isPrescription =
    lemma === '出す' && dependents.some((dependent) => getHeadWord(dependent).surface.endsWith('薬'));
  return (
    isPrescription || TREATMENT_VERB.test(lemma) || (lemma === 'する' && hasNoun(phrase, TREATMENT_NOUN))
  );
}

/** It is the patient who feels nothing in 麻酔をしますので、痛みは感じません. */
export function predictsEffectOfTreatment({ dependents }: Phrase): boolean {
  return dependents.some(
    (reason) =>
      reason.link === LINKS.reason &&
      reason.predicate?.isPolite === true &&
      !hasPastTense(reason.predicate) &&
      announcesTreatment(reason),
  );
}

/** 住民税はかかりません rules on a payment or a document. */
export function statesRuling(phrase: Phrase): boolean {
  const { predicate, dependents } = phrase;
  if (!predicate?.isPolite || predicate.isQuestion || hasPastTense(predicate)) return false;
  const hasSubjectMatter = dependents.some((noun) => noun.isTopic && hasHeadClass(noun, 'money', 'document'));
  return hasSubjectMatter && predicate.layers.length === 1;
}

/** 歯を抜かないといけません and 届けを出さなければなりません tell what a case requires of anyone. */
export function statesProcedure(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate?.isPolite || predicate.isQuestion || predicate.isExplanatory || hasPastTense(predicate))
    return false;
  const isProcedure = (each: Phrase): boolean =>
    hasHeadClass(each, 'body', 'document') || PROCEDURE_WORD.test(getHeadWord(each).lemma);
  return (
    hasModal(predicate, MODALS.obligation, MODALS.necessity) &&
    [phrase, ...listNouns(phrase)].some(isProcedure)
  );
}

/** 口が渇くことがあります tells what may happen to anyone. */
export function statesSideEffect({ predicate }: Phrase): boolean {
  if (!predicate?.isPolite || predicate.isQuestion || predicate.isExplanatory) return false;
  return hasModal(predicate, MODALS.occasion, MODALS.risk, MODALS.danger);
}
