import { readFile } from 'node:fs/promises';

import {
  createLetterDocx,
  createNoticePdf,
  createShiftJisNotice,
  JAPANESE_NOTICE,
} from '@/test/fixtures/documents';
import { createPdf } from '@/scripts/sample-files/pdf-builder';

import type { AppDriver } from './support/app-driver';
import { openFile, translateFileOnline } from './support/documents';
import { expect, test } from './support/fixtures';
import { downloadPacks, getBookmarkSwitch } from './support/translate';

async function saveParagraphs(app: AppDriver): Promise<string[]> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton('Save as .txt').click(),
  ]);
  return (await readFile(await download.path(), 'utf8')).trim().split(/\n+/);
}

function matchEach(patterns: RegExp[]) {
  return patterns.map((pattern) => expect.stringMatching(pattern));
}

test(
  'check 6: a two-page .docx is translated and saved in order',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open('/file');
    await openFile(app, 'liham.docx', createLetterDocx());
    await translateFileOnline(app);
    expect(await saveParagraphs(app)).toEqual(matchEach([/おはよう/, /熱/, /病院/, /ありがとう/]));
  },
);

test('a Japanese notice in a PDF is translated with the packs, offline', async ({ app }) => {
  await app.open('/packs');
  await downloadPacks(app);
  await app.setScenario({ connection: 'offline' });
  await app.relaunch('/file');
  await openFile(app, 'お知らせ.pdf', createNoticePdf());
  await expect(app.getText(JAPANESE_NOTICE[1]!)).toBeVisible();
  await expect(app.getRadio('Japanese to Tagalog')).toBeChecked();
  await app.getButton('Translate').click();
  expect(await saveParagraphs(app)).toEqual(matchEach([/[a-z]/, /Biyernes/, /ulan/, /paaralan|eskuwela/]));
});

test('a file is not sent online when the user declines', async ({ app, page }) => {
  const translationRequests: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && translationRequests.push(request.url()));
  await app.open('/file');
  await openFile(app, 'NOTICE.TXT', createShiftJisNotice());
  await app.getButton('Translate').click();
  await app.getButton('Cancel').click();
  await expect(app.getText('Waiting')).toHaveCount(JAPANESE_NOTICE.length);
  expect(translationRequests.filter((url) => url.endsWith('/translate'))).toEqual([]);
});

test('paragraphs that failed are translated by a retry', async ({ app }) => {
  await app.open('/file', { scenario: { onlineTranslation: 'refused' } });
  await openFile(app, 'liham.txt', Buffer.from('Salamat.\nPaalam.'));
  await translateFileOnline(app);
  await expect(app.getText('Not translated')).toHaveCount(2);
  await app.setScenario({ onlineTranslation: 'working' });
  await app.getButton('Retry 2 paragraphs').click();
  expect(await saveParagraphs(app)).toHaveLength(2);
});

test('a long file scrolls while it translates, and can be cancelled', async ({ app, page }) => {
  const lines = Array.from({ length: 1500 }, (_, index) => `May ${index + 1} aklat sa bahay.`);
  await app.open('/file');
  await openFile(app, 'mahaba.txt', Buffer.from(lines.join('\n')));
  await translateFileOnline(app);
  await app.getText('online').hover();
  await page.mouse.wheel(0, 3000);
  await expect(app.getText(lines[0]!)).not.toBeInViewport();
  await page.mouse.wheel(0, -6000);
  await app.getButton('Cancel').click();
  await expect(app.getButton('Continue translating')).toBeVisible();
});

test('a bookmarked file is listed under its name', async ({ app }) => {
  await app.open('/file');
  await openFile(app, 'liham.docx', createLetterDocx());
  await translateFileOnline(app);
  await getBookmarkSwitch(app).click();
  await expect(getBookmarkSwitch(app)).toBeChecked();
  await app.relaunch('/my-words?segment=bookmarks');
  await expect(app.getText('liham.docx')).toBeVisible();
});

test('a PDF without text leads to Scan', async ({ app }) => {
  await app.open('/file');
  await openFile(app, 'scan.pdf', createPdf([]));
  await expect(app.getText('No text found; try Scan')).toBeVisible();
  await app.getButton('Scan').click();
  await expect(app.getButton('Take photo')).toBeVisible();
});
