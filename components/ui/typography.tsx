import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useThemeName } from '@/hooks/use-theme';
import { PALETTES, type ColorToken, type Palette } from '@/lib/theme';
import { getMaxTextScale } from '@/lib/theme/text-scale';

import { getFontStyle, type FontWeight } from './fonts';

const VARIANT_STYLES = StyleSheet.create({
  displayLarge: { fontSize: 48, lineHeight: 62 },
  display: { fontSize: 36, lineHeight: 46 },
  title: { fontSize: 24, lineHeight: 32 },
  heading: { fontSize: 20, lineHeight: 28 },
  strong: { fontSize: 17, lineHeight: 24 },
  reading: { fontSize: 17, lineHeight: 26 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, lineHeight: 16, textTransform: 'uppercase', letterSpacing: 1.2 },
});

export type TypographyVariant = keyof typeof VARIANT_STYLES;

const VARIANT_WEIGHTS: Record<TypographyVariant, FontWeight> = {
  displayLarge: 700,
  display: 700,
  title: 700,
  heading: 600,
  strong: 600,
  reading: 400,
  body: 400,
  small: 400,
  micro: 500,
  label: 600,
};

function createColorStyles(palette: Palette): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [token, { color }])),
  );
}

const COLOR_STYLES = { dark: createColorStyles(PALETTES.dark), light: createColorStyles(PALETTES.light) };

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
        <Text key={index} cssInterop={false} style={getFontStyle(weight, true)}>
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
  const colorStyles = COLOR_STYLES[useThemeName()];
  const parent = useContext(ParentTextContext);
  const variantStyle = VARIANT_STYLES[variant ?? parent.variant];
  const appearance: TextAppearance = {
    variant: variant ?? parent.variant,
    color: color ?? parent.color,
    weight: weight ?? (variant ? VARIANT_WEIGHTS[variant] : parent.weight),
  };
  const isJapanese = isEntirelyJapanese(children);
  const text = (
    <Text
      accessibilityLanguage={isJapanese ? 'ja' : undefined}
      maxFontSizeMultiplier={getMaxTextScale(variantStyle.fontSize)}
      // NativeWind wraps every Text in a component of its own, which only a class name needs.
      cssInterop={textProps.className !== undefined}
      {...textProps}
      style={[
        variantStyle,
        getFontStyle(appearance.weight, isJapanese),
        colorStyles[appearance.color],
        style,
      ]}
    >
      {isJapanese ? children : wrapJapaneseRuns(children, appearance.weight)}
    </Text>
  );
  if (typeof children === 'string') return text;
  return <ParentTextContext.Provider value={appearance}>{text}</ParentTextContext.Provider>;
}
