import type { PickedFile } from '@/lib/services/files';

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
