import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '@/hooks/use-services';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

export type SwipeButtonProps = Pick<
  PressableProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeRowProps {
  onDelete(): void;
  /** Spread `swipeButtonProps` on the row's button: screen-reader users cannot swipe. */
  children(swipeButtonProps: SwipeButtonProps): ReactNode;
}

/** Reveals Delete on a swipe. In a recycling list, give it the item's key so that it closes. */
export function SwipeRow({ onDelete, children }: SwipeRowProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const renderDeleteButton = (): ReactElement => (
    <Touchable
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={() => onDelete()}
      className="min-w-[88px] items-center justify-center gap-0.5 bg-destructive px-2"
    >
      <Icon name="trash-outline" color="white" />
      <Typography variant="small" weight={600} color="white">
        {t('common.delete')}
      </Typography>
    </Touchable>
  );
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => device.playHaptic('impact')}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <View className={isOpen ? 'bg-raised' : 'bg-surface'}>
        {children({
          // The release that ends a swipe must not also press the row.
          disabled: isOpen,
          accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
          onAccessibilityAction: () => onDelete(),
        })}
      </View>
    </Swipeable>
  );
}
