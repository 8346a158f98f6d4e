import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/lib/errors';
import type { Language } from '@/lib/language';

import { showToast } from './toast';
import { useAppData } from './use-app-data';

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
