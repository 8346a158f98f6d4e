import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { EXIF_ORIENTATIONS } from '@/lib/scan/geometry';
import type { Camera, CameraPreviewProps, Photo } from '@/lib/services/scanning';

import { normalizePhoto } from './photo-picker';

const JPEG_QUALITY = 0.9;

async function takePhoto(view: CameraView): Promise<Photo> {
  const { uri, width, height, exif } = await view.takePictureAsync({ quality: JPEG_QUALITY, exif: true });
  // iOS reports the upright size and the file's own orientation. On Android both vary with the manufacturer.
  const orientation = EXIF_ORIENTATIONS.find((candidate) => candidate === exif?.Orientation);
  return Platform.OS === 'ios' && orientation ? { uri, width, height, orientation } : normalizePhoto(uri);
}

function Preview({ isLightOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  function reportReady(): void {
    const view = viewRef.current;
    if (view) onReady({ takePhoto: () => takePhoto(view) });
  }

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isLightOn}
      onCameraReady={reportReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  Preview,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};
