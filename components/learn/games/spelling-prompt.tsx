import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useSetting } from '@/hooks/use-settings';
import { useSpeech } from '@/hooks/use-speech';
import type { SpellingQuestion } from '@/lib/study/spelling';
import { getMeaningLanguage, getPhoneticText } from '@/lib/study/word-text';

import { PromptCard, PromptWord } from './prompt-card';

interface SpellingPromptProps {
  question: SpellingQuestion;
  isMeaningVisible: boolean;
  onShowMeaning(): void;
}

const SLOW_SPEECH_RATE = 0.5;

export function SpellingPrompt({
  question,
  isMeaningVisible,
  onShowMeaning,
}: SpellingPromptProps): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const isTablet = useIsTablet();
  const speakText = useSpeech();
  const { entry, prompt, hasVoice } = question;
  const playWord = (rate?: number): void =>
    void speakText(getPhoneticText(entry, language), language, { rate });
  const playPrompt = useEffectEvent(playWord);
  useEffect(() => {
    if (prompt === 'audio') playPrompt();
  }, [prompt]);

  // The labels leave out the word, which would give the answer to a screen reader's user.
  const controls = hasVoice && (
    <>
      <Touchable
        aria-label={t('games.playSlowly')}
        onPress={() => playWord(SLOW_SPEECH_RATE)}
        className="min-h-11 min-w-11 items-center justify-center rounded-full bg-primary-deep px-1"
      >
        <Typography variant="micro" weight={600} color="white">{`${SLOW_SPEECH_RATE}×`}</Typography>
      </Touchable>
      <IconButton
        icon="volume-high"
        label={t('games.playWord')}
        variant="onHero"
        size={isTablet ? 88 : 56}
        onPress={() => playWord()}
      />
    </>
  );
  return (
    <PromptCard
      instruction={t(isMeaningVisible ? `games.typeIn-${language}` : 'games.typeWhatYouHear')}
      controls={controls}
      className="md:grow"
    >
      {isMeaningVisible ? (
        <PromptWord entry={entry} language={getMeaningLanguage(language)} />
      ) : (
        <Touchable onPress={() => onShowMeaning()} className="min-h-11 flex-row items-center gap-2">
          <Icon name="eye-outline" color="white" />
          <Typography variant="small" weight={600} color="white" className="shrink">
            {t('games.showMeaning')}
          </Typography>
        </Touchable>
      )}
    </PromptCard>
  );
}
