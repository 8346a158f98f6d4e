import type { SqlDatabase } from '@/lib/services/database';

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** One flat directory for the packs. A failed operation may leave a partial file, which the caller deletes. */
export interface PackStore {
  listFiles(): Promise<{ name: string; sizeBytes: number }[]>;
  getFreeBytes(): Promise<number>;
  /** Streams `url` to the file. Rejects on an error status and when `signal` aborts. */
  downloadFile(url: string, name: string, options: DownloadOptions): Promise<void>;
  readFile(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates or replaces the file with the chunks that `produceChunks` writes. */
  writeFile(
    name: string,
    produceChunks: (writeChunk: (chunk: Uint8Array) => void) => Promise<void>,
  ): Promise<void>;
  /** Replaces a file that is already named `newName`. */
  renameFile(name: string, newName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
  openDatabase(name: string): Promise<SqlDatabase>;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}
