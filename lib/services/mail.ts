export interface MailDraft {
  subject: string;
  body: string;
}

export interface Mail {
  feedbackAddress: string;
  /** Opens the mail app with `draft`. `composed` does not mean sent, because Android does not report that. */
  composeFeedback(draft: MailDraft): Promise<'composed' | 'cancelled' | 'unavailable'>;
}
