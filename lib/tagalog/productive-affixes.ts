// Tagalog can affix almost any noun, root or English word (nag-taxi), so no dictionary lists every
// result. Stripping proposes roots, and a root counts only if affixing it gives the word back.
import type { DerivationStep } from '@/lib/dictionary/types';

import type { Verb } from './aspect';
import { listRegularVerbForms, type WordForm } from './inflection';
import {
  attachNasalPrefix,
  attachPrefix,
  insertInfix,
  listIntervocalicStems,
  listSuffixStems,
  reduplicate,
} from './sound-changes';

type AffixClass = Verb['affixClass'];

const MINIMUM_ROOT_LENGTH = 3;
const MAXIMUM_PREFIX_LENGTH = 16;
/** Any run of prefixes, then an optional reduplicated syllable. */
const PREFIXES = /^(?:[mnp]a(?:ng|[gmn])?|k[ai]|si(?:ng|[mn])?|n?i|taga)*(?:[^aeiou]{0,3}[aeiou])?$/;
/** The consonants that a root may have lost to a nasal prefix, or changed between vowels. */
const RESTORED_CONSONANTS: readonly [RegExp, string[]][] = [
  [/^r/, ['d']],
  [/^m/, ['b', 'p']],
  [/^ng/, ['k', '']],
  [/^n(?!g)/, ['s', 't', 'd']],
];

const VERB_PREFIXES: readonly [AffixClass, string[]][] = [
  ['mag', ['mag', 'magpa', 'magka', 'magsi', 'magsipag', 'magpaka']],
  [
    'ma',
    ['ma', 'maka', 'makapag', 'makapagpa', 'maki', 'makipag', 'mapa', 'mapag', 'mai', 'maipa', 'maipag'],
  ],
  ['i', ['i', 'ipa', 'ipag', 'ipang', 'ika', 'ipaki']],
];
/** The class, the suffix, and the prefixes that combine with that suffix. */
const VERB_CIRCUMFIXES: readonly [AffixClass, string, string[]][] = [
  ['in', 'in', ['', 'pa', 'pag']],
  ['an', 'an', ['', 'pa', 'pag', 'ka', 'paki']],
  ['ma', 'an', ['ma', 'mapa', 'mapag', 'maka', 'makipag']],
  ['mag', 'an', ['mag', 'magka', 'magsi']],
  ['i', 'an', ['ipag']],
];
const NOMINAL_PREFIXES = [
  'pag',
  'pagka',
  'pagkaka',
  'pagpapa',
  'pakikipag',
  'paki',
  'pa',
  'kaka',
  'pang',
  'taga',
  'tagapag',
  'napaka',
  'pinaka',
  'kasing',
  'sing',
  'magkasing',
];

/** Lists the roots that `word` (lower case, without hyphens) may be built on, longest first. */
export function listRootCandidates(word: string): string[] {
  const withoutInfix = word.replace(/^(i?[^aeiou]*)(?:um|in)(?=[aeiour])/, '$1');
  const stems = [...new Set([word, withoutInfix])].flatMap(removePrefixes);
  const roots = stems.flatMap(restoreFirstConsonant).flatMap((stem) => [stem, ...removeSuffix(stem)]);
  return [...new Set(roots)]
    .filter((root) => root.length >= MINIMUM_ROOT_LENGTH && root !== word)
    .sort((first, second) => second.length - first.length);
}

/** Returns how regular affixation turns `root` into `word` (without hyphens), or null if it cannot. */
export function deriveFromRoot(root: string, word: string): DerivationStep[] | null {
  const isWord = ({ form }: WordForm): boolean => form.replace(/-/g, '') === word;
  for (const verb of listVerbs(root, word).filter((candidate) => mayInflectTo(candidate, word))) {
    const match = listRegularVerbForms(verb, ['affixed']).find(isWord);
    if (match) return match.steps;
  }
  return listNominals(root).some((form) => isWord({ form, steps: [] })) ? ['affixed'] : null;
}

