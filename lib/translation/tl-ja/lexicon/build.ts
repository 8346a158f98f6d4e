import type { Entry, Sense } from '@/lib/dictionary/entry';
import { listWordForms } from '@/lib/tagalog/inflection';
import { getGlossEntryId, type WordPair } from '@/lib/translation/collocations';
import { standardizeTagalog } from '@/lib/translation/tagalog-spelling';

import { createSenseConverter, type SenseConverter } from './senses';
import type { Collocation, Lexicon, LexiconEntry, LexiconForm, LexiconSense } from './store';

const MAX_SENSE_COUNT = 4;
const PLAIN_AFFIX_CLASSES = ['um', 'mag', 'in', 'i', 'an', 'ma', 'mang'];

function createLexiconEntry(entry: Entry, convertSense: SenseConverter): LexiconEntry {
  const createSense = (sense: Sense): LexiconSense => convertSense(entry, sense);
  const [firstSense, ...laterSenses] = entry.senses;
  return {
    id: getGlossEntryId(entry),
    tl: createKey(entry.tl),
    pos: entry.pos,
    root: entry.root,
    affixClass: entry.verb?.affixClass ?? null,
    voice: entry.verb?.voice ?? null,
    semanticClass: entry.semanticClass,
    frequencyBand: entry.frequencyBand,
    ...(entry.labels.includes('english') && { isEnglish: true }),
    senses: [createSense(firstSense), ...laterSenses.slice(0, MAX_SENSE_COUNT - 1).map(createSense)],
  };
}

