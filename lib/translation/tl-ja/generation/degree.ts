// Superlatives, intensives and excess.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause } from '../analysis/tree';
import { EXCESSIVELY } from '../grammar/adverbs';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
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
