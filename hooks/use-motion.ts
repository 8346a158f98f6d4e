// Reanimated skips these animations while the system's Reduce Motion setting is on.
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-6, 6, -6, 0];
const SHAKE_STEP = { duration: 60 };
const PULSE_SCALES = [1.2, 1];
const PULSE_STEP = { duration: 90 };

/** Returns a style that shakes its view each time `isInvalid` becomes true. */
export function useShakeStyle(isInvalid: boolean): AnimatedStyle<ViewStyle> {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (isInvalid) offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_STEP))));
  }, [isInvalid, offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

export interface Pulse {
  pulseStyle: AnimatedStyle<ViewStyle>;
  /** Enlarges the view that has `pulseStyle`, and shrinks it back. */
  startPulse(): void;
}

export function usePulse(): Pulse {
  const scale = useSharedValue(1);
  return {
    pulseStyle: useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] })),
    startPulse: () => scale.set(withSequence(...PULSE_SCALES.map((value) => withTiming(value, PULSE_STEP)))),
  };
}
