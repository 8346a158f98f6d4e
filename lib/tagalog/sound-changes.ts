// The sound changes of affixation. A function that returns a list puts the standard spelling first.

/** Roots whose d becomes r after reduplication in the standard spelling: darating, but dadalhin. */
const FLAPPING_STEM = /^(dating|datn|dami|daing|daan|dasal|diwang|daos|danas|damdam|dusa)/;
const SYLLABLE_START = /^([^aeiou]*)([aeiou])/;
const DIGRAPH = /^(ng|ts|ch|sh)/;
/** An English cluster that is spoken with an i before it: iskan, istart. */
const S_CLUSTER = /^s[cklmnpqt]/;
/** A stem without vowels, which is spoken letter by letter: cr, pm. */
const INITIALISM = /^[^aeiouy]+$/;

/** How a Tagalog speaker hears the first vowel of an English stem: nagda-drive, nale-late. */
const ENGLISH_VOWELS: readonly [RegExp, string][] = [
  [/^[^aeiouy]*([iy][^aeiou]e$|y$|igh|ign$|ind$|ia)/, 'a'],
  [/^[^aeiouy]*u(?!ll)([^aeiouy]{2}|[^aeiou]$)/, 'a'],
  [/^[^aeiou]*(a[^aeiou]e$|a[iy])/, 'e'],
  [/^[^aeiou]*e[ea]/, 'i'],
  [/^[^aeiou]*oo/, 'u'],
];

export function startsWithVowel(stem: string): boolean {
  return /^[aeiou]/.test(stem);
}

/** Joins a prefix, with the hyphen that separates a consonant from a vowel: mag-aral, magluto. */
export function attachPrefix(prefix: string, stem: string): string {
  return /[^aeiou-]$/.test(prefix) && startsWithVowel(stem) ? `${prefix}-${stem}` : prefix + stem;
}

function getFirstConsonant(stem: string): string {
  return startsWithVowel(stem) ? '' : (DIGRAPH.exec(stem)?.[0] ?? stem.charAt(0));
}

/** Repeats the first syllable: kakain, aaral, tatrabaho or tratrabaho, darating or dadating. */
export function reduplicate(stem: string): string[] {
  const [, onset = '', vowel = ''] = SYLLABLE_START.exec(stem) ?? [];
  const consonant = getFirstConsonant(stem);
  // In speech a repeated e is raised: binebenta, binibenta.
  const syllables = [
    consonant + vowel,
    onset + vowel,
    onset.charAt(0) + vowel,
    consonant + vowel.replace('e', 'i'),
  ];
  const forms = [...new Set(syllables)].map((syllable) => syllable + stem);
  if (onset !== 'd') return forms;
  const flapped = `d${vowel}r${stem.slice(1)}`;
  return FLAPPING_STEM.test(stem) ? [flapped, ...forms] : [...forms, flapped];
}

function getSoundOfC(stem: string): string {
  return /^c[eiy]/.test(stem) || INITIALISM.test(stem) ? 's' : 'k';
}

/** Repeats the first syllable of an English stem, by sound and by spelling: te-text, ko-copy, i-scan. */
export function reduplicateLoan(stem: string): string[] {
  const spelledVowel = SYLLABLE_START.exec(stem)?.[2] ?? 'i';
  const spokenVowel = ENGLISH_VOWELS.find(([pattern]) => pattern.test(stem))?.[1] ?? spelledVowel;
  const consonant = getFirstConsonant(stem);
  const spokenConsonant = consonant === 'c' ? getSoundOfC(stem) : consonant;
  const syllables = [
    ...(S_CLUSTER.test(stem) ? ['i'] : []),
    spokenConsonant + spokenVowel,
    consonant + spokenVowel,
    consonant + spelledVowel,
  ];
  return [...new Set(syllables)].map((syllable) => `${syllable}-${stem}`);
}

/** Whether an English stem stays readable with -in- after its first letter: tinext, but not sincan or cinlick. */
export function acceptsInfix(stem: string): boolean {
  return !S_CLUSTER.test(stem) && !INITIALISM.test(stem) && !/^c[lr]/.test(stem);
}

/** Inserts -um- or -in- after the first consonant, or after a whole cluster: tinrabaho, trinabaho. */
export function insertInfix(stem: string, infix: 'um' | 'in'): string[] {
  const onsets = new Set([getFirstConsonant(stem), SYLLABLE_START.exec(stem)?.[1] ?? stem.charAt(0)]);
  return [...onsets].map((onset) => onset + infix + stem.slice(onset.length));
}

/** Marks a begun action with -in-, which becomes ni- before l, r and y: kinain, niluto. */
export function markBegun(stem: string): string[] {
  const infixed = insertInfix(stem, 'in');
  if (/^[lry]/.test(stem)) return [`ni${stem}`, ...infixed];
  return /^[wh]/.test(stem) ? [...infixed, `ni${stem}`] : infixed;
}

/** Lists the shapes of `root` before -in or -an: basah, inum, lakar, bilh, sund, kilalan. */
export function listSuffixStems(root: string): string[] {
  const raised = root.replace(/o(?=o?[^aeiou]*$)/g, 'u').replace(/e(?=[^aeiou]*$)/, 'i');
  const syncopated = root.replace(/([aeiou][^aeiou]+)[aeiou]([^aeiou]*)$/, '$1$2');
  const endsWithVowel = /[aeiou]$/.test(root);
  const stems = [raised, root, syncopated].flatMap((stem) =>
    endsWithVowel ? [`${stem}h`, stem, `${stem}n`] : [stem.replace(/([aeiou])d$/, '$1r'), stem],
  );
  return [...new Set(stems)];
}

/** Lists `stem` after a prefix that ends in a vowel, where d may become r: madinig, marinig. */
export function listIntervocalicStems(stem: string): string[] {
  return /^d[aeiou]/.test(stem) ? [stem, `r${stem.slice(1)}`] : [stem];
}

/** Joins mang- or pang-, whose nasal assimilates to the root and may replace its consonant. */
export function attachNasalPrefix(prefix: 'ma' | 'pa', root: string): string[] {
  if (startsWithVowel(root)) return [`${prefix}ng-${root}`, `${prefix}ng${root}`];
  const nasal = /^[bp]/.test(root) ? 'm' : /^[dlrst]/.test(root) ? 'n' : 'ng';
  const assimilated = prefix + nasal + root;
  return /^[bpdstk]/.test(root) ? [prefix + nasal + root.slice(1), assimilated] : [assimilated];
}
