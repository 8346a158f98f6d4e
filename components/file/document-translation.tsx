import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OnlineConsentDialog } from '@/components/translate/online-consent-dialog';
import { TranslationErrorView } from '@/components/translate/translation-error-view';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { DirectionToggle } from '@/components/ui/direction-toggle';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFooter } from '@/components/ui/screen';
import { useFileTranslation, type FileTranslation } from '@/hooks/use-file-translation';
import {
  countParagraphs,
  createFileRecord,
  getEngine,
  listResults,
  type Paragraph,
} from '@/lib/documents/translate-paragraphs';
import type { PickedFile } from '@/lib/services/files';

import { FileActions } from './file-actions';
import { FileCard } from './file-card';
import { ColumnHeadings, ParagraphPair } from './paragraph-pair';

interface DocumentTranslationProps {
  file: PickedFile;
  texts: readonly string[];
  onPickAnother(): void;
}

function describeProgress({ paragraphs, job }: FileTranslation, t: TFunction): string {
  const count = paragraphs.length;
  const translatedCount = countParagraphs(paragraphs, 'translated');
  if (job.status === 'running') {
    return t('file.position', { count, position: Math.min(count, translatedCount + 1) });
  }
  return translatedCount === 0
    ? t('file.paragraphCount', { count })
    : t('file.translatedCount', { count, translatedCount });
}

function getStartLabel(paragraphs: readonly Paragraph[], t: TFunction): string {
  const waitingCount = countParagraphs(paragraphs, 'waiting');
  if (waitingCount === paragraphs.length) return t('translate.action');
  return waitingCount > 0
    ? t('file.continue')
    : t('file.retryFailed', { count: countParagraphs(paragraphs, 'failed') });
}

export function DocumentTranslation({ file, texts, onPickAnother }: DocumentTranslationProps): ReactElement {
  const { t } = useTranslation();
  const translation = useFileTranslation(texts);
  const { paragraphs, direction, job, startTranslation, cancelTranslation } = translation;
  const record = useMemo(() => createFileRecord(paragraphs, file.name), [paragraphs, file.name]);
  const results = listResults(paragraphs);
  const isRunning = job.status === 'running';
  const showsProgress = isRunning || (results.length > 0 && !record);
  // The first row holds the column headings.
  const rows = [null, ...paragraphs].map((paragraph, index) => ({ key: String(index), paragraph }));

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <FileCard
        file={file}
        status={describeProgress(translation, t)}
        progress={showsProgress ? results.length / paragraphs.length : undefined}
      >
        {isRunning ? (
          <IconButton variant="raised" icon="close" label={t('common.cancel')} onPress={cancelTranslation} />
        ) : (
          <IconButton
            variant="raised"
            icon="folder-open-outline"
            label={t('file.chooseAnother')}
            onPress={onPickAnother}
          />
        )}
      </FileCard>
      <DirectionToggle direction={direction} onChange={translation.changeDirection} />
      {job.status === 'failed' && <TranslationErrorView error={job.error} onRetry={startTranslation} />}
    </View>
  );

  return (
    <>
      <CardList
        items={rows}
        header={header}
        getKey={(row) => row.key}
        scrollResetKey={String(job.status === 'failed')}
        renderRow={({ paragraph }) =>
          paragraph ? (
            <ParagraphPair paragraph={paragraph} />
          ) : (
            <ColumnHeadings direction={direction} engine={results.length > 0 ? getEngine(results) : null} />
          )
        }
      />
      {job.status !== 'failed' && (
        <ScreenFooter>
          {isRunning || record ? (
            <FileActions record={record} />
          ) : (
            <Button icon="language" label={getStartLabel(paragraphs, t)} onPress={startTranslation} />
          )}
        </ScreenFooter>
      )}
      <OnlineConsentDialog
        isVisible={job.status === 'awaitingConsent'}
        onConfirm={translation.allowOnline}
        onCancel={cancelTranslation}
      />
    </>
  );
}
