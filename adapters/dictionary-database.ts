import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import dictionaryAssetModule from '@/assets/generated/dictionary.db';
import type { SqlDatabase } from '@/lib/services/database';

import { wrapExpoDatabase } from './sqlite';

/** The app and the widget task share one JavaScript runtime, and must not copy at the same time. */
let activeInstallation: Promise<File> | null = null;

/**
 * Copies the bundled dictionary to a file named by its content hash, and deletes older ones. The file is
 * in the cache directory, which keeps it out of the phone's backups; if the system evicts it, it is copied again.
 */
async function installDictionary(): Promise<File> {
  const asset = Asset.fromModule(dictionaryAssetModule);
  const directory = new Directory(Paths.cache, 'dictionary');
  const installedFile = new File(directory, `dictionary-${asset.hash}.db`);
  if (installedFile.exists) return installedFile;

  if (directory.exists) directory.delete();
  directory.create();
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Dictionary asset ${asset.hash} has no localUri`);
  const temporaryFile = new File(directory, 'dictionary.partial');
  const sourceFile = new File(localUri);
  await sourceFile.copy(temporaryFile);
  temporaryFile.rename(installedFile.name);
  // Android extracts the asset to the cache first; iOS reads it from the app bundle.
  if (localUri.startsWith(Paths.cache.uri)) sourceFile.delete();
  return installedFile;
}

export async function openDictionaryDatabase(): Promise<SqlDatabase> {
  activeInstallation ??= installDictionary().finally(() => {
    activeInstallation = null;
  });
  const file = await activeInstallation;
  // Without its own connection, the widget's close would also close the app's.
  return wrapExpoDatabase(
    await openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri),
  );
}
