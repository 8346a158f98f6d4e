// The head of a noun phrase.
import { COORDINATORS, SUBORDINATORS } from '../grammar/conjunctions';
import { MODALS } from '../grammar/modals';
import { GRAMMATICAL_NOUNS, type GrammaticalNoun } from '../grammar/nouns';
import { PRONOUNS } from '../grammar/pronouns';
import { createTable } from '../grammar/table';
import { chain, filterParses, mapParses, memoize, type Chart, type Parse } from './chart';
import { parseDateOrTime } from './dates';
import { parseQuotation } from './enclosures';
import { createPronounPhrase, getSemanticClass, getSubject, isGerund } from './features';
import type { Lexeme } from './lexemes';
import { getToken, matchLexemes, matchTable, matchWords } from './matchers';
import { parseName } from './names';
import { parseAmount } from './quantities';
import { hasLinker } from './spans';
import type { Clause, Head, NounPhrase } from './tree';

/** As an agent, these stand for people: pinipili ng marami. */
const QUANTIFIER_NOUNS = createTable<GrammaticalNoun>({
  'marami|nakararami': { ja: '多く=おおく の 人=ひと', semanticClass: 'person' },
});

export function getPhraseSignature(phrase: NounPhrase): string {
  return `${phrase.head.type} ${getSemanticClass(phrase)} ${isGerund(phrase)} ${phrase.displacedSubject !== undefined}`;
}

export function isNominal({ entry, steps }: Lexeme): boolean {
  return entry.pos === 'verb'
    ? steps.includes('gerund')
    : ['noun', 'name', 'pronoun', 'numeral', 'root', 'other', null].includes(entry.pos);
}

/** Whether the noun at `tokenIndex` is too far into its clause to host na, which is then a linker. */
function isPastSecondPosition({ tokens }: Chart, tokenIndex: number): boolean {
  const marker = tokens[tokenIndex - 1]?.key ?? '';
  if (marker === 'ng' || marker === 'mga') return true;
  const beforeMarker = tokens[tokenIndex - 2];
  const startsClause =
    beforeMarker?.type !== 'word' ||
    [COORDINATORS, SUBORDINATORS, MODALS].some((table) => table.has(beforeMarker.key));
  return (marker === 'sa' || marker === 'ang') && !startsClause;
}

function getNominalCost(chart: Chart, { entry, span }: Lexeme): number {
  const isEmbedded = span.enclitics.includes('na') && isPastSecondPosition(chart, span.firstTokenIndex);
  // After a noun, nang is "when" far more often than na and a linker.
  const encliticCost = span.enclitics.includes('na') ? (hasLinker(span) || isEmbedded ? 1.5 : 0.2) : 0;
  return encliticCost + (entry.pos === 'root' ? 1.5 : 0);
}

/** Matches an ang pronoun in the clause's second position. */
export function matchSubjectPronoun(chart: Chart, position: number): Parse<NounPhrase>[] {
  const matches = filterParses(matchTable(chart, position, PRONOUNS), ({ rule }) => rule.case === 'ang');
  return mapParses(
    matches,
    ({ rule }) => createPronounPhrase(rule.pronoun),
    ({ rule }) => (rule.pronoun.person ? 0 : 0.3),
  );
}

function isDescription(clause: Clause): boolean {
  return (
    (clause.predicate.type === 'nominal' || clause.predicate.type === 'adjective') && !getSubject(clause)
  );
}

function isAgentPosition(chart: Chart, position: number): boolean {
  const verbs =
    getToken(chart, position - 2)?.key === 'ng'
      ? matchLexemes(chart, position - 4, ({ entry }) => entry.pos === 'verb')
      : [];
  return (
    verbs.length > 0 &&
    verbs.every(({ node }) => node.entry.voice !== 'actor' && node.entry.voice !== 'location')
  );
}

export const parseHead = memoize<Head>((chart, position) => [
  ...mapParses(
    matchLexemes(chart, position, isNominal),
    (lexeme): Head => ({ type: 'word', lexeme }),
    (lexeme) => getNominalCost(chart, lexeme),
  ),
  ...mapParses(
    matchTable(chart, position, GRAMMATICAL_NOUNS),
    (noun): Head => ({ type: 'grammatical', noun }),
    0.3,
  ),
  ...mapParses(parseQuotation(chart, position), (utterance): Head => ({ type: 'quotation', utterance })),
  ...mapParses(
    isAgentPosition(chart, position) ? matchTable(chart, position, QUANTIFIER_NOUNS) : [],
    (noun): Head => ({ type: 'grammatical', noun }),
    1.8,
  ),
  ...parseName(chart, position),
  ...chain(matchWords(chart, position, 'pagiging'), (next) =>
    mapParses(
      filterParses(chart.parseClause(chart, next), isDescription),
      (clause): Head => ({ type: 'statement', clause }),
      -0.8,
    ),
  ),
  ...parseAmount(chart, position),
  ...parseDateOrTime(chart, position),
]);
