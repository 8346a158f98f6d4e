import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { IconSquare } from './icon-square';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface ListRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  /** Trailing controls, for a row without `onPress`. */
  children?: ReactNode;
}

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2';

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconSquare icon={icon} tone={tone} size={36} />
      <View className="flex-1">
        <Typography weight={500}>{title}</Typography>
        {subtitle ? (
          <Typography variant="small" color="muted">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography variant="small" color="muted" className="max-w-[35%] text-right">
          {value}
        </Typography>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable feedback="fill" onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
