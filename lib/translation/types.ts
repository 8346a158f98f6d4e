/** The most characters that one translation request may hold. */
export const MAX_TEXT_LENGTH = 5000;

export interface Gloss {
  /** The word as written in the source sentence. */
  source: string;
  /** The dictionary form of its translation; null for an unknown word. */
  target: string | null;
  entryId: string | null;
}

export interface TranslatedSentence {
  source: string;
  text: string;
  /** The whitespace that follows `text` in the result, line breaks included. */
  separator: string;
  /**
   * The reading of the Japanese side (`text` in TL→JA, `source` in JA→TL): kana with spaces between
   * words and around particles. Digits, Latin text and punctuation stay as written.
   */
  reading: string;
  glosses: Gloss[];
  /** True when part of the sentence fell back to phrase-by-phrase translation or holds an unknown word. */
  isApproximate: boolean;
}

export interface Translation {
  /** Every sentence's `text` and `separator`, concatenated. */
  text: string;
  sentences: TranslatedSentence[];
}

/** Translates from the language of one pack. */
export interface TranslationEngine {
  /** Resolves for any string, and yields to the event loop in long work. Rejects only when `signal` aborts. */
  translateText(text: string, signal?: AbortSignal): Promise<Translation>;
}
