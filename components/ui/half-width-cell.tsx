import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';

interface HalfWidthCellProps {
  className?: string;
  children: ReactNode;
}

/** Half of a wrapping row, or all of it when large text needs the room. Give the row a margin of -1.5. */
export function HalfWidthCell({ className, children }: HalfWidthCellProps): ReactElement {
  return <View className={mergeClassNames('min-w-[50%] max-w-full grow p-1.5', className)}>{children}</View>;
}
