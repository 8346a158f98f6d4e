import type { ReactElement } from 'react';

import { findMatchRange } from '@/lib/dictionary/highlight';

import { Typography, type TypographyProps } from './typography';

interface HighlightedTextProps extends Omit<TypographyProps, 'children'> {
  text: string;
  /** The part of `text` to show in blue; case, accents and width are ignored. */
  query?: string;
}

export function HighlightedText({ text, query, ...typographyProps }: HighlightedTextProps): ReactElement {
  const range = query ? findMatchRange(text, query) : null;
  if (!range) return <Typography {...typographyProps}>{text}</Typography>;
  return (
    <Typography {...typographyProps}>
      {text.slice(0, range.start)}
      <Typography color="blue">{text.slice(range.start, range.end)}</Typography>
      {text.slice(range.end)}
    </Typography>
  );
}
