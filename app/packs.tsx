import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PacksView } from '@/components/packs/packs-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function PacksRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('packs.title')} />
      <PacksView />
    </Screen>
  );
}
