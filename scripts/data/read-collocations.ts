import { z } from 'zod';

import {
  SEMANTIC_CLASSES,
  type AffixClass,
  type Entry,
  type VerbGrammar,
  type Voice,
} from '@/lib/dictionary/entry';
import { isJapaneseVerb } from '@/lib/japanese/conjugation';
import type { JapaneseWord } from '@/lib/japanese/verb-stems';
import type { Direction } from '@/lib/language';
import { EXPRESSION_ENTRY_ID, type WordPair } from '@/lib/translation/collocations';

import { resolveProjectPath } from './paths';
import { readDirectoryRows } from './read-directory-rows';
import { directionsSchema, readingSchema } from './read-formulas';
import { createPredicateClassifier, type PredicateClassifier } from './word-class';

const COLLOCATION_DIRECTORY = resolveProjectPath('data/translation/collocations');

const LOANWORD_DIRECTORY = resolveProjectPath('data/translation/loanwords');

export interface Collocations {
  wordPairs: WordPair[];
  /** Multiword expressions, as entries whose id is `EXPRESSION_ENTRY_ID`. */
  expressions: Entry[];
}

const PARTICLES = ['を', 'に', 'が', 'と', 'で', 'から', 'へ', 'について'];
const VERB_SHAPES: readonly [RegExp, AffixClass, Voice][] = [
  [/^mag/, 'mag', 'actor'],
  [/^maka/, 'maka', 'actor'],
  [/^[^aeiou]?um/, 'um', 'actor'],
  [/^ma/, 'ma', 'actor'],
  [/^\S+in\b/, 'in', 'object'],
  [/^\S+an\b/, 'an', 'location'],
  [/^i/, 'i', 'object'],
];
const UNINFLECTED_VERB: VerbGrammar = { affixClass: 'none', voice: 'actor', irregularForms: null };
const EXPRESSION_FREQUENCY_BAND = 2;
const LOANWORD_FREQUENCY_BAND = 4;

const cellsSchema = z.object({
  direction: directionsSchema,
  kind: z.enum([
    'pair',
    'verb',
    'adjective',
    'adverb',
    'name.person',
    'name.place',
    'name.organization',
    ...SEMANTIC_CLASSES.map((name) => `noun.${name}`),
  ]),
  tl: z.string().regex(/^[a-zñ0-9'-]+( \*?[a-zñ0-9'-]+)*$/, 'expected lower-case words without stress marks'),
  ja: z.string().min(1),
  reading: readingSchema,
});
type Cells = z.infer<typeof cellsSchema>;

/** Returns the pair, or a description of what is wrong with the row. */
function createWordPair(cells: Cells, classify: PredicateClassifier): WordPair | string {
  const [, tlPredicate, marker, tlNoun] = /^(.+?) (ang|ng|sa) (.+)$/.exec(cells.tl) ?? [];
  const tlMarker = (['ang', 'ng', 'sa'] as const).find((each) => each === marker);
  if (!tlPredicate || !tlMarker || !tlNoun)
    return 'expected a predicate, then ang, ng or sa, then a noun in tl';
  const [noun, jaParticle, predicate, ...extraWords] = cells.ja.split(' ');
  const [nounReading, particleReading, ...predicateReadings] = cells.reading.split(' ');
  if (!noun || !jaParticle || !predicate || extraWords.length > 0 || !PARTICLES.includes(jaParticle)) {
    return `expected a noun, a particle (${PARTICLES.join(' ')}) and a predicate in ja`;
  }
  const isClassPair = SEMANTIC_CLASSES.some((name) => tlNoun === `*${name}`) || tlNoun === '*any';
  if (tlNoun.includes('*') && !(isClassPair && noun === '*' && String(cells.direction) === 'tl-ja')) {
    return 'expected a semantic class after "*" in tl, "*" as the noun in ja, and direction tl-ja';
  }
  if (!nounReading || particleReading !== jaParticle) return 'expected the three parts of ja in reading';
  const jaPredicate = classify(predicate, predicateReadings.join(' '));
  if (!jaPredicate) return 'expected a dictionary-form verb or an attributive adjective in ja and reading';
  const jaNoun: JapaneseWord = { ja: noun, reading: nounReading, wordClass: 'noun' };
  return { tlPredicate, tlMarker, tlNoun, jaNoun, jaParticle, jaPredicate };
}

