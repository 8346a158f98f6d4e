import type { JapaneseInflection } from '@/lib/japanese/conjugation';
import type { Direction, Language } from '@/lib/language';
import type { Aspect } from '@/lib/tagalog/aspect';

import type { CategoryId } from './categories';
import type { Entry, PartOfSpeech } from './entry';

export type MatchType = 'exact' | 'inflected' | 'prefix' | 'substring' | 'suggestion';

/** One step from a dictionary form to the typed form. */
export type DerivationStep =
  // Tagalog
  | Aspect
  | 'recentlyCompleted'
  | 'gerund'
  | 'request'
  | 'ability'
  | 'affixed'
  | 'plural'
  | 'intensive'
  | 'superlative'
  | 'linker'
  | 'contraction'
  | 'variant'
  // Japanese
  | JapaneseInflection
  | 'stem'
  | 'auxiliary';

export interface Derivation {
  /** The typed form, in its standard script (食べました for "tabemashita"). */
  form: string;
  steps: DerivationStep[];
}

/** A result row: one entry in TL→JA, or one Japanese word with all of its entries in JA→TL. */
export interface SearchMatch {
  /** In JA→TL, the preferred entry for the Japanese word. */
  entry: Entry;
  /** The sense of `entry` that matched; 0 in TL→JA. */
  senseIndex: number;
  /** The other entries for the same Japanese word, best first; empty in TL→JA. */
  synonyms: Entry[];
  matchType: MatchType;
  derivation: Derivation | null;
}

export interface SearchRequest {
  query: string;
  direction: Direction;
  limit: number;
  /** Searched and ranked together with the built-in entries. */
  userEntries?: readonly Entry[];
}

/** A word of running text; `start` and `end` are UTF-16 offsets into that text. */
export interface TextSegment {
  text: string;
  start: number;
  end: number;
  match: SearchMatch | null;
}

export interface StudyEntryFilter {
  categoryId?: CategoryId;
  pos?: PartOfSpeech;
  excludedIds?: ReadonlySet<string>;
  limit: number;
}

export interface Dictionary {
  /** Never rejects for a query. Returns `suggestion` matches only when nothing else matches. */
  searchEntries(request: SearchRequest): Promise<SearchMatch[]>;
  /** Returns entries in the order of `entryIds`, following replaced ids and skipping unknown ones. */
  getEntries(entryIds: readonly string[]): Promise<Entry[]>;
  /** Returns every entry with a sense of this spelling and reading, best first. */
  getEntriesByJapanese(word: string, reading: string): Promise<Entry[]>;
  /** Returns the entries whose root or own spelling is `root`, most frequent first. */
  getEntriesByRoot(root: string): Promise<Entry[]>;
  /** Returns the entries of a category, most frequent first; without `page`, all of them. */
  getEntriesByCategory(categoryId: CategoryId, page?: { offset: number; limit: number }): Promise<Entry[]>;
  /** Returns family-safe content words in frequency order, for games. */
  getStudyEntries(filter: StudyEntryFilter): Promise<Entry[]>;
  /** Returns the first `limit` of `entryIds` that name a family-safe entry, of `categoryId` if given. */
  filterFamilySafeIds(
    entryIds: readonly string[],
    filter: { categoryId?: CategoryId; limit?: number },
  ): Promise<string[]>;
  getCategoryCounts(): Promise<Partial<Record<CategoryId, number>>>;
  getEntryCount(): Promise<number>;
  /** `localDate` is YYYY-MM-DD. */
  getWordOfDay(localDate: string): Promise<Entry>;
  /** Splits running text into words, leaving out spaces and punctuation, and resolves each one. */
  segmentText(text: string, language: Language, userEntries?: readonly Entry[]): Promise<TextSegment[]>;
}
