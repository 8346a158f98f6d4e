import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';

import { mergeClassNames } from './class-names';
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
  const isTab = leading === 'none';
  const stackVariant = subtitle ? 'strong' : 'heading';
  return (
    <View
      className={mergeClassNames(
        'min-h-[62px] flex-row items-center gap-3 px-5 py-2',
        isTab && 'flex-wrap content-center gap-y-1',
      )}
    >
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress}
        />
      )}
      {/* With large text, a tab's buttons move to a second row instead of breaking its title. */}
      <View className={isTab ? 'max-w-full grow' : 'flex-1'}>
        <Typography role="heading" variant={isTab ? 'title' : stackVariant} numberOfLines={3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View className="max-w-full flex-row items-center gap-2">{children}</View>
    </View>
  );
}
