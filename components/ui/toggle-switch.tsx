import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Touchable } from './touchable';

interface ToggleSwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleSwitch({ label, isOn, onChange }: ToggleSwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center"
    >
      <View
        className={mergeClassNames(
          'w-[52px] rounded-full p-[3px]',
          isOn ? 'items-end bg-primary' : 'items-start bg-outline',
        )}
      >
        <View className="h-[26px] w-[26px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
