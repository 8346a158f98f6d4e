import { MODALS } from './grammar/modals';
import { isAnimatePhrase, isPerson, isPronoun, refersToSpeaker } from './semantics';
import { isAmbiguousReport } from './transfer/service-statements';
import { hasFeature, hasModal, hasParticle, listTreePhrases, type Phrase, type Predicate } from './tree';

const SPEAKER_PRONOUN = /\ba?ko(?:ng)?\b/i;

/** Questions, wishes and reports of what happened show by their form whom they concern. */
function indicatesSubject(predicate: Predicate): boolean {
  const isReport =
    predicate.isPolite && predicate.layers.some(({ isPast, isProgressive }) => isPast || isProgressive);
  return (
    isReport ||
    predicate.isQuestion ||
    predicate.isExplanatory === true ||
    hasFeature(predicate, 'humble') ||
    hasModal(predicate, MODALS.desire, MODALS.intention, MODALS.wishOfOther)
  );
}

/** Conditions, requests, potentials and passives are the forms of rules and instructions. */
function isInstructive({ link, predicate }: Phrase): boolean {
  return (
    link?.type === 'adverbial' ||
    (predicate !== null && (predicate.mood === 'request' || hasFeature(predicate, 'potential', 'passive')))
  );
}

/**
 * Whether `translation` says "I" for a polite instruction that names nobody. At a counter or a clinic such a
 * sentence is as often about the listener: 手術の後は歩けません.
 */
function hasGuessedSpeaker(phrases: Phrase[], translation: string): boolean {
  const predicates = phrases.flatMap(({ predicate }) => predicate ?? []);
  return (
    SPEAKER_PRONOUN.test(translation) &&
    predicates.some(({ isPolite, mood }) => isPolite || mood === 'request') &&
    phrases.some(isInstructive) &&
    !predicates.some(indicatesSubject)
  );
}

/** The translation of 保険料を滞納しています names nobody, and the reader may supply the wrong person. */
function hasUnknownSubject(phrase: Phrase): boolean {
  const { predicate, dependents } = phrase;
  if (!predicate || predicate.isAssertive || hasFeature(predicate, 'shared', 'passive')) return false;
  const namesSubject = dependents.some(
    (dependent) => (dependent.isTopic || hasParticle(dependent, 'が')) && isAnimatePhrase(dependent),
  );
  return !namesSubject && isAmbiguousReport(phrase);
}

/** Either the parent or the child stays home in 子どもが熱を出したので、休ませてください. */
function hasAmbiguousCausee(phrase: Phrase): boolean {
  const { predicate } = phrase;
  if (!predicate || !hasModal(predicate, MODALS.permission) || !hasFeature(predicate, 'humble')) return false;
  const isOtherSubject = (each: Phrase): boolean =>
    hasParticle(each, 'が') && isPerson(each) && !isPronoun(each);
  return listTreePhrases(phrase).some(isOtherSubject);
}

/** Whether the sentence leaves open whom it is about, so that `translation` may concern the wrong person. */
export function hasUncertainPerson(phrases: Phrase[], translation: string): boolean {
  if (phrases.some(hasAmbiguousCausee)) return true;
  if (phrases.some(({ words }) => words.some(refersToSpeaker))) return false;
  return hasGuessedSpeaker(phrases, translation) || phrases.some(hasUnknownSubject);
}
