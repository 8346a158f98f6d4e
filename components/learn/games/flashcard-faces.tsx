import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn, FlipInEasyY, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { HeroPanel } from '@/components/ui/hero-panel';
import { Icon } from '@/components/ui/icon';
import { SpeakButton } from '@/components/ui/speak-button';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { ExampleCard } from '@/components/word/example-card';
import { FavouriteButton } from '@/components/word/favourite-button';
import { getHeadwordVariant } from '@/components/word/headword-variant';
import { useSetting } from '@/hooks/use-settings';
import { findExampleForm } from '@/lib/dictionary/word-details';
import type { Flashcard } from '@/lib/study/flashcards';
import { getMeaningLanguage, getPhoneticText, getWordText } from '@/lib/study/word-text';

import { InstructionLabel } from './prompt-card';
import { WordText } from './word-text';

const FLIP_ANIMATION = FlipInEasyY.duration(280);
const FADE_ANIMATION = FadeIn.duration(120).reduceMotion(ReduceMotion.Never);
/** The length up to which a word fits the card in the largest type. */
const LARGE_TYPE_LENGTHS = { tl: 8, ja: 4 };
const OTHER_SENSE_COUNT = 3;

function AnimatedFace({ isFlip, children }: { isFlip: boolean; children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      entering={isFlip && !isMotionReduced ? FLIP_ANIMATION : FADE_ANIMATION}
      style={{ flexGrow: 1 }}
    >
      {children}
    </Animated.View>
  );
}

export function FlashcardFront({
  card: { entry },
  onFlip,
}: {
  card: Flashcard;
  onFlip(): void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const text = getWordText(entry, language);
  return (
    <AnimatedFace isFlip={false}>
      {/* Screen readers use the Show answer button, so that the word and its speak button stay reachable. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onFlip()} className="grow">
        <HeroPanel className="grow justify-between gap-4">
          <InstructionLabel instruction={t('games.recallMeaning')} />
          <View className="items-center gap-6">
            <WordText
              entry={entry}
              language={language}
              variant={
                text.length <= LARGE_TYPE_LENGTHS[language] ? 'displayLarge' : getHeadwordVariant(text)
              }
              color="white"
              isCentered
              showsPartOfSpeech
            />
            <SpeakButton
              text={getPhoneticText(entry, language)}
              language={language}
              variant="onHero"
              size={56}
            />
          </View>
          <View className="flex-row items-center justify-center gap-2">
            <Icon name="sync" size={16} color="white" />
            <Typography variant="small" color="white" className="shrink">
              {t('games.tapToFlip')}
            </Typography>
          </View>
        </HeroPanel>
        <View className="mx-6 h-2.5 rounded-b-2xl bg-primary-deep" />
      </Pressable>
    </AnimatedFace>
  );
}

export function FlashcardBack({ card: { entry, state } }: { card: Flashcard }): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const meaningLanguage = getMeaningLanguage(language);
  const word = { entryId: entry.id, japaneseWord: language === 'ja' ? entry.senses[0].ja : null };
  const otherSenses = language === 'tl' ? entry.senses.slice(1, 1 + OTHER_SENSE_COUNT) : [];
  return (
    <AnimatedFace isFlip>
      <Card className="grow gap-3 rounded-hero pt-3">
        <View className="flex-row items-center justify-between">
          <Tag
            tone={state ? 'pink' : 'blue'}
            icon={state ? 'albums' : 'sparkles'}
            label={t(state ? 'games.reviewCard' : 'games.newCard')}
          />
          <FavouriteButton word={word} variant="plain" />
        </View>
        <View className="grow items-center justify-center gap-3 pb-2">
          <WordText
            entry={entry}
            language={language}
            variant="title"
            color="secondary"
            isCentered
            showsPartOfSpeech
          />
          <View className="h-0.5 w-10 rounded-full bg-outline" />
          <WordText
            entry={entry}
            language={meaningLanguage}
            variant={getHeadwordVariant(getWordText(entry, meaningLanguage))}
            isCentered
          />
          {otherSenses.length > 0 && (
            <Typography color="muted" className="-mt-2 text-center">
              {otherSenses.map(({ ja }) => ja).join('、')}
            </Typography>
          )}
          <SpeakButton
            text={getPhoneticText(entry, language)}
            language={language}
            variant="primary"
            size={56}
          />
        </View>
        {entry.example && (
          <ExampleCard
            example={entry.example}
            leadingLanguage={language}
            highlightedForm={findExampleForm(entry)}
            isInset
          />
        )}
      </Card>
      <View className="mx-6 h-2.5 rounded-b-2xl bg-raised" />
    </AnimatedFace>
  );
}
