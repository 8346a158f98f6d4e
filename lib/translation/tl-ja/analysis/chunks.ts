// The top-level units of a sentence: clauses, phrases, openers, tags and punctuation.
import {
  DETACHED_SUBORDINATORS,
  ELLIPTICAL_QUESTIONS,
  INTERJECTIONS,
  OPENERS,
  SUBORDINATORS,
  TAGS,
} from '../grammar/conjunctions';
import { STRUCTURAL_WORDS } from '../grammar/function-words';
import { createWordSet } from '../grammar/table';
import { parseAddress } from './address';
import { parseAdjunct } from './adjuncts';
import {
  addCost,
  chain,
  filterParses,
  mapParses,
  memoize,
  succeed,
  type Chart,
  type Parse,
  type Parser,
} from './chart';
import { parseClause } from './clause';
import { parseFramedClause } from './clause-frames';
import { parseAttribution } from './comma-clauses';
import { markPhraseDeadlines } from './deadlines';
import { getPronoun, getSubject, isQuestionPhrase } from './features';
import { isSelfContained } from './lists';
import {
  createSpanParse,
  getSpans,
  getToken,
  matchLexemes,
  matchTable,
  precedesLinkedAgent,
} from './matchers';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { isRootWithAgent } from './predicate-costs';
import { isHeading } from './register';
import type { Chunk, Clause, NounPhrase } from './tree';

const LONG_SENTENCE_TOKEN_COUNT = 10;

/** A noun with one of these is a predicate: Pasko na naman. */
const PREDICATE_ENCLITICS = createWordSet('na pala raw');

export const COSTS = {
  /** For two chunks with nothing between them. */
  gap: 6,
  /** For the same, when one of them addresses the listener. */
  vocativeGap: 5,
  /** For two chunks with a comma between them. */
  comma: 2,
  phrase: 1,
  markedPhrase: 2.5,
  adjunct: 2,
  strayWord: 5,
  detachedSubordinator: 4,
  unlikelyHomograph: 2,
  headingBonus: 1.2,
  /** For a long sentence that starts with a phrase and no predicate. */
  fragment: 1,
};

export function isBoundary(chart: Chart, position: number): boolean {
  const token = getToken(chart, position);
  return position % 2 === 0 && (token === undefined || token.type === 'punctuation');
}

function isLongSentence({ tokens }: Chart): boolean {
  return tokens.length >= LONG_SENTENCE_TOKEN_COUNT && tokens.at(-1)?.key === '.' && tokens[1]?.key !== ',';
}

function isLonePhrase(clause: Clause): boolean {
  const hasLinkedClause = clause.dependents.some(
    ({ type }) => type === 'subordinate' || type === 'coordinate',
  );
  return clause.predicate.type === 'nominal' && !getSubject(clause) && !hasLinkedClause;
}

/** A heading is usually a phrase, even when its first word could be a verb: Lalaki. */
function getHeadingBonus(chart: Chart, position: number): number {
  return position === 0 && isHeading(chart) ? COSTS.headingBonus : 0;
}

/** Whether the phrase is a predicate, na and a subject that lacks its ang: dumating na package mo. */
function isClauseWithoutAng({ tokens }: Chart, { modifiers: [first, second] }: NounPhrase): boolean {
  return (
    tokens[1]?.key === 'na' &&
    first?.type === 'relative' &&
    !first.followsHead &&
    second?.type === 'possessor' &&
    getPronoun(second.phrase) !== undefined
  );
}

function getFragmentCost(chart: Chart, position: number, phrase: NounPhrase): number {
  if (position > 0) return 0;
  if (isClauseWithoutAng(chart, phrase)) return COSTS.markedPhrase;
  return isLongSentence(chart) ? COSTS.fragment : 0;
}

/** With no subject, bukas is "tomorrow" before lang, and before pala unless it corrects sarado. */
function isTomorrowReadAsOpen({ tokens }: Chart, clause: Clause): boolean {
  const { predicate, enclitics } = clause;
  if (predicate.type !== 'adjective' || predicate.lexeme.span.key !== 'bukas' || getSubject(clause))
    return false;
  if (enclitics.includes('lang')) return true;
  return enclitics.includes('pala') && !tokens.some(({ key }) => key === 'sarado' || key === 'nakasara');
}

function parseClauseChunk(chart: Chart, position: number): Parse<Chunk>[] {
  const clauses = [...parseClause(chart, position), ...parseFramedClause(chart, position)];
  const reportedClauses = chain(clauses, (next, clause) => parseAttribution(chart, next, clause));
  return mapParses(
    [...clauses, ...reportedClauses],
    (clause) => ({ type: 'clause', clause }),
    (clause) => {
      if (isTomorrowReadAsOpen(chart, clause)) return COSTS.unlikelyHomograph;
      return clause.predicate.type === 'nominal' && isLonePhrase(clause)
        ? getFragmentCost(chart, position, clause.predicate.phrase)
        : 0;
    },
  );
}

function parsePhraseChunk(chart: Chart, position: number): Parse<Chunk>[] {
  const headingBonus = getHeadingBonus(chart, position);
  const barePhrases = parseNounPhrase(chart, position).filter(
    ({ node, enclitics }) =>
      isSelfContained(node) &&
      !isRootWithAgent(node, enclitics) &&
      !enclitics.some((each) => PREDICATE_ENCLITICS.has(each)),
  );
  // "Sinong may alam?" is a question, although it also parses as sino and a relative clause.
  const getQuestionCost = (phrase: NounPhrase): number =>
    phrase.head.type === 'grammatical' && phrase.modifiers.length > 0 && isQuestionPhrase(phrase) ? 2 : 0;
  const phrases = [
    ...addCost(barePhrases, (phrase) => COSTS.phrase - headingBonus + getQuestionCost(phrase)),
    ...mapParses(
      filterParses(parseMarkedPhrase(chart, position), (marked) => marked.case !== 'sa'),
      (marked) => marked.phrase,
      (marked) =>
        COSTS.markedPhrase -
        2 * headingBonus +
        (marked.case === 'ng' ? 2 : 0) +
        (getPronoun(marked.phrase)?.person ? -1 : 0),
    ),
  ];
  return mapParses(
    phrases,
    (phrase) => ({ type: 'phrase', phrase: markPhraseDeadlines(phrase) }),
    (phrase) => getFragmentCost(chart, position, phrase),
  );
}

