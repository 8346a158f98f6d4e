import { MODALS } from '../grammar/modals';
import { EXISTENTIALS, MANY, WHERE, type Existential } from '../grammar/nouns';
import { ALSO, EVEN, INCLUDED_IN, INCLUDING, NASA, SA, TOGETHER_WITH } from '../grammar/prepositions';
import { LOCATIVE_PRONOUNS, OBLIQUE_PRONOUNS, PRONOUNS } from '../grammar/pronouns';
import { REPORTING_PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import { matchAdjectives } from './adjuncts';
import { addCost, chain, filterParses, mapParses, memoize, succeed, type Chart, type Parse } from './chart';
import {
  createNounPhrase,
  createPronounPhrase,
  getPronoun,
  hasClass,
  isAnimate,
  isQuestionPhrase,
} from './features';
import { parseHeadlessRelative } from './headless';
import type { Lexeme } from './lexemes';
import { getToken, matchLexemes, matchOptionalLinker, matchTable, matchWords } from './matchers';
import { parsePersonalName } from './names';
import { matchSubjectPronoun } from './noun-heads';
import { parseCase, parseNounPhrase } from './noun-phrase';
import { parseOblique } from './obliques';
import type { NounPhrase, Oblique, Predicate } from './tree';

const MAX_EXCLAMATION_INDEX = 1;

/** A predicate, and the subject pronoun if that stands inside it. */
export interface PredicateParse {
  predicate: Predicate;
  subject?: NounPhrase;
}

export function isFiniteVerb({ entry, steps }: Lexeme): boolean {
  return entry.pos === 'verb' && !steps.includes('gerund');
}

/** Separates a phrase from the subject pronoun inside it. */
function extractSubject(
  phrase: NounPhrase,
  createPredicate: (phrase: NounPhrase) => Predicate,
): PredicateParse {
  const { displacedSubject, ...rest } = phrase;
  return { predicate: createPredicate(rest), subject: displacedSubject };
}

/** Parses may, mayroon, wala or marami with what exists: wala akong pera, may bumili. */
function parseExistential(chart: Chart, position: number, existential: Existential): Parse<PredicateParse>[] {
  const createPredicate = (phrase?: NounPhrase): Predicate => ({ type: 'existential', existential, phrase });
  const parseObject = (next: number): Parse<NounPhrase>[] => [
    ...parseNounPhrase(chart, next),
    ...parseHeadlessRelative(chart, next),
  ];
  if (!existential.takesLinker) {
    return chain(matchOptionalLinker(chart, position, 0), (next) =>
      mapParses(parseObject(next), (phrase) => extractSubject(phrase, createPredicate)),
    );
  }
  // An exclamation marks its subject with ng: ang dami kong trabaho.
  const owners = mapParses(
    existential.isExclamatory ? matchTable(chart, position, PRONOUNS) : [],
    ({ rule }) => createPronounPhrase(rule.pronoun),
  );
  const subjects = [...succeed(undefined, position), ...matchSubjectPronoun(chart, position), ...owners];
  const objects = chain(subjects, (next, subject) =>
    chain(matchOptionalLinker(chart, next, 1.5), (objectPosition) =>
      mapParses(
        parseObject(objectPosition),
        (phrase) =>
          extractSubject(
            { ...phrase, displacedSubject: subject ?? phrase.displacedSubject },
            createPredicate,
          ),
        (phrase) => (subject && phrase.displacedSubject ? Infinity : 0),
      ),
    ),
  );
  return [...succeed({ predicate: createPredicate() }, position, 0.5), ...objects];
}

/** Whether nasa and `phrase` give a value rather than a place: nasa 38 degrees. */
function isLevel(phrase: NounPhrase): boolean {
  const { head } = phrase;
  if (head.type !== 'amount' || head.quantity.isOrdinal || hasClass(phrase, 'place')) return false;
  return head.unit !== undefined || phrase.modifiers.length === 0;
}

/** Of a thing, "kasama ang X" says that it is included: kasama ba ang almusal? */
function isInclusion({ preposition, phrase }: Oblique): boolean {
  return preposition === TOGETHER_WITH && phrase.head.type === 'word' && !isAnimate(phrase);
}

/** Parses "kasama ang X sa Y", whose subject splits "kasama sa". */
function parseSplitInclusion(chart: Chart, position: number): Parse<PredicateParse>[] {
  const subjects = filterParses(
    chain(matchWords(chart, position, 'kasama', 'kabilang'), (next) => parseCase(chart, next, 'ang')),
    (subject) => !isAnimate(subject),
  );
  return chain(subjects, (next, subject) =>
    mapParses(
      parseCase(chart, next, 'sa'),
      (phrase) => ({ predicate: { type: 'oblique', preposition: INCLUDED_IN, phrase }, subject }),
      0.6,
    ),
  );
}

function getObliquePredicateCost({ preposition, offset }: Oblique): number {
  if (offset) return Infinity;
  if (preposition === ALSO || preposition === EVEN) return 2.5;
  return preposition === SA ? 1.5 : 0.6;
}

function parseLocation(chart: Chart, position: number): Parse<PredicateParse>[] {
  const locate = (phrase: NounPhrase): Predicate => ({ type: 'oblique', preposition: NASA, phrase });
  return [
    ...chain(matchWords(chart, position, 'nasa'), (next) => [
      ...mapParses(parseNounPhrase(chart, next), (phrase) =>
        extractSubject(phrase, isLevel(phrase) ? (level) => ({ type: 'nominal', phrase: level }) : locate),
      ),
      ...mapParses(matchTable(chart, next, OBLIQUE_PRONOUNS), ({ rule }) => ({
        predicate: locate(createPronounPhrase(rule)),
      })),
    ]),
    // nasa before a name: na kay Ana ang susi.
    ...chain(matchWords(chart, position, 'na kay', 'nakay', 'nasa kay'), (next) =>
      mapParses(parsePersonalName(chart, next), (head) => ({ predicate: locate(createNounPhrase(head)) })),
    ),
    ...mapParses(matchTable(chart, position, LOCATIVE_PRONOUNS), ({ rule }) => ({
      predicate: locate(createPronounPhrase(rule)),
    })),
    ...mapParses(matchWords(chart, position, 'nasaan'), (span) => ({
      predicate: locate(createNounPhrase({ type: 'grammatical', noun: { rule: WHERE, span } })),
    })),
  ];
}

/** Parses an adjective's bare root, which follows ang in an exclamation: Ang ganda! */
function parseExclamation(chart: Chart, position: number): Parse<PredicateParse>[] {
  // Far into a sentence, ang and a root are a noun phrase: ang haba ng pila.
  const startsUtterance =
    position <= 2 * MAX_EXCLAMATION_INDEX ||
    getToken(chart, position)?.key !== 'ang' ||
    ['kasi', 'pero', ','].includes(getToken(chart, position - 2)?.key ?? '');
  return chain(
    matchWords(chart, position, 'ang', 'sobrang', 'ubod ng', 'saksakan ng', 'napaka', 'kay'),
    (next) =>
      mapParses(
        matchLexemes(chart, next, ({ entry }) => entry.pos === 'adjective'),
        (lexeme) => ({ predicate: { type: 'adjective', lexeme: { ...lexeme, steps: ['intensive'] } } }),
        ({ steps }) => (steps.includes('root') ? -1 : 1.5) + (startsUtterance ? 0 : 1.5),
      ),
  );
}

function getNominalPredicateCost(phrase: NounPhrase): number {
  if (isQuestionPhrase(phrase)) return 0;
  // A verb before the subject pronoun is the predicate itself: umuwi siyang lasing.
  const [first] = phrase.modifiers;
  const startsWithVerb =
    first?.type === 'relative' && !first.followsHead && first.clause.predicate.type === 'verb';
  // One person is not many: marami siyang kakilala says what that person has.
  const isPossession =
    first?.type === 'determiner' &&
    first.determiner.rule === MANY &&
    !getPronoun(phrase.displacedSubject)?.member;
  return phrase.displacedSubject && (startsWithVerb || isPossession) ? 2 : 0.5;
}

function parseNominalPredicate(chart: Chart, position: number): Parse<PredicateParse>[] {
  const createPredicate = (phrase: NounPhrase): Predicate => ({ type: 'nominal', phrase });
  const possessives = mapParses(
    matchTable(chart, position, OBLIQUE_PRONOUNS),
    ({ rule }): PredicateParse => ({
      predicate: { type: 'oblique', preposition: SA, phrase: createPronounPhrase(rule) },
    }),
  );
  // "ka" never starts a clause, and after ay the predicate may have a marker: ang anak ko ay si Ana.
  const definitePhrases = getToken(chart, position)?.key === 'ka' ? [] : parseCase(chart, position, 'ang');
  return [
    ...mapParses(
      parseNounPhrase(chart, position),
      (phrase) => extractSubject(phrase, createPredicate),
      getNominalPredicateCost,
    ),
    ...mapParses(
      definitePhrases,
      (phrase): PredicateParse => ({ predicate: { type: 'nominal', phrase, isDefinite: true } }),
      1,
    ),
    ...addCost(possessives, getToken(chart, position - 2)?.key === 'sa' ? Infinity : 1),
  ];
}

export const parsePredicate = memoize<PredicateParse>((chart, position) => [
  ...mapParses(matchLexemes(chart, position, isFiniteVerb), (lexeme): PredicateParse => ({
    predicate: { type: 'verb', lexeme },
  })),
  // "Ang sabi niya, …" and "sa tingin niya, …" report as "sabi niya" does.
  ...mapParses(
    chain(matchWords(chart, position, 'ang', 'sa'), (next, marker) =>
      matchLexemes(
        chart,
        next,
        ({ entry }) =>
          entry.pos === 'verb' &&
          (marker.key === 'sa' ? entry.tl === 'isip' : REPORTING_PSEUDO_VERBS.includes(entry.tl)),
      ),
    ),
    (lexeme): PredicateParse => ({ predicate: { type: 'verb', lexeme } }),
    ({ entry }) => (entry.tl === 'isip' ? -0.3 : 0),
  ),
  ...mapParses(matchAdjectives(chart, position), (lexeme): PredicateParse => ({
    predicate: { type: 'adjective', lexeme },
  })),
  ...mapParses(
    filterParses(matchTable(chart, position, MODALS), ({ rule }) => rule.predicate !== undefined),
    (modal): PredicateParse => ({ predicate: { type: 'modal', modal } }),
    ({ rule }) => 0.6 + (rule.cost ?? 0),
  ),
  ...chain(matchTable(chart, position, EXISTENTIALS), (next, { rule }) =>
    parseExistential(chart, next, rule),
  ),
  ...mapParses(
    parseOblique(chart, position),
    (predicate) => ({
      predicate: isInclusion(predicate) ? { ...predicate, preposition: INCLUDING } : predicate,
    }),
    getObliquePredicateCost,
  ),
  ...parseSplitInclusion(chart, position),
  ...parseLocation(chart, position),
  ...parseExclamation(chart, position),
  ...parseNominalPredicate(chart, position),
]);
