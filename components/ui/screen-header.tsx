import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';

import { IconButton } from './icon-button';
import { Typography } from './typography';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab screen has no leading button and a larger title. */
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?(): void;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress = goBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const stackVariant = subtitle ? 'strong' : 'heading';
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-5 py-2">
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress}
        />
      )}
      <View className="flex-1">
        <Typography role="heading" variant={leading === 'none' ? 'title' : stackVariant} numberOfLines={3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View className="max-w-[48%] flex-row items-center gap-2">{children}</View>
    </View>
  );
}
