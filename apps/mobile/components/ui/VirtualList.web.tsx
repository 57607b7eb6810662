import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import type { VirtualListProps } from './VirtualList';

/** FlashList recycles rows out of order, and a browser's keyboard and screen readers follow the order of the page. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlatList
      {...(props as FlatListProps<Item>)}
      initialNumToRender={14}
      windowSize={5}
      maxToRenderPerBatch={20}
      updateCellsBatchingPeriod={16}
      tabIndex={0}
    />
  );
}
