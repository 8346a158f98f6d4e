import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDictionaryDatabase } from './dictionary-database';

jest.mock('@/assets/generated/dictionary.db', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Bundles a dictionary that, as on Android, is extracted to the cache directory when it is first needed. */
function bundleDictionary(hash: string) {
  const downloadAsync = jest.fn(async () => {
    const extractedFile = new File(Paths.cache, `ExponentAsset-${hash}.db`);
    extractedFile.write(`entries of ${hash}`);
    return { localUri: extractedFile.uri };
  });
  (Asset.fromModule as jest.Mock).mockReturnValue({ hash, downloadAsync });
  return downloadAsync;
}

function listNames(directory: Directory) {
  return directory.list().map((item) => item.name);
}

it('opens the new dictionary after an update', async () => {
  for (const hash of ['v1', 'v2']) {
    bundleDictionary(hash);
    await openDictionaryDatabase();
  }
  const [fileName, , directoryUri] = jest.mocked(openDatabaseAsync).mock.lastCall!;
  expect(await new File(directoryUri!, fileName).text()).toBe('entries of v2');
});

it('keeps no other copy after an update', async () => {
  for (const hash of ['v3', 'v4']) {
    bundleDictionary(hash);
    await openDictionaryDatabase();
  }
  expect(listNames(Paths.cache)).toEqual(['dictionary']);
  expect(listNames(new Directory(Paths.cache, 'dictionary'))).toEqual(['dictionary-v4.db']);
});

it('copies once when the app and the widget open it together', async () => {
  const downloadAsync = bundleDictionary('v5');
  await Promise.all([openDictionaryDatabase(), openDictionaryDatabase()]);
  await openDictionaryDatabase();
  expect(downloadAsync).toHaveBeenCalledTimes(1);
});
