import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/hooks/use-theme';
import type { Tone } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'blue' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percentage}%` as const, { duration: 500 }) }),
    [percentage],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <Animated.View style={[{ height: 8, borderRadius: 4, backgroundColor: palette[tone] }, widthStyle]} />
    </View>
  );
}
