import { categoriesOf } from '@jorakhata/domain/stock/categories';
import type { Product } from '@jorakhata/domain/stock/product';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { chipOf, inCategory } from '@/services/stock/category-filter';
import { searchProducts } from '@/services/stock/product-search';
import { useDeferredShelf } from './useDeferredShelf';

interface TallyList {
  shown: Product[] | undefined;
  total: number;
  filters: { value: string; label: string }[];
}

/** The products of a stock-take: all, those left, those counted, or one category. */
export function useTallyList(
  typed: string,
  filter: string,
  counted: ReadonlyMap<string, unknown> | undefined,
): TallyList {
  const { t } = useTranslation();
  const query = useDeferredValue(typed);
  const { product: products, areProductsLoaded: isLoaded } = useDeferredShelf();
  const all = useMemo(() => (isLoaded ? searchProducts(products, '') : []), [isLoaded, products]);
  const categories = useMemo(() => categoriesOf(all), [all]);

  const shown = useMemo(() => {
    if (!counted || !isLoaded) return undefined;
    const found = searchProducts(products, query);
    if (filter === 'all') return found;
    if (filter !== 'left' && filter !== 'counted')
      return found.filter(inCategory(categories, filter));
    return found.filter(({ id }) => counted.has(id) === (filter === 'counted'));
  }, [products, isLoaded, categories, query, filter, counted]);

  const filters = [
    { value: 'all', label: t('kit.all') },
    { value: 'left', label: t('stock.take.left') },
    { value: 'counted', label: t('stock.take.counted') },
    ...categories.map(chipOf),
  ];
  return { shown, total: all.length, filters };
}
