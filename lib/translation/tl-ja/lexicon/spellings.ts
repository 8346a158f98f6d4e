// Other spellings of a word that the lexicon lacks.
const MIN_SPELLING_LENGTH = 4;
/** In a shorter word, one changed letter too often spells another word. */
const MIN_CORRECTABLE_LENGTH = 7;

const SPELLING_ALTERNATIONS: readonly [RegExp, string][] = [
  [/-/g, ''],
  [/-/g, ' '],
  [/ies$/g, 'y'],
  [/e?s$/g, ''],
  [/s$/g, ''],
  [/o/g, 'u'],
  [/u/g, 'o'],
  [/e/g, 'i'],
  [/i/g, 'e'],
  [/iy/g, 'y'],
  [/uw/g, 'w'],
  [/([^aeiou])y(?=[aeiou])/g, '$1iy'],
  [/([^aeiou])w(?=[aeiou])/g, '$1uw'],
  [/^([mnp]ag)(?!-)/g, '$1-'],
  [/^([mnp])g/g, '$1ag'],
  [/^r/g, 'd'],
  [/x/g, 'ks'],
  [/c(?=[aou])/g, 'k'],
  [/f/g, 'p'],
  [/v/g, 'b'],
  [/(?:ing|ed)$/g, ''],
  [/(?:ing|ed)$/g, 'e'],
  [/['’]s$/g, ''],
  [/^(?=[^aeiou]in)/g, 'i'],
  [/(.)\1+/g, '$1'],
  [/ng(?=[aeiou])/g, 'ngg'],
  [/ngg/g, 'ng'],
  [/^magkaka/g, 'magka'],
  // A repeated root only makes the action casual: naglalakad-lakad.
  [/([a-z]{4,})-\1/g, '$1'],
];

/** Lists the spellings that differ from `word` in one common alternation (o/u, iy/y) or an English plural. */
export function listAlternativeSpellings(word: string): string[] {
  const spellings = SPELLING_ALTERNATIONS.flatMap(([pattern, replacement]) =>
    [...word.matchAll(pattern)].map((match) => {
      const replaced = replacement.replace('$1', match[1] ?? '');
      return word.slice(0, match.index) + replaced + word.slice(match.index + match[0].length);
    }),
  );
  return [...new Set(spellings)].filter((spelling) => spelling.length >= MIN_SPELLING_LENGTH);
}

/** Lists `word` without each of its repeated syllables, since speakers vary in which one they repeat. */
export function listUnreduplicatedSpellings(word: string): string[] {
  return [...word.matchAll(/([^aeiou-]?[aeiou])-?(?=\1)/g)].map(
    (match) => word.slice(0, match.index) + word.slice(match.index + match[0].length),
  );
}

/** Spanish suffixes as Tagalog spells them, with their English counterparts. */
const COGNATE_SUFFIXES: readonly [RegExp, string][] = [
  [/isasyon$/, 'ization'],
  [/si?yon$/, 'tion'],
  [/si?yon$/, 'sion'],
  [/si?yal$/, 'tial'],
  [/si?yal$/, 'cial'],
  [/idad$/, 'ity'],
  [/ismo$/, 'ism'],
  [/ista$/, 'ist'],
  [/ik[oa]$/, 'ic'],
  [/ibo$/, 'ive'],
  [/nsi?ya$/, 'nce'],
  [/olohi?ya$/, 'ology'],
  [/y[oa]$/, 'y'],
  [/[aeo]$/, ''],
  [/o$/, 'e'],
  [/$/, ''],
];

/** Lists the English words that `word` may respell: kompleksidad as complexity. */
function listEnglishCognates(word: string): string[] {
  return COGNATE_SUFFIXES.filter(([pattern]) => pattern.test(word)).flatMap(([pattern, suffix]) => {
    const cognate = word
      .replace(pattern, suffix)
      .replace(/^es(?=[ptk])/, 's')
      .replace(/ks/g, 'x')
      .replace(/k/g, 'c');
    return [
      cognate,
      cognate.replace(/y(?=[aeo])/g, 'i'),
      cognate.replace(/p/, 'f'),
      cognate.replace(/b/, 'v'),
    ];
  });
}

/** Lists the words that `word` may be a slip for: an English cognate, or itself with a letter fewer or two letters swapped. */
export function listCorrections(word: string): string[] {
  if (word.length < MIN_CORRECTABLE_LENGTH) return [];
  const slips = [...word.slice(1)].flatMap((letter, index) => [
    word.slice(0, index + 1) + word.slice(index + 2),
    word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  ]);
  return [...new Set([...listEnglishCognates(word), ...slips])];
}
