import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { GroupLabel } from './group-label';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Consecutive items with the same label share one card, under that label. */
  getGroupLabel?(item: Item): string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onEndReached?(): void;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

/** The gutter and the scrolling behaviour of every FlashList. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 20, paddingBottom: 20 },
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
} as const;

/** A virtualised, scrolling ListCard. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  getGroupLabel,
  header,
  footer,
  onEndReached,
  scrollResetKey,
}: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function isSameGroup(item: Item, neighbour: Item | undefined): boolean {
    return neighbour !== undefined && getGroupLabel?.(item) === getGroupLabel?.(neighbour);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isSameGroup(item, items[index - 1]);
    const isLast = !isSameGroup(item, items[index + 1]);
    return (
      <View>
        {isFirst && getGroupLabel && <GroupLabel label={getGroupLabel(item)} className="mb-2" />}
        <View
          className={mergeClassNames(
            'overflow-hidden border-x border-t border-border bg-surface',
            isFirst && 'rounded-t-card',
            isLast && 'mb-3 rounded-b-card border-b',
          )}
        >
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
    />
  );
}
