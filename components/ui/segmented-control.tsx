import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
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
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'flex-row flex-wrap rounded-control border border-border p-[3px]',
        isInset ? 'bg-inset' : 'bg-surface',
      )}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'blue' : 'muted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => {
              device.playHaptic('selection');
              onChange(segment.value);
            }}
            className={mergeClassNames(
              'min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-chip px-1',
              isSelected && 'bg-blue-soft',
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
  );
}
