import { BACKUP_V1_TEXT } from '@/test/fixtures/formats';

import { expect, test } from '../support/fixtures';
import { getAd, getMessageField, getReminderSwitch, pickBackupFile } from '../support/settings';

test('More and Remove ads', async ({ app, capture }) => {
  await app.open('/more', { settings: { reminderOn: true }, scenario: { purchaseOutcome: 'failed' } });
  await app.getButton('¥480').waitFor();
  await capture('more');
  await app.getButton(app.t('purchase.restore')).click();
  await capture('purchase-nothing-to-restore');
  await app.getButton('¥480').click();
  await capture('purchase-failed');
  await app.setScenario({ purchaseOutcome: 'pending' });
  await app.getButton('¥480').click();
  await capture('purchase-pending');
  await app.setScenario({ storePurchase: 'on-this-phone' });
  await capture('purchase-complete');
});

test('settings and About', async ({ app, capture }) => {
  await app.open('/more', { scenario: { notifications: 'denied' } });
  await getReminderSwitch(app).click();
  await app.getButton(app.t('common.openSettings')).waitFor();
  await getReminderSwitch(app).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(getReminderSwitch(app)).not.toBeChecked();
  await capture('reminder-denied');
  await app.getButton(new RegExp(`^${app.t('settings.languageAndTheme')}`)).click();
  await capture('settings-language');
  await app.goBack();
  await app.getButton(app.t('about.title')).click();
  await capture('about');
  await app.getButton(app.t('about.licences')).click();
  await capture('licences');
  await app.getButton(/^IPADIC/).click();
  await expect(app.getText(/Nara Institute of Science and Technology\. All Rights Reserved/)).toBeVisible();
  await capture('licence-text');
});

test('Feedback', async ({ app, capture }) => {
  await app.open('/feedback?word=検品', { scenario: { mailOutcome: 'unavailable' } });
  const continueButton = app.getButton(app.t('feedback.continue'));
  await continueButton.click();
  await capture('feedback-invalid');
  await getMessageField(app).fill('I hear this word at the factory every day, but I can’t find it.');
  await capture('feedback');
  await continueButton.click();
  await capture('feedback-no-mail-app');
  await app.setScenario({ mailOutcome: 'composed' });
  await app.getButton(app.t('feedback.backToMessage')).click();
  await continueButton.click();
  await capture('feedback-composed');
});

test('Backup', async ({ app, capture }) => {
  await app.open('/settings/backup');
  await pickBackupFile(app, BACKUP_V1_TEXT.slice(0, 500));
  await expect(app.getText(app.t('backup.damaged'))).toBeVisible();
  await capture('backup-refused');
  await pickBackupFile(app, BACKUP_V1_TEXT);
  await capture('backup-confirm');
  await app.getButton(app.t('backup.confirm')).click();
  await expect(app.getText('2')).toHaveCount(2);
  await capture('backup');
});

test('a banner below a list', async ({ app, capture }) => {
  await app.open();
  await app.search('bahay');
  await getAd(app).waitFor();
  await capture('ad-banner');
});
