// Phrases that belong to another verb or noun than the one that they follow.
import {
  addDependents,
  getAspect,
  getHeadLexeme,
  getPerson,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Dependent, NounPhrase } from '../analysis/tree';
import { getActorCase, getPredicateWord, hasDependent, isProhibited, isWhat } from '../clause-queries';
import { SA, type Preposition } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { COMMANDING_VERBS, OBJECT_SHARING_VERBS } from '../grammar/verb-complements';
import {
  CHANGE_VERBS,
  GOAL_VERBS,
  HUMAN_EVENT_VERBS,
  PERCEPTION_VERBS,
  SOURCE_VERBS,
} from '../grammar/verbs';
import {
  createArgument,
  removeDependents,
  removeModifier,
  replaceDependent,
  withoutSubject,
  type Rewrite,
} from './editing';

const WITHIN_GROUP: Preposition = { cases: ['sa'], adverbial: 'の 中=なか で', attributive: 'の 中=なか の' };

/** People who are needed as a service is. */
const ATTENDANTS = createWordSet('kasama bantay katulong tagapag-alaga tagasalin interpreter');

function takesTwoObjects({ entry }: Lexeme): boolean {
  return (
    entry.voice === 'location' ||
    entry.voice === 'beneficiary' ||
    entry.senses.some(({ particle }) => particle === 'に')
  );
}

/** Whether `possessor`, which follows `owner`, is what `verb` transfers or the amount by which it changes. */
function isTheme(possessor: NounPhrase, owner: NounPhrase, verb: Lexeme): boolean {
  const isAmount = possessor.head.type === 'amount' && !hasClass(possessor, 'time');
  if (CHANGE_VERBS.has(verb.entry.senses[0].ja)) return isAmount && owner.head.type !== 'amount';
  const hasOtherPossessor = listModifiers(owner, 'possessor').some(({ phrase }) => getPronoun(phrase));

  const isTransferable = hasClass(
    possessor,
    'money',
    'food',
    'drink',
    'substance',
    'thing',
    'document',
    'clothing',
  );
  return (
    takesTwoObjects(verb) &&
    hasClass(owner, 'person', 'organization') &&
    (isAmount || (hasOtherPossessor && isTransferable))
  );
}

/** In "Pinapirma ako ng amo ko ng kontrata", the last ng phrase is the verb's object, not a possessor. */
export const detachTheme: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const last = listDependents(clause, 'argument').pop();
  if (!verb || !last) return undefined;
  const theme = listModifiers(last.phrase, 'possessor').find(({ phrase }) =>
    isTheme(phrase, last.phrase, verb),
  );
  if (!theme) return undefined;
  const phrase = removeModifier(last.phrase, theme);
  return addDependents(
    replaceDependent(clause, last, { ...last, phrase }),
    createArgument('ng', theme.phrase),
  );
};

/** "Sino sa inyo" and "walang nasaktan sa amin" name the group that somebody is selected from. */
export const readSaAsPartitive: Rewrite = (clause) => {
  const { predicate } = clause;
  const verb = getVerb(clause);
  const subject = getSubject(clause);
  const asksWho =
    predicate.type === 'nominal' &&
    isQuestionPhrase(predicate.phrase) &&
    !isWhat(predicate.phrase) &&
    subject?.head.type === 'relative';
  const befallsAnybody =
    verb?.entry.voice === 'actor' &&
    HUMAN_EVENT_VERBS.has(verb.entry.senses[0].ja) &&
    subject?.head.type === 'grammatical' &&
    isAnimate(subject);
  const group = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && (phrase.isPlural || getPronoun(phrase)?.person),
  );
  if (!group || !(asksWho || befallsAnybody)) return undefined;
  const pronoun = getPronoun(group.phrase);
  const phrase: NounPhrase =
    pronoun?.person === 2
      ? { ...group.phrase, head: { type: 'pronoun', pronoun: { ...pronoun, ja: 'あなたたち' } } }
      : group.phrase;
  return replaceDependent(clause, group, { ...group, phrase, preposition: WITHIN_GROUP, isSetOff: true });
};

/** In "Sinubukan ko siyang tawagan", the ang phrase is the object of the second verb. */
export const lowerObject: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [object] = listArguments(clause, 'ang');
  const [complement] = listDependents(clause, 'complement');
  const innerVerb = complement && getVerb(complement.clause);
  if (!verb || !object || !innerVerb || getSubject(complement.clause)) return undefined;
  if (verb.entry.voice === 'actor' || innerVerb.entry.voice === 'actor') return undefined;
  if (!OBJECT_SHARING_VERBS.has(verb.entry.senses[0].ja)) return undefined;
  const inner: Dependent = { ...complement, clause: addDependents(complement.clause, object) };
  return removeDependents(replaceDependent(clause, complement, inner), object);
};

function findAddressee(clause: Clause): NounPhrase | undefined {
  const recipient = listDependents(clause, 'oblique').find(({ preposition }) => preposition === SA)?.phrase;
  return [recipient, getSubject(clause)].find((phrase) => hasClass(phrase, 'person'));
}

