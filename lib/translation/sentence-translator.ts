import type { TranslatedSentence } from './types';

export type SentenceTranslation = Omit<TranslatedSentence, 'separator'>;

/** Translates one sentence with no line break. It may hold URLs, phone numbers and emoji. */
export type SentenceTranslator = (sentence: string) => Promise<SentenceTranslation>;
