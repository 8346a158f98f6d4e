import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createDictionary } from '@/lib/dictionary/dictionary';
import type { Dictionary } from '@/lib/dictionary/types';
import type { Services } from '@/lib/services';
import { getDefaultSettings, type Settings } from '@/lib/settings';
import { createSpeaker, type Speaker } from '@/lib/speech/speaker';
import { readStoredSettings } from '@/lib/storage/settings';
import { prepareUserDatabase, type UserDatabase } from '@/lib/storage/user-database';

import { useRequiredContext } from './use-required-context';

/** What the app opens once at launch, on top of Services. */
export interface AppData {
  dictionary: Dictionary;
  userDatabase: UserDatabase;
  settingsStore: StoreApi<Settings>;
  speaker: Speaker;
}

export const AppDataContext = createContext<AppData | null>(null);

export async function openAppData({ databases, device, speech }: Services): Promise<AppData> {
  const userDatabase = await prepareUserDatabase(await databases.openUserDatabase());
  const settings = {
    ...getDefaultSettings(device.getLanguageCode()),
    ...(await readStoredSettings(userDatabase)),
  };
  return {
    dictionary: createDictionary(await databases.openDictionaryDatabase()),
    userDatabase,
    settingsStore: createStore<Settings>(() => settings),
    speaker: createSpeaker(speech),
  };
}

export function useAppData(): AppData {
  return useRequiredContext(AppDataContext, 'AppDataContext');
}
