export interface StrippedWord {
  base: string;
  /** What was removed: the linker (-ng, -g), or the contracted ay ('y) or at ('t). */
  suffix: 'linker' | 'ay' | 'at';
}

const SUFFIX_RULES: readonly { pattern: RegExp; suffix: StrippedWord['suffix'] }[] = [
  { pattern: /^(.+[aeiou])ng$/i, suffix: 'linker' },
  { pattern: /^(.+[aeiou]n)g$/i, suffix: 'linker' },
  { pattern: /^(.+[aeiou])['’]y$/i, suffix: 'ay' },
  { pattern: /^(.+[aeiou])['’]t$/i, suffix: 'at' },
];

/** Returns `word` as it stands before the word that it links to: magandang, ulang, mabait na. */
export function attachLinker(word: string): string {
  if (/[aeiou]$/i.test(word)) return `${word}ng`;
  if (/[aeiou]n$/i.test(word)) return `${word}g`;
  return `${word} na`;
}

/** Joins ay or at to `word`, contracted after a vowel: ako'y, bahay at. */
export function attachContraction(word: string, particle: 'ay' | 'at'): string {
  return /[aeiou]$/i.test(word) ? `${word}'${particle.slice(1)}` : `${word} ${particle}`;
}

/**
 * Lists the words that `word` may be with a linker or contraction removed. The caller checks them
 * against the dictionary: "ulang" yields both ula and ulan.
 */
export function stripLinker(word: string): StrippedWord[] {
  return SUFFIX_RULES.flatMap(({ pattern, suffix }) => {
    const base = pattern.exec(word)?.[1];
    if (base === undefined) return [];
    // A contraction replaces a final n: ngayon + ay → ngayo'y.
    const bases = suffix === 'linker' ? [base] : [base, `${base}n`];
    return bases.map((candidate) => ({ base: candidate, suffix }));
  });
}
