import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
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

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

/** A white ring for a HeroPanel, with `children` at its centre. */
export function ProgressRing({ progress, size, label, children }: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const strokeWidth = Math.round(size / 10);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const filledFraction = useSharedValue(0);
  useEffect(
    () => filledFraction.set(withTiming(Math.min(1, progress), FILL_TIMING)),
    [filledFraction, progress],
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - filledFraction.get()) }));
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={palette['primary-deep']} />
        {progress > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={palette.white}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
