// Noun phrases with their following modifiers, their case markers and their prepositions. These nest in each other.
import { MARKERS, OBLIQUE_PRONOUNS, PRONOUNS, type Case } from '../grammar/pronouns';
import { createGerundClause } from '../restructuring/gerunds';
import {
  addCost,
  chain,
  filterParses,
  mapParses,
  memoize,
  prune,
  searchBeam,
  skip,
  succeed,
  type BeamFilter,
  type Chart,
  type Parse,
  type Parser,
} from './chart';
import {
  addDependents,
  createNounPhrase,
  createPronounPhrase,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isGerund,
  namesAction,
} from './features';
import { isGroupSize } from './head-costs';
import { parseHeadlessRelative, parseQuestionPhrase } from './headless';
import { isSelfContained, parseList } from './lists';
import { getToken, isStop, matchLinker, matchTable, matchWords } from './matchers';
import { parsePersonalName } from './names';
import { getModifierCost } from './noun-costs';
import { getPhraseSignature, matchSubjectPronoun, parseHead } from './noun-heads';
import {
  attachModifier,
  isPlaceName,
  parseAdverbialRelative,
  parseContentQuestion,
  parseFeatureName,
  parseLinkedModifier,
  parseModifier,
  parseRegion,
} from './noun-modifiers';
import { parseModifiedHead } from './premodifiers';
import type { Modifier, NounPhrase } from './tree';

export interface MarkedPhrase {
  case: Case;
  phrase: NounPhrase;
}

const FOCUS_ENCLITICS = ['rin', 'lang'];

export function parseCase(chart: Chart, position: number, expectedCase: Case): Parse<NounPhrase>[] {
  return mapParses(
    parseMarkedPhrase(chart, position),
    (marked) => marked.phrase,
    (marked) => (marked.case === expectedCase ? 0 : Infinity),
  );
}

/** Parses the companion that the plural pronoun `phrase` includes: "kami ni Ana" is Ana and I. */
export function parseCompanion(chart: Chart, position: number, phrase: NounPhrase): Parse<NounPhrase>[] {
  const member = phrase.modifiers.length === 0 ? getPronoun(phrase)?.member : undefined;
  if (!member) return [];
  return mapParses(
    parseCase(chart, position, 'ng'),
    (companion) =>
      createNounPhrase({ type: 'list', items: [createPronounPhrase(member), companion], conjunction: 'と' }),
    (companion) => (hasClass(companion, 'person') && !getPronoun(companion) ? 0 : Infinity),
  );
}

function isPersonDescription(phrase: NounPhrase): boolean {
  return phrase.head.type === 'relative' && !getVerb(phrase.head.clause) && hasClass(phrase, 'person');
}

/** Continues `first` as a list with no second case marker. An adjective may stand for people in it: bata at matatanda. */
function parseListTail(chart: Chart, position: number, first: NounPhrase): Parse<NounPhrase>[] {
  return parseList(chart, position, first, (next) => [
    ...filterParses(parseNounPhrase(chart, next), isSelfContained),
    ...(hasClass(first, 'person')
      ? filterParses(parseHeadlessRelative(chart, next), isPersonDescription)
      : []),
  ]);
}

function attachModifiers(phrase: NounPhrase, modifiers: readonly Parse<Modifier>[]): Parse<NounPhrase>[] {
  return mapParses(
    modifiers,
    (modifier) => attachModifier(phrase, modifier),
    (modifier) => getModifierCost(phrase, modifier),
  );
}

function extendPhrase(
  chart: Chart,
  position: number,
  phrase: NounPhrase,
  keepViable: BeamFilter,
): Parse<NounPhrase>[] {
  if (isStop(chart, position)) return [];
  const modifiers = [
    ...parseModifier(chart, position),
    ...(phrase.modifiers.length === 0 && isPlaceName(phrase) ? parseRegion(chart, position) : []),
    ...parseAdverbialRelative(chart, position, phrase),
    ...parseContentQuestion(chart, position, phrase),
    ...parseFeatureName(chart, position, phrase),
  ];
  const isPronoun = phrase.head.type === 'pronoun';
  const subjects =
    isSelfContained(phrase) && !isPronoun
      ? skip(matchSubjectPronoun(chart, position), (next) => matchLinker(chart, next))
      : [];
  return [
    ...attachModifiers(phrase, keepViable(modifiers)),
    ...chain(subjects, (next, displacedSubject) =>
      attachModifiers({ ...phrase, displacedSubject }, keepViable(parseLinkedModifier(chart, next))),
    ),
    ...addCost(parseCompanion(chart, position, phrase), 0.6),
    ...(isPronoun ? [] : parseListTail(chart, position, phrase)),
  ];
}

