import type { Photo, PhotoPicker } from '@/lib/services/scanning';

import { pickBrowserFile } from './files';

/** Returns a white canvas, after `draw` has painted on it, as a photo. */
export function drawPhoto(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): Photo {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  draw(context);
  return { uri: canvas.toDataURL('image/jpeg', 0.95), width, height, orientation: 1 };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await pickBrowserFile(['image/*']);
    if (!file) return null;
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(file);
    return drawPhoto(bitmap.width, bitmap.height, (context) => context.drawImage(bitmap, 0, 0));
  },
};
