// What precedes a clause's predicate: topics, fronted adjuncts, negators, modals and the pronouns that they attract.
import { POSTPOSED_ADVERBS } from '../grammar/adverbs';
import { HOSTING_CONJUNCTIONS } from '../grammar/conjunctions';
import { MODALS, NEGATORS, REQUEST_WORDS } from '../grammar/modals';
import { NOT_EVEN } from '../grammar/prepositions';
import { LISTENER, OBLIQUE_PRONOUNS, PRONOUNS, SPEAKER } from '../grammar/pronouns';
import { isAdjective, parseAdjunct } from './adjuncts';
import {
  addCost,
  chain,
  filterParses,
  grow,
  mapParses,
  memoize,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { parseQuotation } from './enclosures';
import {
  createPronounPhrase,
  getSubject,
  hasClass,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from './features';
import type { Lexeme } from './lexemes';
import { isSelfContained } from './lists';
import {
  getToken,
  matchTable,
  matchWords,
  matchOptionalWords,
  matchLexemes,
  matchLinker,
  matchComma,
  matchOptionalComma,
  isStop,
} from './matchers';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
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

/** Parses an adjective that describes the verb after a modal or before its agent: kailangang personal na pumunta, maingat niyang binuksan. */
function parseMannerAdjective(chart: Chart, position: number, hasModal: boolean): Parse<Lexeme>[] {
  return matchLexemes(chart, position, isAdjective).filter(({ end }) => {
    const hostsAgent = matchTable(chart, end, PRONOUNS).some(
      (pronoun) => pronoun.node.rule.case === 'ng' && pronoun.end % 2 === 1,
    );
    return hostsAgent || (hasModal && matchLinker(chart, end).length > 0);
  });
}

/** Whether a linker here more likely starts a relative clause: para sa mga dayuhang nakatira dito. */
function endsWithOblique({ dependents }: Opening): boolean {
  const last = dependents[dependents.length - 1];
  return last?.type === 'oblique' && last.phrase.head.type === 'word' && !hasClass(last.phrase, 'time');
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

function isExperiencerMissing({ dependents }: Opening): boolean {
  const modalIndex = dependents.findIndex(
    (dependent) => dependent.type === 'modal' && dependent.modal.rule.hasExperiencer,
  );
  return modalIndex >= 0 && listArguments({ dependents }, 'ng').length === 0;
}

/** Gives the first ng phrase to gusto or its like, whether it stands before the modal (hindi ko gusto) or after. */
function markExperiencer(dependents: readonly Dependent[]): readonly Dependent[] {
  const hasModal = listDependents({ dependents }, 'modal').some(({ modal }) => modal.rule.hasExperiencer);
  const [first] = listArguments({ dependents }, 'ng');
  if (!hasModal || !first || first.isExperiencer) return dependents;
  return dependents.map((dependent) => (dependent === first ? { ...first, isExperiencer: true } : dependent));
}

function canAddArguments(opening: Opening, added: readonly Argument[]): boolean {
  const dependents = [...opening.dependents, ...added];
  return listArguments({ dependents }, 'ang').length <= 1 && listArguments({ dependents }, 'ng').length <= 2;
}

function extendOpening(chart: Chart, position: number, opening: Opening): Parse<Opening>[] {
  if (isStop(chart, position) || opening.dependents.length >= MAX_OPENING_LENGTH) return [];
  const add = (isHost: boolean, ...added: Dependent[]): Opening => ({
    dependents: markExperiencer([...opening.dependents, ...added]),
    isHost,
  });
  const hasModal = listDependents(opening, 'modal').length > 0;
  const adjuncts = mapParses(parseAdjunct(chart, position), (adjunct) =>
    adjunct.type === 'subordinate' ? { ...adjunct, isFronted: true } : adjunct,
  );
  const fullPhrases = filterParses(
    opening.isHost && hasModal ? parseMarkedPhrase(chart, position) : [],
    (marked) =>
      marked.phrase.head.type !== 'pronoun' &&
      (marked.case === 'ng' ? isExperiencerMissing(opening) : marked.case === 'ang' && !getSubject(opening)),
  );
  return [
    ...mapParses(getSubject(opening) ? [] : parseTopic(chart, position), (topic) => add(false, topic)),
    ...mapParses(getSubject(opening) ? [] : parseQualifiedTopic(chart, position), (dependents) =>
      add(false, ...dependents),
    ),
    ...mapParses(adjuncts, (adjunct) => add(true, adjunct), getFrontingCost),
    ...mapParses(
      opening.isHost && opening.dependents[opening.dependents.length - 1]?.type === 'oblique'
        ? matchWords(chart, position, 'at')
        : [],
      () => add(false),
      0.5,
    ),
    ...mapParses(
      skip(adjuncts, (next) => [...matchComma(chart, next), ...matchAy(chart, next)]),
      (adjunct) => add(false, adjunct.type === 'oblique' ? { ...adjunct, isSetOff: true } : adjunct),
      opening.isHost ? 0.7 : 0.2,
    ),
    ...mapParses(
      skip(parseQuotation(chart, position), (next) => matchOptionalComma(chart, next)),
      (utterance) => add(false, { type: 'quotation', utterance }),
      1,
    ),
    ...mapParses(
      chain(matchOptionalWords(chart, position, 'ni'), (next) => matchTable(chart, next, NEGATORS)),
      ({ rule }) => add(true, { type: 'negator', negation: rule }),
    ),
    ...mapParses(parseScalarPhrase(chart, position), (oblique) => add(false, oblique)),
    ...mapParses(matchTable(chart, position, REQUEST_WORDS), () => add(true, { type: 'request' })),
    ...mapParses(
      matchTable(chart, position, MODALS),
      (modal) => add(true, { type: 'modal', modal }),
      ({ rule }) => rule.cost ?? 0,
    ),
    ...mapParses(
      opening.isHost ? parsePronounArguments(chart, position) : [],
      (added) => add(true, ...added),
      (added) => (canAddArguments(opening, added) ? 0 : Infinity),
    ),
    ...mapParses(
      fullPhrases,
      ({ case: phraseCase, phrase }) =>
        add(true, { type: 'argument', case: phraseCase === 'ng' ? 'ng' : 'ang', phrase }),
      0.3,
    ),
    ...mapParses(
      parseMannerAdjective(chart, position, hasModal),
      (lexeme) => add(true, { type: 'manner', lexeme }),
      1.3,
    ),
    // After a topic, siyang only points back to it: ang guro ay siyang nagbayad.
    ...mapParses(getSubject(opening) && !opening.isHost ? matchWords(chart, position, 'siyang') : [], () =>
      add(false),
    ),
    // A pronoun that precedes its verb: aking binili.
    ...mapParses(
      skip(matchTable(chart, position, OBLIQUE_PRONOUNS), (next) =>
        next % 2 === 1 ? matchLinker(chart, next) : [],
      ),
      ({ rule }) => add(false, { type: 'argument', case: 'ng', phrase: createPronounPhrase(rule) }),
      0.2,
    ),
    ...mapParses(
      opening.isHost && opening.dependents.length > 0
        ? [
            ...addCost(matchLinker(chart, position), endsWithOblique(opening) ? 1.5 : 0),
            ...(hasModal
              ? addCost(
                  [
                    ...matchComma(chart, position),
                    ...mapParses(
                      [
                        ...matchAy(chart, position),
                        ...(isAdvice(opening) ? matchWords(chart, position, 'kung') : []),
                      ],
                      () => null,
                    ),
                  ],
                  // "Ang gusto ko ay …" is a topic and its predicate.
                  listArguments(opening, 'ng').length > 0 ? 1.5 : 0.5,
                )
              : []),
          ]
        : [],
      () => add(false),
    ),
  ];
}

function getOpeningSignature(opening: Opening): string {
  return `${opening.isHost} ${opening.dependents.map((dependent) => (dependent.type === 'argument' ? dependent.case : dependent.type === 'modal' ? 'modal' : '')).join('')}`;
}

export const parseOpening = memoize<Opening>((chart, position) =>
  grow(
    succeed<Opening>(
      { dependents: [], isHost: HOSTING_CONJUNCTIONS.has(getToken(chart, position - 2)?.key ?? '') },
      position,
    ),
    (next, opening) => extendOpening(chart, next, opening),
    getOpeningSignature,
  ),
);
