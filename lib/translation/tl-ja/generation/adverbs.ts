import {
  getAspect,
  getSubject,
  getVerb,
  hasGoverningModal,
  isAnimate,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Dependent } from '../analysis/tree';
import { getPredicateWord, isProhibited } from '../clause-queries';
import { IRREGULAR_ADVERBS, POSTURES } from '../grammar/adjectives';
import { ALL, EVER, EXCESSIVELY, MORE, type Adverb } from '../grammar/adverbs';
import { KAYSA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { GOAL_VERBS } from '../grammar/verbs';
import type { Context } from './context';
import { isContinued, isExcessive, translateDegree } from './degree';
import { replaceEnding } from './endings';
import {
  EMPTY_PHRASE,
  inflect,
  join,
  translateLexeme,
  translateSpan,
  type Inflectable,
  type Phrase,
} from './phrase';

const PLACE_ADVERB = /[外内国所]で$/;

function convertToAdverb(word: Inflectable, { entry, span }: Lexeme): Phrase {
  const irregularAdverb = IRREGULAR_ADVERBS.get(word.text);
  const { wordClass } = entry.senses[0];
  if (irregularAdverb) return { ...join(irregularAdverb), glosses: word.glosses };
  // A naka- state accompanies the action: 笑顔で, 裸足で.
  if (/^(noun|no-adjective)$/.test(wordClass) && span.key.startsWith('naka')) return join(word, 'で');
  return ['adverb', 'expression', 'prenominal'].includes(wordClass) ? word : inflect(word, 'adverbial');
}

function translateManner(lexeme: Lexeme, context: Context): Phrase {
  const word = translateLexeme(lexeme);
  if (lexeme.entry.pos === 'adverb') return word;
  return join(translateDegree(lexeme, context), convertToAdverb(word, lexeme));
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

/** Whether the clause denies a habit or something to come, rather than something past. */
function deniesFuture(clause: Clause): boolean {
  const verb = getVerb(clause);
  const aspect = verb && getAspect(verb);
  return (
    aspect === 'future' || (aspect === 'ongoing' && !clause.enclitics.includes('pa')) || isProhibited(clause)
  );
}

/** Whether lahat can only count the subject, and that is people. */
function countsPeople(clause: Clause): boolean {
  const isActorVoice = (getVerb(clause)?.entry.voice ?? 'actor') === 'actor';
  return isActorVoice && isAnimate(getSubject(clause)) && listArguments(clause, 'ng').length === 0;
}

/** Returns the form that the predicate of an affirmative `clause` selects, if `rule` has one. */
function selectByPredicate(rule: Adverb, clause: Clause, context: Context): Notation | undefined {
  const { predicate } = clause;
  if (rule === ALL) return countsPeople(clause) ? 'みんな' : undefined;
  if (predicate.type === 'adjective') {
    // "Gaano kalaki" has the noun 大きさ as its predicate.
    const isNoun = predicate.lexeme.entry.senses[0].wordClass === 'noun';
    if (isNoun && rule.isQuestion && rule.isDegree) return `${rule.ja} の`;
    return (isGradable(clause) && !context.isQuestion && rule.intensifying) || rule.descriptive;
  }
  const verb = getVerb(clause);
  const aspect = verb && getAspect(verb);
  const isRequested = aspect === 'infinitive' || hasGoverningModal(clause);
  if (rule === EVER && (isRequested || aspect === 'future')) return 'いつでも';
  return isRequested ? rule.requested : undefined;
}

function selectAdverbForm(
  rule: Adverb,
  clause: Clause | undefined,
  isNegated: boolean,
  context: Context,
): Notation {
  if (isNegated && rule.negative)
    return (clause && deniesFuture(clause) && rule.futureNegative) || rule.negative;
  return (clause && selectByPredicate(rule, clause, context)) || (context.isFormal && rule.formal) || rule.ja;
}

export function translateAdverb(
  dependent: Dependent,
  clause: Clause | undefined,
  isNegated: boolean,
  context: Context,
): Phrase {
  if (dependent.type === 'manner') {
    if (dependent.lexeme.entry.tl === 'patuloy' && clause && isContinued(clause))
      return { ...translateLexeme(dependent.lexeme), text: '', reading: '' };
    // "Sa ibang bansa" is 海外で in the dictionary, and 海外に where somebody lives or ends up.
    const word = clause ? getPredicateWord(clause) : '';
    const isPlace =
      dependent.lexeme.entry.tl.startsWith('sa ') && PLACE_ADVERB.test(dependent.lexeme.entry.senses[0].ja);
    if (isPlace && (GOAL_VERBS.has(word) || POSTURES.has(word)))
      return replaceEnding(translateLexeme(dependent.lexeme), /で$/, 'に');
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
