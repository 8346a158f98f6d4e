// Which phrase Japanese makes the subject.
import {
  addDependents,
  getAspect,
  getPronoun,
  getVerb,
  hasClass,
  isAnimate,
  listArguments,
  listDependents,
  listModifiers,
  namesAction,
} from '../analysis/features';
import type { Clause, Dependent, NounPhrase } from '../analysis/tree';
import { getPredicateWord } from '../clause-queries';
import { AND, OR } from '../grammar/conjunctions';
import { WITH } from '../grammar/prepositions';
import { RECIPROCAL_VERBS } from '../grammar/verbs';
import type { LexiconSense } from '../lexicon/store';
import {
  createArgument,
  removeDependents,
  removeModifier,
  replaceDependent,
  replaceVerb,
  withSense,
  type Rewrite,
} from './editing';

/** Whether `first`, which has no arguments, is said of the subject of `second`. "Mainit pero masaya ako" is not. */
function isParallel(first: Clause, second: Clause, subject: NounPhrase): boolean {
  if (first.predicate.type === 'adjective' && second.predicate.type === 'adjective')
    return !getPronoun(subject)?.person;
  const [verb, nextVerb] = [getVerb(first), getVerb(second)];
  const isImpersonal = verb?.entry.senses[0].ja.includes('が') ?? true;
  return (
    !isImpersonal &&
    verb?.entry.voice === 'actor' &&
    nextVerb?.entry.voice === 'actor' &&
    verb.steps.join() === nextVerb.steps.join()
  );
}

/** In "Mura at masarap ang pagkain", the subject at the end belongs to both predicates. */
export const raiseSharedSubject: Rewrite = (clause) => {
  const [coordinate] = listDependents(clause, 'coordinate');
  if (
    !coordinate ||
    clause.dependents.some(({ type }) => !['coordinate', 'adverb', 'modal', 'negator'].includes(type))
  )
    return undefined;
  const { conjunction } = coordinate;
  const isSeries = conjunction === AND || conjunction === OR || conjunction.suffix.startsWith('が');
  const [subject] = listArguments(coordinate.clause, 'ang');
  if (!isSeries || !subject || subject.isTopic || !isParallel(clause, coordinate.clause, subject.phrase))
    return undefined;
  const settings = listDependents(coordinate.clause, 'oblique').filter(
    ({ phrase }) =>
      hasClass(phrase, 'time') || (clause.predicate.type === 'adjective' && hasClass(phrase, 'place')),
  );
  const rest = { ...coordinate, clause: removeDependents(coordinate.clause, subject, ...settings) };
  const { dependents } = replaceDependent(clause, coordinate, rest);
  return { ...clause, dependents: [{ ...subject, isTopic: true }, ...settings, ...dependents] };
};

/** "Nagkita kami ni Ana" is about the speaker, who met Ana: 私はアナと会いました. */
export const splitCompanion: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  if (
    subject?.phrase.head.type !== 'list' ||
    !RECIPROCAL_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '')
  )
    return undefined;
  const { items, conjunction } = subject.phrase.head;
  const [member, companion] = items;
  if (items.length !== 2 || conjunction !== 'と' || !member || !companion || subject.phrase.isFocused)
    return undefined;
  if (getPronoun(member)?.person !== 1 || getPronoun(companion)) return undefined;
  const oblique: Dependent = { type: 'oblique', preposition: WITH, phrase: companion };
  const { dependents } = replaceDependent(clause, subject, { ...subject, phrase: member });
  return { ...clause, dependents: [...dependents, oblique] };
};

/** "Trabaho niya ang magturo" and "Paborito kong prutas ang mangga" say what the job or the favourite is. */
export const makePossessionTheSubject: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  if (predicate.type !== 'nominal' || !subject || subject.isTopic || getPronoun(subject.phrase))
    return undefined;
  const { head } = subject.phrase;
  const isOwned = listModifiers(predicate.phrase, 'possessor').some(({ phrase }) => isAnimate(phrase));
  const isFavourite = listModifiers(predicate.phrase, 'relative').some(
    ({ clause: { predicate: inner } }) => inner.type === 'adjective' && inner.lexeme.entry.tl === 'paborito',
  );
  if (!isOwned || !(isFavourite || (head.type === 'relative' && namesAction(head.clause)))) return undefined;
  return {
    ...replaceDependent(clause, subject, { ...createArgument('ang', predicate.phrase), isTopic: true }),
    predicate: { type: 'nominal', phrase: subject.phrase },
  };
};

const HAVE_STOLEN: LexiconSense = {
  ja: '盗まれる',
  reading: 'ぬすまれる',
  wordClass: 'ichidan',
  particle: null,
};

/** "Ninakaw ang bag ko" is told from the side of the owner: 私はかばんを盗まれました. */
export const makeOwnerTheVictim: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [subject] = listArguments(clause, 'ang');
  if (!verb || !subject || !/^盗(む|まれる)$/.test(getPredicateWord(clause))) return undefined;
  const owner = listModifiers(subject.phrase, 'possessor').find(({ phrase }) => hasClass(phrase, 'person'));
  const hasThief = isAnimate(subject.phrase) || listArguments(clause, 'ng').length > 0;
  if (!owner || hasThief || getAspect(verb) !== 'completed') return undefined;
  const { entry } = withSense(verb, HAVE_STOLEN);
  const property = createArgument('ng', removeModifier(subject.phrase, owner));
  return replaceVerb(
    addDependents(replaceDependent(clause, subject, createArgument('ang', owner.phrase)), property),
    { ...verb, steps: ['completed'], entry: { ...entry, voice: 'actor', affixClass: 'ma' } },
  );
};
