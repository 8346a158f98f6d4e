import { cpSync } from 'node:fs';

import { createDirectoryPackStore } from '@/test/fakes/pack-store';
import { createSmallPack } from '@/test/fixtures/small-pack';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';
import { createTranslatorHarness } from '@/test/fixtures/translator-harness';

import type { PackStore } from './pack-store';

type Harness = Awaited<ReturnType<typeof createTranslatorHarness>>;

const OLD_PACK = { text: 'from tl v1', fileNames: ['ja-v1.db', 'ja.json', 'tl-v1.db', 'tl.json'] };
const NEW_PACK = { text: 'from tl v2', fileNames: ['ja-v1.db', 'ja.json', 'tl-v2.db', 'tl.json'] };

let harness: Harness;

beforeEach(async () => {
  harness = await createTranslatorHarness();
  const translator = await harness.launchApp();
  await Promise.all([translator.downloadPack('tl'), translator.downloadPack('ja')]);
  harness.environment.packs.tl = await createSmallPack('tl', 'v2');
});

function copyDirectory(directory: string) {
  const copy = createTemporaryDirectory();
  cpSync(directory, copy, { recursive: true });
  return copy;
}

/** Updates the Tagalog pack in `directory`, and calls `beforeOperation` before each operation of the store. */
async function updatePack(directory: string, beforeOperation: (operationIndex: number) => void) {
  const store = createDirectoryPackStore(directory);
  const translator = await harness.launchApp(store);
  let operationCount = 0;
  for (const [name, operation] of Object.entries(store)) {
    if (typeof operation !== 'function') continue;
    const runOperation = async (...parameters: unknown[]) => {
      beforeOperation(operationCount++);
      return (operation as (...parameters: unknown[]) => unknown)(...parameters);
    };
    Object.assign(store, { [name]: runOperation });
  }
  await translator.downloadPack('tl');
  return operationCount;
}

async function relaunchApp(store: PackStore) {
  const { text } = await (await harness.launchApp(store)).translateText('Oo.', 'tl-ja');
  return { text, fileNames: (await store.listFiles()).map(({ name }) => name).sort() };
}

async function listDistinctOutcomes(directories: string[]) {
  const outcomes = new Map<string, unknown>();
  for (const directory of directories) {
    const outcome = await relaunchApp(createDirectoryPackStore(directory));
    outcomes.set(JSON.stringify(outcome), outcome);
  }
  return [...outcomes.values()];
}

test('an update that is killed before any file operation leaves the old pack or the new one', async () => {
  const snapshots: string[] = [];
  await updatePack(harness.directory, () => snapshots.push(copyDirectory(harness.directory)));
  expect(await listDistinctOutcomes(snapshots)).toEqual([OLD_PACK, NEW_PACK]);
});

test('an update in which any file operation fails leaves the old pack or the new one', async () => {
  const operationCount = await updatePack(copyDirectory(harness.directory), () => undefined);
  const directories = Array.from({ length: operationCount }, () => copyDirectory(harness.directory));
  for (const [failingIndex, directory] of directories.entries()) {
    await updatePack(directory, (operationIndex) => {
      if (operationIndex === failingIndex) throw new Error('EIO');
    });
  }
  expect(await listDistinctOutcomes(directories)).toEqual([OLD_PACK, NEW_PACK]);
});

test('a deletion that cannot remove the database is completed at the next launch', async () => {
  const translator = await harness.launchApp({
    ...harness.store,
    deleteFile: (name) =>
      name.endsWith('.db') ? Promise.reject(new Error('EIO')) : harness.store.deleteFile(name),
  });
  await translator.deletePack('tl');
  await harness.launchApp();
  expect(harness.listFileNames()).toEqual(['ja-v1.db', 'ja.json']);
});

test('a launch that cannot read the record keeps the pack for the next launch', async () => {
  await harness.launchApp({ ...harness.store, readFile: () => Promise.reject(new Error('EIO')) });
  expect(await relaunchApp(harness.store)).toEqual(OLD_PACK);
});
