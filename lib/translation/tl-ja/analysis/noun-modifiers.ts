// The modifiers that follow a noun.
import { GRAMMATICAL_NOUNS } from '../grammar/nouns';
import { PEOPLE } from '../grammar/numbers';
import { MULA, NOONG, ORIGIN, OUT_OF, SA, TOWARD } from '../grammar/prepositions';
import { DEMONSTRATIVES } from '../grammar/pronouns';
import { createTable, createWordSet } from '../grammar/table';
import { continuesClause } from './adjuncts';
import { addCost, chain, filterParses, mapParses, memoize, type Chart, type Parse } from './chart';
import { parseAside } from './enclosures';
import {
  createNounPhrase,
  getHeadLexeme,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  listModifiers,
} from './features';
import { isSelfContained } from './lists';
import {
  getToken,
  matchComma,
  matchLinker,
  matchOptionalComma,
  matchOptionalWords,
  matchTable,
  matchWords,
} from './matchers';
import { isRootParticiple } from './noun-costs';
import { parseModifiedHead } from './premodifiers';
import { convertYearsToAge } from './quantities';
import type { Clause, Head, Modifier, NounPhrase } from './tree';

const NAMED_FEATURES = createWordSet(
  'ilog lawa dagat isla pulo look bulkan istasyon estasyon unibersidad paliparan',
);
const CONTENT_QUESTIONS = createTable<string>({ 'dahilan|rason|sanhi': 'kung bakit', paraan: 'kung paano' });
const RELATIVE_WORDS = createTable<(noun: NounPhrase) => boolean>({
  'kung saan|na kung saan': (noun) => !isAnimate(noun),
  'kung kailan': (noun) => hasClass(noun, 'time', 'event', 'abstract'),
  'kung kanino': isAnimate,
});
/** After these, a number of years is an age. */
const CHILD_NOUNS = createWordSet('bata sanggol anak apo');
const UNLINKED_MODIFIER_COSTS: Partial<Record<Head['type'], number>> = {
  word: 3,
  grammatical: Infinity,
  relative: Infinity,
};

/** A bare root with its agent is a past participle: relong bigay ni Tatay. */
function completeRoot(clause: Clause): Clause {
  const verb = getVerb(clause);
  return verb && isRootParticiple(clause)
    ? { ...clause, predicate: { type: 'verb', lexeme: { ...verb, steps: ['completed'] } } }
    : clause;
}

function createRelative(clause: Clause): Modifier {
  return { type: 'relative', clause: completeRoot(clause), followsHead: true };
}

/** Parses a modifier that a linker introduces. */
export const parseLinkedModifier = memoize<Modifier>((chart, position) => [
  ...mapParses(matchTable(chart, position, DEMONSTRATIVES), ({ rule }): Modifier => ({
    type: 'demonstrative',
    pronoun: rule,
  })),
  ...mapParses(
    filterParses(
      chart.parseOblique(chart, position),
      ({ preposition }) => preposition.prefersNoun === true || preposition === TOWARD,
    ),
    (oblique): Modifier => oblique,
    -0.2,
  ),
  // siyang only points back to the noun: ang nars na siyang tumawag.
  ...mapParses(
    chain(matchOptionalWords(chart, position, 'siyang'), (next) => chart.parseClause(chart, next)),
    createRelative,
  ),
  ...mapParses(filterParses(chart.parseNounPhrase(chart, position), isSelfContained), (phrase): Modifier => ({
    type: phrase.head.type === 'name' ? 'label' : 'attribute',
    phrase,
  })),
  ...mapParses(
    filterParses(
      chart.parseCase(chart, position, 'ang'),
      (phrase) => phrase.head.type === 'name' || phrase.head.type === 'list',
    ),
    (phrase): Modifier => ({ type: 'label', phrase }),
    0.3,
  ),
]);

function parseApposition(chart: Chart, position: number): Parse<Modifier>[] {
  const phrases = chain(matchComma(chart, position), (next) => [
    ...chart.parseCase(chart, next, 'ang'),
    ...(getToken(chart, next)?.key === 'isang'
      ? filterParses(chart.parseNounPhrase(chart, next), isSelfContained)
      : []),
  ]).filter(
    ({ node, end }) =>
      node.head.type !== 'pronoun' &&
      node.head.type !== 'relative' &&
      (getToken(chart, end)?.type ?? 'punctuation') === 'punctuation' &&
      end % 2 === 0,
  );
  return mapParses(phrases, (phrase) => ({ type: 'apposition', phrase }), 1);
}

export const parseModifier = memoize<Modifier>((chart, position) => [
  ...chain(
    chain(matchOptionalComma(chart, position, 0.6), (next) => matchLinker(chart, next)),
    (next) => parseLinkedModifier(chart, next),
  ),
  ...mapParses(chart.parseCase(chart, position, 'ng'), (phrase): Modifier => ({ type: 'possessor', phrase })),
  ...chain(matchOptionalComma(chart, position, 1.2), (next) =>
    chart.parseOblique(chart, next).filter((parse) => next === position || continuesClause(chart, parse)),
  ),
  ...mapParses(
    filterParses(matchTable(chart, position, GRAMMATICAL_NOUNS), ({ rule }) => rule.isPast === true),
    (noun): Modifier => ({
      type: 'oblique',
      preposition: NOONG,
      phrase: createNounPhrase({ type: 'grammatical', noun }),
    }),
    0.3,
  ),
  ...parseAside(chart, position),
  ...parseApposition(chart, position),
  ...chain(matchOptionalComma(chart, position), (next) =>
    mapParses(
      matchWords(chart, next, 'atbp', 'etc', 'at iba pa'),
      (): Modifier => ({ type: 'etcetera' }),
      -0.3,
    ),
  ),
  // Hasty writing omits the linker of a relative clause: mga tao nagtatrabaho dito.
  ...mapParses(position % 2 === 0 ? chart.parseClause(chart, position) : [], createRelative, (clause) =>
    getVerb(clause) && !getSubject(clause) && !isInfinitiveClause(clause) ? 3.8 : Infinity,
  ),
  // A number, a name or another noun with no linker: Room 3, kulay berde.
  ...mapParses(
    filterParses(
      parseModifiedHead(chart, position),
      (phrase) => phrase.modifiers.length === 0 && !phrase.isPlural,
    ),
    (phrase): Modifier => ({ type: phrase.head.type === 'word' ? 'attribute' : 'label', phrase }),
    ({ head }) => UNLINKED_MODIFIER_COSTS[head.type] ?? 1.8,
  ),
]);

