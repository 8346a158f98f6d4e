import { joinWords } from '../generation/text';
import { LINKS } from '../grammar/links';
import { NOMINATIVE, type Marker } from '../grammar/markers';
import { hasHeadClass, isAmountLexeme, isExistential, isPerson, isTransitive } from '../semantics';
import {
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  hasNoun,
  hasParticle,
  isPlainTopic,
  isTemporal,
  replaceDependent,
  type Phrase,
} from '../tree';

const APPOSITION: Marker = { particle: '同格', template: '({})', isAdnominal: true };
const TARGET_VALUE: Marker = { particle: 'まで', template: 'tungo {sa}' };
const TARGET_DATE: Marker = { particle: '変更先', template: 'sa {}' };
const SCHEDULED_NOUN = /予約|予定|日程|会議|面談|面接|診察|検査|試験|試合|シフト|時間/;
const RESCHEDULING_VERB = /^(変更する|変える|延期する|ずらす)$/;

function isAmount(phrase: Phrase): boolean {
  return isAmountLexeme(phrase.words[0].lexemes[0]) && !phrase.predicate;
}

/** In この薬は2錠を飲む the topic is the object, and the を phrase tells how much of it. */
export function demoteAmountObject(phrase: Phrase): Phrase | null {
  const amount = phrase.dependents.find(
    (dependent) =>
      hasParticle(dependent, 'を') &&
      isAmount(dependent) &&
      dependent.words.slice(1).every(findSuffix) &&
      dependent.dependents.length === 0,
  );
  const hasThingTopic = phrase.dependents.some(
    (dependent) => isPlainTopic(dependent) && hasHeadClass(dependent, 'thing', 'substance', 'food', 'drink'),
  );
  return amount && hasThingTopic ? replaceDependent(phrase, amount, { ...amount, marker: null }) : null;
}

/** The に of 900円から1000円に上がる marks the new value. */
export function markTargetValue(phrase: Phrase): Phrase | null {
  const amounts = phrase.dependents.filter(isAmount);
  const target = amounts.find((amount) => hasParticle(amount, 'に'));
  const isResult = getHeadLexeme(phrase).roles?.['に'] === '{}';
  if (!target || isResult || !amounts.some((amount) => hasParticle(amount, 'から'))) return null;
  return replaceDependent(phrase, target, { ...target, marker: TARGET_VALUE });
}

/** The に of 予約を月曜日に変更した marks the new date, and not when it was changed. */
export function markTargetDate(phrase: Phrase): Phrase | null {
  if (!RESCHEDULING_VERB.test(getHeadWord(phrase).lemma) || !hasNoun(phrase, SCHEDULED_NOUN)) return null;
  const target = phrase.dependents.at(-1);
  return target && hasParticle(target, 'に') && getHeadLexeme(target).kind === 'date'
    ? replaceDependent(phrase, target, { ...target, marker: TARGET_DATE })
    : null;
}

/** 妻と息子の2人 counts the listed people, where 学生の2人 selects among them. */
export function markCountedList(phrase: Phrase): Phrase | null {
  const list = phrase.dependents.find(
    (dependent) =>
      hasParticle(dependent, 'の') && dependent.dependents.some((item) => hasParticle(item, 'と', '、')),
  );
  const { kind, noun } = getHeadLexeme(phrase);
  return list && kind === 'quantity' && noun
    ? replaceDependent(phrase, list, { ...list, marker: APPOSITION })
    : null;
}

/** Returns the action from which the time `phrase` is measured. */
function findAnchorClause({
  dependents: [clause, ...others],
  predicate,
  isAdnominal,
}: Phrase): Phrase | undefined {
  return clause?.category === 'verb' && others.length === 0 && !predicate && !isAdnominal
    ? clause
    : undefined;
}

/** 寝る30分前に is a clause of time: "30 minuto bago matulog". */
export function restructureLeadTime(phrase: Phrase): Phrase | null {
  const clause = findAnchorClause(phrase);
  const [{ kind, tl, template }] = phrase.words[0].lexemes;
  const isLeadTime = kind === 'duration' && getHeadWord(phrase).surface === '前';
  const leadTime = isLeadTime ? tl : template?.match(/^(.+) bago \{ang\}$/)?.[1];
  if (!leadTime || !clause) return null;
  const link = {
    ...LINKS.before,
    template: joinWords(hasParticle(phrase, 'から') && 'mula', leadTime, '{}'),
  };
  return { ...clause, isAdnominal: false, link };
}

/** 飲んだ30分後に is a clause of time too: "30 minuto pagkatapos uminom". */
export function restructureDelay(phrase: Phrase): Phrase | null {
  const clause = findAnchorClause(phrase);
  const delay = getHeadLexeme(phrase).template?.match(/^(.+) pagkatapos \{ng\}$/)?.[1];
  if (!clause || !delay) return null;
  return {
    ...clause,
    isAdnominal: false,
    link: { ...LINKS.after, position: 'after', template: `${delay} pagkatapos {}` },
  };
}

/** With no other subject, the people counted in 2人来る are the ones who come. */
export function promoteCountedSubject(phrase: Phrase): Phrase | null {
  const count = phrase.dependents.find(
    (dependent) => isAmount(dependent) && !dependent.marker && !dependent.isTopic && isPerson(dependent),
  );
  const { lexemes } = getHeadWord(phrase);
  const hasOtherNoun = phrase.dependents.some(
    (dependent) =>
      dependent !== count &&
      dependent.category === 'noun' &&
      !isTemporal(dependent) &&
      hasParticle(dependent, '', 'が', 'を'),
  );
  if (
    !count ||
    hasOtherNoun ||
    phrase.category !== 'verb' ||
    isTransitive(lexemes) ||
    isExistential(lexemes) ||
    phrase.isAdnominal
  )
    return null;
  return replaceDependent(phrase, count, { ...count, marker: NOMINATIVE });
}
