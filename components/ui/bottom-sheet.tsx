import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './modal-layer';
import { Typography } from './typography';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** For content that has its own heading; `title` is still read by screen readers. */
  isTitleHidden?: boolean;
  onClose(): void;
  children: ReactNode;
}

const SHEET_STYLE = { width: '100%', maxWidth: 680, maxHeight: '85%' } as const;

export function BottomSheet({
  isVisible,
  title,
  isTitleHidden,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} label={title} onClose={onClose} className="justify-end">
      <Animated.View entering={SlideInDown.duration(240)} style={SHEET_STYLE}>
        <View
          className="shrink rounded-t-hero border border-b-0 border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="my-3 h-1 w-10 self-center rounded-full bg-outline" />
          {!isTitleHidden && (
            <Typography role="heading" variant="heading" className="px-5 pb-3">
              {title}
            </Typography>
          )}
          <ScrollView contentContainerClassName="gap-2 px-5 pb-5">{children}</ScrollView>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
