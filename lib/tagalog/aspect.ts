import type { AffixClass } from '@/lib/dictionary/entry';

import {
  acceptsInfix,
  attachPrefix,
  insertInfix,
  listSuffixStems,
  markBegun,
  reduplicate,
  reduplicateLoan,
  startsWithVowel,
} from './sound-changes';

export const ASPECTS = ['completed', 'ongoing', 'future'] as const;
export type Aspect = (typeof ASPECTS)[number];

/** Every spelling of each aspect, the standard one first. */
export type AspectSpellings = Record<Aspect, string[]>;

/** A single lower-case verb. */
export interface Verb {
  infinitive: string;
  affixClass: Exclude<AffixClass, 'none'>;
  root: string;
}

/** The outer affix, which decides how aspect is marked. */
export type Paradigm = 'um' | 'mag' | 'mang' | 'ma' | 'i' | 'in' | 'an';

export const PARADIGMS: Record<Verb['affixClass'], Paradigm> = {
  um: 'um',
  mag: 'mag',
  magpa: 'mag',
  magka: 'mag',
  mang: 'mang',
  ma: 'ma',
  maka: 'ma',
  maki: 'ma',
  mapa: 'ma',
  mai: 'ma',
  'ma-an': 'ma',
  i: 'i',
  ipa: 'i',
  ipag: 'i',
  ika: 'i',
  in: 'in',
  'pa-in': 'in',
  'pag-in': 'in',
  an: 'an',
  'pa-an': 'an',
  'pag-an': 'an',
  'ka-an': 'an',
};

const OUTER_PREFIXES: Partial<Record<Paradigm, RegExp>> = {
  mag: /^mag-?/,
  // A nasal that replaced the root's consonant is reduplicated with it: ma-mimili, but man-liligaw.
  mang: /^(mang-|man-|mam-|mang(?=[^aeiou])|man(?=[^aeioug])|mam(?=[bp])|ma)/,
  ma: /^ma-?/,
  i: /^i-?/,
};
const INNER_PREFIX = /^(pa(?:ng|g)(?:-|(?=[^aeiou]))|pam(?=[bp])|pan(?=[dlrst])|(?:pa|ka|i)-?)(?=.*[aeiou])/;
/** Inner prefixes that the standard spelling never reduplicates: pag-aaralan, maibibigay. */
const UNREDUPLICATED_PREFIXES = /^i?-?(pa(ng|g|m|n)-?)?$/;

/** Splits off the prefix that precedes every reduplication; for an -um- verb, removes the infix. */
export function splitVerb({ infinitive, affixClass }: Verb): { prefix: string; stem: string } {
  const paradigm = PARADIGMS[affixClass];
  if (paradigm === 'um') return { prefix: '', stem: infinitive.replace(/^([^aeiou]*)um-?/, '$1') };
  const prefix = OUTER_PREFIXES[paradigm]?.exec(infinitive)?.[0] ?? '';
  return { prefix, stem: infinitive.slice(prefix.length) };
}

/** Returns an -in verb without its suffix, undoing the sound changes: bilhin → bili, inumin → inom. */
export function removeInSuffix({ infinitive, root }: Verb): string {
  const stem = infinitive.replace(/-?in$/, '');
  const rootShape = listSuffixStems(root).find((shape) => stem.endsWith(shape));
  if (rootShape) return stem.slice(0, -rootShape.length) + root;
  // A cluster that no rule predicts is a contracted root: dinggin → dinig.
  const rootIndex = stem.lastIndexOf(root.slice(0, 2));
  if (/[^aeiou]{2}$/.test(stem.replace(/ng/g, 'n')) && rootIndex >= 0) return stem.slice(0, rootIndex) + root;
  return stem
    .replace(/([aeiou])h$/, '$1')
    .replace(/u(?=[^aeiou]*$)/, 'o')
    .replace(/([aeiou])r$/, '$1d');
}

/** Returns the first letters of a root without the sound changes of affixation: inom and inumin agree. */
function foldRootStart(text: string): string {
  return text.slice(0, 3).replace(/o/g, 'u').replace(/e/g, 'i').replace(/r/g, 'd');
}

