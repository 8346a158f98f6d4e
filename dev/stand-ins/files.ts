import type { Files } from '@/lib/services/files';

export function pickBrowserFile(mimeTypes: string[]): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(','),
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function downloadBlob(name: string, blob: Blob): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

export const files: Files = {
  async pickFile(mimeTypes) {
    const file = await pickBrowserFile(mimeTypes);
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
  async saveTextFile({ name, mimeType, text }) {
    downloadBlob(name, new Blob([text], { type: mimeType }));
    return 'saved';
  },
};
