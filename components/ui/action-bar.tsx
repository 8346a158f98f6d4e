import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePulse } from '@/hooks/use-motion';
import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

export interface BarAction {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  /** Makes the action a toggle, whose icon pulses on a press. */
  isSelected?: boolean;
}

function BarButton({ icon, label, onPress, color = 'secondary', isSelected }: BarAction): ReactElement {
  const { pulseStyle, startPulse } = usePulse();
  const isToggle = isSelected !== undefined;
  return (
    <Touchable
      role={isToggle ? 'switch' : 'button'}
      aria-checked={isSelected}
      onPress={() => {
        if (isToggle) startPulse();
        onPress();
      }}
      className="min-h-[60px] min-w-14 grow items-center justify-center gap-1 px-1 py-1.5"
    >
      <Animated.View style={pulseStyle}>
        <Icon name={icon} size={22} color={color} />
      </Animated.View>
      <Typography variant="micro" color="secondary">
        {label}
      </Typography>
    </Touchable>
  );
}

/** A row of labelled icon actions under a divider. It wraps when large text leaves no room. */
export function ActionBar({ actions }: { actions: BarAction[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap border-t border-border px-1">
      {actions.map((action, index) => (
        <BarButton key={index} {...action} />
      ))}
    </View>
  );
}
