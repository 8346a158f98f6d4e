import type { NounPhrase } from '../context';
import { createAnaphor, createPronounPhrase } from '../generation/marking';
import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, hasHeadClass, isAnimatePhrase, isExistential, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasParticle,
  isCondition,
  isPlainTopic,
  isSequenced,
  type Phrase,
  type Predicate,
} from '../tree';
import { getMood, type Clause } from './clause-model';
import { actsWithoutAbsentPerson, describesEarlierPatient, findContactedPerson } from './earlier-participant';
import { holdsForAnyone, isAboutSpeaker } from './general-statements';
import { canHavePersonalSubject } from './personal-predicates';

const SPEAKER = 'ako';
const ERRAND_VERB = /^(買|持|取|作|届け)/;

/** The topic of an earlier clause stays the subject of the clauses that follow it. */
function findEarlierTopic(subordinates: Phrase[], isOuterSequence = true): Phrase | undefined {
  for (const subordinate of subordinates
    .filter(({ link }) => link?.type === 'coordinate' || link === LINKS.similarity)
    .reverse()) {
    const isSequence = isOuterSequence && (isSequenced(subordinate) || subordinate.link === LINKS.similarity);
    const isSubject = (phrase: Phrase): boolean =>
      isPlainTopic(phrase) || (isSequence && hasParticle(phrase, 'が') && isAnimatePhrase(phrase));
    const topic =
      subordinate.dependents.find(isSubject) ?? findEarlierTopic(subordinate.dependents, isSequence);
    if (topic) return topic;
  }
  return undefined;
}

/** A thing neither acts nor feels, and the first symptom of 熱はあるが、せきはない does not lack the second. */
function canBeSubject(topic: Phrase, { lexemes, context }: Clause): boolean {
  if (isExistential(lexemes) && hasHeadClass(topic, 'illness')) return false;
  const isFeeling = hasFlag(lexemes[0], 'personal') && !context.isImpersonal;
  return isAnimatePhrase(topic) || !(isTransitive(lexemes) || isFeeling);
}

function referToTopic(topic: Phrase, { subordinates, includesSubject }: Clause): NounPhrase | null {
  const head = getHeadLexeme(topic);
  if (head.kind === 'pronoun') return createAnaphor(createPronounPhrase(head.tl));
  // After 娘は先生に呼ばれて the teacher was named last, so the next verb needs its pronoun.
  const needsPronoun = ({ link, predicate }: Phrase): boolean =>
    link?.strength === 3 ||
    (predicate !== null && hasFeature(predicate, 'passive', 'favourReceived') && isAnimatePhrase(topic));
  if (includesSubject || !subordinates.some(needsPronoun)) return null;
  return createPronounPhrase(isAnimatePhrase(topic) && !hasClass(head, 'organization') ? 'siya' : 'ito');
}

/** A notice, and the お呼びするまで of an instruction, say "we". */
function speaksForOffice({ predicate, context, options }: Clause): boolean {
  const isInInstruction = context.isAddressed && options.position === 'subordinate';
  return context.isImpersonal || isInInstruction || (context.isOfficial && !predicate.isQuestion);
}

/** After the speaker's own plan (寄るけど), a casual 何か買ってくる？ is as often an offer as a question. */
function mayOfferErrand({ phrase, predicate, subordinates, context }: Clause): boolean {
  const isCasualQuestion = predicate.isQuestion && !predicate.isPolite && !predicate.isExplanatory;
  return (
    isCasualQuestion &&
    !context.isPast &&
    predicate.layers.length === 1 &&
    ERRAND_VERB.test(getHeadWord(phrase).lemma) &&
    subordinates.some(({ link }) => link === LINKS.contrast || link === LINKS.reason)
  );
}

/** 言ったでしょ is "I told you" as often as "you said so". */
function recallsRemark({ predicate, lexemes, context }: Clause): boolean {
  return context.isPast && hasFeature(predicate, 'confirmation') && hasFlag(lexemes[0], 'speech');
}

