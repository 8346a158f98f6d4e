import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceList } from '@/components/settings/licence-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function LicencesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.licences')} />
      <LicenceList />
    </Screen>
  );
}
