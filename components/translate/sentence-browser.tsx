import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FuriganaText } from '@/components/ui/furigana-text';
import { GroupLabel } from '@/components/ui/group-label';
import { IconButton } from '@/components/ui/icon-button';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { useReadingAids } from '@/hooks/use-settings';
import { getRomaji, type TranslationResult } from '@/lib/translation/result';

import { GlossChips } from './gloss-chips';

/** The readings and chips of a long result, one sentence at a time. */
export function SentenceBrowser({
  result: { sentences, direction },
}: {
  result: TranslationResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const { showsJapaneseAids } = useReadingAids();
  const [index, setIndex] = useState(0);
  const sentence = sentences[index];
  if (!sentence) return null;

  const [japaneseText, tagalogText] =
    direction === 'tl-ja' ? [sentence.text, sentence.source] : [sentence.source, sentence.text];
  return (
    <>
      <GroupLabel label={t('translate.sentenceBySentence')} />
      <Card className="gap-2 pt-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-2">
            <Typography variant="small" weight={600} color="secondary" aria-live="polite">
              {t('translate.sentencePosition', { position: index + 1, total: sentences.length })}
            </Typography>
            {sentence.isApproximate && (
              <Tag tone="amber" icon="alert-circle" label={t('translate.approximate')} />
            )}
          </View>
          <IconButton
            icon="chevron-back"
            variant="raised"
            label={t('translate.previousSentence')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="raised"
            label={t('translate.nextSentence')}
            isDisabled={index === sentences.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
        <FuriganaText text={japaneseText} reading={showsJapaneseAids ? sentence.reading : null} />
        {showsJapaneseAids && (
          <Typography variant="small" color="muted">
            {getRomaji([sentence])}
          </Typography>
        )}
        <Typography color="secondary">{tagalogText}</Typography>
      </Card>
      <GlossChips glosses={sentence.glosses} direction={direction} />
    </>
  );
}
