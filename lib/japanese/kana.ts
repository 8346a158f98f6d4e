import { removeLatinAccents } from '@/lib/tagalog/normalize';

const KATAKANA_OFFSET = 0x60;
const KANJI = /[\u3400-\u9fff\uf900-\ufaff々〆]|[\ud840-\ud87f][\udc00-\udfff]/;

export function containsKanji(text: string): boolean {
  return KANJI.test(text);
}

/** Whether `text` has a kana (full or half width) or a kanji. */
export function containsJapanese(text: string): boolean {
  return /[ぁ-ゖァ-ヺｦ-ﾝ]/.test(text) || containsKanji(text);
}

/** Whether `text` is not empty and has only full-width kana and the long vowel mark. */
export function isKana(text: string): boolean {
  return /^[ぁ-ゖァ-ヺー]+$/.test(text);
}

/** Folds katakana to hiragana. Everything else, ー included, stays, so offsets are preserved. */
export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Folds width, case, katakana, accents on Latin letters and runs of white space. */
export function normalizeJapanese(text: string): string {
  return convertToHiragana(removeLatinAccents(text.normalize('NFKC').toLowerCase()))
    .replace(/\s+/g, ' ')
    .trim();
}
