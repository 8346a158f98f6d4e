import { getJapaneseKey, getTagalogKey } from '@/lib/dictionary/search/keys';
import { containsJapanese } from '@/lib/japanese/kana';
import { convertToRomaji, transliterateKana } from '@/lib/japanese/romaji';

import type { Phrase } from './phrase';

/** A phrase's keys are computed by the first search, so that opening the phrasebook does not wait for them. */
const searchTexts = new WeakMap<Phrase, string>();

function getKey(text: string): string {
  return containsJapanese(text) ? getJapaneseKey(text) : getTagalogKey(text);
}

function getSearchText(phrase: Phrase): string {
  const { tl, ja, reading } = phrase;
  const searchText =
    searchTexts.get(phrase) ??
    [tl, ja, reading, convertToRomaji(reading), transliterateKana(reading)].map(getKey).join('\n');
  searchTexts.set(phrase, searchText);
  return searchText;
}

/** Returns the phrases that contain every word of `query` in Tagalog, Japanese, kana or romaji. */
export function searchPhrases(phrases: readonly Phrase[], query: string): Phrase[] {
  const keys = query.split(/\s+/).map(getKey).filter(Boolean);
  if (keys.length === 0) return [];
  return phrases.filter((phrase) => keys.every((key) => getSearchText(phrase).includes(key)));
}
