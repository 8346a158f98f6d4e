import '@/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './app-providers';

const routeContext = require.context('../../app');

/** The whole app. The production and dev entry points differ only in the `services` that they pass. */
export function AppRoot(props: Omit<AppProvidersProps, 'children'>): ReactElement {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
