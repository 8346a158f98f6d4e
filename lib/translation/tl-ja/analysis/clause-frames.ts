// Fixed words around a clause that change what it says.
import type { Conjunction } from '../grammar/conjunctions';
import { createWordSet } from '../grammar/table';
import { parseAdjunct } from './adjuncts';
import { chain, filterParses, mapParses, skip, succeed, type Chart, type Parse } from './chart';
import {
  addDependents,
  createNounPhrase,
  getVerb,
  isInfinitiveClause,
  listArguments,
  listDependents,
} from './features';
import { parseHeadlessRelative } from './headless';
import { matchLexemes, matchLinker, matchOptionalComma, matchWords } from './matchers';
import { parseNoneOfGroup } from './none-of-group';
import { parseCase } from './noun-phrase';
import type { Clause, NounPhrase } from './tree';

const AIM_NOUNS = createWordSet(
  'pangarap layunin hangarin ugali kostumbre tungkulin responsibilidad pananagutan obligasyon',
);
const DISCLAIMER: Conjunction = { form: 'attributive', suffix: 'わけ で は ありません が 、' };

/** Parses "Kaya ako tumawag ay para magtanong", which gives the reason for its first clause. */
function parseReasonCleft(chart: Chart, position: number): Parse<Clause>[] {
  const clauses = chain(matchWords(chart, position, 'kaya'), (next) => chart.parseClause(chart, next));
  return chain(
    skip(clauses, (next) => matchWords(chart, next, 'ay')),
    (next, clause) =>
      matchWords(chart, next, 'para', 'upang', 'dahil', 'kasi', 'sapagkat').length > 0
        ? mapParses(parseAdjunct(chart, next), (reason) => addDependents(clause, reason))
        : [],
  );
}

/** Parses "Hindi sa nagrereklamo ako, pero …", which denies only an impression. */
function parseDisclaimer(chart: Chart, position: number): Parse<Clause>[] {
  const clauses = chain(matchWords(chart, position, 'hindi sa', 'hindi dahil sa'), (next) =>
    chart.parseClause(chart, next),
  );
  return chain(clauses, (end, clause) => {
    const [coordinate] = listDependents(clause, 'coordinate');
    if (coordinate?.conjunction.form !== 'polite' || clause.predicate.type === 'nominal') return [];
    const dependents = clause.dependents.map((each) =>
      each === coordinate ? { ...coordinate, conjunction: DISCLAIMER } : each,
    );
    return succeed({ ...clause, dependents }, end);
  });
}

/** Parses "Ang gusto ko ay umuwi" as "gusto kong umuwi". */
function parseDesireCleft(chart: Chart, position: number): Parse<Clause>[] {
  const markers = matchWords(chart, position, 'ang').filter(
    ({ end }) => matchWords(chart, end, 'gusto', 'nais').length > 0,
  );
  return chain(markers, (next) =>
    chart
      .parseClause(chart, next)
      .filter(({ node }) => {
        const verbIndex = getVerb(node)?.span.firstTokenIndex ?? 0;
        return (
          chart.tokens[verbIndex - 1]?.key === 'ay' &&
          !listArguments(node, 'ang').some(({ isTopic }) => isTopic)
        );
      })
      .map((parse) => ({ ...parse, cost: parse.cost - 1 })),
  );
}

/** Parses "Pangarap kong maging doktor" as "ang pangarap ko ay maging doktor". */
function parseAim(chart: Chart, position: number): Parse<Clause>[] {
  const nouns = matchLexemes(chart, position, ({ entry }) => entry.pos === 'noun' && AIM_NOUNS.has(entry.tl));
  return chain(nouns, (next, lexeme) =>
    chain(
      skip(parseCase(chart, next, 'ng'), (end) => matchLinker(chart, end)),
      (clausePosition, owner) =>
        mapParses(
          filterParses(chart.parseClause(chart, clausePosition), isInfinitiveClause),
          (clause): Clause => {
            const phrase: NounPhrase = {
              head: { type: 'word', lexeme },
              modifiers: [{ type: 'possessor', phrase: owner }],
            };
            return {
              predicate: { type: 'nominal', phrase: createNounPhrase({ type: 'statement', clause }) },
              dependents: [{ type: 'argument', case: 'ang', phrase, isTopic: true }],
              enclitics: [],
            };
          },
          0.5,
        ),
    ),
  );
}

/** Parses "Kung sino ang mauna, siya ang bibigyan", where the pronoun stands for the first clause. */
function parseCorrelative(chart: Chart, position: number): Parse<Clause>[] {
  // A linker may stand for ang: siya ring aanihin.
  const parseDescription = (start: number): Parse<NounPhrase>[] => [
    ...filterParses(parseCase(chart, start, 'ang'), ({ head }) => head.type === 'relative'),
    ...chain(matchLinker(chart, start), (next) => parseHeadlessRelative(chart, next)),
  ];
  const antecedents = skip(
    chain(matchWords(chart, position, 'kung sino', 'kung ano', 'kung alin'), parseDescription),
    (next) =>
      chain(matchOptionalComma(chart, next), (pronounPosition) =>
        matchWords(chart, pronounPosition, 'siya', 'iyon', 'iyan'),
      ),
  );
  return chain(antecedents, (next, antecedent) =>
    chain(parseDescription(next), (end, { head }) =>
      head.type === 'relative'
        ? succeed(addDependents(head.clause, { type: 'argument', case: 'ang', phrase: antecedent }), end, -1)
        : [],
    ),
  );
}

export function parseFramedClause(chart: Chart, position: number): Parse<Clause>[] {
  return [
    ...parseNoneOfGroup(chart, position),
    ...parseAim(chart, position),
    ...parseCorrelative(chart, position),
    ...parseReasonCleft(chart, position),
    ...parseDesireCleft(chart, position),
    ...parseDisclaimer(chart, position),
  ];
}
