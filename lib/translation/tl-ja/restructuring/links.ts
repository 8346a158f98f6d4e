// Subordinate clauses whose Japanese ending depends on the main clause.
import {
  addDependents,
  createPronounPhrase,
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasGoverningModal,
  hasQuestionWord,
  isAnimate,
  isInfinitiveClause,
  listArguments,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Modifier } from '../analysis/tree';
import {
  findSubordinate,
  getActorCase,
  getActorPronoun,
  getPredicateWord,
  hasDependent,
  isProhibited,
} from '../clause-queries';
import {
  EVEN_IF,
  IN_ORDER_TO,
  ON_DOING,
  RESULT,
  WHEN,
  WHENEVER,
  type Conjunction,
} from '../grammar/conjunctions';
import { createTable, type Notation } from '../grammar/table';
import { MOTION_VERBS } from '../grammar/verb-complements';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import { isPotentive } from '../lexicon/senses';
import {
  PLAIN_NEGATOR,
  removeDependents,
  replaceDependent,
  replaceVerb,
  shareActor,
  type Rewrite,
} from './editing';

/** Its verb is no infinitive, so that ma- and maka- mean "can". */
export const SO_THAT_ONE_CAN: Conjunction = { form: 'nonPast', suffix: 'よう に' };
/** The predicates that measure something against a purpose, with what replaces ために. */
const PURPOSE_SUFFIXES = createTable<Notation>({
  'かかる|十分|足りる|便利': 'の に',
  '手遅れ|遅い|早い|足りない': 'に は',
});
const ALTHOUGH: Conjunction = { form: 'explanatory', suffix: 'のに 、' };

function isCompleted(clause: Clause): boolean {
  const verb = getVerb(clause);
  return verb !== undefined && getAspect(verb) === 'completed';
}

/** Whether the clause says what always follows, rather than what somebody will or should do. */
function isGeneralResult(clause: Clause): boolean {
  const verb = getVerb(clause);
  if (hasGoverningModal(clause)) return false;
  if (!verb) return clause.predicate.type === 'adjective';
  const aspect = getAspect(verb);
  const isAutomatic = verb.entry.voice === 'actor' && hasClass(getSubject(clause), 'thing');
  return (
    aspect === 'ongoing' ||
    (aspect === 'future' && (isAutomatic || INVOLUNTARY_VERBS.has(verb.entry.senses[0].ja)))
  );
}

function isImmediate(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key.endsWith('agad'));
}

/** What always follows, or followed at once, takes と: 氷が溶けると、水になります. */
export const linkResult: Rewrite = (clause) => {
  const cause = listDependents(clause, 'subordinate').find(
    ({ conjunction }) =>
      (conjunction === WHENEVER && isGeneralResult(clause)) ||
      (conjunction === ON_DOING && isCompleted(clause)) ||
      (conjunction === WHEN && isImmediate(clause) && !isNegated(clause)),
  );
  if (!cause || !getVerb(cause.clause) || hasDependent(cause.clause, 'modal')) return undefined;
  const conjunction = { ...RESULT, takesInfinitive: true, isPunctual: true };
  return replaceDependent(clause, cause, { ...cause, conjunction });
};

/** A purpose is an errand (助けに行く), an act of the same actor (ために), or an outcome (ように). */
export const linkPurpose: Rewrite = (clause) => {
  const purpose = findSubordinate(clause, IN_ORDER_TO);
  const verb = purpose && getVerb(purpose.clause);
  if (!verb || isNegated(purpose.clause)) return undefined;
  const subject = getSubject(purpose.clause);
  const isActorVoice = verb.entry.voice === 'actor';
  const isVisit = verb.entry.tl === 'makita' && hasClass(subject, 'person');
  // In "Umuwi ako para maalagaan ang anak ko", the unsaid agent is the subject.
  const isOwnAction = isVisit || (getActorPronoun(clause) !== undefined && !getPronoun(subject));
  const suffix = PURPOSE_SUFFIXES.get(getPredicateWord(clause));
  if (suffix)
    return replaceDependent(clause, purpose, {
      ...purpose,
      conjunction: { form: 'nonPast', suffix, takesInfinitive: true },
    });
  const [actor] = listArguments(purpose.clause, getActorCase(verb));
  const hasOtherActor = actor !== undefined && getPronoun(actor.phrase) !== getActorPronoun(clause);
  if (isPotentive(verb.entry) && hasOtherActor)
    return replaceDependent(clause, purpose, { ...purpose, conjunction: SO_THAT_ONE_CAN });
  const isOutcome =
    subject !== undefined &&
    (isActorVoice
      ? !getPronoun(subject)?.person || getPronoun(subject)?.person === 2
      : isPotentive(verb.entry) && isAnimate(subject) && !isOwnAction);
  if (isOutcome)
    return replaceDependent(clause, purpose, {
      ...purpose,
      conjunction: { ...IN_ORDER_TO, suffix: 'よう に', formal: { form: 'nonPast', suffix: 'よう に 、' } },
    });
  const hasOwnActor = isActorVoice ? subject !== undefined : listArguments(purpose.clause, 'ng').length > 0;
  if (hasOwnActor || !isInfinitiveClause(purpose.clause)) return undefined;
  const isErrand =
    MOTION_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '') &&
    (isVisit || (!isPotentive(verb.entry) && !INVOLUNTARY_VERBS.has(verb.entry.senses[0].ja))) &&
    purpose.clause.dependents.length <= 1;
  if (isErrand) return replaceDependent(clause, purpose, { type: 'complement', clause: purpose.clause });
  const mainActor = getActorPronoun(clause);
  const action =
    mainActor && isOwnAction ? shareActor(purpose.clause, createPronounPhrase(mainActor)) : purpose.clause;
  // Without `isPunctual`, the verb is not taken for an event that befalls its object.
  return replaceDependent(clause, purpose, {
    ...purpose,
    conjunction: { ...IN_ORDER_TO, isPunctual: isActorVoice },
    clause: action,
  });
};

