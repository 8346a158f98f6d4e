import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { useServices } from '@/hooks/use-services';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { SlidingThumb, type ThumbSlide } from './sliding-thumb';
import { Touchable } from './touchable';
import { Typography } from './typography';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Read by screen readers instead of `label`. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** For use inside a card. */
  isInset?: boolean;
}

/** Segments share one row, and wrap when large text leaves no room. */
export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  isInset,
}: SegmentedControlProps<Value>): ReactElement {
  const { device } = useServices();
  const framesRef = useRef(new Map<Value, LayoutRectangle>());
  // The thumb exists only while it slides, so mounting the control needs no animation and no second render.
  const [pendingSlide, setPendingSlide] = useState<(ThumbSlide & { value: Value }) | null>(null);
  // `onChange` may apply the value later or never, as when it opens a sheet.
  const slide = pendingSlide?.value === value ? pendingSlide : null;
  const endSlide = useCallback(() => setPendingSlide(null), []);

  function selectSegment(newValue: Value): void {
    const from = framesRef.current.get(value);
    const to = framesRef.current.get(newValue);
    if (from && to && newValue !== value) setPendingSlide({ from, to, value: newValue });
    device.playHaptic('selection');
    onChange(newValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'rounded-control border border-border p-[3px]',
        isInset ? 'bg-inset' : 'bg-surface',
      )}
    >
      <View className="flex-row flex-wrap">
        {slide && <SlidingThumb key={value} from={slide.from} to={slide.to} onEnd={endSlide} />}
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const color = isSelected ? 'blue' : 'muted';
          return (
            <Touchable
              key={segment.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={segment.accessibilityLabel ?? segment.label}
              onPress={() => selectSegment(segment.value)}
              onLayout={({ nativeEvent }) => framesRef.current.set(segment.value, nativeEvent.layout)}
              className={mergeClassNames(
                'min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-chip px-1',
                isSelected && !slide && 'bg-blue-soft',
              )}
            >
              {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
              <Typography
                variant="small"
                weight={isSelected ? 600 : 500}
                color={color}
                className="shrink text-center"
              >
                {segment.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
