import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/typography';
import { useReadingAids } from '@/hooks/use-settings';
import { getRomaji, isLongResult, type TranslationResult } from '@/lib/translation/result';

/** The romaji under a short Japanese source text. */
export function SourceRomaji({
  result,
  className,
}: {
  result: TranslationResult;
  className?: string;
}): ReactElement | null {
  const { showsJapaneseAids } = useReadingAids();
  if (!showsJapaneseAids || result.direction !== 'ja-tl' || isLongResult(result)) return null;
  return (
    <Typography variant="small" color="muted" className={className}>
      {getRomaji(result.sentences)}
    </Typography>
  );
}
