import { productDoubts } from '@jorakhata/domain/doubts';
import { priceAndLevelFormSchema } from '@jorakhata/domain/stock/forms';
import { costOf } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { useState } from 'react';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { levelOf } from '@/database/selectors';
import type { Format } from '@/language/format';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeProducts } from '@/services/stock/products';
import { toast } from '../toast';
import { useConfirmFigures } from '../useConfirmFigures';
import { useFormat } from '../useFormat';

export type TypedPriceAndLevel = z.input<typeof priceAndLevelFormSchema>;

interface PriceEdit {
  /** The product as it was when the typing began. */
  opened: Product;
  /** Only the figures that differ from it. */
  typed: Partial<TypedPriceAndLevel>;
}

export interface PriceEdits {
  /** By product. It is a store, so that a key redraws only its own row. */
  edits: StoreApi<ReadonlyMap<string, PriceEdit>>;
  type: (product: Product, figure: keyof TypedPriceAndLevel, text: string) => void;
  /** Saves all of them or none. `onWrong` is called if a figure cannot be read. */
  save: (onWrong: () => void) => Promise<void>;
}

export function figuresOf(
  format: Format,
  { salePricePaisa, lowStockAt }: Product,
): TypedPriceAndLevel {
  return {
    salePricePaisa: format.moneyAsTyped(salePricePaisa),
    lowStockAt: lowStockAt === undefined ? '' : format.quantity(lowStockAt),
  };
}

/** The unsaved prices and low-stock levels of many products. */
export function usePriceEdits(): PriceEdits {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const confirmFigures = useConfirmFigures();
  const [edits] = useState(() => createStore<ReadonlyMap<string, PriceEdit>>(() => new Map()));

  return {
    edits,
    type(product, figure, text) {
      const next = new Map(edits.getState());
      const { opened = product, typed: before } = next.get(product.id) ?? {};
      const typed = { ...before, [figure]: text };
      if (text === figuresOf(format, opened)[figure]) delete typed[figure];
      if (Object.keys(typed).length > 0) next.set(product.id, { opened, typed });
      else next.delete(product.id);
      edits.setState(next, true);
    },

    async save(onWrong) {
      const schema = priceAndLevelFormSchema.partial();
      const changes = [];
      for (const { opened, typed } of edits.getState().values()) {
        const change = schema.safeParse(typed).data;
        if (!change) {
          toast.problem(t('stock.prices.wrong', { name: opened.name }));
          return onWrong();
        }
        changes.push({ opened, change });
      }
      const doubts = changes.flatMap(({ opened, change }) => {
        const before = {
          ...opened,
          unitCostPaisa: costOf(levelOf(shop.books.state.getState(), opened.id)),
        };
        return productDoubts({ ...before, ...change }, before);
      });
      if (!(await confirmFigures(doubts))) return;
      await changeProducts(shop, changes);
      edits.setState(new Map(), true);
      toast.done(t('stock.prices.saved', { count: changes.length }));
    },
  };
}
