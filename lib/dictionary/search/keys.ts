import { normalizeJapanese } from '@/lib/japanese/kana';
import { normalizeTagalog } from '@/lib/tagalog/normalize';

/** All indexes share one key space, in which the first character of a key names its index. */
const INDEX_TAGS = {
  // These keys point to entries.
  headword: 'h',
  form: 'f',
  root: 'r',
  tagalogSuffix: 's',
  // These keys point to Japanese words.
  japanese: 'j',
  romaji: 'o',
  japaneseSuffix: 't',
} as const;
export type IndexName = keyof typeof INDEX_TAGS;

/** Writers disagree about these (mag-aral, magaral, mag aral), so keys leave them out. */
const IGNORED_CHARACTERS = /[\s\-.,?!、。・\u0000-\u001f]/g;

export function createKey(indexName: IndexName, text: string): string {
  return INDEX_TAGS[indexName] + text;
}

export function getTagalogKey(text: string): string {
  return normalizeTagalog(text).replace(IGNORED_CHARACTERS, '');
}

export function getJapaneseKey(text: string): string {
  return normalizeJapanese(text).replace(IGNORED_CHARACTERS, '');
}
