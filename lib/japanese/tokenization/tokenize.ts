import { getCharacterClass, listUnknownWordLengths } from './character-class';
import type { Morpheme, MorphemesBySurface, Token, TokenizerModel } from './types';

/** The pack omits longer IPADIC words, which are names that shorter words spell out. Only loanwords run long. */
const MAX_WORD_LENGTH = 7;
const MAX_LOANWORD_LENGTH = 14;
const KATAKANA_RUN = /[ァ-ヺー]*/y;

/** IPADIC's context of the start and the end of a sentence. */
const BOUNDARY_CONTEXT_ID = 0;

/** The end of the cheapest sequence of words that finishes with `morpheme`. */
interface LatticeNode {
  surface: string;
  morpheme: Morpheme | null;
  isKnown: boolean;
  contextId: number;
  totalCost: number;
  previous: LatticeNode | null;
}

type Candidate = Pick<LatticeNode, 'surface' | 'isKnown'> & { morpheme: Morpheme };

/** Returns the index after the longest word that the pack can hold at `start`. */
function findLastEnd(text: string, start: number): number {
  KATAKANA_RUN.lastIndex = start;
  const loanwordLength = Math.min(KATAKANA_RUN.exec(text)?.[0].length ?? 0, MAX_LOANWORD_LENGTH);
  return Math.min(text.length, start + Math.max(MAX_WORD_LENGTH, loanwordLength));
}

/** Whether `tokenizeText` would ever look up `surface`. */
export function isSearchableSurface(surface: string): boolean {
  return findLastEnd(surface, 0) === surface.length;
}

/** Returns every substring of `text` that could be a word: the keys that `tokenizeText` looks up. */
export function listSurfaceCandidates(text: string): string[] {
  const surfaces = new Set<string>();
  // IPADIC has no surrogate pairs, and half of one is not valid text for SQLite.
  for (const segment of text.replace(/[\ud800-\udfff]/g, ' ').split(/([、。\s0-9「」()!?])/)) {
    for (let start = 0; start < segment.length; start++) {
      const lastEnd = findLastEnd(segment, start);
      for (let end = start + 1; end <= lastEnd; end++) surfaces.add(segment.slice(start, end));
    }
  }
  return [...surfaces];
}

function listCandidates(
  text: string,
  start: number,
  model: TokenizerModel,
  morphemes: MorphemesBySurface,
): Candidate[] {
  const candidates: Candidate[] = [];
  const lastEnd = findLastEnd(text, start);
  for (let end = start + 1; end <= lastEnd; end++) {
    const surface = text.slice(start, end);
    for (const morpheme of morphemes.get(surface) ?? [])
      candidates.push({ surface, morpheme, isKnown: true });
  }
  const characterClass = getCharacterClass(text.charAt(start));
  const isOpenClass = ['katakana', 'digit', 'letter'].includes(characterClass);
  if (candidates.length > 0 && !isOpenClass) return candidates;
  for (const length of listUnknownWordLengths(text, start)) {
    const surface = text.slice(start, start + length);
    if (morphemes.has(surface)) continue;
    for (const morpheme of model.unknownMorphemes[characterClass]) {
      candidates.push({ surface, morpheme, isKnown: false });
    }
  }
  return candidates;
}

function findCheapestPredecessor(
  nodes: LatticeNode[],
  contextId: number,
  model: TokenizerModel,
): Pick<LatticeNode, 'previous' | 'totalCost'> {
  let previous: LatticeNode | null = null;
  let totalCost = Infinity;
  for (const node of nodes) {
    const cost =
      node.totalCost + (model.connectionCosts[node.contextId * model.contextCount + contextId] ?? 0);
    if (cost < totalCost) [previous, totalCost] = [node, cost];
  }
  return { previous, totalCost };
}

function collectTokens(lastNode: LatticeNode | null, model: TokenizerModel): Token[] {
  const tokens: Token[] = [];
  for (let node = lastNode; node?.morpheme; node = node.previous) {
    const { surface, morpheme, isKnown } = node;
    const { pos = '', conjugation = '', form = '' } = model.tags[morpheme.tagId] ?? {};
    const lemma = morpheme.lemma || surface;
    tokens.push({ surface, lemma, reading: morpheme.reading || surface, pos, conjugation, form, isKnown });
  }
  return tokens.reverse();
}

/**
 * Splits NFKC-normalised `text` into its cheapest sequence of words, by a Viterbi search. The surfaces
 * concatenate to `text`. `morphemes` holds the rows for `listSurfaceCandidates(text)`.
 */
export function tokenizeText(text: string, model: TokenizerModel, morphemes: MorphemesBySurface): Token[] {
  const nodesByEnd: LatticeNode[][] = Array.from({ length: text.length + 1 }, () => []);
  nodesByEnd[0] = [
    {
      surface: '',
      morpheme: null,
      isKnown: true,
      contextId: BOUNDARY_CONTEXT_ID,
      totalCost: 0,
      previous: null,
    },
  ];
  for (let start = 0; start < text.length; start++) {
    const predecessors = nodesByEnd[start] ?? [];
    if (predecessors.length === 0) continue;
    for (const { surface, morpheme, isKnown } of listCandidates(text, start, model, morphemes)) {
      const contextId = model.tags[morpheme.tagId]?.contextId ?? BOUNDARY_CONTEXT_ID;
      const { previous, totalCost } = findCheapestPredecessor(predecessors, contextId, model);
      const node = { surface, morpheme, isKnown, contextId, previous, totalCost: totalCost + morpheme.cost };
      nodesByEnd[start + surface.length]?.push(node);
    }
  }
  const { previous } = findCheapestPredecessor(nodesByEnd[text.length] ?? [], BOUNDARY_CONTEXT_ID, model);
  return collectTokens(previous, model);
}
