import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photo, PhotoPicker } from '@/lib/services/scanning';

const JPEG_QUALITY = 0.95;

/** Writes an image of any format and orientation as a JPEG whose pixels are upright. */
export async function normalizePhoto(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, width, height, orientation: 1 };
}

export const photoPicker: PhotoPicker = {
  // The system's picker needs no permission: the app receives only the chosen photo.
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0] ? normalizePhoto(assets[0].uri) : null;
  },
};
