import { defineConfig } from '@playwright/test';

import { EXPORTED_PREVIEW_URL } from '@/dev/addresses';

import { LAUNCH_OPTIONS } from './support/browser';
import type { VariantOptions } from './support/fixtures';

/** Set PREVIEW_URL to test a running `npm run dev` instead of the exported preview. */
const runningPreviewUrl = process.env.PREVIEW_URL;

function defineVariant(name: string, width: number, height: number, options: Partial<VariantOptions>) {
  return { name, testMatch: 'states/*.spec.ts', use: { viewport: { width, height }, ...options } };
}

export default defineConfig<VariantOptions>({
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? EXPORTED_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testIgnore: 'states/*' },
    defineVariant('states', 390, 844, {}),
    defineVariant('states-small-light-tl', 360, 640, {
      baseSettings: { theme: 'light', interfaceLanguage: 'tl' },
    }),
    defineVariant('states-tablet-light-ja', 768, 1024, {
      baseSettings: { theme: 'light', interfaceLanguage: 'ja', studyLanguage: 'tl' },
    }),
    defineVariant('states-large-text', 360, 780, { textScale: 2 }),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: 'npx tsx dev/serve.ts', cwd: '../..', url: EXPORTED_PREVIEW_URL, timeout: 300_000 },
});
