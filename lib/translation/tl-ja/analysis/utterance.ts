// The top of the analysis: the cheapest sequence of chunks that covers the sentence.
import { chain, mapParses, ROUNDING_MARGIN, searchBeam, succeed, type Chart, type Parse } from './chart';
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
  if (chunk?.type === 'address') return true;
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
  const previous = chunks.at(-1);
  const isBreak = chunk.type !== 'punctuation' && chunk.type !== 'tag' && chunks.some(isContent);
  const isUnseparated = isBreak && isContent(previous);
  // A vocative needs no comma.
  const isGap = isUnseparated && !isVocative(chunk) && !isVocative(previous);
  const utterance = {
    chunks: [...chunks, chunk],
    isFragmented: isFragmented || isGap || chunk.type === 'stray',
  };
  if (isUnseparated) return { utterance, cost: isGap ? COSTS.gap : COSTS.vocativeGap };
  return { utterance, cost: isBreak ? COSTS.comma : 0 };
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
  const wordCost = MIN_COST_PER_WORD * wordCount;
  // Up to two words may be a tag, which needs no comma.
  if (wordCount <= 2 || !chunks.some(isContent)) return wordCost;
  const isUnseparated = isContent(chunks.at(-1)) && !isBoundary(chart, position);
  return wordCost + (isUnseparated ? COSTS.vocativeGap : COSTS.comma);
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
  const parses = searchBeam(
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
    ({ chunks }) => `${isContent(chunks.at(-1))} ${isVocative(chunks.at(-1))}`,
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
