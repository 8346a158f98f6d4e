import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Settings } from '@/lib/settings';
import { writeSettings } from '@/lib/storage/settings';

import { showToast } from './toast';
import { useAppData } from './use-app-data';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppData().settingsStore, (settings) => settings[key]);
}

/** Returns a function that applies `changes` at once and stores them; a failed write shows a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { settingsStore, userDatabase } = useAppData();
  return useCallback(
    (changes) => {
      settingsStore.setState(changes);
      userDatabase
        .runTransaction((transaction) => writeSettings(transaction, changes))
        .catch(() => showToast({ kind: 'error', message: t('common.saveFailed') }));
    },
    [settingsStore, userDatabase, t],
  );
}

export interface ReadingAids {
  /** Furigana and romaji, for learners of Japanese. */
  showsJapaneseAids: boolean;
  /** Katakana guides, for learners of Tagalog. */
  showsTagalogAids: boolean;
}

export function useReadingAids(): ReadingAids {
  const studyLanguage = useSetting('studyLanguage');
  return { showsJapaneseAids: studyLanguage === 'ja', showsTagalogAids: studyLanguage === 'tl' };
}
