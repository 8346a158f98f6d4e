import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** While pressed, a control shrinks and a row fills. */
  feedback?: 'scale' | 'fill';
  style?: ViewStyle;
}

const PRESSED_SCALE_STYLE: ViewStyle = { transform: [{ scale: 0.98 }], opacity: 0.8 };

/** Every tappable surface: a button by default, with press feedback. */
export function Touchable({ feedback = 'scale', style, ...pressableProps }: TouchableProps): ReactElement {
  const palette = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = feedback === 'scale' ? PRESSED_SCALE_STYLE : { backgroundColor: palette.raised };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={isPressed ? { ...style, ...pressedStyle } : style}
    />
  );
}
