import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { GroupLabel } from '@/components/ui/group-label';
import { isLongResult, type TranslationRecord } from '@/lib/translation/result';
import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

import { BackTranslation } from './back-translation';
import { GlossChips } from './gloss-chips';
import { ResultCard } from './result-card';
import { SentenceBrowser } from './sentence-browser';

function WordByWord({ record }: { record: TranslationRecord }): ReactElement | null {
  const { t } = useTranslation();
  const glosses = record.sentences.flatMap((sentence) => sentence.glosses);
  if (glosses.length === 0) return null;
  return (
    <>
      <GroupLabel label={t('translate.wordByWord')} />
      <GlossChips glosses={glosses} direction={record.direction} />
    </>
  );
}

interface ResultViewProps {
  record: TranslationRecord;
  onCardLayout?: ViewProps['onLayout'];
}

/** A translation with its actions and checks, on the Translate tab and in a reopened bookmark. */
export function ResultView({ record, onCardLayout }: ResultViewProps): ReactElement {
  return (
    <>
      <View onLayout={onCardLayout}>
        <ResultCard record={record} />
      </View>
      {isLongResult(record) ? <SentenceBrowser result={record} /> : <WordByWord record={record} />}
      {record.text.length <= MAX_TEXT_LENGTH && <BackTranslation record={record} />}
    </>
  );
}
