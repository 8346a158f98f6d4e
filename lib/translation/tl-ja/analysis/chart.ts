// The parsing toolkit. A parser returns every analysis that starts at a position, each with its cost.
import type { Case } from '../grammar/pronouns';
import type { Table } from '../grammar/table';
import type { Lattice, Lexeme } from './lexemes';
import type { Span } from './spans';
import type { Token } from './tokens';
import type { Clause, Match, NounPhrase, Oblique, Utterance } from './tree';

export interface Parse<Node> {
  node: Node;
  end: number;
  cost: number;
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
const MAX_COST_PER_POSITION = 1.1;
const MAX_WORD_COST = 7;
const FUNCTION_WORD_COST = 0.5;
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
      results.push({ node: next.node, end: next.end, cost: first.cost + next.cost, enclitics });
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

/** Keeps the cheapest parse of each signature among parses with one end. */
function selectBest<Node>(parses: Parse<Node>[], getSignature: (node: Node) => string): Parse<Node>[] {
  if (parses.length === 1) return parses;
  const bestBySignature = new Map<string, Parse<Node>>();
  parses.sort((first, second) => first.cost - second.cost);
  const maximumCost = (parses[0]?.cost ?? 0) + BEAM_MARGIN;
  for (const parse of parses) {
    if (bestBySignature.size === BEAM_WIDTH || parse.cost > maximumCost) break;
    const signature = getSignature(parse.node);
    if (!bestBySignature.has(signature)) bestBySignature.set(signature, parse);
  }
  return [...bestBySignature.values()];
}

/** Keeps the continuations that are cheap enough to enter the beam, so that no node is built for the others. */
export type BeamFilter = <Next>(continuations: readonly Parse<Next>[]) => Parse<Next>[];

/**
 * Returns `seeds` and everything that repeated `extend` steps make of them. Nodes with the same end and
 * signature behave alike from there on, so only the cheapest is kept. Every step must consume input.
 */
export function grow<Node>(
  seeds: readonly Parse<Node>[],
  extend: (position: number, node: Node, cost: number, keepViable: BeamFilter) => readonly Parse<Node>[],
  getSignature: (node: Node) => string,
): Parse<Node>[] {
  if (seeds.length === 0) return [];
  const parsesByEnd: Parse<Node>[][] = [];
  const lowestCosts: number[] = [];
  const isViable = (end: number, cost: number): boolean =>
    cost <= (lowestCosts[end] ?? Infinity) + BEAM_MARGIN;
  const addParse = (parse: Parse<Node>): void => {
    if (!isViable(parse.end, parse.cost)) return;
    (parsesByEnd[parse.end] ??= []).push(parse);
    lowestCosts[parse.end] = Math.min(lowestCosts[parse.end] ?? Infinity, parse.cost);
  };
  const extendParse = (position: number, node: Node, cost: number): readonly Parse<Node>[] =>
    extend(position, node, cost, (continuations) =>
      continuations.filter((next) => isViable(next.end, cost + next.cost)),
    );
  seeds.forEach(addParse);
  const results: Parse<Node>[] = [];
  for (let end = 0; end < parsesByEnd.length; end++) {
    const parses = parsesByEnd[end];
    for (const parse of parses ? selectBest(parses, getSignature) : []) {
      results.push(parse);
      chain([parse], extendParse).forEach(addParse);
    }
  }
  return results;
}

export function prune<Node>(
  parses: readonly Parse<Node>[],
  getSignature: (node: Node) => string,
): Parse<Node>[] {
  return grow(parses, () => [], getSignature);
}

/** Drops the parses that are far costlier than another with the same end, or that cost more than separate words would. */
function dropHopelessParses<Node>(
  parses: readonly Parse<Node>[],
  position: number,
  maxLength: number,
): Parse<Node>[] {
  if (parses.length === 0) return [];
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
    const parses = (parsesByPosition[position] ??= dropHopelessParses(
      parser(chart, position),
      position,
      chart.maxLength,
    ));
    chart.remainingWork -= parses.length;
    return parses as readonly Parse<Node>[];
  };
}

