/** One combination of IPADIC's context id and grammatical features. */
export interface Tag {
  contextId: number;
  /** The part of speech and its subcategories, joined by commas (名詞,固有名詞,人名,姓). */
  pos: string;
  /** The conjugation type (一段, 五段・カ行イ音便), or an empty string. */
  conjugation: string;
  /** The conjugated form (連用形, 命令ｅ), or an empty string. */
  form: string;
}

export interface Morpheme {
  tagId: number;
  cost: number;
  /** Hiragana; empty when the surface is its own reading. */
  reading: string;
  /** The dictionary form; empty when it equals the surface. */
  lemma: string;
}

export type CharacterClass = 'kanji' | 'hiragana' | 'katakana' | 'digit' | 'letter' | 'space' | 'symbol';

/** The part of IPADIC that every sentence needs. */
export interface TokenizerModel {
  tags: Tag[];
  contextCount: number;
  /** The cost of context `right` after context `left`, at index `left * contextCount + right`. */
  connectionCosts: Int16Array;
  unknownMorphemes: Record<CharacterClass, Morpheme[]>;
}

export type MorphemesBySurface = ReadonlyMap<string, Morpheme[]>;

export interface Token extends Omit<Tag, 'contextId'> {
  surface: string;
  /** The dictionary form. */
  lemma: string;
  /** Kana, or the surface of a word without a known reading. */
  reading: string;
  isKnown: boolean;
}
