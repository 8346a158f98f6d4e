import type { ComponentProps, ReactElement } from 'react';

import { EntryRow } from '@/components/dictionary/entry-row';
import { SwipeRow } from '@/components/ui/swipe-row';

type DeletableEntryRowProps = ComponentProps<typeof EntryRow> & { onDelete(): void };

export function DeletableEntryRow({ onDelete, ...rowProps }: DeletableEntryRowProps): ReactElement {
  return (
    <SwipeRow key={rowProps.entry.id} onDelete={onDelete}>
      {(swipeButtonProps) => <EntryRow {...rowProps} {...swipeButtonProps} />}
    </SwipeRow>
  );
}
