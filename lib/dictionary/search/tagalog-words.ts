import { sortByScore } from '@/lib/sort-by-score';
import { listWordForms } from '@/lib/tagalog/inflection';
import { stripLinker } from '@/lib/tagalog/linker';
import { normalizeTagalog } from '@/lib/tagalog/normalize';
import { deriveFromRoot, listRootCandidates } from '@/lib/tagalog/productive-affixes';

import type { Entry } from '../entry';
import type { DerivationStep, SearchMatch } from '../types';
import { createKey, getTagalogKey } from './keys';
import { createEntryMatch, removeDuplicateMatches } from './matches';
import { getValues, type SearchStore } from './store';

/** A word as typed, or without its linker, contraction or chat spelling; `steps` lead back to what was typed. */
interface Base {
  text: string;
  steps: DerivationStep[];
}

type EntryGetter = (key: string) => Entry[];

const AFFIXABLE_PARTS_OF_SPEECH: readonly Entry['pos'][] = [
  'noun',
  'root',
  'adjective',
  'verb',
  'adverb',
  'numeral',
  'name',
  'other',
  null,
];
const MAXIMUM_RELATED_ENTRY_COUNT = 2;
/** Chat spelling writes araw-araw as araw2. */
const DOUBLED_WORD = /^([a-z]{3,})2$/;

/** Returns the exact and inflected matches of each word, best first. All words share the lookups. */
export async function findTagalogWords(
  store: SearchStore,
  words: readonly string[],
): Promise<SearchMatch[][]> {
  const keys = words
    .flatMap(listBases)
    .flatMap(({ text }) => [createKey('headword', text), createKey('form', text)]);
  const getEntries = await loadEntriesByKey(store, await store.findRanks(keys));
  const matches = words.map((word) => matchListedForms(word, getEntries));

  const unmatchedWords = words.filter((word, index) => matches[index]?.length === 0 && !word.includes(' '));
  const affixedMatches = await findAffixedWords(store, unmatchedWords);
  return words.map((word, index) => affixedMatches.get(word) ?? matches[index] ?? []);
}

/** Returns the entries for the root of the best inflected verb among `matches`: kain for kumakain. */
export async function findRootMatches(
  store: SearchStore,
  matches: readonly SearchMatch[],
): Promise<SearchMatch[]> {
  const { entry, derivation } = matches.find((match) => match.derivation && match.entry.verb) ?? {};
  if (!entry?.root || !derivation) return [];
  const key = createKey('headword', getTagalogKey(entry.root));
  const getEntries = await loadEntriesByKey(store, await store.findRanks([key]));
  return getEntries(key)
    .filter(isAffixable)
    .map((root) => createEntryMatch(root, 'inflected', { form: derivation.form, steps: ['affixed'] }));
}

function listBases(word: string): Base[] {
  const text = getTagalogKey(word);
  const strippedBases = stripLinker(text).map(({ base, suffix }): Base => ({
    text: base,
    steps: [suffix === 'linker' ? 'linker' : 'contraction'],
  }));
  const doubledWord = DOUBLED_WORD.exec(text)?.[1];
  const doubledBases: Base[] = doubledWord ? [{ text: doubledWord.repeat(2), steps: ['variant'] }] : [];
  return [{ text, steps: [] }, ...strippedBases, ...doubledBases];
}

async function loadEntriesByKey(store: SearchStore, ranksByKey: Map<string, number[]>): Promise<EntryGetter> {
  const entriesByRank = await store.loadEntries([...ranksByKey.values()].flat());
  return (key) => getValues(entriesByRank, ranksByKey.get(key) ?? []);
}

function matchListedForms(word: string, getEntries: EntryGetter): SearchMatch[] {
  const form = normalizeTagalog(word);
  const matches = listBases(word).flatMap(({ text, steps }) => [
    ...getEntries(createKey('headword', text)).map((entry) =>
      steps.length === 0
        ? createEntryMatch(entry, 'exact')
        : createEntryMatch(entry, 'inflected', { form, steps }),
    ),
    ...getEntries(createKey('form', text)).map((entry) =>
      createEntryMatch(entry, 'inflected', { form, steps: [...findFormSteps(entry, text), ...steps] }),
    ),
  ]);
  return removeDuplicateMatches(sortByScore(removeFalseLinkers(matches), (match) => scoreMatch(match, word)));
}

function hasLinker({ derivation }: SearchMatch): boolean {
  return derivation?.steps.includes('linker') ?? false;
}

