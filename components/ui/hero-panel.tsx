import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './class-names';

/** The blue card; a screen has at most one. */
export function HeroPanel({ className, children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={mergeClassNames('overflow-hidden rounded-hero bg-primary p-[22px]', className)}
    >
      <View className="absolute -right-11 -top-14 h-[170px] w-[170px] rounded-full bg-white opacity-10" />
      <View className="absolute -bottom-14 -left-11 h-[110px] w-[110px] rounded-full bg-white opacity-[0.06]" />
      {children}
    </View>
  );
}
