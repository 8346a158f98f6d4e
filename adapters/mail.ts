import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { Mail } from '@/lib/services/mail';

export function createMail(feedbackAddress: string): Mail {
  return {
    feedbackAddress,
    async composeFeedback({ subject, body }) {
      if (!(await isAvailableAsync())) return 'unavailable';
      const { status } = await composeAsync({ recipients: [feedbackAddress], subject, body, isHtml: false });
      return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'composed';
    },
  };
}
