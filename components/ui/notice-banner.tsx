import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Button, type ButtonProps } from './button';
import { mergeClassNames, SOFT_FILLS } from './class-names';
import { Icon, type IconName } from './icon';
import { Typography } from './typography';

interface NoticeBannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Scaled with the font, so that large text moves the action to its own row. */
const MIN_TEXT_WIDTH = 160;

export function NoticeBanner({ tone, icon, title, message, action }: NoticeBannerProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(
        'min-h-11 flex-row flex-wrap items-center justify-end gap-2.5 rounded-control px-3.5 py-2.5',
        SOFT_FILLS[tone],
      )}
    >
      <View
        className="max-w-full grow flex-row items-center gap-2.5"
        style={{ flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }}
      >
        <Icon name={icon} color={tone} />
        <View className="flex-1">
          {title ? (
            <Typography variant="small" weight={600}>
              {title}
            </Typography>
          ) : null}
          <Typography variant="small">{message}</Typography>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          isCompact
          variant={tone === 'amber' ? 'warning' : 'primary'}
          className="max-w-full"
        />
      )}
    </View>
  );
}