/**
 * When the -ng belongs to a word, it is also read as a linker only on a headword that is as frequent:
 * dating can be dati, but tumutulong is not a form of tumulo.
 */
function removeFalseLinkers(matches: readonly SearchMatch[]): readonly SearchMatch[] {
  const wholeWordBands = matches.filter((match) => !hasLinker(match)).map(({ entry }) => entry.frequencyBand);
  if (wholeWordBands.length === 0) return matches;
  const isLikelyBase = ({ entry, derivation }: SearchMatch): boolean =>
    derivation?.steps.length === 1 && entry.frequencyBand <= Math.min(...wholeWordBands);
  return matches.filter((match) => !hasLinker(match) || isLikelyBase(match));
}

function findFormSteps(entry: Entry, key: string): DerivationStep[] {
  return listWordForms(entry).find(({ form }) => getTagalogKey(form) === key)?.steps ?? [];
}

/** Lower is better. Typed stress marks and hyphens choose between homographs: bukás, may-ari. */
function scoreMatch({ entry, derivation }: SearchMatch, word: string): number {
  if (derivation) {
    // An entry of its own (makita) explains a form better than the ability form of another (kitain).
    const abilityPenalty = derivation.steps.includes('ability') ? 2 : 0;
    return derivation.steps.length * 2 + abilityPenalty + entry.frequencyBand;
  }
  const typedWord = word.normalize('NFC').trim().toLowerCase();
  if (entry.stressedTl.toLowerCase() === typedWord && entry.stressedTl !== entry.tl) return -2;
  return normalizeTagalog(entry.tl) === normalizeTagalog(word) ? -1 : 0;
}

function isAffixable({ pos }: Entry): boolean {
  return AFFIXABLE_PARTS_OF_SPEECH.includes(pos);
}

/** A root keeps its first letter after a hyphen, so i-report does not come from deport. */
function fitsHyphen(root: string, word: string): boolean {
  const letter = /-([^-])[^-]*$/.exec(normalizeTagalog(word))?.[1];
  return letter === undefined || root.startsWith(letter);
}

function listRootKeys(root: string): [string, string] {
  return [createKey('headword', root), createKey('root', root)];
}

/** Resolves words that no entry lists as regular affixations of a known root. */
async function findAffixedWords(
  store: SearchStore,
  words: readonly string[],
): Promise<Map<string, SearchMatch[]>> {
  const candidates = words.flatMap((word) =>
    listBases(word).flatMap((base) =>
      listRootCandidates(base.text)
        .filter((root) => fitsHyphen(root, word))
        .map((root) => ({ word, base, root })),
    ),
  );
  const ranksByKey = await store.findRanks(candidates.flatMap(({ root }) => listRootKeys(root)));
  const analyses = candidates.flatMap(({ word, base, root }) => {
    const isKnown = listRootKeys(root).some((key) => ranksByKey.has(key));
    const steps = isKnown ? deriveFromRoot(root, base.text) : null;
    return steps ? [{ word, root, steps: [...steps, ...base.steps] }] : [];
  });
  const rootKeys = new Set(analyses.flatMap(({ root }) => listRootKeys(root)));
  const getEntries = await loadEntriesByKey(
    store,
    new Map([...ranksByKey].filter(([key]) => rootKeys.has(key))),
  );

  const matchesByWord = new Map<string, SearchMatch[]>();
  for (const { word, root, steps } of analyses) {
    const derivation = { form: normalizeTagalog(word), steps };
    const matches = selectRootEntries(root, getEntries).map((entry) =>
      createEntryMatch(entry, 'inflected', derivation),
    );
    matchesByWord.set(word, removeDuplicateMatches([...(matchesByWord.get(word) ?? []), ...matches]));
  }
  return matchesByWord;
}

/** Returns the root's own entries and its commonest verb, or its commonest words when it has no entry. */
function selectRootEntries(root: string, getEntries: EntryGetter): Entry[] {
  const [headwordKey, rootKey] = listRootKeys(root);
  const ownEntries = getEntries(headwordKey).filter(isAffixable);
  const relatedEntries = getEntries(rootKey).filter(({ tl }) => !tl.includes(' '));
  if (ownEntries.length > 0) return [...ownEntries, ...relatedEntries.filter(({ verb }) => verb).slice(0, 1)];
  return sortByScore(relatedEntries, ({ verb }) => (verb ? 0 : 1)).slice(0, MAXIMUM_RELATED_ENTRY_COUNT);
}
