import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { usePalette } from '@/hooks/use-theme';

/** A message at the bottom of the camera preview or the photo. */
export function HintPill({ message, isBusy }: { message: string; isBusy?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View className="pointer-events-none absolute inset-x-5 bottom-4 items-center">
      <View
        aria-live="polite"
        className="max-w-full flex-row items-center gap-2 rounded-option border border-outline bg-ink px-3.5 py-2"
      >
        {isBusy && <ActivityIndicator aria-hidden color={palette.white} />}
        <Typography variant="small" color="white" className="shrink text-center">
          {message}
        </Typography>
      </View>
    </View>
  );
}
