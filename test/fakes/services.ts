import { openNodeDatabase, openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import type { Services } from '@/lib/services';
import { buildDictionaryDatabase } from '@/scripts/data/dictionary-database';

import { fakeAds } from './ads';
import { createFakeBilling } from './billing';
import { createFakeReminders } from './reminders';
import { createFakeSpeech } from './speech';
import { createFakeTranslator } from './translator';

const doNothing = async () => undefined;
const subscribeToNothing = () => () => undefined;

/** The real dictionary and an in-memory user.db, with fakes for everything that needs a phone. */
export async function createTestServices() {
  const dictionaryDatabase = openNodeDatabaseCopy(await buildDictionaryDatabase());
  const userDatabase = openNodeDatabase();
  const services: Services = {
    ads: fakeAds,
    billing: createFakeBilling(),
    camera: { Preview: () => null, hasPermission: async () => true, requestPermission: async () => true },
    clock: { getNow: () => new Date(2027, 0, 10, 12) },
    databases: {
      openDictionaryDatabase: async () => dictionaryDatabase,
      openUserDatabase: async () => userDatabase,
    },
    device: { getLanguageCode: () => 'en', playHaptic: doNothing, openAppSettings: doNothing },
    dictation: {
      isPermissionDenied: async () => false,
      recognizeSpeech: doNothing,
      stopListening: doNothing,
    },
    display: { setKeepAwake: doNothing, lockOrientation: doNothing },
    files: { pickFile: async () => null, saveTextFile: async () => 'saved' },
    mail: { feedbackAddress: 'feedback@example.com', composeFeedback: async () => 'composed' },
    network: { getConnectionType: async () => 'unmetered', subscribeToChanges: subscribeToNothing },
    photoPicker: { pickPhoto: async () => null },
    reminders: createFakeReminders(),
    sharing: { copyText: doNothing, readClipboardText: async () => '', shareText: doNothing },
    shortcuts: { setShortcuts: doNothing, subscribeToSelections: subscribeToNothing },
    speech: createFakeSpeech(),
    textRecognizer: { recognizeText: async () => [] },
    TimePicker: () => null,
    translationExport: { shareImage: doNothing, sharePdf: doNothing },
    translator: createFakeTranslator(),
  };
  return {
    services,
    userDatabase,
    closeDatabases: () => Promise.all([dictionaryDatabase.close(), userDatabase.close()]),
  };
}
