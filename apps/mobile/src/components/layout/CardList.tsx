import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { SectionTitle } from '../ui/Card';
import { Spinner } from '../ui/Placeholder';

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
}

interface RowCell<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

type Cell<Item> = { title: string } | RowCell<Item>;

const PADDING = { paddingHorizontal: 16, paddingBottom: 80 };
/** FlashList keeps twice this drawn beyond the edges, which is about four rows. */
const DRAW_DISTANCE = 125;
/** A screenful, where FlashList would draw and measure two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/** A list of any length, drawn as one card per section. */
export function CardList<Item>({
  sections,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const cells = useMemo(() => sections?.flatMap(cellsOf), [sections]);
  const rows = useCommitted(
    useMemo(
      () => ({
        data: cells,
        renderItem: ({ item: cell }: { item: Cell<Item> }) =>
          'item' in cell ? (
            <CardRow {...cell} renderItem={renderItem} />
          ) : (
            <View className="pt-3">
              <SectionTitle>{cell.title}</SectionTitle>
            </View>
          ),
      }),
      [cells, renderItem],
    ),
  );
  return (
    <FlashList
      {...rows}
      keyExtractor={(cell, index) => ('item' in cell ? keyOf(cell.item) : `title ${index}`)}
      getItemType={(cell) => ('item' in cell ? 'row' : 'title')}
      CellRendererComponent={CellFrame}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      ListHeaderComponent={<View className={header ? 'gap-2 pt-3' : 'pt-1'}>{header}</View>}
      ListEmptyComponent={<View>{rows.data ? empty : <Spinner />}</View>}
      ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
    />
  );
}

/**
 * A layout event can arrive after its row has moved up a list that got shorter. FlashList throws
 * if the handler for the old position gets it, so it goes to the row's present handler.
 */
function CellFrame({ onLayout, ...frame }: ViewProps): ReactNode {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);
  return <View {...frame} onLayout={(event) => handler.current?.(event)} />;
}

function CardRow<Item>({
  item,
  isFirst,
  isLast,
  renderItem,
}: RowCell<Item> & Pick<CardListProps<Item>, 'renderItem'>): ReactNode {
  return (
    <View
      className={`overflow-hidden bg-card ${isFirst ? 'mt-2 rounded-t-2xl' : 'border-t border-line'} ${isLast ? 'rounded-b-2xl' : ''}`}
    >
      {renderItem(item)}
    </View>
  );
}

/** FlashList lays out while rendering, so it must not see data from a render that React abandons. */
function useCommitted<Value>(value: Value): Value {
  const [committed] = useState(() => createStore(() => ({ value })));
  useLayoutEffect(() => void committed.setState({ value }), [committed, value]);
  return useStore(committed, (state) => state.value);
}

function cellsOf<Item>({ title, items }: ListSection<Item>): Cell<Item>[] {
  const rows = items.map((item, index) => ({
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title !== undefined && rows.length > 0 ? [{ title }, ...rows] : rows;
}
