import { deserializeDatabaseAsync } from 'expo-sqlite';

import { wrapExpoDatabase } from '@/adapters/sqlite';
import type { PackStore } from '@/lib/translation/client/pack-store';

import { getScenario } from '../scenario';

const KEY_PREFIX = '/packs/';
const FREE_BYTES = 2 ** 32;
const SLOW_CHUNK_BYTES = 64 * 1024;
const SLOW_CHUNK_DELAY_MS = 250;
const FAULT_FRACTION = 0.6;

function openCache(): Promise<Cache> {
  return caches.open('tulay-packs');
}

async function readBlob(name: string): Promise<Blob> {
  const response = await (await openCache()).match(KEY_PREFIX + name);
  if (!response) throw new Error(`The pack store has no file "${name}"`);
  return response.blob();
}

async function writeBlob(name: string, blob: Blob): Promise<void> {
  await (await openCache()).put(KEY_PREFIX + name, new Response(blob));
}

async function readFile(name: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(name)).arrayBuffer());
}

async function deleteFile(name: string): Promise<void> {
  await (await openCache()).delete(KEY_PREFIX + name);
}

/** Keeps the packs in the Cache API, so that they survive a reload, and opens them in memory. */
export const packStore: PackStore = {
  async listFiles() {
    const requests = await (await openCache()).keys();
    const names = requests.map(({ url }) => new URL(url).pathname.slice(KEY_PREFIX.length));
    // The other language's download can delete a file between the listing and the read.
    const files = await Promise.allSettled(
      names.map(async (name) => ({ name, sizeBytes: (await readBlob(name)).size })),
    );
    return files.flatMap((file) => (file.status === 'fulfilled' ? [file.value] : []));
  },
  getFreeBytes: async () => (getScenario().packDownload === 'no-space' ? 0 : FREE_BYTES),
  async downloadFile(url, name, { signal, onProgress }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    const archive = await response.blob();
    // Loopback is instant, so the scenario replays the transfer at the speed of a weak connection.
    for (
      let offset = 0;
      offset < archive.size && getScenario().packDownload === 'slow';
      offset += SLOW_CHUNK_BYTES
    ) {
      onProgress(offset);
      await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_DELAY_MS));
      signal.throwIfAborted();
    }
    const { packDownload } = getScenario();
    const isTruncated = packDownload === 'interrupted' || packDownload === 'corrupt';
    await writeBlob(name, isTruncated ? archive.slice(0, archive.size * FAULT_FRACTION) : archive);
    if (packDownload === 'interrupted') throw new Error('Scenario packDownload is interrupted');
    onProgress(archive.size);
  },
  readFile,
  async writeFile(name, produceChunks) {
    const chunks: BlobPart[] = [];
    await produceChunks((chunk) => chunks.push(chunk.slice()));
    await writeBlob(name, new Blob(chunks));
  },
  async renameFile(name, newName) {
    await writeBlob(newName, await readBlob(name));
    await deleteFile(name);
  },
  deleteFile,
  openDatabase: async (name) =>
    wrapExpoDatabase(await deserializeDatabaseAsync(await readFile(name), { useNewConnection: true })),
  computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
};
