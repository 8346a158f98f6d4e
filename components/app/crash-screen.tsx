import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';

/** Replaces the app after an error thrown while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <StateView
          icon="alert-circle"
          tone="red"
          title={t('app.crashTitle')}
          message={t('common.loadFailedMessage')}
          actions={[{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }]}
        />
      </ScreenScrollView>
    </Screen>
  );
}
