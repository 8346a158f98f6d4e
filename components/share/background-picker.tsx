import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { GroupLabel } from '@/components/ui/group-label';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { PALETTES } from '@/lib/theme';

/** The light theme's tones are dark enough for white text. */
export const BACKGROUND_COLORS = {
  blue: PALETTES.light.primary,
  navy: PALETTES.light.ink,
  green: PALETTES.light.green,
  pink: PALETTES.light.pink,
  violet: PALETTES.light.violet,
};
export type BackgroundName = keyof typeof BACKGROUND_COLORS;

interface BackgroundPickerProps {
  value: BackgroundName;
  onChange(value: BackgroundName): void;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel label={t('share.background')} />
      <View role="radiogroup" aria-label={t('share.background')} className="flex-row gap-3">
        {(Object.keys(BACKGROUND_COLORS) as BackgroundName[]).map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`share.${name}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            className={mergeClassNames(
              'h-[52px] w-[52px] items-center justify-center rounded-control',
              name === value ? 'border-2 border-text' : 'border border-outline',
            )}
            style={{ backgroundColor: BACKGROUND_COLORS[name] }}
          >
            {name === value && <Icon name="checkmark" color="white" />}
          </Touchable>
        ))}
      </View>
    </>
  );
}
