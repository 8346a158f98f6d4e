import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  /** Read by screen readers instead of `children`. */
  label: string;
  children: ReactNode;
}

/** A white ring for a HeroPanel, with `children` at its centre. */
export function ProgressRing({ progress, size, label, children }: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const strokeWidth = Math.round(size / 10);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={palette['primary-deep']} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={palette.white}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(1, progress), circumference]}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
