import { test } from '../support/fixtures';
import {
  downloadPacks,
  getBookmarkSwitch,
  getPackCard,
  getTranslateInput,
  submitText,
  translateText,
} from '../support/translate';

const PARAGRAPH = 'Masakit ang ulo ko. May gamot po ba kayo?';
const LONG_TEXT = 'Pupunta ako sa ospital bukas. Kailangan ko ng gamot para sa anak ko.\n'.repeat(60);

test('Translate online', async ({ app, capture }) => {
  await app.open('/translate');
  await capture('translate-empty');
  await app.getButton(app.t('translate.dictate')).click();
  await capture('translate-listening');
  await app.getButton(app.t('translate.stopDictation')).click();
  await translateText(app, 'Bumili ako ng zorblak kahapon.');
  await capture('translate-approximate');
  await getTranslateInput(app).fill('明日は8時までに来てください。');
  await capture('translate-direction-hint');
  await app.getButton(app.t('common.switch')).click();
  await app.getButton(new RegExp(`^${app.t('translate.translateBack')}`)).click();
  await app.getText(app.t('translate.translateBackNote')).scrollIntoViewIfNeeded();
  await capture('translate-japanese');
});

test('Translate errors', async ({ app, capture }) => {
  await app.open('/translate', { scenario: { connection: 'offline', dictation: 'denied' } });
  await submitText(app, PARAGRAPH);
  await capture('translate-offline-error');
  await app.setScenario({ connection: 'unmetered', onlineTranslation: 'timeout' });
  await app.getButton(app.t('common.retry')).click();
  await capture('translate-timeout');
  await getTranslateInput(app).fill(LONG_TEXT + LONG_TEXT);
  await app.getButton(app.t('translate.dictate')).click();
  await capture('translate-too-long');
});

test('Language Packs', async ({ app, capture, page }) => {
  await app.open('/packs', { scenario: { connection: 'metered', packDownload: 'slow' } });
  await capture('packs-none');
  await app.getButton(app.t('packs.downloadBoth')).click();
  await capture('packs-mobile-data');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('packs.download'), exact: true })
    .click();
  await getPackCard(app, 'tl')
    .getByRole('button', { name: app.t('common.cancel') })
    .click();
  await capture('packs-downloading');
  await getPackCard(app, 'ja')
    .getByRole('button', { name: app.t('common.cancel') })
    .click();
  await app.setScenario({ connection: 'unmetered', packDownload: 'working' });
  await downloadPacks(app);
  await capture('packs-ready');
  await getPackCard(app, 'ja')
    .getByRole('button', { name: app.t('common.delete') })
    .click();
  await capture('packs-delete');
  await app.getButton(app.t('common.cancel')).click();
  await app.goBack();
  await app.openTab('translate');
  await translateText(app, PARAGRAPH);
  await capture('translate-offline-result');
});

test('Share, Full-screen View and Bookmarks', async ({ app, capture }) => {
  await app.open('/my-words?segment=bookmarks');
  await capture('bookmarks-empty');
  await app.getButton(app.t('bookmarks.emptyAction')).click();
  await translateText(app, PARAGRAPH);
  await app.getButton(app.t('translate.show')).click();
  await capture('full-screen');
  await app.getButton(app.t('common.close')).click();
  await app.getButton(app.t('common.share')).click();
  for (const format of ['text', 'image', 'pdf'] as const) {
    await app.getRadio(app.t(`share.${format}`)).click();
    await capture(`share-${format}`);
  }
  await app.getButton(app.t('common.close')).click();
  await getBookmarkSwitch(app).click();
  await app.openTab('myWords');
  await app.getRadio(app.t('myWords.bookmarks')).click();
  await capture('bookmarks');
  await app.getButton(/Masakit/).click();
  await capture('bookmark');
});

test('a long translation', async ({ app, capture }) => {
  await app.open('/translate');
  await translateText(app, LONG_TEXT);
  await app.getButton(app.t('translate.nextSentence')).click();
  await capture('translate-long');
  await app.getButton(app.t('common.speak')).click();
  await app.getButton(app.t('speech.stop')).waitFor();
  await capture('translate-speaking');
  await app.getButton(app.t('translate.show')).click();
  await capture('full-screen-long');
  await app.getButton(app.t('common.speak')).click();
  await app.getButton(app.t('speech.stop')).waitFor();
  await capture('full-screen-speaking');
  await app.getButton(app.t('common.close')).click();
  await app.getButton(app.t('common.share')).click();
  await app.getRadio(app.t('share.image')).click();
  await capture('share-image-too-long');
});
