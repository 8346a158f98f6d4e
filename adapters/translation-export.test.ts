import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { translationExport } from './translation-export';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function writeTemporaryFile(content: string) {
  const file = new File(Paths.cache, 'generated');
  file.write(content);
  return file.uri;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeTemporaryFile(options?.html ?? ''),
    numberOfPages: 1,
  }));
  jest.mocked(captureRef).mockImplementation(async () => writeTemporaryFile('image').replace('file://', ''));
});

test('the printed file is shared under fileName', async () => {
  await translationExport.sharePdf('<p>頭</p>', 'Masakit (ja).pdf');
  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['Masakit (ja).pdf', '<p>頭</p>']);
});

test('a share deletes the file of the previous one', async () => {
  await translationExport.sharePdf('first', 'first.pdf');
  const firstFile = getSharedFile();
  await translationExport.sharePdf('second', 'second.pdf');
  expect(firstFile.exists).toBe(false);
});

test('on iOS, the image is 1,080 pixels wide', async () => {
  await translationExport.shareImage({ current: null }, 'card.png');
  expect(jest.mocked(captureRef).mock.lastCall?.[1]?.width).toBe(1080 / PixelRatio.get());
});

test('on iOS, the bare path of the capture is shared as a PNG file', async () => {
  await translationExport.shareImage({ current: null }, 'card.png');
  expect(await getSharedFile().text()).toBe('image');
  expect(jest.mocked(shareAsync).mock.lastCall?.[1]?.mimeType).toBe('image/png');
});