/** Reads the affix from the shape of an infinitive that the dictionary lacks. */
function inferVerbGrammar(infinitive: string): VerbGrammar {
  const [, affixClass = 'none', voice = 'actor'] =
    VERB_SHAPES.find(([shape]) => shape.test(infinitive)) ?? [];
  return { affixClass, voice, irregularForms: null };
}

/** Returns the expression's entry, or a description of what is wrong with the row. */
function createExpression(
  cells: Cells,
  classify: PredicateClassifier,
  verbs: Map<string, Entry>,
): Entry | string {
  const [kind, className] = cells.kind.split('.');
  const pos = (['verb', 'adjective', 'adverb', 'name'] as const).find((each) => each === kind) ?? 'noun';
  const [ja = '', particle = null] = cells.ja.split('/');
  if (/\s/.test(ja)) return 'expected no space in ja';
  if (particle !== null && !PARTICLES.includes(particle)) return `expected ${PARTICLES.join(' ')} after "/"`;
  const word: JapaneseWord | null =
    pos === 'verb' || pos === 'adjective'
      ? classify(ja, cells.reading)
      : { ja, reading: cells.reading, wordClass: pos === 'adverb' ? 'adverb' : 'noun' };
  if (!word) return 'expected a dictionary-form verb or an attributive adjective in ja and reading';
  if (pos === 'verb' && !isJapaneseVerb(word)) return 'expected a dictionary-form verb in ja';
  const headVerb = pos === 'verb' ? verbs.get(cells.tl.replace(/ .*/, '')) : undefined;
  return {
    id: EXPRESSION_ENTRY_ID,
    source: 'builtin',
    tl: cells.tl,
    stressedTl: cells.tl,
    variants: [],
    pos,
    root: headVerb?.root ?? null,
    verb: pos === 'verb' ? (headVerb?.verb ?? inferVerbGrammar(cells.tl)) : null,
    semanticClass: SEMANTIC_CLASSES.find((each) => each === className) ?? null,
    frequencyBand: EXPRESSION_FREQUENCY_BAND,
    categoryId: null,
    labels: [],
    senses: [{ ...word, particle, isPreferred: false, variants: [], note: null }],
    example: null,
  };
}

/** Reads the collocations that apply in `direction`. Throws `invalid_data`, naming each invalid row. */
export function readCollocations(
  direction: Direction,
  entries: readonly Entry[],
  directory = COLLOCATION_DIRECTORY,
): Collocations {
  const classify = createPredicateClassifier(entries);
  const verbs = new Map(entries.filter((entry) => entry.verb).map((entry) => [entry.tl, entry]));
  const rowSchema = cellsSchema.transform((cells, context) => {
    const value =
      cells.kind === 'pair' ? createWordPair(cells, classify) : createExpression(cells, classify, verbs);
    if (typeof value !== 'string') return { directions: cells.direction, value };
    context.addIssue({ code: 'custom', message: value });
    return z.NEVER;
  });
  const values = readDirectoryRows(directory, rowSchema)
    .filter((row) => row.directions.includes(direction))
    .map((row) => row.value);
  return {
    wordPairs: values.filter((value) => 'tlMarker' in value),
    expressions: values.filter((value) => 'senses' in value),
  };
}

/** Reads the English words and foreign names of Taglish that the dictionary lacks. */
export function readLoanwords(entries: readonly Entry[]): Entry[] {
  const headwords = new Set(entries.map((entry) => `${entry.tl.toLowerCase()} ${entry.pos}`));
  return readCollocations('tl-ja', entries, LOANWORD_DIRECTORY)
    .expressions.filter((loanword) => !headwords.has(`${loanword.tl} ${loanword.pos}`))
    .map((loanword) => ({
      ...loanword,
      verb: loanword.verb && UNINFLECTED_VERB,
      labels: ['english'],
      frequencyBand: LOANWORD_FREQUENCY_BAND,
    }));
}
