import { getDirectionFrom, type Language } from '@/lib/language';
import type { TranslationRecord } from '@/lib/translation/result';

/** In display order. Each has its phrases in data/phrasebook/ID.tsv. */
export const SITUATION_IDS = [
  'emergency',
  'city-office',
  'clinic',
  'workplace',
  'school',
  'shopping',
  'transport',
  'pharmacy',
  'immigration',
  'care-work',
  'housing',
  'bank',
  'restaurant',
  'disaster',
  'family-messages',
  'philippines-travel',
] as const;
export type SituationId = (typeof SITUATION_IDS)[number];

export const PHRASE_SECTIONS = ['say', 'hear'] as const;
export type PhraseSection = (typeof PHRASE_SECTIONS)[number];

export interface Phrase {
  situationId: SituationId;
  section: PhraseSection;
  tl: string;
  ja: string;
  /** Kana, with spaces between words. */
  reading: string;
}

export const EMERGENCY_NUMBERS = [
  { service: 'ambulance', number: '119' },
  { service: 'police', number: '110' },
  { service: 'coastGuard', number: '118' },
  { service: 'philippines', number: '911' },
] as const;

export function getPhraseKey({ situationId, section, ja }: Phrase): string {
  return `${situationId}:${section}:${ja}`;
}

/** Returns the language that a phrase is spoken and shown in: Tagalog in the Philippines, and otherwise the one being learnt. */
export function getSpokenLanguage({ situationId }: Phrase, studyLanguage: Language): Language {
  return situationId === 'philippines-travel' ? 'tl' : studyLanguage;
}

/** Returns a phrase as a translation into `spokenLanguage`, which is how it is bookmarked. */
export function createPhraseRecord(phrase: Phrase, spokenLanguage: Language): TranslationRecord {
  const sourceLanguage = spokenLanguage === 'ja' ? 'tl' : 'ja';
  const sourceText = phrase[sourceLanguage];
  const text = phrase[spokenLanguage];
  return {
    direction: getDirectionFrom(sourceLanguage),
    sourceText,
    text,
    sentences: [
      { source: sourceText, text, separator: '', reading: phrase.reading, glosses: [], isApproximate: false },
    ],
    engine: 'offline',
    origin: 'phrase',
    fileName: null,
  };
}
