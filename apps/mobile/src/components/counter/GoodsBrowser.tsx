import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { goodsInOrder } from '@/services/counter/goods-order';
import type { Till } from '@/services/counter/till';
import {
  categoriesOnSale,
  categoryChipOf,
  type CategoryFilter,
  inCategory,
} from '@/services/stock/category-filter';
import { Covered } from '../layout/Covered';
import { FilterChips } from '../ui/Chips';
import { GoodsGrid } from './GoodsGrid';

export type GoodsFilter = 'all' | CategoryFilter;

interface GoodsBrowserProps {
  till: Till;
  filter: GoodsFilter;
  onFilter: (filter: GoodsFilter) => void;
  onPick: (product: Product) => void;
  /** Stands before the chips. */
  leading: ReactNode;
  /** Shown over the grid, which keeps its place underneath. */
  cover: ReactNode;
}

/** Past this many, searching is quicker than scrolling the chips. */
const MOST_CATEGORIES = 30;

/** The grid of goods, under its category chips. */
export function GoodsBrowser({
  till,
  filter,
  onFilter,
  onPick,
  leading,
  cover,
}: GoodsBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  const [opened] = useState(() => books.state.getState());
  const products = useBooks((state) => state.product);
  const supplierId = useStore(till.cart, ({ kind, contactId }) =>
    kind === 'purchase' ? contactId : undefined,
  );
  const usualGoods = useStore(till.usualGoods);
  const all = useMemo(
    () => goodsInOrder(products, opened, { supplierId, usualGoods }),
    [products, opened, supplierId, usualGoods],
  );
  const categories = useBooks((state) => categoriesOnSale(state.product));
  const goods = useMemo(
    () => (filter === 'all' ? all : all.filter(inCategory(categories, filter))),
    [all, categories, filter],
  );

  return (
    <>
      <View className="flex-row items-center py-1 pl-4">
        {leading}
        <View className="-ml-2 flex-1 overflow-hidden px-4">
          <FilterChips<GoodsFilter>
            value={filter}
            onChange={onFilter}
            options={[
              { value: 'all', label: t('counter.bestSellers') },
              ...categories.slice(0, MOST_CATEGORIES).map(categoryChipOf),
            ]}
          />
        </View>
      </View>
      <View className="flex-1">
        <Covered by={cover}>
          <GoodsGrid till={till} goods={goods} filter={filter} onPick={onPick} />
        </Covered>
      </View>
    </>
  );
}