/** "Masyadong mabigat para buhatin" denies the second verb: 重すぎて、持ち上げられません. */
export const linkExcess: Rewrite = (clause) => {
  const purpose = findSubordinate(clause, IN_ORDER_TO);
  const verb = purpose && getVerb(purpose.clause);
  const isExcessive = listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key === 'masyado');
  if (!verb || !isExcessive || clause.predicate.type !== 'adjective') return undefined;
  if (isNegated(clause) || isNegated(purpose.clause) || hasDependent(clause, 'coordinate')) return undefined;
  const inability = addDependents(
    { ...purpose.clause, predicate: { type: 'verb', lexeme: { ...verb, steps: ['ability', 'future'] } } },
    PLAIN_NEGATOR,
  );
  return replaceDependent(clause, purpose, {
    type: 'coordinate',
    conjunction: { form: 'te', suffix: '、' },
    clause: inability,
  });
};

/** In "Wala akong oras para magluto", the purpose describes the noun: 料理する時間. */
export const attachPurposeToNoun: Rewrite = (clause) => {
  const { predicate } = clause;
  const purpose = findSubordinate(clause, IN_ORDER_TO);
  if (!purpose || purpose.isFronted || !isInfinitiveClause(purpose.clause)) return undefined;
  if ((predicate.type !== 'existential' && predicate.type !== 'nominal') || !predicate.phrase)
    return undefined;
  const isMeans = hasClass(predicate.phrase, 'time', 'money', 'abstract', 'place');
  if (!isMeans || predicate.phrase.head.type !== 'word') return undefined;
  const verb = getVerb(purpose.clause);
  if (!verb) return undefined;
  const action = replaceVerb(purpose.clause, { ...verb, steps: ['future'] });
  const modifiers: Modifier[] = [...predicate.phrase.modifiers, { type: 'relative', clause: action }];
  return {
    ...removeDependents(clause, purpose),
    predicate: { ...predicate, phrase: { ...predicate.phrase, modifiers } },
  };
};

/** Whether the clause reports something done. An -um- verb without a subject, or with ka or tayo, is a command. */
export function isPastEvent(clause: Clause): boolean {
  const verb = getVerb(clause);
  const actor = getActorPronoun(clause);
  const isCommand = !getSubject(clause) || actor?.person === 2 || actor?.isInclusive;
  return isCompleted(clause) || (verb !== undefined && getAspect(verb) === 'unmarked' && !isCommand);
}

/** kahit concedes a fact (のに) rather than a possibility (ても) when either clause is past. */
export const linkConcession: Rewrite = (clause) => {
  const concession = findSubordinate(clause, EVEN_IF);
  if (!concession || hasDependent(clause, 'modal') || isProhibited(clause)) return undefined;
  const inner = concession.clause;
  // "Kahit sino" and "kahit A o B" leave the choice open.
  if (
    hasQuestionWord(inner) ||
    hasDependent(inner, 'coordinate') ||
    /^(nominal|oblique)$/.test(inner.predicate.type)
  )
    return undefined;
  const verb = getVerb(clause);
  const isPresent = !verb || getAspect(verb) === 'ongoing' || getAspect(verb) === 'stative';
  const isFact = isPastEvent(clause) || (isPresent && isCompleted(inner));
  return isFact ? replaceDependent(clause, concession, { ...concession, conjunction: ALTHOUGH }) : undefined;
};

/** "Kahit gaano kahirap" asks nothing: どんなに難しくても. */
export const readGaanoAsHowever: Rewrite = (clause) => {
  const concession = findSubordinate(clause, EVEN_IF);
  const degree =
    concession &&
    listDependents(concession.clause, 'adverb').find(({ adverb }) => adverb.span.key === 'gaano');
  if (!concession || !degree) return undefined;
  const however = { ...degree, adverb: { ...degree.adverb, rule: { ja: 'どんなに' } } };
  return replaceDependent(clause, concession, {
    ...concession,
    clause: replaceDependent(concession.clause, degree, however),
  });
};
