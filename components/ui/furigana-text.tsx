import type { ReactElement } from 'react';
import { View } from 'react-native';

import { alignFurigana } from '@/lib/japanese/furigana';
import type { ColorToken } from '@/lib/theme';

import { mergeClassNames } from './class-names';
import type { FontWeight } from './fonts';
import { Typography, type TypographyVariant } from './typography';

interface FuriganaTextProps {
  text: string;
  /** Null renders `text` alone. */
  reading: string | null;
  variant?: TypographyVariant;
  weight?: FontWeight;
  color?: ColorToken;
  readingColor?: ColorToken;
  isCentered?: boolean;
}

/**
 * A Latin or katakana word, a polite ending or one character, with the punctuation and small kana that must
 * not start a line.
 */
const WRAP_UNIT_PATTERN =
  /[「（(]*(?:[A-Za-z0-9]+|[ァ-ヶー]+|(?:ください|です|でした|ま(?:す|した|せん|しょう))[かねよ]?|[^])[、。！？」）)ーぁぃぅぇぉっゃゅょァィゥェォッャュョ ]*/gu;

/** A wrapping row of reading-over-base columns. */
export function FuriganaText({
  text,
  reading,
  readingColor = 'muted',
  isCentered,
  variant = 'reading',
  weight,
  color,
}: FuriganaTextProps): ReactElement {
  const baseProps = { variant, weight, color };
  const segments = reading ? alignFurigana(text, reading) : [];
  if (!segments.some((segment) => segment.reading)) {
    return (
      <Typography {...baseProps} className={mergeClassNames('shrink', isCentered && 'text-center')}>
        {text}
      </Typography>
    );
  }
  const columns = segments.flatMap((segment) =>
    segment.reading
      ? [segment]
      : (segment.text.match(WRAP_UNIT_PATTERN) ?? []).map((unit) => ({ text: unit, reading: null })),
  );
  return (
    <View
      accessible
      aria-label={text}
      accessibilityRole="text"
      accessibilityLanguage="ja"
      className={mergeClassNames('shrink flex-row flex-wrap items-end', isCentered && 'justify-center')}
    >
      {columns.map((column, index) => {
        // A reading may overhang neighbours that have none of their own.
        const overhang = mergeClassNames(
          columns[index - 1]?.reading === null && '-ml-1.5',
          columns[index + 1]?.reading === null && '-mr-1.5',
        );
        return (
          <View key={index} className="max-w-full items-center">
            {column.reading !== null && (
              <Typography variant="micro" weight={400} color={readingColor} className={overhang}>
                {column.reading}
              </Typography>
            )}
            <Typography {...baseProps}>{column.text}</Typography>
          </View>
        );
      })}
    </View>
  );
}
