import { containsJapanese } from '@/lib/japanese/kana';
import type { Direction } from '@/lib/language';

/** A Japanese character carries about as much of a text as this many Latin letters. */
const LETTERS_PER_JAPANESE_CHARACTER = 3;

/** Returns the direction from the language that most of `text` is written in. */
export function suggestDirection(text: string): Direction {
  const japaneseCount = text.replace(/[^\u3040-\u30ff\u3400-\u9fff\uff66-\uff9d]/g, '').length;
  const latinCount = text.replace(/[^A-Za-z]/g, '').length;
  return japaneseCount * LETTERS_PER_JAPANESE_CHARACTER > latinCount ? 'ja-tl' : 'tl-ja';
}

/** Returns the direction that the script of `text` requires, or `selectedDirection` when it has both scripts or neither. */
export function resolveDirection(text: string, selectedDirection: Direction): Direction {
  const hasJapanese = containsJapanese(text);
  const hasLatin = /[a-z]/i.test(text);
  if (hasJapanese === hasLatin) return selectedDirection;
  return hasJapanese ? 'ja-tl' : 'tl-ja';
}
