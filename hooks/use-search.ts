import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SearchMatch } from '@/lib/dictionary/types';
import type { Direction } from '@/lib/language';

import { useAppData } from './use-app-data';
import { useUserEntries } from './use-entries';

export const SEARCH_DEBOUNCE_MS = 150;
export const SEARCH_LIMIT = 50;

/** The matches with the request that they answer, since earlier ones stay on screen while the next load. */
export interface SearchResults {
  query: string;
  direction: Direction;
  matches: SearchMatch[];
}

/** Each request has its own cache key, so a slow response never replaces a newer one. */
export function useSearch(query: string, direction: Direction): UseQueryResult<SearchResults> {
  const { dictionary } = useAppData();
  const { data: userEntries, dataUpdatedAt, isPending } = useUserEntries();
  return useQuery({
    queryKey: ['search', direction, query, dataUpdatedAt],
    queryFn: async () => ({
      query,
      direction,
      matches: await dictionary.searchEntries({ query, direction, limit: SEARCH_LIMIT, userEntries }),
    }),
    enabled: !isPending,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
