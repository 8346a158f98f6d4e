import { readFileSync } from 'node:fs';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import {
  downloadPacks,
  getBookmarkSwitch,
  getPackCard,
  getTranslateInput,
  submitText,
  translateText,
} from './support/translate';

const PARAGRAPH = 'Masakit ang ulo ko. May gamot po ba kayo?';
const TRANSLATION = '頭が痛いです。薬はありますか。';

async function copyResult(app: AppDriver) {
  await app.getButton('Copy').click();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

async function downloadWith(app: AppDriver, buttonName: string) {
  const download = app.page.waitForEvent('download');
  await app.getButton(buttonName).click();
  return readFileSync(await (await download).path());
}

test(
  'check 4: offline with no packs, Translate asks to download or connect',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open('/translate');
    await app.setOffline(true);
    await submitText(app, PARAGRAPH);
    await expect(app.getText('Download language packs or connect to translate')).toBeVisible();
    await expect(getTranslateInput(app)).toHaveValue(PARAGRAPH);
    await expect(app.getButton('gamot, 薬')).toBeVisible();
  },
);

test(
  'check 5: with both packs, a paragraph translates offline after a restart',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open('/translate');
    await app.getButton('Download packs').click();
    await downloadPacks(app);
    await app.relaunch('/translate');
    await app.setOffline(true);
    await translateText(app, PARAGRAPH);
    await expect(app.getText('offline')).toBeVisible();
    expect(await copyResult(app)).toBe(TRANSLATION);
    await app.getRadio('Japanese to Tagalog').click();
    await translateText(app, TRANSLATION);
    expect(await copyResult(app)).toMatch(/ulo.*gamot/);
  },
);

test(
  'check 7: a bookmark reopens with the same text, and full screen keeps the screen awake',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open('/translate');
    await translateText(app, PARAGRAPH);
    await getBookmarkSwitch(app).click();
    await expect(getBookmarkSwitch(app)).toBeChecked();
    await app.relaunch('/my-words');
    await app.setOffline(true);
    await app.getRadio('Bookmarks').click();
    await app.getButton(/Masakit ang ulo ko/).click();
    expect(await copyResult(app)).toBe(TRANSLATION);
    await app.getButton('Show').click();
    await expect.poll(() => app.getEvents('keep-awake')).toEqual([true]);
    await app.getButton('Close').click();
    await expect.poll(() => app.getEvents('keep-awake')).toEqual([true, false]);
  },
);

test('with no packs, the server translates and the result is tagged online', async ({ app }) => {
  await app.open('/translate');
  await translateText(app, PARAGRAPH);
  await expect(app.getText('online')).toBeVisible();
  expect(await copyResult(app)).toBe(TRANSLATION);
});

test('a refusal keeps the input and can be retried', async ({ app, page }) => {
  await app.open('/translate');
  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/translate', (route) => route.fulfill({ status: 500, headers }), { times: 1 });
  await submitText(app, PARAGRAPH);
  await expect(app.getText('The server couldn’t take this')).toBeVisible();
  await app.getButton('Try again').click();
  await expect(app.getText('online')).toBeVisible();
});

test('a chip opens its dictionary entry', async ({ app, page }) => {
  await app.open('/translate');
  await translateText(app, PARAGRAPH);
  await app.getButton(/^gamot, /).click();
  await expect(page.getByRole('heading', { name: 'gamót' })).toBeVisible();
});

test('Translate as sentence hands the search text to the Translate tab', async ({ app }) => {
  await app.open();
  await app.search('bumili ako ng tinapay kahapon');
  await app.getButton('Translate as sentence').click();
  await expect(getTranslateInput(app)).toHaveValue('bumili ako ng tinapay kahapon');
  await expect(app.getText('online')).toBeVisible();
});

test('dictation adds to the typed text', async ({ app }) => {
  await app.open('/translate');
  await getTranslateInput(app).fill('Magandang umaga.');
  await app.getButton('Speak the text').click();
  await app.getButton('Stop listening').click();
  await expect(getTranslateInput(app)).toHaveValue('Magandang umaga. Nasaan po ang istasyon?');
});

test('a refused microphone hides its button and says why', async ({ app }) => {
  await app.open('/translate', { scenario: { dictation: 'denied' } });
  await app.getButton('Speak the text').click();
  await expect(app.getText(/^The microphone is off/)).toBeVisible();
  await expect(app.getButton('Speak the text')).toBeHidden();
});

test('a download that the app was killed in is failed at the next launch, and can be retried', async ({
  app,
}) => {
  await app.open('/packs', { scenario: { packDownload: 'slow' } });
  const card = getPackCard(app, 'tl');
  await card.getByRole('button', { name: 'Download' }).click();
  await expect(card.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.relaunch('/packs');
  await expect(card).toContainText('The download stopped. Nothing was saved.');
  await app.setScenario({ packDownload: 'working' });
  await card.getByRole('button', { name: 'Try again' }).click();
  await expect(card).toContainText('Ready');
});

test('a translation is shared as text, a square image and a PDF, and saved as .txt', async ({ app }) => {
  await app.open('/translate');
  await translateText(app, PARAGRAPH);
  await app.getButton('Share').click();
  await app.getButton('Share text').click();
  expect(await app.getEvents('share')).toEqual([expect.stringContaining(`${PARAGRAPH}\n\n${TRANSLATION}`)]);
  expect(String(await downloadWith(app, 'Save as .txt'))).toBe(`${TRANSLATION}\n`);
  await app.getRadio('Image').click();
  const png = await downloadWith(app, 'Share image');
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(height).toBe(width);
  await app.getRadio('PDF').click();
  expect(String(await downloadWith(app, 'Share PDF'))).toContain(TRANSLATION);
});

test('a tap rotates Full-screen View, and closing returns to portrait', async ({ app }) => {
  await app.open('/translate');
  await translateText(app, PARAGRAPH);
  await app.getButton('Show').click();
  await app.getText(/^頭が痛いです。/).click();
  await app.getButton('Close').click();
  await expect.poll(() => app.getEvents('orientation')).toEqual(['landscape', 'portrait']);
});

test('Undo restores a bookmark that was swiped away', async ({ app }) => {
  await app.open('/translate');
  await translateText(app, PARAGRAPH);
  await getBookmarkSwitch(app).click();
  await app.openTab('myWords');
  await app.getRadio('Bookmarks').click();
  await app.swipeLeft(app.getButton(/Masakit/));
  await app.getButton('Delete').click();
  await expect(app.getText('No bookmarks yet')).toBeVisible();
  await app.getButton('Undo').click();
  await expect(app.getButton(/Masakit/)).toBeVisible();
});

test('Stop ends the speech of a long translation', async ({ app }) => {
  await app.open('/translate');
  await translateText(app, `${PARAGRAPH} `.repeat(20));
  await app.getButton('Speak').click();
  await app.getButton('Stop').click();
  await expect.poll(() => app.getEvents('speech-stopped')).toHaveLength(1);
  await expect(app.getButton('Speak')).toBeVisible();
});
