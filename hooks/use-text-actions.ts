import { useTranslation } from 'react-i18next';

import { showToast } from './toast';
import { useServices } from './use-services';

export interface TextActions {
  copyText(text: string): void;
  shareText(text: string): void;
}

export function useTextActions(): TextActions {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const reportFailure = (): void => showToast({ kind: 'error', message: t('common.actionFailed') });
  return {
    copyText: (text) =>
      void sharing
        .copyText(text)
        .then(() => showToast({ kind: 'success', message: t('common.copied') }), reportFailure),
    shareText: (text) => void sharing.shareText(text).catch(reportFailure),
  };
}
