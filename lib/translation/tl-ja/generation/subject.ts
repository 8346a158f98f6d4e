// The subject: whether Japanese says it, and with which particle.
import {
  getAspect,
  getPerson,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasGoverningModal,
  isAnimate,
  isQuestionPhrase,
  listDependents,
} from '../analysis/features';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import { hasFrontedSubject, isHope, isProhibited } from '../clause-queries';
import { FEELINGS } from '../grammar/adjectives';
import { IF_I_WERE_YOU } from '../grammar/adverbs';
import { IN_ORDER_TO } from '../grammar/conjunctions';
import { SOMEONE } from '../grammar/nouns';
import { LISTENER, SPEAKER, type Pronoun } from '../grammar/pronouns';
import type { Notation } from '../grammar/table';
import { MENTAL_VERBS } from '../grammar/verbs';
import { translateConstituent } from './constituents';
import { refersToTopic, type Context, type Frame } from './context';
import { focusesComplement, hasAdditiveFocus } from './focus';
import { isReproach } from './hope';
import { EMPTY_PHRASE, join, type Phrase } from './phrase';

/** A topic of this many characters is followed by a comma. */
const LONG_TOPIC_LENGTH = 6;

function isUnderstood(clause: Clause, frame: Frame, context: Context): boolean {
  return (
    frame.omitsSubject === true ||
    FEELINGS.has(frame.predicate.text) ||
    hasGoverningModal(clause) ||
    context.isQuestion
  );
}

/** Where or how somebody is now is asked of the listener: 疲れていますか, 忙しいですか. */
function isPassingState({ predicate }: Frame): boolean {
  return predicate.wordClass === 'past-verb' || /(いる|^忙しい|^暇|^大丈夫)$/.test(predicate.text);
}

/** ほうがいい and てもいい are said to the listener. */
function isAdvice(clause: Clause): boolean {
  return (
    (!isNegated(clause) || isProhibited(clause)) &&
    listDependents(clause, 'modal').some(({ modal }) => modal.rule.listener)
  );
}

/** What will be done to or for the listener is the speaker's promise: 外であなたを待ちます. */
function isPromise(clause: Clause, { complements, obliques }: Frame): boolean {
  const verb = getVerb(clause);
  return (
    verb !== undefined &&
    getAspect(verb) === 'future' &&
    [...complements, ...obliques].some(({ phrase }) => getPronoun(phrase)?.person === 2)
  );
}

/** Whether a condition or a reason opens the sentence, and names nobody who could be taken for the speaker. */
function followsOwnCircumstance(clause: Clause, context: Context): boolean {
  const circumstances = listDependents(clause, 'subordinate').filter(
    ({ conjunction }) => conjunction !== IN_ORDER_TO,
  );
  const namesOther = circumstances.some(({ clause: inner }) =>
    listDependents(inner, 'argument').some(
      ({ phrase }) => isAnimate(phrase) && getPronoun(phrase) !== SPEAKER,
    ),
  );
  const followsSetting = context.precedingFrame !== undefined && !context.precedingFrame.subject;
  return (circumstances.length > 0 || followsSetting) && !namesOther;
}

function namesOtherPerson({ complements, obliques }: Frame): boolean {
  return [...complements, ...obliques].some(({ phrase }) => hasClass(phrase, 'person'));
}

function namesThirdPerson({ complements, obliques }: Frame): boolean {
  return [...complements, ...obliques].some(
    ({ phrase }) => hasClass(phrase, 'person') && getPerson(phrase) === 3 && !isQuestionPhrase(phrase),
  );
}

function hasOtherInnerSubject({ dependents }: Clause): boolean {
  return dependents.some((each) => {
    const subject = 'clause' in each && each.type !== 'coordinate' ? getSubject(each.clause) : undefined;
    return subject !== undefined && getPronoun(subject)?.person !== 2;
  });
}

function isListenerOmitted(clause: Clause, frame: Frame, context: Context): boolean {
  // Left unsaid, it would be taken for the subject of the main clause.
  if (context.level === 'subordinate')
    return context.topic === undefined && !context.hasNounTopic && !context.isQuoted;
  if (context.isFormal || (context.level === 'main' && (isAdvice(clause) || isReproach(clause, frame))))
    return true;
  // A casual question about what somebody is needs its あなたは, having no verb to imply it.
  const isDescription =
    clause.predicate.type !== 'verb' &&
    clause.predicate.type !== 'modal' &&
    !isPassingState(frame) &&
    !frame.omitsSubject &&
    !hasGoverningModal(clause);
  // A statement with no subject is about the speaker, and a question that names somebody else may be about them.
  const isAmbiguous = context.isQuestion
    ? clause.predicate.type === 'verb' &&
      !hasGoverningModal(clause) &&
      !MENTAL_VERBS.has(frame.governor?.verb ?? '') &&
      (namesThirdPerson(frame) || hasOtherInnerSubject(clause))
    : context.level === 'main';
  return isUnderstood(clause, frame, context) && (context.isRespectful || !(isDescription || isAmbiguous));
}

function isSpeakerOmitted(pronoun: Pronoun, clause: Clause, frame: Frame, context: Context): boolean {
  if (context.level !== 'main')
    return (
      context.level === 'subordinate' &&
      (context.isPunctual === true || frame.predicate.text.includes('が')) &&
      !context.topic &&
      !context.hasNounTopic
    );
  if (listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule === IF_I_WERE_YOU)) return true;
  // An unsaid subject is "I", so "we" is said, and so is an "I" that could be taken for the other person.
  const followsOtherSubject = isAnimate(context.precedingFrame?.subject);
  if (followsOtherSubject && !context.isQuestion && !frame.omitsSubject) return false;
  const hasOtherPerson = namesOtherPerson(frame);
  if (!context.isQuestion && (pronoun !== SPEAKER || (namesThirdPerson(frame) && !context.isRespectful)))
    return false;
  const isAlone = pronoun === SPEAKER && !hasOtherPerson && clause.predicate.type !== 'nominal';
  const hasCue = context.isRespectful || followsOwnCircumstance(clause, context);
  return isUnderstood(clause, frame, context) || isPromise(clause, frame) || (isAlone && hasCue);
}

