import type { AffixClass, PartOfSpeech, SemanticClass, Voice } from '@/lib/dictionary/entry';
import type { DerivationStep } from '@/lib/dictionary/types';
import type { JapaneseWord } from '@/lib/japanese/verb-stems';
import type { SqlDatabase } from '@/lib/services/database';

export interface LexiconSense extends JapaneseWord {
  particle: string | null;
  /** The particle of the sa phrase of a verb that is not in the actor voice. */
  saParticle?: string | null;
  /** Whether the verb takes を. */
  isTransitive?: boolean;
}

export interface ConditionalSense {
  marker: Collocation['marker'];
  /** A semantic class, or `any`. */
  nounClass: string;
  sense: LexiconSense;
}

/** The part of a dictionary entry that translation needs. */
export interface LexiconEntry {
  /** Null for a word that the dictionary lacks. */
  id: string | null;
  tl: string;
  pos: PartOfSpeech | null;
  root: string | null;
  affixClass: AffixClass | null;
  voice: Voice | null;
  semanticClass: SemanticClass | null;
  frequencyBand: number;
  isEnglish?: boolean;
  /** Set on a derived word whose sense is only a guess. */
  isGuessed?: boolean;
  /** Set on a word that is copied to the translation because the lexicon lacks it. */
  isUnknown?: boolean;
  senses: [LexiconSense, ...LexiconSense[]];
  /** Senses that a kind of noun selects: umalis sa and an organization is 辞める. */
  conditionalSenses?: ConditionalSense[];
}

/** `root` marks the bare root of a verb or adjective, as in "Kain tayo" and "Ang ganda!". */
export type FormStep = DerivationStep | 'root';

export interface LexiconForm {
  /** The lower-case spelling, of one or more words. */
  key: string;
  entry: LexiconEntry;
  steps: FormStep[];
}

/** A predicate and a noun that select each other's translation. */
export interface Collocation {
  predicate: string;
  /** The verbs with the same root and meaning, to which the collocation also applies: inumin for uminom. */
  otherVoices: string[];
  marker: 'ang' | 'ng' | 'sa';
  noun: string;
  jaPredicate: LexiconSense;
  /** Null for an idiom, whose `jaPredicate` translates the noun too: mawalan ng malay, 気絶する. */
  jaArgument: { noun: JapaneseWord; particle: string } | null;
  entryId: string | null;
}

export interface Lexicon {
  forms: LexiconForm[];
  collocations: Collocation[];
}

/** Returns the forms spelled as one of `keys`, and the collocations whose noun is. */
export type LexiconStore = (keys: readonly string[]) => Promise<Lexicon>;

export const LEXICON_SCHEMA = `
  CREATE TABLE entries (entry_index INTEGER PRIMARY KEY, entry TEXT NOT NULL);
  CREATE TABLE forms (
    key TEXT NOT NULL,
    entry_index INTEGER NOT NULL,
    steps TEXT NOT NULL,
    PRIMARY KEY (key, entry_index, steps)
  ) WITHOUT ROWID;
  CREATE TABLE collocations (noun TEXT NOT NULL, collocation TEXT NOT NULL);
  CREATE INDEX collocations_by_noun ON collocations (noun);
`;

const FORM_QUERY = `
  SELECT forms.key, steps, entry FROM forms JOIN entries USING (entry_index)
  WHERE forms.key IN (SELECT value FROM json_each(?)) ORDER BY forms.key, entry_index, steps`;
const COLLOCATION_QUERY = `
  SELECT collocation FROM collocations WHERE noun IN (SELECT value FROM json_each(?)) ORDER BY rowid`;

export function createLexiconStore(pack: SqlDatabase): LexiconStore {
  return async (keys) => {
    const parameters = [JSON.stringify(keys)];
    const [formRows, collocationRows] = await Promise.all([
      pack.queryRows<{ key: string; steps: string; entry: string }>(FORM_QUERY, parameters),
      pack.queryRows<{ collocation: string }>(COLLOCATION_QUERY, parameters),
    ]);
    return {
      forms: formRows.map(({ key, steps, entry }) => ({
        key,
        steps: steps.split(',').filter(Boolean) as FormStep[],
        entry: JSON.parse(entry) as LexiconEntry,
      })),
      collocations: collocationRows.map((row) => JSON.parse(row.collocation) as Collocation),
    };
  };
}
