import { createFeedbackDraft, feedbackSchema, type Feedback } from './feedback';

const FEEDBACK: Feedback = { type: 'missing-word', word: '検品', message: 'I hear it at work.' };

test.each([
  ['9 characters', 'a'.repeat(9), 'tooShort'],
  ['10 characters', 'a'.repeat(10), undefined],
  ['1,000 characters', 'あ'.repeat(1000), undefined],
  ['1,001 characters', 'あ'.repeat(1001), 'tooLong'],
  ['only spaces', ' \u3000'.repeat(10), 'tooShort'],
])('validates a message of %s', (_name, message, expectedCode) => {
  expect(feedbackSchema.safeParse({ ...FEEDBACK, message }).error?.issues[0]?.message).toBe(expectedCode);
});

test('the draft holds the form and the app version', () => {
  expect(createFeedbackDraft(FEEDBACK, '1.2.0', 'android 35')).toEqual({
    subject: '[Tulay] Missing word: 検品',
    body: 'I hear it at work.\n\nType: Missing word\nWord: 検品\nApp: Tulay 1.2.0 (android 35)',
  });
});

test('the draft leaves out an empty word', () => {
  const draft = createFeedbackDraft({ ...FEEDBACK, type: 'problem', word: '' }, '1.2.0', 'ios 19');
  expect(draft.subject).toBe('[Tulay] Problem');
  expect(draft.body).not.toContain('Word:');
});

test('a line break in the word does not reach the subject', () => {
  const feedback = feedbackSchema.parse({ ...FEEDBACK, word: 'bahay\r\nkubo' });
  expect(createFeedbackDraft(feedback, '1.2.0', 'ios 19').subject).toBe('[Tulay] Missing word: bahay kubo');
});
