import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useScheme } from '@/providers/ThemeProvider';
import { themedStyles } from '@/theme/styles';
import { SectionTitle } from '../ui/Card';
import { Spinner } from '../ui/Placeholder';
import { RecycledList } from './RecycledList';

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface CardListProps<Item> {
  /** Undefined while loading. A section with no items is left out. */
  sections: readonly ListSection<Item>[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item) => ReactNode;
  /** What scrolls away above the list, such as chips and notices. */
  header?: ReactNode;
  /** What follows the last row. */
  footer?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list goes back to its top when this changes. */
  rewindsOn?: string;
}

interface RowCell<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

type Cell<Item> = { title: string } | RowCell<Item>;

const PADDING = { paddingHorizontal: 16, paddingBottom: 80 };
const STYLES = themedStyles(({ card, line }) => ({
  row: { overflow: 'hidden', backgroundColor: card },
  first: { marginTop: 8, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  later: { borderTopWidth: 1, borderColor: line },
  last: { borderBottomLeftRadius: 16, borderBottomRightRadius: 16 },
}));

/** A list of any length, drawn as one card per section. */
export function CardList<Item>({
  sections,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
  rewindsOn,
}: CardListProps<Item>): ReactNode {
  const firstItems = useCallback((limit: number) => firstCells(sections ?? [], limit), [sections]);
  return (
    <RecycledList
      firstItems={firstItems}
      renderItem={({ item: cell }) =>
        'item' in cell ? (
          <CardRow {...cell} renderItem={renderItem} />
        ) : (
          <View className="pt-3">
            <SectionTitle>{cell.title}</SectionTitle>
          </View>
        )
      }
      keyExtractor={(cell, index) => ('item' in cell ? keyOf(cell.item) : `title ${index}`)}
      getItemType={(cell) => ('item' in cell ? 'row' : 'title')}
      ListHeaderComponent={<View className={header ? 'gap-2 pt-3' : 'pt-1'}>{header}</View>}
      ListEmptyComponent={<View>{sections ? empty : <Spinner />}</View>}
      ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
      onEndReached={onEndReached}
      rewindsOn={rewindsOn}
      contentContainerStyle={PADDING}
    />
  );
}

function CardRow<Item>({
  item,
  isFirst,
  isLast,
  renderItem,
}: RowCell<Item> & Pick<CardListProps<Item>, 'renderItem'>): ReactNode {
  const { row, first, later, last } = STYLES[useScheme()];
  return (
    <View cssInterop={false} style={[row, isFirst ? first : later, isLast && last]}>
      {renderItem(item)}
    </View>
  );
}

function firstCells<Item>(sections: readonly ListSection<Item>[], limit: number): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const { title, items } of sections) {
    if (cells.length >= limit) break;
    if (title !== undefined && items.length > 0) cells.push({ title });
    for (const [index, item] of items.slice(0, limit - cells.length).entries())
      cells.push({ item, isFirst: index === 0, isLast: index === items.length - 1 });
  }
  return cells;
}
