import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/lib/errors';
import type { Language } from '@/lib/language';
import type { SpeechRequest } from '@/lib/speech/speaker';

import { showToast } from './toast';
import { useAppData } from './use-app-data';

/** Stops the speech when the user leaves a screen, since a long text takes minutes. Mount it once. */
export function useSpeechStopOnNavigation(): void {
  const { speaker } = useAppData();
  const pathname = usePathname();
  // A speech engine that cannot stop is not speaking either.
  useEffect(() => () => void Promise.allSettled([speaker.stopSpeaking()]), [speaker, pathname]);
}

type SpeechOptions = Partial<Pick<SpeechRequest, 'rate' | 'signal'>>;

/**
 * Returns a function that speaks `text`, by default at the chosen rate, and resolves when it ends.
 * A failure becomes a toast, so the function never rejects.
 */
export function useSpeech(): (text: string, language: Language, options?: SpeechOptions) => Promise<void> {
  const { t } = useTranslation();
  const { speaker, settingsStore } = useAppData();
  return (text, language, { rate = settingsStore.getState().speechRate, signal } = {}) =>
    speaker
      .speakText({
        text,
        language,
        rate,
        signal,
        onSubstituteVoice: () => showToast({ kind: 'info', message: t('speech.substituteVoice') }),
      })
      .catch((error: unknown) => {
        const isVoiceMissing = getErrorCode(error, ['no_voice'], 'failed') === 'no_voice';
        showToast({
          kind: 'error',
          message: t(isVoiceMissing ? `speech.noVoice-${language}` : 'common.actionFailed'),
        });
      });
}

export interface SpeechToggle {
  isSpeaking: boolean;
  toggleSpeech(): void;
}

/** Starts and stops the speech of `text`. It also stops when `text` changes or the caller unmounts. */
export function useSpeechToggle(text: string, language: Language): SpeechToggle {
  const speakText = useSpeech();
  const [activeController, setActiveController] = useState<AbortController | null>(null);
  useEffect(() => () => activeController?.abort(), [activeController, text]);

  async function startSpeech(): Promise<void> {
    const controller = new AbortController();
    setActiveController(controller);
    await speakText(text, language, { signal: controller.signal });
    setActiveController((current) => (current === controller ? null : current));
  }

  return {
    isSpeaking: activeController !== null,
    toggleSpeech: () => (activeController ? setActiveController(null) : void startSpeech()),
  };
}
