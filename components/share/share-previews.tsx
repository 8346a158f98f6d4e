import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Typography } from '@/components/ui/typography';
import { PALETTES } from '@/lib/theme';
import type { PdfLabels } from '@/lib/translation/pdf-html';
import {
  formatShareText,
  getTextIn,
  listColumnLanguages,
  listParagraphRows,
  type ShareContent,
} from '@/lib/translation/share-content';

const PREVIEW_LENGTH = 320;
const PREVIEW_ROW_COUNT = 3;
const PREVIEW_CELL_LENGTH = 110;
/** Paper is white in both themes. */
const PAPER = PALETTES.light;

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}

function PreviewNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Typography variant="small" color="muted" className="px-1">
      {t('share.previewNote')}
    </Typography>
  );
}

export function TextPreview({ content }: { content: ShareContent }): ReactElement {
  const text = formatShareText(content);
  return (
    <>
      <Card className="min-h-40 p-5">
        <Typography variant="reading">{truncateText(text, PREVIEW_LENGTH)}</Typography>
      </Card>
      {text.length > PREVIEW_LENGTH && <PreviewNote />}
    </>
  );
}

export function PdfPreview({ content, labels }: { content: ShareContent; labels: PdfLabels }): ReactElement {
  const languages = listColumnLanguages(content);
  const rows = listParagraphRows(content);
  const isTruncated =
    rows.length > PREVIEW_ROW_COUNT ||
    rows.some(
      ({ sourceText, text, romaji }) =>
        Math.max(sourceText.length, text.length, romaji.length) > PREVIEW_CELL_LENGTH,
    );
  const rowStyle = { borderBottomColor: PAPER.border };
  return (
    <>
      <View className="min-h-72 rounded-chip border border-border bg-white p-5">
        <Typography variant="strong" color="ink" numberOfLines={2}>
          {labels.title}
        </Typography>
        <View className="mt-2 h-0.5 bg-primary" />
        <View className="flex-row gap-3 border-b py-2" style={rowStyle}>
          {languages.map((language) => (
            <Typography key={language} variant="micro" className="flex-1" style={{ color: PAPER.muted }}>
              {labels[language]}
            </Typography>
          ))}
        </View>
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row, index) => (
          <View key={index} className="flex-row gap-3 border-b py-2" style={rowStyle}>
            {languages.map((language) => (
              <View key={language} className="flex-1 gap-0.5">
                <Typography variant="small" color="ink">
                  {truncateText(getTextIn(row, language), PREVIEW_CELL_LENGTH)}
                </Typography>
                {language === 'ja' && row.romaji !== '' && (
                  <Typography variant="micro" weight={400} style={{ color: PAPER.muted }}>
                    {truncateText(row.romaji, PREVIEW_CELL_LENGTH)}
                  </Typography>
                )}
              </View>
            ))}
          </View>
        ))}
        <Typography variant="micro" weight={400} className="mt-3" style={{ color: PAPER.muted }}>
          {labels.footer}
        </Typography>
      </View>
      {isTruncated && <PreviewNote />}
    </>
  );
}
