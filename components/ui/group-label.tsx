import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Typography } from './typography';

interface GroupLabelProps {
  label: string;
  className?: string;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

export function GroupLabel({ label, className, children }: GroupLabelProps): ReactElement {
  return (
    <View className={mergeClassNames('flex-row items-center justify-between gap-3 px-1 pt-1.5', className)}>
      <Typography role="heading" variant="label" color="muted" className="shrink">
        {label}
      </Typography>
      {children}
    </View>
  );
}
