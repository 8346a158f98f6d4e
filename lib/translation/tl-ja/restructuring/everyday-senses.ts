// Words of everyday talk whose sense the participants of the clause select.
import {
  addDependents,
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent, Head, Modifier, NounPhrase, Predicate } from '../analysis/tree';
import { getPredicateWord, hasDependent, hasPreposition, isProhibited } from '../clause-queries';
import { SA } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import {
  createArgument,
  PLAIN_NEGATOR,
  removeDependents,
  removeModifier,
  replaceVerb,
  withSense,
  type Rewrite,
} from './editing';

/** The roots of verbs that bring somebody into contact with a thing. */
const CONTACT_ROOTS = createWordSet('hawak hipo galaw kain inom subo higop');

const FAULT: LexiconSense = { ja: 'せい', reading: 'せい', wordClass: 'noun', particle: null };
const MONTH_END: LexiconSense = { ja: '月末', reading: 'げつまつ', wordClass: 'noun', particle: null };
const HOT_TO_TOUCH: LexiconSense = {
  ja: '熱い',
  reading: 'あつい',
  wordClass: 'i-adjective',
  particle: null,
};
const DO_HARM: LexiconSense = { ja: '害になる', reading: 'がい に なる', wordClass: 'godan', particle: 'の' };
const BE_TOGETHER: LexiconSense = {
  ja: '一緒になる',
  reading: 'いっしょ に なる',
  wordClass: 'godan',
  particle: 'と',
};
const COME_ALONG: LexiconSense = {
  ja: '一緒に行く',
  reading: 'いっしょ に いく',
  wordClass: 'godan',
  particle: 'に',
};
const RECOVERED: LexiconSense = {
  ja: '治っている',
  reading: 'なおっている',
  wordClass: 'ichidan',
  particle: null,
};

/** With no skill named, "magaling na" and "hindi pa magaling" are about recovery from an illness. */
export const readMagalingAsRecovered: Rewrite = (clause) => {
  const { predicate, enclitics } = clause;
  if (predicate.type !== 'adjective') return undefined;
  // The lexicon also lists the negation as one word, 下手.
  const includesNegator = predicate.lexeme.entry.tl === 'hindi magaling';
  if (predicate.lexeme.entry.tl !== 'magaling' && !includesNegator) return undefined;
  const isChangeOfState = enclitics.includes(includesNegator || isNegated(clause) ? 'pa' : 'na');
  const namesSkill =
    hasDependent(clause, 'complement') ||
    listDependents(clause, 'oblique').some(({ phrase }) => !hasClass(phrase, 'time', 'illness'));
  const canRecover = hasClass(getSubject(clause), 'person', 'animal', 'body', 'illness');
  if (!isChangeOfState || namesSkill || !canRecover) return undefined;
  return {
    ...(includesNegator ? addDependents(clause, PLAIN_NEGATOR) : clause),
    predicate: { ...predicate, lexeme: withSense(predicate.lexeme, RECOVERED) },
  };
};

/** As a predicate, somebody's kasalanan is their fault rather than a sin: 私のせいではありません. */
export const readKasalananAsFault: Rewrite = (clause) => {
  const { predicate } = clause;
  const lexeme = predicate.type === 'nominal' ? getHeadLexeme(predicate.phrase) : undefined;
  if (predicate.type !== 'nominal' || lexeme?.entry.tl !== 'kasalanan') return undefined;
  const owners = listArguments(clause, 'ng');
  if (owners.length + listModifiers(predicate.phrase, 'possessor').length === 0) return undefined;
  const phrase: NounPhrase = {
    ...predicate.phrase,
    head: { type: 'word', lexeme: withSense(lexeme, FAULT) },
    modifiers: [
      ...owners.map((owner): Modifier => ({ type: 'possessor', phrase: owner.phrase })),
      ...predicate.phrase.modifiers,
    ],
  };
  return { ...removeDependents(clause, ...owners), predicate: { ...predicate, phrase } };
};

