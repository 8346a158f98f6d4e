import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareView } from '@/components/share/share-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePresentationStore } from '@/hooks/presentation-store';

export default function ShareRoute(): ReactElement {
  const { t } = useTranslation();
  const record = usePresentationStore((presentation) => presentation.sharedRecord);
  if (!record) return <Redirect href="/translate" />;
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('common.share')} />
      <ShareView record={record} />
    </Screen>
  );
}