function extendHeads(chart: Chart, heads: readonly Parse<NounPhrase>[]): Parse<NounPhrase>[] {
  return searchBeam(
    heads,
    (next, phrase, _cost, keepViable) => extendPhrase(chart, next, phrase, keepViable),
    getPhraseSignature,
  );
}

/** Parses hindi and a gerund as the clause that they stand for: hindi pagbabayad ng buwis. */
function parseNegatedGerund(chart: Chart, position: number): Parse<NounPhrase>[] {
  const followsMarker = MARKERS.has(getToken(chart, position - 2)?.key ?? '');
  const phrases = chain(followsMarker ? matchWords(chart, position, 'hindi') : [], (next) =>
    parseNounPhrase(chart, next),
  );
  return chain(phrases, (end, phrase) => {
    const lexeme = getHeadLexeme(phrase);
    if (!lexeme || !isGerund(phrase)) return [];
    const clause = addDependents(createGerundClause(phrase, lexeme), { type: 'negator', negation: 'plain' });
    return succeed(createNounPhrase({ type: 'statement', clause }), end);
  });
}

/** Parses a noun phrase with no case marker. */
export const parseNounPhrase: Parser<NounPhrase> = memoize<NounPhrase>((chart, position) => [
  ...extendHeads(chart, parseModifiedHead(chart, position)),
  ...parseNegatedGerund(chart, position),
]);

/** Parses a name after the clause that describes its bearer: (ang) nakaligtas na si Ana. */
function parseDescribedName(chart: Chart, position: number): Parse<NounPhrase>[] {
  const descriptions = skip(parseHeadlessRelative(chart, position), (next) => matchLinker(chart, next));
  return chain(descriptions, (next, { head }) =>
    head.type === 'relative' && /^si(na)?$/.test(getToken(chart, next)?.key ?? '')
      ? mapParses(
          parseCase(chart, next, 'ang'),
          (name) => ({ ...name, modifiers: [head, ...name.modifiers] }),
          -0.6,
        )
      : [],
  );
}

/** Parses an infinitive that has its own ang phrase, and so is no relative clause: (madali ang) basahin ang libro. */
function parseInfinitivePhrase(chart: Chart, position: number): Parse<NounPhrase>[] {
  return mapParses(
    getToken(chart, position - 2)?.key === 'ang' ? chart.parseClause(chart, position) : [],
    (clause) => createNounPhrase({ type: 'relative', clause }),
    (clause) =>
      namesAction(clause) && getVerb(clause)?.entry.voice !== 'actor' && getSubject(clause) ? 1.8 : Infinity,
  );
}

/** Parses what a common case marker introduces. */
export const parseMarkerObject = memoize<NounPhrase>((chart, position) => [
  ...filterParses(parseNounPhrase(chart, position), isSelfContained),
  ...parseHeadlessRelative(chart, position),
  ...chain(filterParses(parseHeadlessRelative(chart, position), isPersonDescription), (next, first) =>
    parseListTail(chart, next, first),
  ),
  ...parseDescribedName(chart, position),
  ...parseInfinitivePhrase(chart, position),
  ...parseQuestionPhrase(chart, position),
]);

function parsePersonalPhrase(chart: Chart, position: number): Parse<NounPhrase>[] {
  const names = searchBeam(
    mapParses(parsePersonalName(chart, position), createNounPhrase),
    (next, phrase) =>
      parseList(chart, next, phrase, (itemPosition) =>
        mapParses(parsePersonalName(chart, itemPosition), createNounPhrase),
      ),
    getPhraseSignature,
  );
  // Kinship terms and job titles take the personal markers too: si Nanay.
  const titles = filterParses(
    parseModifiedHead(chart, position),
    (phrase) => getHeadLexeme(phrase)?.entry.pos === 'noun' && hasClass(phrase, 'person'),
  );
  return filterParses(extendHeads(chart, [...names, ...addCost(titles, -1.2)]), isSelfContained);
}

