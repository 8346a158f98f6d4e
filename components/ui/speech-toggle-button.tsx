import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpeechToggle } from '@/hooks/use-speech';
import type { Language } from '@/lib/language';

import { IconButton, type IconButtonProps } from './icon-button';
import { getSpeakIcon } from './speak-button';

interface SpeechToggleButtonProps extends Pick<IconButtonProps, 'variant' | 'size' | 'isDisabled'> {
  text: string;
  language: Language;
  /** Read by screen readers while the text is not being spoken. */
  label: string;
}

/** Speaks a sentence or a longer text, and becomes Stop meanwhile. A word uses `SpeakButton`. */
export function SpeechToggleButton({
  text,
  language,
  label,
  ...buttonProps
}: SpeechToggleButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSpeaking, toggleSpeech } = useSpeechToggle(text, language);
  return (
    <IconButton
      {...buttonProps}
      icon={isSpeaking ? 'stop' : getSpeakIcon(buttonProps.variant)}
      label={isSpeaking ? t('speech.stop') : label}
      onPress={toggleSpeech}
    />
  );
}
