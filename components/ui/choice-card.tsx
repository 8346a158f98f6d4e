import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface ChoiceCardProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceCard({ leading, title, subtitle, isSelected, onPress }: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-option',
        isSelected ? 'border-2 border-blue bg-blue-soft p-3' : 'border border-border bg-surface p-[13px]',
      )}
    >
      {leading}
      <View className="flex-1">
        <Typography variant={subtitle ? 'strong' : 'body'} weight={600}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="small" color="secondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'blue' : 'outline'}
      />
    </Touchable>
  );
}
