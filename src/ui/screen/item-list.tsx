import type { ComponentProps, ReactElement } from 'react';

import { GroupItem } from '../group';
import { ScreenList } from './screen-scroll';

export interface ListItem {
  key: string;
  /** Items of one type recycle each other's views. */
  type: string;
  render: () => ReactElement;
}

export function createItem(key: string, element: ReactElement): ListItem {
  return { key, type: key, render: () => element };
}

/** Returns the items that draw `rows` as one Group. Only visible rows are rendered. */
export function createGroupItems<Row>(
  groupKey: string,
  rows: readonly Row[],
  renderRow: (row: Row) => ReactElement,
): ListItem[] {
  return rows.map((row, index) => ({
    key: `${groupKey}/${index}`,
    type: 'row',
    render: () => (
      <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRow(row)}
      </GroupItem>
    ),
  }));
}

type ItemListProps = Omit<ComponentProps<typeof ScreenList<ListItem>>, 'data' | 'renderItem'> & {
  items: ListItem[];
};

/** A ScreenList of mixed content, such as several headed groups. */
export function ItemList({ items, ...props }: ItemListProps) {
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => item.render()}
      {...props}
    />
  );
}
