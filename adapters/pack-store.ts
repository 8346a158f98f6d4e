import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { PackStore } from '@/lib/translation/client/pack-store';

import { wrapExpoDatabase } from './sqlite';

/**
 * In the document directory: the system may evict a cache just when the user has no connection.
 * plugins/with-pack-backup-exclusion.ts names this directory too.
 */
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'packs');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(name: string): File {
  return new File(getDirectory(), name);
}

export const packStore: PackStore = {
  listFiles: async () =>
    getDirectory()
      .list()
      .filter((item) => item instanceof File)
      .map((file) => ({ name: file.name, sizeBytes: file.size })),
  getFreeBytes: async () => Paths.availableDiskSpace,
  async downloadFile(url, name, { signal, onProgress }) {
    await File.downloadFileAsync(url, getFile(name), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
  readFile: (name) => getFile(name).bytes(),
  async writeFile(name, produceChunks) {
    const file = getFile(name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    await produceChunks((chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
  },
  renameFile: (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),
  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
  openDatabase: async (name) =>
    wrapExpoDatabase(await openDatabaseAsync(name, { useNewConnection: true }, getDirectory().uri)),
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