/** Lists the leading parts of `stem` that consist of prefixes: "", "ka", "kapag" for kapagtanong. */
function listInnerPrefixes(stem: string, root: string): string[] {
  const prefixes = [''];
  let length = 0;
  while (foldRootStart(stem.slice(length)) !== foldRootStart(root)) {
    const prefix = INNER_PREFIX.exec(stem.slice(length))?.[0];
    if (!prefix) break;
    length += prefix.length;
    prefixes.push(stem.slice(0, length));
  }
  return prefixes;
}

/**
 * A hyphen that a Tagalog stem would not need (mag-text, ma-approve, but mag-aral) marks an English
 * stem, and follows the repeated syllable: magte-text, maa-approve.
 */
function reduplicateAfter(prefix: string, stem: string): string[] {
  const barePrefix = prefix.replace(/-$/, '');
  const nativeForms = reduplicate(stem).map((form) => prefix + form);
  if (prefix === barePrefix || attachPrefix(barePrefix, stem) === prefix + stem) return nativeForms;
  const loanForms = reduplicateLoan(stem).map((form) => attachPrefix(barePrefix, form));
  return startsWithVowel(stem) ? [...loanForms, ...nativeForms] : loanForms;
}

/** Reduplicates a prefix (casual: makakatulong) or the root (formal: makatutulong). */
function listReduplications(prefix: string, stem: string, { affixClass, root }: Verb): string[] {
  const hasOneStyle = ['um', 'mag', 'mang'].includes(PARADIGMS[affixClass]);
  const innerPrefixes = hasOneStyle ? [''] : listInnerPrefixes(stem, root);
  // In pamunuan the prefix is pang-, whose nasal has replaced the p of puno.
  const hasNasalPrefix = /^pa[mn]/.test(stem) && !/^[mn]/.test(root);
  const skippedPrefixes = innerPrefixes.filter(
    (inner) =>
      UNREDUPLICATED_PREFIXES.test(inner) ||
      (affixClass === 'ika' && inner === 'ka') ||
      (hasNasalPrefix && inner === 'pa'),
  );
  const standardPrefix = skippedPrefixes[skippedPrefixes.length - 1] ?? '';
  return [...new Set([standardPrefix, ...innerPrefixes])].flatMap((inner) =>
    reduplicateAfter(prefix + inner, stem.slice(inner.length)),
  );
}

/** ibinigay, inilagay; speech drops the i- (binigay, nilagay), as do English stems that accept an infix (tinext). */
function markBegunAfterI(word: string, isLoan: boolean): string[] {
  const stem = word.replace(/^i-?/, '');
  const shortForms = markBegun(stem);
  const prefixedForm = `ini${word.slice(1)}`;
  if (/^[aeiouhlnrwy]/.test(stem)) return [prefixedForm, ...shortForms];
  const infixedForms = shortForms.map((form) => `i${form}`);
  if (!isLoan) return [...infixedForms, ...shortForms];
  const loanForms = acceptsInfix(stem) ? [...shortForms, prefixedForm] : [prefixedForm, ...shortForms];
  return [...loanForms, ...infixedForms];
}

/** Generates the aspects of a regular verb. */
export function inflectAspects(verb: Verb): AspectSpellings {
  const { prefix, stem } = splitVerb(verb);
  const future = listReduplications(prefix, stem, verb);
  const createAspects = (mark: (word: string) => string[]): AspectSpellings => ({
    completed: mark(verb.infinitive),
    ongoing: future.flatMap(mark),
    future,
  });

  switch (PARADIGMS[verb.affixClass]) {
    case 'um':
      return {
        completed: [verb.infinitive],
        ongoing: future.flatMap((form) => insertInfix(form, 'um')),
        future,
      };
    case 'mag':
    case 'mang':
    case 'ma':
      return createAspects((word) => [`n${word.slice(1)}`]);
    case 'i': {
      const { completed, ongoing } = createAspects((word) => markBegunAfterI(word, prefix.endsWith('-')));
      // Without its i-, the ongoing inii-scan would be spelt like the completed ini-scan.
      return { completed, ongoing: ongoing.filter((form) => !completed.includes(form)), future };
    }
    case 'an':
      return createAspects(markBegun);
    case 'in': {
      const bareStem = removeInSuffix(verb);
      return {
        completed: markBegun(bareStem),
        ongoing: listReduplications('', bareStem, verb).flatMap(markBegun),
        future,
      };
    }
  }
}
