import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Translator } from '@/lib/services/translator';
import { createSmallPack } from '@/test/fixtures/small-pack';
import { createTranslatorHarness, waitUntil } from '@/test/fixtures/translator-harness';

import { isUpdateAvailable } from './pack-updates';

let harness: Awaited<ReturnType<typeof createTranslatorHarness>>;
let translator: Translator;

beforeEach(async () => {
  harness = await createTranslatorHarness();
  translator = await harness.launchApp();
});

function waitForProgress(minimum: number) {
  return waitUntil(translator, () => {
    const state = translator.getPackState('tl');
    return state.status === 'downloading' && state.progress >= minimum;
  });
}

describe('a download', () => {
  test('leaves only the database and its record', async () => {
    await translator.downloadPack('tl');
    expect(harness.listFileNames()).toEqual(['tl-v1.db', 'tl.json']);
  });

  test('is still ready at the next launch', async () => {
    await translator.downloadPack('tl');
    expect((await harness.launchApp()).getPackState('tl')).toMatchObject({
      status: 'ready',
      installed: { version: 'v1' },
    });
  });

  test('reports progress that only increases', async () => {
    const values: number[] = [];
    translator.subscribeToPacks(() => {
      const state = translator.getPackState('tl');
      if (state.status === 'downloading') values.push(state.progress);
    });
    await translator.downloadPack('tl');
    expect(values.length).toBeGreaterThan(3);
    expect(values).toEqual([...new Set(values)].sort((first, second) => first - second));
  });

  test('is shared by overlapping calls', async () => {
    await Promise.all([translator.downloadPack('tl'), translator.downloadPack('tl')]);
    expect(harness.environment.requestedUrls).toEqual(['/packs', '/packs/tl-v1.db.gz']);
  });
});

describe('a failed download', () => {
  const faults = [
    { fault: 'closes', reason: 'interrupted' },
    { fault: 'missing', reason: 'interrupted' },
    { fault: 'truncates', reason: 'corrupt' },
  ] as const;

  test.each(faults)(
    'is $reason with no partial file when the server fault is $fault',
    async ({ fault, reason }) => {
      harness.environment.downloadFault = fault;
      await translator.downloadPack('tl');
      expect(translator.getPackState('tl')).toEqual({ status: 'failed', reason, installed: null });
      expect(harness.listFileNames()).toEqual(['tl.json']);
    },
  );

  test('can be retried', async () => {
    harness.environment.downloadFault = 'closes';
    await translator.downloadPack('tl');
    harness.environment.downloadFault = null;
    await translator.downloadPack('tl');
    expect(translator.getPackState('tl').status).toBe('ready');
  });

  test.each([
    { stage: 'transfer', progress: 0.1, fault: 'stalls' },
    { stage: 'decompression', progress: 0.82, fault: null },
  ] as const)(
    'is cancelled with no partial file after Cancel during the $stage',
    async ({ progress, fault }) => {
      harness.environment.downloadFault = fault;
      const download = translator.downloadPack('tl');
      await waitForProgress(progress);
      translator.cancelDownload('tl');
      await download;
      expect(translator.getPackState('tl')).toMatchObject({ status: 'failed', reason: 'cancelled' });
      expect(harness.listFileNames()).toEqual(['tl.json']);
    },
  );

  test('is interrupted with no partial file at the launch after the app was killed', async () => {
    harness.environment.downloadFault = 'stalls';
    const abandonedDownload = translator.downloadPack('tl');
    await waitForProgress(0.47);
    expect((await harness.launchApp()).getPackState('tl')).toMatchObject({
      status: 'failed',
      reason: 'interrupted',
    });
    expect(harness.listFileNames()).toEqual(['tl.json']);
    translator.cancelDownload('tl');
    await abandonedDownload;
  });

  test('is no_space before any transfer when the archive and the database do not both fit', async () => {
    harness.store.capacityBytes = harness.environment.packs.tl.release.installedSizeBytes + 1000;
    await translator.downloadPack('tl');
    expect(translator.getPackState('tl')).toMatchObject({ reason: 'no_space' });
    expect(harness.environment.requestedUrls).toEqual(['/packs']);
  });

  test('is no_space with no partial file when the disk fills up midway', async () => {
    const download = translator.downloadPack('tl');
    await waitForProgress(0.82);
    harness.store.capacityBytes = 1000;
    await download;
    expect(translator.getPackState('tl')).toMatchObject({ reason: 'no_space' });
    expect(harness.listFileNames()).toEqual(['tl.json']);
  });

  test('is offline with no connection', async () => {
    harness.environment.connectionType = 'offline';
    await translator.downloadPack('tl');
    expect(translator.getPackState('tl')).toMatchObject({ reason: 'offline' });
  });

  test('is unknown_format when the manifest names a newer format', async () => {
    harness.environment.packs.tl.release.formatVersion++;
    await translator.downloadPack('tl');
    expect(translator.getPackState('tl')).toMatchObject({ reason: 'unknown_format' });
  });

  test('is unknown_format when the file is the pack of the other language', async () => {
    const { archive, release } = await createSmallPack('ja', 'v2');
    harness.environment.packs.tl = { archive, release: { ...release, lang: 'tl' } };
    await translator.downloadPack('tl');
    expect(translator.getPackState('tl')).toMatchObject({ reason: 'unknown_format' });
  });
});

describe('an installed pack', () => {
  beforeEach(() => translator.downloadPack('tl'));

  test.each([
    {
      damage: 'a truncated database',
      damageFile: () => truncateSync(path.join(harness.directory, 'tl-v1.db'), 4096),
    },
    {
      damage: 'an unreadable record',
      damageFile: () => writeFileSync(path.join(harness.directory, 'tl.json'), '{"ins'),
    },
  ])('is corrupt at the launch after $damage', async ({ damageFile }) => {
    damageFile();
    expect((await harness.launchApp()).getPackState('tl')).toEqual({
      status: 'failed',
      reason: 'corrupt',
      installed: null,
    });
  });

  test('leaves no file when deleted', async () => {
    await translator.deletePack('tl');
    expect(harness.listFileNames()).toEqual([]);
  });
});

describe('an update', () => {
  beforeEach(async () => {
    await Promise.all([translator.downloadPack('tl'), translator.downloadPack('ja')]);
    await translator.translateText('Oo.', 'tl-ja');
    harness.environment.packs.tl = await createSmallPack('tl', 'v2');
  });

  test('is available for a changed version only', async () => {
    const releases = await translator.listPackReleases();
    expect(
      releases.map((release) => isUpdateAvailable(translator.getPackState(release.lang), release)),
    ).toEqual([true, false]);
  });

  test('replaces the open engine', async () => {
    await translator.downloadPack('tl');
    expect((await translator.translateText('Oo.', 'tl-ja')).text).toBe('from tl v2');
  });

  test('deletes the old database', async () => {
    await translator.downloadPack('tl');
    expect(harness.listFileNames()).toEqual(['ja-v1.db', 'ja.json', 'tl-v2.db', 'tl.json']);
  });

  test('keeps the old pack in use while it downloads', async () => {
    const download = translator.downloadPack('tl');
    await waitForProgress(0.1);
    expect((await translator.translateText('Oo.', 'tl-ja')).text).toBe('from tl v1');
    await download;
  });

  test('keeps the old pack when the new one is corrupt', async () => {
    harness.environment.downloadFault = 'truncates';
    await translator.downloadPack('tl');
    expect((await (await harness.launchApp()).translateText('Oo.', 'tl-ja')).text).toBe('from tl v1');
  });
});
