import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export type VirtualListProps<Item> = FlashListProps<Item>;

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  // A new row at the top should be seen, not scrolled past.
  return <FlashList {...props} keyboardDismissMode="on-drag" maintainVisibleContentPosition={{ disabled: true }} />;
}
