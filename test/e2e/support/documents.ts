import type { Locator } from '@playwright/test';

import type { AppDriver } from './app-driver';

/** The first PDF compiles pdf.js, and the first photo starts the recogniser. */
const FIRST_LOAD_TIMEOUT_MS = 90_000;
/** A JPEG APP1 segment whose only EXIF tag is Orientation = 6: turn the pixels a quarter clockwise. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 800;
export const PHOTO_MARGIN = 80;
export const PHOTO_FIRST_BASELINE = 160;

async function chooseFile(app: AppDriver, button: Locator, name: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Picks a file on File Translate, and waits until it has been read or refused. */
export async function openFile(app: AppDriver, name: string, bytes: Uint8Array) {
  const pickAnotherButton = app.getButton(app.t('file.chooseAnother'));
  await chooseFile(app, app.getButton(app.t('file.choose')).or(pickAnotherButton), name, bytes);
  await app.getText(name).waitFor();
  await pickAnotherButton.waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
}

export async function translateFileOnline(app: AppDriver) {
  await app.getButton(app.t('translate.action')).click();
  await app.getButton(app.t('translate.consentConfirm')).click();
}

/** Returns a JPEG of `lines` as a phone saves one: its pixels lie sideways, and EXIF says how to turn them. */
async function createPhoto(app: AppDriver, lines: string[]): Promise<Buffer> {
  const dataUrl = await app.page.evaluate(
    ({ lines, width, height, margin, firstBaseline }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: height, height: width });
      const context = canvas.getContext('2d')!;
      context.setTransform(0, -1, 1, 0, 0, width);
      context.fillStyle = '#faf7f0';
      context.fillRect(0, 0, width, height);
      Object.assign(context, { fillStyle: '#222222', font: '56px sans-serif' });
      lines.forEach((line, index) => context.fillText(line, margin, firstBaseline + 110 * index));
      return canvas.toDataURL('image/jpeg');
    },
    {
      lines,
      width: PHOTO_WIDTH,
      height: PHOTO_HEIGHT,
      margin: PHOTO_MARGIN,
      firstBaseline: PHOTO_FIRST_BASELINE,
    },
  );
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]);
}

export async function waitForScan(app: AppDriver) {
  await app.getButton(app.t('scan.retake')).waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
}

/** Picks a photo of `lines` on Scan, and waits until it has been read. */
export async function scanPhoto(app: AppDriver, lines: string[]) {
  await chooseFile(app, app.getButton(app.t('scan.pickPhoto')), 'photo.jpg', await createPhoto(app, lines));
  await waitForScan(app);
}

export function getWordSheet(app: AppDriver, word: string): Locator {
  return app.page.getByRole('region', { name: word });
}
