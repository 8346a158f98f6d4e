// Reports, doubts and fears, which Japanese ends in a set expression.
import {
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasPersonalPronoun,
  isAnimate,
  isInfinitiveClause,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Dependent } from '../analysis/tree';
import { findSubordinate, getActorPronoun, getPredicateWord, hasDependent } from '../clause-queries';
import { CANNOT_HELP } from '../grammar/auxiliaries';
import { IF, type Conjunction } from '../grammar/conjunctions';
import { HEARSAY, type Modal } from '../grammar/modals';
import type { LexiconSense } from '../lexicon/store';
import {
  mergeClauses,
  removeDependents,
  replaceDependent,
  replaceVerb,
  withSense,
  type Rewrite,
} from './editing';

const FEARED_OUTCOME: Conjunction = { form: 'explanatory', suffix: 'の で は ない か と' };
const WORRIED: LexiconSense = {
  ja: '心配している',
  reading: 'しんぱいしている',
  wordClass: 'ichidan',
  particle: null,
};
const KNOW: LexiconSense = { ja: '分かる', reading: 'わかる', wordClass: 'godan', particle: 'が' };

/** "Sabi nila, masarap daw" names no particular source: おいしいそうです. */
export const readAsHearsay: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [source] = listArguments(clause, 'ng');
  const [complement] = listDependents(clause, 'complement');
  const pronoun = getPronoun(source?.phrase);
  if (verb?.span.key !== 'sabi' || !source || !complement || pronoun?.person !== 3 || !pronoun.member)
    return undefined;
  const report = complement.clause;
  const isAboutParticipant = hasPersonalPronoun(report) && getActorPronoun(report) !== pronoun.member;
  const isSimple =
    !hasDependent(report, 'coordinate') && !isNegated(clause) && !hasDependent(clause, 'modal');
  if (isAboutParticipant || !isSimple || isInfinitiveClause(report)) return undefined;
  const hearsay: Dependent = { type: 'modal', modal: { rule: HEARSAY, span: verb.span } };
  return mergeClauses(clause, [hearsay, ...removeDependents(clause, source, complement).dependents], report);
};

/** "Natatakot akong baka umulan" → 雨が降るのではないかと心配しています. */
export const readAsApprehension: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  if (!complement || !('lexeme' in predicate) || !/^(怖が|心配|恐れ)/.test(getPredicateWord(clause)))
    return undefined;
  const maybe = listDependents(complement.clause, 'modal').find(({ modal }) => modal.span.key === 'baka');
  if (!maybe) return undefined;
  const outcome: Dependent = {
    type: 'subordinate',
    conjunction: { ...FEARED_OUTCOME, takesInfinitive: true },
    clause: removeDependents(complement.clause, maybe),
  };
  return {
    ...replaceDependent(clause, complement, outcome),
    predicate: { ...predicate, lexeme: withSense(predicate.lexeme, WORRIED) },
  };
};

/** Somebody who is not sure does not know: 来るかどうか分かりません. */
export const readAsUncertainty: Rewrite = (clause) => {
  const { predicate } = clause;
  const question = findSubordinate(clause, IF);
  if (predicate.type !== 'adjective' || getPredicateWord(clause) !== '確か' || !question) return undefined;
  if (!isNegated(clause) || !isAnimate(getSubject(clause))) return undefined;
  return { ...clause, predicate: { ...predicate, lexeme: withSense(predicate.lexeme, KNOW) } };
};

/** "Hindi ko mapigilang umiyak" → 泣かないではいられません. */
export const readAsCompulsion: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [negator] = listDependents(clause, 'negator');
  const [complement] = listDependents(clause, 'complement');
  if (!verb || !/^(mapigilan|mapigil|maiwasan)$/.test(verb.entry.tl) || !negator || !complement)
    return undefined;
  if (getSubject(clause) || getSubject(complement.clause) || !isInfinitiveClause(complement.clause))
    return undefined;
  const rule: Modal = {
    affirmative: { ...CANNOT_HELP, isPast: getAspect(verb) === 'completed' },
    hasExperiencer: true,
  };
  const dependents = removeDependents(clause, negator, complement).dependents.map((each) =>
    each.type === 'argument' ? { ...each, isExperiencer: true } : each,
  );
  return mergeClauses(
    clause,
    [...dependents, { type: 'modal', modal: { rule, span: verb.span } }],
    complement.clause,
  );
};

const BE_ABLE: LexiconSense = { ja: 'できる', reading: 'できる', wordClass: 'ichidan', particle: 'が' };

/** "Kaya kong gawin ito" is one verb in Japanese: これができます. */
export const readAsBeingAble: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [ability, otherModal] = listDependents(clause, 'modal');
  if (verb?.entry.tl !== 'gawin' || ability?.modal.span.key !== 'kaya' || otherModal) return undefined;
  const isPlain =
    listArguments(clause, 'bare').length === 0 &&
    !hasDependent(clause, 'complement') &&
    !hasDependent(clause, 'coordinate');
  if (!isPlain || getHeadLexeme(getSubject(clause))) return undefined;
  const able: Lexeme = { ...withSense(verb, BE_ABLE), steps: ['future'] };
  return replaceVerb(removeDependents(clause, ability), able);
};
