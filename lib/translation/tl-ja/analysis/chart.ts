// The parsing toolkit. A parser returns every analysis that starts at a position, each with its cost.
import type { Case } from '../grammar/pronouns';
import type { Lattice } from './lexemes';
import type { Clause, NounPhrase, Oblique, Utterance } from './tree';

export interface Parse<Node> {
  node: Node;
  end: number;
  cost: number;
  /** Whether some part of it was chosen over another analysis that cost almost the same. */
  isAmbiguous?: boolean;
  /** The enclitics that no phrase or clause inside has claimed. */
  enclitics: readonly string[];
}

export type Parser<Node> = (chart: Chart, position: number) => readonly Parse<Node>[];

/** The parsers for what nests inside phrases. They are passed in, because they also contain phrases. */
export interface RecursiveParsers {
  parseClause: Parser<Clause>;
  parsePrenominalClause: Parser<Clause>;
  parseOblique: Parser<Oblique>;
  parseNounPhrase: Parser<NounPhrase>;
  parseCase: (chart: Chart, position: number, expectedCase: Case) => Parse<NounPhrase>[];
  parseUtterance: (chart: Chart, start: number, end: number) => Parse<Utterance>;
}

export interface Chart extends Lattice, RecursiveParsers {
  isQuestion: boolean;
  isWritten: boolean;
  /** How many more analyses may be combined. At zero, every parser fails. */
  remainingWork: number;
  /** The most positions that one analysis may cover. */
  maxLength: number;
  /** The parses of each memoized parser, by position. */
  cache: (readonly Parse<unknown>[])[][];
}

/** The most analyses kept for one stretch of the sentence. */
const BEAM_WIDTH = 3;
/** An analysis that costs this much more than the best one of the same stretch is dropped. */
const BEAM_MARGIN = 2.5;
const CLOSE_MARGIN = 0.15;
export const ROUNDING_MARGIN = 0.001;
const MAX_COST_PER_POSITION = 1.1;
const MAX_WORD_COST = 7;
const NO_ENCLITICS: readonly string[] = [];

export function succeed<Node>(node: Node, position: number, cost = 0): Parse<Node>[] {
  return [{ node, end: position, cost, enclitics: NO_ENCLITICS }];
}

/** Continues each of `parses` with `parseNext`, adding up costs and enclitics. */
export function chain<First, Next>(
  parses: readonly Parse<First>[],
  parseNext: (position: number, node: First, cost: number) => readonly Parse<Next>[],
): Parse<Next>[] {
  const results: Parse<Next>[] = [];
  for (const first of parses) {
    for (const next of parseNext(first.end, first.node, first.cost)) {
      const enclitics =
        next.enclitics.length === 0 ? first.enclitics : first.enclitics.concat(next.enclitics);
      results.push({
        node: next.node,
        end: next.end,
        cost: first.cost + next.cost,
        enclitics,
        isAmbiguous: first.isAmbiguous || next.isAmbiguous,
      });
    }
  }
  return results;
}

/** Converts each node and adds a cost. An infinite cost rejects the analysis. */
export function mapParses<Input, Output>(
  parses: readonly Parse<Input>[],
  convert: (node: Input) => Output,
  cost: number | ((node: Input) => number) = 0,
): Parse<Output>[] {
  const results: Parse<Output>[] = [];
  for (const parse of parses) {
    const addedCost = typeof cost === 'number' ? cost : cost(parse.node);
    if (addedCost === Infinity) continue;
    results.push({
      node: convert(parse.node),
      end: parse.end,
      cost: parse.cost + addedCost,
      enclitics: parse.enclitics,
      isAmbiguous: parse.isAmbiguous,
    });
  }
  return results;
}

export function addCost<Node>(
  parses: readonly Parse<Node>[],
  cost: number | ((node: Node) => number),
): Parse<Node>[] {
  return mapParses(parses, (node) => node, cost);
}

export function filterParses<Node>(
  parses: readonly Parse<Node>[],
  isAccepted: (node: Node) => boolean,
): Parse<Node>[] {
  return parses.filter((parse) => isAccepted(parse.node));
}

/** An equal cost is one analysis reached in two ways, and so no ambiguity. */
function isNearTie(best: Parse<unknown>, alternative: Parse<unknown>): boolean {
  const margin = alternative.cost - best.cost;
  return margin > ROUNDING_MARGIN && margin < CLOSE_MARGIN;
}

