import { expect, test } from './support/fixtures';
import { addWord, fillWordForm, openSearchResult } from './support/words';

test('check 1: a fresh install finds bahay offline', { tag: '@acceptance' }, async ({ app }) => {
  await app.open('/', { settings: { isFirstRunComplete: false } });
  await app.setOffline(true);
  await app.getButton('Get started').click();
  await app.search('bahay');
  await expect(app.getButton(/^báhay.*家/).first()).toBeVisible();
});

test('check 2: いえ lists Tagalog results in JA→TL', { tag: '@acceptance' }, async ({ app }) => {
  await app.open();
  await app.setOffline(true);
  await app.getRadio('Japanese to Tagalog').click();
  await app.search('いえ');
  await expect(app.getButton(/^家.*báhay/).first()).toBeVisible();
});

test(
  'check 3: a user word is found, and leaves search and history when deleted',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open();
    await app.setOffline(true);
    await addWord(app, 'kapehan', 'カフェ');
    await app.goBack();
    await app.search('kapehan');
    await app.getButton(/^kapehan.*Mine.*カフェ/).click();
    await app.getButton('Delete word').click();
    await app.getButton('Delete').click();
    await expect(app.getText('Deleted “kapehan”')).toBeVisible();
    await expect(app.getButton(/^kapehan/)).toHaveCount(0);
    await app.openTab('myWords');
    await app.getRadio('History').click();
    await expect(app.getText('No lookups yet')).toBeVisible();
  },
);

test('the direction hint switches to JA→TL and keeps the query', async ({ app }) => {
  await app.open();
  await app.search('病院');
  await app.getButton('Switch').click();
  await expect(app.getButton(/^病院.*byōin.*ospitál/).first()).toBeVisible();
});

test('the search field never rewrites or limits text during composition', async ({ app, page }) => {
  await app.open('/', { settings: { lastDirection: 'ja-tl' } });
  for (const text of ['ｂ', 'びょ', 'びょういｎ']) {
    await app.search(text);
    await expect(page.getByRole('searchbox')).toHaveValue(text);
  }
  await expect(page.getByRole('searchbox')).not.toHaveAttribute('maxlength');
  await expect(app.getButton(/^病院/).first()).toBeVisible();
});

test('unusual queries end in No match', async ({ app }) => {
  await app.open();
  for (const query of ["'; DROP TABLE entries; --", '😀😀', 'x'.repeat(20_000), '%_%']) {
    await app.search(query);
    await expect(app.getText('No match')).toBeVisible();
    await app.getButton('Clear').click();
  }
});

test('favourites and history survive a restart', async ({ app, page }) => {
  await app.open();
  await openSearchResult(app, 'tubig', 'túbig');
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await expect(page.getByRole('switch', { name: 'Favourite' })).toBeChecked();
  await app.relaunch('/my-words');
  await expect(app.getButton(/^túbig/)).toBeVisible();
  await app.getRadio('History').click();
  await expect(app.getButton(/^túbig/)).toBeVisible();
});

test('Undo restores a word deleted by a swipe', async ({ app }) => {
  await app.open('/my-words?segment=words');
  await addWord(app, 'kapehan', 'カフェ');
  await app.goBack();
  await app.swipeLeft(app.getButton(/^kapehan/));
  await app.getButton('Delete').click();
  await expect(app.getText('No words of your own yet')).toBeVisible();
  await app.getButton('Undo').click();
  await expect(app.getButton(/^kapehan/)).toBeVisible();
});

test('an edit returns to Word Detail with the new text', async ({ app }) => {
  await app.open();
  await addWord(app, 'kapehan', 'カフェ');
  await app.getButton('Edit word').click();
  await fillWordForm(app, 'kapehan', '喫茶店');
  await app.getButton('Save word').click();
  await expect(app.getButton(/^喫茶店/)).toBeVisible();
});

test('closing a changed form asks first', async ({ app, page }) => {
  await app.open();
  await app.getButton('Add word').click();
  await fillWordForm(app, 'kapehan', '');
  await app.getButton('Close').click();
  await app.getButton('Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Tagalog' })).toHaveValue('kapehan');
});

test('a failed write shows a message and keeps the form', async ({ app, page }) => {
  await app.open('/word/new');
  await app.setScenario({ userDatabase: 'write-fails' });
  await fillWordForm(app, 'kapehan', 'カフェ');
  await app.getButton('Save word').click();
  await expect(app.getText(app.t('common.saveFailed'))).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Japanese' })).toHaveValue('カフェ');
});

test('the recovery screen opens the same records on a retry', async ({ app }) => {
  await app.open();
  await addWord(app, 'kapehan', 'カフェ');
  await app.setScenario({ userDatabase: 'open-fails' });
  await app.relaunch('/my-words?segment=words');
  await expect(app.getText(app.t('app.recoveryTitle'))).toBeVisible();
  await app.setScenario({ userDatabase: 'working' });
  await app.getButton('Try again').click();
  await expect(app.getButton(/^kapehan/)).toBeVisible();
});

test('a Japanese word is spoken by its reading at the chosen rate', async ({ app }) => {
  await app.open('/', { settings: { speechRate: 0.75 } });
  await openSearchResult(app, 'ospital', 'ospitál');
  await app.getButton('Speak びょういん').click();
  await expect
    .poll(() => app.getEvents('speech'))
    .toEqual([{ text: 'びょういん', voice: 'ja-JP', rate: 0.75 }]);
});

test('speaking with no voice says how to install one', async ({ app }) => {
  await app.open('/', { scenario: { voices: 'none' } });
  await openSearchResult(app, 'ospital', 'ospitál');
  await app.getButton('Speak ospital').click();
  await expect(app.getText(app.t('speech.noVoice-tl'))).toBeVisible();
});

test('Copy and Share carry the word and its meaning', async ({ app, page }) => {
  await app.open();
  await openSearchResult(app, 'ospital', 'ospitál');
  await app.getButton('Copy').click();
  await app.getButton('Share').click();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toContain('ospital\n病院（びょういん）');
  expect(await app.getEvents('share')).toEqual([copiedText]);
});

test('an unknown entry id shows the not-found screen', async ({ app }) => {
  await app.open('/word/no-such-id');
  await expect(app.getText(app.t('app.wordMissing'))).toBeVisible();
});

test('scrolling the results reaches all 50', async ({ app, page }) => {
  await app.open();
  await app.search('ma');
  await app.getText('Top 50 matches').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await app.getButton(/^Speak /).count()).toBe(50);
  }).toPass();
});

test('the Word of the Day changes when the app resumes on the next date', async ({ app, page }) => {
  await app.open();
  const speakButton = app.getButton(/^Speak /);
  const previousLabel = await speakButton.getAttribute('aria-label');
  await app.setScenario({ daysAhead: '1' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(speakButton).not.toHaveAccessibleName(previousLabel!);
});

test('on a tablet, a category shortcut on the Dictionary opens its words', async ({ app, page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await app.open();
  await app.getButton(/^Health & hospital/).click();
  await expect(page).toHaveURL('/categories/health');
});

test('a toast stays above an action bar that has wrapped', async ({ app, page }) => {
  // Too narrow for the four actions in one row.
  await page.setViewportSize({ width: 240, height: 640 });
  await app.open();
  await openSearchResult(app, 'bahay', 'báhay');
  await app.getButton('Copy').click();
  const actionBox = (await app.getButton('Copy').boundingBox())!;
  await expect(async () => {
    const toastBox = (await page.getByRole('status').boundingBox())!;
    expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(actionBox.y);
  }).toPass({ timeout: 5000 });
});
