import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpeech } from '@/hooks/use-speech';
import type { Language } from '@/lib/language';

import type { IconName } from './icon';
import { IconButton, type IconButtonProps } from './icon-button';

interface SpeakButtonProps extends Pick<IconButtonProps, 'variant' | 'size'> {
  /** For a Japanese word, its reading: engines misread kanji that have several. */
  text: string;
  language: Language;
}

export function getSpeakIcon(variant: IconButtonProps['variant']): IconName {
  return variant === 'plain' ? 'volume-medium-outline' : 'volume-high';
}

export const SpeakButton = memo(function SpeakButton({
  text,
  language,
  variant = 'plain',
  size,
}: SpeakButtonProps): ReactElement {
  const { t } = useTranslation();
  const speakText = useSpeech();
  return (
    <IconButton
      icon={getSpeakIcon(variant)}
      label={t('common.speakText', { text })}
      variant={variant}
      size={size}
      onPress={() => void speakText(text, language)}
    />
  );
});
