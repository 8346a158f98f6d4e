import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { mergeClassNames, SOFT_FILLS } from './class-names';
import { Icon, type IconName } from './icon';
import { Typography } from './typography';

type IconSquareProps = { tone: Tone; size?: number } & ({ icon: IconName } | { text: string });

export function IconSquare({ tone, size = 40, ...content }: IconSquareProps): ReactElement {
  return (
    <View
      aria-hidden
      className={mergeClassNames('items-center justify-center', SOFT_FILLS[tone])}
      style={{ minWidth: size, minHeight: size, borderRadius: size / 3 }}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={tone} />
      ) : (
        <Typography variant={size < 40 ? 'micro' : 'strong'} weight={700} color={tone}>
          {content.text}
        </Typography>
      )}
    </View>
  );
}