export function isPlaceName(phrase: NounPhrase): boolean {
  const { head } = phrase;
  if (head.type === 'name') return !head.isPersonal;
  return getHeadLexeme(phrase)?.entry.pos === 'name' && hasClass(phrase, 'place');
}

/** Parses the region after the name of a town: Toyota, Aichi. */
export function parseRegion(chart: Chart, position: number): Parse<Modifier>[] {
  const regions = filterParses(
    chain(matchComma(chart, position), (next) => parseModifiedHead(chart, next)),
    (phrase) => phrase.modifiers.length === 0 && isPlaceName(phrase),
  );
  return mapParses(regions, (phrase) => ({ type: 'possessor', phrase }), 0.3);
}

/** Parses the name of a river, a mountain or their like, with which it forms one word: Lawa ng Taal, Taal湖. */
export function parseFeatureName(chart: Chart, position: number, phrase: NounPhrase): Parse<Modifier>[] {
  if (phrase.modifiers.length > 0 || !NAMED_FEATURES.has(getHeadLexeme(phrase)?.entry.tl ?? '')) return [];
  const names = chain(
    [...matchOptionalWords(chart, position, 'ng'), ...matchLinker(chart, position)],
    (next) =>
      filterParses(
        parseModifiedHead(chart, next),
        (name) => name.modifiers.length === 0 && isPlaceName(name),
      ),
  );
  const isCapitalised = /^[A-Z]/.test(getHeadLexeme(phrase)?.span.text ?? '');
  return mapParses(isCapitalised ? names : [], (name) => ({ type: 'compound', phrase: name }));
}

/** Parses the question that spells out its noun: dahilan kung bakit …, paraan kung paano …. */
export function parseContentQuestion(chart: Chart, position: number, phrase: NounPhrase): Parse<Modifier>[] {
  const questionWords = CONTENT_QUESTIONS.get(getHeadLexeme(phrase)?.entry.tl ?? '');
  return chain(questionWords ? matchWords(chart, position, questionWords) : [], (next) =>
    mapParses(chart.parseClause(chart, next), createRelative, -1.2),
  );
}

/** Parses a relative clause that a question word opens: ospital kung saan ako ipinanganak. */
export function parseAdverbialRelative(
  chart: Chart,
  position: number,
  phrase: NounPhrase,
): Parse<Modifier>[] {
  const relativeWords = addCost(
    chain(matchOptionalComma(chart, position, 0.3), (next) => matchTable(chart, next, RELATIVE_WORDS)),
    // After any other noun, the words open an embedded question: tinanong ng nars kung saan ako nakatira.
    ({ rule: acceptsNoun }) => (acceptsNoun(phrase) ? 0 : 1.5),
  );
  return chain(relativeWords, (next) =>
    mapParses(chart.parseClause(chart, next), createRelative, (clause) => (getSubject(clause) ? -1.6 : 0)),
  );
}

/** Adds `modifier` to `phrase`, in the role that the two give each other. */
export function attachModifier(phrase: NounPhrase, modifier: Modifier): NounPhrase {
  const { head } = phrase;
  const add = (added: Modifier): NounPhrase => ({ ...phrase, modifiers: [...phrase.modifiers, added] });
  // "Sinumang lumabag" is simply the one who does so.
  if (head.type === 'grammatical' && head.noun.span.key === 'sinuman' && modifier.type === 'relative')
    return { ...phrase, head: { type: 'relative', clause: modifier.clause } };
  if (
    modifier.type === 'attribute' &&
    CHILD_NOUNS.has(getHeadLexeme(phrase)?.entry.tl.replace(/^mga /, '') ?? '')
  )
    return add({ ...modifier, phrase: convertYearsToAge(modifier.phrase) });
  // An age describes the name after it: limang taong gulang na si Ben.
  if (head.type === 'amount' && modifier.type === 'label' && hasClass(modifier.phrase, 'person'))
    return { ...modifier.phrase, modifiers: [{ type: 'attribute', phrase }, ...modifier.phrase.modifiers] };
  if (head.type !== 'amount' || modifier.type !== 'oblique') return add(modifier);
  // After an amount, mula introduces the point that it is measured from, and sa the whole: tatlo sa sampung tao.
  if (modifier.preposition === MULA) return add({ ...modifier, preposition: ORIGIN });
  if (modifier.preposition !== SA || head.unit) return add(modifier);
  const whole = modifier.phrase;
  const isCounted = whole.head.type === 'amount' || listModifiers(whole, 'quantity').length > 0;
  return {
    ...add(isCounted ? { ...modifier, preposition: OUT_OF } : modifier),
    head: hasClass(whole, 'person') && !head.quantity.isOrdinal ? { ...head, unit: PEOPLE } : head,
  };
}
