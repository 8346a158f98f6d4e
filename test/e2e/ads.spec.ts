import { readdirSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_V1_TEXT } from '@/test/fixtures/formats';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getAd, pickBackupFile } from './support/settings';
import { translateText } from './support/translate';

const { bookmarks, favourites, user_words: userWords } = JSON.parse(BACKUP_V1_TEXT).tables;

interface RouteCase {
  /** The file under app/, without its extension. */
  route: string;
  url: string;
  showsAd: boolean;
  reachState?(app: AppDriver): Promise<void>;
}

function showTranslation(app: AppDriver) {
  return translateText(app, 'ありがとうございます。');
}

function openFromTranslation(labelKey: 'translate.show' | 'common.share', url: string) {
  return async (app: AppDriver) => {
    await showTranslation(app);
    await app.getButton(app.t(labelKey)).click();
    await app.page.waitForURL(url);
  };
}

/** Routes that take no parameter and never show an ad. */
const PLAIN_ROUTES = [
  'feedback',
  'file',
  'packs',
  'progress',
  'scan',
  'word/new',
  'games/flashcards',
  'games/match',
  'games/quiz',
  'games/spelling',
  'settings/about',
  'settings/backup',
  'settings/language',
  'settings/licences',
];

const ROUTE_CASES: RouteCase[] = [
  { route: '(tabs)/index', url: '/', showsAd: true, reachState: (app) => app.search('いえ') },
  { route: '(tabs)/translate', url: '/translate', showsAd: true, reachState: showTranslation },
  ...['favourites', 'history', 'words', 'bookmarks'].map((segment) => ({
    route: '(tabs)/my-words',
    url: `/my-words?segment=${segment}`,
    showsAd: true,
  })),
  { route: 'bookmark/[id]', url: `/bookmark/${bookmarks[0].id}`, showsAd: true },
  { route: 'categories/index', url: '/categories', showsAd: true },
  { route: 'categories/[id]', url: '/categories/food', showsAd: true },
  { route: 'phrasebook/index', url: '/phrasebook', showsAd: true },

  { route: '(tabs)/index', url: '/', showsAd: false },
  { route: '(tabs)/translate', url: '/translate', showsAd: false },
  { route: '(tabs)/learn', url: '/learn', showsAd: false },
  { route: '(tabs)/more', url: '/more', showsAd: false },
  { route: '+not-found', url: '/no-such-page', showsAd: false },
  {
    route: 'full-screen',
    url: '/translate',
    showsAd: false,
    reachState: openFromTranslation('translate.show', '/full-screen'),
  },
  {
    route: 'share',
    url: '/translate',
    showsAd: false,
    reachState: openFromTranslation('common.share', '/share'),
  },
  { route: 'phrasebook/[id]', url: '/phrasebook/emergency', showsAd: false },
  { route: 'word/[id]', url: `/word/${favourites[0].entry_id}`, showsAd: false },
  { route: 'word/edit', url: `/word/edit?id=${userWords[0].id}`, showsAd: false },
  ...PLAIN_ROUTES.map((route) => ({ route, url: `/${route}`, showsAd: false })),
];

test('the ad cases cover every route', () => {
  const routes = readdirSync(path.resolve(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll(path.sep, '/').replace(/\.tsx$/, ''));
  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(routes));
});

test('ads appear on lists and results, and on no other route', async ({ app, page }) => {
  test.slow();
  await app.open('/settings/backup');
  await pickBackupFile(app, BACKUP_V1_TEXT);
  await app.getButton(app.t('backup.confirm')).click();
  await app.getText(app.t('backup.imported')).waitFor();

  for (const { route, url, showsAd, reachState } of ROUTE_CASES) {
    await test.step(`${route} at ${url}`, async () => {
      await app.relaunch(url);
      await reachState?.(app);
      await expect(page.getByRole('progressbar', { name: app.t('common.loading') })).toHaveCount(0);
      await expect.soft(getAd(app)).toHaveCount(showsAd ? 1 : 0);
    });
  }
});

test('a banner opens what it advertises', async ({ app, page }) => {
  await app.open('/categories');
  await getAd(app)
    .getByRole('link', { name: /Tulay without ads/ })
    .click();
  await expect(app.getButton('Restore purchase')).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCount(1);
});
