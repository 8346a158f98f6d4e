import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-services';
import { createFeedbackDraft, feedbackSchema, type Feedback } from '@/lib/feedback';
import type { MailDraft } from '@/lib/services/mail';

import { MessageField, TypeField, WordField } from './feedback-fields';
import { FeedbackOutcome } from './feedback-outcome';

export function FeedbackForm({ initialValues }: { initialValues: Feedback }): ReactElement {
  const { t } = useTranslation();
  const { device, mail } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: initialValues,
  });
  const message = useWatch({ control, name: 'message' });
  /** The last message that reached the mail app, the clipboard or the share sheet. */
  const [exportedMessage, setExportedMessage] = useState('');
  const composing = useMutation({
    // A composer that fails to open leaves the same way out as a missing one.
    mutationFn: (draft: MailDraft) => mail.composeFeedback(draft).catch(() => 'unavailable' as const),
    onSuccess(outcome) {
      if (outcome === 'composed') setExportedMessage(message);
    },
  });

  function submitFeedback(feedback: Feedback): void {
    Keyboard.dismiss();
    composing.mutate(createFeedbackDraft(feedback, device.appVersion, device.systemVersion));
  }

  return (
    <>
      {composing.isSuccess && composing.data !== 'cancelled' ? (
        <ScreenScrollView>
          <FeedbackOutcome
            outcome={composing.data}
            draft={composing.variables}
            onEdit={composing.reset}
            onExport={() => setExportedMessage(message)}
          />
        </ScreenScrollView>
      ) : (
        <>
          <ScreenScrollView>
            <TypeField control={control} />
            <WordField control={control} />
            <MessageField control={control} />
            <NoticeBanner tone="blue" icon="mail-outline" message={t('feedback.explanation')} />
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label={t('feedback.continue')}
              icon="send"
              isBusy={composing.isPending}
              onPress={() => void handleSubmit(submitFeedback, () => device.playHaptic('error'))()}
            />
          </ScreenFooter>
        </>
      )}
      <DiscardGuard hasUnsavedChanges={message.trim() !== '' && message !== exportedMessage} />
    </>
  );
}
