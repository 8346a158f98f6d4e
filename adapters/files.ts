import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { Files } from '@/lib/services/files';

/** The Android and iOS codes with which expo-file-system rejects a dismissed picker. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(String(error.code)))
      return null;
    throw error;
  }
}

/** Returns `name`, or "name (2).txt" and so on, so that saving never replaces an existing file. */
function findUnusedName(directory: Directory, name: string): string {
  const existingNames = new Set(directory.list().map((item) => item.name));
  let candidate = name;
  for (let copyNumber = 2; existingNames.has(candidate); copyNumber++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

export const files: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  async saveTextFile({ name, mimeType, text }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const file = directory.createFile(findUnusedName(directory, name), mimeType);
    try {
      file.write(text);
    } catch (error) {
      file.delete();
      throw error;
    }
    return 'saved';
  },
};