/** Keeps the cheapest parse of each signature among parses with one end. */
function selectBest<Node>(parses: Parse<Node>[], getSignature: (node: Node) => string): Parse<Node>[] {
  if (parses.length === 1) return parses;
  const bestBySignature = new Map<string, Parse<Node>>();
  parses.sort((first, second) => first.cost - second.cost);
  const maximumCost = (parses[0]?.cost ?? 0) + BEAM_MARGIN;
  for (const parse of parses) {
    if (bestBySignature.size === BEAM_WIDTH || parse.cost > maximumCost) break;
    const signature = getSignature(parse.node);
    const best = bestBySignature.get(signature);
    if (!best) bestBySignature.set(signature, parse);
    else if (isNearTie(best, parse)) bestBySignature.set(signature, { ...best, isAmbiguous: true });
  }
  return [...bestBySignature.values()];
}

/** Keeps the continuations that are cheap enough to enter the beam, so that no node is built for the others. */
export type BeamFilter = <Next>(continuations: readonly Parse<Next>[]) => Parse<Next>[];

/** The parses that a search has reached, and the lowest of their costs, both by end position. */
interface Beam<Node> {
  parses: Parse<Node>[][];
  lowestCosts: number[];
}

function isViable(beam: Beam<unknown>, end: number, cost: number): boolean {
  return cost <= (beam.lowestCosts[end] ?? Infinity) + BEAM_MARGIN;
}

function addToBeam<Node>(beam: Beam<Node>, parses: readonly Parse<Node>[]): void {
  for (const parse of parses) {
    if (!isViable(beam, parse.end, parse.cost)) continue;
    (beam.parses[parse.end] ??= []).push(parse);
    beam.lowestCosts[parse.end] = Math.min(beam.lowestCosts[parse.end] ?? Infinity, parse.cost);
  }
}

/**
 * Returns `initialParses` and everything that repeated `extend` steps make of them. Nodes with the same end
 * and signature behave alike from there on, so only the cheapest is kept. Every step must consume input.
 */
export function searchBeam<Node>(
  initialParses: readonly Parse<Node>[],
  extend: (position: number, node: Node, cost: number, keepViable: BeamFilter) => readonly Parse<Node>[],
  getSignature: (node: Node) => string,
): Parse<Node>[] {
  if (initialParses.length === 0) return [];
  const beam: Beam<Node> = { parses: [], lowestCosts: [] };
  addToBeam(beam, initialParses);
  const results: Parse<Node>[] = [];
  for (let end = 0; end < beam.parses.length; end++) {
    const parses = beam.parses[end];
    if (!parses) continue;
    for (const parse of selectBest(parses, getSignature)) {
      results.push(parse);
      const extensions = chain([parse], (position, node, cost) =>
        extend(position, node, cost, (continuations) =>
          continuations.filter((next) => isViable(beam, next.end, cost + next.cost)),
        ),
      );
      addToBeam(beam, extensions);
    }
  }
  return results;
}

export function prune<Node>(
  parses: readonly Parse<Node>[],
  getSignature: (node: Node) => string,
): readonly Parse<Node>[] {
  return parses.length <= 1 ? parses : searchBeam(parses, () => [], getSignature);
}

/** Drops the parses that are far costlier than another with the same end, or that cost more than separate words would. */
function dropCostlyParses<Node>(
  parses: readonly Parse<Node>[],
  position: number,
  maxLength: number,
): readonly Parse<Node>[] {
  if (parses.length === 0) return parses;
  const lowestCosts: number[] = [];
  for (const { end, cost } of parses) lowestCosts[end] = Math.min(lowestCosts[end] ?? Infinity, cost);
  return parses.filter(
    ({ end, cost }) =>
      end - position <= maxLength &&
      cost <= (lowestCosts[end] ?? 0) + BEAM_MARGIN &&
      cost <= MAX_WORD_COST + MAX_COST_PER_POSITION * (end - position),
  );
}

let memoizedParserCount = 0;

/** Runs `parser` at most once for each position of a chart, within the chart's limits. */
export function memoize<Node>(parser: Parser<Node>): Parser<Node> {
  const parserIndex = memoizedParserCount++;
  return (chart, position) => {
    if (chart.remainingWork <= 0 || position >= 2 * chart.tokens.length) return [];
    const parsesByPosition = (chart.cache[parserIndex] ??= []);
    const parses = (parsesByPosition[position] ??= dropCostlyParses(
      parser(chart, position),
      position,
      chart.maxLength,
    ));
    chart.remainingWork -= parses.length;
    return parses as readonly Parse<Node>[];
  };
}

/** Keeps each node of `parses`, and moves its end past what `parseNext` matches. */
export function skip<Node>(
  parses: readonly Parse<Node>[],
  parseNext: (position: number) => readonly Parse<unknown>[],
): Parse<Node>[] {
  return chain(parses, (position, node) => mapParses(parseNext(position), () => node));
}
