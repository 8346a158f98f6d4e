import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findReverseMatches } from '@/lib/dictionary/reverse-matches';
import type { SearchMatch } from '@/lib/dictionary/types';
import type { Direction } from '@/lib/language';

import { useAppData } from './use-app-data';
import { useChangeCount } from './use-change-count';
import { useUserEntries } from './use-entries';

const SEARCH_DEBOUNCE_MS = 150;
export const SEARCH_LIMIT = 50;

/** The matches with the request that they answer, since earlier ones stay on screen while the next load. */
export interface SearchResults {
  query: string;
  direction: Direction;
  matches: SearchMatch[];
  /** The matches in the opposite direction; empty unless `matches` holds only suggestions. */
  reverseMatches: SearchMatch[];
}

/** Suggestions alone do not count as matches. */
export function hasMatches(matches: readonly SearchMatch[]): boolean {
  return matches.some(({ matchType }) => matchType !== 'suggestion');
}

/**
 * Returns new results one debounce interval after `inputTime` (a `performance.now()` value); the search runs
 * during that wait. Each request has its own cache key, so a superseded response is never shown.
 */
export function useSearch(
  query: string,
  direction: Direction,
  inputTime: number,
): UseQueryResult<SearchResults> {
  const { dictionary } = useAppData();
  const { data: userEntries, isPending } = useUserEntries();
  const userEntriesRevision = useChangeCount(userEntries);
  return useQuery({
    queryKey: ['search', direction, query, userEntriesRevision],
    async queryFn() {
      const remainingMs = query === '' ? 0 : inputTime + SEARCH_DEBOUNCE_MS - performance.now();
      const debounce = new Promise((resolve) => setTimeout(resolve, Math.max(0, remainingMs)));
      const request = { query, direction, limit: SEARCH_LIMIT, userEntries };
      const matches = await dictionary.searchEntries(request);
      const reverseMatches = hasMatches(matches) ? [] : await findReverseMatches(dictionary, request);
      await debounce;
      return { query, direction, matches, reverseMatches };
    },
    enabled: !isPending,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}
