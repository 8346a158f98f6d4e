import { readFile } from 'node:fs/promises';

import { BACKUP_V1_TEXT } from '@/test/fixtures/formats';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getAd, getMessageField, getReminderSwitch, pickBackupFile } from './support/settings';
import { openSearchResult } from './support/words';

const NOON = new Date('2027-01-10T12:00:00+09:00');

async function getReminderSchedule(app: AppDriver) {
  const schedule = (await app.getEvents('reminder')).at(-1) as
    { title?: string; times: string[] } | undefined;
  return { title: schedule?.title, firstTime: schedule?.times[0] };
}

async function resumeApp(app: AppDriver) {
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function expectSearchAdCount(app: AppDriver, adCount: number) {
  await app.openTab('dictionary');
  await app.search('bahay');
  await expect(app.getButton(/^báhay/).first()).toBeVisible();
  await expect(getAd(app)).toHaveCount(adCount);
}

test(
  'check 12: a purchase removes the ads, and Restore does after a reinstall',
  { tag: '@acceptance' },
  async ({ app }) => {
    await app.open();
    await expectSearchAdCount(app, 1);
    await app.openTab('more');
    await app.getButton('¥480').click();
    await expect(app.getText('Ads removed')).toBeVisible();
    await expectSearchAdCount(app, 0);

    await app.reinstall();
    await app.setScenario({ storePurchase: 'before-reinstall' });
    await expectSearchAdCount(app, 1);
    await app.openTab('more');
    await app.getButton('Restore purchase').click();
    await expect(app.getText('Ads removed')).toBeVisible();
    await expectSearchAdCount(app, 0);
  },
);

test('settings apply at once and survive a restart', async ({ app }) => {
  await app.open('/more');
  await app.getRadio('0.75×').click();
  await expect.poll(() => app.getEvents('speech')).toMatchObject([{ voice: 'ja-JP', rate: 0.75 }]);
  await app.getRadio('20 words').click();
  await app.getButton(/^Language & theme/).click();
  await app.getRadio('日本語').click();
  await expect(app.getText('言語とテーマ')).toBeVisible();
  await app.getButton('戻る').click();
  await app.relaunch('/more');
  await expect(app.getRadio('0.75×')).toBeChecked();
  await expect(app.getRadio('20語')).toBeChecked();
});

test('the reminder follows its time, the goal and the interface language', async ({ app, page }) => {
  await page.clock.setSystemTime(NOON);
  await app.open('/more', { seedSql: "INSERT INTO daily_activity VALUES ('2027-01-10', 5, 0, 0);" });
  await getReminderSwitch(app).click();
  await app.getButton('Reminder time: 20:00').click();
  await page.getByLabel('Reminder time', { exact: true }).fill('18:30');
  await expect.poll(() => getReminderSchedule(app)).toMatchObject({ firstTime: '2027-01-10 18:30' });
  await app.getRadio('5 words').click();
  await expect.poll(() => getReminderSchedule(app)).toMatchObject({ firstTime: '2027-01-11 18:30' });
  await app.getButton(/^Language & theme/).click();
  await app.getRadio('日本語').click();
  await expect.poll(() => getReminderSchedule(app)).toMatchObject({ title: '今日の単語の時間です' });
});

test('the reminder switch follows the permission on resume', async ({ app }) => {
  await app.open('/more', { settings: { reminderOn: true } });
  await app.setScenario({ notifications: 'denied' });
  await resumeApp(app);
  await expect(app.getText('Notifications are off')).toBeVisible();
  await expect(getReminderSwitch(app)).not.toBeChecked();
  await app.setScenario({ notifications: 'granted' });
  await resumeApp(app);
  await expect(getReminderSwitch(app)).toBeChecked();
});

test('a shortcut opens its screen from a cold start, above the tabs', async ({ app, page }) => {
  await app.open('/', { scenario: { openFrom: 'quiz' } });
  await expect(page).toHaveURL(/\/games\/quiz$/);
  await app.getButton('Close').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('each shortcut and the reminder open their screen from a warm start', async ({ app, page }) => {
  await app.open('/settings/about');
  for (const [openFrom, path] of [
    ['translate', '/translate'],
    ['scan', '/scan'],
    ['reminder', '/learn'],
    ['quiz', '/games/quiz'],
  ] as const) {
    await app.setScenario({ openFrom });
    await expect(page).toHaveURL(path);
  }
  await app.setScenario({ openFrom: 'search' });
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Report a problem opens the mail app with the word, the message and the version', async ({ app }) => {
  await app.open();
  await openSearchResult(app, 'bahay', 'báhay');
  await app.getButton(app.t('word.reportProblem')).click();
  await getMessageField(app).fill('The example is wrong.');
  await app.getButton('Continue in mail').click();
  await app.getButton('Done').click();
  await expect(app.getButton(app.t('word.reportProblem'))).toBeVisible();
  expect(await app.getEvents('mail')).toEqual([
    {
      subject: '[Tulay] Problem: bahay',
      body: expect.stringMatching(/^The example is wrong\..*App: Tulay \d/s),
    },
  ]);
});

test('with no mail app, the feedback can be copied', async ({ app, page }) => {
  await app.open('/feedback', { scenario: { mailOutcome: 'unavailable' } });
  await getMessageField(app).fill('Please add 検品.');
  await app.getButton('Continue in mail').click();
  await app.getButton('Copy').click();
  await expect(app.getText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^To: .*Please add 検品\./s);
});

test('leaving Feedback asks before it discards the message', async ({ app }) => {
  await app.open('/feedback');
  await getMessageField(app).fill('Half a thought');
  await app.goBack();
  await app.getButton('Keep editing').click();
  await expect(getMessageField(app)).toHaveValue('Half a thought');
});

test('an imported backup appears at once, and exports unchanged', async ({ app, page }) => {
  await app.open('/settings/backup');
  await pickBackupFile(app, BACKUP_V1_TEXT);
  await app.getButton('Import').click();
  await expect(app.getText('Backup imported')).toBeVisible();
  const download = page.waitForEvent('download');
  await app.getButton('Save a backup').click();
  const exportedBackup = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exportedBackup).toEqual({ ...JSON.parse(BACKUP_V1_TEXT), exportedAt: expect.any(String) });
  await app.goBack();
  await app.openTab('myWords');
  await expect(app.getButton(/^báhay/)).toBeVisible();
});
