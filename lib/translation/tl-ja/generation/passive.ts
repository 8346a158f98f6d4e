// When a verb that is not in the actor voice becomes a Japanese passive.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getHeadLexeme,
  getPronoun,
  hasClass,
  hasGoverningModal,
  hasQuestionWord,
  isAnimate,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import { hasDependent, hasFrontedSubject, hasPreposition, isNonVolitional } from '../clause-queries';
import { BODY_PART } from '../grammar/prepositions';
import { GOAL_VERBS, SUMMONING_VERBS } from '../grammar/verbs';
import { ESTEEMING_VERBS, HARMFUL_VERBS, TREATMENT_VERBS } from '../grammar/viewpoint-verbs';
import type { LexiconSense } from '../lexicon/store';
import { attach, deriveVerb, inflect, makeInflectable, type Inflectable } from './phrase';
import type { Roles } from './roles';
import type { VerbUse } from './verb-senses';
import { isRefusal } from './viewpoint';

/** A verb with its own を, an auxiliary or a passive ending takes no passive. */
const UNPASSIVIZABLE_VERB =
  /を|(もらう|しまう|いる|おく|できる|分かる|知る|会う|持っていく|持ってくる|忘れる|[めけ]られる|される)$/;

function canBePassive(sense: LexiconSense, roles: Roles): boolean {
  if (!isJapaneseVerb(sense) || sense.particle === 'が' || UNPASSIVIZABLE_VERB.test(sense.ja)) return false;
  return (
    sense.isTransitive === true ||
    HARMFUL_VERBS.has(sense.ja) ||
    (sense.particle === 'に' && !GOAL_VERBS.has(sense.ja) && roles.themes.length === 0)
  );
}

/** Japanese tells what an animal or a vehicle did to a person from the person's side: 犬に噛まれた. */
function isAdversative({ clause, roles }: VerbUse): boolean {
  const hasBodyPart = hasPreposition(clause, BODY_PART);
  const isPersonAffected = isAnimate(roles.undergoer) && roles.themes.length === 0 && !roles.experiencer;
  return (
    isPersonAffected &&
    (hasBodyPart ||
      hasClass(roles.actor, 'vehicle') ||
      (hasClass(roles.actor, 'animal') && hasClass(roles.undergoer, 'person')))
  );
}

/** A thing that ay makes the topic stays the topic: この本は有名な作家によって書かれました. */
function isAboutUndergoer({ clause, roles, tense }: VerbUse): boolean {
  const isTopic = hasFrontedSubject(clause);
  const hasNounAgent = hasClass(roles.actor, 'person', 'organization') && !getPronoun(roles.actor);
  return (
    isTopic &&
    hasNounAgent &&
    !isAnimate(roles.undergoer) &&
    roles.themes.length === 0 &&
    tense.isFinite &&
    !hasDependent(clause, 'complement')
  );
}

/** Harm and esteem are told from the side of a person who is closer to the speaker than the actor: 上司に叱られた. */
function isSuffered({ roles: { actor, undergoer, experiencer } }: VerbUse, sense: LexiconSense): boolean {
  if (!undergoer || experiencer || !(HARMFUL_VERBS.has(sense.ja) || ESTEEMING_VERBS.has(sense.ja)))
    return false;
  const owners = isAnimate(undergoer)
    ? listModifiers(undergoer, 'possessor').map(({ phrase }) => phrase)
    : [];
  const isSpeakersOwn = owners.some((owner) => getPronoun(owner)?.person === 1);
  const victimPerson = isSpeakersOwn ? 1 : getPronoun(undergoer)?.person;
  const actorPerson = getPronoun(actor)?.person;
  return actorPerson ? victimPerson === 1 && actorPerson === 3 : victimPerson !== undefined;
}

/** Whether the actor is unsaid only because it is obvious: the speaker asking how, or the actor of the clause before. */
function hasImpliedActor({ clause, roles, tense, context }: VerbUse): boolean {
  const isHeadless = context.antecedent !== undefined && !getHeadLexeme(context.antecedent);
  // The verb of "paraan para ayusin ito" has its own object, and says what the noun is for.
  const describesMeans = context.antecedent !== undefined && roles.undergoer !== undefined;
  const isOwnAction =
    tense.time === 'nonPast' &&
    getPronoun(roles.undergoer)?.person !== 1 &&
    !context.isFormal &&
    (context.isQuestion || isHeadless || describesMeans || hasQuestionWord(clause));
  const previous = context.precedingFrame?.subject;
  return isOwnAction || isAnimate(previous) || hasClass(previous, 'organization');
}

/** An infinitive is something to do, unless its affix says that it befalls somebody. */
function isEvent({ clause, verb, roles, tense, context }: VerbUse, sense: LexiconSense): boolean {
  // A notice warns with maaari of what may be done to its reader: 請求されることがあります.
  const isWarning =
    context.isFormal &&
    hasClass(roles.undergoer, 'person') &&
    (HARMFUL_VERBS.has(sense.ja) || TREATMENT_VERBS.has(sense.ja)) &&
    !isNegated(clause) &&
    listDependents(clause, 'modal').some(({ modal }) => modal.span.key === 'maaari');
  const isAccident = isNonVolitional(verb);
  const isAwaited = context.isPunctual === true && !roles.undergoer && SUMMONING_VERBS.has(sense.ja);
  return (
    tense.isFinite ||
    isWarning ||
    isAwaited ||
    (context.isPunctual === true && getPronoun(roles.undergoer)?.person !== undefined) ||
    (isAccident && roles.undergoer !== undefined && (hasGoverningModal(clause) || isAnimate(roles.undergoer)))
  );
}

/** The dictionary translates a few verbs from the side of their victim: いじめられる. */
export function isInherentlyPassive({ ja }: LexiconSense): boolean {
  return (
    /([めけね降]られる|される|[かまた]れる)$/.test(ja) &&
    !/(生まれる|含まれる|疲れる|分かれる|別れる)$/.test(ja)
  );
}

export function needsPassive(use: VerbUse, sense: LexiconSense): boolean {
  if (!use.roles.isActorVoice && isInherentlyPassive(sense)) return true;
  if (use.roles.isActorVoice || !isEvent(use, sense) || !canBePassive(sense, use.roles)) return false;
  return use.roles.actor
    ? isAdversative(use) || isSuffered(use, sense) || isAboutUndergoer(use)
    : !hasImpliedActor(use);
}

/** Returns the passive of `verb`, or the active verb that Japanese prefers to it: 手術を受ける, 捕まる. */
export function makePassive(verb: Inflectable, sense: LexiconSense, { clause, roles }: VerbUse): Inflectable {
  const replaceEnding = (ending: RegExp, text: string, reading: string): Inflectable => ({
    ...verb,
    text: verb.text.replace(ending, text),
    reading: verb.reading.replace(ending, reading),
  });
  if (isInherentlyPassive(sense)) return verb;
  if (isRefusal(clause, sense.ja) && hasClass(roles.undergoer, 'person'))
    return makeInflectable(attach(inflect(verb, 'te'), 'もらえる'), 'ichidan');
  if (verb.text === '捕まえる') return makeInflectable(replaceEnding(/える$/, 'る', 'る'), 'godan');
  const isPatient = hasClass(roles.undergoer, 'person') && !roles.actor && roles.themes.length === 0;
  return isPatient && TREATMENT_VERBS.has(verb.text)
    ? makeInflectable(replaceEnding(/する$/, 'を受ける', ' を うける'), 'ichidan')
    : deriveVerb(verb, 'passive');
}
