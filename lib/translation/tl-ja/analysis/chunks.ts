// The top-level units of a sentence: clauses, phrases, openers, tags and punctuation.
import { INTERJECTIONS, OPENERS, TAGS } from '../grammar/conjunctions';
import { STRUCTURAL_WORDS } from '../grammar/function-words';
import { PRONOUNS } from '../grammar/pronouns';
import { createWordSet, type Notation } from '../grammar/table';
import { parseAdjunct } from './adjuncts';
import { addCost, chain, filterParses, mapParses, memoize, succeed, type Chart, type Parse } from './chart';
import { parseClause } from './clause';
import { parseFramedClause } from './clause-frames';
import { parseAttribution } from './comma-clauses';
import { getPronoun, getSubject, isQuestionPhrase } from './features';
import { getToken, getSpans, createSpanParse, matchTable, matchLexemes } from './matchers';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { isRootWithAgent } from './predicate-costs';
import { isHeading } from './register';
import type { Chunk, Clause, Match, NounPhrase } from './tree';

const LONG_SENTENCE_TOKEN_COUNT = 10;

/** A noun with one of these is a predicate: Pasko na naman. */
const PREDICATE_ENCLITICS = createWordSet('na pala');

export const COSTS = {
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

export function isBoundary(chart: Chart, position: number): boolean {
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

export const parseChunk = memoize<Chunk>((chart, position) => {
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
