import { Image } from 'expo-image';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { usePhotoZoom } from '@/hooks/use-photo-zoom';
import { usePalette } from '@/hooks/use-theme';
import { findNearest, fitBox, type Box, type Size } from '@/lib/scan/geometry';
import type { ScannedWord } from '@/lib/scan/scanned-page';
import type { Photo } from '@/lib/services/scanning';

/** A tap this near to a box selects it, which makes small print as easy to hit as a 44 dp target. */
const TAP_RADIUS = 22;
const CONTENT_STYLE = { flex: 1, transformOrigin: 'top left' };

interface ScanWordBoxProps {
  word: ScannedWord;
  box: Box;
  isSelected: boolean;
  onSelect(word: ScannedWord): void;
}

const ScanWordBox = memo(function ScanWordBox({
  word,
  box,
  isSelected,
  onSelect,
}: ScanWordBoxProps): ReactElement {
  const { primary } = usePalette();
  const textSize = Math.min(box.width, box.height);
  // Japanese words touch, so their boxes have no room to grow along the line.
  const padding = textSize * 0.18;
  const paddingX = word.language === 'ja' && box.width >= box.height ? 0 : padding;
  return (
    <Pressable
      role="button"
      aria-label={word.text}
      aria-expanded={isSelected}
      onPress={() => onSelect(word)}
      style={{
        position: 'absolute',
        left: box.x - paddingX,
        top: box.y - padding,
        width: box.width + 2 * paddingX,
        height: box.height + 2 * padding,
        borderRadius: textSize / 4,
        borderWidth: textSize < 20 ? 1 : 2,
        borderColor: primary,
        backgroundColor: primary + (isSelected ? '66' : '12'),
      }}
    />
  );
});

interface AnnotatedPhotoProps {
  photo: Photo;
  words: readonly ScannedWord[];
  viewSize: Size;
  coveredHeight: number;
  selectedWord: ScannedWord | null;
  onSelect(word: ScannedWord | null): void;
}

export function AnnotatedPhoto({
  photo,
  words,
  viewSize,
  coveredHeight,
  selectedWord,
  onSelect,
}: AnnotatedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const wordBoxes = useMemo(
    () => words.flatMap((word) => word.boxes.map((box) => ({ word, box: fitBox(box, photo, viewSize) }))),
    [words, photo, viewSize],
  );
  const { gesture, contentStyle, isZoomed, toggleZoom } = usePhotoZoom({
    viewSize,
    coveredHeight,
    selectedBox: wordBoxes.find(({ word }) => word === selectedWord)?.box,
    onTap: (point, scale) => onSelect(findNearest(wordBoxes, point, TAP_RADIUS / scale)?.word ?? null),
  });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[CONTENT_STYLE, contentStyle]}>
            <Image
              source={photo.uri}
              accessibilityLabel={t('scan.photo')}
              contentFit="contain"
              // Zooming needs the full resolution.
              allowDownscaling={false}
              cachePolicy="none"
              pointerEvents="none"
              style={StyleSheet.absoluteFill}
            />
            {wordBoxes.map(({ word, box }, index) => (
              <ScanWordBox
                key={index}
                word={word}
                box={box}
                isSelected={word === selectedWord}
                onSelect={onSelect}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-3 top-3">
        <IconButton
          icon={isZoomed ? 'contract' : 'expand'}
          label={t(isZoomed ? 'scan.zoomOut' : 'scan.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}