/** Rules most verbs out without inflecting them, which keeps a keystroke fast. */
function mayInflectTo({ infinitive, affixClass }: Verb, word: string): boolean {
  const keepsPrefix = affixClass === 'mag' || affixClass === 'ma' || affixClass === 'mang';
  // Aspect turns the m of these prefixes into n, and never shortens the verb.
  if (keepsPrefix) return /^[mn]a/.test(word) && infinitive.replace(/-/g, '').length <= word.length;
  // Any other verb either starts like its infinitive or has a begun-action marker.
  return affixClass === 'um' || word[0] === infinitive[0] || /^ni|^i?[^aeiou]*in/.test(word);
}

function removePrefixes(word: string): string[] {
  const lengths = Array.from({ length: Math.min(word.length, MAXIMUM_PREFIX_LENGTH) }, (_, length) => length);
  return lengths.filter((length) => PREFIXES.test(word.slice(0, length))).map((length) => word.slice(length));
}

function restoreFirstConsonant(stem: string): string[] {
  const restored = RESTORED_CONSONANTS.flatMap(([pattern, consonants]) =>
    pattern.test(stem) ? consonants.map((consonant) => stem.replace(pattern, consonant)) : [],
  );
  return [stem, ...restored];
}

function removeSuffix(word: string): string[] {
  if (!/[ai]n$/.test(word)) return [];
  const stem = word.slice(0, -2);
  const shapes = [stem, stem.replace(/[hn]$/, ''), stem.replace(/r$/, 'd')];
  const lowered = shapes.flatMap((shape) => [
    shape.replace(/u(?=u?[^aeiou]*$)/g, 'o'),
    shape.replace(/i(?=[^aeiou]*$)/, 'e'),
  ]);
  // Suffixation can drop the last vowel: takpan comes from takip, and bilhan from bili.
  const [, start, lastConsonant = ''] = /^(.*[^aeiou])([^aeiou])$/.exec(stem) ?? [];
  const expanded = start
    ? ['a', 'i', 'o'].map((vowel) => start + vowel + lastConsonant.replace('h', ''))
    : [];
  return [...shapes, ...lowered, ...expanded];
}

function attachToStems(prefix: string, stem: string): string[] {
  const stems = /[aeiou]$/.test(prefix) ? listIntervocalicStems(stem) : [stem];
  return stems.map((shape) => attachPrefix(prefix, shape));
}

/** Lists the regular verbs of `root`, leaving out suffixed ones whose stem `word` lacks. */
function listVerbs(root: string, word: string): Verb[] {
  const createVerbs = (affixClass: AffixClass, infinitives: string[]): Verb[] =>
    infinitives.map((infinitive) => ({ infinitive, affixClass, root }));
  const suffixedVerbs = VERB_CIRCUMFIXES.flatMap(([affixClass, suffix, prefixes]) => {
    const stems = listSuffixStems(root).filter((stem) => word.endsWith(stem.slice(1) + suffix));
    // The completed and ongoing forms of an -in verb have no suffix.
    const suffixed = (suffix === 'in' && stems.length === 0 ? [root] : stems).map((stem) => stem + suffix);
    return createVerbs(
      affixClass,
      prefixes.flatMap((prefix) => suffixed.flatMap((stem) => attachToStems(prefix, stem))),
    );
  });
  return [
    ...createVerbs('um', insertInfix(root, 'um')),
    ...suffixedVerbs,
    ...VERB_PREFIXES.flatMap(([affixClass, prefixes]) =>
      createVerbs(affixClass, [
        ...prefixes.flatMap((prefix) => attachToStems(prefix, root)),
        `${affixClass}-${root}`,
      ]),
    ),
    ...createVerbs('mang', attachNasalPrefix('ma', root)),
  ];
}

function listNominals(root: string): string[] {
  return [
    ...NOMINAL_PREFIXES.flatMap((prefix) => attachToStems(prefix, root)),
    ...reduplicate(root).flatMap((stem) => [`pag${stem}`, `ka${stem}`]),
    ...attachNasalPrefix('pa', root),
  ];
}
