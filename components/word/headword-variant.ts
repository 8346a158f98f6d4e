import type { TypographyVariant } from '@/components/ui/typography';
import { containsJapanese } from '@/lib/japanese/kana';

const MAX_DISPLAY_LETTERS = 11;
const MAX_DISPLAY_JAPANESE_CHARACTERS = 6;

/** Returns the largest type style in which `headword` fits a hero card on a small phone. */
export function getHeadwordVariant(headword: string): TypographyVariant {
  const maxLength = containsJapanese(headword) ? MAX_DISPLAY_JAPANESE_CHARACTERS : MAX_DISPLAY_LETTERS;
  return headword.length <= maxLength ? 'display' : 'title';
}
