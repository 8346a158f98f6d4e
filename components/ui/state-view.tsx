import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Button, type ButtonProps } from './button';
import { mergeClassNames } from './class-names';
import type { IconName } from './icon';
import { IconSquare } from './icon-square';
import { Typography } from './typography';

interface StateViewProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** The first is primary and the rest are neutral. */
  actions?: ButtonProps[];
  /** A smaller icon at the top, for the space above a keyboard. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** An empty, error or permission state. Put it in a ScreenScrollView or a Card. */
export function StateView({
  icon,
  tone,
  title,
  message,
  actions = [],
  isCompact,
  children,
}: StateViewProps): ReactElement {
  return (
    <View className={mergeClassNames('items-center gap-2', isCompact ? 'py-3' : 'grow justify-center py-5')}>
      <View className={mergeClassNames('mb-2', !isCompact && 'rounded-[40px] border border-border p-3.5')}>
        <IconSquare icon={icon} tone={tone} size={isCompact ? 60 : 80} />
      </View>
      <Typography role="heading" aria-live="polite" variant="heading" className="max-w-full text-center">
        {title}
      </Typography>
      {message ? (
        <Typography color="muted" className="w-full max-w-[480px] text-center">
          {message}
        </Typography>
      ) : null}
      <View className={mergeClassNames('mt-2 w-full gap-2', isCompact ? 'max-w-[400px]' : 'max-w-[280px]')}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'neutral'} {...action} />
        ))}
      </View>
      {children}
    </View>
  );
}
