import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { PhoneIntegration } from '@/components/app/phone-integration';
import { usePalette } from '@/hooks/use-theme';

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';

/** A screen opened by a link has the tabs beneath it, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }} />
      <PhoneIntegration />
    </>
  );
}
