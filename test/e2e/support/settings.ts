import type { AppDriver } from './app-driver';

export function getAd(app: AppDriver) {
  return app.page.getByRole('complementary', { name: app.t('purchase.advertisement') });
}

export function getReminderSwitch(app: AppDriver) {
  return app.page.getByRole('switch', { name: app.t('reminder.title') });
}

export function getMessageField(app: AppDriver) {
  return app.page.getByRole('textbox', { name: app.t('feedback.message') });
}

/** Picks a file that holds `fileText` on the Backup screen. */
export async function pickBackupFile(app: AppDriver, fileText: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(app.t('backup.import')).click();
  await (
    await chooser
  ).setFiles({ name: 'tulay-backup.json', mimeType: 'application/json', buffer: Buffer.from(fileText) });
}
