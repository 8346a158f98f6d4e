import type { Entry } from '@/lib/dictionary/entry';
import type { JapaneseWord } from '@/lib/japanese/verb-stems';

/** A verb or adjective and a noun that select each other's translation: uminom ng gamot, 薬を飲む. */
export interface WordPair {
  /** A dictionary headword: the infinitive of a verb, or an adjective. */
  tlPredicate: string;
  tlMarker: 'ang' | 'ng' | 'sa';
  tlNoun: string;
  jaNoun: JapaneseWord;
  jaParticle: string;
  jaPredicate: JapaneseWord;
}

/** Multiword expressions reach the translators as entries with this id, because they have no word screen. */
export const EXPRESSION_ENTRY_ID = '';

/** Returns the id that a gloss of `entry` links to. */
export function getGlossEntryId(entry: Pick<Entry, 'id'>): string | null {
  return entry.id === EXPRESSION_ENTRY_ID ? null : entry.id;
}
