// The ang phrase that precedes its predicate.
import { addCost, chain, mapParses, memoize, skip, type Chart, type Parse } from './chart';
import { isAnimate } from './features';
import { matchWords, matchLexemes, matchComma, matchOptionalComma } from './matchers';
import { parseCase, parseNounPhrase } from './noun-phrase';
import { parseSubordinate } from './subordinates';
import type { Dependent, NounPhrase } from './tree';

export function matchAy(chart: Chart, position: number): Parse<unknown>[] {
  const markers = chain(matchOptionalComma(chart, position), (next) => matchWords(chart, next, 'ay'));
  return addCost(
    skip(markers, (next) => matchOptionalComma(chart, next, 0.5)),
    -0.5,
  );
}

export const parseTopic = memoize<Dependent>((chart, position) => {
  const createTopic = (phrase: NounPhrase): Dependent => ({
    type: 'argument',
    case: 'ang',
    phrase,
    isTopic: true,
  });
  // "Ang ganda ng bahay," exclaims, although ganda is also a noun.
  const isExclamation =
    matchLexemes(
      chart,
      position + 2,
      ({ entry, steps }) => entry.pos === 'adjective' && steps.includes('root'),
    ).length > 0;
  const markedTopics = parseCase(chart, position, 'ang');
  const bareTopics = addCost(parseNounPhrase(chart, position), (phrase) =>
    phrase.displacedSubject ? Infinity : 1.2,
  );
  return mapParses(
    [
      ...skip([...markedTopics, ...bareTopics], (next) => matchAy(chart, next)),
      ...skip(markedTopics, (next) => addCost(matchComma(chart, next), isExclamation ? 4 : 1.2)),
      // Chat omits ay: ang anak ko may lagnat.
      ...addCost(markedTopics, (phrase) => (phrase.head.type === 'pronoun' || isExclamation ? 4.5 : 3.5)),
      ...addCost(position === 0 ? bareTopics : [], (phrase) =>
        isAnimate(phrase) && phrase.modifiers.length > 0 ? 3.5 : Infinity,
      ),
    ],
    createTopic,
  );
});

/** Parses a topic with a subordinate clause before its ay: ang pag-inom habang buntis ay …. */
export const parseQualifiedTopic = memoize<Dependent[]>((chart, position) =>
  chain(parseCase(chart, position, 'ang'), (next, phrase) =>
    mapParses(
      skip(parseSubordinate(chart, next), (end) => matchAy(chart, end)),
      (subordinate): Dependent[] => [
        { type: 'argument', case: 'ang', phrase, isTopic: true },
        { ...subordinate, isFronted: true },
      ],
      0.6,
    ),
  ),
);
