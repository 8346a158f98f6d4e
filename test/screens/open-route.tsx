// Renders the routes with React Native's own components, which the browser preview replaces.
import { configure, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import type { Services } from '@/lib/services';
import type { Settings } from '@/lib/settings';
import { parseBackup } from '@/lib/storage/backup/format';
import { importBackup } from '@/lib/storage/backup/transfer';
import { writeSettings } from '@/lib/storage/settings';
import { prepareUserDatabase } from '@/lib/storage/user-database';
import { createTestServices } from '@/test/fakes/services';
import { BACKUP_V1_TEXT } from '@/test/fixtures/formats';

// Tests import these from here, so that the mocks below are registered before the library loads.
export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The library's mock lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

/** Babel compiles every route when the first one renders. */
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });

let closeDatabases: () => Promise<unknown>;
afterEach(() => closeDatabases());

interface RouteOptions {
  /** Imports a backup with every type of record. */
  hasRecords?: boolean;
  settings?: Partial<Settings>;
  /** Changes the fakes before the first render. */
  prepareServices?(services: Services): void;
}

export async function openRoute(
  initialUrl: string,
  { hasRecords, settings, prepareServices }: RouteOptions = {},
) {
  const testServices = await createTestServices();
  closeDatabases = testServices.closeDatabases;
  const userDatabase = await prepareUserDatabase(testServices.userDatabase);
  await userDatabase.runTransaction(async (transaction) => {
    if (hasRecords) await importBackup(transaction, parseBackup(BACKUP_V1_TEXT), new Date());
    await writeSettings(transaction, { isFirstRunComplete: true, interfaceLanguage: 'en', ...settings });
  });
  prepareServices?.(testServices.services);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={testServices.services}>{children}</AppProviders>
  );
  renderRouter('./app', { initialUrl, wrapper });
  return testServices.services;
}
