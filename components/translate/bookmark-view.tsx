import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/ad-slot';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Typography } from '@/components/ui/typography';
import { openTranslate } from '@/hooks/navigation';
import { useDayLabel } from '@/hooks/use-day-label';
import { getSourceLanguage } from '@/lib/language';
import type { Bookmark } from '@/lib/storage/bookmarks';

import { ExpandableText } from './expandable-text';
import { ResultView } from './result-view';
import { SourceRomaji } from './source-romaji';

/** Shows the stored result, so a bookmark opens with no packs and no connection. */
export function BookmarkView({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const { direction, sourceText, origin, fileName, createdAt } = bookmark;
  const editText = (): void =>
    openTranslate({ text: sourceText, direction, origin: origin === 'scan' ? 'scan' : 'typed' });
  return (
    <>
      <ScreenHeader
        title={t('bookmarks.title')}
        subtitle={`${getDayLabel(createdAt)} · ${fileName ?? t(`bookmarks.${origin}`)}`}
      >
        {origin !== 'file' && (
          <IconButton icon="create-outline" label={t('bookmarks.edit')} onPress={editText} />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        <Card className="gap-2">
          <Typography role="heading" variant="label" color="muted">
            {t(`common.${getSourceLanguage(direction)}`)}
          </Typography>
          <ExpandableText text={sourceText} />
          <SourceRomaji result={bookmark} />
        </Card>
        <ResultView record={bookmark} />
      </ScreenScrollView>
      <AdSlot />
    </>
  );
}
