import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import type { CameraHandle } from '@/lib/services/scanning';

import { camera } from './camera';

jest.mock('./photo-picker', () => ({
  normalizePhoto: async () => ({ uri: 'file:///upright.jpg', width: 300, height: 400, orientation: 1 }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false, status: 'denied' }) },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({
      uri: 'file:///camera.jpg',
      width: 300,
      height: 400,
      exif: { Orientation: 6 },
    });
    render = () => null;
  },
}));

function renderPreview(onReady: (handle: CameraHandle) => void = jest.fn()) {
  render(<camera.Preview isLightOn onReady={onReady} onError={jest.fn()} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

test('the light is the torch', () => {
  expect(renderPreview().enableTorch).toBe(true);
});

test.each([
  ['ios', { uri: 'file:///camera.jpg', orientation: 6 }],
  ['android', { uri: 'file:///upright.jpg', orientation: 1 }],
] as const)('a photo states the orientation of its file on %s', async (platform, expectedPhoto) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const handle = await new Promise<CameraHandle>((resolve) => renderPreview(resolve).onCameraReady());
  expect(await handle.takePhoto()).toMatchObject(expectedPhoto);
});

test('a denied request resolves to false', async () => {
  expect(await camera.requestPermission()).toBe(false);
});
