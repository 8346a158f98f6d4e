import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { packStore } from './pack-store';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function writeChunks(name: string, ...chunks: number[][]) {
  return packStore.writeFile(name, async (writeChunk) =>
    chunks.forEach((chunk) => writeChunk(Uint8Array.from(chunk))),
  );
}

afterEach(async () => {
  for (const { name } of await packStore.listFiles()) await packStore.deleteFile(name);
});

test('a file holds its chunks in order and nothing of the file that it replaced', async () => {
  await writeChunks('tl.db', [9, 9, 9, 9, 9]);
  await writeChunks('tl.db', [1, 2], [3]);
  expect([...(await packStore.readFile('tl.db'))]).toEqual([1, 2, 3]);
});

test('a rename replaces the file with the new name', async () => {
  await writeChunks('tl.json', [1]);
  await writeChunks('tl.json.partial', [2, 2]);
  await packStore.renameFile('tl.json.partial', 'tl.json');
  expect(await packStore.listFiles()).toEqual([{ name: 'tl.json', sizeBytes: 2 }]);
});

test('deleting a missing file succeeds', async () => {
  await expect(packStore.deleteFile('ja.json')).resolves.toBeUndefined();
});

test('a download passes on the signal and the progress', async () => {
  const { signal } = new AbortController();
  const onProgress = jest.fn();
  const downloadFileAsync = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file, options) => {
      options?.onProgress?.({ bytesWritten: 60, totalBytes: 100 });
      return file as File;
    });
  await packStore.downloadFile('https://tulay.test/packs/tl.gz', 'tl.gz.partial', { signal, onProgress });
  expect(downloadFileAsync.mock.lastCall?.[2]?.signal).toBe(signal);
  expect(onProgress).toHaveBeenCalledWith(60);
});

test('a database opens from the file that was written', async () => {
  await writeChunks('tl.db', [7]);
  await packStore.openDatabase('tl.db');
  const [name, , directoryUri] = jest.mocked(openDatabaseAsync).mock.lastCall!;
  expect([...(await new File(directoryUri!, name).bytes())]).toEqual([7]);
});
