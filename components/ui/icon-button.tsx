import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme';

import { mergeClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const DEFAULT_SIZE = 44;

const VARIANTS = {
  outlined: { fill: 'border border-border bg-surface', color: 'text' },
  raised: { fill: 'bg-raised', color: 'text' },
  plain: { fill: '', color: 'muted' },
  primary: { fill: 'bg-primary', color: 'white' },
  onHero: { fill: 'bg-white', color: 'primary' },
  onHeroSubtle: { fill: 'bg-primary-deep', color: 'white' },
} satisfies Record<string, { fill: string; color: ColorToken }>;

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  size?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  size = DEFAULT_SIZE,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].fill,
        isDisabled && 'opacity-50',
      )}
      style={size === DEFAULT_SIZE ? undefined : { width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color ?? VARIANTS[variant].color} />
    </Touchable>
  );
}
