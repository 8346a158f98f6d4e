import type { Voice } from '@/lib/dictionary/entry';

import type { FormStep } from './store';

/** What an affix makes of its root, when the dictionary lacks the derived word. */
export type Derivation =
  | 'verb'
  | 'causative'
  | 'acquisition'
  | 'state'
  | 'adjective'
  | 'negative'
  | 'imminent'
  | 'equative'
  | 'agent'
  | 'mutual'
  | 'remedy'
  | 'purpose';

export interface AffixAnalysis {
  root: string;
  derivation: Derivation;
  voice: Voice;
  steps: FormStep[];
}

interface AffixRule {
  /** Its groups, joined, are the stem. */
  pattern: RegExp;
  derivation: Derivation;
  voice: Voice;
  /** `begun` is completed, or ongoing with reduplication; `unbegun` is the infinitive, or future with it. */
  aspect?: 'begun' | 'unbegun';
  steps?: FormStep[];
}

/** Returns the rules for an m- prefix and its n- counterpart: mag- and nag-. */
function listPrefixRules(prefix: string, rule: Omit<AffixRule, 'pattern'>, suffix = ''): AffixRule[] {
  return [
    { ...rule, pattern: new RegExp(`^m${prefix}-?(.+)${suffix}$`), aspect: 'unbegun' },
    { ...rule, pattern: new RegExp(`^n${prefix}-?(.+)${suffix}$`), aspect: 'begun' },
  ];
}

/** The most specific first. */
const AFFIX_RULES: readonly AffixRule[] = [
  { pattern: /^pinaka-?(.+)$/, derivation: 'adjective', voice: 'actor', steps: ['superlative'] },
  { pattern: /^napaka-?(.+)$/, derivation: 'adjective', voice: 'actor', steps: ['intensive'] },
  { pattern: /^(?:magka|ka)?si(?:ng|n|m)-?(.+)$/, derivation: 'equative', voice: 'actor' },
  { pattern: /^di-(.+)$/, derivation: 'negative', voice: 'actor' },
  { pattern: /^paki(?:pa)?-?(.+)an$/, derivation: 'verb', voice: 'object', steps: ['request'] },
  { pattern: /^i?paki-?(.+)$/, derivation: 'verb', voice: 'object', steps: ['request'] },
  { pattern: /^naka-?(.+)$/, derivation: 'state', voice: 'actor' },
  ...listPrefixRules('aka(?:ka)?(?:pag)?', { derivation: 'verb', voice: 'actor', steps: ['ability'] }),
  ...listPrefixRules('agpa(?:pa)?', { derivation: 'causative', voice: 'actor' }),
  { pattern: /^mag(?:ka)?(ka.+)$/, derivation: 'mutual', voice: 'actor' },
  ...listPrefixRules('agka(?:ka)?', { derivation: 'acquisition', voice: 'actor' }),
  ...listPrefixRules('aki(?:ki)?(?:pag)?', { derivation: 'verb', voice: 'actor' }),
  ...listPrefixRules('ag(?:si)?', { derivation: 'verb', voice: 'actor' }),
  ...listPrefixRules('ang', { derivation: 'verb', voice: 'actor' }),
  ...listPrefixRules('a(?:i|ipa|pa|pag)?', { derivation: 'verb', voice: 'object', steps: ['ability'] }),
  ...listPrefixRules('a(?:pa|pag)?', { derivation: 'verb', voice: 'object', steps: ['ability'] }, 'an'),
  { pattern: /^ipinag-?(.+)$/, derivation: 'verb', voice: 'beneficiary', aspect: 'begun' },
  { pattern: /^pinag-?(?!.*an$)(.+)$/, derivation: 'causative', voice: 'object', aspect: 'begun' },
  { pattern: /^i?pinag-?(.+?)(?:an)?$/, derivation: 'verb', voice: 'object', aspect: 'begun' },
  { pattern: /^i?pina(?:pa)?-?(.+?)(?:an)?$/, derivation: 'causative', voice: 'object', aspect: 'begun' },
  { pattern: /^ipag-?(.+)$/, derivation: 'verb', voice: 'beneficiary', aspect: 'unbegun' },
  { pattern: /^ipa(?:pa)?-?(.+)$/, derivation: 'causative', voice: 'object', aspect: 'unbegun' },
  { pattern: /^pa(?:pa)?(.+)[ia]n$/, derivation: 'causative', voice: 'object', aspect: 'unbegun' },
  { pattern: /^pag(?:ka)?-?(.+)$/, derivation: 'verb', voice: 'actor', steps: ['gerund'] },
  { pattern: /^kaka-?(.+)$/, derivation: 'verb', voice: 'actor', steps: ['recentlyCompleted'] },
  { pattern: /^taga(?:pag)?-?(.+)$/, derivation: 'agent', voice: 'actor' },
  { pattern: /^pampa-?(.+)$/, derivation: 'remedy', voice: 'actor' },
  { pattern: /^pa(?:ng|n|m)-?(.+)$/, derivation: 'purpose', voice: 'actor' },
  { pattern: /^i?ni-?(.+?)(?:an)?$/, derivation: 'verb', voice: 'object', aspect: 'begun' },
  { pattern: /^i?([^aeiou]*)in-?(.+?)(?:an)?$/, derivation: 'verb', voice: 'object', aspect: 'begun' },
  { pattern: /^([^aeiou]*)um-?(.+)$/, derivation: 'verb', voice: 'actor', aspect: 'begun' },
  { pattern: /^i-?(.+)$/, derivation: 'verb', voice: 'object', aspect: 'unbegun' },
  { pattern: /^(.+?)-?[ia]n$/, derivation: 'verb', voice: 'object', aspect: 'unbegun' },
  { pattern: /^pa(?:pa)?-?(.+)$/, derivation: 'imminent', voice: 'actor' },
  { pattern: /^[km]a-?(.+)$/, derivation: 'adjective', voice: 'actor' },
  { pattern: /^(.+)-\1$/, derivation: 'adjective', voice: 'actor' },
];

