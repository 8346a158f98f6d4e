import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';

/** An empty My Words segment. Its default action opens the Dictionary. */
export function EmptyListView(props: ComponentProps<typeof StateView>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <StateView
        actions={[
          { label: t('dictionary.searchDictionary'), icon: 'search', onPress: () => router.navigate('/') },
        ]}
        {...props}
      />
    </ScreenScrollView>
  );
}
