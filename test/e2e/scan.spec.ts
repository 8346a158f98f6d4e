import type { Locator } from '@playwright/test';

import { JAPANESE_NOTICE } from '@/test/fixtures/documents';

import type { AppDriver } from './support/app-driver';
import {
  getWordSheet,
  PHOTO_FIRST_BASELINE,
  PHOTO_HEIGHT,
  PHOTO_MARGIN,
  PHOTO_WIDTH,
  scanPhoto,
  waitForScan,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { getBookmarkSwitch, getTranslateInput } from './support/translate';

/** The notice as it is printed, 19 characters to a line. */
const NOTICE_LINES = JAPANESE_NOTICE.flatMap((paragraph) => paragraph.match(/.{1,19}/g) ?? []);

async function pinchOut({ page }: AppDriver) {
  const session = await page.context().newCDPSession(page);
  const placeFingers = (spread: number) =>
    [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 450 }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: placeFingers(30) });
  for (let spread = 40; spread <= 160; spread += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: placeFingers(spread) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Whether `box` covers the first letter of a photo made by `scanPhoto`, wherever the photo is drawn. */
async function coversFirstLetter(app: AppDriver, box: Locator): Promise<boolean> {
  const view = (await app.page.getByRole('img', { name: 'Scanned photo' }).boundingBox())!;
  const { x, y, width, height } = (await box.boundingBox())!;
  const scale = view.width / PHOTO_WIDTH;
  const letterX = view.x + (PHOTO_MARGIN + 15) * scale;
  const letterY = view.y + view.height / 2 + (PHOTO_FIRST_BASELINE - 15 - PHOTO_HEIGHT / 2) * scale;
  return x < letterX && letterX < x + width && y < letterY && letterY < y + height;
}

test(
  'check 8: tapping "salamat" in a photo shows its Japanese meaning',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open('/scan');
    await scanPhoto(app, ['Mga kaibigan, salamat!', 'Balik po kayo']);
    await app.getButton('salamat').click();
    await expect(getWordSheet(app, 'salamat')).toContainText('ありがとう');
  },
);

test('a box stays on its word in a rotated, letterboxed and zoomed photo', async ({ app }) => {
  await app.open('/scan');
  await scanPhoto(app, ['Bahay ng pamilya']);
  const box = app.getButton('Bahay');
  expect(await coversFirstLetter(app, box)).toBe(true);
  const { width } = (await box.boundingBox())!;
  await pinchOut(app);
  await expect.poll(async () => (await box.boundingBox())?.width).toBeGreaterThan(width * 1.5);
  expect(await coversFirstLetter(app, box)).toBe(true);
});

test('a Japanese notice in a photo is read word by word and translated', async ({ app }) => {
  await app.open('/scan');
  await scanPhoto(app, NOTICE_LINES);
  await app.getButton('学校').click();
  await expect(getWordSheet(app, '学校')).toContainText(/paaralan|paaralán|eskuw/);
  await app.getButton('Translate all').click();
  await app.getButton(app.t('translate.consentConfirm')).click();
  await getBookmarkSwitch(app).waitFor();
  await expect(getTranslateInput(app)).toHaveValue(JAPANESE_NOTICE.join('\n'));
  await expect(app.getText(/Biyernes/).first()).toBeVisible();
});

test('an unknown word offers Translate', async ({ app }) => {
  await app.open('/scan');
  await scanPhoto(app, ['Bahay ni Brenford']);
  await app.getButton('Brenford').click();
  await expect(app.getText('Not found')).toBeVisible();
  await app.getButton('Translate word').click();
  await expect(getTranslateInput(app)).toHaveValue('Brenford');
});

test('a word from the camera opens in Word Detail', async ({ app }) => {
  await app.open('/scan');
  await app.getButton('Take photo').click();
  await waitForScan(app);
  await app.getButton('bahay').click();
  await app.getButton('Open word').click();
  await expect(app.page).toHaveURL(/\/word\//);
  await expect(app.page.getByRole('heading', { name: 'báhay' }).first()).toBeVisible();
});

test('without camera access, Scan links to Settings', async ({ app }) => {
  await app.open('/scan', { scenario: { camera: 'denied' } });
  await app.getButton('Open Settings').click();
  expect(await app.getEvents('open-settings')).toHaveLength(1);
});
