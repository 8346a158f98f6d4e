import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useShakeStyle } from '@/hooks/use-motion';
import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

export type AnswerStatus = 'idle' | 'selected' | 'correct' | 'incorrect' | 'matched';

const COLORS: Record<AnswerStatus, { fill: ColorToken; border: ColorToken }> = {
  idle: { fill: 'surface', border: 'border' },
  selected: { fill: 'blue-soft', border: 'blue' },
  correct: { fill: 'green-soft', border: 'green' },
  incorrect: { fill: 'red-soft', border: 'red' },
  matched: { fill: 'green-soft', border: 'green-soft' },
};
const FILL_DURATION_MS = 150;

/** The background of an option, a tile or a graded answer. It fills with the colour of `status`, and shakes when incorrect. */
export function AnswerSurface({
  status,
  children,
}: {
  status: AnswerStatus;
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const fillColor = palette[COLORS[status].fill];
  const fillStyle = useAnimatedStyle(
    () => ({ backgroundColor: withTiming(fillColor, { duration: FILL_DURATION_MS }) }),
    [fillColor],
  );
  const shakeStyle = useShakeStyle(status === 'incorrect');
  const borderWidth = status === 'idle' ? 1 : 2;
  const borderStyle = {
    borderWidth,
    padding: 2 - borderWidth,
    borderColor: palette[COLORS[status].border],
    borderRadius: 20,
  };
  return (
    <Animated.View style={[{ flexGrow: 1 }, borderStyle, fillStyle, shakeStyle]}>{children}</Animated.View>
  );
}
