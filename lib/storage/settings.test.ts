import { getDefaultSettings } from '@/lib/settings';
import { createTestUserDatabase } from '@/test/fakes/user-database';

import { readStoredSettings, writeSettings } from './settings';

it('returns only the settings that were written', async () => {
  const database = await createTestUserDatabase();
  await database.runTransaction((transaction) =>
    writeSettings(transaction, { speechRate: 0.75, theme: 'light' }),
  );
  expect(await readStoredSettings(database)).toEqual({ speechRate: 0.75, theme: 'light' });
});

it.each([
  ['ja', 'ja', 'tl'],
  ['fil', 'tl', 'ja'],
  ['vi', 'en', 'ja'],
])(
  'defaults a phone set to %s to the %s interface, learning %s',
  (languageCode, interfaceLanguage, studyLanguage) => {
    expect(getDefaultSettings(languageCode)).toMatchObject({ interfaceLanguage, studyLanguage });
  },
);
