import type { Entry } from '@/lib/dictionary/entry';
import { getSpokenText } from '@/lib/dictionary/sense-text';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { getDirectionFrom, getTargetLanguage, type Language } from '@/lib/language';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';

/** Returns the language in which a learner of `studyLanguage` reads meanings. */
export function getMeaningLanguage(studyLanguage: Language): Language {
  return getTargetLanguage(getDirectionFrom(studyLanguage));
}

export function getWordText(entry: Entry, language: Language): string {
  return language === 'tl' ? entry.stressedTl : entry.senses[0].ja;
}

/** Returns the word as it is spoken: the Tagalog spelling, or the Japanese reading. */
export function getPhoneticText(entry: Entry, language: Language): string {
  return language === 'tl' ? entry.tl : getSpokenText(entry.senses[0]);
}

/** Returns the katakana guide or the romaji; an empty string when the word has none. */
export function getReadingAid(entry: Entry, language: Language): string {
  return language === 'tl'
    ? (getKatakanaGuide(entry.stressedTl, entry.labels) ?? '')
    : getSenseRomaji(entry.senses[0]);
}

/** Formats as "薬 (kusuri)". */
export function formatWordWithAid(entry: Entry, language: Language): string {
  const readingAid = getReadingAid(entry, language);
  return readingAid ? `${getWordText(entry, language)} (${readingAid})` : getWordText(entry, language);
}
