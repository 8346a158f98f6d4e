import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { FuriganaText } from '@/components/ui/furigana-text';
import { IconButton } from '@/components/ui/icon-button';
import { SpeechToggleButton } from '@/components/ui/speech-toggle-button';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { openFullScreen } from '@/hooks/navigation';
import { useBookmark } from '@/hooks/use-bookmark';
import { useReadingAids, useSetting } from '@/hooks/use-settings';
import { convertToRomaji } from '@/lib/japanese/romaji';
import type { Language } from '@/lib/language';
import { createPhraseRecord, getSpokenLanguage, type Phrase } from '@/lib/phrasebook/phrase';

interface PhraseProps {
  phrase: Phrase;
  spokenLanguage: Language;
}

/** The meaning first, then the spoken phrase in larger type. */
function PhraseText({ phrase, spokenLanguage }: PhraseProps): ReactElement {
  const { showsJapaneseAids } = useReadingAids();
  if (spokenLanguage === 'tl') {
    return (
      <>
        <View className="pr-8">
          <FuriganaText
            text={phrase.ja}
            reading={showsJapaneseAids ? phrase.reading : null}
            variant="body"
            color="secondary"
          />
        </View>
        <Typography variant="heading" weight={500}>
          {phrase.tl}
        </Typography>
      </>
    );
  }
  return (
    <>
      <Typography color="secondary" className="pr-8">
        {phrase.tl}
      </Typography>
      <FuriganaText text={phrase.ja} reading={phrase.reading} variant="heading" weight={400} />
      <Typography variant="small" color="muted">
        {convertToRomaji(phrase.reading)}
      </Typography>
    </>
  );
}

function PhraseActions({ phrase, spokenLanguage }: PhraseProps): ReactElement {
  const { t } = useTranslation();
  const record = createPhraseRecord(phrase, spokenLanguage);
  const { isBookmarked, toggleBookmark } = useBookmark(record);
  const { text, sourceText } = record;
  const romaji = spokenLanguage === 'ja' ? convertToRomaji(phrase.reading) : undefined;
  return (
    <View className="flex-row items-center gap-2 px-4 pb-4">
      <Button
        isCompact
        icon="expand"
        label={t('phrasebook.showFullScreen')}
        onPress={() => openFullScreen({ text, sourceText, romaji, language: spokenLanguage })}
        className="flex-1"
      />
      <SpeechToggleButton
        text={text}
        language={spokenLanguage}
        label={t('common.speakText', { text })}
        variant="raised"
      />
      <IconButton
        variant="raised"
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        color={isBookmarked ? 'blue' : undefined}
        label={t('translate.bookmark')}
        isSelected={isBookmarked}
        onPress={toggleBookmark}
      />
    </View>
  );
}

interface PhraseCardProps {
  phrase: Phrase;
  /** For a search result: names the situation and the section. */
  showsSituation?: boolean;
  isExpanded: boolean;
  onPress(): void;
}

export function PhraseCard({ phrase, showsSituation, isExpanded, onPress }: PhraseCardProps): ReactElement {
  const { t } = useTranslation();
  const spokenLanguage = getSpokenLanguage(phrase, useSetting('studyLanguage'));
  return (
    <Card className={mergeClassNames('mb-2.5 p-0', isExpanded && 'border-blue')}>
      <Touchable feedback="fill" aria-expanded={isExpanded} onPress={onPress} className="gap-1 px-4 py-3.5">
        {showsSituation && (
          <Typography variant="micro" color="blue" className="pr-8">
            {`${t(`phrasebook.${phrase.situationId}`)} · ${t(`phrasebook.${phrase.section}`)}`}
          </Typography>
        )}
        <PhraseText phrase={phrase} spokenLanguage={spokenLanguage} />
      </Touchable>
      {isExpanded ? (
        <PhraseActions phrase={phrase} spokenLanguage={spokenLanguage} />
      ) : (
        <View className="absolute right-1 top-1">
          <SpeechToggleButton
            text={phrase[spokenLanguage]}
            language={spokenLanguage}
            label={t('common.speakText', { text: phrase[spokenLanguage] })}
            variant="plain"
          />
        </View>
      )}
    </Card>
  );
}
