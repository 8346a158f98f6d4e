import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

interface OnlineConsentDialogProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before the text of a file or a scan goes to the server. */
export function OnlineConsentDialog(dialogProps: OnlineConsentDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      icon="cloud-upload"
      tone="amber"
      title={t('translate.consentTitle')}
      message={t('translate.consentMessage')}
      confirmLabel={t('translate.consentConfirm')}
    />
  );
}
