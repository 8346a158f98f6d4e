/** Removes the acute, grave and circumflex, and keeps ñ and case: isdâ → isda. */
export function removeStressMarks(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u0302]/g, '')
    .normalize('NFC');
}

/** Removes every mark from Latin letters. Kana keep their voicing marks, so かぎ stays apart from かき. */
export function removeLatinAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Folds width, case, accents (ñ too), apostrophes, hyphens and runs of white space. */
export function normalizeTagalog(text: string): string {
  return removeLatinAccents(text.normalize('NFKC').toLowerCase())
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[‐‑]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
