// Decides whether an analysis that has no gap and no unknown word is still too likely to be wrong.
import type { Parse } from './analysis/chart';
import type { Lattice } from './analysis/lexemes';
import type { Utterance } from './analysis/tree';
import { FUNCTION_WORDS } from './grammar/function-words';

const MAX_WORD_COUNT = 17;
const MAX_CLAUSE_COUNT = 3;
/** The structure of a plain sentence costs this much above its words, and this much more for each word. */
const BASE_ALLOWANCE = 1.7;
const ALLOWANCE_PER_WORD = 0.11;
/** A comma between two sentences costs as much as a real flaw, and is none. */
const ALLOWANCE_PER_COMMA = 1;
const FUNCTION_TOKEN_COST = 0.5;

/** Returns what the sentence would cost if each word took its cheapest reading and grammar cost nothing. */
function getLexicalCost({ tokens, spans, lexemes }: Lattice): number {
  const lowestCosts = [0];
  tokens.forEach((token, index) => {
    const readings = [
      ...(lexemes[index] ?? []),
      ...(spans[index] ?? [])
        .filter((span) => FUNCTION_WORDS.has(span.key))
        .map((span) => ({ span, cost: FUNCTION_TOKEN_COST })),
    ].map(({ span, cost }) => ({ next: span.lastTokenIndex + 1, cost }));
    if (!readings.some(({ next }) => next === index + 1))
      readings.push({ next: index + 1, cost: token.type === 'punctuation' ? 0 : 1 });
    for (const { next, cost } of readings)
      lowestCosts[next] = Math.min(lowestCosts[next] ?? Infinity, (lowestCosts[index] ?? 0) + cost);
  });
  return lowestCosts[tokens.length] ?? 0;
}

/** Counts the clauses in any part of the tree that have dependents of their own, as a lone adjective has not. */
function countClauses(node: unknown): number {
  if (typeof node !== 'object' || node === null || 'span' in node) return 0;
  const isClause = 'dependents' in node && Array.isArray(node.dependents) && node.dependents.length > 0;
  return Object.values(node).reduce((count: number, child) => count + countClauses(child), Number(isClause));
}

export function isRisky({ node, cost }: Parse<Utterance>, lattice: Lattice): boolean {
  const wordCount = lattice.tokens.filter(({ type }) => type !== 'punctuation').length;
  const commaCount = lattice.tokens.filter(({ key }) => key === ',').length;
  const allowance = BASE_ALLOWANCE + ALLOWANCE_PER_WORD * wordCount + ALLOWANCE_PER_COMMA * commaCount;
  return (
    wordCount > MAX_WORD_COUNT ||
    countClauses(node) > MAX_CLAUSE_COUNT ||
    cost - getLexicalCost(lattice) > allowance
  );
}