/** makasama spells two verbs: a person comes along, and what is eaten or drunk does harm. */
export const selectMakasamaSense: Rewrite = (clause) => {
  const verb = getVerb(clause);
  if (verb?.entry.tl !== 'makasama') return undefined;
  const subject = getSubject(clause);
  // With an agent, the sa phrase only says where the two were together.
  if (listArguments(clause, 'ng').length > 0)
    return isAnimate(subject) && getAspect(verb) === 'completed' && hasPreposition(clause, SA)
      ? replaceVerb(clause, withSense(verb, BE_TOGETHER))
      : undefined;
  if (hasClass(subject, 'food', 'drink', 'substance')) return replaceVerb(clause, withSense(verb, DO_HARM));
  return isAnimate(subject) && !hasPreposition(clause, SA)
    ? replaceVerb(clause, withSense(verb, COME_ALONG))
    : undefined;
};

function selectHotToTouch(clause: Clause): Clause | undefined {
  const { predicate } = clause;
  if (predicate.type !== 'adjective' || getPredicateWord(clause) !== '暑い') return undefined;
  return { ...clause, predicate: { ...predicate, lexeme: withSense(predicate.lexeme, HOT_TO_TOUCH) } };
}

/** What ito or iyan points at is hot to the touch, where 暑い is said of the weather. */
export const readMainitAsHotToTouch: Rewrite = (clause) => {
  const pronoun = getPronoun(getSubject(clause));
  return pronoun && !pronoun.person && !pronoun.isPlace ? selectHotToTouch(clause) : undefined;
};

/** In "Huwag mong inumin ang sabaw, mainit", the second clause describes the patient of the first. */
export function readAsHeatWarning(previous: Clause, clause: Clause): Clause | undefined {
  const isContact = CONTACT_ROOTS.has(getVerb(previous)?.entry.root ?? '');
  const isBare = clause.dependents.every(({ type }) => type === 'adverb');
  return isProhibited(previous) && isContact && isBare ? selectHotToTouch(clause) : undefined;
}

/** Alone, "sa Lunes pa" says that something does not happen until then, where まだ would say that it is still Monday. */
export const readPaAsNotUntil: Rewrite = (clause) => {
  const { predicate, enclitics } = clause;
  if (predicate.type !== 'oblique' || predicate.preposition !== SA || !enclitics.includes('pa'))
    return undefined;
  if (!hasClass(predicate.phrase, 'time') && predicate.phrase.head.type !== 'amount') return undefined;
  return { ...clause, enclitics: enclitics.filter((enclitic) => enclitic !== 'pa') };
};

function readAsMonthEnd<Part extends Predicate | Dependent>(part: Part): Part {
  if (part.type !== 'oblique' || part.preposition !== SA || part.phrase.modifiers.length > 0) return part;
  const lexeme = getHeadLexeme(part.phrase);
  if (lexeme?.entry.tl !== 'katapusan') return part;
  const { entry } = withSense(lexeme, MONTH_END);
  const head: Head = { type: 'word', lexeme: { ...lexeme, entry: { ...entry, semanticClass: 'time' } } };
  return { ...part, phrase: { ...part.phrase, head } };
}

/** With no word for what ends, "sa katapusan" is the end of the month. */
export const readKatapusanAsMonthEnd: Rewrite = (clause) => ({
  ...clause,
  predicate: readAsMonthEnd(clause.predicate),
  dependents: clause.dependents.map(readAsMonthEnd),
});

/** "Baha raw sa Cebu" reports an event of the place, which is the topic: セブは洪水だそうです. */
export const makeEventPlaceTheSubject: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'nominal' || !clause.enclitics.includes('raw') || getSubject(clause))
    return undefined;
  if (!hasClass(predicate.phrase, 'event')) return undefined;
  const place = [...listModifiers(predicate.phrase, 'oblique'), ...listDependents(clause, 'oblique')].find(
    ({ preposition, phrase }) =>
      preposition === SA && (hasClass(phrase, 'place') || getPronoun(phrase)?.member),
  );
  if (!place) return undefined;
  return {
    ...addDependents(removeDependents(clause, place), createArgument('ang', place.phrase)),
    predicate: { ...predicate, phrase: removeModifier(predicate.phrase, place) },
  };
};
