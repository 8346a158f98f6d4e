import { Gunzip } from 'fflate';

import { CodedError } from '@/lib/errors';
import { yieldToEventLoop } from '@/lib/event-loop';

import type { PackRelease } from '../manifest';
import { assertPackFormat, PACK_FORMAT_VERSION } from '../pack-format';
import { getDatabaseName } from './pack-record';
import type { PackStore } from './pack-store';

/** The share of the progress bar that the download fills. Decompression fills the rest. */
export const DOWNLOAD_SHARE = 0.8;
export const STALL_TIMEOUT_MS = 30_000;
/** Hermes inflates this much in about one frame. */
const INFLATE_CHUNK_BYTES = 32 * 1024;

export interface Installation {
  store: PackStore;
  release: PackRelease;
  url: string;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(progress: number): void;
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new CodedError('cancelled', 'The installation was aborted');
}

/** The archive and the database exist side by side until the installation ends. */
export async function hasSpaceFor(store: PackStore, release: PackRelease): Promise<boolean> {
  return (await store.getFreeBytes()) >= release.sizeBytes + release.installedSizeBytes;
}

/** A connection that stays open and sends nothing is aborted after STALL_TIMEOUT_MS. */
async function downloadArchive(installation: Installation, archiveName: string): Promise<void> {
  const { store, release, url, signal, onProgress } = installation;
  const transfer = new AbortController();
  const abortTransfer = (): void => transfer.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);
  try {
    assertNotAborted(signal);
    await store.downloadFile(url, archiveName, {
      signal: transfer.signal,
      onProgress(receivedBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress(DOWNLOAD_SHARE * Math.min(1, receivedBytes / release.sizeBytes));
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

async function assertChecksum(
  { store, release }: Installation,
  archive: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const digest = new Uint8Array(await store.computeSha256(archive));
  const checksum = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  if (checksum !== release.checksum) {
    throw new CodedError('corrupt', `The checksum is ${checksum}; expected ${release.checksum}`);
  }
}

/** Writes the database chunk by chunk, and yields to the event loop after each. */
function inflateArchive(
  installation: Installation,
  archive: Uint8Array,
  databaseName: string,
): Promise<void> {
  const { store, release, signal, onProgress } = installation;
  return store.writeFile(databaseName, async (writeChunk) => {
    let writtenBytes = 0;
    const gunzip = new Gunzip((chunk) => {
      writtenBytes += chunk.length;
      writeChunk(chunk);
    });
    for (let offset = 0; offset < archive.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = Math.min(archive.length, offset + INFLATE_CHUNK_BYTES);
      gunzip.push(archive.subarray(offset, endOffset), endOffset === archive.length);
      onProgress(DOWNLOAD_SHARE + ((1 - DOWNLOAD_SHARE) * endOffset) / archive.length);
      await yieldToEventLoop();
      assertNotAborted(signal);
    }
    if (writtenBytes !== release.installedSizeBytes) {
      throw new CodedError(
        'corrupt',
        `Inflated ${writtenBytes} bytes; expected ${release.installedSizeBytes}`,
      );
    }
  });
}

/** Downloads, verifies and inflates `release` under temporary names, then gives the database its final name. */
export async function installPack(installation: Installation): Promise<void> {
  const { store, release } = installation;
  if (release.formatVersion !== PACK_FORMAT_VERSION) {
    throw new CodedError(
      'unknown_format',
      `formatVersion is ${release.formatVersion}; expected ${PACK_FORMAT_VERSION}`,
    );
  }
  if (!(await hasSpaceFor(store, release))) {
    throw new CodedError('no_space', `No space for the "${release.lang}" pack`);
  }
  const archiveName = `${release.lang}.gz.partial`;
  const temporaryName = `${release.lang}.db.partial`;
  await downloadArchive(installation, archiveName);
  const archive = await store.readFile(archiveName);
  await assertChecksum(installation, archive);
  await inflateArchive(installation, archive, temporaryName);
  const database = await store.openDatabase(temporaryName);
  await assertPackFormat(database, release.lang).finally(() => database.close());
  await store.renameFile(temporaryName, getDatabaseName(release));
}
