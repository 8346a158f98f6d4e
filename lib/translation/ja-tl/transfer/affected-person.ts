import type { NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, isAnimate, isTransitive, takesRecipient } from '../semantics';
import { hasFeature, hasModal, hasNegation, isOrderMood } from '../tree';
import { findArgument, getMood, type Clause } from './clause-model';
import { BENEFICIARY, OBJECT, SUBJECT, WISHER } from './role-map';
import { findWisher } from './wisher';

const ESCORT_VERB = /^(sumundo|sunduin|isama|magsama|ihatid|maghatid)$/;

export interface AffectedPerson {
  role: string;
  nounPhrase: NounPhrase;
}

/** A statement is about the speaker and a question about the listener, unless the main clause names someone. */
function getExperiencer({ options, context, predicate }: Clause): NounPhrase {
  const { impliedSubject } = options;
  if (impliedSubject?.pronoun?.possessive) return impliedSubject;
  const isAsked = predicate.isQuestion && predicate.layers.length === 1;
  const isAdvised = !predicate.isQuestion && hasModal(predicate, MODALS.recommendation, MODALS.advice);
  return createPronounPhrase(isAsked || isAdvised ? context.listener : 'ako');
}

function isDirectedAtPerson({ lexemes: [lexeme] }: Clause): boolean {
  return hasFlag(lexeme, 'speaker') || hasFlag(lexeme, 'interpersonal');
}

/** 夫に殴られた, 叱られた and 休むように言われた happen to someone, where 中止された happens to something. */
function isPersonalPassive(clause: Clause, agent: NounPhrase | undefined): boolean {
  const { lexemes, context } = clause;
  if (context.isImpersonal || context.mayDescribeListener || clause.predicate.isAgentless) return false;
  if (agent) return isAnimate(agent.head) || hasClass(agent.head, 'vehicle');
  const isTold = hasFlag(lexemes[0], 'speech') && context.isPast && !findArgument(clause, OBJECT)?.isTopic;
  return isTold || (hasFlag(lexemes[0], 'interpersonal') && !context.isOfficial);
}

/** The request concerns the daughter in 娘が熱を出したので迎えに来て, and a patient in せきが続いたら連れて行って. */
function mayConcernThirdPerson({ context, lexemes, subordinates }: Clause): boolean {
  const isCareInstruction = context.isMedical && subordinates.length > 0 && ESCORT_VERB.test(lexemes[0].tl);
  return !takesRecipient(lexemes) && (context.hasThirdPerson || isCareInstruction);
}

function inferFavouredPerson(clause: Clause, agent: NounPhrase | undefined): NounPhrase | null {
  const { predicate, context } = clause;
  if (context.isImpersonal) return null;
  if (agent?.head.tl === 'ako' || agent?.head.tl === 'kami') {
    const isOffer =
      (hasFeature(predicate, 'favourOffered', 'humble') && !hasModal(predicate, MODALS.permission)) ||
      (predicate.isQuestion &&
        (predicate.mood === 'hortative' || hasModal(predicate, MODALS.wishOfOther, MODALS.advice)) &&
        hasFlag(clause.lexemes[0], 'speaker'));
    return isOffer && isDirectedAtPerson(clause) ? createPronounPhrase(context.listener) : null;
  }
  // The speaker never receives the favour of 電話してあげて.
  if (hasFeature(predicate, 'favourOffered')) return null;
  if (hasFeature(predicate, 'favourReceived')) return getExperiencer(clause);
  if (hasFeature(predicate, 'favourGiven')) return createPronounPhrase('ako');
  const isAsked = isOrderMood(getMood(clause)) || hasModal(predicate, MODALS.thanks, MODALS.wishOfOther);
  const concernsSpeaker = hasFlag(clause.lexemes[0], 'speaker') && clause.options.position === 'main';
  const isForSpeaker = isAsked && concernsSpeaker && !context.isOfficial && !mayConcernThirdPerson(clause);
  return isForSpeaker ? createPronounPhrase('ako') : null;
}

/** 父は兄に手伝ってほしい is not about helping the speaker. */
function hasOtherWisher(clause: Clause): boolean {
  const wisher = findWisher(clause);
  return hasModal(clause.predicate, MODALS.wishOfOther) && wisher !== undefined && wisher.text !== 'ako';
}

function findRecipientRole(clause: Clause): string | null {
  return findArgument(clause, 'に') || findArgument(clause, 'まで') ? null : 'に';
}

function findPassiveRole(clause: Clause): string | null {
  const object = findArgument(clause, OBJECT);
  // Whoever is told or given something is its recipient, where 手紙が送られた names no one.
  if (object?.marker?.particle === 'が' || object?.isTopic) return null;
  if (hasFlag(clause.lexemes[0], 'speech') || (object && takesRecipient(clause.lexemes)))
    return findRecipientRole(clause);
  return object ? null : OBJECT;
}

function findFavouredRole(clause: Clause): string | null {
  const { predicate, lexemes } = clause;
  const object = findArgument(clause, OBJECT);
  // The one who is let do something: 帰らせてくれない.
  if (hasFeature(predicate, 'causative'))
    return isTransitive(lexemes) ? findRecipientRole(clause) : object ? null : OBJECT;
  if (takesRecipient(lexemes) || hasFlag(lexemes[0], 'speech')) return findRecipientRole(clause);
  if (!object) return isDirectedAtPerson(clause) ? OBJECT : null;
  const isService =
    hasFeature(predicate, 'favourGiven', 'favourReceived') &&
    findArgument(clause, SUBJECT) !== undefined &&
    !hasNegation(predicate) &&
    !findArgument(clause, 'に') &&
    !object.nounPhrase.isDefinite &&
    !isAnimate(object.nounPhrase.head);
  return isService ? BENEFICIARY : null;
}

/** Returns whom 手伝ってください, 貸してくれた or 殴られた concerns, which Japanese leaves unsaid. */
export function inferAffectedPerson(clause: Clause, agent: NounPhrase | undefined): AffectedPerson | null {
  const isPassive = hasFeature(clause.predicate, 'passive');
  const patient = isPassive && isPersonalPassive(clause, agent) ? getExperiencer(clause) : null;
  const nounPhrase = isPassive ? patient : inferFavouredPerson(clause, agent);
  const isNamed = [
    agent,
    ...clause.arguments.filter(({ role }) => role !== WISHER).map((argument) => argument.nounPhrase),
  ].some((named) => named?.head.tl === nounPhrase?.head.tl);
  if (!nounPhrase || isNamed || hasOtherWisher(clause)) return null;
  const role = isPassive ? findPassiveRole(clause) : findFavouredRole(clause);
  return role ? { role, nounPhrase } : null;
}