/** "Sinabi sa akin na uminom ako" is an order, whose pronoun only repeats the addressee. */
export const dropRepeatedAddressee: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [complement] = listDependents(clause, 'complement');
  if (!verb || !complement || !COMMANDING_VERBS.has(verb.entry.senses[0].ja)) return undefined;
  const addressee = findAddressee(clause);
  const innerVerb = getVerb(complement.clause);
  if (!addressee || !innerVerb || verb.entry.voice === 'actor' || !isInfinitiveClause(complement.clause))
    return undefined;
  const person = getPerson(addressee);
  const actor = listArguments(complement.clause, getActorCase(innerVerb)).find(
    ({ phrase }) => getPronoun(phrase)?.person === person,
  );
  // "Sinabi niya sa guro na umalis siya" may report what the speaker of those words did.
  const isProhibition = isProhibited(complement.clause);
  const isAmbiguous =
    !isProhibition && getAspect(innerVerb) === 'unmarked' && person === 3 && !addressee.isPlural;
  if (!actor || isAmbiguous) return undefined;
  return replaceDependent(clause, complement, {
    ...complement,
    clause: removeDependents(complement.clause, actor),
  });
};

/** In "Kailangan ng kasama ang bata", the ang phrase has the need, since what the ng phrase names has none. */
export const swapNeedRoles: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  const [need, otherNgArgument] = listArguments(clause, 'ng');
  if (predicate.type !== 'modal' || predicate.modal.span.key !== 'kailangan') return undefined;
  if (!subject || !need || otherNgArgument || !hasClass(subject.phrase, 'person')) return undefined;
  const isAttendant =
    ATTENDANTS.has(getHeadLexeme(need.phrase)?.entry.tl ?? '') && need.phrase.modifiers.length === 0;
  if (!isAttendant && !hasClass(need.phrase, 'substance', 'money', 'food', 'drink', 'document'))
    return undefined;
  return replaceDependent(
    replaceDependent(clause, subject, createArgument('ng', subject.phrase)),
    need,
    createArgument('ang', need.phrase),
  );
};

/** In "Nakatanggap ako ng sulat mula kay Ana", the source belongs to the verb: アナから手紙を受け取りました. */
export const detachSource: Rewrite = (clause) => {
  const object = listDependents(clause, 'argument').pop();
  if (!object || !SOURCE_VERBS.has(getPredicateWord(clause)) || isAnimate(object.phrase)) return undefined;
  const source = listModifiers(object.phrase, 'oblique').find(
    ({ preposition }) => preposition.adverbial === 'から',
  );
  if (!source) return undefined;
  const phrase = removeModifier(object.phrase, source);
  return addDependents(replaceDependent(clause, object, { ...object, phrase }), source);
};

/** In "Nakita kong pumasok siya sa tindahan", the place is where the second verb goes. */
export const lowerDestination: Rewrite = (clause) => {
  const [complement] = listDependents(clause, 'complement');
  const place = clause.dependents.at(-1);
  if (!complement || place?.type !== 'oblique' || !hasClass(place.phrase, 'place', 'vehicle'))
    return undefined;
  const movesThere =
    GOAL_VERBS.has(getPredicateWord(complement.clause)) && !hasDependent(complement.clause, 'oblique');
  if (!movesThere || !PERCEPTION_VERBS.has(getPredicateWord(clause))) return undefined;
  const inner: Dependent = { ...complement, clause: addDependents(complement.clause, place) };
  return removeDependents(replaceDependent(clause, complement, inner), place);
};

/** In "Hayaan mong magpaliwanag ako", the subject of the second verb is who is allowed. */
export const raiseCausee: Rewrite = (clause) => {
  const [complement] = listDependents(clause, 'complement');
  const causee = complement && getSubject(complement.clause);
  if (getVerb(clause)?.entry.tl !== 'hayaan' || !complement || !causee || getSubject(clause))
    return undefined;
  if (getVerb(complement.clause)?.entry.voice !== 'actor' || isProhibited(clause)) return undefined;
  const inner: Dependent = {
    ...complement,
    clause: { ...complement.clause, dependents: withoutSubject(complement.clause) },
  };
  return addDependents(replaceDependent(clause, complement, inner), createArgument('ang', causee));
};

/** In "Gusto ng anak ko ng bisikleta", the last ng phrase is the object of gusto, not a second possessor. */
export const detachDesiredObject: Rewrite = (clause) => {
  const [owner, other] = listDependents(clause, 'argument');
  if (clause.predicate.type !== 'modal' || !clause.predicate.modal.rule.hasExperiencer || !owner || other)
    return undefined;
  const [first, object] = listModifiers(owner.phrase, 'possessor');
  if (!hasClass(owner.phrase, 'person') || !getPronoun(first?.phrase) || !object) return undefined;
  const phrase = removeModifier(owner.phrase, object);
  return addDependents(
    replaceDependent(clause, owner, { ...owner, phrase }),
    createArgument('ng', object.phrase),
  );
};
