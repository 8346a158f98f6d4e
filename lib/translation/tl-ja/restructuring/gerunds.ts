// A gerund and its modifiers, read as a clause.
import { getPronoun, hasClass } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Dependent, Modifier, NounPhrase } from '../analysis/tree';

/** Returns the clause that a gerund and its modifiers stand for: pag-inom ng gamot is uminom ng gamot. */
export function createGerundClause(phrase: NounPhrase, lexeme: Lexeme): Clause {
  const isTransitive = lexeme.entry.senses.some((sense) => sense.isTransitive);
  const dependents = phrase.modifiers.flatMap((modifier, index): Dependent[] => {
    if (modifier.type === 'oblique' || modifier.type === 'aside') return [modifier];
    if (modifier.type === 'relative' && modifier.clause.predicate.type === 'adjective')
      return [{ type: 'manner', lexeme: modifier.clause.predicate.lexeme }];
    if (modifier.type !== 'possessor') return [];
    const hasLaterPossessor = phrase.modifiers.slice(index + 1).some(({ type }) => type === 'possessor');
    const isActor =
      hasLaterPossessor ||
      getPronoun(modifier.phrase)?.person !== undefined ||
      (!isTransitive && !hasClass(modifier.phrase, 'place'));
    return [{ type: 'argument', case: isActor ? 'ang' : 'ng', phrase: modifier.phrase }];
  });
  // A gerund has no voice, and the cases above are those of the actor voice.
  const entry: Lexeme['entry'] = { ...lexeme.entry, voice: 'actor' };
  return { predicate: { type: 'verb', lexeme: { ...lexeme, entry, steps: [] } }, dependents, enclitics: [] };
}

export function isClausalModifier(modifier: Modifier): boolean {
  if (modifier.type === 'relative')
    return modifier.clause.predicate.type === 'adjective' && modifier.clause.dependents.length === 0;
  return modifier.type === 'oblique' || modifier.type === 'aside' || modifier.type === 'possessor';
}
