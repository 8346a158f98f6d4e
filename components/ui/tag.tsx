import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken, Tone } from '@/lib/theme';

import { mergeClassNames, SOFT_FILLS } from './class-names';
import { Icon, type IconName } from './icon';
import { Typography } from './typography';

type TagTone = Tone | 'neutral' | 'onHero';

interface TagProps {
  label: string;
  tone?: TagTone;
  icon?: IconName;
}

function getAppearance(tone: TagTone): { fill: string; color: ColorToken } {
  if (tone === 'neutral') return { fill: 'bg-raised', color: 'secondary' };
  if (tone === 'onHero') return { fill: 'bg-primary-deep', color: 'white' };
  return { fill: SOFT_FILLS[tone], color: tone };
}

export const Tag = memo(function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { fill, color } = getAppearance(tone);
  return (
    <View
      className={mergeClassNames(
        'max-w-full shrink flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        fill,
      )}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Typography variant="micro" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
});
