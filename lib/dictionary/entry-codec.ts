// The database stores entries and senses as JSON arrays, because property names would double its size.
import type { Entry, Sense } from './entry';

const ENTRY_FIELDS: readonly (keyof Entry)[] = [
  'id',
  'tl',
  'stressedTl',
  'variants',
  'pos',
  'root',
  'verb',
  'semanticClass',
  'frequencyBand',
  'categoryId',
  'labels',
  'example',
];
const SENSE_FIELDS: readonly (keyof Sense)[] = [
  'ja',
  'reading',
  'wordClass',
  'particle',
  'isPreferred',
  'variants',
  'note',
  // Optional, and so last.
  'phraseRomaji',
];

/** Returns a JSON array of the entry's values, followed by one array per sense. */
export function encodeEntry(entry: Entry): string {
  const senses = entry.senses.map((sense) =>
    SENSE_FIELDS.filter((field) => field in sense).map((field) => sense[field]),
  );
  return JSON.stringify([ENTRY_FIELDS.map((field) => entry[field]), ...senses]);
}

export function decodeEntry(json: string): Entry {
  const [values, ...senses] = JSON.parse(json) as [unknown[], ...unknown[][]];
  const entry = createRecord(ENTRY_FIELDS, values);
  entry.source = 'builtin';
  entry.senses = senses.map((sense) => createRecord(SENSE_FIELDS, sense));
  return entry as Entry;
}

function createRecord<Field extends string>(
  fields: readonly Field[],
  values: unknown[],
): Partial<Record<Field, unknown>> {
  const record: Partial<Record<Field, unknown>> = {};
  fields.forEach((field, index) => (record[field] = values[index]));
  return record;
}
