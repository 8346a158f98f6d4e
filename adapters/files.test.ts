import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(() => ({ size: 12 })),
}));

const TEXT_FILE = { name: 'salin.txt', mimeType: 'text/plain', text: '家' };
const pickDirectory = Directory.pickDirectoryAsync as jest.Mock;

function mockPickedDirectory(existingNames: string[]) {
  const file = { write: jest.fn(), delete: jest.fn() };
  const createFile = jest.fn(() => file);
  pickDirectory.mockResolvedValue({ list: () => existingNames.map((name) => ({ name })), createFile });
  return { file, createFile };
}

it('returns the name and size of a picked file', async () => {
  (getDocumentAsync as jest.Mock).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.pdf', uri: 'file:///a' }],
  });
  expect(await files.pickFile(['application/pdf'])).toMatchObject({ name: 'a.pdf', sizeBytes: 12 });
});

it('returns null when picking a file is cancelled', async () => {
  (getDocumentAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(['application/pdf'])).toBeNull();
});

it('saves under a new name instead of replacing a file', async () => {
  const { createFile } = mockPickedDirectory(['salin.txt', 'salin (2).txt']);
  await files.saveTextFile(TEXT_FILE);
  expect(createFile).toHaveBeenCalledWith('salin (3).txt', 'text/plain');
});

it('leaves no file after a failed write', async () => {
  const { file } = mockPickedDirectory([]);
  file.write.mockImplementation(() => {
    throw new Error('disk full');
  });
  await expect(files.saveTextFile(TEXT_FILE)).rejects.toThrow('disk full');
  expect(file.delete).toHaveBeenCalled();
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'treats %s as a cancelled save',
  async (code) => {
    pickDirectory.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));
    expect(await files.saveTextFile(TEXT_FILE)).toBe('cancelled');
  },
);
