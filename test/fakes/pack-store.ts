import { webcrypto } from 'node:crypto';
import {
  appendFileSync,
  copyFileSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { openNodeDatabase } from '@/adapters/node/sqlite';
import type { PackStore } from '@/lib/translation/client/pack-store';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

/** A PackStore on a real directory. A write beyond `capacityBytes` fails, as on a full disk. */
export function createDirectoryPackStore(directory: string) {
  const getPath = (name: string) => path.join(directory, name);
  const listFiles = () =>
    readdirSync(directory).map((name) => ({ name, sizeBytes: statSync(getPath(name)).size }));
  const getFreeBytes = () => listFiles().reduce((free, file) => free - file.sizeBytes, store.capacityBytes);

  function appendChunk(name: string, chunk: Uint8Array) {
    if (chunk.length > getFreeBytes()) throw new Error('ENOSPC');
    appendFileSync(getPath(name), chunk);
  }

  const store: PackStore & { capacityBytes: number } = {
    capacityBytes: Infinity,
    listFiles: async () => listFiles(),
    getFreeBytes: async () => getFreeBytes(),
    async downloadFile(url, name, { signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`${url} answered ${response.status}`);
      writeFileSync(getPath(name), '');
      const reader = response.body!.getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        appendChunk(name, chunk.value);
        onProgress(statSync(getPath(name)).size);
      }
    },
    readFile: async (name) => new Uint8Array(readFileSync(getPath(name))),
    writeFile(name, produceChunks) {
      writeFileSync(getPath(name), '');
      return produceChunks((chunk) => appendChunk(name, chunk));
    },
    renameFile: async (name, newName) => renameSync(getPath(name), getPath(newName)),
    deleteFile: async (name) => rmSync(getPath(name), { force: true }),
    openDatabase: async (name) => {
      // A copy keeps SQLite's lock directory out of the store.
      const copyPath = path.join(createTemporaryDirectory(), name);
      copyFileSync(getPath(name), copyPath);
      return openNodeDatabase(copyPath);
    },
    computeSha256: (bytes) => webcrypto.subtle.digest('SHA-256', bytes),
  };
  return store;
}
