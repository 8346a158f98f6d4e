import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

export interface BarAction {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  /** Makes the action a toggle for screen readers. */
  isSelected?: boolean;
}

/** A row of labelled icon actions under a divider. It wraps when large text leaves no room. */
export function ActionBar({ actions }: { actions: BarAction[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap border-t border-border px-1">
      {actions.map(({ icon, label, onPress, color = 'secondary', isSelected }, index) => (
        <Touchable
          key={index}
          role={isSelected === undefined ? 'button' : 'switch'}
          aria-checked={isSelected}
          onPress={() => onPress()}
          className="min-h-[60px] min-w-14 grow items-center justify-center gap-1 px-1 py-1.5"
        >
          <Icon name={icon} size={22} color={color} />
          <Typography variant="micro" color="secondary">
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
