// "Not one of them": wala ni isa sa amin ang may sakit, ni isa sa kanila ay hindi dumating.
import { NOT_EVEN_ONE, SOMEONE, SOMETHING } from '../grammar/nouns';
import { TOPIC } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { chain, filterParses, mapParses, succeed, type Chart, type Parse, type Parser } from './chart';
import { createNounPhrase, getSubject, getVerb, isAnimate } from './features';
import { matchLinker, matchOptionalComma, matchOptionalWords, matchWords } from './matchers';
import { isNegated } from './negation';
import type { Span } from './spans';
import type { Clause, Dependent, Match, NounPhrase } from './tree';

const NOT_ONE = ['ni isa', 'kahit isa'];
const THERE_IS_NOT_ONE = NOT_ONE.flatMap((words) => [`wala ${words}`, `walang ${words}`]);
const EVERYONE = { ja: '全員=ぜんいん' };
const EVERYTHING = { ja: 'すべて' };

/** Parses the clause that describes no member: ang dumating, na marunong, ang Pilipino. */
function parseDescription(chart: Chart, position: number): Parse<Clause>[] {
  return [
    ...chain(matchWords(chart, position, 'ang'), (next) => chart.parseClause(chart, next)),
    // A noun after the linker is what isa counts: wala ni isang tao.
    ...filterParses(
      chain(matchLinker(chart, position), (next) => chart.parseClause(chart, next)),
      ({ predicate }) => predicate.type !== 'nominal',
    ),
  ];
}

/** Parses the same clause after its own negator: (ay) hindi dumating, (ay) walang dumating. */
function parseDeniedDescription(chart: Chart, position: number): Parse<Clause>[] {
  const starts = chain(matchOptionalComma(chart, position), (next) => matchOptionalWords(chart, next, 'ay'));
  // "Walang pera" denies having, whereas "walang dumating" denies the verb.
  const deniedVerbs = filterParses(
    chain(
      chain(starts, (next) => matchWords(chart, next, 'walang')),
      (next) => chart.parseClause(chart, next),
    ),
    (clause) => getVerb(clause) !== undefined,
  );
  return [
    ...chain(
      chain(starts, (next) => matchWords(chart, next, 'hindi')),
      (next) => chart.parseClause(chart, next),
    ),
    ...deniedVerbs,
  ];
}

function createSubject(phrase: NounPhrase): Dependent {
  return { type: 'argument', case: 'ang', phrase };
}

/** "All" follows its group as an adverb, and without a group is the subject. */
function createUniversal(group: NounPhrase | undefined, all: Match<{ ja: Notation }>): Dependent[] {
  if (group) return [createSubject(group), { type: 'adverb', adverb: all }];
  return [createSubject(createNounPhrase({ type: 'grammatical', noun: all }))];
}

/** Says `clause` of no member of `group`. Two negations cancel: "wala ni isa ang hindi pumasa" is "all passed". */
function quantifyClause(clause: Clause, group: NounPhrase | undefined, span: Span): Clause {
  const isPeople = isAnimate(group ?? createNounPhrase({ type: 'relative', clause }));
  const member = createNounPhrase({
    type: 'grammatical',
    noun: { rule: isPeople ? SOMEONE : SOMETHING, span },
  });
  const topics: Dependent[] = group ? [{ type: 'oblique', preposition: TOPIC, phrase: group }] : [];
  const quantifiers: Dependent[] = isNegated(clause)
    ? createUniversal(group, { rule: isPeople ? EVERYONE : EVERYTHING, span })
    : [...topics, { type: 'negator', negation: 'plain' }, createSubject(member)];
  return {
    ...clause,
    dependents: [...quantifiers, ...clause.dependents.filter(({ type }) => type !== 'negator')],
  };
}

function parseFrame(
  chart: Chart,
  openings: readonly Parse<Span>[],
  parseRest: Parser<Clause>,
): Parse<Clause>[] {
  return chain(openings, (next, span) =>
    chain([...succeed(undefined, next), ...chart.parseCase(chart, next, 'sa')], (clausePosition, group) =>
      mapParses(
        filterParses(parseRest(chart, clausePosition), (clause) => !getSubject(clause)),
        (clause) => quantifyClause(clause, group, span),
        -0.2,
      ),
    ),
  );
}

export function parseNoneOfGroup(chart: Chart, position: number): Parse<Clause>[] {
  return [
    ...parseFrame(chart, matchWords(chart, position, ...THERE_IS_NOT_ONE), parseDescription),
    ...parseFrame(chart, matchWords(chart, position, ...NOT_ONE), parseDeniedDescription),
  ];
}

/** Parses the group after a negated predicate, as its ang phrase: hindi ko kilala ni isa sa kanila. */
export function parsePostposedGroup(chart: Chart, position: number, clause: Clause): Parse<Dependent>[] {
  return chain(isNegated(clause) ? matchWords(chart, position, ...NOT_ONE) : [], (next, span) =>
    mapParses(chart.parseCase(chart, next, 'sa'), (group): Dependent => ({
      type: 'argument',
      case: 'ang',
      phrase: {
        ...group,
        modifiers: [...group.modifiers, { type: 'determiner', determiner: { rule: NOT_EVEN_ONE, span } }],
      },
    })),
  );
}