/** Sentences are standardised before lookup, so keys are too. */
function createKey(spelling: string): string {
  return /[ ']/.test(spelling) ? standardizeTagalog(spelling).toLowerCase() : spelling.toLowerCase();
}

function listForms(entry: Entry, lexiconEntry: LexiconEntry): LexiconForm[] {
  const formsByIdentity = new Map(
    listWordForms(entry).map(({ form, steps }) => {
      const key = createKey(form);
      return [`${key} ${steps.join()}`, { key, steps, entry: lexiconEntry }];
    }),
  );
  return [...formsByIdentity.values()];
}

/** Indexes each root under its most frequent actor-voice verb and its most frequent other verb. */
function listVerbRootForms(entries: readonly LexiconEntry[]): LexiconForm[] {
  const getRank = (verb: LexiconEntry): number =>
    verb.frequencyBand + PLAIN_AFFIX_CLASSES.indexOf(verb.affixClass ?? '') / 2;
  const verbs = entries
    .filter((entry) => PLAIN_AFFIX_CLASSES.includes(entry.affixClass ?? '') && !entry.tl.includes(' '))
    .sort((first, second) => getRank(first) - getRank(second));
  const forms = new Map<string, LexiconForm>();
  for (const entry of verbs) {
    const identity = `${entry.root} ${entry.voice === 'actor'}`;
    if (entry.root && !forms.has(identity)) forms.set(identity, { key: entry.root, steps: ['root'], entry });
  }
  return [...forms.values()];
}

/** Lists the forms of a ma- adjective in "Ang ganda!" and "Gaano kaganda?". */
function listAdjectiveRootForms(entry: LexiconEntry): LexiconForm[] {
  const isPrefixed =
    entry.pos === 'adjective' && entry.root !== null && entry.tl.length === entry.root.length + 2;
  return isPrefixed && entry.tl.startsWith('ma')
    ? [
        { key: entry.root ?? '', steps: ['root'], entry },
        { key: `ka${entry.tl.slice(2)}`, steps: ['affixed'], entry },
      ]
    : [];
}

/** Clitics and modifiers split "magbayad ng buwis" in a sentence, so it is matched on the clause tree. */
function listIdioms(entry: LexiconEntry): Collocation[] {
  const [, predicate, marker, noun] = /^(\S+) (ang|ng|sa) (.+)$/.exec(entry.tl) ?? [];
  if (!predicate || !noun || (entry.pos !== 'verb' && entry.pos !== 'adjective')) return [];
  return [
    {
      predicate,
      otherVoices: [],
      marker: marker as Collocation['marker'],
      noun,
      jaPredicate: entry.senses[0],
      jaArgument: null,
      entryId: entry.id,
    },
  ];
}

/** Returns a function that lists the other verbs with the root of `infinitive` and one of its senses. */
function createVoiceFinder(entries: readonly LexiconEntry[]): (infinitive: string) => string[] {
  const verbs = entries.filter((entry) => entry.voice && !entry.tl.includes(' '));
  const verbsByInfinitive = new Map(verbs.map((verb) => [verb.tl, verb]));
  const verbsByRoot = new Map<string | null, LexiconEntry[]>();
  for (const verb of verbs) verbsByRoot.set(verb.root, [...(verbsByRoot.get(verb.root) ?? []), verb]);
  return (infinitive) => {
    const verb = verbsByInfinitive.get(infinitive);
    if (!verb?.root) return [];
    return (verbsByRoot.get(verb.root) ?? [])
      .filter(
        (other) =>
          other !== verb && other.senses.some(({ ja }) => verb.senses.some((sense) => sense.ja === ja)),
      )
      .map((other) => other.tl);
  };
}

function createCollocation(pair: WordPair, otherVoices: string[]): Collocation {
  return {
    predicate: pair.tlPredicate,
    otherVoices,
    marker: pair.tlMarker,
    noun: createKey(pair.tlNoun),
    jaPredicate: { ...pair.jaPredicate, particle: null, isTransitive: pair.jaParticle === 'を' },
    jaArgument: { noun: pair.jaNoun, particle: pair.jaParticle },
    entryId: null,
  };
}

/** Lists the nouns that only a word pair knows, so that they parse as nouns. */
function listPairNounForms(pairs: readonly WordPair[], entries: readonly LexiconEntry[]): LexiconForm[] {
  const knownNouns = new Set(entries.filter((entry) => entry.pos === 'noun').map((entry) => entry.tl));
  const nouns = new Map(pairs.map((pair) => [createKey(pair.tlNoun), pair.jaNoun]));
  return [...nouns]
    .filter(([key]) => !knownNouns.has(key))
    .map(([key, noun]) => ({
      key,
      steps: [],
      entry: {
        id: null,
        tl: key,
        pos: 'noun',
        root: null,
        affixClass: null,
        voice: null,
        semanticClass: null,
        frequencyBand: 5,
        senses: [{ ...noun, particle: null }],
      },
    }));
}

/** An expression with the spelling of a dictionary entry is that entry's default sense in translation. */
function mergeDefaultSenses(entries: readonly Entry[]): Entry[] {
  const getIdentity = (entry: Entry): string => `${entry.tl.toLowerCase()} ${entry.pos}`;
  const isExpression = (entry: Entry): boolean => getGlossEntryId(entry) === null;
  const expressions = new Map(
    entries
      .filter(isExpression)
      .reverse()
      .map((entry) => [getIdentity(entry), entry]),
  );
  const dictionaryEntries = entries
    .filter((entry) => !isExpression(entry))
    .sort(
      (first, second) => first.frequencyBand - second.frequencyBand || Number(first.id) - Number(second.id),
    )
    .map((entry): Entry => {
      const expression = expressions.get(getIdentity(entry));
      expressions.delete(getIdentity(entry));
      if (!expression) return entry;
      return {
        ...entry,
        semanticClass: expression.semanticClass ?? entry.semanticClass,
        senses: [expression.senses[0], ...entry.senses],
      };
    });
  return [...dictionaryEntries, ...expressions.values()];
}

/** Stores a pair whose noun is a class (*person) with its predicate, in each of its voices. */
function addConditionalSenses(entries: readonly LexiconEntry[], collocations: readonly Collocation[]): void {
  for (const entry of entries.filter(({ pos }) => pos === 'verb' || pos === 'adjective')) {
    for (const { predicate, otherVoices, marker, noun, jaPredicate, jaArgument } of collocations) {
      const isOtherVoice =
        otherVoices.includes(entry.tl) &&
        (marker === 'ng' ? entry.voice === 'object' : marker === 'sa' && entry.voice === 'location');
      const isSameVoice =
        predicate === entry.tl ||
        (otherVoices.includes(entry.tl) && entry.affixClass === 'maka' && marker !== 'ang');
      if (!isSameVoice && !isOtherVoice) continue;
      const isSubject = marker === 'ang' && (entry.voice ?? 'actor') === 'actor';
      const particle =
        isSubject || (jaArgument?.particle === 'を' && marker !== 'sa')
          ? null
          : (jaArgument?.particle ?? null);
      (entry.conditionalSenses ??= []).push({
        marker: isOtherVoice ? 'ang' : marker,
        nounClass: noun.slice(1),
        sense:
          marker === 'sa' && !isOtherVoice && entry.voice && entry.voice !== 'actor'
            ? { ...jaPredicate, isTransitive: true, saParticle: particle }
            : { ...jaPredicate, particle },
      });
    }
  }
}

/** Derives the Tagalog→Japanese lexicon from the dictionary and the collocation tables. */
export function buildLexicon(sourceEntries: readonly Entry[], wordPairs: readonly WordPair[]): Lexicon {
  const entries = mergeDefaultSenses(sourceEntries);
  const convertSense = createSenseConverter(entries);
  const conversions = entries.map((entry) => ({
    entry,
    lexiconEntry: createLexiconEntry(entry, convertSense),
  }));
  const lexiconEntries = conversions.map(({ lexiconEntry }) => lexiconEntry);
  const findOtherVoices = createVoiceFinder(lexiconEntries);
  const convertPair = (pair: WordPair): Collocation =>
    createCollocation(pair, findOtherVoices(pair.tlPredicate));
  const nounPairs = wordPairs.filter((pair) => !pair.tlNoun.startsWith('*'));
  addConditionalSenses(
    lexiconEntries,
    wordPairs.filter((pair) => pair.tlNoun.startsWith('*')).map(convertPair),
  );
  return {
    forms: [
      ...conversions.flatMap(({ entry, lexiconEntry }) => listForms(entry, lexiconEntry)),
      ...listVerbRootForms(lexiconEntries),
      ...lexiconEntries.flatMap(listAdjectiveRootForms),
      ...listPairNounForms(nounPairs, lexiconEntries),
    ],
    collocations: [...nounPairs.map(convertPair), ...lexiconEntries.flatMap(listIdioms)],
  };
}
