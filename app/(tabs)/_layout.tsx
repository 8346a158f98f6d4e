import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { BottomTabBar } from '@/components/app/bottom-tab-bar';
import { FirstRunScreen } from '@/components/onboarding/first-run-screen';
import { useSetting } from '@/hooks/use-settings';

export default function TabLayout(): ReactElement {
  const isFirstRunComplete = useSetting('isFirstRunComplete');
  // Shown in place of the tabs instead of by a redirect, so that a link or shortcut keeps its destination.
  if (!isFirstRunComplete) return <FirstRunScreen />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />} />;
}
