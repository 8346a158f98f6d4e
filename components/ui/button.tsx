import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

const VARIANTS = {
  primary: { fill: 'bg-primary', color: 'white' },
  neutral: { fill: 'bg-raised', color: 'text' },
  destructive: { fill: 'bg-destructive', color: 'white' },
  warning: { fill: 'bg-sun', color: 'ink' },
  onHero: { fill: 'bg-white', color: 'primary' },
  ghost: { fill: 'bg-transparent', color: 'blue' },
  disabled: { fill: 'bg-raised', color: 'muted' },
} satisfies Record<string, { fill: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Keeps the width, shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isBusy,
  className,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames(
        'items-center justify-center py-2',
        isCompact ? 'min-h-11 rounded-chip px-3.5' : 'min-h-[52px] rounded-control px-4',
        fill,
        className,
      )}
    >
      <View className={mergeClassNames('max-w-full flex-row items-center gap-2', isBusy && 'opacity-0')}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
        <Typography
          variant={isCompact ? 'small' : 'body'}
          weight={600}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Typography>
      </View>
      {isBusy && <ActivityIndicator aria-hidden className="absolute" color={palette[color]} />}
    </Touchable>
  );
}
