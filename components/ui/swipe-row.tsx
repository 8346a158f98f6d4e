import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '@/hooks/use-services';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

export type DeleteActionProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeRowProps {
  onDelete(): void;
  /** Spread `deleteActionProps` on the row's button: screen-reader users cannot swipe. */
  children(deleteActionProps: DeleteActionProps): ReactNode;
}

/** Reveals Delete on a swipe. In a recycling list, give it the item's key so that it closes. */
export function SwipeRow({ onDelete, children }: SwipeRowProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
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
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => device.playHaptic('impact')}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <View className={isOpen ? 'bg-raised' : 'bg-surface'}>
        {children({
          accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
          onAccessibilityAction: () => onDelete(),
        })}
        {/* A press on an open row closes it instead of activating it. */}
        {isOpen && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => swipeableRef.current?.close()}
            className="absolute inset-0"
          />
        )}
      </View>
    </Swipeable>
  );
}
