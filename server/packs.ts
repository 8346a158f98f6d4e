import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { CodedError } from '@/lib/errors';
import type { Direction } from '@/lib/language';
import { openTranslationEngine } from '@/lib/translation/engine';
import { manifestSchema, type PackRelease } from '@/lib/translation/manifest';
import type { TranslationEngine } from '@/lib/translation/types';

export interface PackDownload {
  release: PackRelease;
  archive: Buffer;
}

/** Everything that the server reads from disk. It is loaded once, so a request never names a file. */
export interface ServerPacks {
  downloads: PackDownload[];
  engines: Record<Direction, TranslationEngine>;
  close(): Promise<void>;
}

async function readDownload(packDirectory: string, release: PackRelease): Promise<PackDownload> {
  const archivePath = path.join(packDirectory, path.basename(release.url));
  const archive = await readFile(archivePath);
  if (createHash('sha256').update(archive).digest('hex') !== release.checksum) {
    throw new CodedError('corrupt', `${archivePath} does not match its checksum in manifest.json`);
  }
  return { release, archive };
}

/** Loads the output of `npm run build-packs`. */
export async function loadPacks(packDirectory: string): Promise<ServerPacks> {
  const manifestJson = await readFile(path.join(packDirectory, 'manifest.json'), 'utf8');
  const releases = manifestSchema.parse(JSON.parse(manifestJson));
  const downloads = await Promise.all(releases.map((release) => readDownload(packDirectory, release)));
  const tagalogPack = openNodeDatabaseCopy(path.join(packDirectory, 'tl.db'));
  const japanesePack = openNodeDatabaseCopy(path.join(packDirectory, 'ja.db'));
  return {
    downloads,
    engines: {
      'tl-ja': await openTranslationEngine('tl', tagalogPack),
      'ja-tl': await openTranslationEngine('ja', japanesePack),
    },
    close: async () => void (await Promise.all([tagalogPack.close(), japanesePack.close()])),
  };
}
