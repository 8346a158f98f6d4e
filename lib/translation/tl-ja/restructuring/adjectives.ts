// Adjectives that Japanese turns into adverbs, suffixes, comparisons or verbs.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getAspect,
  getPronoun,
  getSemanticClass,
  getSubject,
  getVerb,
  hasClass,
  hasComparative,
  isAnimate,
  isInfinitiveClause,
  listArguments,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent } from '../analysis/tree';
import { causesFeeling, getPredicateWord, hasDependent, isExclamation } from '../clause-queries';
import { ADJECTIVE_MODALS, ADJECTIVE_SUFFIXES, EVALUATIVE_ADJECTIVES } from '../grammar/adjectives';
import { EVEN_IF, IF } from '../grammar/conjunctions';
import { DISBELIEF, type Modal } from '../grammar/modals';
import { KAYSA, SA } from '../grammar/prepositions';
import { DELIBERATE_MA_VERBS, INVOLUNTARY_VERBS } from '../grammar/verbs';
import { mergeClauses, replaceDependent, type Rewrite } from './editing';

/** With a form that is only an infinitive, "Mabagal siyang magsalita" describes the person. Said to the listener, it needs a degree. */
function isTrait(clause: Clause, action: Clause): boolean {
  const verb = getVerb(action);
  const isListener = getPronoun(getSubject(clause))?.person === 2;
  const hasDegree = listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule.isDegree);
  return isListener
    ? hasDegree
    : verb !== undefined && getAspect(verb) === 'infinitive' && isAnimate(getSubject(clause));
}

/** "Mabilis siyang tumakbo" describes how: the adjective is an adverb of its complement. */
export const readAdjectiveAsManner: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  if (predicate.type !== 'adjective' || !complement) return undefined;
  if (
    !getVerb(complement.clause) &&
    (getSubject(complement.clause) || complement.clause.predicate.type === 'nominal')
  )
    return undefined;
  const [sense] = predicate.lexeme.entry.senses;
  const isSkill =
    isInfinitiveClause(complement.clause) &&
    /^(速い|遅い)$/.test(sense.ja) &&
    !hasDependent(clause, 'modal') &&
    (hasComparative(clause) ||
      isTrait(clause, complement.clause) ||
      predicate.lexeme.steps.includes('superlative') ||
      (!hasDependent(complement.clause, 'oblique') && getSubject(clause) === undefined));
  const isEvaluation =
    (isSkill ||
      isExclamation(clause) ||
      EVALUATIVE_ADJECTIVES.has(sense.ja) ||
      causesFeeling(predicate.lexeme)) &&
    (isInfinitiveClause(complement.clause) ||
      (getSubject(complement.clause) !== undefined &&
        (getSubject(clause) !== undefined || EVALUATIVE_ADJECTIVES.get(sense.ja)?.form === 'explanatory')));
  // A state such as takot is no manner, so its negation must not move to the verb.
  const isDeniedState = isNegated(clause) && (isJapaneseVerb(sense) || sense.wordClass === 'past-verb');
  if (
    isEvaluation ||
    isDeniedState ||
    isNegated(complement.clause) ||
    hasDependent(complement.clause, 'modal') ||
    (getSubject(clause) && getSubject(complement.clause))
  )
    return undefined;
  const dependents = clause.dependents.map((dependent): Dependent =>
    dependent === complement ? { type: 'manner', lexeme: predicate.lexeme } : dependent,
  );
  return mergeClauses(clause, dependents, complement.clause);
};

/** "Madaling mabasag" is one word in Japanese: 割れやすい. */
export const readAdjectiveAsSuffix: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  const verb = complement && getVerb(complement.clause);
  const suffix =
    predicate.type === 'adjective' && ADJECTIVE_SUFFIXES.get(predicate.lexeme.entry.senses[0].ja);
  if (
    !suffix ||
    !verb ||
    !isInfinitiveClause(complement.clause) ||
    (getSubject(clause) && getSubject(complement.clause))
  )
    return undefined;
  if (
    !INVOLUNTARY_VERBS.has(verb.entry.senses[0].ja) &&
    !/^(ma|magka|ma-an)$/.test(verb.entry.affixClass ?? '')
  )
    return undefined;
  // "Mahirap matuto ng Hapon" evaluates an action that has no subject: 日本語を学ぶのは難しい.
  if (DELIBERATE_MA_VERBS.has(verb.entry.tl) && !getSubject(clause) && !getSubject(complement.clause))
    return undefined;
  const rule: Modal = {
    affirmative: { after: { verbForm: 'continuative' }, suffix, wordClass: 'i-adjective' },
  };
  const dependents = clause.dependents.map((dependent): Dependent =>
    dependent === complement ? { type: 'modal', modal: { rule, span: predicate.lexeme.span } } : dependent,
  );
  return mergeClauses(clause, dependents, complement.clause);
};

