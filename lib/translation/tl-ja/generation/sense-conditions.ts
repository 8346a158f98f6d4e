// The conditions under which a Japanese verb is replaced by another.
import {
  getAspect,
  getHeadLexeme,
  getPerson,
  getPronoun,
  hasClass,
  hasGoverningModal,
  hasQuestionWord,
  isAnimate,
  isCopular,
  isInfinitiveClause,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { NounPhrase } from '../analysis/tree';
import { hasDependent, hasLongDuration, isProhibited } from '../clause-queries';
import { SA } from '../grammar/prepositions';
import { isPupil } from '../restructuring/attendance';
import { isTask } from './assistance';
import type { VerbUse } from './verb-senses';

export function isForSpeaker({ clause, roles }: VerbUse): boolean {
  const recipients = [roles.undergoer, ...listDependents(clause, 'oblique').map(({ phrase }) => phrase)];
  return recipients.some((phrase) => getPronoun(phrase)?.person === 1);
}

export function isRequestForSpeaker(use: VerbUse): boolean {
  return use.tense.mood === 'request' && isForSpeaker(use);
}

export function isDeliberate({ clause, tense }: VerbUse): boolean {
  return hasGoverningModal(clause) || tense.mood !== 'statement';
}

export function isAttentive(use: VerbUse): boolean {
  const isEvent = use.tense.time === 'past' || use.tense.time === 'recent' || use.context.isPunctual === true;
  return isDeliberate(use) || (isEvent && use.roles.actor !== undefined && !isNegated(use.clause));
}

export function isMeeting({ clause, verb, roles, context }: VerbUse): boolean {
  const isPlanned = hasGoverningModal(clause) || getAspect(verb) === 'future' || hasLongDuration(clause);
  const isAwaited =
    context.isInfinitive === true && !context.isPunctual && getHeadLexeme(roles.undergoer) === undefined;
  return (isAwaited || (isPlanned && roles.actor !== undefined)) && hasClass(roles.undergoer, 'person');
}

function listPlaces({ clause }: VerbUse): NounPhrase[] {
  return listDependents(clause, 'oblique')
    .filter(({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'))
    .map(({ phrase }) => phrase);
}

/** Whether the destination is here, or the speaker's own place when somebody else goes there. */
export function isTowardSpeaker(use: VerbUse): boolean {
  const isVisitor = getPronoun(use.roles.actor)?.person !== 1;
  return listPlaces(use).some((place) => {
    const owners = [place, ...listModifiers(place, 'possessor').map(({ phrase }) => phrase)];
    const isSpeakerPlace = !isAnimate(place) || getPronoun(place) !== undefined;
    return (
      getPronoun(place)?.ja === 'ここ' ||
      (isVisitor && isSpeakerPlace && owners.some((owner) => getPronoun(owner)?.person === 1))
    );
  });
}

export function isTakenElsewhere(use: VerbUse): boolean {
  const isCarriedBySpeaker = getPronoun(use.roles.actor)?.person === 1;
  return isCarriedBySpeaker && listPlaces(use).length > 0 && !isTowardSpeaker(use);
}

export function hasComplement({ clause }: VerbUse): boolean {
  return hasDependent(clause, 'complement');
}

/** gawin with an adjective or an unmarked noun makes its object so: きれいにする. */
export function isCausation({ clause, verb }: VerbUse): boolean {
  const hasAdjective = listDependents(clause, 'complement').some(
    (each) => each.clause.predicate.type === 'adjective',
  );
  return isCopular(verb) && (hasAdjective || listArguments(clause, 'bare').length > 0);
}

/** "Pinapupunta ka ng guro" passes on what the teacher asks, and has not happened yet. */
export function isSummons({ clause, verb, roles }: VerbUse): boolean {
  if (isNegated(clause)) return false;
  const person = getPronoun(roles.undergoer)?.person;
  return getAspect(verb) === 'ongoing' && roles.actor !== undefined && (person === 1 || person === 2);
}

/** Japanese has an adjective for what the speaker feels or the listener is asked, and a verb for what others show. */
export function isOwnFeeling(use: VerbUse): boolean {
  const person = getPronoun(use.roles.actor)?.person;
  return (
    person === (use.context.isQuestion ? 2 : 1) &&
    !isDeliberate(use) &&
    !hasComplement(use) &&
    getAspect(use.verb) !== 'future'
  );
}

export function isRetained({ clause, verb, context }: VerbUse): boolean {
  return getAspect(verb) === 'ongoing' && (context.isQuestion || clause.enclitics.includes('pa'));
}

export function isManufacture(use: VerbUse): boolean {
  const { actor, undergoer } = use.roles;
  const isOrigin = !actor && use.tense.time === 'past' && getPronoun(undergoer) && listPlaces(use).length > 0;
  return Boolean(isOrigin) && !use.context.isFormal;
}

export function hasIndefiniteObject({ roles }: VerbUse): boolean {
  return roles.themes.some(({ head }) => head.type === 'grammatical');
}

export function isCaughtFromPerson(use: VerbUse): boolean {
  return use.roles.isActorVoice && listPlaces(use).some(isAnimate);
}

export function isPassedOn({ roles }: VerbUse): boolean {
  return isAnimate(roles.actor) && isAnimate(roles.undergoer);
}

/** A ng phrase of place is what is left: lumabas ng bahay. */
export function hasPlaceObject({ roles }: VerbUse): boolean {
  return roles.themes.some((theme) => hasClass(theme, 'place', 'organization'));
}

export function isFoundOut({ verb, roles, context }: VerbUse): boolean {
  return (
    getAspect(verb) !== 'stative' &&
    context.isPunctual === true &&
    !roles.undergoer &&
    getPronoun(roles.actor)?.person !== 3
  );
}

export function isReported({ roles, tense, context }: VerbUse): boolean {
  return context.isFormal && tense.time === 'past' && roles.actor !== undefined && !getPronoun(roles.actor);
}

/** "Hindi ko alam kung…" leaves a question open, where "hindi niya alam na…" is ignorance of a fact. */
export function isUncertainty({ clause, verb, roles }: VerbUse): boolean {
  const deniesFact = listDependents(clause, 'complement').some(
    (each) => !hasQuestionWord(each.clause) && !isInfinitiveClause(each.clause),
  );
  return getAspect(verb) === 'stative' && isNegated(clause) && !roles.undergoer && !deniesFact;
}

export function isMislaid({ verb, roles }: VerbUse): boolean {
  return (
    verb.span.key.startsWith('naiwa') &&
    isAnimate(roles.actor) &&
    roles.undergoer !== undefined &&
    !isAnimate(roles.undergoer)
  );
}

/** "Hinihiling namin na…" makes the request as it is said. */
export function isOwnRequest(use: VerbUse): boolean {
  return getPronoun(use.roles.actor)?.person === 1 && use.tense.time !== 'past' && hasComplement(use);
}

/** A request that names a recipient asks for something to be passed on. */
export function isRelayRequest(use: VerbUse): boolean {
  return (
    use.tense.mood === 'request' &&
    !isNegated(use.clause) &&
    listPlaces(use).some((phrase) => hasClass(phrase, 'person', 'organization'))
  );
}

export function isUnrecalled({ clause, verb }: VerbUse): boolean {
  return isNegated(clause) && verb.span.key === 'matandaan';
}

export function hasRequestPrefix({ verb }: VerbUse): boolean {
  return verb.steps.includes('request');
}

export function isBankTransfer(use: VerbUse): boolean {
  const isAccount = (phrase: NounPhrase): boolean =>
    getHeadLexeme(phrase)?.entry.senses[0].ja.endsWith('口座') ?? false;
  return !use.roles.isActorVoice && listPlaces(use).some(isAccount);
}

/** "Hindi mabubuhay" denies that living is possible. */
export function isDeniedFuture({ clause, verb }: VerbUse): boolean {
  return isNegated(clause) && getAspect(verb) === 'future';
}

export function hasAgentAndObject({ roles }: VerbUse): boolean {
  return isAnimate(roles.actor) && roles.undergoer !== undefined && !hasClass(roles.undergoer, 'event');
}

/** Help with a chore is 手伝う, where 助ける would be a rescue. */
export function namesTask({ clause }: VerbUse): boolean {
  return listDependents(clause, 'oblique').some(isTask);
}

/** "Puwede ko bang malaman…?" asks the listener to say it. */
export function asksToBeTold({ clause, roles, context }: VerbUse): boolean {
  const asksPermission = listDependents(clause, 'modal').some(({ modal }) => modal.rule.request);
  return (
    context.isQuestion &&
    asksPermission &&
    !hasQuestionWord(clause) &&
    (getPronoun(roles.actor)?.person ?? 1) === 1
  );
}

/** "Tumawag ka pagdating mo" is about getting there, not about coming to the speaker. */
export function isOwnArrival(use: VerbUse): boolean {
  const isParticipant = getPerson(use.roles.actor) !== 3;
  return (
    isParticipant &&
    use.verb.span.key.startsWith('pag') &&
    use.context.isPunctual === true &&
    !isTowardSpeaker(use)
  );
}

export function playsGame({ roles }: VerbUse): boolean {
  return roles.themes.some((theme) => hasClass(theme, 'event'));
}

export function hasFiniteComplement({ clause }: VerbUse): boolean {
  return listDependents(clause, 'complement').some((each) => !isInfinitiveClause(each.clause));
}

export function listensToPerson(use: VerbUse): boolean {
  return (
    use.verb.entry.tl === 'makinig' &&
    use.roles.themes.length === 0 &&
    listPlaces(use).some((phrase) => hasClass(phrase, 'person'))
  );
}

/** One enrols in an insurance or a pension as a member, and not as a pupil. */
export function joinsScheme(use: VerbUse): boolean {
  return [...listPlaces(use), ...use.roles.themes].some((phrase) =>
    /保険|年金|組合/.test(getHeadLexeme(phrase)?.entry.senses[0].ja ?? ''),
  );
}

/** A request to padalhan a child asks that the child carry the thing, unless it is money. */
export function isCarriedByChild({ verb, roles, tense }: VerbUse): boolean {
  return (
    verb.entry.tl === 'padalhan' &&
    tense.mood === 'request' &&
    isPupil(roles.undergoer) &&
    !roles.themes.some((theme) => getHeadLexeme(theme)?.entry.tl === 'pera')
  );
}

export function forbidsTouching({ clause, verb }: VerbUse): boolean {
  return verb.entry.tl === 'hawakan' && isProhibited(clause);
}
