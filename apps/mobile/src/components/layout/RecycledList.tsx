import {
  cloneElement,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { type DrawnRows, rowsToFill, slotsFor } from './drawn-rows';

interface RecycledListProps {
  count: number;
  /** One view, with a key that follows its item. It keeps no state, as its view is reused. */
  renderRow: (index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** The list goes back to its top when this changes. */
  rewindsOn?: string;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** A list of no more rows than this is drawn whole, and never measured. */
const SHORT_LIST = 12;
/** A longer one starts with enough rows to tell how many fill the screen. */
const SAMPLE: DrawnRows = { first: 0, end: 3, heightsAbove: [], spaceAbove: 0, usualHeight: 60 };
/** How far beyond its edges a list is drawn once it has been scrolled, in points. */
const DRAW_DISTANCE = 200;
const ROWS_READ_AHEAD = 30;

/**
 * A list that mounts only the rows in view, and reuses their views when its items change. They are
 * laid out as an ordinary column, so they can be of any height and are in place in the first frame.
 */
export function RecycledList({
  count,
  renderRow,
  header,
  footer,
  onEndReached,
  rewindsOn,
  contentContainerStyle,
}: RecycledListProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const offset = useRef(0);
  const [drawn, setDrawn] = useState(SAMPLE);
  const isShort = count <= SHORT_LIST;
  if (isShort && (drawn.first > 0 || drawn.end < count)) setDrawn({ ...SAMPLE, end: count });
  const [first, end] = [Math.min(drawn.first, count), Math.min(drawn.end, count)];
  const rows = Array.from({ length: end - first }, (_, index) => renderRow(first + index));

  function fill(): void {
    if (isShort || !column.current) return;
    // A tab that is not shown has no height.
    const height = scroller.current?.getNativeScrollRef()?.offsetHeight;
    if (!height) return;
    const beyond = offset.current > 0 ? DRAW_DISTANCE : 0;
    const top = offset.current - column.current.offsetTop - beyond;
    const drawnHeights = rowHeightsIn(column.current, drawn.spaceAbove);
    const next = rowsToFill(drawn, { count, drawnHeights, top, bottom: top + height + 2 * beyond });
    if (next !== drawn) setDrawn(next);
  }

  useLayoutEffect(() => {
    if (offset.current > 0) scroller.current?.scrollTo({ y: 0, animated: false });
    offset.current = 0;
  }, [rewindsOn]);

  const refill = useEffectEvent(fill);
  useLayoutEffect(() => refill(), [count, drawn, rewindsOn]);

  const isNearEnd = count > 0 && count - end <= Math.min(2 * first, ROWS_READ_AHEAD);
  const readMore = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) readMore();
  }, [isNearEnd, count]);

  return (
    <ScrollView
      ref={scroller}
      cssInterop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        fill();
      }}
      onLayout={fill}
      onContentSizeChange={fill}
    >
      {header}
      <View
        ref={column}
        cssInterop={false}
        style={{ paddingTop: drawn.spaceAbove, paddingBottom: (count - end) * drawn.usualHeight }}
      >
        <Recycled rows={rows} />
      </View>
      {footer}
    </ScrollView>
  );
}

/** From one row's bottom to the next one's, so that a margin counts. */
function rowHeightsIn(column: View, spaceAbove: number): number[] {
  const top = column.getBoundingClientRect().top + spaceAbove;
  const bottoms = Array.from(column.children, (row) => row.getBoundingClientRect().bottom);
  return bottoms.map((bottom, index) => bottom - (bottoms[index - 1] ?? top));
}

function Recycled({ rows }: { rows: readonly ReactElement[] }): ReactNode {
  const keys = rows.map(({ key }) => String(key));
  const [before, setBefore] = useState(() => slotsFor(keys, new Map()));
  const slots = slotsFor(keys, before);
  if (slots !== before) setBefore(slots);
  return rows.map((row) => cloneElement(row, { key: slots.get(String(row.key)) }));
}
