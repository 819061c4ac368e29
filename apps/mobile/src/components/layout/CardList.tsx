import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { ReactElement, ReactNode } from 'react';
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

const PADDING = { paddingHorizontal: 16, paddingBottom: 80 };
const STYLES = themedStyles(({ card, line }) => ({
  row: { backgroundColor: card },
  first: { overflow: 'hidden', marginTop: 8, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  later: { borderTopWidth: 1, borderColor: line },
  last: { overflow: 'hidden', borderBottomLeftRadius: 16, borderBottomRightRadius: 16 },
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
  const shown = sections?.filter(({ items }) => items.length > 0) ?? [];

  function renderRow(index: number): ReactElement {
    let start = 0;
    for (const [place, section] of shown.entries()) {
      const { title, items } = section;
      if (index === start && title !== undefined)
        return <ListTitle key={`title ${place}`} title={title} />;
      start += rowCountOf(section);
      const at = index - (start - items.length);
      const item = items[at];
      if (item === undefined) continue;
      const edges = { isFirst: at === 0, isLast: at === items.length - 1 };
      return <CardRow key={keyOf(item)} item={item} renderItem={renderItem} {...edges} />;
    }
    throw new RangeError(`The list has no row ${index}`);
  }

  return (
    <RecycledList
      count={sumOf(shown, rowCountOf)}
      renderRow={renderRow}
      header={<View className={header ? 'gap-2 pt-3' : 'pt-1'}>{header}</View>}
      footer={
        <>
          {shown.length === 0 && (sections ? empty : <Spinner />)}
          {footer ? <View className="gap-3 pt-3">{footer}</View> : null}
        </>
      }
      onEndReached={onEndReached}
      rewindsOn={rewindsOn}
      contentContainerStyle={PADDING}
    />
  );
}

function rowCountOf({ title, items }: ListSection<unknown>): number {
  return items.length + (title === undefined ? 0 : 1);
}

function ListTitle({ title }: { title: string }): ReactNode {
  return (
    <View className="pt-3">
      <SectionTitle>{title}</SectionTitle>
    </View>
  );
}

interface CardRowProps<Item> extends Pick<CardListProps<Item>, 'renderItem'> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

function CardRow<Item>({ item, isFirst, isLast, renderItem }: CardRowProps<Item>): ReactNode {
  const { row, first, later, last } = STYLES[useScheme()];
  return (
    // Flattened, it would move its children, and so lose the keyboard, on becoming first or last.
    <View
      collapsable={false}
      cssInterop={false}
      style={[row, isFirst ? first : later, isLast && last]}
    >
      {renderItem(item)}
    </View>
  );
}
