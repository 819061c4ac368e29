import type { Quantity } from '@jorakhata/domain/money/quantity';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ownName } from '@/database/selectors';
import { useDevice } from '@/providers/contexts';
import { type ReorderGroup, reorderGroupsOf, type ReorderLine } from '@/services/stock/reorder';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';
import { useToday } from '../useToday';
import { useShelfHistory } from './useShelfHistory';

interface ReorderList {
  groups: ReorderGroup[] | undefined;
  setQty: (line: ReorderLine, qty: Quantity) => void;
  /** Sends names and quantities only, since it goes to a supplier. */
  share: (lines: readonly ReorderLine[]) => Promise<void>;
}

/** A quantity that the user chose lapses once the product is ordered, so it is not ordered twice. */
function keyOf({ product, orderedQty }: ReorderLine): string {
  return `${product.id} ${orderedQty}`;
}

export function useReorderList(): ReorderList {
  const { t } = useTranslation();
  const { sharer } = useDevice();
  const format = useFormat();
  const today = useToday();
  const shop = useBooks(ownName);
  const products = useBooks((state) => state.product);
  const [chosen, setChosen] = useState<Record<string, Quantity>>({});

  const suggested = useShelfHistory(
    useCallback((books) => reorderGroupsOf(books, products, today), [products, today]),
  );
  const groups = useMemo(
    () =>
      suggested?.map(({ supplier, lines }) => ({
        supplier,
        lines: lines.map((line) => ({ ...line, qty: chosen[keyOf(line)] ?? line.qty })),
      })),
    [suggested, chosen],
  );

  return {
    groups,
    setQty: (line, qty) => setChosen({ ...chosen, [keyOf(line)]: qty }),
    share(lines) {
      const items = lines.map(
        ({ product, qty, unit }, index) =>
          `${format.digits(index + 1)}. ${product.name} — ${format.quantity(qty, unit)}`,
      );
      return sharer.shareText([t('stock.reorder.heading', { shop }), ...items].join('\n'));
    },
  };
}
