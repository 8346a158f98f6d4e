import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OtherInputButtons } from '@/components/translate/other-inputs';
import { TranslateView } from '@/components/translate/translate-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function TranslateRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <ScreenHeader leading="none" title={t('tabs.translate')}>
        <OtherInputButtons />
      </ScreenHeader>
      <TranslateView />
    </Screen>
  );
}