function markCase(phraseCase: Case, phrases: readonly Parse<NounPhrase>[], cost = 0): Parse<MarkedPhrase>[] {
  return mapParses(phrases, (phrase) => ({ case: phraseCase, phrase }), cost);
}

/** Parses the pronoun after sa, alone or with the size of its group: sa inyong lahat, sa aming tatlo. */
function parseObliquePronoun(chart: Chart, position: number): Parse<NounPhrase>[] {
  const pronouns = mapParses(matchTable(chart, position, OBLIQUE_PRONOUNS), ({ rule }) =>
    createPronounPhrase(rule),
  );
  const groups = chain(
    skip(pronouns, (next) => matchLinker(chart, next)),
    (next, pronoun) =>
      mapParses(filterParses(parseHead(chart, next), isGroupSize), (head) =>
        attachModifier(pronoun, { type: 'attribute', phrase: createNounPhrase(head) }),
      ),
  );
  return [...pronouns, ...groups];
}

function parseSinglePhrase(chart: Chart, position: number): Parse<MarkedPhrase>[] {
  const pronouns = matchTable(chart, position, PRONOUNS);
  // A question word's linker stands for ang: anong pangalan mo.
  const followsQuestionWord =
    position % 2 === 1 &&
    /^(ano|sino|alin|saan|nasaan|kailan|magkano)n?g$/.test(getToken(chart, position - 1)?.key ?? '');
  return [
    ...chain(pronouns, (next, { rule }) =>
      markCase(
        rule.case,
        extendHeads(chart, [{ node: createPronounPhrase(rule.pronoun), end: next, cost: 0, enclitics: [] }]),
      ),
    ),
    // A demonstrative with a linker is its noun's marker: itong bahay.
    ...chain(pronouns, (next, { rule }) =>
      rule.pronoun.attributive && next % 2 === 1
        ? markCase(rule.case, filterParses(parseNounPhrase(chart, position), isSelfContained), -0.5)
        : [],
    ),
    ...chain(matchTable(chart, position, MARKERS), (next, { rule }) => [
      ...markCase(
        rule.case,
        rule.isPersonal ? parsePersonalPhrase(chart, next) : parseMarkerObject(chart, next),
        rule.cost,
      ),
      ...markCase(rule.case, parseObliquePronoun(chart, next), rule.case === 'sa' ? 0 : 3),
    ]),
    ...(followsQuestionWord ? markCase('ang', parseMarkerObject(chart, position + 1), 0.5) : []),
  ];
}

/** Moves rin and lang from the enclitics that the clause would claim to the phrase that they focus. */
function claimFocus(parse: Parse<MarkedPhrase>): Parse<MarkedPhrase> {
  const focus = parse.enclitics.filter((enclitic) => FOCUS_ENCLITICS.includes(enclitic));
  const isIdiomatic = parse.enclitics.includes('na') || parse.enclitics.includes('pa');
  if (focus.length === 0 || isIdiomatic || parse.node.phrase.head.type === 'pronoun') return parse;
  const enclitics = parse.enclitics.filter((enclitic) => !focus.includes(enclitic));
  return { ...parse, enclitics, node: { ...parse.node, phrase: { ...parse.node.phrase, enclitics: focus } } };
}

/** Parses a pronoun or a phrase with its case marker, or a list of them: si Ana at ang anak niya. */
export const parseMarkedPhrase: (chart: Chart, position: number) => readonly Parse<MarkedPhrase>[] =
  memoize<MarkedPhrase>((chart, position) => {
    const phrases = parseSinglePhrase(chart, position).map(claimFocus);
    const lists = chain(phrases, (next, marked) =>
      mapParses(
        parseList(chart, next, marked.phrase, (itemPosition) => parseCase(chart, itemPosition, marked.case)),
        (phrase) => ({ ...marked, phrase }),
        0.2,
      ),
    );
    return prune([...phrases, ...lists], (marked) => `${marked.case} ${getPhraseSignature(marked.phrase)}`);
  });
