// Japanese joins the cause of a feeling with the て form: 会えてうれしいです.
import {
  addDependents,
  createPronounPhrase,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isInfinitiveClause,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent } from '../analysis/tree';
import { getActorPronoun, getPredicateWord, hasDependent, isNonVolitional } from '../clause-queries';
import { AND, WHEN, type Conjunction } from '../grammar/conjunctions';
import { SPEAKER } from '../grammar/pronouns';
import { createWordSet } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import {
  createArgument,
  replaceDependent,
  replaceVerb,
  shareActor,
  withSense,
  type Rewrite,
} from './editing';

const FEELING_CAUSE: Conjunction = { form: 'te', suffix: '', isPunctual: true };
const GLAD: LexiconSense = { ja: 'うれしい', reading: 'うれしい', wordClass: 'i-adjective', particle: null };
const CAN_MEET: LexiconSense = { ja: '会える', reading: 'あえる', wordClass: 'ichidan', particle: 'に' };
const GLAD_WORDS = createWordSet('masaya maligaya matuwa magalak');
const OTHER_FEELING_WORDS = createWordSet('malungkot magulat mabigla madismaya sayang');

function isCause(dependent: Dependent, feeling: Lexeme): dependent is Dependent & { clause: Clause } {
  if (dependent.type === 'subordinate')
    return dependent.conjunction === WHEN || dependent.conjunction.form === 'explanatory';
  // "Masaya ako at kumakanta" is a second thing that the subject does.
  if (dependent.type === 'coordinate')
    return dependent.conjunction === AND && getPronoun(getSubject(dependent.clause))?.person === 2;
  if (dependent.type !== 'complement') return false;
  const verb = getVerb(dependent.clause);
  // "Masaya akong tumulong" and "masayang kumakain" say how, not why.
  return (
    feeling.entry.pos === 'verb' ||
    !verb ||
    isNonVolitional(verb) ||
    getActorPronoun(dependent.clause)?.person === 2
  );
}

/** Seeing somebody, as a reason to be glad, is a chance to meet. */
function readAsMeeting(cause: Clause): Clause {
  const verb = getVerb(cause);
  const isMeeting = /^(見える|会う)$/.test(getPredicateWord(cause)) && hasClass(getSubject(cause), 'person');
  if (!verb || !isMeeting || !isNonVolitional(verb) || isNegated(cause)) return cause;
  // The sense is already potential, so the affix must not add another.
  const { entry } = withSense(verb, CAN_MEET);
  return replaceVerb(cause, { ...verb, steps: ['completed'], entry: { ...entry, affixClass: 'in' } });
}

/** "Natutuwa akong makita ka" and "Nagulat siya nang marinig iyon" name what caused the feeling. */
export const linkFeelingCause: Rewrite = (clause) => {
  const { predicate } = clause;
  if (!('lexeme' in predicate) || isNegated(clause) || hasDependent(clause, 'modal')) return undefined;
  const { lexeme } = predicate;
  const isGlad = GLAD_WORDS.has(lexeme.entry.tl);
  if (!isGlad && !OTHER_FEELING_WORDS.has(lexeme.entry.tl)) return undefined;
  const cause = clause.dependents.find((each) => isCause(each, lexeme));
  const experiencer = getSubject(clause) ?? createPronounPhrase(SPEAKER);
  const isOwn = getPronoun(experiencer)?.person === 1;
  if (!cause || (isGlad && !isOwn && predicate.type === 'adjective')) return undefined;
  const isPastTime = cause.type === 'subordinate' && cause.conjunction === WHEN;
  // "Masaya ako noong bata ako" says when, and its conjunction is the only sign of the past.
  if (isPastTime && (predicate.type === 'adjective' || !getVerb(cause.clause))) return undefined;
  const event = isInfinitiveClause(cause.clause) ? shareActor(cause.clause, experiencer) : cause.clause;
  // The na of "nang malaman" may have been read as "already".
  const felt = {
    ...(getSubject(clause) ? clause : addDependents(clause, createArgument('ang', experiencer))),
    enclitics: clause.enclitics.filter((enclitic) => enclitic !== 'na'),
  };
  const linked = replaceDependent(felt, cause, {
    type: 'subordinate',
    conjunction: FEELING_CAUSE,
    clause: isGlad ? readAsMeeting(event) : event,
  });
  return isGlad && isOwn
    ? { ...linked, predicate: { ...predicate, lexeme: withSense(lexeme, GLAD) } }
    : linked;
};
