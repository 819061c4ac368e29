import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';

interface RecycledListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** Gives no more items than this, so that a long list costs no more to open than a short one. */
  firstItems: (limit: number) => readonly Item[];
  /** The list goes back to its top when this changes. */
  rewindsOn?: string;
}

const FIRST_LIMIT = 100;
/** The limit doubles when its last item is this many screens away. */
const SCREENS_AHEAD = 4;
/** FlashList keeps twice this drawn beyond the edges, which is about four rows. */
const DRAW_DISTANCE = 125;
/** About one row, for a long list that has not been scrolled yet. */
const FIRST_DRAW_DISTANCE = 30;
const LONG_LIST = 30;
/** A screenful, where FlashList would draw and measure two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };
const NO_ANCHOR = { disabled: true };

/** A list that mounts only the rows in view, and reuses them as it scrolls. */
export function RecycledList<Item>({
  firstItems,
  renderItem,
  ListEmptyComponent,
  rewindsOn,
  onEndReached,
  ...rest
}: RecycledListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const [limit, setLimit] = useState(FIRST_LIMIT);
  const [hasScrolled, setScrolled] = useState(false);
  const data = useMemo(() => firstItems(limit), [firstItems, limit]);
  const rows = useCommitted(
    useMemo(
      () => ({ data, renderItem, ListEmptyComponent }),
      [data, renderItem, ListEmptyComponent],
    ),
  );
  const isCut = data.length >= limit;

  useEffect(() => {
    const shown = list.current;
    return () => {
      if (rewindsOn !== undefined) shown?.scrollToOffset({ offset: 0, animated: false });
    };
  }, [rewindsOn]);

  return (
    <FlashList
      ref={list}
      {...rest}
      {...rows}
      onEndReached={isCut ? () => setLimit(2 * limit) : onEndReached}
      onEndReachedThreshold={isCut ? SCREENS_AHEAD : undefined}
      onScroll={() => setScrolled(true)}
      drawDistance={hasScrolled || data.length < LONG_LIST ? DRAW_DISTANCE : FIRST_DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      CellRendererComponent={CellFrame}
      renderScrollComponent={renderScrollView}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** FlashList's own is an animated view inside another. */
function renderScrollView(props: ScrollViewProps): ReactNode {
  return <ScrollView {...props} cssInterop={false} />;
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
  return <View {...frame} cssInterop={false} onLayout={(event) => handler.current?.(event)} />;
}

/** FlashList lays out while rendering, so it must not see data from a render that React abandons. */
function useCommitted<Value>(value: Value): Value {
  const [committed] = useState(() => createStore(() => ({ value })));
  useLayoutEffect(() => void committed.setState({ value }), [committed, value]);
  return useStore(committed, (state) => state.value);
}
