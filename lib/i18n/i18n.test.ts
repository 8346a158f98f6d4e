import { createI18n } from '.';
import type { Message } from './message';
import { STRINGS } from './strings';

function listPlaceholders(text: Message['en']) {
  const template = typeof text === 'string' ? text : text.other;
  return [...new Set([...template.matchAll(/\{\{(\w+)/g)].map((match) => match[1]))].sort().join();
}

it('uses the same placeholders in every language', () => {
  const mismatchedKeys = Object.entries(STRINGS).flatMap(([area, messages]) =>
    Object.entries<Message>(messages)
      .filter(([, message]) => new Set(Object.values(message).map(listPlaceholders)).size > 1)
      .map(([key]) => `${area}.${key}`),
  );
  expect(mismatchedKeys).toEqual([]);
});

it.each([
  ['en', 1, '1 match'],
  ['en', 2, '2 matches'],
  ['tl', 2, '2 resulta'],
  ['ja', 2, '2件'],
] as const)('counts in %s: %d', (language, count, expectedText) => {
  expect(createI18n(language).t('dictionary.matchCount', { count })).toBe(expectedText);
});

it("keeps a user's text as text", () => {
  const word = '$t(common.delete) {{word}} <b>';
  expect(createI18n('en').t('word.deleted', { word })).toBe(`Deleted “${word}”`);
});
