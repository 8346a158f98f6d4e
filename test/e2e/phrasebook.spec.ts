import { expect, test } from './support/fixtures';
import { getBookmarkSwitch } from './support/translate';

test('an emergency number opens the dialler', async ({ app }) => {
  await app.open('/phrasebook');
  await app.getButton(/^Emergency/).click();
  await app.getButton(/^Call 119/).click();
  expect(await app.getEvents('open-dialer')).toEqual(['119']);
});

test('a phrase is found and shown full screen, offline and without packs', async ({ app }) => {
  await app.open('/phrasebook', { scenario: { connection: 'offline' } });
  await app.search('pakitawag ambulansiya');
  await app.getButton('Show full screen').click();
  await expect(app.page).toHaveURL(/full-screen/);
  await expect(app.getText(/救急車を/)).toBeVisible();
});

test('a bookmarked phrase is listed under Bookmarks', async ({ app }) => {
  await app.open('/phrasebook/shopping');
  await getBookmarkSwitch(app).click();
  await expect(getBookmarkSwitch(app)).toBeChecked();
  await app.relaunch('/my-words?segment=bookmarks');
  await expect(app.getText('Magkano po ito?')).toBeVisible();
});
