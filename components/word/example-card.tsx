import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { FuriganaText } from '@/components/ui/furigana-text';
import { GroupLabel } from '@/components/ui/group-label';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { SpeakButton } from '@/components/ui/speak-button';
import { Typography } from '@/components/ui/typography';
import { useReadingAids } from '@/hooks/use-settings';
import type { Example } from '@/lib/dictionary/entry';
import { convertToRomaji } from '@/lib/japanese/romaji';
import type { Language } from '@/lib/language';

interface ExampleCardProps {
  example: Example;
  leadingLanguage: Language;
  /** The form of the headword that the Tagalog sentence uses. */
  highlightedForm?: string;
  /** For use inside a card, without the label. */
  isInset?: boolean;
}

export function ExampleCard({
  example,
  leadingLanguage,
  highlightedForm,
  isInset,
}: ExampleCardProps): ReactElement {
  const { t } = useTranslation();
  const { showsJapaneseAids } = useReadingAids();
  const spokenLanguage = showsJapaneseAids ? 'ja' : 'tl';
  const tagalog = <HighlightedText variant="reading" text={example.tl} query={highlightedForm} />;
  return (
    <>
      {!isInset && <GroupLabel label={t('word.example')} />}
      <Card
        className={mergeClassNames(
          'flex-row items-center gap-1 pr-2',
          isInset && 'rounded-option border-0 bg-inset',
        )}
      >
        <View className="flex-1 gap-1">
          {leadingLanguage === 'tl' && tagalog}
          <FuriganaText text={example.ja} reading={showsJapaneseAids ? example.reading : null} />
          {showsJapaneseAids && (
            <Typography variant="small" color="muted">
              {convertToRomaji(example.reading)}
            </Typography>
          )}
          {leadingLanguage === 'ja' && tagalog}
        </View>
        <SpeakButton text={example[spokenLanguage]} language={spokenLanguage} />
      </Card>
    </>
  );
}