/** Returns the pronoun that the mood, the honorifics and the auxiliaries indicate. */
function inferParticipant(clause: Clause): string | null {
  const { predicate, context } = clause;
  const mood = getMood(clause);
  const isHumble = hasFeature(predicate, 'humble');
  // 迎えに行こうか offers to do something for the listener.
  const isOffer = predicate.isQuestion && hasFlag(clause.lexemes[0], 'speaker');
  if (mood === 'hortative') return isHumble || isOffer ? SPEAKER : 'tayo';
  if (mood !== 'statement' || hasFeature(predicate, 'honorific')) return context.listener;
  if (isHumble) return speaksForOffice(clause) ? 'kami' : SPEAKER;
  const impliedSubject = predicate.layers.map(({ modal }) => modal?.impliedSubject).find(Boolean);
  if (impliedSubject === 'reversed') return predicate.isQuestion ? SPEAKER : context.listener;
  if (impliedSubject === 'none' || holdsForAnyone(clause) || mayOfferErrand(clause)) return null;
  if (hasFeature(predicate, 'thirdPerson')) return 'siya';
  // 持ってこなければなりませんか asks what the speaker must do.
  if (predicate.isQuestion && predicate.isPolite && hasModal(predicate, MODALS.obligation)) return SPEAKER;
  // 疲れているね observes the listener's state, where 待っているね tells what the speaker does.
  const isObservation =
    hasFeature(predicate, 'shared') &&
    (!clause.lexemes[0].verb || isExistential(clause.lexemes) || predicate.layers[0].isPast);
  // The listener receives the favour of 見てもらいましたか, so someone else acts.
  if (hasFeature(predicate, 'favourReceived')) return null;
  if (recallsRemark(clause)) return null;
  if (predicate.isQuestion || hasFeature(predicate, 'confirmation') || isObservation) return context.listener;
  // The listener takes the medicine in 飲んでも熱が下がらなければ、来てください and 飲んだら楽になりましたか.
  if ((context.isInstruction || context.isAddressed) && clause.options.position === 'subordinate')
    return null;
  return !hasFeature(predicate, 'favourGiven') && isAboutSpeaker(clause) ? SPEAKER : null;
}

/**
 * Whether `predicate` can have the `subject` of its main clause. Only the speaker's side acts in the humble
 * お呼びする, the speaker never does in an honorific verb, and no one does themselves a favour.
 */
function canShareSubject(predicate: Predicate, subject: NounPhrase): boolean {
  if (hasFeature(predicate, 'favourReceived')) return false;
  if (subject.text === SPEAKER || subject.text === 'kami')
    return !hasFeature(predicate, 'favourGiven', 'honorific');
  return !hasFeature(predicate, 'humble');
}

/** Before a request, お呼びしたら is what the office does, but お会いしたら is what the listener does for someone else. */
function isAmbiguousHumbleCondition({ phrase, predicate, context }: Clause): boolean {
  return isCondition(phrase) && context.isAddressed && hasFeature(predicate, 'humble');
}

/** Without its own subject, the verb of "gusto kong tumigil" would be the speaker's act. */
function addressesWishToListener({ predicate, options, lexemes, includesSubject }: Clause): boolean {
  const isSpeakerWish = options.wisher === undefined || options.wisher.text === SPEAKER;
  return (
    hasModal(predicate, MODALS.wishOfOther) &&
    options.impliedSubject === null &&
    isSpeakerWish &&
    !includesSubject &&
    !hasFeature(predicate, 'passive') &&
    !hasFlag(lexemes[0], 'impersonal')
  );
}

/** Returns the subject that `clause` omits, or null when Tagalog can omit it too or it is unknown. */
export function inferSubject(clause: Clause): NounPhrase | null {
  const { options, predicate, subordinates } = clause;
  if (hasFeature(predicate, 'governed')) return null;
  if (addressesWishToListener(clause)) return createPronounPhrase(clause.context.listener);
  if (options.impliedSubject === null) return null;
  const contactedPerson = findContactedPerson(clause);
  if (contactedPerson !== undefined) return contactedPerson;
  const keepsTopic = predicate.mood === 'statement' && !actsWithoutAbsentPerson(clause);
  const topic = keepsTopic ? findEarlierTopic(subordinates) : undefined;
  if (topic && canBeSubject(topic, clause)) return referToTopic(topic, clause);
  if (!canHavePersonalSubject(clause)) return null;
  if (describesEarlierPatient(clause)) return createPronounPhrase('siya');
  if (options.impliedSubject && canShareSubject(predicate, options.impliedSubject))
    return options.impliedSubject;
  if (isAmbiguousHumbleCondition(clause)) return null;
  const participant = inferParticipant(clause);
  return participant ? createPronounPhrase(participant) : null;
}
