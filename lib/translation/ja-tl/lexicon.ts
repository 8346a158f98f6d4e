import type { AffixClass, SemanticClass, VerbGrammar } from '@/lib/dictionary/entry';
import type { SqlDatabase } from '@/lib/services/database';

export const LEXEME_KINDS = [
  'noun',
  'name',
  'pronoun',
  'verb',
  'adjective',
  'adverb',
  // A template around an adjective: "medyo {}".
  'degree',
  // A time that is adverbial as it stands (kahapon), or one that needs sa or noong (Lunes).
  'time',
  'date',
  'duration',
  'quantity',
  // Templates around a noun: "{}~ ito", "bawat {}", "mga {}".
  'determiner',
  'prefix',
  'suffix',
  'conjunction',
  'interjection',
] as const;
export type LexemeKind = (typeof LEXEME_KINDS)[number];

/** docs/translator.md describes each flag, except `marked`: a slang, literary or rare word of the dictionary. */
export const LEXEME_FLAGS = [
  'question',
  'indefinite',
  'negative',
  'clitic',
  'front',
  'initial',
  'future',
  'habitual',
  'clock',
  'measure',
  'owned',
  'personal',
  'impersonal',
  'stative',
  'resultative',
  'speaker',
  'speech',
  'interpersonal',
  'purpose',
  'title',
  'definite',
  'keep',
  'imperative',
  'favoured',
  'relational',
  'mass',
  'marked',
] as const;
export type LexemeFlag = (typeof LEXEME_FLAGS)[number];

export type Aspect = 'infinitive' | 'completed' | 'ongoing' | 'future';

export interface TagalogVerb {
  affixClass: AffixClass;
  root: string;
  irregularForms?: VerbGrammar['irregularForms'];
  /** The Japanese particle of the argument that takes ang; null in the actor voice. */
  pivot: string | null;
}

/** One Tagalog translation of a Japanese word or collocation. */
export interface Lexeme {
  kind: LexemeKind;
  tl: string;
  entryId?: string;
  semanticClass?: SemanticClass;
  verb?: TagalogVerb;
  flags?: LexemeFlag[];
  /** By Japanese particle: the particle whose role it takes (を), or a template such as "tungkol {sa}". */
  roles?: Record<string, string>;
  /** For a quantity, the template around the noun that it counts; for a noun, that around its genitive. */
  template?: string;
  /** For a collocation, the translation of its noun; for a noun, its translation when someone has it (anak). */
  noun?: string;
  /** Under a reading key, the spelling that the dictionary lists. */
  spelling?: string;
  /** Whether the lexeme comes from the transfer tables, as opposed to the dictionary's reverse index. */
  isCurated?: boolean;
}

/** Lexemes by key, the best first. */
export type Lexicon = ReadonlyMap<string, Lexeme[]>;

/** Returns the lexemes of those `keys` that exist. */
export type LexiconStore = (keys: readonly string[]) => Promise<Lexicon>;

export const LEXICON_SCHEMA =
  'CREATE TABLE lexicon (key TEXT PRIMARY KEY, lexemes TEXT NOT NULL) WITHOUT ROWID';

/** Returns the key under which words with this kana `reading` are listed. */
export function createReadingKey(reading: string): string {
  return `=${reading}`;
}

/** Returns the key of a collocation. `noun` is a word, or `@` and a semantic class or lexeme kind. */
export function createCollocationKey(noun: string, particle: string, predicate: string): string {
  return `${noun}${particle}${predicate}`;
}

export function hasFlag(lexeme: Lexeme | undefined, flag: LexemeFlag): boolean {
  return lexeme?.flags?.includes(flag) ?? false;
}

export function createSqlLexiconStore(database: SqlDatabase): LexiconStore {
  return async (keys) => {
    const rows = await database.queryRows<{ key: string; lexemes: string }>(
      'SELECT lexicon.key, lexemes FROM json_each(?) CROSS JOIN lexicon ON lexicon.key = value',
      [JSON.stringify(keys)],
    );
    return new Map(rows.map(({ key, lexemes }) => [key, JSON.parse(lexemes)]));
  };
}
