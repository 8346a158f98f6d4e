import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { CATEGORY_IDS, type CategoryId } from '@/lib/dictionary/categories';
import type { Entry } from '@/lib/dictionary/entry';
import { listUserWords } from '@/lib/storage/user-words';

import { useAppData } from './use-app-data';
import { useUserQuery } from './use-user-data';

const PAGE_SIZE = 100;

export interface CategoryCount {
  categoryId: CategoryId;
  wordCount: number;
}

/** Counts the built-in and the user's words of each category. */
export function useCategoryCounts(): UseQueryResult<CategoryCount[]> {
  const { dictionary } = useAppData();
  return useUserQuery(['category-counts'], async (database) => {
    const builtInCounts = await dictionary.getCategoryCounts();
    const userWords = await listUserWords(database);
    return CATEGORY_IDS.map((categoryId) => ({
      categoryId,
      wordCount:
        (builtInCounts[categoryId] ?? 0) + userWords.filter((word) => word.categoryId === categoryId).length,
    }));
  });
}

/** The built-in entries of a category, a page at a time, so that a long list opens as fast as a short one. */
export function useCategoryEntries(categoryId: CategoryId): UseInfiniteQueryResult<Entry[]> {
  const { dictionary } = useAppData();
  return useInfiniteQuery({
    queryKey: ['category-entries', categoryId],
    queryFn: ({ pageParam }) =>
      dictionary.getEntriesByCategory(categoryId, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null),
    select: ({ pages }) => pages.flat(),
    structuralSharing: false,
  });
}
