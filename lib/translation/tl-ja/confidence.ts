// Decides whether an analysis that has no gap and no unknown word is still too likely to be wrong.
import type { Parse } from './analysis/chart';
import { getSubject, getVerb, hasPersonalPronoun, listArguments, listDependents } from './analysis/features';
import type { Lattice } from './analysis/lexemes';
import type { Clause, Utterance } from './analysis/tree';
import { FUNCTION_WORDS } from './grammar/function-words';

/** A sentence is approximate when its risk score reaches this, which no single weak sign does. */
const RISK_THRESHOLD = 1.2;
const RISK_WEIGHTS = {
  /** For each unit by which the structure costs more than a plain sentence of its length. */
  excessCost: 0.5,
  ambiguousAnalysis: 0.6,
  /** For each part of the sentence after the first that no conjunction joins. */
  extraChunk: 0.5,
  /** For each word above `PLAIN_WORD_COUNT`. */
  extraWord: 0.15,
  /** For each clause above `PLAIN_CLAUSE_COUNT`. */
  extraClause: 0.4,
};
const PLAIN_WORD_COUNT = 12;
const PLAIN_CLAUSE_COUNT = 2;
const PLAIN_COST_PER_WORD = 0.11;
/** A comma between two sentences, or a cleft (ako ang tumawag), costs as much as a real flaw and is none. */
const PLAIN_COST_PER_COMMA = 1;
const PLAIN_COST_PER_CLEFT = 1.5;
const FUNCTION_TOKEN_COST = 0.5;

interface RiskyConstruction {
  risk: number;
  isPresent: (clause: Clause) => boolean;
}

const RISKY_CONSTRUCTIONS: readonly RiskyConstruction[] = [
  // The verb's sense and voice were derived from its root, since the dictionary lacks this form.
  { risk: 0.7, isPresent: (clause) => getVerb(clause)?.steps.includes('affixed') ?? false },
  { risk: 0.5, isPresent: (clause) => getVerb(clause)?.steps.includes('root') ?? false },
  // Who has whom do what is often misread.
  { risk: 0.5, isPresent: (clause) => /(させる|もらう)$/.test(getVerb(clause)?.entry.senses[0].ja ?? '') },
  // Many idioms are built on may and wala.
  { risk: 0.5, isPresent: ({ predicate }) => predicate.type === 'existential' },
  // A ng phrase has no fixed role after a predicate that is no verb.
  { risk: 0.9, isPresent: hasUnexplainedNgPhrase },
  // The subject of the second clause has to be inferred.
  {
    risk: 0.6,
    isPresent: (clause) =>
      listDependents(clause, 'coordinate').some(
        ({ clause: next }) => !hasPersonalPronoun(next) && !getSubject(next),
      ),
  },
  // sana is a hope, a regret or a polite intention.
  {
    risk: 0.6,
    isPresent: (clause) =>
      clause.enclitics.includes('sana') ||
      listDependents(clause, 'modal').some(({ modal }) => modal.span.key === 'sana'),
  },
];

function hasUnexplainedNgPhrase(clause: Clause): boolean {
  const { predicate } = clause;
  const isExclamation = predicate.type === 'adjective' && predicate.lexeme.steps.includes('intensive');
  if (predicate.type === 'verb' || predicate.type === 'modal' || isExclamation) return false;
  return listArguments(clause, 'ng').some(
    ({ phrase, isExperiencer }) => !isExperiencer && phrase.head.type !== 'amount',
  );
}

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

function isClause(node: object): node is Clause {
  return 'predicate' in node && 'dependents' in node;
}

/** Lists the clauses in any part of the tree. */
function listClauses(node: unknown): Clause[] {
  if (typeof node !== 'object' || node === null || 'span' in node) return [];
  return [...(isClause(node) ? [node] : []), ...Object.values(node).flatMap(listClauses)];
}

function isCleft(clause: Clause): boolean {
  return getSubject(clause)?.head.type === 'relative';
}

/** Returns a score that grows with the evidence that the analysis, or its translation, is wrong. */
function computeRiskScore({ node, cost, isAmbiguous }: Parse<Utterance>, lattice: Lattice): number {
  const wordCount = lattice.tokens.filter(({ type }) => type !== 'punctuation').length;
  const commaCount = lattice.tokens.filter(({ key }) => key === ',').length;
  const chunkCount = node.chunks.filter(
    ({ type }) => !['punctuation', 'opener', 'tag'].includes(type),
  ).length;
  const clauses = listClauses(node);
  const cleftCount = clauses.filter(isCleft).length;
  // A lone adjective is no clause to the reader, and a cleft is only one.
  const clauseCount = clauses.filter(({ dependents }) => dependents.length > 0).length - cleftCount;
  const plainCost =
    getLexicalCost(lattice) +
    PLAIN_COST_PER_WORD * wordCount +
    PLAIN_COST_PER_COMMA * commaCount +
    PLAIN_COST_PER_CLEFT * cleftCount;
  const risks = [
    RISK_WEIGHTS.excessCost * (cost - plainCost),
    isAmbiguous ? RISK_WEIGHTS.ambiguousAnalysis : 0,
    RISK_WEIGHTS.extraChunk * (chunkCount - 1),
    RISK_WEIGHTS.extraWord * (wordCount - PLAIN_WORD_COUNT),
    RISK_WEIGHTS.extraClause * (clauseCount - PLAIN_CLAUSE_COUNT),
    ...RISKY_CONSTRUCTIONS.map(({ risk, isPresent }) => (clauses.some(isPresent) ? risk : 0)),
  ];
  return risks.filter((risk) => risk > 0).reduce((sum, risk) => sum + risk, 0);
}

export function isRisky(analysis: Parse<Utterance>, lattice: Lattice): boolean {
  return computeRiskScore(analysis, lattice) >= RISK_THRESHOLD;
}
