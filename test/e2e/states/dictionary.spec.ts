import { test } from '../support/fixtures';
import { addWord, fillWordForm, openSearchResult } from '../support/words';

test('first run and the Dictionary', async ({ app, capture }) => {
  await app.open('/', { settings: { isFirstRunComplete: false } });
  await capture('first-run');
  await app.getButton(app.t('app.getStarted')).click();
  await capture('dictionary-empty');
  await app.getRadio(app.t('common.tl-ja')).click();
  await app.search('kumakain');
  await capture('search-inflected');
  await app.search('salamt');
  await capture('search-no-match');
  await app.search('tabemasu');
  await capture('search-reverse-matches');
  await app.search('いえ');
  await capture('search-direction-hint');
  await app.getButton(app.t('common.switch')).click();
  await capture('search-japanese');
});

test('Word Detail', async ({ app, capture, page }) => {
  await app.open();
  await openSearchResult(app, 'kumakain', 'kumáin');
  await capture('word-tagalog');
  await app.getButton(app.t('word.reportProblem')).scrollIntoViewIfNeeded();
  await capture('word-tagalog-scrolled');
  await app.getButton(app.t('speech.speedValue', { rate: 1 })).click();
  await capture('word-speed-sheet');
  await page.keyboard.press('Escape');
  await app.goBack();
  await app.getRadio(app.t('common.ja-tl')).click();
  await openSearchResult(app, 'tabemasu', '食べる');
  await capture('word-japanese');
  await app.goBack();
  await app.goBack();
  await capture('dictionary-recent');
});

test('Add Word', async ({ app, capture, page }) => {
  await app.open('/word/new?tl=kapehan');
  await app.getButton(app.t('word.save')).click();
  await capture('word-form-invalid');
  await app.getButton(new RegExp(`^${app.t('word.category')}:`)).click();
  await capture('word-form-category');
  await app.getRadio(app.t('word.noCategory')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await fillWordForm(app, 'bahay', '家');
  await app.getButton(app.t('common.close')).click();
  await capture('word-form-discard');
  await app.getButton(app.t('common.keepEditing')).click();
  await app.getButton(app.t('word.save')).click();
  await capture('word-form-duplicate');
  await app.getButton(app.t('word.saveAnyway')).click();
  await app.getButton(app.t('word.deleteWord')).waitFor();
  await capture('word-user');
  await app.getButton(app.t('word.deleteWord')).click();
  await capture('word-delete');
});

test('My Words', async ({ app, capture, page }) => {
  await app.open('/my-words');
  await capture('favourites-empty');
  await app.getRadio(app.t('myWords.history')).click();
  await capture('history-empty');
  await app.getRadio(app.t('myWords.words')).click();
  await capture('user-words-empty');
  await addWord(app, 'kapehan', 'カフェ');
  await page.getByRole('switch', { name: app.t('word.favourite') }).click();
  await app.goBack();
  await capture('user-words');
  await app.getRadio(app.t('myWords.favourites')).click();
  await capture('favourites');
  await app.getRadio(app.t('myWords.history')).click();
  await app.swipeLeft(app.getButton(/^kapehan/));
  await capture('history-swiped');
  await app.getButton(app.t('myWords.clearHistory')).click();
  await capture('history-clear');
});

test('an unknown link', async ({ app, capture }) => {
  await app.open('/no-such-page');
  await capture('not-found');
});

test('a database that cannot open', async ({ app, baseSettings, capture }) => {
  // The stored settings are unreadable, so the screen follows the phone's language.
  const { interfaceLanguage = 'en' } = baseSettings;
  const deviceLanguage = interfaceLanguage === 'tl' ? 'fil' : interfaceLanguage;
  await app.open('/', { scenario: { userDatabase: 'open-fails', deviceLanguage } });
  await capture('recovery');
});
