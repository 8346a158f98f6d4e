import { getCharacterClass, listUnknownWordLengths } from './character-class';
import type { Morpheme, MorphemesBySurface, Token, TokenizerModel } from './types';

/** The pack omits longer IPADIC words, which are names that shorter words spell out. */
export const MAX_SURFACE_LENGTH = 12;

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

/** Returns every substring of `text` that could be a word: the keys that `tokenizeText` looks up. */
export function listSurfaceCandidates(text: string): string[] {
  const surfaces = new Set<string>();
  for (const segment of text.split(/([、。\s0-9「」()!?])/)) {
    for (let start = 0; start < segment.length; start++) {
      const lastEnd = Math.min(segment.length, start + MAX_SURFACE_LENGTH);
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
  for (let end = start + 1; end <= Math.min(text.length, start + MAX_SURFACE_LENGTH); end++) {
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
