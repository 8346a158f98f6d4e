import type { ReactElement } from 'react';

import { NotFoundView } from '@/components/app/not-found-view';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <NotFoundView />
    </Screen>
  );
}
