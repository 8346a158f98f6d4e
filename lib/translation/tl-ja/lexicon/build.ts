import type { Entry, Sense } from '@/lib/dictionary/entry';
import { listWordForms } from '@/lib/tagalog/inflection';
import { getGlossEntryId, type WordPair } from '@/lib/translation/collocations';
import { standardizeTagalog } from '@/lib/translation/tagalog-spelling';

import type { Collocation, Lexicon, LexiconEntry, LexiconForm, LexiconSense } from './store';

const MAX_SENSE_COUNT = 4;
const PLAIN_AFFIX_CLASSES = ['um', 'mag', 'in', 'i', 'an', 'ma', 'mang'];

function createSense({ ja, reading, wordClass, particle }: Sense): LexiconSense {
  return { ja, reading, wordClass, particle };
}

function createLexiconEntry(entry: Entry): LexiconEntry {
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
function listRootForms(entries: readonly LexiconEntry[]): LexiconForm[] {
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

/** Clitics and modifiers split "magbayad ng buwis" in a sentence, so it is matched on the clause tree. */
function listIdioms(entry: LexiconEntry): Collocation[] {
  const [, predicate, marker, noun] = /^(\S+) (ang|ng|sa) (.+)$/.exec(entry.tl) ?? [];
  if (!predicate || !noun || (entry.pos !== 'verb' && entry.pos !== 'adjective')) return [];
  return [
    {
      predicate,
      root: null,
      marker: marker as Collocation['marker'],
      noun,
      jaPredicate: entry.senses[0],
      jaArgument: null,
      entryId: entry.id,
    },
  ];
}

function createCollocation(pair: WordPair, verbRoots: ReadonlyMap<string, string | null>): Collocation {
  return {
    predicate: pair.tlPredicate,
    root: verbRoots.get(pair.tlPredicate) ?? null,
    marker: pair.tlMarker,
    noun: createKey(pair.tlNoun),
    jaPredicate: { ...pair.jaPredicate, particle: null },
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

/** Derives the Tagalog→Japanese lexicon from the dictionary and the collocation tables. */
export function buildLexicon(entries: readonly Entry[], wordPairs: readonly WordPair[]): Lexicon {
  const conversions = entries.map((entry) => ({ entry, lexiconEntry: createLexiconEntry(entry) }));
  const lexiconEntries = conversions.map(({ lexiconEntry }) => lexiconEntry);
  const verbRoots = new Map(
    lexiconEntries.filter((entry) => entry.voice).map((entry) => [entry.tl, entry.root]),
  );
  return {
    forms: [
      ...conversions.flatMap(({ entry, lexiconEntry }) => listForms(entry, lexiconEntry)),
      ...listRootForms(lexiconEntries),
      ...listPairNounForms(wordPairs, lexiconEntries),
    ],
    collocations: [
      ...wordPairs.map((pair) => createCollocation(pair, verbRoots)),
      ...lexiconEntries.flatMap(listIdioms),
    ],
  };
}
