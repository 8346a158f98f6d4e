import type { AffixClass } from '@/lib/dictionary/entry';
import type { TagalogVerb } from '@/lib/translation/ja-tl/lexicon';

/** The root is the captures joined, with the final o that a suffix raises to u restored. */
const AFFIX_PATTERNS: [AffixClass, RegExp][] = [
  ['maka', /^maka(?:pag-?)?(.{4,})/],
  ['maki', /^maki(?:pag-?)?(.{4,})/],
  ['mag', /^mag-?(.+)/],
  ['um', /^([^aeiou]?)um-?(.+)/],
  ['mang', /^ma(?:ng-?|n(?=[dlst])|m(?=[bp]))(.+)/],
  ['ma', /^ma-?(.+)/],
  ['i', /^i-?(.+)/],
  ['an', /^(.+?)h?an$/],
  ['in', /^(.+?)h?in$/],
];

/** Infers the grammar of a Tagalog verb that is no headword from its affix. */
export function guessVerb(infinitive: string): TagalogVerb {
  for (const [affixClass, pattern] of AFFIX_PATTERNS) {
    const root = pattern.exec(infinitive)?.slice(1).join('').replace(/u$/, 'o');
    if (root) return { affixClass, root, pivot: ['i', 'an', 'in'].includes(affixClass) ? 'を' : null };
  }
  return { affixClass: 'none', root: infinitive, pivot: null };
}