function parseAdjunctChunk(chart: Chart, position: number): Parse<Chunk>[] {
  const baseCost = COSTS.adjunct - 1.5 * getHeadingBonus(chart, position);
  return mapParses(
    parseAdjunct(chart, position),
    (dependent) => ({ type: 'adjunct', dependent }),
    // Alone, "ilang araw bago …" asks how long it takes.
    (dependent) =>
      baseCost +
      ('offset' in dependent && dependent.offset && isQuestionPhrase(dependent.offset) ? COSTS.gap : 0),
  );
}

function parseOpener(chart: Chart, position: number): Parse<Chunk>[] {
  // Before a linked pronoun, kaya is "can" rather than "so": kaya mo bang buhatin?
  const openers = matchTable(chart, position, OPENERS)
    .filter(({ node, end }) => node.span.key !== 'kaya' || !precedesLinkedAgent(chart, end))
    // With na, tapos is "finished" rather than "and then".
    .filter(({ node, enclitics }) => node.span.key !== 'tapos' || !enclitics.includes('na'));
  const interjections = matchTable(chart, position, INTERJECTIONS).flatMap((parse) => {
    if (isBoundary(chart, parse.end)) return [parse];
    // With no comma after it, such a word is more likely a particle, or no. in "No. 3".
    const { key } = parse.node.span;
    return STRUCTURAL_WORDS.has(key) || key === 'no' ? [] : addCost([parse], COSTS.comma);
  });
  return mapParses([...openers, ...interjections], (words) => ({ type: 'opener', words }), 0.3);
}

function parseDetachedSubordinator(chart: Chart, position: number): Parse<Chunk>[] {
  const subordinators = matchTable(chart, position, DETACHED_SUBORDINATORS).filter(
    ({ end }) =>
      getToken(chart, end)?.key === ',' ||
      matchTable(chart, end, OPENERS).length > 0 ||
      matchTable(chart, end, SUBORDINATORS).length > 0,
  );
  return mapParses(subordinators, (words) => ({ type: 'opener', words }), COSTS.detachedSubordinator);
}

/** Parses a question that ends at its hindi: Bakit hindi? */
function parseEllipticalQuestion(chart: Chart, position: number): Parse<Chunk>[] {
  if (!chart.isQuestion || (position > 0 && !isBoundary(chart, position - 2))) return [];
  const questions = matchTable(chart, position, ELLIPTICAL_QUESTIONS).filter(
    ({ end }) => (getToken(chart, end)?.key ?? '?') === '?',
  );
  return mapParses(
    questions,
    ({ rule, span }) => ({
      type: 'opener',
      words: { rule: span.enclitics.includes('pa') ? rule.pending : rule.plain, span },
    }),
    0.2,
  );
}

function parseTag(chart: Chart, position: number): Parse<Chunk>[] {
  const tags = matchTable(chart, position, TAGS).filter(
    ({ end, enclitics }) =>
      position > 0 &&
      !enclitics.includes('lang') &&
      end >= 2 * chart.tokens.length - 2 &&
      isBoundary(chart, end),
  );
  return mapParses(tags, (words) => ({ type: 'tag', words }));
}

function parseSetPhrase(chart: Chart, position: number): Parse<Chunk>[] {
  const setPhrases = matchLexemes(
    chart,
    position,
    ({ entry }) => entry.pos === 'interjection' || entry.pos === 'phrase' || entry.pos === 'conjunction',
  );
  return mapParses(
    setPhrases,
    (lexeme) => ({ type: 'interjection', lexeme }),
    ({ span, entry }) => {
      // A set phrase has no place for an aspect: hindi ko pa rin maintindihan.
      const encliticCost = entry.pos === 'phrase' && span.enclitics.includes('pa') ? 3 : 0;
      return encliticCost + (isBoundary(chart, span.end) || entry.pos === 'conjunction' ? 0.3 : 3);
    },
  );
}

/** Parses a punctuation mark, or a word that fits no phrase. */
function parseSingleToken(chart: Chart, position: number): Parse<Chunk>[] {
  const token = getToken(chart, position);
  if (token?.type === 'punctuation') {
    // An opening mark on its own splits the aside or the quotation that it starts.
    return succeed(
      { type: 'punctuation', text: token.text },
      position + 2,
      '([“'.includes(token.key) ? COSTS.gap : 0,
    );
  }
  return getSpans(chart, position)
    .filter((span) => span.lastTokenIndex === span.firstTokenIndex && span.cost === 0)
    .map((span) => createSpanParse<Chunk>({ type: 'stray', span }, span, COSTS.strayWord));
}

const CHUNK_PARSERS: readonly Parser<Chunk>[] = [
  parseClauseChunk,
  parsePhraseChunk,
  parseAdjunctChunk,
  parseOpener,
  parseDetachedSubordinator,
  parseEllipticalQuestion,
  parseTag,
  parseAddress,
  parseSetPhrase,
  parseSingleToken,
];

export const parseChunk = memoize<Chunk>((chart, position) =>
  getToken(chart, position) ? CHUNK_PARSERS.flatMap((parser) => parser(chart, position)) : [],
);
