import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Pressable, ScrollView, View, type TextStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SpeechToggleButton } from '@/components/ui/speech-toggle-button';
import { ThemeScope } from '@/components/ui/theme-scope';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { goBack } from '@/hooks/navigation';
import type { TextPair } from '@/hooks/presentation-store';
import { useServices } from '@/hooks/use-services';
import { breakJapaneseLines, findFittingFontSize, LINE_HEIGHT_RATIO } from '@/lib/translation/text-fit';

/** Text that does not fit at this size scrolls. */
const MIN_FONT_SIZE = 24;
const FONT_SIZES = [80, 72, 64, 56, 52, 48, 44, 40, 36, 32, 28];
const GUTTER = 24;
/** The gaps, the rule and the approximate notice. */
const RESERVED_HEIGHT = 96;

function getCaptionSize(fontSize: number): number {
  return fontSize >= 40 ? 20 : 16;
}

function getTextStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** Keeps the screen awake while it is focused, and returns the function that rotates it. */
function usePresentationMode(): () => void {
  const { display } = useServices();
  const [isLandscape, setIsLandscape] = useState(false);
  // A tablet in split view refuses to rotate; the text stays readable, so failures are not reported.
  useFocusEffect(
    useCallback(() => {
      void Promise.allSettled([display.setKeepAwake(true)]);
      return () =>
        void Promise.allSettled([display.setKeepAwake(false), display.lockOrientation('portrait')]);
    }, [display]),
  );
  return () => {
    setIsLandscape(!isLandscape);
    void Promise.allSettled([display.lockOrientation(isLandscape ? 'portrait' : 'landscape')]);
  };
}

function PairText({ pair, area }: { pair: TextPair; area: { width: number; height: number } }): ReactElement {
  const { t } = useTranslation();
  const { text, sourceText, romaji = '' } = pair;
  const fontScale = PixelRatio.getFontScale();
  const blocks = [
    { text, getFontSize: (size: number) => size },
    { text: romaji, getFontSize: getCaptionSize },
    { text: sourceText, getFontSize: getCaptionSize },
  ];
  const textArea = {
    width: (area.width - 2 * GUTTER) / fontScale,
    height: (area.height - RESERVED_HEIGHT) / fontScale,
  };
  const fontSize = findFittingFontSize(blocks, FONT_SIZES, textArea) ?? MIN_FONT_SIZE;
  const captionStyle = getTextStyle(getCaptionSize(fontSize));
  return (
    <>
      <Typography weight={fontSize === MIN_FONT_SIZE ? 500 : 700} style={getTextStyle(fontSize)}>
        {fontSize === MIN_FONT_SIZE ? text : breakJapaneseLines(text, fontSize, textArea.width)}
      </Typography>
      {romaji !== '' && (
        <Typography color="muted" style={captionStyle}>
          {romaji}
        </Typography>
      )}
      {pair.isMachineTranslation && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="alert-circle" size={18} color="amber" />
          {/* In the reader's language, which is not the owner's. */}
          <Typography variant="small" color="amber" className="flex-1">
            {t('translate.machineNotice', { lng: pair.language })}
          </Typography>
        </View>
      )}
      <View className="my-2 h-[3px] w-10 rounded-full bg-primary" />
      <Typography color="secondary" style={captionStyle}>
        {sourceText}
      </Typography>
    </>
  );
}

export function FullScreenView({ pair }: { pair: TextPair }): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const rotateScreen = usePresentationMode();
  const [area, setArea] = useState<{ width: number; height: number } | null>(null);
  return (
    <ThemeScope theme="light">
      <StatusBar style="dark" />
      <View
        className="flex-1 bg-white"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="flex-row justify-between px-5 py-2">
          <IconButton icon="close" variant="raised" label={t('common.close')} onPress={goBack} />
          <SpeechToggleButton
            text={pair.text}
            language={pair.language}
            variant="primary"
            label={t('common.speak')}
          />
        </View>
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow"
          onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        >
          {/* Screen readers read the text, and rotate with the button below. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={rotateScreen}
            className="grow justify-center gap-3"
            style={{ paddingHorizontal: GUTTER }}
          >
            {area && <PairText pair={pair} area={area} />}
          </Pressable>
        </ScrollView>
        <Touchable
          onPress={rotateScreen}
          className="min-h-11 flex-row items-center justify-center gap-2 px-5 py-2"
        >
          <Icon name="sync-outline" size={18} color="muted" />
          <Typography variant="small" color="muted" className="shrink">
            {t('translate.rotateHint')}
          </Typography>
        </Touchable>
      </View>
    </ThemeScope>
  );
}
