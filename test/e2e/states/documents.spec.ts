import { MAX_CHARACTER_COUNT, MAX_FILE_BYTES } from '@/lib/documents/limits';
import { createShiftJisNotice, JAPANESE_NOTICE } from '@/test/fixtures/documents';

import { getWordSheet, openFile, scanPhoto, waitForScan } from '../support/documents';
import { expect, test } from '../support/fixtures';

test('File Translate', async ({ app, capture, page }) => {
  // The third paragraph stays unanswered, which holds the screen in the middle of the file.
  await page.route('**/translate', (route) =>
    route.request().postData()?.includes(JAPANESE_NOTICE[2]!) ? undefined : route.continue(),
  );
  await app.open('/file');
  await capture('file-empty');
  await openFile(app, '遠足のお知らせ.txt', createShiftJisNotice());
  await capture('file-ready');
  await app.getButton(app.t('translate.action')).click();
  await capture('file-consent');
  await app.getButton(app.t('translate.consentConfirm')).click();
  await app.getText(new RegExp(app.t('file.position', { position: 3, count: 4 }))).waitFor();
  await capture('file-translating');
  await app.getButton(app.t('common.cancel')).click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.setScenario({ onlineTranslation: 'refused' });
  await app.getButton(app.t('file.continue')).click();
  await app.getButton(app.t('file.retryFailed', { count: 2 })).waitFor();
  await capture('file-failed');
  await app.setScenario({ onlineTranslation: 'working', connection: 'offline' });
  await app.getButton(app.t('file.retryFailed', { count: 2 })).click();
  await capture('file-offline');
  await app.setScenario({ connection: 'unmetered' });
  await app.getButton(app.t('common.retry')).click();
  await expect(app.getButton(app.t('share.saveText'))).toBeEnabled();
  await capture('file-translated');
});

test('File Translate refusals', async ({ app, capture }) => {
  const refusals = [
    ['cannot_open', 'payslip.docx', Buffer.from('PK')],
    ['no_text', 'blank.txt', Buffer.from(' ')],
    ['too_large', 'handbook.pdf', Buffer.alloc(MAX_FILE_BYTES + 1)],
    ['too_long', 'contract.txt', Buffer.alloc(MAX_CHARACTER_COUNT + 1, 'a')],
  ] as const;
  await app.open('/file');
  for (const [code, name, bytes] of refusals) {
    await openFile(app, name, bytes);
    await expect(app.getText(app.t(`file.errorTitle-${code}`))).toBeVisible();
    await capture(`file-${code}`);
  }
});

test('Scan', async ({ app, capture }) => {
  await app.open('/scan');
  await capture('scan-camera');
  await app.getButton(app.t('scan.takePhoto')).click();
  await waitForScan(app);
  await capture('scan-words');
  await app.getButton('Salamat').click();
  await capture('scan-tagalog-word');
  await app.getButton(app.t('scan.closeWord')).click();
  await app.getButton(app.t('scan.retake')).click();
  await scanPhoto(app, ['薬を飲みました。', 'Bahay ni Brenford']);
  await app.getButton('飲みました').click();
  await capture('scan-japanese-word');
  await app.getButton(app.t('scan.closeWord')).click();
  await app.getButton('Brenford').click();
  await expect(getWordSheet(app, 'Brenford')).toContainText(app.t('scan.notFound'));
  await capture('scan-not-found');
});

test('Scan problems', async ({ app, capture, page }) => {
  await app.open('/scan', { scenario: { cameraScene: 'blank' } });
  let releaseRecognizer = () => {};
  const release = new Promise<void>((resolve) => (releaseRecognizer = resolve));
  await page.context().route('**/tesseract/worker.min.js', (route) => release.then(() => route.continue()));
  await app.getButton(app.t('scan.takePhoto')).click();
  await app.getButton(app.t('common.cancel')).waitFor();
  await capture('scan-recognizing');
  releaseRecognizer();
  await waitForScan(app);
  await capture('scan-no-text');
  for (const camera of ['denied', 'unavailable'] as const) {
    await app.setScenario({ camera });
    await app.relaunch('/scan');
    await expect(app.getText(app.t(`scan.${camera}Title`))).toBeVisible();
    await capture(`scan-${camera}`);
  }
});

test('Phrasebook', async ({ app, capture }) => {
  await app.open('/phrasebook');
  await capture('phrasebook');
  await app.search('gamot');
  await capture('phrasebook-search');
  await app.search('xyz');
  await capture('phrasebook-no-match');
  await app.relaunch('/phrasebook/emergency');
  await capture('phrasebook-emergency');
  await app.relaunch('/phrasebook/city-office');
  await capture('phrasebook-say');
  await app.getRadio(app.t('phrasebook.hear')).click();
  await capture('phrasebook-hear');
});
