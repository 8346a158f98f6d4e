import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StateView } from '@/components/ui/state-view';
import { ToggleSwitch } from '@/components/ui/toggle-switch';
import { Typography } from '@/components/ui/typography';
import { showToast } from '@/hooks/toast';
import { useSaveTranslation } from '@/hooks/use-save-translation';
import { useServices } from '@/hooks/use-services';
import { useReadingAids } from '@/hooks/use-settings';
import { getTargetLanguage } from '@/lib/language';
import { getExportFileName } from '@/lib/translation/export-file-name';
import { isLongResult, type TranslationRecord } from '@/lib/translation/result';
import { createPdfHtml, type PdfLabels } from '@/lib/translation/pdf-html';
import { formatShareText, selectShareContent } from '@/lib/translation/share-content';

import { BACKGROUND_COLORS, BackgroundPicker, type BackgroundName } from './background-picker';
import { findCardFontSize, ShareCard } from './share-card';
import { PdfPreview, TextPreview } from './share-previews';

const FORMATS = [
  { value: 'text', icon: 'text' },
  { value: 'image', icon: 'image-outline' },
  { value: 'pdf', icon: 'document-outline' },
] as const;
type ShareFormat = (typeof FORMATS)[number]['value'];

function OptionRow(switchProps: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
      <Typography weight={500} className="flex-1">
        {switchProps.label}
      </Typography>
      <ToggleSwitch {...switchProps} />
    </View>
  );
}

/** The PDF is for the reader of the translation, so its labels are in that language. */
function usePdfLabels({ direction, fileName }: TranslationRecord): PdfLabels {
  const { i18n } = useTranslation();
  const t = i18n.getFixedT(getTargetLanguage(direction));
  return {
    title: fileName ?? t('share.pdfTitle'),
    tl: t('common.tl'),
    ja: t('common.ja'),
    footer: `${t('common.appName')} · ${t('translate.machineNotice')}`,
  };
}

export function ShareView({ record }: { record: TranslationRecord }): ReactElement {
  const { t } = useTranslation();
  const { sharing, translationExport } = useServices();
  const saveTranslation = useSaveTranslation();
  const { showsJapaneseAids } = useReadingAids();
  const pdfLabels = usePdfLabels(record);
  const cardRef = useRef<View>(null);
  const [format, setFormat] = useState<ShareFormat>('text');
  const [background, setBackground] = useState<BackgroundName>('blue');
  const [includesSource, setIncludesSource] = useState(true);
  const [includesRomaji, setIncludesRomaji] = useState(showsJapaneseAids && !isLongResult(record));
  const content = useMemo(
    () => selectShareContent(record, { includesSource, includesRomaji }),
    [record, includesSource, includesRomaji],
  );
  const cardFontSize = format === 'image' ? findCardFontSize(content) : null;
  const isTooLong = format === 'image' && cardFontSize === null;
  const canIncludeRomaji = record.sentences.length > 0 && (includesSource || record.direction === 'tl-ja');

  const share = useMutation({
    mutationFn() {
      if (format === 'text') return sharing.shareText(formatShareText(content));
      // The name would reveal the first words of a source that the user left out.
      const namedRecord = { ...record, sourceText: content.sourceText || content.text };
      if (format === 'image')
        return translationExport.shareImage(cardRef, getExportFileName(namedRecord, 'png'));
      return translationExport.sharePdf(
        createPdfHtml(content, pdfLabels),
        getExportFileName(namedRecord, 'pdf'),
      );
    },
    onError: () => showToast({ kind: 'error', message: t('common.actionFailed') }),
  });

  return (
    <>
      <ScreenScrollView>
        <SegmentedControl<ShareFormat>
          label={t('share.format')}
          segments={FORMATS.map((segment) => ({ ...segment, label: t(`share.${segment.value}`) }))}
          value={format}
          onChange={setFormat}
        />
        {format === 'text' && <TextPreview content={content} />}
        {format === 'pdf' && <PdfPreview content={content} labels={pdfLabels} />}
        {cardFontSize !== null && (
          <>
            <ShareCard
              ref={cardRef}
              content={content}
              fontSize={cardFontSize}
              backgroundColor={BACKGROUND_COLORS[background]}
            />
            <BackgroundPicker value={background} onChange={setBackground} />
          </>
        )}
        {isTooLong && (
          <Card>
            <StateView
              icon="image"
              tone="amber"
              title={t('share.tooLongTitle')}
              message={t('share.tooLongMessage')}
              actions={[
                { label: t('share.usePdf'), icon: 'document-outline', onPress: () => setFormat('pdf') },
              ]}
            />
          </Card>
        )}
        <ListCard>
          <OptionRow label={t('share.includeSource')} isOn={includesSource} onChange={setIncludesSource} />
          {canIncludeRomaji && (
            <OptionRow label={t('share.includeRomaji')} isOn={includesRomaji} onChange={setIncludesRomaji} />
          )}
        </ListCard>
      </ScreenScrollView>
      <ScreenFooter>
        {format === 'text' && (
          <Button
            variant="neutral"
            icon="download-outline"
            label={t('share.saveText')}
            onPress={() => saveTranslation(record)}
          />
        )}
        <Button
          icon="share-social"
          label={t(`share.share-${format}`)}
          isDisabled={isTooLong}
          isBusy={share.isPending}
          onPress={share.mutate}
        />
      </ScreenFooter>
    </>
  );
}
