import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FuriganaText } from '@/components/ui/furigana-text';
import { HeroPanel } from '@/components/ui/hero-panel';
import { SpeakButton } from '@/components/ui/speak-button';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { ExampleCard } from '@/components/word/example-card';
import { FavouriteButton } from '@/components/word/favourite-button';
import { getHeadwordVariant } from '@/components/word/headword-variant';
import { openWord } from '@/hooks/navigation';
import { useAppData } from '@/hooks/use-app-data';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useReadingAids } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import type { Entry } from '@/lib/dictionary/entry';
import { getSpokenText } from '@/lib/dictionary/sense-text';
import { findExampleForm } from '@/lib/dictionary/word-details';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { getKatakanaGuide } from '@/lib/tagalog/pronunciation';

function WordOfDayContent({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { showsJapaneseAids, showsTagalogAids } = useReadingAids();
  const reference = { entryId: entry.id, japaneseWord: null };
  const [sense] = entry.senses;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start">
          <View className="max-w-full rounded-chip bg-primary-deep px-3 py-1.5">
            <Typography role="heading" variant="label" color="white">
              {t('dictionary.wordOfDay')}
            </Typography>
          </View>
        </View>
        <FavouriteButton word={reference} variant="onHeroSubtle" />
        <SpeakButton
          variant="onHero"
          {...(showsJapaneseAids
            ? { text: getSpokenText(sense), language: 'ja' }
            : { text: entry.tl, language: 'tl' })}
        />
      </View>
      <Touchable onPress={() => openWord(reference)} className="gap-1">
        <Typography variant={getHeadwordVariant(entry.tl)} color="white">
          {entry.stressedTl}
        </Typography>
        {showsTagalogAids && (
          <Typography variant="small" color="white">
            {getKatakanaGuide(entry.stressedTl, entry.labels)}
          </Typography>
        )}
        <View className="flex-row flex-wrap items-end gap-x-3">
          <FuriganaText
            text={sense.ja}
            reading={showsJapaneseAids ? sense.reading : null}
            variant="title"
            weight={400}
            color="white"
            readingColor="white"
          />
          {showsJapaneseAids && (
            <Typography color="white" className="shrink pb-0.5">
              {getSenseRomaji(sense)}
            </Typography>
          )}
        </View>
      </Touchable>
    </>
  );
}

export function WordOfDayCard(): ReactElement {
  const { dictionary } = useAppData();
  const today = useToday();
  const isTablet = useIsTablet();
  const { data: entry } = useQuery({
    queryKey: ['word-of-day', today],
    queryFn: () => dictionary.getWordOfDay(today),
  });
  return (
    <HeroPanel className="min-h-[176px] py-[18px] md:p-7">
      {entry && <WordOfDayContent entry={entry} />}
      {isTablet && entry?.example && (
        <View className="mt-4">
          <ExampleCard
            isInset
            example={entry.example}
            leadingLanguage="tl"
            highlightedForm={findExampleForm(entry)}
          />
        </View>
      )}
    </HeroPanel>
  );
}
