import type { Locator } from '@playwright/test';

import type { Language } from '@/lib/language';

import type { AppDriver } from './app-driver';

const INSTALL_TIMEOUT_MS = 90_000;

export function getTranslateInput(app: AppDriver): Locator {
  return app.page.getByRole('textbox', { name: app.t('translate.inputLabel') });
}

export function getBookmarkSwitch(app: AppDriver): Locator {
  return app.page.getByRole('switch', { name: app.t('translate.bookmark') });
}

export function getPackCard(app: AppDriver, language: Language): Locator {
  return app.page.getByRole('group', { name: app.t(`common.${language}`) });
}

export async function submitText(app: AppDriver, text: string) {
  await getTranslateInput(app).fill(text);
  await app.getButton(app.t('translate.action')).click();
}

/** Translates `text` on the Translate tab and waits for the result. */
export async function translateText(app: AppDriver, text: string) {
  await submitText(app, text);
  await getBookmarkSwitch(app).waitFor();
}

/** Downloads both packs from the local server, on the Language Packs screen. */
export async function downloadPacks(app: AppDriver) {
  await app.getButton(app.t('packs.downloadBoth')).click();
  await app.getText(app.t('packs.heroTitle-both')).waitFor({ timeout: INSTALL_TIMEOUT_MS });
}
