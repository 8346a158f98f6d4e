import { createDirectoryPackStore } from '@/test/fakes/pack-store';
import { createSmallPack } from '@/test/fixtures/small-pack';
import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { installPack, STALL_TIMEOUT_MS } from './install-pack';

afterEach(() => jest.useRealTimers());

test('a transfer is aborted STALL_TIMEOUT_MS after its last progress', async () => {
  const { release } = await createSmallPack('tl', 'v1');
  const store = createDirectoryPackStore(createTemporaryDirectory());
  store.downloadFile = (_url, _name, { signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      setTimeout(() => onProgress(1), 10_000);
      signal.addEventListener('abort', () => reject(new Error(`aborted at ${Date.now()}`)));
    });
  jest.useFakeTimers({ now: 0 });
  const installation = installPack({
    store,
    release,
    url: release.url,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  await Promise.all([
    expect(installation).rejects.toThrow(`aborted at ${10_000 + STALL_TIMEOUT_MS}`),
    jest.runAllTimersAsync(),
  ]);
});
