import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './class-names';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={mergeClassNames(
        'overflow-hidden rounded-card border border-border bg-surface p-4',
        className,
      )}
    />
  );
}

const DIVIDER = <View className="h-px bg-border" />;

/** A few rows in one card, with dividers. For a long list, use CardList. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="p-0">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && DIVIDER}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
