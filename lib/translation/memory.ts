import type { Language } from '@/lib/language';
import type { SqlDatabase } from '@/lib/services/database';

import { standardizeTagalog } from './tagalog-spelling';

/** The stored translation of one whole sentence. */
export interface MemoryRecord {
  isQuestion: boolean;
  target: string;
  /** The reading of the Japanese side; null for an alternative Japanese wording. */
  reading: string | null;
}

/** Returns the records stored under `key`: at most one statement and one question. */
export type MemoryStore = (key: string) => Promise<MemoryRecord[]>;

const FINAL_PUNCTUATION = /[.!?。！？…]+$/;

/** Removes what does not change a sentence's meaning: commas, final punctuation, chat spelling and po. */
export function normalizeSentence(sentence: string, language: Language): string {
  if (language === 'ja')
    return sentence
      .normalize('NFKC')
      .replace(/[\s、]/g, '')
      .replace(FINAL_PUNCTUATION, '');
  return standardizeTagalog(sentence)
    .trim()
    .replace(FINAL_PUNCTUATION, '')
    .replace(/,(?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/([aeiou])n? pong\b/gi, '$1ng')
    .replace(/ pong\b/gi, ' na')
    .replace(/ po\b(?!-)/gi, '')
    .trim();
}

export function createMemoryKey(sentence: string, language: Language): string {
  return normalizeSentence(sentence, language).toLowerCase();
}

export function isQuestion(sentence: string): boolean {
  return /[?？][!！]*$|(?:す|せん|た|しょう)か。?$/.test(sentence.trim());
}

/** "Kumain ka na?" asks and "Kumain ka na." invites. Without final punctuation, either is possible. */
export function fitsSentenceType(sentence: string, isStoredQuestion: boolean): boolean {
  return isQuestion(sentence) === isStoredQuestion || !FINAL_PUNCTUATION.test(sentence.trim());
}

export async function findMemoryRecord(
  store: MemoryStore,
  sentence: string,
  language: Language,
): Promise<MemoryRecord | undefined> {
  const records = await store(createMemoryKey(sentence, language));
  return (
    records.find((record) => record.isQuestion === isQuestion(sentence)) ??
    records.find((record) => fitsSentenceType(sentence, record.isQuestion))
  );
}

export function createMemoryStore(pack: SqlDatabase): MemoryStore {
  return async (key) => {
    const rows = await pack.queryRows<{ is_question: number; target: string; reading: string | null }>(
      'SELECT is_question, target, reading FROM memory WHERE key = ?',
      [key],
    );
    return rows.map(({ is_question, target, reading }) => ({
      isQuestion: is_question === 1,
      target,
      reading,
    }));
  };
}
