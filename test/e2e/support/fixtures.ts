import { test as baseTest, expect } from '@playwright/test';

import type { Settings } from '@/lib/settings';

import { AppDriver } from './app-driver';
import { captureState } from './capture';

export interface VariantOptions {
  baseSettings: Partial<Settings>;
  textScale: number;
}

interface Fixtures {
  app: AppDriver;
  /** Saves build/screenshots/<project>/<name>.png and scans the screen for accessibility violations. */
  capture(name: string): Promise<void>;
}

export const test = baseTest.extend<VariantOptions & Fixtures>({
  baseSettings: [{}, { option: true }],
  textScale: [1, { option: true }],
  app: async ({ page, baseSettings }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    // Against `npm run dev`, a hot reload would restart the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provide(new AppDriver(page, baseSettings));
    expect(uncaughtErrors).toEqual([]);
  },
  capture: async ({ page, textScale }, provide, { project }) => {
    await provide((name) => captureState(page, `build/screenshots/${project.name}/${name}.png`, textScale));
  },
});

export { expect };
