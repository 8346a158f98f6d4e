import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';

import { Button, type ButtonProps } from '@/components/ui/button';
import { openTranslate, openWord } from '@/hooks/navigation';
import { useBackButton } from '@/hooks/use-back-button';
import { getMatchReference } from '@/lib/dictionary/word-reference';
import { getDirectionFrom } from '@/lib/language';
import type { Size } from '@/lib/scan/geometry';
import type { ScannedPage, ScannedWord } from '@/lib/scan/scanned-page';
import type { Photo } from '@/lib/services/scanning';
import { suggestDirection } from '@/lib/translation/suggest-direction';

import { AnnotatedPhoto } from './annotated-photo';
import { HintPill } from './hint-pill';
import { WordSheet } from './word-sheet';

interface ScanResultProps {
  photo: Photo;
  page: ScannedPage;
  onRetake(): void;
}

const SHEET_STYLE = { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '62%' } as const;

function translateText(text: string): void {
  openTranslate({ text, direction: suggestDirection(text), origin: 'scan' });
}

export function ScanResult({ photo, page, onRetake }: ScanResultProps): ReactElement {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [selectedWord, setSelectedWord] = useState<ScannedWord | null>(null);
  const closeSheet = useCallback(() => setSelectedWord(null), []);
  useBackButton(true, selectedWord ? closeSheet : onRetake);

  /** The second action is the primary one. */
  function listActions(): ButtonProps[] {
    const translateAll = { label: t('scan.translateAll'), onPress: () => translateText(page.text) };
    if (!selectedWord) return [{ label: t('scan.retake'), onPress: onRetake }, translateAll];
    const { text, match, language } = selectedWord;
    if (!match) return [translateAll, { label: t('scan.translateWord'), onPress: () => translateText(text) }];
    const reference = getMatchReference(match, getDirectionFrom(language));
    return [
      translateAll,
      { label: t('scan.openWord'), onPress: () => openWord(reference, match.derivation?.form) },
    ];
  }

  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setViewSize({ width: layout.width, height: layout.height })
        }
        className="flex-1 overflow-hidden bg-ink"
      >
        {viewSize && (
          <AnnotatedPhoto
            photo={photo}
            words={page.words}
            viewSize={viewSize}
            coveredHeight={selectedWord ? sheetHeight : 0}
            selectedWord={selectedWord}
            onSelect={setSelectedWord}
          />
        )}
        {selectedWord ? (
          <Animated.View
            entering={SlideInDown.duration(240)}
            onLayout={({ nativeEvent: { layout } }) => setSheetHeight(layout.height)}
            style={SHEET_STYLE}
          >
            <WordSheet word={selectedWord} onClose={closeSheet} />
          </Animated.View>
        ) : (
          <HintPill message={t('scan.wordCount', { count: page.words.length })} />
        )}
      </View>
      <View className="flex-row gap-2 px-5 py-3">
        {listActions().map((action, index) => (
          <Button
            key={action.label}
            {...action}
            variant={index === 0 ? 'neutral' : 'primary'}
            className="flex-1 px-2"
          />
        ))}
      </View>
    </>
  );
}
