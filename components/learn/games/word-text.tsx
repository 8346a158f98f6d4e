import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FuriganaText } from '@/components/ui/furigana-text';
import { Typography, type TypographyVariant } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import type { Entry } from '@/lib/dictionary/entry';
import { getKanaReading } from '@/lib/dictionary/sense-text';
import type { Language } from '@/lib/language';
import { getReadingAid, getWordText } from '@/lib/study/word-text';
import type { ColorToken } from '@/lib/theme';

interface WordTextProps {
  entry: Entry;
  language: Language;
  variant: TypographyVariant;
  color?: ColorToken;
  isCentered?: boolean;
  showsPartOfSpeech?: boolean;
}

/** One side of an entry. It has reading aids when `language` is the one being learnt. */
export function WordText({
  entry,
  language,
  variant,
  color = 'text',
  isCentered,
  showsPartOfSpeech,
}: WordTextProps): ReactElement {
  const { t } = useTranslation();
  const showsAids = useSetting('studyLanguage') === language;
  const aidColor = color === 'white' ? 'white' : 'muted';
  const details = [
    showsAids && getReadingAid(entry, language),
    showsPartOfSpeech && entry.pos && t(`grammar.${entry.pos}`),
  ].filter(Boolean);
  return (
    <View className={isCentered ? 'max-w-full items-center' : 'max-w-full'}>
      <FuriganaText
        text={getWordText(entry, language)}
        reading={showsAids && language === 'ja' ? getKanaReading(entry.senses[0]) : null}
        variant={variant}
        color={color}
        readingColor={aidColor}
        isCentered={isCentered}
      />
      {details.length > 0 && (
        <Typography
          variant={showsPartOfSpeech ? 'body' : 'small'}
          color={aidColor}
          className={isCentered ? 'text-center' : undefined}
        >
          {details.join(' · ')}
        </Typography>
      )}
    </View>
  );
}
