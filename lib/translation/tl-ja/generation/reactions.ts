// An opener that reacts to its clause follows the て form in Japanese: 雨が降らなくてよかったです.
import type { Chunk, Clause } from '../analysis/tree';
import { hasDependent } from '../clause-queries';
import { SPEAKER } from '../grammar/pronouns';
import { createTable, type Notation } from '../grammar/table';
import { createInnerContext, type Context } from './context';
import { endClause } from './endings';
import { join, type Phrase } from './phrase';

const REACTIONS = createTable<Notation>({
  'buti na lang at|mabuti na lang at|mabuti at|buti at': 'よかったです',
  'sayang at': '残念=ざんねん です',
  'pasensiya na kung|pasensiya kung|pasensiya na at|sorry kung|paumanhin kung': 'すみません',
});

/** Returns the Japanese that ends the clause after `opener`, if that is a reaction to it. */
export function findReaction(opener: Chunk | undefined, next: Chunk | undefined): Notation | undefined {
  if (opener?.type !== 'opener' || next?.type !== 'clause') return undefined;
  const isSimple = !hasDependent(next.clause, 'coordinate') && !hasDependent(next.clause, 'modal');
  return isSimple ? REACTIONS.get(opener.words.span.key) : undefined;
}

export function translateReaction(clause: Clause, reaction: Notation, context: Context): Phrase {
  const cause = context.translateClause(
    clause,
    createInnerContext(context, { isPunctual: true, topic: SPEAKER }),
  );
  return join(endClause(cause, 'te'), reaction, '。');
}

/** A reason that is a whole sentence answers "why": バスが故障したからです. */
export function translateLoneReason(chunks: readonly Chunk[], context: Context): Phrase | undefined {
  const [first, ...rest] = chunks;
  if (first?.type !== 'adjunct' || first.dependent.type !== 'subordinate') return undefined;
  const isSentence = rest.length === 1 && rest[0]?.type === 'punctuation' && /^[.!]$/.test(rest[0].text);
  if (!isSentence || first.dependent.conjunction.form !== 'explanatory') return undefined;
  const reason = context.translateClause(first.dependent.clause, createInnerContext(context));
  return join(endClause(reason, 'plain'), 'から です 。');
}
