import { LINKS } from '../grammar/links';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasClass, isTransitive } from '../semantics';
import { findArgument, getMood, type Clause } from '../transfer/clause-model';
import { OBJECT, SUBJECT } from '../transfer/role-map';
import { hasFeature, isOrderMood, type Predicate } from '../tree';
import {
  deriveAbilityVerb,
  deriveActorVerb,
  deriveCausativeVerb,
  deriveObjectVerb,
  deriveRecentVerb,
  deriveStateVerb,
} from './verb-forms';

/** The cost of the wrong voice, and of a verb with another root, which may be another sense. */
const VOICE_MISMATCH_COST = 5;
const ROOT_MISMATCH_COST = 3;
const INVOLUNTARY_ORDER_COST = 10;

/** Returns the role that must take ang: the gap of a relative clause or a question, or a passive's patient. */
function findRequiredPivot(clause: Clause): string | null {
  const gap = clause.arguments.find((argument) => argument.isGap);
  if (gap) return gap.role;
  if (!hasFeature(clause.predicate, 'passive')) return null;
  return favoursRecipient(clause) ? 'に' : OBJECT;
}

/** Tagalog makes a known undergoer the ang phrase, and keeps the actor voice for an indefinite one. */
function suitsArguments({ verb }: Lexeme, clause: Clause): boolean {
  const pivot = verb?.pivot ?? null;
  const { options, predicate, lexemes } = clause;
  if (options.form === 'gerund') return pivot === null;
  const object = findArgument(clause, pivot ?? OBJECT);
  const isOrder = isOrderMood(getMood(clause));
  // A verb that the tables list in its object voice first sounds odd in the actor voice.
  const favoursObjectVoice = lexemes[0].isCurated === true && lexemes[0].verb?.pivot === OBJECT;
  // "Tutulong ako" needs no object, where "tutulungan ko" does.
  if (!object && !isOrder && hasFlag(lexemes[0], 'speaker')) return pivot === null;
  if (!object)
    return (pivot === OBJECT) === (favoursObjectVoice || (isOrder && !hasFlag(lexemes[0], 'personal')));
  const { nounPhrase, isTopic } = object;
  const { semanticClass = '' } = nounPhrase.head;
  const isAgentless =
    !findArgument(clause, SUBJECT) && options.form !== 'infinitive' && predicate.layers.length === 1;
  // お酒は飲みますか is about a kind of thing, not a known one.
  const isKind = ['food', 'drink'].includes(semanticClass) && !isOrder && !clause.context.isPast;
  const isKnown =
    nounPhrase.isDefinite ||
    (isTopic && !isKind && !hasFeature(predicate, 'potential')) ||
    ['person', 'animal'].includes(semanticClass);
  if (hasFlag(nounPhrase.head, 'negative') || hasFlag(nounPhrase.head, 'indefinite')) return pivot === null;
  const isHandled = isOrder && !['food', 'drink'].includes(semanticClass);
  return (isKnown || isAgentless || isHandled || favoursObjectVoice) === (pivot !== null);
}

/** The person who gets an indefinite thing takes ang: "Binigyan ako ng sweater". */
function favoursRecipient(clause: Clause): boolean {
  const recipient = findArgument(clause, 'に')?.nounPhrase;
  const object = findArgument(clause, OBJECT);
  const hasRecipientVoice = clause.lexemes.some(({ verb }) => verb?.pivot === 'に');
  if (!hasRecipientVoice || !recipient || recipient.isQuestion || !hasClass(recipient.head, 'person'))
    return false;
  const isKnownObject = object !== undefined && (object.isTopic || object.nounPhrase.isDefinite);
  return !isKnownObject && clause.options.form !== 'gerund' && !hasFeature(clause.predicate, 'causative');
}

function findFavouredPivot(clause: Clause): string | null {
  // Only an actor verb has the recently completed form.
  if (hasFeature(clause.predicate, 'recent')) return SUBJECT;
  return favoursRecipient(clause) ? 'に' : null;
}

function selectListedVerb(clause: Clause, requiredPivot: string | null): Lexeme {
  const [first] = clause.lexemes;
  const getCost = (lexeme: Lexeme, rank: number): number => {
    const pivot = lexeme.verb?.pivot ?? SUBJECT;
    const isSuitable = requiredPivot ? pivot === requiredPivot : suitsArguments(lexeme, clause);
    const isOtherRoot = lexeme.verb?.root !== first.verb?.root && !lexeme.isCurated;
    // An order needs a deliberate verb: makinig, not marinig.
    const isInvoluntaryOrder =
      getMood(clause) !== 'statement' && lexeme.verb?.affixClass === 'ma' && pivot !== SUBJECT;
    const lacksPivot =
      pivot !== SUBJECT && pivot !== OBJECT && (findArgument(clause, pivot)?.nounPhrase.isQuestion ?? true);
    return (
      rank +
      Number(!isSuitable) * VOICE_MISMATCH_COST +
      Number(isOtherRoot) * ROOT_MISMATCH_COST +
      Number(lacksPivot) * VOICE_MISMATCH_COST +
      Number(isInvoluntaryOrder) * INVOLUNTARY_ORDER_COST
    );
  };
  const candidates = clause.lexemes
    .filter((lexeme) => lexeme.verb)
    .map((lexeme, rank) => ({ lexeme, cost: getCost(lexeme, rank) }));
  return candidates.sort((left, right) => left.cost - right.cost)[0]?.lexeme ?? first;
}

/** The ability form also tells an accident (割ってしまった, nabasag) and an experience (行ったことがある, nakapunta). */
function takesAbilityForm(verb: Lexeme, predicate: Predicate): boolean {
  const canBeAccidental = Boolean(verb.verb?.pivot) || verb.tl === 'matulog';
  if (hasFeature(predicate, 'unintended') && predicate.layers[0].isPast && canBeAccidental) return true;
  const isDeliberate = !['ma', 'magka'].includes(verb.verb?.affixClass ?? '') && !hasFlag(verb, 'impersonal');
  return hasFeature(predicate, 'experiential') && isDeliberate && !verb.tl.includes(' ');
}

/** Chooses among the verbs of one sense, and derives the voice or the form that none of them has. */
export function selectVerb(clause: Clause): Lexeme {
  const { features } = clause.predicate;
  const requiredPivot = findRequiredPivot(clause);
  let verb = selectListedVerb(clause, requiredPivot ?? findFavouredPivot(clause));
  const object = findArgument(clause, OBJECT);
  // A person is known with kilala, and a fact with alam.
  if (verb.tl === 'alam' && object && hasClass(object.nounPhrase.head, 'person'))
    verb = { ...verb, tl: 'kilala' };
  // 開けたまま is a state: "habang nakabukas".
  const [{ isPast, isNegative }] = clause.predicate.layers;
  const isState =
    clause.phrase.link === LINKS.simultaneity ||
    (features.includes('unchanged') && !isTransitive(clause.lexemes));
  if (isState && isPast && !isNegative) return deriveStateVerb(verb, isTransitive(clause.lexemes));
  if (features.includes('causative')) verb = deriveCausativeVerb(verb, isTransitive(clause.lexemes));
  if (requiredPivot === OBJECT && !hasFlag(verb, 'impersonal')) verb = deriveObjectVerb(verb);
  if (requiredPivot === SUBJECT) verb = deriveActorVerb(verb);
  if (features.includes('recent') && !requiredPivot && clause.predicate.layers.length === 1)
    return deriveRecentVerb(verb);
  return takesAbilityForm(verb, clause.predicate) ? deriveAbilityVerb(verb) : verb;
}
