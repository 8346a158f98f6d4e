// Questions that invite or ask the listener, whom the Tagalog leaves to a modal or a prefix.
import {
  addDependents,
  createPronounPhrase,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasGoverningModal,
  hasQuestionWord,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { getActorCase, getActorPronoun, hasDependent } from '../clause-queries';
import { DESIRE, INVITATION } from '../grammar/modals';
import { TOGETHER_WITH } from '../grammar/prepositions';
import { LISTENER } from '../grammar/pronouns';
import { createWordSet } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import {
  createArgument,
  NO_SPAN,
  removeDependents,
  replaceDependent,
  replaceVerb,
  type Rewrite,
} from './editing';

/** What people invite each other to do at a named time. */
const LEISURE_ROOTS = createWordSet('nood kain inom labas pasyal laro sayaw kape');

const EAT: LexiconSense = {
  ja: '食べる',
  reading: 'たべる',
  wordClass: 'ichidan',
  particle: null,
  isTransitive: true,
};
const DRINK: LexiconSense = {
  ja: '飲む',
  reading: 'のむ',
  wordClass: 'godan',
  particle: null,
  isTransitive: true,
};

function isJointAction(clause: Clause, verb: Lexeme): boolean {
  const obliques = listDependents(clause, 'oblique');
  const hasSpeakerAsCompanion = obliques.some(
    ({ preposition, phrase }) => preposition === TOGETHER_WITH && getPronoun(phrase)?.person === 1,
  );
  const isOuting =
    LEISURE_ROOTS.has(verb.entry.root ?? '') && obliques.some(({ phrase }) => hasClass(phrase, 'time'));
  return /^(sumama|sumabay)$/.test(verb.entry.tl) || hasSpeakerAsCompanion || isOuting;
}

/** "Gusto mo bang sumama?" invites with a negative question: 一緒に行きませんか. */
export const readAsInvitation: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [desire, otherModal] = listDependents(clause, 'modal');
  const listener = listArguments(clause, 'ng').find(({ isExperiencer }) => isExperiencer);
  if (verb?.entry.voice !== 'actor' || desire?.modal.rule !== DESIRE || otherModal) return undefined;
  const isAsked =
    clause.enclitics.includes('ba') && !clause.enclitics.includes('pa') && !hasQuestionWord(clause);
  if (!isAsked || !listener || getPronoun(listener.phrase)?.person !== 2) return undefined;
  if (
    getSubject(clause) ||
    isNegated(clause) ||
    hasDependent(clause, 'coordinate') ||
    !isJointAction(clause, verb)
  )
    return undefined;
  const invitation = replaceDependent(clause, desire, {
    ...desire,
    modal: { ...desire.modal, rule: INVITATION },
  });
  return { ...invitation, enclitics: clause.enclitics.filter((enclitic) => enclitic !== 'na') };
};

/** paki- is always said to the listener, so "Puwede bang pakibuksan?" asks for no permission. */
export const addRequestedActor: Rewrite = (clause) => {
  const verb = getVerb(clause);
  if (!verb?.steps.includes('request') || !hasGoverningModal(clause) || getActorPronoun(clause))
    return undefined;
  return addDependents(clause, createArgument(getActorCase(verb), createPronounPhrase(LISTENER)));
};

/** "Baka puwede mo akong ihatid" is a tentative request rather than a guess. */
export const readAsTentativeRequest: Rewrite = (clause) => {
  const [maybe, permission] = listDependents(clause, 'modal');
  if (maybe?.modal.span.key !== 'baka' || !permission?.modal.rule.request || isNegated(clause))
    return undefined;
  const isFavour =
    clause.enclitics.includes('naman') ||
    listDependents(clause, 'argument').some(({ phrase }) => getPronoun(phrase)?.person === 1);
  if (!isFavour || !getVerb(clause) || getActorPronoun(clause)?.person !== 2) return undefined;
  return removeDependents(replaceDependent(clause, permission, { type: 'request' }), maybe);
};

/** A food or a drink with tayo invites the listener to have it: Pizza tayo → ピザを食べましょう. */
export const readAsMealInvitation: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'nominal' || !getPronoun(getSubject(clause))?.isInclusive) return undefined;
  const noun = getHeadLexeme(predicate.phrase);
  if (!noun || !hasClass(predicate.phrase, 'food', 'drink') || isNegated(clause)) return undefined;
  const senses: [LexiconSense] = [hasClass(predicate.phrase, 'drink') ? DRINK : EAT];
  const verb: Lexeme = {
    ...noun,
    span: NO_SPAN,
    steps: [],
    entry: { ...noun.entry, pos: 'verb', affixClass: 'mag', voice: 'actor', senses, conditionalSenses: [] },
  };
  return addDependents(replaceVerb(clause, verb), createArgument('ng', predicate.phrase));
};
