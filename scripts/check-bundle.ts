// `npm run check-bundle`: checks the native configuration and the release bundles, with no Android SDK or Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXAMPLE_ENVIRONMENT } from '@/plugins/build-environment';
import { LOCALES } from '@/plugins/locales';

import { resolveProjectPath } from './data/paths';
import { runCommand } from './run-command';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = resolveProjectPath('build/bundles');
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test)\/|^(?!.*node_modules).*\.test\.tsx?$/;

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** expo-dev-client adds it for debug builds, with a build phase that removes it from a release. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';

interface ModResults {
  android: {
    manifest: { manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] } };
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

function readExpoOutput(expoArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: resolveProjectPath(),
    env: { ...process.env, ...EXAMPLE_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** Lists what the installed packages declare in their own manifests, which Gradle merges into the app's. */
function listLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync(resolveProjectPath('package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => resolveProjectPath(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .flatMap((match) => match.slice(1));
}

function checkAndroidPermissions({ android }: ModResults): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`android: ${permissions.size} permissions, as expected`);
}

function checkIosPermissions({ ios }: ModResults): void {
  const usageTexts = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_USAGE_KEY,
  );
  assert.deepEqual(Object.fromEntries(usageTexts), LOCALES.en.ios);
  assert.deepEqual(ios.entitlements, {});
  console.log(`ios: ${usageTexts.length} permission texts and no entitlement, as expected`);
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // If the paths were not relative to the project, the pattern below could never match.
  assert.ok(
    sources.includes('/adapters/index.ts'),
    `The ${platform} source map does not list /adapters/index.ts`,
  );
  const leakedSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  assert.deepEqual(leakedSources, [], `The ${platform} bundle contains ${leakedSources.join(', ')}`);
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of bytecode from ${sources.length} modules, none from dev/ or test/`,
  );
}

runCommand(async () => {
  const { modResults } = JSON.parse(readExpoOutput(['config', '--type', 'introspect', '--json']))._internal;
  checkAndroidPermissions(modResults);
  checkIosPermissions(modResults);
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  readExpoOutput(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  PLATFORMS.forEach(checkBundle);
});
