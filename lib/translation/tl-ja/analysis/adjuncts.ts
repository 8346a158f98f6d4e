// What modifies a clause wherever it stands: adverbs, times, places and subordinate clauses.
import { ADVERBS, MANNER_ADJECTIVES, type Adverb } from '../grammar/adverbs';
import { NEGATING_SUBORDINATORS, REPEATED_CONJUNCTIONS, SUBORDINATORS } from '../grammar/conjunctions';
import { SA } from '../grammar/prepositions';
import { createTable } from '../grammar/table';
import {
  chain,
  filterParses,
  mapParses,
  matchLexemes,
  matchOptionalComma,
  matchOptionalLinker,
  matchTable,
  matchWords,
  memoize,
  prune,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import {
  appendCoordinate,
  getHeadLexeme,
  getPronoun,
  getSubject,
  hasClass,
  hasQuestionWord,
  hasSentenceCoordinate,
  isGerund,
} from './features';
import type { Lexeme } from './lexemes';
import { parseNounPhrase } from './noun-phrase';
import { parseOblique, parseOffsetDuration } from './obliques';
import type { Clause, Dependent, LinkedClause, NounPhrase } from './tree';

/** With a linker, these are other words: noong is "when", and kung puwedeng "whether one may". */
const UNLINKED_ADVERBS = ['noon', 'kung puwede', 'kung maaari'];
/** Adjectives that modify a verb across its pronoun: huli kitang nakita. */
const ADJECTIVAL_ADVERBS = createTable<Adverb>({ huli: { ja: '最後=さいご に', cost: 1.2 } });

export function isAdjective({ entry, steps }: Lexeme): boolean {
  return entry.pos === 'adjective' && !steps.includes('root');
}

/** Returns what it costs for a phrase with no marker to modify the clause. */
function getBareAdverbialCost(phrase: NounPhrase): number {
  const { head } = phrase;
  if (phrase.displacedSubject) return Infinity;
  if (head.type === 'grammatical') return head.noun.rule.isAdverbial ? 0 : Infinity;
  if (isGerund(phrase))
    return phrase.modifiers.some(
      (each) =>
        (each.type === 'possessor' && getPronoun(each.phrase)) ||
        getHeadLexeme(phrase)?.span.firstTokenIndex === 0,
    )
      ? 0.2
      : 1.5;
  if (
    phrase.modifiers.some(
      (modifier) => modifier.type === 'determiner' && modifier.determiner.span.key === 'saan',
    )
  )
    return 0;
  if (!hasClass(phrase, 'time')) return Infinity;
  if (head.type === 'amount') return 0.2;
  return head.type === 'word' && phrase.modifiers.length === 0 ? 2 : 0.6;
}

/** Returns what it costs for `phrase` to say when or by how much after `marker`, which is nang or ng. */
function getMeasureCost(phrase: NounPhrase, marker: string): number {
  const { type } = phrase.head;
  const isMeasure = hasClass(phrase, 'time') || (marker === 'nang' && type === 'amount');
  if (!isMeasure || phrase.displacedSubject) return Infinity;
  // Other times more often belong to the noun before them: Marso ng taong ito.
  return type === 'amount' || type === 'clock' ? -0.7 : 0.8;
}

/** Parses nang and an adjective, an adverb or an amount: nang mas maaga, nang dalawang oras. */
function parseManner(chart: Chart, position: number): Parse<Dependent>[] {
  return chain(matchWords(chart, position, 'nang', 'ng'), (next, { key }) => {
    const degrees = chain(
      filterParses(matchTable(chart, next, ADVERBS), ({ rule }) => rule.isDegree === true),
      (linkerPosition, degree) => mapParses(matchOptionalLinker(chart, linkerPosition, 0), () => degree),
    );
    const manners = chain([...succeed(undefined, next), ...degrees], (wordPosition, degree) =>
      mapParses(
        matchLexemes(chart, wordPosition, (lexeme) => isAdjective(lexeme) || lexeme.entry.pos === 'adverb'),
        (lexeme): Dependent => ({ type: 'manner', lexeme, degree }),
      ),
    );
    const amounts = mapParses(
      parseNounPhrase(chart, next),
      (phrase): Dependent => ({ type: 'oblique', preposition: SA, phrase }),
      (phrase) => getMeasureCost(phrase, key),
    );
    const adverbs = mapParses(matchTable(chart, next, ADVERBS), (adverb): Dependent => ({
      type: 'adverb',
      adverb,
    }));
    return mapParses(
      [...manners, ...amounts, ...adverbs],
      (dependent) => dependent,
      (dependent) => {
        if (key !== 'ng') return 0;
        return dependent.type === 'manner' &&
          isAdjective(dependent.lexeme) &&
          !MANNER_ADJECTIVES.has(dependent.lexeme.entry.tl)
          ? 2.2
          : 0.3;
      },
    );
  });
}

function getSubordinateClauseCost(clause: Clause): number {
  const { predicate } = clause;
  const isLoneNoun =
    predicate.type === 'nominal' && (!getSubject(clause) || predicate.phrase.head.type === 'date');
  // In "noong Lunes, umalis siya", noong is a preposition and starts no clause.
  const [first] = clause.dependents;
  const startsWithTime = first?.type === 'oblique' && first.isSetOff && hasClass(first.phrase, 'time');
  return (isLoneNoun ? 1 : 0) + (startsWithTime ? 2 : 0) + (hasSentenceCoordinate(clause) ? 1.5 : 0);
}

function parseSubordinateClause(chart: Chart, position: number): Parse<LinkedClause>[] {
  return chain(matchTable(chart, position, SUBORDINATORS), (next, { rule, span }) =>
    chain(matchOptionalLinker(chart, next, 0), (clausePosition) =>
      mapParses(
        prune(chart.parseClause(chart, clausePosition), () => ''),
        (clause): LinkedClause => {
          const negators: Dependent[] = NEGATING_SUBORDINATORS.includes(span.key)
            ? [{ type: 'negator', negation: 'plain' }]
            : [];
          return {
            type: 'subordinate',
            conjunction: rule,
            clause: { ...clause, dependents: [...negators, ...clause.dependents] },
          };
        },
        (clause) => (rule.cost ?? 0) + getSubordinateClauseCost(clause),
      ),
    ),
  );
}

/** Parses a subordinate clause, and a second one that repeats its conjunction: kung A o kung B. */
function parseSubordinateSeries(chart: Chart, position: number): Parse<LinkedClause>[] {
  return chain(parseSubordinateClause(chart, position), (end, first) => {
    const joiners = chain(matchOptionalComma(chart, end), (next) =>
      matchTable(chart, next, REPEATED_CONJUNCTIONS),
    );
    const series = chain(joiners, (next, { rule }) =>
      mapParses(
        filterParses(
          parseSubordinateClause(chart, next),
          (second) => second.conjunction.form === first.conjunction.form && !hasQuestionWord(second.clause),
        ),
        (second) => ({ ...first, clause: appendCoordinate(first.clause, rule, second.clause) }),
      ),
    );
    return [...succeed(first, end), ...series];
  });
}

/** Parses an adverb of the grammar tables or of the dictionary. */
function parseAdverb(chart: Chart, position: number): Parse<Dependent>[] {
  return [
    ...mapParses(
      [...matchTable(chart, position, ADVERBS), ...matchTable(chart, position, ADJECTIVAL_ADVERBS)],
      (adverb): Dependent => ({ type: 'adverb', adverb }),
      ({ rule, span }) =>
        (rule.cost ?? 0) + (UNLINKED_ADVERBS.includes(span.key) && span.end % 2 === 1 ? 2.5 : 0),
    ),
    ...mapParses(
      matchLexemes(chart, position, ({ entry }) => entry.pos === 'adverb'),
      (lexeme): Dependent => ({ type: 'manner', lexeme }),
    ),
  ];
}

export const parseAdjunct = memoize<Dependent>((chart, position) => [
  ...parseOblique(chart, position),
  ...parseAdverb(chart, position),
  ...parseManner(chart, position),
  ...parseSubordinateSeries(chart, position),
  ...chain(parseOffsetDuration(chart, position), (next, offset) =>
    mapParses(
      filterParses(
        parseSubordinateClause(chart, next),
        ({ conjunction }) => conjunction.afterOffset !== undefined,
      ),
      (subordinate) => ({ ...subordinate, offset }),
    ),
  ),
  ...mapParses(
    parseNounPhrase(chart, position),
    (phrase): Dependent =>
      isGerund(phrase)
        ? { type: 'argument', case: 'bare', phrase }
        : { type: 'oblique', preposition: SA, phrase },
    getBareAdverbialCost,
  ),
]);
