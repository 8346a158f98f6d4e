import { containsJapanese } from '@/lib/japanese/kana';

import type { Sense } from './entry';

/** Returns the kana reading of `sense`; null when a user word has none, or has it in romaji. */
export function getKanaReading(sense: Sense): string | null {
  return containsJapanese(sense.reading) ? sense.reading : null;
}

/** Returns what the speech engine is given: the reading, so that 辛い is not read as からい for つらい. */
export function getSpokenText(sense: Sense): string {
  return getKanaReading(sense) ?? sense.ja;
}
