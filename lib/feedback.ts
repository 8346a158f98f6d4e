import { z } from 'zod';

import { MAX_WORD_LENGTH } from './dictionary/user-word';
import type { MailDraft } from './services/mail';

export const FEEDBACK_TYPES = ['missing-word', 'problem'] as const;
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_FIELD_LENGTHS = { word: MAX_WORD_LENGTH, message: 1000 };

// Issue messages are codes that the form maps to translated text.
export const feedbackSchema = z.object({
  type: z.enum(FEEDBACK_TYPES),
  word: z
    .string()
    // The word goes into the subject header, which has to stay one line.
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .trim()
    .max(MAX_FIELD_LENGTHS.word, 'tooLong'),
  message: z.string().trim().min(MIN_MESSAGE_LENGTH, 'tooShort').max(MAX_FIELD_LENGTHS.message, 'tooLong'),
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** In English whatever the interface language, so that the recipient can filter on them. */
const TYPE_LABELS: Record<Feedback['type'], string> = { 'missing-word': 'Missing word', problem: 'Problem' };

export function createFeedbackDraft(
  { type, word, message }: Feedback,
  appVersion: string,
  systemVersion: string,
): MailDraft {
  const details = [
    `Type: ${TYPE_LABELS[type]}`,
    ...(word ? [`Word: ${word}`] : []),
    `App: Tulay ${appVersion} (${systemVersion})`,
  ];
  return {
    subject: `[Tulay] ${TYPE_LABELS[type]}${word && `: ${word}`}`,
    body: `${message}\n\n${details.join('\n')}`,
  };
}
