import { getSourceLanguage } from '@/lib/language';
import { sortByScore } from '@/lib/sort-by-score';

import type { MatchType, SearchMatch, SearchRequest } from '../types';
import { getTagalogKey } from './keys';
import { LANGUAGE_SEARCHES, type LanguageSearch } from './language-search';
import { removeDuplicateMatches } from './matches';
import { getValues, MAXIMUM_MATCH_COUNT, selectBestRanks, type SearchStore } from './store';

const MATCH_TYPE_ORDER: readonly MatchType[] = ['exact', 'inflected', 'prefix', 'substring', 'suggestion'];
/** Longer than any headword, so a longer query cannot match. */
const MAXIMUM_QUERY_LENGTH = 200;
const MAXIMUM_SUGGESTION_COUNT = 5;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Searches `stores` together. Within one match type, the matches of an earlier store come first. */
export async function searchStores(
  stores: readonly SearchStore[],
  request: Omit<SearchRequest, 'userEntries'>,
): Promise<SearchMatch[]> {
  if (request.query.length > MAXIMUM_QUERY_LENGTH) return [];
  // SQLite cannot store half of a surrogate pair.
  const query = request.query.replace(SURROGATES, (text) => (text.length === 2 ? text : '\ufffd'));
  if (getTagalogKey(query) === '') return [];
  const limit = Math.min(request.limit, MAXIMUM_MATCH_COUNT);
  const language = LANGUAGE_SEARCHES[getSourceLanguage(request.direction)];

  const matches = (
    await Promise.all(stores.map((store) => findMatches(store, language, query, limit)))
  ).flat();
  if (matches.length > 0) return sortByMatchType(matches).slice(0, limit);
  const suggestions = await Promise.all(stores.map((store) => findSuggestions(store, language, query)));
  return suggestions.flat().slice(0, Math.min(limit, MAXIMUM_SUGGESTION_COUNT));
}

export function sortByMatchType(matches: readonly SearchMatch[]): SearchMatch[] {
  return sortByScore(matches, ({ matchType }) => MATCH_TYPE_ORDER.indexOf(matchType));
}

async function findMatches(
  store: SearchStore,
  language: LanguageSearch,
  query: string,
  limit: number,
): Promise<SearchMatch[]> {
  const matches = await Promise.all([
    language.findWholeWord(store, query),
    findPartialMatches(store, language, query, limit),
  ]);
  return removeDuplicateMatches(matches.flat());
}

async function findPartialMatches(
  store: SearchStore,
  language: LanguageSearch,
  query: string,
  limit: number,
): Promise<SearchMatch[]> {
  const matchTypesByRank = new Map<number, MatchType>();
  for (const { keyPrefix, matchType } of language.listPartialLookups(query)) {
    if (matchTypesByRank.size >= limit) break;
    for (const rank of await store.findRanksByPrefix(keyPrefix)) {
      if (!matchTypesByRank.has(rank)) matchTypesByRank.set(rank, matchType);
    }
  }
  const matchTypes = [...matchTypesByRank.values()];
  const matches = await language.loadMatches(store, [...matchTypesByRank.keys()].slice(0, limit));
  return matches.map((match, index) => ({ ...match, matchType: matchTypes[index] ?? 'substring' }));
}

/** Suggests the word without the particles around it, or else the words that `query` may be a mistyping of. */
async function findSuggestions(
  store: SearchStore,
  language: LanguageSearch,
  query: string,
): Promise<SearchMatch[]> {
  const word = language.removeFunctionWords(query);
  const hasFunctionWords = getTagalogKey(word) !== getTagalogKey(query);
  const wordMatches = hasFunctionWords ? await language.findWholeWord(store, word) : [];
  const matches = wordMatches.length > 0 ? wordMatches : await findCorrections(store, language, query);
  return matches.map((match) => ({ ...match, matchType: 'suggestion', derivation: null }));
}

async function findCorrections(
  store: SearchStore,
  language: LanguageSearch,
  query: string,
): Promise<SearchMatch[]> {
  const keyGroups = language.listCorrectionKeys(query);
  const ranksByKey = await store.findRanks(keyGroups.flat());
  const ranks = new Set(keyGroups.flatMap((keys) => selectBestRanks(getValues(ranksByKey, keys).flat())));
  return language.loadMatches(store, [...ranks].slice(0, MAXIMUM_SUGGESTION_COUNT));
}
