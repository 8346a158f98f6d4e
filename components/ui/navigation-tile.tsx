import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { mergeClassNames } from './class-names';
import type { IconName } from './icon';
import { IconSquare } from './icon-square';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface NavigationTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Shown beside the icon, such as a due count. */
  badge?: ReactNode;
  /** Replaces the equal share of the row. */
  className?: string;
  onPress(): void;
}

/** Half of a `flex-row gap-3` pair. */
export function NavigationTile({
  icon,
  tone,
  title,
  subtitle,
  badge,
  className = 'flex-1',
  onPress,
}: NavigationTileProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      className={mergeClassNames('rounded-card border border-border bg-surface p-4 md:p-6', className)}
    >
      <View className="mb-3 flex-row flex-wrap items-start justify-between gap-1 md:mb-6">
        <IconSquare icon={icon} tone={tone} size={44} />
        {badge}
      </View>
      <Typography variant="strong">{title}</Typography>
      <Typography variant="small" color="muted">
        {subtitle}
      </Typography>
    </Touchable>
  );
}
