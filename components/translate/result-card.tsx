import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/action-bar';
import { Card } from '@/components/ui/card';
import { FuriganaText } from '@/components/ui/furigana-text';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { openFullScreen, openShare } from '@/hooks/navigation';
import { useBookmark } from '@/hooks/use-bookmark';
import { useReadingAids } from '@/hooks/use-settings';
import { useSpeechToggle } from '@/hooks/use-speech';
import { useTextActions } from '@/hooks/use-text-actions';
import { getTargetLanguage } from '@/lib/language';
import { getRomaji, isApproximate, isLongResult, type TranslationRecord } from '@/lib/translation/result';

import { EngineTag } from './engine-tag';
import { ExpandableText } from './expandable-text';

interface ResultProps {
  record: TranslationRecord;
}

function useHasReadings(record: TranslationRecord): boolean {
  const { showsJapaneseAids } = useReadingAids();
  return (
    showsJapaneseAids && record.direction === 'tl-ja' && record.sentences.length > 0 && !isLongResult(record)
  );
}

function ResultText({ record }: ResultProps): ReactElement {
  const hasReadings = useHasReadings(record);
  if (isLongResult(record)) return <ExpandableText text={record.text} />;
  if (!hasReadings) {
    return (
      <Typography selectable variant="title" weight={500}>
        {record.text}
      </Typography>
    );
  }
  return (
    <View className="gap-1">
      {record.sentences.map(({ text, reading }, index) => (
        <FuriganaText key={index} text={text} reading={reading} variant="title" weight={500} />
      ))}
      <Typography variant="small" color="muted">
        {getRomaji(record.sentences)}
      </Typography>
    </View>
  );
}

function ResultActions({ record }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const { isBookmarked, toggleBookmark } = useBookmark(record);
  const { text, sourceText, sentences } = record;
  const language = getTargetLanguage(record.direction);
  const { isSpeaking, toggleSpeech } = useSpeechToggle(text, language);
  const romaji = useHasReadings(record) ? getRomaji(sentences) : undefined;
  return (
    <ActionBar
      actions={[
        {
          icon: isSpeaking ? 'stop' : 'volume-high',
          color: 'blue',
          label: t(isSpeaking ? 'speech.stop' : 'common.speak'),
          onPress: toggleSpeech,
        },
        { icon: 'copy-outline', label: t('common.copy'), onPress: () => copyText(text) },
        { icon: 'share-social-outline', label: t('common.share'), onPress: () => openShare(record) },
        {
          icon: isBookmarked ? 'bookmark' : 'bookmark-outline',
          color: isBookmarked ? 'blue' : undefined,
          label: t('translate.bookmark'),
          isSelected: isBookmarked,
          onPress: toggleBookmark,
        },
        {
          icon: 'expand-outline',
          label: t('translate.show'),
          onPress: () =>
            openFullScreen({
              text,
              language,
              sourceText,
              romaji,
              isMachineTranslation: record.origin !== 'phrase',
            }),
        },
      ]}
    />
  );
}

export function ResultCard({ record }: ResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="p-0">
      <View className="gap-2 p-4">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Typography role="heading" variant="label" color="muted" className="grow">
            {t(`common.${getTargetLanguage(record.direction)}`)}
          </Typography>
          {isApproximate(record) && (
            <Tag tone="amber" icon="alert-circle" label={t('translate.approximate')} />
          )}
          <EngineTag engine={record.engine} />
        </View>
        <ResultText record={record} />
        {isApproximate(record) && (
          <View className="mt-1 rounded-chip bg-amber-soft px-3 py-2.5">
            <Typography variant="small">{t('translate.approximateMessage')}</Typography>
          </View>
        )}
      </View>
      <ResultActions record={record} />
    </Card>
  );
}
