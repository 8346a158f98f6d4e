// The top of the analysis: the cheapest sequence of chunks that covers the sentence.
import { INTERJECTIONS, OPENERS, TAGS } from '../grammar/conjunctions';
import { STRUCTURAL_WORDS } from '../grammar/function-words';
import { PRONOUNS } from '../grammar/pronouns';
import { createWordSet, type Notation } from '../grammar/table';
import { parseAdjunct } from './adjuncts';
import {
  addCost,
  chain,
  filterParses,
  grow,
  mapParses,
  memoize,
  ROUNDING_MARGIN,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { parseClause } from './clause';
import { parseFramedClause } from './clause-frames';
import { parseAttribution } from './comma-clauses';
import { getPronoun, getSubject, isQuestionPhrase } from './features';
import type { Lattice } from './lexemes';
import { getToken, getSpans, createSpanParse, matchTable, matchLexemes, matchLinker } from './matchers';
import { parseCase, parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { parseOblique } from './obliques';
import { isRootWithAgent } from './predicate-costs';
import { parsePrenominalClause } from './prenominal-clause';
import { isHeading, isWrittenStyle } from './register';
import type { Chunk, Clause, Match, NounPhrase, Utterance } from './tree';

/** Keeps the time to analyse a sentence proportional to its length. */
const WORK_PER_TOKEN = 2000;
const FALLBACK_MAX_LENGTH = 12;
const MIN_COST_PER_WORD = 0.5;
const LONG_SENTENCE_TOKEN_COUNT = 10;

/** A noun with one of these is a predicate: Pasko na naman. */
const PREDICATE_ENCLITICS = createWordSet('na pala');

const COSTS = {
  /** For two chunks with nothing between them. */
  gap: 6,
  /** For two chunks with a comma between them. */
  pause: 2,
  phrase: 1,
  markedPhrase: 2.5,
  adjunct: 2,
  strayWord: 5,
  headingBonus: 1.2,
  /** For a long sentence that starts with a phrase and no predicate. */
  fragment: 1,
};

function isBoundary(chart: Chart, position: number): boolean {
  const token = getToken(chart, position);
  return position % 2 === 0 && (token === undefined || token.type === 'punctuation');
}

function isLongSentence({ tokens }: Chart): boolean {
  return (
    tokens.length >= LONG_SENTENCE_TOKEN_COUNT &&
    tokens[tokens.length - 1]?.key === '.' &&
    tokens[1]?.key !== ','
  );
}

function isLonePhrase(clause: Clause): boolean {
  const hasLinkedClause = clause.dependents.some(
    ({ type }) => type === 'subordinate' || type === 'coordinate',
  );
  return clause.predicate.type === 'nominal' && !getSubject(clause) && !hasLinkedClause;
}

/** Before a linked pronoun, kaya is "can" rather than "so": kaya mo bang buhatin? */
function isModalKaya(chart: Chart, { node, end }: Parse<Match<Notation>>): boolean {
  return (
    node.span.key === 'kaya' &&
    matchTable(chart, end, PRONOUNS).some(
      (pronoun) => pronoun.node.rule.case === 'ng' && pronoun.end % 2 === 1,
    )
  );
}

const parseChunk = memoize<Chunk>((chart, position) => {
  const token = getToken(chart, position);
  if (!token) return [];
  // A heading is usually a phrase, even when its first word could be a verb: Lalaki.
  const headingBonus = position === 0 && isHeading(chart) ? COSTS.headingBonus : 0;
  const fragmentCost = position === 0 && isLongSentence(chart) ? COSTS.fragment : 0;
  const createPhrase = (phrase: NounPhrase): Chunk => ({ type: 'phrase', phrase });
  const singleWords = getSpans(chart, position).filter(
    (span) => span.lastTokenIndex === span.firstTokenIndex && span.cost === 0,
  );
  const setPhrases = matchLexemes(
    chart,
    position,
    ({ entry }) => entry.pos === 'interjection' || entry.pos === 'phrase' || entry.pos === 'conjunction',
  );
  const interjections = matchTable(chart, position, INTERJECTIONS).flatMap((parse) => {
    if (isBoundary(chart, parse.end)) return [parse];
    return STRUCTURAL_WORDS.has(parse.node.span.key) || parse.node.span.key === 'no'
      ? []
      : addCost([parse], COSTS.pause);
  });
  const clauses = [...parseClause(chart, position), ...parseFramedClause(chart, position)];
  const reportedClauses = chain(clauses, (next, clause) => parseAttribution(chart, next, clause));
  const openers = [
    ...matchTable(chart, position, OPENERS).filter((opener) => !isModalKaya(chart, opener)),
    ...interjections,
  ];
  return [
    ...mapParses(
      [...clauses, ...reportedClauses],
      (clause): Chunk => ({ type: 'clause', clause }),
      (clause) => (isLonePhrase(clause) ? fragmentCost : 0),
    ),
    ...mapParses(
      parseNounPhrase(chart, position).filter(
        ({ node, enclitics }) =>
          !node.displacedSubject &&
          !isRootWithAgent(node, enclitics) &&
          !enclitics.some((each) => PREDICATE_ENCLITICS.has(each)),
      ),
      createPhrase,
      // "Sinong may alam?" is a question, although it also parses as sino and a relative clause.
      (phrase) =>
        COSTS.phrase +
        fragmentCost -
        headingBonus +
        (phrase.head.type === 'grammatical' && phrase.modifiers.length > 0 && isQuestionPhrase(phrase)
          ? 2
          : 0),
    ),
    ...mapParses(
      filterParses(parseMarkedPhrase(chart, position), (marked) => marked.case !== 'sa'),
      (marked) => createPhrase(marked.phrase),
      (marked) =>
        (marked.case === 'ng' ? 2 : 0) +
        (getPronoun(marked.phrase)?.person ? -1 : 0) +
        fragmentCost +
        COSTS.markedPhrase -
        2 * headingBonus,
    ),
    ...mapParses(
      parseAdjunct(chart, position),
      (dependent): Chunk => ({ type: 'adjunct', dependent }),
      // Alone, "ilang araw bago …" asks how long it takes.
      (dependent) =>
        COSTS.adjunct -
        1.5 * headingBonus +
        ('offset' in dependent && dependent.offset && isQuestionPhrase(dependent.offset) ? COSTS.gap : 0),
    ),
    ...mapParses(openers, (words): Chunk => ({ type: 'opener', words }), 0.3),
    ...mapParses(
      position > 0
        ? matchTable(chart, position, TAGS).filter(
            ({ end }) => end >= 2 * chart.tokens.length - 2 && isBoundary(chart, end),
          )
        : [],
      (words): Chunk => ({ type: 'tag', words }),
    ),
    ...setPhrases.map((parse) => ({
      ...parse,
      node: { type: 'interjection', lexeme: parse.node } as const,
      cost: parse.cost + (isBoundary(chart, parse.end) || parse.node.entry.pos === 'conjunction' ? 0.3 : 3),
    })),
    ...(token.type === 'punctuation'
      ? succeed<Chunk>(
          { type: 'punctuation', text: token.text },
          position + 2,
          '([“'.includes(token.key) ? COSTS.gap : 0,
        )
      : singleWords.map((span) => createSpanParse<Chunk>({ type: 'stray', span }, span, COSTS.strayWord))),
  ];
});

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
