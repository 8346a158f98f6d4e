import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { InflectionNote } from '@/components/dictionary/inflection-note';
import { ListCard } from '@/components/ui/card';
import { FuriganaText } from '@/components/ui/furigana-text';
import { IconButton } from '@/components/ui/icon-button';
import { SpeakButton } from '@/components/ui/speak-button';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { FavouriteButton } from '@/components/word/favourite-button';
import { TranslationRow } from '@/components/word/japanese-word';
import { SenseList } from '@/components/word/sense-list';
import { useReadingAids } from '@/hooks/use-settings';
import { getKanaReading, getSpokenText } from '@/lib/dictionary/sense-text';
import type { SearchMatch } from '@/lib/dictionary/types';
import { findSense, getMatchReference } from '@/lib/dictionary/word-reference';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { getDirectionFrom, type Language } from '@/lib/language';
import type { ScannedWord } from '@/lib/scan/scanned-page';

function HeadingRow({ heading, children }: { heading: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="max-w-full grow flex-row flex-wrap items-end gap-x-2 gap-y-1">{heading}</View>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}

interface MatchedWordProps {
  match: SearchMatch;
  language: Language;
  closeButton: ReactElement;
}

function MatchedWord({ match, language, closeButton }: MatchedWordProps): ReactElement {
  const { showsJapaneseAids } = useReadingAids();
  const { entry, synonyms, derivation } = match;
  const reference = getMatchReference(match, getDirectionFrom(language));
  const sense = findSense(entry, reference.japaneseWord);
  const isJapanese = language === 'ja';
  const heading = isJapanese ? (
    <>
      <FuriganaText text={sense.ja} reading={getKanaReading(sense)} variant="title" />
      {showsJapaneseAids && (
        <Typography variant="small" color="muted" className="pb-1">
          {getSenseRomaji(sense)}
        </Typography>
      )}
    </>
  ) : (
    <Typography role="heading" variant="title" className="shrink">
      {entry.stressedTl}
    </Typography>
  );
  return (
    <>
      <HeadingRow heading={heading}>
        <FavouriteButton word={reference} variant="raised" />
        <SpeakButton
          text={isJapanese ? getSpokenText(sense) : entry.tl}
          language={language}
          variant="primary"
        />
        {closeButton}
      </HeadingRow>
      {isJapanese ? (
        <ListCard>
          {[entry, ...synonyms].map((translation, index) => (
            <TranslationRow key={translation.id} entry={translation} index={index} />
          ))}
        </ListCard>
      ) : (
        <SenseList entry={entry} />
      )}
      {derivation && derivation.steps.length > 0 && (
        <InflectionNote
          derivation={derivation}
          headword={isJapanese ? sense.ja : entry.tl}
          root={isJapanese ? null : entry.root}
        />
      )}
    </>
  );
}

/** Not modal, so that the next word can be tapped without closing it. */
export function WordSheet({ word, onClose }: { word: ScannedWord; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const closeButton = (
    <IconButton variant="raised" icon="chevron-down" label={t('scan.closeWord')} onPress={onClose} />
  );
  const unknownHeading = (
    <Typography role="heading" variant="title" className="shrink">
      {word.text}
    </Typography>
  );
  return (
    <View
      role="region"
      aria-label={word.text}
      aria-live="polite"
      className="shrink overflow-hidden rounded-t-hero border-t border-border bg-background"
    >
      <ScrollView key={word.text} contentContainerClassName="gap-3 px-5 pb-1 pt-5">
        {word.match ? (
          <MatchedWord match={word.match} language={word.language} closeButton={closeButton} />
        ) : (
          <>
            <HeadingRow heading={unknownHeading}>{closeButton}</HeadingRow>
            <View className="items-start gap-2">
              <Tag tone="amber" icon="help-circle" label={t('scan.notFound')} />
              <Typography color="muted">{t('scan.notFoundMessage')}</Typography>
            </View>
          </>
        )}
      </ScrollView>
    </View>
  );
}
