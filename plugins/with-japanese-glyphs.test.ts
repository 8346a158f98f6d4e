import { readTemplateFile } from '@/test/fixtures/expo-template';

import { addJapaneseLocale } from './with-japanese-glyphs';

const TEMPLATE_SOURCE = readTemplateFile('android/app/src/main/java/com/helloworld/MainApplication.kt');

test.each(['super.onCreate()', 'super.onConfigurationChanged(newConfig)'])(
  'appends Japanese right after %s',
  (call) => {
    expect(addJapaneseLocale(TEMPLATE_SOURCE)).toContain(`${call}\n    appendJapaneseLocale()\n`);
  },
);

test('declares the function after the class, and keeps the phone’s languages first', () => {
  expect(addJapaneseLocale(TEMPLATE_SOURCE)).toMatch(
    /^}\n[^}]*^private fun appendJapaneseLocale\(\).*setDefault.*locales \+ java\.util\.Locale\.JAPAN/ms,
  );
});

test('a second prebuild changes nothing', () => {
  const source = addJapaneseLocale(TEMPLATE_SOURCE);
  expect(addJapaneseLocale(source)).toBe(source);
});

test('fails when the template has no place for a call', () => {
  expect(() => addJapaneseLocale('class MainApplication')).toThrow('super.onCreate()');
});
