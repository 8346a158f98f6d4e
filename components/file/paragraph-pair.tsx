import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { EngineTag } from '@/components/translate/engine-tag';
import { mergeClassNames } from '@/components/ui/class-names';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import type { Paragraph } from '@/lib/documents/translate-paragraphs';
import { getSourceLanguage, getTargetLanguage, type Direction } from '@/lib/language';
import { isApproximate, type EngineKind } from '@/lib/translation/result';

/** From this font scale, half of a phone's width cannot hold a long word, so the result goes under its source. */
const STACKING_FONT_SCALE = 1.5;

function isStacked(): boolean {
  return PixelRatio.getFontScale() >= STACKING_FONT_SCALE;
}

function ResultCell({ paragraph }: { paragraph: Paragraph }): ReactElement {
  const { t } = useTranslation();
  switch (paragraph.status) {
    case 'waiting':
      return (
        <Typography variant="small" color="muted">
          {t('file.waiting')}
        </Typography>
      );
    case 'translating':
      return (
        <View accessible role="progressbar" aria-label={t('file.translating')} className="w-full gap-2 pt-1">
          <View className="h-3.5 rounded-full bg-raised" />
          <View className="h-3.5 w-3/5 rounded-full bg-raised" />
        </View>
      );
    case 'failed':
      return <Tag tone="red" icon="alert-circle" label={t('file.failed')} />;
    case 'translated':
      return (
        <>
          <Typography selectable className="w-full">
            {paragraph.result.text}
          </Typography>
          {isApproximate(paragraph.result) && <Tag label={t('translate.approximate')} />}
        </>
      );
  }
}

/** Memoised, because the list renders again after every translated paragraph. */
export const ParagraphPair = memo(function ParagraphPair({
  paragraph,
}: {
  paragraph: Paragraph;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      <View className={isStacked() ? 'w-full px-3.5 pt-3.5' : 'w-1/2 border-r border-border p-3.5'}>
        <Typography selectable color="secondary">
          {paragraph.source}
        </Typography>
      </View>
      <View className={mergeClassNames('items-start gap-1.5 p-3.5', isStacked() ? 'w-full' : 'w-1/2')}>
        <ResultCell paragraph={paragraph} />
      </View>
    </View>
  );
});

interface ColumnHeadingsProps {
  direction: Direction;
  /** Null until a paragraph is translated. */
  engine: EngineKind | null;
}

export function ColumnHeadings({ direction, engine }: ColumnHeadingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[42px] flex-row flex-wrap content-center items-center bg-inset py-2">
      <Typography variant="label" color="muted" className="min-w-[50%] px-3.5">
        {t(`common.${getSourceLanguage(direction)}`)}
      </Typography>
      <View className="grow basis-1/2 flex-row flex-wrap items-center justify-between gap-1 pl-3.5 pr-2">
        <Typography variant="label" color="muted" className="shrink">
          {t(`common.${getTargetLanguage(direction)}`)}
        </Typography>
        {engine && <EngineTag engine={engine} />}
      </View>
    </View>
  );
}
