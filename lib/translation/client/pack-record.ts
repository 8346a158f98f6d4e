import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import type { Language } from '@/lib/language';
import { PACK_FAILURE_REASONS, type InstalledPack } from '@/lib/services/translator';

import { packReleaseSchema, type PackRelease } from '../manifest';
import { PACK_FORMAT_VERSION } from '../pack-format';
import type { PackStore } from './pack-store';

const packRecordSchema = z.object({
  installed: packReleaseSchema.extend({ installedAt: z.iso.datetime() }).nullable(),
  failureReason: z.enum(PACK_FAILURE_REASONS).nullable(),
});

/** The state of a pack that survives a restart, stored as `<language>.json` beside its database. */
export type PackRecord = z.infer<typeof packRecordSchema>;

export const EMPTY_RECORD: PackRecord = { installed: null, failureReason: null };
export const CORRUPT_RECORD: PackRecord = { installed: null, failureReason: 'corrupt' };

export function getDatabaseName({ lang, version }: PackRelease): string {
  return `${lang}-${version}.db`;
}

function getRecordName(language: Language): string {
  return `${language}.json`;
}

async function parseRecordFile(store: PackStore, name: string): Promise<PackRecord> {
  const json = strFromU8(await store.readFile(name));
  try {
    return packRecordSchema.parse(JSON.parse(json));
  } catch {
    return CORRUPT_RECORD;
  }
}

/** Reads the record. A pack counts as installed only if its file is whole and in the current format. */
export async function readPackRecord(store: PackStore, language: Language): Promise<PackRecord> {
  const fileSizes = new Map((await store.listFiles()).map(({ name, sizeBytes }) => [name, sizeBytes]));
  if (!fileSizes.has(getRecordName(language))) return EMPTY_RECORD;
  const record = await parseRecordFile(store, getRecordName(language));
  const { installed } = record;
  if (!installed) return record;
  if (installed.formatVersion !== PACK_FORMAT_VERSION) return EMPTY_RECORD;
  return fileSizes.get(getDatabaseName(installed)) === installed.installedSizeBytes ? record : CORRUPT_RECORD;
}

export async function writePackRecord(
  store: PackStore,
  language: Language,
  record: PackRecord,
): Promise<void> {
  const temporaryName = `${getRecordName(language)}.partial`;
  await store.writeFile(temporaryName, async (writeChunk) => writeChunk(strToU8(JSON.stringify(record))));
  await store.renameFile(temporaryName, getRecordName(language));
}

export function deletePackRecord(store: PackStore, language: Language): Promise<void> {
  return store.deleteFile(getRecordName(language));
}

/** Deletes every file of `language` except its record and the database of `installed`. */
export async function deleteUnusedFiles(
  store: PackStore,
  language: Language,
  installed: InstalledPack | null,
): Promise<void> {
  const usedNames = [getRecordName(language), installed && getDatabaseName(installed)];
  for (const { name } of await store.listFiles()) {
    if (name.startsWith(language) && !usedNames.includes(name)) await store.deleteFile(name);
  }
}
