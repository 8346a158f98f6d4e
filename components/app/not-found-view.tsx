import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';

/** The content of a Screen whose link or id leads nowhere. */
export function NotFoundView({ subject = 'page' }: { subject?: 'page' | 'word' }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('app.notFoundTitle')} />
      <ScreenScrollView>
        <StateView
          icon="compass"
          tone="blue"
          title={t(`app.${subject}Missing`)}
          message={t('app.notFoundMessage')}
          actions={[
            { label: t('dictionary.searchDictionary'), icon: 'search', onPress: () => router.dismissTo('/') },
          ]}
        />
      </ScreenScrollView>
    </>
  );
}
