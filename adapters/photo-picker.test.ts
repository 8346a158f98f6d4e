import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from './photo-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: async () => ({ uri: 'file:///upright.jpg', width: 300, height: 400 }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: jest.fn(() => context) }, SaveFormat: { JPEG: 'jpeg' } };
});

test('returns an upright copy of the chosen photo', async () => {
  const assets = [{ uri: 'file:///chosen.heic', width: 400, height: 300 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  expect(await photoPicker.pickPhoto()).toEqual({
    uri: 'file:///upright.jpg',
    width: 300,
    height: 400,
    orientation: 1,
  });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///chosen.heic');
});

test('returns null when the picker is dismissed', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto()).toBeNull();
});
