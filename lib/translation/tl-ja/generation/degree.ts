// Superlatives, intensives, excess and continuation.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { getVerb, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { EXCESSIVELY } from '../grammar/adverbs';
import { INVOLUNTARY_VERBS, STATIVE_VERBS } from '../grammar/verbs';
import type { Context } from './context';
import { attach, inflect, join, makeInflectable, type Inflectable, type Phrase } from './phrase';

export function translateDegree({ steps }: Lexeme, context: Context): Phrase {
  if (steps.includes('superlative')) return join(context.isFormal ? '最も=もっとも' : '一番=いちばん');
  return join(steps.includes('intensive') ? (context.isFormal ? '非常に=ひじょうに' : 'とても') : '');
}

function takesExcessSuffix({ predicate }: Clause): boolean {
  if (predicate.type === 'existential') return predicate.existential.amount !== undefined;
  if (!('lexeme' in predicate)) return false;
  const [sense] = predicate.lexeme.entry.senses;
  if (predicate.type === 'adjective')
    return sense.wordClass === 'i-adjective' || sense.wordClass === 'na-adjective';
  return isJapaneseVerb(sense) && !INVOLUNTARY_VERBS.has(sense.ja) && !/(れる|いる)$/.test(sense.ja);
}

/** Whether masyado becomes the suffix すぎる. After hindi it means "not very". */
export function isExcessive(clause: Clause): boolean {
  return (
    listDependents(clause, 'adverb').some(({ adverb }) => adverb.rule === EXCESSIVELY) &&
    listDependents(clause, 'negator').every(({ negation }) => negation === 'prohibitive') &&
    takesExcessSuffix(clause)
  );
}

export function applyExcess(predicate: Inflectable, clause: Clause): Inflectable {
  return isExcessive(clause)
    ? makeInflectable(attach(inflect(predicate, 'continuative'), 'すぎる'), 'ichidan')
    : predicate;
}

/** Whether patuloy becomes the suffix 続ける. */
export function isContinued(clause: Clause): boolean {
  const sense = getVerb(clause)?.entry.senses[0];
  const isAction =
    sense !== undefined &&
    isJapaneseVerb(sense) &&
    !STATIVE_VERBS.has(sense.ja) &&
    !/(いる|続く|続ける|れる)$/.test(sense.ja);
  return (
    isAction &&
    !isNegated(clause) &&
    listDependents(clause, 'manner').some(({ lexeme }) => lexeme.entry.tl === 'patuloy')
  );
}

export function applyContinuation(predicate: Inflectable, clause: Clause): Inflectable {
  return isContinued(clause) && isJapaneseVerb(predicate)
    ? makeInflectable(attach(inflect(predicate, 'continuative'), '続ける=つづける'), 'ichidan')
    : predicate;
}