/** After mas, a sa phrase is the standard of comparison: mas matanda sa akin. */
export const readSaAsStandard: Rewrite = (clause) => {
  const obliques = listDependents(clause, 'oblique');
  if (
    clause.predicate.type !== 'adjective' ||
    !hasComparative(clause) ||
    obliques.some(({ preposition }) => preposition === KAYSA)
  )
    return undefined;
  const subjectClass = getSemanticClass(getSubject(clause));
  const standard = obliques.find(
    ({ preposition, phrase, isMeasure }) =>
      preposition === SA &&
      !isMeasure &&
      (phrase.head.type === 'amount' || (subjectClass !== undefined && hasClass(phrase, subjectClass))),
  );
  if (!standard || /^(近い|遠い)$/.test(clause.predicate.lexeme.entry.senses[0].ja)) return undefined;
  return {
    ...clause,
    dependents: clause.dependents.map((each) =>
      each === standard ? { ...standard, preposition: KAYSA } : each,
    ),
  };
};

/** "Okay lang ba kung umalis ako?" asks permission: 帰っても大丈夫ですか. */
export const readConditionAsPermission: Rewrite = (clause) => {
  const { predicate } = clause;
  const isAcceptable =
    predicate.type === 'modal'
      ? predicate.modal.rule.request !== undefined
      : predicate.type === 'adjective' && predicate.lexeme.entry.senses[0].ja === '大丈夫';
  const condition = clause.dependents.find(
    (each) =>
      each.type === 'complement' ||
      (each.type === 'subordinate' && each.conjunction === IF && !each.isFronted),
  );
  if (!isAcceptable || !condition || !('clause' in condition)) return undefined;
  const concession: Dependent = {
    type: 'subordinate',
    conjunction: { ...EVEN_IF, suffix: 'も', takesInfinitive: true },
    clause: condition.clause,
  };
  return { ...clause, dependents: clause.dependents.map((each) => (each === condition ? concession : each)) };
};

/** "Nakatakdang umalis" and "sulit basahin" are modals in Japanese: 出発する予定です, 読む価値があります. */
export const readAdjectiveAsModal: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  const rule = predicate.type === 'adjective' && ADJECTIVE_MODALS.get(predicate.lexeme.entry.tl);
  if (!rule || !complement || !isInfinitiveClause(complement.clause)) return undefined;
  if (getSubject(clause) && getSubject(complement.clause)) return undefined;
  const { dependents } = replaceDependent(clause, complement, {
    type: 'modal',
    modal: { rule, span: predicate.lexeme.span },
  });
  return mergeClauses(clause, dependents, complement.clause);
};

/** "Siguradong pagod ka" is the speaker's guess: きっと疲れているでしょう. */
export const readAdjectiveAsCertainty: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  if (predicate.type !== 'adjective' || !/^(sigurado|tiyak)$/.test(predicate.lexeme.entry.tl))
    return undefined;
  if (!complement || clause.dependents.length > 1) return undefined;
  const adverb = { rule: { ja: 'きっと' }, span: predicate.lexeme.span };
  return mergeClauses(clause, [{ type: 'adverb', adverb }], complement.clause);
};

/** "Imposibleng nagsinungaling siya" rules out a fact: 嘘をついたはずがありません. */
export const readAdjectiveAsDisbelief: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  if (predicate.type !== 'adjective' || predicate.lexeme.entry.tl !== 'imposible') return undefined;
  if (!complement || isInfinitiveClause(complement.clause) || isNegated(clause)) return undefined;
  const modal: Dependent = { type: 'modal', modal: { rule: DISBELIEF, span: predicate.lexeme.span } };
  return mergeClauses(clause, replaceDependent(clause, complement, modal).dependents, complement.clause);
};

/** In "Mahirap ang gumising nang maaga", the -um- verb names the action rather than who did it. */
export const readSubjectAsAction: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  const head = subject?.phrase.head;
  if (!subject || head?.type !== 'relative' || subject.phrase.modifiers.length > 0 || subject.phrase.isPlural)
    return undefined;
  const ending =
    clause.predicate.type === 'adjective' ? EVALUATIVE_ADJECTIVES.get(getPredicateWord(clause)) : undefined;
  const evaluatesAction = ending?.form === 'nonPast' && /^(の は|こと が)$/.test(ending.suffix);
  if (
    !evaluatesAction ||
    !isInfinitiveClause(head.clause) ||
    hasDependent(clause, 'complement') ||
    hasComparative(clause)
  )
    return undefined;
  return replaceDependent(clause, subject, { type: 'complement', clause: head.clause });
};
