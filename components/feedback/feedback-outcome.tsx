import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/state-view';
import { goBack } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-services';
import { useTextActions } from '@/hooks/use-text-actions';
import type { MailDraft } from '@/lib/services/mail';

interface FeedbackOutcomeProps {
  outcome: 'composed' | 'unavailable';
  draft: MailDraft;
  onEdit(): void;
  /** Called once the text has left the app, by Copy or Share. */
  onExport(): void;
}

export function FeedbackOutcome({ outcome, draft, onEdit, onExport }: FeedbackOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { mail } = useServices();
  const { copyText, shareText } = useTextActions();
  const editAction = { label: t('feedback.backToMessage'), variant: 'ghost', onPress: onEdit } as const;

  if (outcome === 'composed') {
    return (
      <StateView
        icon="heart"
        tone="pink"
        title={t('feedback.thanksTitle')}
        message={t('feedback.thanksMessage')}
        actions={[{ label: t('feedback.done'), onPress: goBack }, editAction]}
      />
    );
  }

  function exportDraft(sendText: (text: string) => void): void {
    sendText(`To: ${mail.feedbackAddress}\n${draft.subject}\n\n${draft.body}`);
    onExport();
  }
  return (
    <StateView
      icon="mail"
      tone="amber"
      title={t('feedback.noMailTitle')}
      message={t('feedback.noMailMessage', { address: mail.feedbackAddress })}
      actions={[
        { label: t('common.copy'), icon: 'copy-outline', onPress: () => exportDraft(copyText) },
        { label: t('common.share'), icon: 'share-social-outline', onPress: () => exportDraft(shareText) },
        editAction,
      ]}
    />
  );
}
