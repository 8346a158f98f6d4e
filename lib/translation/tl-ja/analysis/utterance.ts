// The top of the analysis: the cheapest sequence of chunks that covers the sentence.
import { chain, grow, mapParses, ROUNDING_MARGIN, succeed, type Chart, type Parse } from './chart';
import { COSTS, isBoundary, parseChunk } from './chunks';
import { parseClause } from './clause';
import type { Lattice } from './lexemes';
import { getToken, matchLinker } from './matchers';
import { parseCase, parseNounPhrase } from './noun-phrase';
import { parseOblique } from './obliques';
import { parsePrenominalClause } from './prenominal-clause';
import { isWrittenStyle } from './register';
import type { Chunk, Utterance } from './tree';

/** Keeps the time to analyse a sentence proportional to its length. */
const WORK_PER_TOKEN = 2000;
const FALLBACK_MAX_LENGTH = 12;
const MIN_COST_PER_WORD = 0.5;

function isContent(chunk: Chunk | undefined): boolean {
  return (
    chunk?.type === 'clause' ||
    chunk?.type === 'phrase' ||
    chunk?.type === 'adjunct' ||
    chunk?.type === 'stray'
  );
}

/** Whether the phrase addresses the listener: Ana, Sir. */
export function isVocative(chunk: Chunk | undefined): boolean {
  if (chunk?.type !== 'phrase' || chunk.phrase.modifiers.length > 0) return false;
  const { head } = chunk.phrase;
  return (
    head.type === 'name' ||
    (head.type === 'word' &&
      (head.lexeme.entry.semanticClass === 'person' ||
        (head.lexeme.entry.isUnknown === true && /^[A-Z]/.test(head.lexeme.span.text))))
  );
}

function appendChunk(
  { chunks, isFragmented }: Utterance,
  chunk: Chunk,
): { utterance: Utterance; cost: number } {
  const previous = chunks[chunks.length - 1];
  const isGap =
    isContent(previous) &&
    chunk.type !== 'punctuation' &&
    chunk.type !== 'tag' &&
    !isVocative(chunk) &&
    !isVocative(previous);
  const isUnseparated = isContent(previous) && chunk.type !== 'punctuation' && chunk.type !== 'tag';
  const pauseCost =
    chunk.type !== 'punctuation' && chunk.type !== 'tag' && chunks.some(isContent) ? COSTS.pause : 0;
  return {
    utterance: { chunks: [...chunks, chunk], isFragmented: isFragmented || isGap || chunk.type === 'stray' },
    cost: isGap ? COSTS.gap : isUnseparated ? COSTS.gap - 1 : pauseCost,
  };
}

function extendUtterance(
  chart: Chart,
  position: number,
  end: number,
  utterance: Utterance,
): Parse<Utterance>[] {
  if (position % 2 === 1) return mapParses(matchLinker(chart, position), () => utterance, 1);
  const chunks = parseChunk(chart, position).filter((parse) => parse.end <= end);
  return chain(chunks, (next, chunk) => {
    const appended = appendChunk(utterance, chunk);
    return succeed(appended.utterance, next, appended.cost);
  });
}

/** Returns the least that the words from `position` to `end` can add to `utterance`. */
function estimateRemainingCost(chart: Chart, position: number, end: number, { chunks }: Utterance): number {
  const wordCount = chart.tokens
    .slice(Math.ceil(position / 2), end / 2)
    .filter(({ type }) => type !== 'punctuation').length;
  // Up to two words may be a tag, which needs no pause.
  const breakCost =
    wordCount <= 2 || !chunks.some(isContent)
      ? 0
      : isContent(chunks[chunks.length - 1]) && !isBoundary(chart, position)
        ? COSTS.gap - 1
        : COSTS.pause;
  return breakCost + MIN_COST_PER_WORD * wordCount;
}

function parseUtterance(chart: Chart, start: number, end: number): Parse<Utterance> {
  const empty: Parse<Utterance> = {
    node: { chunks: [], isFragmented: false },
    end: start,
    cost: 0,
    enclitics: [],
  };
  // Most sentences are one clause. Once that is found, no chunk needs to be parsed at any later word.
  let lowestCompleteCost = Infinity;
  const parses = grow(
    [empty],
    (position, utterance, cost) => {
      if (
        position === end ||
        cost + estimateRemainingCost(chart, position, end, utterance) > lowestCompleteCost
      )
        return [];
      const extensions = extendUtterance(chart, position, end, utterance);
      const completeCosts = extensions
        .filter(
          (parse) =>
            parse.end === end ||
            (parse.end === end - 2 && /^[.!?]/.test(getToken(chart, parse.end)?.key ?? '')),
        )
        .map((parse) => cost + parse.cost + ROUNDING_MARGIN);
      lowestCompleteCost = Math.min(lowestCompleteCost, ...completeCosts);
      return extensions;
    },
    ({ chunks }) => `${isContent(chunks[chunks.length - 1])} ${isVocative(chunks[chunks.length - 1])}`,
  );
  return parses.find((parse) => parse.end === end) ?? empty;
}

export function createChart(lattice: Lattice): Chart {
  const isQuestion = lattice.tokens.some((token) => token.key === '?' || token.enclitics.includes('ba'));
  const limits = { remainingWork: WORK_PER_TOKEN * lattice.tokens.length, maxLength: Infinity };
  return {
    ...lattice,
    ...limits,
    isQuestion,
    isWritten: isWrittenStyle(lattice),
    cache: [],
    parseClause,
    parsePrenominalClause,
    parseOblique,
    parseNounPhrase,
    parseCase,
    parseUtterance,
  };
}

/**
 * Returns the cheapest analysis of the whole sentence. One always exists, since any word can be a stray
 * chunk. A sentence too ambiguous for the work limit is analysed again as short phrases.
 */
export function analyzeSentence(lattice: Lattice): Parse<Utterance> {
  const end = 2 * lattice.tokens.length;
  const chart = createChart(lattice);
  const analysis = parseUtterance(chart, 0, end);
  if (chart.remainingWork > 0) return analysis;
  const fallback = parseUtterance(
    { ...createChart(lattice), remainingWork: Infinity, maxLength: FALLBACK_MAX_LENGTH },
    0,
    end,
  );
  return { ...fallback, node: { ...fallback.node, isFragmented: true } };
}
