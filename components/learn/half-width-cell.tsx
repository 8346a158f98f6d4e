import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Half of a wrapping row, or all of it when large text needs the room. Give the row a margin of -1.5. */
export function HalfWidthCell({ children }: { children: ReactNode }): ReactElement {
  return <View className="min-w-[50%] max-w-full grow p-1.5">{children}</View>;
}
