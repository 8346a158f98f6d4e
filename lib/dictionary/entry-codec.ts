// The database stores an entry as a JSON array. Property names would more than double its size.
import type { Entry, Sense } from './entry';

type PackedSense = [
  ja: string,
  reading: string,
  wordClass: Sense['wordClass'],
  particle: Sense['particle'],
  isPreferred: 0 | 1,
  variants: string[],
  note: Sense['note'],
];

type PackedEntry = [
  id: string,
  tl: string,
  stressedTl: string,
  variants: string[],
  pos: Entry['pos'],
  root: Entry['root'],
  verb: Entry['verb'],
  semanticClass: Entry['semanticClass'],
  frequencyBand: number,
  categoryId: Entry['categoryId'],
  labels: Entry['labels'],
  senses: PackedSense[],
  example: Entry['example'],
];

export function encodeEntry(entry: Entry): string {
  const {
    id,
    tl,
    stressedTl,
    variants,
    pos,
    root,
    verb,
    semanticClass,
    frequencyBand,
    categoryId,
    labels,
    example,
  } = entry;
  const senses = entry.senses.map(packSense);
  const packed: PackedEntry = [
    id,
    tl,
    stressedTl,
    variants,
    pos,
    root,
    verb,
    semanticClass,
    frequencyBand,
    categoryId,
    labels,
    senses,
    example,
  ];
  return JSON.stringify(packed);
}

export function decodeEntry(json: string): Entry {
  const [
    id,
    tl,
    stressedTl,
    variants,
    pos,
    root,
    verb,
    semanticClass,
    frequencyBand,
    categoryId,
    labels,
    packedSenses,
    example,
  ] = JSON.parse(json) as PackedEntry;
  const senses = packedSenses.map(unpackSense) as Entry['senses'];
  return {
    id,
    source: 'builtin',
    tl,
    stressedTl,
    variants,
    pos,
    root,
    verb,
    semanticClass,
    frequencyBand,
    categoryId,
    labels,
    senses,
    example,
  };
}

function packSense({ ja, reading, wordClass, particle, isPreferred, variants, note }: Sense): PackedSense {
  return [ja, reading, wordClass, particle, isPreferred ? 1 : 0, variants, note];
}

function unpackSense([ja, reading, wordClass, particle, isPreferred, variants, note]: PackedSense): Sense {
  return { ja, reading, wordClass, particle, isPreferred: isPreferred === 1, variants, note };
}
