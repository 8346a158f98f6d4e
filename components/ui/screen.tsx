import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from './class-names';

interface ScreenProps {
  /** The tab bar below a tab screen covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** The frame of every route: background, safe areas, keyboard avoidance and a readable width on tablets. */
export function Screen({ isTab, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      {/* Android draws edge to edge and does not resize the window for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-[680px] flex-1 self-center">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen, with the gutter and the gap between blocks. */
export function ScreenScrollView({
  contentContainerClassName,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      className="flex-1"
      contentContainerClassName={mergeClassNames('grow gap-3 px-5 pb-5 pt-1', contentContainerClassName)}
    />
  );
}

/** Buttons that stay below the scrolling body, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 px-5 pb-3 pt-2">{children}</View>;
}
