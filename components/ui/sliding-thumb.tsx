import { useEffect, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/hooks/use-theme';

export interface ThumbSlide {
  from: LayoutRectangle;
  to: LayoutRectangle;
}

const SLIDE_TIMING = { duration: 180 };
const THUMB_STYLE = { position: 'absolute', borderRadius: 14 } as const;

/** Slides the fill of a selected segment once, on mount. Under Reduce Motion it ends immediately. */
export function SlidingThumb({ from, to, onEnd }: ThumbSlide & { onEnd(): void }): ReactElement {
  const palette = usePalette();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onEnd);
      }),
    );
  }, [progress, onEnd]);
  const frameStyle = useAnimatedStyle(() => {
    const interpolateFrame = (key: keyof LayoutRectangle): number =>
      interpolate(progress.get(), [0, 1], [from[key], to[key]]);
    return {
      left: interpolateFrame('x'),
      top: interpolateFrame('y'),
      width: interpolateFrame('width'),
      height: interpolateFrame('height'),
    };
  });
  return <Animated.View style={[THUMB_STYLE, { backgroundColor: palette['blue-soft'] }, frameStyle]} />;
}
