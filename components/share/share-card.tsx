import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroPanel } from '@/components/ui/hero-panel';
import type { FontWeight } from '@/components/ui/fonts';
import { Logo } from '@/components/ui/logo';
import { Typography } from '@/components/ui/typography';
import { formatShareText, type ShareContent } from '@/lib/translation/share-content';
import { breakJapaneseLines, findFittingFontSize, LINE_HEIGHT_RATIO } from '@/lib/translation/text-fit';

/** The card is laid out at this size and scaled, so that the image is the same on every phone. */
const DESIGN_SIZE = 350;
const TEXT_AREA = { width: 302, height: 226 };
const FONT_SIZES = [30, 26, 24, 22, 20, 18, 16, 14];

function getSourceSize(fontSize: number): number {
  return Math.max(12, Math.min(17, fontSize * 0.72));
}

function getRomajiSize(fontSize: number): number {
  return fontSize >= 22 ? 13 : 12;
}

/** Returns the font size of the translation, or null when `content` is too long for a card. */
export function findCardFontSize({ sourceText, text, romaji }: ShareContent): number | null {
  const blocks = [
    { text, getFontSize: (size: number) => size },
    { text: sourceText, getFontSize: getSourceSize },
    { text: romaji, getFontSize: getRomajiSize },
  ];
  return findFittingFontSize(blocks, FONT_SIZES, TEXT_AREA);
}

function CardText({
  text,
  fontSize,
  weight,
}: {
  text: string;
  fontSize: number;
  weight?: FontWeight;
}): ReactElement | null {
  if (text === '') return null;
  return (
    <Typography
      color="white"
      weight={weight}
      allowFontScaling={false}
      className="max-w-full text-center"
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {text}
    </Typography>
  );
}

interface ShareCardProps {
  content: ShareContent;
  fontSize: number;
  backgroundColor: string;
  /** The square to capture. It has no rounded corners, which would be transparent in the image. */
  ref: Ref<View>;
}

export function ShareCard({ content, fontSize, backgroundColor, ref }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(DESIGN_SIZE);
  const scale = width / DESIGN_SIZE;
  const romaji = <CardText text={content.romaji} fontSize={getRomajiSize(fontSize) * scale} />;
  return (
    <View
      accessible
      role="img"
      testID="share-card"
      aria-label={formatShareText(content)}
      className="w-full max-w-[440px] self-center overflow-hidden rounded-hero border border-border"
    >
      <View ref={ref} collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <HeroPanel className="aspect-square rounded-none" style={{ backgroundColor, padding: 20 * scale }}>
          <View className="flex-1 items-center justify-center" style={{ gap: 6 * scale }}>
            <CardText text={content.sourceText} fontSize={getSourceSize(fontSize) * scale} />
            {content.direction === 'ja-tl' && romaji}
            {content.sourceText !== '' && (
              <View className="my-1.5 h-0.5 w-10 rounded-full bg-white opacity-50" />
            )}
            <CardText
              text={breakJapaneseLines(content.text, fontSize, TEXT_AREA.width)}
              fontSize={fontSize * scale}
              weight={700}
            />
            {content.direction === 'tl-ja' && romaji}
          </View>
          <View className="flex-row items-center justify-center gap-1.5">
            <Logo size={28 * scale} />
            <CardText text={t('common.appName')} fontSize={13 * scale} weight={600} />
            <CardText text={t('common.tagline')} fontSize={12 * scale} />
          </View>
        </HeroPanel>
      </View>
    </View>
  );
}
