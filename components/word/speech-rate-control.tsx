import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { useSpeech } from '@/hooks/use-speech';
import type { Language } from '@/lib/language';
import { SPEECH_RATES } from '@/lib/settings';

const SEGMENTS = SPEECH_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

/** Sets the speech rate, and speaks `sampleText` at the new rate. */
export function SpeechRateControl({
  sampleText,
  language,
}: {
  sampleText: string;
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const speakText = useSpeech();
  return (
    <SegmentedControl
      isInset
      label={t('speech.speed')}
      segments={SEGMENTS}
      value={useSetting('speechRate')}
      onChange={(speechRate) => {
        updateSettings({ speechRate });
        void speakText(sampleText, language);
      }}
    />
  );
}
