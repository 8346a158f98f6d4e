import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';
import { getMaxTextScale } from '@/lib/theme/text-scale';

import { getFontStyle, type FontWeight } from './fonts';

const VARIANTS = {
  displayLarge: { fontSize: 48, lineHeight: 62, weight: 700 },
  display: { fontSize: 36, lineHeight: 46, weight: 700 },
  title: { fontSize: 24, lineHeight: 32, weight: 700 },
  heading: { fontSize: 20, lineHeight: 28, weight: 600 },
  strong: { fontSize: 17, lineHeight: 24, weight: 600 },
  reading: { fontSize: 17, lineHeight: 26, weight: 400 },
  body: { fontSize: 15, lineHeight: 22, weight: 400 },
  small: { fontSize: 13, lineHeight: 18, weight: 400 },
  micro: { fontSize: 12, lineHeight: 16, weight: 500 },
  label: { fontSize: 12, lineHeight: 16, weight: 600, textTransform: 'uppercase', letterSpacing: 1.2 },
} satisfies Record<string, TextStyle & { weight: FontWeight }>;

export type TypographyVariant = keyof typeof VARIANTS;

interface TextAppearance {
  variant: TypographyVariant;
  color: ColorToken;
  weight: FontWeight;
}

export type TypographyProps = TextProps & Partial<TextAppearance>;

const ParentTextContext = createContext<TextAppearance>({ variant: 'body', color: 'text', weight: 400 });

/** Kana, kanji, and Japanese and full-width punctuation. The group makes `split` keep the runs. */
const JAPANESE_RUN_PATTERN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+)/;

function isEntirelyJapanese(children: ReactNode): boolean {
  return typeof children === 'string' && JAPANESE_RUN_PATTERN.exec(children)?.[0] === children;
}

/** Puts the Japanese runs of mixed text in the Japanese font, so that the rest stays in Lexend. */
function wrapJapaneseRuns(children: ReactNode, weight: FontWeight): ReactNode {
  if (typeof children === 'string' && !JAPANESE_RUN_PATTERN.test(children)) return children;
  return Children.map(children, (child) => {
    if (typeof child !== 'string') return child;
    return child.split(JAPANESE_RUN_PATTERN).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <Text key={index} style={getFontStyle(weight, true)}>
          {run}
        </Text>
      ),
    );
  });
}

/** All text. A nested Typography inherits the variant, colour and weight that it does not set. */
export function Typography({
  variant,
  color,
  weight,
  style,
  children,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const parent = useContext(ParentTextContext);
  const { weight: variantWeight, ...variantStyle } = VARIANTS[variant ?? parent.variant];
  const appearance: TextAppearance = {
    variant: variant ?? parent.variant,
    color: color ?? parent.color,
    weight: weight ?? (variant ? variantWeight : parent.weight),
  };
  const isJapanese = isEntirelyJapanese(children);
  const text = (
    <Text
      accessibilityLanguage={isJapanese ? 'ja' : undefined}
      maxFontSizeMultiplier={getMaxTextScale(variantStyle.fontSize)}
      {...textProps}
      style={[
        variantStyle,
        getFontStyle(appearance.weight, isJapanese),
        { color: palette[appearance.color] },
        style,
      ]}
    >
      {isJapanese ? children : wrapJapaneseRuns(children, appearance.weight)}
    </Text>
  );
  if (typeof children === 'string') return text;
  return <ParentTextContext.Provider value={appearance}>{text}</ParentTextContext.Provider>;
}