/** Returns the token that starts at `position`; none starts between a stem and its linker. */
export function getToken(chart: Chart, position: number): Token | undefined {
  return position % 2 === 0 ? chart.tokens[position / 2] : undefined;
}

export function getSpans(chart: Chart, position: number): readonly Span[] {
  return (position % 2 === 0 && chart.spans[position / 2]) || [];
}

export function createSpanParse<Node>(node: Node, span: Span, cost = FUNCTION_WORD_COST): Parse<Node> {
  return { node, end: span.end, cost: cost + span.cost, enclitics: span.enclitics };
}

export function matchTable<Rule>(chart: Chart, position: number, table: Table<Rule>): Parse<Match<Rule>>[] {
  const results: Parse<Match<Rule>>[] = [];
  for (const span of getSpans(chart, position)) {
    const rule = table.get(span.key);
    if (rule !== undefined) results.push(createSpanParse({ rule, span }, span));
  }
  return results;
}

export function matchWords(chart: Chart, position: number, ...keys: string[]): Parse<Span>[] {
  return getSpans(chart, position)
    .filter((span) => keys.includes(span.key))
    .map((span) => createSpanParse(span, span));
}

/** Matches one of `keys`, or nothing. */
export function matchOptionalWords(chart: Chart, position: number, ...keys: string[]): Parse<null>[] {
  return [...succeed(null, position), ...mapParses(matchWords(chart, position, ...keys), () => null)];
}

export function matchLexemes(
  chart: Chart,
  position: number,
  isAccepted: (lexeme: Lexeme) => boolean,
): Parse<Lexeme>[] {
  return ((position % 2 === 0 && chart.lexemes[position / 2]) || []).filter(isAccepted).map((lexeme) => ({
    node: lexeme,
    end: lexeme.span.end,
    cost: lexeme.cost,
    enclitics: lexeme.span.enclitics,
  }));
}

/** Matches -ng or na. */
export function matchLinker(chart: Chart, position: number): Parse<null>[] {
  if (position % 2 === 1) return succeed(null, position + 1);
  const token = getToken(chart, position);
  if (token?.key !== 'na' || token.enclitics.length > 0) return [];
  // After a vowel the linker is normally -ng, so na there is more often "already".
  const followsVowel = /[aeiou]$/.test(getToken(chart, position - 2)?.key ?? '');
  return succeed(null, position + 2, followsVowel ? 0.7 : 0.2);
}

/** Matches a linker, or its absence at `omissionCost`. */
export function matchOptionalLinker(chart: Chart, position: number, omissionCost: number): Parse<null>[] {
  return [
    ...matchLinker(chart, position),
    ...(position % 2 === 0 ? succeed(null, position, omissionCost) : []),
  ];
}

export function matchComma(chart: Chart, position: number): Parse<null>[] {
  return getToken(chart, position)?.key === ',' ? succeed(null, position + 2) : [];
}

/** Matches nothing, or a comma at `commaCost`. */
export function matchOptionalComma(chart: Chart, position: number, commaCost = 0): Parse<null>[] {
  return [...succeed(null, position), ...addCost(matchComma(chart, position), commaCost)];
}

/** Keeps each node of `parses`, and moves its end past what `parseNext` matches. */
export function skip<Node>(
  parses: readonly Parse<Node>[],
  parseNext: (position: number) => readonly Parse<unknown>[],
): Parse<Node>[] {
  return chain(parses, (position, node) => mapParses(parseNext(position), () => node));
}

/** Whether a full stop, a closing mark or the end of the sentence is at `position`, so that nothing can continue. */
export function isStop(chart: Chart, position: number): boolean {
  return position % 2 === 0 && '.!?;)”'.includes(getToken(chart, position)?.key ?? '.');
}
