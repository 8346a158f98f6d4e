import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { ThemeScope } from '@/components/ui/theme-scope';
import { getErrorCode } from '@/lib/errors';

interface RecoveryScreenProps {
  error: unknown;
  isRetrying: boolean;
  onRetry(): void;
}

/** Shown when a database cannot open. It only retries: the user's file is never deleted or recreated. */
export function RecoveryScreen({ error, isRetrying, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeScope theme="dark">
      <StatusBar style="light" />
      <Screen>
        <ScreenScrollView>
          <StateView
            icon="shield-checkmark"
            tone="amber"
            title={t('app.recoveryTitle')}
            message={t(`app.${getErrorCode(error, ['newer_version'], 'open_failed')}`)}
            actions={[{ label: t('common.retry'), icon: 'refresh', isBusy: isRetrying, onPress: onRetry }]}
          />
        </ScreenScrollView>
      </Screen>
    </ThemeScope>
  );
}
