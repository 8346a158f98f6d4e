import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { FullScreenView } from '@/components/full-screen/full-screen-view';
import { usePresentationStore } from '@/hooks/presentation-store';

export default function FullScreenRoute(): ReactElement {
  const pair = usePresentationStore((presentation) => presentation.fullScreenPair);
  return pair ? <FullScreenView pair={pair} /> : <Redirect href="/translate" />;
}