/** Whether ito stands for the thing that the clause around it, or the condition before it, is about. */
function refersToThing(clause: Clause, context: Context): boolean {
  const condition = listDependents(clause, 'subordinate').find(({ isFronted }) => isFronted);
  return context.hasThingTopic === true
    ? context.level !== 'relative'
    : condition !== undefined && isThing(getSubject(condition.clause));
}

function isThing(phrase: NounPhrase | undefined): boolean {
  return phrase?.head.type === 'word' && !isAnimate(phrase) && !hasClass(phrase, 'time');
}

function isSubjectOmitted(subject: NounPhrase, clause: Clause, frame: Frame, context: Context): boolean {
  const pronoun = getPronoun(subject);
  if (pronoun?.attributive && subject.modifiers.length === 0 && !subject.isFocused)
    return refersToThing(clause, context);
  if (!pronoun?.person || subject.isFocused || subject.modifiers.length > 0 || subject.enclitics?.length)
    return false;
  if ((frame.mood ?? 'statement') !== 'statement') return pronoun.person !== 3;
  if (refersToTopic(pronoun, context))
    return pronoun === context.topic || pronoun.person === 2 || !context.hasRivalTopic;
  if (pronoun.person === 3) return false;
  return pronoun.person === 2
    ? isListenerOmitted(clause, frame, context)
    : isSpeakerOmitted(pronoun, clause, frame, context);
}

/** The subject of a reason takes が, unless the result is about it too: 電車が遅れたので、私は遅刻しました. */
function givesReason(clause: Clause, subject: NounPhrase): boolean {
  if (getPronoun(subject)?.person === 1) return false;
  const result = listDependents(clause, 'coordinate').find(
    ({ conjunction }) => conjunction.form === 'explanatory',
  );
  if (!result) return clause.enclitics.includes('kasi') && isThing(subject);
  const person = getPerson(subject);
  return listDependents(result.clause, 'argument').some(
    ({ phrase }) => (getPronoun(phrase)?.person ?? person) !== person,
  );
}

function getSubjectParticle(subject: NounPhrase, clause: Clause, frame: Frame, context: Context): Notation {
  const isFronted = hasFrontedSubject(clause);
  const isKnown = isFronted
    ? !isPartialNegation(clause)
    : !frame.isPresentational && !givesReason(clause, subject);
  // The subject of what is hoped for belongs inside the hope: 雨がやむといい.
  const isHoped = isHope(clause) && getPronoun(subject)?.person !== 1;
  // A quoted description keeps the は that it would have as a sentence: 彼は親切だと思います.
  const isQuotedDescription =
    context.isQuoted === true &&
    (context.topic?.person ?? 3) !== 3 &&
    !context.hasNounTopic &&
    /^(adjective|nominal)$/.test(clause.predicate.type);
  const isTopic =
    (context.level === 'main' || isQuotedDescription) &&
    !isHoped &&
    isKnown &&
    !subject.isFocused &&
    !isQuestionPhrase(subject);
  // An owner takes に where が would come twice: 子供に熱がある.
  const isOwner =
    frame.complements.some(({ particle }) => particle === 'が') &&
    ['ある', 'いる'].includes(frame.predicate.text);
  const ownsPerson = isOwner && frame.predicate.text === 'いる';
  if (isTopic) return frame.topicParticle ?? (ownsPerson ? 'に は' : 'は');
  return isOwner ? 'に' : 'が';
}

export function translateSubject(
  clause: Clause,
  frame: Frame,
  isNegative: boolean,
  context: Context,
): Phrase {
  if (!frame.subject) return EMPTY_PHRASE;

  const isAlso =
    hasAdditiveFocus(clause, context) &&
    !focusesComplement(clause, frame) &&
    !refersToTopic(getPronoun(frame.subject), context);
  const phrase = isAlso ? { ...frame.subject, enclitics: ['rin'] } : frame.subject;
  if (isSubjectOmitted(phrase, clause, frame, context)) return EMPTY_PHRASE;
  const particle = getSubjectParticle(phrase, clause, frame, context);
  const subject = translateConstituent({ phrase, particle }, isNegative, context);
  return join(
    subject,
    particle === 'は' && context.isFormal && subject.text.length >= LONG_TOPIC_LENGTH ? '、' : '',
  );
}

/** Returns the context in which the frame's subject is known, and need not be repeated. */
export function adoptTopic({ subject, mood, complements = [] }: Partial<Frame>, context: Context): Context {
  const pronoun = getPronoun(subject);
  if (pronoun?.person) return { ...context, topic: pronoun };
  const topic = mood === 'request' ? LISTENER : context.topic;
  if (!subject || pronoun) return { ...context, topic };
  // 誰 and 誰も range over a group, to which niya does not refer.
  const isIndefinite =
    subject.head.type === 'grammatical' && (subject.head.noun.rule === SOMEONE || isQuestionPhrase(subject));
  return {
    ...context,
    topic,
    hasNounTopic: isAnimate(subject) || hasClass(subject, 'organization') || subject.isPlural === true,
    hasThingTopic: isThing(subject) && complements.length === 0,
    isTopicPlural: subject.isPlural || isIndefinite,
    hasRivalTopic: complements.some(({ phrase }) => hasClass(phrase, 'person') && !getPronoun(phrase)),
  };
}
