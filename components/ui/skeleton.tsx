import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ListCard } from './card';

const APPEAR_DELAY_MS = 200;
const HALF_PULSE_MS = 600;
const TITLE_WIDTHS = ['40%', '28%', '46%', '34%'] as const;

function SkeletonRow({ index }: { index: number }): ReactElement {
  return (
    <View className="h-[68px] flex-row items-center gap-3 px-4">
      <View className="flex-1 gap-2">
        <View
          className="h-4 rounded-full bg-raised"
          style={{ width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }}
        />
        <View className="h-3 w-3/5 rounded-full bg-raised" />
      </View>
      <View className="h-7 w-7 rounded-full bg-raised" />
    </View>
  );
}

function PulsingView({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  useEffect(() => {
    const pulse = withSequence(
      withTiming(1),
      withRepeat(withTiming(0.55, { duration: HALF_PULSE_MS }), -1, true),
    );
    opacity.set(isMotionReduced ? 1 : pulse);
  }, [opacity, isMotionReduced]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}

/** Pulses placeholder shapes. They mount after a delay, so that a quick load neither shows nor renders them. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {isVisible && <PulsingView>{children}</PulsingView>}
    </View>
  );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} index={index} />
        ))}
      </ListCard>
    </Skeleton>
  );
}
