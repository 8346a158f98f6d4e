import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Typography } from '@/components/ui/typography';
import { usePalette } from '@/hooks/use-theme';
import { useTranslationTask } from '@/hooks/use-translation-task';
import { reverseDirection } from '@/lib/language';
import type { TranslationRecord } from '@/lib/translation/result';

import { ExpandableText } from './expandable-text';
import { OnlineConsentDialog } from './online-consent-dialog';
import { TranslationErrorView } from './translation-error-view';

/** Translates the result back on request, as a check for a user who cannot read it. */
export function BackTranslation({ record }: { record: TranslationRecord }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { state, ...task } = useTranslationTask();
  const translateBack = (): void =>
    task.startTranslation({
      text: record.text,
      direction: reverseDirection(record.direction),
      // A text that has never left the phone does not leave it unasked.
      isOnlineAllowed: record.engine === 'online',
    });

  if (state.status === 'failed')
    return <TranslationErrorView error={state.error} onRetry={task.retryTranslation} />;
  if (state.status === 'done') {
    return (
      <Card className="gap-2 bg-inset">
        <Typography role="heading" variant="label" color="muted">
          {t('translate.translateBack')}
        </Typography>
        <ExpandableText text={state.result.text} />
        <Typography variant="small" color="muted">
          {t('translate.translateBackNote')}
        </Typography>
      </Card>
    );
  }
  const isTranslating = state.status === 'translating';
  return (
    <>
      <ListCard>
        <ListRow
          icon="swap-horizontal"
          tone="blue"
          title={t('translate.translateBack')}
          subtitle={t('translate.translateBackHint')}
          onPress={isTranslating ? undefined : translateBack}
        >
          {isTranslating && <ActivityIndicator aria-label={t('common.loading')} color={palette.blue} />}
        </ListRow>
      </ListCard>
      <OnlineConsentDialog
        isVisible={state.status === 'awaitingConsent'}
        onConfirm={task.translateOnline}
        onCancel={task.resetTranslation}
      />
    </>
  );
}
