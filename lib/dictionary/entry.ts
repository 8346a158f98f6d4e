import type { CategoryId } from './categories';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'numeral',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'phrase',
  'name',
  'root',
  'other',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** `none` marks a pseudo-verb that does not inflect, such as gusto. */
export const AFFIX_CLASSES = [
  'um',
  'mag',
  'ma',
  'maka',
  'mang',
  'maki',
  'magpa',
  'magka',
  'mapa',
  'in',
  'an',
  'i',
  'ipa',
  'ipag',
  'ika',
  'pa-in',
  'pa-an',
  'pag-in',
  'pag-an',
  'ka-an',
  'ma-an',
  'mai',
  'none',
] as const;
export type AffixClass = (typeof AFFIX_CLASSES)[number];

/** The role of the ang phrase. With `actor` it is the subject of the Japanese verb; otherwise the ng phrase is. */
export const VOICES = ['actor', 'object', 'location', 'beneficiary', 'instrument', 'cause'] as const;
export type Voice = (typeof VOICES)[number];

export const SEMANTIC_CLASSES = [
  'person',
  'animal',
  'plant',
  'body',
  'food',
  'drink',
  'place',
  'organization',
  'time',
  'vehicle',
  'clothing',
  'document',
  'money',
  'thing',
  'substance',
  'event',
  'illness',
  'language',
  'unit',
  'abstract',
] as const;
export type SemanticClass = (typeof SEMANTIC_CLASSES)[number];

/** `vulgar` and `sensitive` entries are searchable, and never appear in games or as Word of the Day. */
export const USAGE_LABELS = ['colloquial', 'formal', 'english', 'vulgar', 'sensitive'] as const;
export type UsageLabel = (typeof USAGE_LABELS)[number];

/**
 * A `suru` word includes する. `na-adjective` and `no-adjective` words omit な and の. `past-verb` is
 * an attributive past form (疲れた), and `prenominal` only precedes a noun (あらゆる).
 */
export const WORD_CLASSES = [
  'noun',
  'godan',
  'ichidan',
  'suru',
  'kuru',
  'i-adjective',
  'na-adjective',
  'no-adjective',
  'past-verb',
  'prenominal',
  'adverb',
  'expression',
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

export interface Sense {
  /** The Japanese word in dictionary form. */
  ja: string;
  /** Kana; equal to `ja` for a kana word. A user word may have romaji or an empty string. */
  reading: string;
  wordClass: WordClass;
  /** The particle of the complement (of the ang phrase in a non-actor voice) when it is not を. */
  particle: string | null;
  /** Whether this entry is the preferred Tagalog for `ja`. */
  isPreferred: boolean;
  variants: string[];
  /** A usage note in Japanese. */
  note: string | null;
  /** Set by the dictionary build for a sense of several words; `getSenseRomaji` derives any other. */
  phraseRomaji?: string;
}

export interface Example {
  tl: string;
  ja: string;
  /** Kana, with spaces between words and around particles. */
  reading: string;
}

export interface VerbGrammar {
  affixClass: AffixClass;
  voice: Voice;
  /** Overrides the generated forms. */
  irregularForms: { completed: string; ongoing: string; future: string } | null;
}

/** One Tagalog headword in one part of speech. */
export interface Entry {
  id: string;
  source: 'builtin' | 'user';
  /** The spelling without stress marks. */
  tl: string;
  /** The spelling with stress marks (kumáin, isdâ). */
  stressedTl: string;
  variants: string[];
  pos: PartOfSpeech | null;
  root: string | null;
  verb: VerbGrammar | null;
  semanticClass: SemanticClass | null;
  /** 1 (most frequent) to 5. */
  frequencyBand: number;
  categoryId: CategoryId | null;
  labels: UsageLabel[];
  /** Most common first. */
  senses: [Sense, ...Sense[]];
  example: Example | null;
}
