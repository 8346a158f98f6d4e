import { convertRomajiToKana, foldRomajiLoosely, isRomaji } from '@/lib/japanese/romaji-spelling';
import type { Language } from '@/lib/language';

import type { MatchType, SearchMatch } from '../types';
import { removeJapaneseFunctionWords, removeTagalogFunctionWords } from './function-words';
import { findJapaneseWords } from './japanese-words';
import { createKey, getJapaneseKey, getTagalogKey } from './keys';
import { createEntryMatch, createWordMatches } from './matches';
import { getValues, type SearchStore } from './store';
import { findRootMatches, findTagalogWords } from './tagalog-words';
import { listCorrections, listTagalogCorrections } from './typos';

export interface PartialLookup {
  keyPrefix: string;
  matchType: MatchType;
}

/** The parts of search that depend on the language of the query. */
export interface LanguageSearch {
  /** Returns the exact and inflected matches of `query`, best first. */
  findWholeWord(store: SearchStore, query: string): Promise<SearchMatch[]>;
  /** Lists the prefix and substring lookups, best first. */
  listPartialLookups(query: string): PartialLookup[];
  removeFunctionWords(query: string): string;
  /** Lists groups of keys that `query` may be a mistyping of, best group first. */
  listCorrectionKeys(query: string): string[][];
  /** Returns one match for each of `ranks`, in that order. */
  loadMatches(store: SearchStore, ranks: readonly number[]): Promise<SearchMatch[]>;
}

const TAGALOG_SEARCH: LanguageSearch = {
  async findWholeWord(store, query) {
    const [matches = []] = await findTagalogWords(store, [query.trim()]);
    return [...matches, ...(await findRootMatches(store, matches))];
  },
  listPartialLookups(query) {
    const text = getTagalogKey(query);
    return [
      { keyPrefix: createKey('headword', text), matchType: 'prefix' },
      { keyPrefix: createKey('form', text), matchType: 'prefix' },
      { keyPrefix: createKey('tagalogSuffix', text), matchType: 'substring' },
    ];
  },
  removeFunctionWords: removeTagalogFunctionWords,
  listCorrectionKeys(query) {
    const corrections = listTagalogCorrections(getTagalogKey(query));
    return (['headword', 'form'] as const).map((indexName) =>
      corrections.map((text) => createKey(indexName, text)),
    );
  },
  async loadMatches(store, ranks) {
    return getValues(await store.loadEntries(ranks), ranks).map((entry) => createEntryMatch(entry, 'exact'));
  },
};

const JAPANESE_SEARCH: LanguageSearch = {
  async findWholeWord(store, query) {
    return (await findJapaneseWords(store, [query])).flat();
  },
  listPartialLookups(query) {
    const text = getJapaneseKey(query);
    const romanized = isRomaji(query);
    // The letters of an unfinished syllable are dropped: びょういｎ continues as びょうい.
    const kana = (romanized ? convertRomajiToKana(query) : text).replace(/[a-z]+$/, '');
    const prefixes = [
      createKey('japanese', text),
      romanized ? createKey('romaji', foldRomajiLoosely(query)) : createKey('japanese', kana || text),
    ];
    const substring = romanized && /[aiueon]$/.test(text) ? kana : text;
    return [
      ...[...new Set(prefixes)].map((keyPrefix): PartialLookup => ({ keyPrefix, matchType: 'prefix' })),
      { keyPrefix: createKey('japaneseSuffix', substring || text), matchType: 'substring' },
    ];
  },
  removeFunctionWords: removeJapaneseFunctionWords,
  listCorrectionKeys(query) {
    const romanized = isRomaji(query);
    const corrections = listCorrections(romanized ? foldRomajiLoosely(query) : getJapaneseKey(query));
    return [corrections.map((text) => createKey(romanized ? 'romaji' : 'japanese', text))];
  },
  async loadMatches(store, ranks) {
    return getValues(await store.loadWords(ranks), ranks).flatMap((senses) =>
      createWordMatches(senses, 'exact'),
    );
  },
};

export const LANGUAGE_SEARCHES: Record<Language, LanguageSearch> = {
  tl: TAGALOG_SEARCH,
  ja: JAPANESE_SEARCH,
};
