import { applyPatterns, compilePattern, type SlotTranslator } from './patterns';

const DATES: Record<string, string> = { Lunes: '月曜日', 'Marso 3': '3月3日' };
const translateDate: SlotTranslator = (_type, text) =>
  DATES[text] ? { text: DATES[text], reading: text } : null;
const CLOSED = compilePattern(
  'Sarado mula {date} hanggang {date2}.',
  'tl',
  '{date}から{date2}まで休みです。',
  '{date} {date2}',
);

it('fills each slot by name', () => {
  expect(applyPatterns([CLOSED], 'SARADO po mula Lunes, hanggang Marso 3', 'tl', translateDate)).toEqual({
    text: '月曜日から3月3日まで休みです。',
    reading: 'Lunes Marso 3',
  });
});

it.each([
  ['a slot does not translate', 'Sarado mula dito hanggang doon.'],
  ['words precede the pattern', 'Hindi sarado mula Lunes hanggang Marso 3.'],
  ['the sentence asks what the pattern states', 'Sarado mula Lunes hanggang Marso 3?'],
])('does not apply when %s', (_name, sentence) => {
  expect(applyPatterns([CLOSED], sentence, 'tl', translateDate)).toBeNull();
});

it('capitalises a Tagalog sentence that starts with a slot', () => {
  const pattern = compilePattern('{date}は休みです。', 'ja', '{date} ay sarado.', '{date} は やすみ です。');
  expect(
    applyPatterns([pattern], '明日は休みです。', 'ja', () => ({ text: 'bukas', reading: 'あした' }))?.text,
  ).toBe('Bukas ay sarado.');
});
