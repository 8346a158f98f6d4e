import * as MailComposer from 'expo-mail-composer';

import { createMail } from './mail';

jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: jest.requireActual('expo-mail-composer').MailComposerStatus,
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));

const composer = jest.mocked(MailComposer);
const mail = createMail('feedback@example.com');
const DRAFT = { subject: '[Tulay] Problem', body: '<b>is not HTML</b>' };

beforeEach(() => {
  composer.isAvailableAsync.mockResolvedValue(true);
  composer.composeAsync.mockResolvedValue({ status: MailComposer.MailComposerStatus.SENT });
});

test('opens a plain-text draft to the feedback address', async () => {
  await mail.composeFeedback(DRAFT);
  expect(composer.composeAsync).toHaveBeenLastCalledWith({
    ...DRAFT,
    recipients: ['feedback@example.com'],
    isHtml: false,
  });
});

test.each([
  [MailComposer.MailComposerStatus.SENT, 'composed'],
  [MailComposer.MailComposerStatus.SAVED, 'composed'],
  [MailComposer.MailComposerStatus.CANCELLED, 'cancelled'],
])('maps the status %s to %s', async (status, expected) => {
  composer.composeAsync.mockResolvedValue({ status });
  expect(await mail.composeFeedback(DRAFT)).toBe(expected);
});

test('reports a phone without a mail app', async () => {
  composer.isAvailableAsync.mockResolvedValue(false);
  expect(await mail.composeFeedback(DRAFT)).toBe('unavailable');
});
