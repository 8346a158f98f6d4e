// Who does what to whom, from the verb's voice and the case of each phrase.
import { getAspect, getPronoun, getSubject, hasClass, isAnimate, listArguments } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, NounPhrase } from '../analysis/tree';
import { EVERYTHING } from '../grammar/nouns';
import { TRANSITIVE_COUNTERPARTS } from '../grammar/transitive-verbs';
import { CHARGING_ROOTS } from '../grammar/verbs';

export interface Roles {
  actor?: NounPhrase;
  /** The ang phrase of a verb in another voice than the actor's. */
  undergoer?: NounPhrase;
  /** The ng phrases that are not the actor. */
  themes: NounPhrase[];
  /** Who wants or needs the action, when that is not its actor. */
  experiencer?: NounPhrase;
  isActorVoice: boolean;
}

function isPersonalPronoun(phrase: NounPhrase): boolean {
  return getPronoun(phrase)?.person !== undefined;
}

function isEverything({ head }: NounPhrase): boolean {
  return head.type === 'grammatical' && head.noun.rule === EVERYTHING;
}

/** The recent past marks its actor with ng: kakaalis lang ng tren. */
function isRecentActor(phrase: NounPhrase): boolean {
  return isAnimate(phrase) || hasClass(phrase, 'vehicle', 'event');
}

/** Returns the ng phrase that is the actor of a verb in another voice. */
function findAgent(
  verb: Lexeme,
  phrases: readonly NounPhrase[],
  undergoer: NounPhrase | undefined,
): NounPhrase | undefined {
  const agent =
    phrases.find(isPersonalPronoun) ??
    phrases.find(isAnimate) ??
    (isAnimate(undergoer) ? undefined : phrases.find(isEverything));
  if (agent || phrases.length > 1) return agent ?? phrases[0];
  if (phrases[0]?.head.type === 'amount' && phrases[0].head.unit) return undefined;
  if (verb.steps.includes('request') || (getAspect(verb) === 'infinitive' && !undergoer)) return undefined;
  // In "inakusahan siya ng pandaraya" the ng phrase is the charge.
  if (CHARGING_ROOTS.has(verb.entry.root ?? '') && hasClass(phrases[0], 'abstract', 'event'))
    return undefined;
  // In "binigyan ako ng gamot" the ng phrase is what is given.
  const takesTheme =
    verb.entry.voice !== 'object' || (isAnimate(undergoer) && verb.entry.senses[0].particle === 'に');
  const [phrase] = phrases;
  const isInstitution =
    phrase?.head.type === 'word' && phrase.head.lexeme.entry.semanticClass === 'organization';
  return takesTheme && !isInstitution && (isAnimate(undergoer) || verb.entry.senses[0].particle === 'に')
    ? undefined
    : phrase;
}

/** Whether Japanese makes the undergoer its subject: inuubo ako is 咳をする, binu-bully siya is いじめられる. */
function isExperienced(verb: Lexeme): boolean {
  const { ja } = verb.entry.senses[0];
  const isImpersonal = ja.includes('が') && !ja.endsWith('がる');
  return getAspect(verb) !== 'infinitive' && (isImpersonal || /咳|風邪|出血|([めけ]られる|される)$/.test(ja));
}

export function assignRoles(clause: Clause, verb: Lexeme): Roles {
  const ngArguments = listArguments(clause, 'ng');
  const experiencer = ngArguments.find((argument) => argument.isExperiencer)?.phrase;
  const phrases = ngArguments
    .filter((argument) => !argument.isExperiencer)
    .map((argument) => argument.phrase);
  const subject = getSubject(clause);
  // "Nawala ng bata ang susi" names who caused the accident.
  const hasPersonalCause =
    TRANSITIVE_COUNTERPARTS.has(verb.entry.senses[0].ja) &&
    !isAnimate(subject) &&
    phrases.some((phrase) => hasClass(phrase, 'person'));
  // A personal ng pronoun is never an object, so the verb has an agent whatever voice the dictionary gives.
  const isActorVoice =
    verb.entry.voice === 'actor'
      ? !(subject && (phrases.some(isPersonalPronoun) || hasPersonalCause))
      : ngArguments.length === 0 && isAnimate(subject) && isExperienced(verb);
  const ownActor = isActorVoice
    ? (subject ?? phrases.find(getAspect(verb) === 'recent' ? isRecentActor : isPersonalPronoun))
    : findAgent(verb, phrases, subject);
  const isOwnActorDistinct =
    ownActor &&
    experiencer &&
    (getPronoun(ownActor) === undefined || getPronoun(ownActor) !== getPronoun(experiencer));
  return {
    actor: ownActor ?? experiencer,
    undergoer: isActorVoice ? undefined : subject,
    themes: phrases.filter((phrase) => phrase !== ownActor),
    experiencer: isOwnActorDistinct ? experiencer : undefined,
    isActorVoice,
  };
}
