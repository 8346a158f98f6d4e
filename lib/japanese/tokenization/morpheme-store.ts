import { CodedError } from '@/lib/errors';
import type { SqlDatabase } from '@/lib/services/database';

import type { Morpheme, MorphemesBySurface, TokenizerModel } from './types';

export interface MorphemeStore {
  loadTokenizerModel(): Promise<TokenizerModel>;
  /** Returns the morphemes of those `surfaces` that are words. */
  findMorphemes(surfaces: readonly string[]): Promise<MorphemesBySurface>;
}

export const MORPHEME_SCHEMA = `
  CREATE TABLE morphemes (surface TEXT PRIMARY KEY, records TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE tokenizer_model (metadata TEXT NOT NULL, connection_costs BLOB NOT NULL, notice TEXT NOT NULL);
`;

/** Serialises the morphemes of one surface for the `records` column. */
export function encodeMorphemes(morphemes: Morpheme[]): string {
  return morphemes
    .map(({ tagId, cost, reading, lemma }) => [tagId, cost, reading, lemma].join('\t').trimEnd())
    .join('\n');
}

function decodeMorphemes(records: string): Morpheme[] {
  return records.split('\n').map((record) => {
    const [tagId, cost, reading = '', lemma = ''] = record.split('\t');
    return { tagId: Number(tagId), cost: Number(cost), reading, lemma };
  });
}

export function createSqlMorphemeStore(database: SqlDatabase): MorphemeStore {
  return {
    async loadTokenizerModel() {
      const [row] = await database.queryRows<{ metadata: string; connection_costs: Uint8Array }>(
        'SELECT metadata, connection_costs FROM tokenizer_model',
      );
      if (!row) throw new CodedError('invalid_pack', 'Table tokenizer_model has no row');
      const metadata: Omit<TokenizerModel, 'connectionCosts'> = JSON.parse(row.metadata);
      // The copy starts at offset 0 of its own buffer, as an Int16Array requires.
      return { ...metadata, connectionCosts: new Int16Array(new Uint8Array(row.connection_costs).buffer) };
    },
    async findMorphemes(surfaces) {
      const rows = await database.queryRows<{ surface: string; records: string }>(
        'SELECT surface, records FROM json_each(?) CROSS JOIN morphemes ON surface = value',
        [JSON.stringify(surfaces)],
      );
      return new Map(rows.map(({ surface, records }) => [surface, decodeMorphemes(records)]));
    },
  };
}
