// What precedes a clause's predicate: topics, fronted adjuncts, negators, modals and the pronouns that they attract.
import { POSTPOSED_ADVERBS } from '../grammar/adverbs';
import { BECAUSE, HOSTING_CONJUNCTIONS } from '../grammar/conjunctions';
import { MODALS, NEGATORS, REQUEST_WORDS } from '../grammar/modals';
import { BECAUSE_OF, NOT_EVEN } from '../grammar/prepositions';
import { LISTENER, OBLIQUE_PRONOUNS, PRONOUNS, SPEAKER } from '../grammar/pronouns';
import { canBeSetOff, isAdjective, parseAdjunct } from './adjuncts';
import {
  chain,
  filterParses,
  mapParses,
  memoize,
  searchBeam,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { parseQuotation } from './enclosures';
import {
  createPronounPhrase,
  getPronoun,
  getSubject,
  hasClass,
  hasExperiencerModal,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from './features';
import { isSelfContained } from './lists';
import {
  canStartPhrase,
  getToken,
  isStop,
  matchComma,
  matchLexemes,
  matchLinker,
  matchOptionalComma,
  matchOptionalWords,
  matchTable,
  matchWords,
  precedesLinkedAgent,
} from './matchers';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import { hasLinker } from './spans';
import { matchAy, parseQualifiedTopic, parseTopic } from './topics';
import type { Argument, Dependent } from './tree';

export interface Opening {
  dependents: readonly Dependent[];
  /** Whether the last word can be followed by a pronoun or a linker; ay and a comma cannot. */
  isHost: boolean;
}

const MAX_OPENING_LENGTH = 8;

/** Parses one pronoun as its arguments: kita is both ko and ikaw. */
export function parsePronounArguments(chart: Chart, position: number): Parse<Argument[]>[] {
  const pronouns = filterParses(matchTable(chart, position, PRONOUNS), ({ rule }) => rule.case !== 'sa');
  return [
    ...mapParses(pronouns, ({ rule }): Argument[] => [
      {
        type: 'argument',
        case: rule.case === 'ang' ? 'ang' : 'ng',
        phrase: createPronounPhrase(rule.pronoun),
      },
    ]),
    ...mapParses(matchWords(chart, position, 'kita'), (): Argument[] => [
      { type: 'argument', case: 'ng', phrase: createPronounPhrase(SPEAKER) },
      { type: 'argument', case: 'ang', phrase: createPronounPhrase(LISTENER) },
    ]),
  ];
}

/** Parses "not even X" before its negator: ni tubig (ay) hindi …. */
function parseScalarPhrase(chart: Chart, position: number): Parse<Dependent>[] {
  const phrases = chain(matchWords(chart, position, 'ni'), (next) => parseNounPhrase(chart, next));
  return mapParses(
    skip(phrases, (next) => matchOptionalWords(chart, next, 'ay')).filter(
      ({ node, end }) => isSelfContained(node) && /^(hindi|wala|ayaw)/.test(getToken(chart, end)?.key ?? ''),
    ),
    (phrase) => ({ type: 'oblique', preposition: NOT_EVEN, phrase }),
  );
}

/** Returns what it costs for a linker to end `opening`, rather than continue its last part. */
function getLinkerCost({ dependents }: Opening): number {
  // The linker belongs to the subordinate clause: basta maaga kang umuwi.
  if (dependents.filter(({ type }) => type !== 'argument').at(-1)?.type === 'subordinate') return 2.5;
  // The linker starts a relative clause: para sa mga dayuhang nakatira dito.
  const last = dependents.at(-1);
  return last?.type === 'oblique' && last.phrase.head.type === 'word' && !hasClass(last.phrase, 'time')
    ? 1.5
    : 0;
}

/** "Mas mabuti kung …" advises what follows, where kung would otherwise start a condition. */
function isAdvice(opening: Opening): boolean {
  return listDependents(opening, 'modal').some(({ modal }) => modal.span.key.startsWith('mas '));
}

function getFrontingCost(dependent: Dependent): number {
  if (dependent.type === 'adverb') return POSTPOSED_ADVERBS.includes(dependent.adverb.span.key) ? 2 : 0;
  if (dependent.type === 'oblique')
    return isQuestionPhrase(dependent.phrase) || dependent.phrase.head.type === 'amount' ? 0 : 0.7;
  return dependent.type === 'subordinate' ? 0.8 : 0.3;
}

/** Gives the first ng phrase to gusto or its like, whether it stands before the modal (hindi ko gusto) or after. */
function markExperiencer(dependents: readonly Dependent[]): readonly Dependent[] {
  const [first] = listArguments({ dependents }, 'ng');
  if (!hasExperiencerModal({ dependents }) || !first || first.isExperiencer) return dependents;
  return dependents.map((dependent) => (dependent === first ? { ...first, isExperiencer: true } : dependent));
}

function canAddArguments(opening: Opening, added: readonly Argument[]): boolean {
  const dependents = [...opening.dependents, ...added];
  return listArguments({ dependents }, 'ang').length <= 1 && listArguments({ dependents }, 'ng').length <= 2;
}

/** Parses the next part of `opening`, and returns only that part. */
type OpeningParser = (chart: Chart, position: number, opening: Opening) => Parse<Opening>[];

function createHost(...dependents: Dependent[]): Opening {
  return { dependents, isHost: true };
}

function createNonHost(...dependents: Dependent[]): Opening {
  return { dependents, isHost: false };
}

function hasModal(opening: Opening): boolean {
  return listDependents(opening, 'modal').length > 0;
}

const parseTopicPart: OpeningParser = (chart, position, opening) => {
  // After a topic, siyang only points back to it: ang guro ay siyang nagbayad.
  if (getSubject(opening))
    return mapParses(opening.isHost ? [] : matchWords(chart, position, 'siyang'), () => createNonHost());
  return [
    ...mapParses(parseTopic(chart, position), (topic) => createNonHost(topic)),
    ...mapParses(parseQualifiedTopic(chart, position), (dependents) => createNonHost(...dependents)),
  ];
};

const parseAdjunctPart: OpeningParser = (chart, position, opening) => {
  const adjuncts = mapParses(parseAdjunct(chart, position), (adjunct) =>
    adjunct.type === 'subordinate' ? { ...adjunct, isFronted: true } : adjunct,
  );
  const followsOblique = opening.isHost && opening.dependents.at(-1)?.type === 'oblique';
  // at joins two fronted phrases, and never the last of them to the predicate.
  const conjunctions = (followsOblique ? matchWords(chart, position, 'at') : []).filter(
    ({ end }) => parseAdjunct(chart, end).length > 0,
  );
  return [
    ...mapParses(adjuncts, (adjunct) => createHost(adjunct), getFrontingCost),
    ...mapParses(conjunctions, () => createNonHost(), 0.5),
    ...mapParses(
      [
        ...skip(adjuncts.filter(canBeSetOff), (next) => matchComma(chart, next)),
        ...skip(adjuncts, (next) => matchAy(chart, next)),
      ],
      (adjunct) => createNonHost(adjunct.type === 'oblique' ? { ...adjunct, isSetOff: true } : adjunct),
      opening.isHost ? 0.7 : 0.2,
    ),
    ...mapParses(
      skip(parseQuotation(chart, position), (next) => matchOptionalComma(chart, next)),
      (utterance) => createNonHost({ type: 'quotation', utterance }),
      1,
    ),
  ];
};

const parseOperatorPart: OpeningParser = (chart, position) => [
  ...mapParses(
    chain(matchOptionalWords(chart, position, 'ni'), (next) => matchTable(chart, next, NEGATORS)),
    ({ rule }) => createHost({ type: 'negator', negation: rule }),
  ),
  ...mapParses(parseScalarPhrase(chart, position), (oblique) => createNonHost(oblique)),
  ...mapParses(matchTable(chart, position, REQUEST_WORDS), () => createHost({ type: 'request' })),
  ...mapParses(
    matchTable(chart, position, MODALS),
    (modal) => createHost({ type: 'modal', modal }),
    ({ rule }) => rule.cost ?? 0,
  ),
];

/** Parses a pronoun after any host, or a noun after a modal: hindi ako, gusto ng bata. */
const parseArgumentPart: OpeningParser = (chart, position, opening) => {
  if (!opening.isHost) return [];
  const lacksExperiencer = hasExperiencerModal(opening) && listArguments(opening, 'ng').length === 0;
  const nouns = filterParses(
    hasModal(opening) ? parseMarkedPhrase(chart, position) : [],
    (marked) =>
      !getPronoun(marked.phrase) &&
      (marked.case === 'ng' ? lacksExperiencer : marked.case === 'ang' && !getSubject(opening)),
  );
  const pronouns = filterParses(parsePronounArguments(chart, position), (added) =>
    canAddArguments(opening, added),
  );
  return [
    ...mapParses(pronouns, (added) => createHost(...added)),
    ...mapParses(
      nouns,
      (marked) =>
        createHost({ type: 'argument', case: marked.case === 'ng' ? 'ng' : 'ang', phrase: marked.phrase }),
      0.3,
    ),
  ];
};

/** Parses an adjective that describes the verb after a modal or before its agent: kailangang personal na pumunta, maingat niyang binuksan. */
const parseMannerPart: OpeningParser = (chart, position, opening) => {
  const adjectives = matchLexemes(chart, position, isAdjective).filter(
    ({ end }) => precedesLinkedAgent(chart, end) || (hasModal(opening) && matchLinker(chart, end).length > 0),
  );
  return mapParses(adjectives, (lexeme) => createHost({ type: 'manner', lexeme }), 1.3);
};

/** Parses a pronoun that precedes its verb: aking binili. */
const parsePreposedAgentPart: OpeningParser = (chart, position) =>
  mapParses(
    skip(matchTable(chart, position, OBLIQUE_PRONOUNS).filter(hasLinker), (next) => matchLinker(chart, next)),
    ({ rule }) => createNonHost({ type: 'argument', case: 'ng', phrase: createPronounPhrase(rule) }),
    0.2,
  );

/** Parses what joins the opening to its predicate: a linker, or after a modal a comma, ay or kung. */
const parseConnectorPart: OpeningParser = (chart, position, opening) => {
  if (!opening.isHost || opening.dependents.length === 0) return [];
  const separators = hasModal(opening)
    ? [
        ...matchComma(chart, position),
        ...matchAy(chart, position),
        ...(isAdvice(opening) ? matchWords(chart, position, 'kung') : []),
      ]
    : [];
  // "Ang gusto ko ay …" is a topic and its predicate.
  const separatorCost = listArguments(opening, 'ng').length > 0 ? 1.5 : 0.5;
  return [
    ...mapParses(matchLinker(chart, position), () => createNonHost(), getLinkerCost(opening)),
    ...mapParses(separators, () => createNonHost(), separatorCost),
  ];
};

/** Parses a kaya that only repeats the dahil before it: dahil sa ulan kaya ako nahuli. */
const parseResumptivePart: OpeningParser = (chart, position, { dependents }) => {
  const last = dependents.at(-1);
  const isReason =
    (last?.type === 'oblique' && last.preposition === BECAUSE_OF) ||
    (last?.type === 'subordinate' && last.conjunction === BECAUSE);
  return mapParses(isReason ? matchWords(chart, position, 'kaya') : [], () => createHost(), -0.5);
};

const parseWordPart: OpeningParser = (chart, position, opening) => [
  ...parseTopicPart(chart, position, opening),
  ...parseAdjunctPart(chart, position, opening),
  ...parseOperatorPart(chart, position, opening),
  ...parseArgumentPart(chart, position, opening),
  ...parseMannerPart(chart, position, opening),
  ...parsePreposedAgentPart(chart, position, opening),
  ...parseResumptivePart(chart, position, opening),
];

function extendOpening(chart: Chart, position: number, opening: Opening): Parse<Opening>[] {
  if (isStop(chart, position) || opening.dependents.length >= MAX_OPENING_LENGTH) return [];
  const wordParts = canStartPhrase(chart, position) ? parseWordPart(chart, position, opening) : [];
  const parts = [...wordParts, ...parseConnectorPart(chart, position, opening)];
  return mapParses(parts, ({ dependents, isHost }) => ({
    dependents: markExperiencer([...opening.dependents, ...dependents]),
    isHost,
  }));
}

function getOpeningSignature({ dependents, isHost }: Opening): string {
  const slots = dependents.map((dependent) => {
    if (dependent.type === 'argument') return dependent.case;
    return dependent.type === 'modal' ? 'modal' : '';
  });
  return `${isHost} ${slots.join('')}`;
}

export const parseOpening = memoize<Opening>((chart, position) =>
  searchBeam(
    succeed<Opening>(
      { dependents: [], isHost: HOSTING_CONJUNCTIONS.has(getToken(chart, position - 2)?.key ?? '') },
      position,
    ),
    (next, opening) => extendOpening(chart, next, opening),
    getOpeningSignature,
  ),
);