const MIN_ROOT_LENGTH = 3;

/** Returns `stem` without its repeated first syllable (kakain, aaral, te-text), or null when it has none. */
function removeReduplication(stem: string): string | null {
  const [, hyphenated] = /^[^aeiou]{0,2}[aeiou]-(.+)$/.exec(stem) ?? [];
  const [, , repeatedVowel] = /^([aeiou])(\1.+)$/.exec(stem) ?? [];
  const [, , , repeated] = /^([^aeiou])[^aeiou]?([aeiou])(\1[^aeiou]?\2.+)$/.exec(stem) ?? [];
  const [, , flapped] = /^d([aeiou])r(\1.+)$/.exec(stem) ?? [];
  return hyphenated ?? repeatedVowel ?? repeated ?? (flapped ? `d${flapped}` : null);
}

/** Undoes the sound changes that an affix causes: basah → basa, inum → inom, rating → dating. */
function listRootSpellings(stem: string): string[] {
  const stems = [
    stem,
    stem.replace(/h$/, ''),
    stem.replace(/r$/, 'd'),
    stem.replace(/^r/, 'd'),
    stem.replace(/-/g, ' '),
    // A verb's mang- becomes pang- under another prefix: kakapanganak.
    stem.replace(/^p(?=a[mn].{3})/, 'm'),
  ];
  return [...new Set(stems.flatMap((each) => [each, each.replace(/u(?=[^aeiou]*$)/, 'o')]))];
}

function getAspectSteps(aspect: AffixRule['aspect'], isReduplicated: boolean): FormStep[] {
  if (aspect === 'begun') return [isReduplicated ? 'ongoing' : 'completed'];
  return aspect === 'unbegun' && isReduplicated ? ['future'] : [];
}

/** Lists the ways in which `word` may derive from a root. The caller checks each root against the lexicon. */
export function analyzeAffixes(word: string): AffixAnalysis[] {
  return AFFIX_RULES.flatMap(({ pattern, derivation, voice, aspect, steps = [] }) => {
    const stem = pattern.exec(word)?.slice(1).join('');
    if (!stem) return [];
    const hasRepeatedPrefix = /^(?:[mn]a(?:kaka|kiki|gpapa|gkaka)|i?p(?:in)?apa)/.test(word);
    const candidates = [
      { stem: removeReduplication(stem), isReduplicated: true },
      { stem, isReduplicated: hasRepeatedPrefix },
    ];
    return candidates.flatMap((candidate) =>
      listRootSpellings(candidate.stem ?? '')
        .filter((root) => root.length >= MIN_ROOT_LENGTH)
        .map((root) => ({
          root,
          derivation,
          voice,
          steps: [...steps, ...getAspectSteps(aspect, candidate.isReduplicated)],
        })),
    );
  });
}
