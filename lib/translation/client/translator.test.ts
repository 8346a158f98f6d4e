import type { Language } from '@/lib/language';
import { createTranslatorHarness } from '@/test/fixtures/translator-harness';

import { MAX_TEXT_LENGTH } from '../types';

async function launchWithPacks(languages: Language[]) {
  const { environment, launchApp } = await createTranslatorHarness();
  const translator = await launchApp();
  await Promise.all(languages.map((language) => translator.downloadPack(language)));
  return { environment, translator };
}

test.each([
  { languages: [], expected: { engine: 'online', text: 'from the server' } },
  { languages: ['tl'], expected: { engine: 'online', text: 'from the server' } },
  { languages: ['tl', 'ja'], expected: { engine: 'offline', text: 'from tl v1' } },
] as const)(
  'with the packs $languages and a connection, the engine is $expected.engine',
  async ({ languages, expected }) => {
    const { translator } = await launchWithPacks([...languages]);
    expect(await translator.translateText('Oo.', 'tl-ja')).toMatchObject(expected);
  },
);

test('the offline engine is that of the source language', async () => {
  const { translator } = await launchWithPacks(['tl', 'ja']);
  expect((await translator.translateText('はい。', 'ja-tl')).text).toBe('from ja v1');
});

test('with one pack and no connection, it rejects with offline', async () => {
  const { environment, translator } = await launchWithPacks(['tl']);
  environment.connectionType = 'offline';
  await expect(translator.translateText('Oo.', 'tl-ja')).rejects.toMatchObject({ code: 'offline' });
});

test('without consent, nothing is sent', async () => {
  const { environment, translator } = await launchWithPacks([]);
  await expect(translator.translateText('Oo.', 'tl-ja', { isOnlineAllowed: false })).rejects.toMatchObject({
    code: 'consent_required',
  });
  expect(environment.requestedUrls).toEqual([]);
});

test('the offline engine needs no consent', async () => {
  const { translator } = await launchWithPacks(['tl', 'ja']);
  expect((await translator.translateText('Oo.', 'tl-ja', { isOnlineAllowed: false })).engine).toBe('offline');
});

test('a text over the limit is rejected', async () => {
  const { translator } = await launchWithPacks([]);
  await expect(translator.translateText('a'.repeat(MAX_TEXT_LENGTH + 1), 'tl-ja')).rejects.toMatchObject({
    code: 'too_long',
  });
});

test('after a pack is deleted, the server translates', async () => {
  const { translator } = await launchWithPacks(['tl', 'ja']);
  await translator.deletePack('ja');
  expect((await translator.translateText('Oo.', 'tl-ja')).engine).toBe('online');
});
