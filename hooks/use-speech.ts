import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/lib/errors';
import type { Language } from '@/lib/language';

import { showToast } from './toast';
import { useAppData } from './use-app-data';

/** Stops the speech when the user leaves a screen, since a long text takes minutes. Mount it once. */
export function useSpeechStopOnNavigation(): void {
  const { speaker } = useAppData();
  const pathname = usePathname();
  // A speech engine that cannot stop is not speaking either.
  useEffect(() => () => void Promise.allSettled([speaker.stopSpeaking()]), [speaker, pathname]);
}

/** Returns a function that speaks `text` at `rate` or the chosen rate, and explains a missing voice in a toast. */
export function useSpeech(): (text: string, language: Language, rate?: number) => void {
  const { t } = useTranslation();
  const { speaker, settingsStore } = useAppData();
  return (text, language, rate = settingsStore.getState().speechRate) => {
    speaker
      .speakText({
        text,
        language,
        rate,
        onSubstituteVoice: () => showToast({ kind: 'info', message: t('speech.substituteVoice') }),
      })
      .catch((error: unknown) => {
        const isVoiceMissing = getErrorCode(error, ['no_voice'], 'failed') === 'no_voice';
        showToast({
          kind: 'error',
          message: t(isVoiceMissing ? `speech.noVoice-${language}` : 'common.actionFailed'),
        });
      });
  };
}
