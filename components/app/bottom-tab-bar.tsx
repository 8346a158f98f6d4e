import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.dictionary', icon: 'book' },
  { routeName: 'translate', labelKey: 'tabs.translate', icon: 'language' },
  { routeName: 'learn', labelKey: 'tabs.learn', icon: 'school' },
  { routeName: 'my-words', labelKey: 'tabs.myWords', icon: 'bookmarks' },
  { routeName: 'more', labelKey: 'tabs.more', icon: 'ellipsis-horizontal-circle' },
] as const;

/** Five labels have to share one row, as in the platforms' own tab bars. */
const MAX_LABEL_SCALE = 1.15;

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="items-center border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-[680px] flex-row px-1">
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'blue' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-[60px] shrink grow items-center justify-center gap-0.5 py-1"
            >
              <View
                className={mergeClassNames(
                  'h-[30px] w-[52px] items-center justify-center overflow-hidden rounded-full',
                  isSelected && 'bg-blue-soft',
                )}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color={color} />
              </View>
              <Typography
                variant="micro"
                weight={isSelected ? 600 : 500}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(labelKey)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
