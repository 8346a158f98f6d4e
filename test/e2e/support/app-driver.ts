import type { Locator, Page } from '@playwright/test';

import type {} from '@/dev/controls';
import type { Scenario } from '@/dev/scenario';
import { SCENARIO_STORAGE_KEY, SEED_STORAGE_KEY } from '@/dev/storage-keys';
import { createI18n } from '@/lib/i18n';
import type { Settings } from '@/lib/settings';

export interface OpenOptions {
  /** Stored before launch. The first-run screen is skipped unless `isFirstRunComplete` is false. */
  settings?: Partial<Settings>;
  scenario?: Partial<Scenario>;
  /** Run on user.db before launch. */
  seedSql?: string;
}

const SWIPE_DISTANCE = 140;

function createSettingsSql(settings: Partial<Settings>): string {
  return Object.entries(settings)
    .map(([key, value]) => `INSERT OR REPLACE INTO settings VALUES ('${key}', '${JSON.stringify(value)}');`)
    .join('\n');
}

/** Operates the preview as a user would. Each test has its own browser profile, so it starts as a fresh install. */
export class AppDriver {
  /** Interface text in the language under test. */
  readonly t;

  constructor(
    readonly page: Page,
    private readonly baseSettings: Partial<Settings> = {},
  ) {
    this.t = createI18n(baseSettings.interfaceLanguage ?? 'en').t;
  }

  async open(path = '/', { settings, scenario = {}, seedSql = '' }: OpenOptions = {}) {
    const storage = {
      [SCENARIO_STORAGE_KEY]: JSON.stringify({ state: scenario, version: 0 }),
      [SEED_STORAGE_KEY]:
        createSettingsSql({ isFirstRunComplete: true, ...this.baseSettings, ...settings }) + seedSql,
    };
    await this.page.addInitScript((items) => {
      if (location.href === 'about:blank') return;
      const isFirstLaunch = Object.keys(items).every((key) => localStorage.getItem(key) === null);
      if (isFirstLaunch) Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
    }, storage);
    await this.relaunch(path);
  }

  /** Restarts the app at `path`, keeping what it has stored. */
  async relaunch(path = '/') {
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor({ timeout: 60_000 });
  }

  /** Deletes everything that the app has stored, then launches it with the options of `open`. */
  async reinstall() {
    const { origin } = new URL(this.page.url());
    await this.page.goto('about:blank');
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await this.relaunch();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async setScenario(changes: Partial<Scenario>) {
    await this.page.evaluate((scenario) => window.previewControls.setScenario(scenario), changes);
  }

  /** Returns the details of the events of `type` that the stand-ins have recorded. */
  async getEvents(type: string) {
    const events = await this.page.evaluate(() => window.previewControls.getEvents());
    return events.filter((event) => event.type === type).map((event) => event.detail);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Visible text only: the screens beneath the current one stay in the page. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openTab(tab: 'dictionary' | 'translate' | 'learn' | 'myWords' | 'more') {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click();
  }

  async goBack() {
    await this.getButton(this.t('common.back')).click();
  }

  async search(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async swipeLeft(row: Locator) {
    const box = (await row.boundingBox())!;
    const [x, y] = [box.x + box.width - 30, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x - SWIPE_DISTANCE, y, { steps: 10 });
    await this.page.mouse.up();
  }
}
