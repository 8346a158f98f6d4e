import type { Entry } from '@/lib/dictionary/entry';
import { getKanaReading } from '@/lib/dictionary/sense-text';
import { createI18n } from '@/lib/i18n';
import { formatDate } from '@/lib/i18n/format';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { getWordUrl } from '@/lib/links';
import type { InterfaceLanguage } from '@/lib/settings';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';

export interface WidgetContent {
  title: string;
  date: string;
  headword: string;
  japanese: string;
  /** How to say the word in the language being learnt; the last is the one for a narrow row. */
  readings: string[];
  url: string;
}

/** The widget cannot read the settings, so a phone set to Japanese is taken to be learning Tagalog. */
function listReadings(entry: Entry, language: InterfaceLanguage): string[] {
  if (language === 'ja') {
    const guide = getKatakanaGuide(entry.stressedTl, entry.labels);
    return guide ? [guide] : [];
  }
  const [sense] = entry.senses;
  const kana = getKanaReading(sense);
  return [...(kana && kana !== sense.ja ? [kana] : []), getSenseRomaji(sense)];
}

export function createWidgetContent(entry: Entry, now: Date, language: InterfaceLanguage): WidgetContent {
  return {
    title: createI18n(language).t('dictionary.wordOfDay'),
    date: formatDate(now, language),
    headword: entry.stressedTl,
    japanese: entry.senses[0].ja,
    readings: listReadings(entry, language),
    url: getWordUrl(entry.id),
  };
}
