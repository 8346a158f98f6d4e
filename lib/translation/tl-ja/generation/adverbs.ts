import {
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasComparative,
  hasGoverningModal,
  hasQuestionWord,
  isAnimate,
  isQuoting,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Dependent } from '../analysis/tree';
import { IRREGULAR_ADVERBS } from '../grammar/adjectives';
import { ALL, EVER, EXCESSIVELY, MORE, type Adverb } from '../grammar/adverbs';
import { AVERSION, DESIRE } from '../grammar/modals';
import { KAYSA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';

import { PAUSE_VERBS } from '../grammar/verbs';
import type { Context, Frame } from './context';
import { isExcessive, translateDegree } from './degree';
import { EMPTY_PHRASE, inflect, join, translateLexeme, translateSpan, type Phrase } from './phrase';
import { hasPastAdverbial } from './tense';

function translateManner(lexeme: Lexeme, context: Context): Phrase {
  const word = translateLexeme(lexeme);
  if (lexeme.entry.pos === 'adverb') return word;
  const irregularAdverb = IRREGULAR_ADVERBS.get(word.text);
  const isInflected = !['adverb', 'expression', 'prenominal'].includes(lexeme.entry.senses[0].wordClass);
  const adverb = irregularAdverb
    ? { ...join(irregularAdverb), glosses: word.glosses }
    : isInflected
      ? inflect(word, 'adverbial')
      : word;
  return join(translateDegree(lexeme, context), adverb);
}

function getComparativeAdverb(clause: Clause | undefined, context: Context): Notation {
  if (context.isFormal || context.level === 'relative') return 'より';
  return clause?.predicate.type === 'adjective' && clause.enclitics.includes('na') ? '前=まえ より' : MORE.ja;
}

/** Whether the predicate is a quality that nothing intensifies yet. */
function isGradable({ predicate, dependents }: Clause): boolean {
  return (
    predicate.type === 'adjective' &&
    /^(i|na)-adjective$/.test(predicate.lexeme.entry.senses[0].wordClass) &&
    predicate.lexeme.steps.every((step) => step !== 'intensive' && step !== 'superlative') &&
    dependents.filter(({ type }) => type === 'adverb').length === 1
  );
}

function selectAdverbForm(
  rule: Adverb,
  clause: Clause | undefined,
  isNegated: boolean,
  context: Context,
): Notation {
  const verb = clause && getVerb(clause);
  const aspect = verb && getAspect(verb);
  const isProhibited =
    clause && listDependents(clause, 'negator').some(({ negation }) => negation === 'prohibitive');
  const isRequested = aspect === 'infinitive' || (clause && hasGoverningModal(clause));
  if (isNegated && rule.negative)
    return (
      ((aspect === 'future' || (aspect === 'ongoing' && !clause?.enclitics.includes('pa')) || isProhibited) &&
        rule.futureNegative) ||
      rule.negative
    );
  // "Gaano kalaki" has the noun 大きさ as its predicate.
  const isNoun =
    clause?.predicate.type === 'adjective' && clause.predicate.lexeme.entry.senses[0].wordClass === 'noun';
  if (isNoun && rule.isQuestion && rule.isDegree) return `${rule.ja} の`;
  const isAnyTime = rule === EVER && (isRequested || aspect === 'future');
  if (isAnyTime) return 'いつでも';
  if (
    rule === ALL &&
    clause &&
    isAnimate(getSubject(clause)) &&
    (verb?.entry.voice ?? 'actor') === 'actor' &&
    listArguments(clause, 'ng').length === 0
  )
    return 'みんな';
  if (clause && isGradable(clause) && !context.isQuestion && rule.intensifying) return rule.intensifying;
  if (clause?.predicate.type === 'adjective' && rule.descriptive) return rule.descriptive;
  return (isRequested && rule.requested) || (context.isFormal && rule.formal) || rule.ja;
}

export function translateAdverb(
  dependent: Dependent,
  clause: Clause | undefined,
  isNegated: boolean,
  context: Context,
): Phrase {
  if (dependent.type === 'manner') {
    const degree =
      dependent.degree &&
      translateAdverb({ type: 'adverb', adverb: dependent.degree }, clause, isNegated, context);
    return join(degree, translateManner(dependent.lexeme, context));
  }
  if (dependent.type !== 'adverb') return EMPTY_PHRASE;
  const { rule, span } = dependent.adverb;
  if (rule === EXCESSIVELY && clause && isExcessive(clause))
    return { ...translateSpan(span, 'すぎる'), text: '', reading: '' };
  if (rule !== MORE) return translateSpan(span, selectAdverbForm(rule, clause, isNegated, context));
  // より already says "more".
  const hasStandard =
    clause !== undefined &&
    [clause, ...listDependents(clause, 'complement').map((each) => each.clause)]
      .flatMap(({ dependents }) => dependents)
      .some((each) =>
        each.type === 'oblique'
          ? each.preposition === KAYSA
          : each.type === 'subordinate' && each.conjunction.suffix === 'より',
      );
  return hasStandard ? EMPTY_PHRASE : translateSpan(span, getComparativeAdverb(clause, context));
}

/** Returns the adverb for na, pa, muna and their combinations. */
export function getAspectualAdverb(
  clause: Clause,
  frame: Frame,
  isNegated: boolean,
  context: Context,
): Notation {
  const has = (enclitic: string): boolean => clause.enclitics.includes(enclitic);
  const isStatement = (frame.mood ?? 'statement') === 'statement';
  if (frame.predicate.text.endsWith('たことがある') && !isNegated) return '';
  if (has('rin') && !has('pa') && isAdditive(clause, context)) return 'また';
  if (has('muna'))
    return isNegated ? '今=いま は' : PAUSE_VERBS.has(frame.governor?.verb ?? '') ? 'ちょっと' : 'まず';
  const verb = getVerb(clause);
  if (has('pa') && has('lang')) return verb && getAspect(verb) === 'future' ? 'これから' : 'まだ';
  if (has('pa') && !has('rin') && !isNegated) {
    const amount = clause.predicate.type === 'nominal' ? clause.predicate.phrase : undefined;
    if (amount?.head.type === 'amount' && hasClass(amount, 'time') && !isAnimate(frame.subject))
      return 'あと';
    const hasAmount = frame.complements.some(({ phrase }) => listModifiers(phrase, 'quantity').length > 0);
    const isDesired = [clause.predicate, ...clause.dependents].some(
      (each) => each.type === 'modal' && each.modal.rule === DESIRE,
    );
    if (frame.mood === 'request' || isDesired) return hasAmount ? 'あと' : 'もっと';
  }
  if (has('pa') && !(has('na') && isNegated)) {
    const isState =
      ((clause.predicate.type !== 'verb' || hasGoverningModal(clause)) && !hasQuestionWord(clause)) ||
      /いる$/.test(frame.predicate.text) ||
      has('rin');
    return isNegated || (isState && context.level !== 'subordinate') ? 'まだ' : '';
  }
  if (!has('na') || has('lang')) return '';
  if (has('naman')) return 'また';
  // With a duration, na says "by now" rather than "no longer".
  if (frame.obliques.some(({ phrase }) => phrase.head.type === 'amount')) return '';
  const isAverse = [clause.predicate, ...clause.dependents].some(
    (each) => each.type === 'modal' && each.modal.rule === AVERSION,
  );
  if (isNegated || isAverse) return 'もう';
  const hasSetIn =
    verb !== undefined && getAspect(verb) === 'ongoing' && frame.predicate.text.endsWith('くる');
  if (
    hasComparative(clause) ||
    hasPastAdverbial(clause) ||
    frame.predicate.text.endsWith('ところ') ||
    hasSetIn
  )
    return '';
  const isCounted = clause.predicate.type === 'nominal' && clause.predicate.phrase.head.type !== 'word';
  const hasTime = frame.obliques.some(({ phrase }) => hasClass(phrase, 'time')) || frame.subject?.isFocused;
  const isNews = clause.predicate.type === 'verb' && !context.isQuestion && !getPronoun(frame.subject);
  return isStatement &&
    !hasTime &&
    !isNews &&
    context.level === 'main' &&
    !hasGoverningModal(clause) &&
    !isCounted &&
    !context.isFormal
    ? 'もう'
    : '';
}

/** Whether rin adds the whole event (また) rather than its subject (も). */
export function isAdditive(clause: Clause, context: Context): boolean {
  const verb = getVerb(clause);
  return verb !== undefined && context.isFormal && (verb.entry.voice !== 'actor' || isQuoting(verb));
}
