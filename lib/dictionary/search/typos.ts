const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const HIRAGANA = [...Array.from({ length: 83 }, (_, index) => String.fromCharCode(0x3041 + index)), 'ー'];
const MINIMUM_LENGTH = 3;
const MAXIMUM_LENGTH = 24;

/** Spanish and English spellings of sounds that Tagalog writes otherwise: telefono, cusina. */
const TAGALOG_RESPELLINGS: readonly [RegExp, string][] = [
  [/ch/g, 'ts'],
  [/c(?=[ei])|z/g, 's'],
  [/qu|c/g, 'k'],
  [/ph|f/g, 'p'],
  [/v/g, 'b'],
  [/j/g, 'h'],
  [/([^aeiou])\1/g, '$1'],
];

/** Lists the texts that are one deletion, transposition, substitution or insertion away from `text`. */
export function listCorrections(text: string): string[] {
  const characters = [...text];
  if (characters.length < MINIMUM_LENGTH || characters.length > MAXIMUM_LENGTH) return [];
  const alphabet = /[a-z]/.test(text) ? LATIN_LETTERS : HIRAGANA;
  const corrections = [...characters, ''].flatMap((character, index) => {
    const before = characters.slice(0, index).join('');
    const after = characters.slice(index + 1).join('');
    return [
      before + after,
      before + (characters[index + 1] ?? '') + character + characters.slice(index + 2).join(''),
      ...alphabet.flatMap((letter) => [before + letter + after, before + letter + character + after]),
    ];
  });
  return [...new Set(corrections)];
}

/** Like `listCorrections`, after respelling foreign letters as Tagalog writes their sounds. */
export function listTagalogCorrections(text: string): string[] {
  const respelled = TAGALOG_RESPELLINGS.reduce(
    (result, [pattern, letters]) => result.replace(pattern, letters),
    text,
  );
  return [...new Set([text, respelled])].flatMap(listCorrections);
}
