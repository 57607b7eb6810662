import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSlice } from './Card';
import { LongList } from './Screen';

export interface RowGroup<Item> {
  key: string;
  heading: ReactNode;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  groups: readonly RowGroup<Item>[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?(): void;
  testID?: string;
}

/** Headed cards of rows, of any length. It goes inside a `Frame`. */
export function GroupedList<Item>({ groups, keyOf, renderRow, ...list }: GroupedListProps<Item>): ReactElement {
  // Position −1 is the group's heading.
  const cells = useMemo(
    () =>
      groups.flatMap((group) =>
        Array.from({ length: group.items.length + 1 }, (_, at) => ({ group, position: at - 1 })),
      ),
    [groups],
  );
  return (
    <LongList
      {...list}
      data={cells}
      getItemType={({ position }) => (position < 0 ? 'heading' : 'row')}
      keyExtractor={({ group, position }) =>
        position < 0 ? `heading ${group.key}` : keyOf(group.items[position] as Item)
      }
      renderItem={({ item: { group, position } }) =>
        position < 0 ? (
          <View style={{ paddingTop: 8, paddingBottom: 6 }}>{group.heading}</View>
        ) : (
          <CardSlice first={position === 0} last={position === group.items.length - 1}>
            {renderRow(group.items[position] as Item)}
          </CardSlice>
        )
      }
    />
  );
}
