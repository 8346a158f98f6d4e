import { MODALS } from './grammar/modals';
import { refersToSpeaker } from './semantics';
import { hasFeature, hasModal, type Phrase, type Predicate } from './tree';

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

/** Conditions, requests and potentials are the forms of rules and instructions. */
function isInstructive({ link, predicate }: Phrase): boolean {
  return (
    link?.type === 'adverbial' ||
    (predicate !== null && (predicate.mood === 'request' || hasFeature(predicate, 'potential')))
  );
}

/**
 * Whether `translation` says "I" for a polite instruction that names nobody. At a counter or a clinic such a
 * sentence is as often about the listener: 手術の後は歩けません.
 */
export function hasGuessedSpeaker(phrases: Phrase[], translation: string): boolean {
  const predicates = phrases.flatMap(({ predicate }) => predicate ?? []);
  return (
    SPEAKER_PRONOUN.test(translation) &&
    predicates.some(({ isPolite, mood }) => isPolite || mood === 'request') &&
    phrases.some(isInstructive) &&
    !predicates.some(indicatesSubject) &&
    !phrases.some(({ words }) => words.some(refersToSpeaker))
  );
}
