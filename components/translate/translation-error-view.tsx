import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StateView } from '@/components/ui/state-view';
import { getErrorCode } from '@/lib/errors';

const APPEARANCES = {
  offline: { icon: 'cloud-offline', tone: 'amber' },
  unreachable: { icon: 'cloud-offline', tone: 'amber' },
  timeout: { icon: 'hourglass', tone: 'amber' },
  refused: { icon: 'hand-left', tone: 'amber' },
  failed: { icon: 'alert-circle', tone: 'red' },
} as const;

interface TranslationErrorViewProps {
  /** A rejection of `Translator.translateText`. */
  error: unknown;
  onRetry(): void;
}

export function TranslationErrorView({ error, onRetry }: TranslationErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const code = getErrorCode(error, ['offline', 'unreachable', 'timeout', 'refused'], 'failed');
  const retryAction: ButtonProps = { label: t('common.retry'), onPress: onRetry };
  const packsAction: ButtonProps = {
    label: t(code === 'failed' ? 'packs.title' : 'translate.downloadPacks'),
    icon: 'cloud-download-outline',
    onPress: () => router.push('/packs'),
  };
  return (
    <Card className="py-2">
      <StateView
        {...APPEARANCES[code]}
        isCompact
        title={t(`translate.errorTitle-${code}`)}
        message={t(`translate.errorMessage-${code}`)}
        actions={code === 'offline' ? [packsAction, retryAction] : [retryAction, packsAction]}
      />
    </Card>
  );
}
