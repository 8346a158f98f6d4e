import { CATEGORY_IDS, type CategoryId } from '@/lib/dictionary/categories';

/** The words that a round draws from. `mine` is the user's own words. */
export type StudySource = 'all' | 'favourites' | 'mine' | CategoryId;

const STUDY_SOURCES: readonly StudySource[] = ['all', 'favourites', 'mine', ...CATEGORY_IDS];

/** Reads a route parameter; a missing or unknown one means every word. */
export function parseStudySource(parameter: unknown): StudySource {
  return STUDY_SOURCES.find((source) => source === parameter) ?? 'all';
}

/** Returns `value` when it names a category. */
export function findCategoryId(value: string): CategoryId | undefined {
  return CATEGORY_IDS.find((categoryId) => categoryId === value);
}
