import { isKana } from '@/lib/japanese/kana';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { foldRomajiLoosely, isRomaji } from '@/lib/japanese/romaji-spelling';
import { listWordForms } from '@/lib/tagalog/inflection';

import type { Entry, Sense } from '../entry';
import { createKey, getJapaneseKey, getTagalogKey } from './keys';
import { getSenseBand } from './matches';
import type { SenseReference } from './store';

export interface IndexedSense extends SenseReference {
  entryRank: number;
  sense: Sense;
}

export interface SearchIndex {
  /** In rank order. */
  entries: Entry[];
  /** The senses of each Japanese word (one spelling and reading), in rank order. */
  words: [IndexedSense, ...IndexedSense[]][];
  ranksByKey: Map<string, number[]>;
}

/** Kana between two kanji that official spelling may leave out: 申し込み, 申込み. */
const INNER_OKURIGANA = /([一-龯])[いきしちみりびけえめれ](?=[一-龯])/g;

export function buildSearchIndex(unorderedEntries: readonly Entry[]): SearchIndex {
  const entries = [...unorderedEntries].sort(compareEntries);
  const words = groupSenses(entries);
  const ranksByKey = new Map<string, number[]>();
  const addKeys = (keys: string[], rank: number): void => {
    for (const key of new Set(keys)) appendValue(ranksByKey, key, rank);
  };
  entries.forEach((entry, rank) => addKeys(listEntryKeys(entry), rank));
  words.forEach((senses, rank) => addKeys(listWordKeys(senses), rank));
  return { entries, words, ranksByKey };
}

/** Homographs are written most common first, so the lower id wins a tie. */
function compareEntries(first: Entry, second: Entry): number {
  return (
    first.frequencyBand - second.frequencyBand ||
    first.tl.length - second.tl.length ||
    Number(first.id) - Number(second.id) ||
    0
  );
}

function comparePreference(first: IndexedSense, second: IndexedSense): number {
  return Number(second.sense.isPreferred) - Number(first.sense.isPreferred);
}

function groupSenses(entries: readonly Entry[]): SearchIndex['words'] {
  const sensesByWord = new Map<string, SearchIndex['words'][number]>();
  entries.forEach((entry, entryRank) =>
    entry.senses.forEach((sense, senseIndex) =>
      appendValue(sensesByWord, `${sense.ja}\t${sense.reading}`, { entry, entryRank, sense, senseIndex }),
    ),
  );
  const compareSenses = (first: IndexedSense, second: IndexedSense): number =>
    comparePreference(first, second) || getSenseBand(first) - getSenseBand(second);
  return [...sensesByWord.values()]
    .map((senses) => senses.sort(compareSenses))
    .sort(
      ([first], [second]) =>
        compareSenses(first, second) ||
        first.sense.reading.length - second.sense.reading.length ||
        // An entry with a label is less likely to be meant: itai is 痛い before 遺体.
        first.entry.labels.length - second.entry.labels.length,
    );
}

function listEntryKeys(entry: Entry): string[] {
  const headword = getTagalogKey(entry.tl);
  const forms = listWordForms(entry).map(({ form }) => getTagalogKey(form));
  return [
    createKey('headword', headword),
    ...forms.filter((form) => form !== headword).map((form) => createKey('form', form)),
    ...listRoots(entry).map((root) => createKey('root', getTagalogKey(root))),
    ...listHeadwordSuffixes(entry.tl).map((suffix) => createKey('tagalogSuffix', suffix)),
  ];
}

/** A variant of a noun or adjective takes affixes as its headword does: aksyon, aaksyon. */
function listRoots({ root, pos, variants }: Entry): string[] {
  return [...(root ? [root] : []), ...(pos === 'noun' || pos === 'adjective' ? variants : [])];
}

function listWordKeys(senses: SearchIndex['words'][number]): string[] {
  const [{ sense }] = senses;
  const variants = [...senses.flatMap((reference) => reference.sense.variants), ...listShortSpellings(sense)];
  const spellings = [sense.ja, sense.reading].filter(Boolean).map(getJapaneseKey);
  return [
    ...[...spellings, ...variants.map(getJapaneseKey)].map((spelling) => createKey('japanese', spelling)),
    ...listRomajiSpellings(sense).map((romaji) => createKey('romaji', foldRomajiLoosely(romaji))),
    ...spellings.flatMap(listSuffixes).map((suffix) => createKey('japaneseSuffix', suffix)),
  ];
}

function listShortSpellings({ ja, wordClass }: Sense): string[] {
  const shortened = ja.replace(INNER_OKURIGANA, '$1');
  if (shortened === ja) return [];
  return wordClass === 'noun' ? [shortened, shortened.replace(/([一-龯])[ぁ-ん]$/, '$1')] : [shortened];
}

/** Lists the reading as typed on a keyboard and, where a particle differs, as spoken: konnichiwa. */
function listRomajiSpellings(sense: Sense): string[] {
  const reading = (sense.reading || sense.ja).replace(/[・、。！？〜]/g, '');
  if (!isKana(reading) && !isRomaji(reading)) return [];
  return /[はへ]/.test(reading) ? [reading, getSenseRomaji(sense)] : [reading];
}

/** A substring of a word is a prefix of one of its suffixes, which an ordered index can find. */
function listSuffixes(text: string): string[] {
  const characters = [...text];
  return characters.slice(1).map((_, index) => characters.slice(index + 1).join(''));
}

/** A substring that begins inside a word ends with that word, so kc is not found in "bank code". */
function listHeadwordSuffixes(headword: string): string[] {
  const words = headword.split(/[ -]/).map(getTagalogKey);
  const laterPhrases = words.slice(1).map((_, index) => words.slice(index + 1).join(''));
  return [...words.flatMap(listSuffixes), ...laterPhrases];
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
