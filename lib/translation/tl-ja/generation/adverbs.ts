import {
  getPronoun,
  getVerb,
  hasClass,
  hasGoverningModal,
  hasQuestionWord,
  isQuoting,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Dependent } from '../analysis/tree';
import { IRREGULAR_ADVERBS } from '../grammar/adjectives';
import { EXCESSIVELY, MORE } from '../grammar/adverbs';
import { KAYSA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { isExcessive, translateDegree } from './adjective-frame';
import type { Context, Frame } from './context';
import { EMPTY_PHRASE, inflect, join, translateLexeme, translateSpan, type Phrase } from './phrase';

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
  if (rule !== MORE)
    return translateSpan(span, (isNegated && rule.negative) || (context.isFormal && rule.formal) || rule.ja);
  // より already says "more".
  const hasStandard =
    clause !== undefined &&
    clause.dependents.some((each) =>
      each.type === 'oblique'
        ? each.preposition === KAYSA
        : each.type === 'subordinate' && each.conjunction.suffix === 'より',
    );
  return hasStandard
    ? EMPTY_PHRASE
    : translateSpan(span, context.isFormal || context.level === 'relative' ? 'より' : rule.ja);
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
  if (has('muna')) return isNegated ? '今=いま は' : 'まず';
  if (has('pa') && has('lang')) return 'まだ';
  if (has('pa') && !(has('na') && isNegated)) {
    const isState =
      (clause.predicate.type !== 'verb' && !hasQuestionWord(clause)) ||
      /いる$/.test(frame.predicate.text) ||
      has('rin');
    return isNegated || (isState && context.level !== 'subordinate') ? 'まだ' : '';
  }
  if (!has('na') || has('lang')) return '';
  if (has('naman')) return 'また';
  // With a duration, na says "by now" rather than "no longer".
  if (frame.obliques.some(({ phrase }) => phrase.head.type === 'amount')) return '';
  if (isNegated) return 'もう';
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
