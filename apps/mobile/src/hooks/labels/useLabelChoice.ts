import { useMemo, useState } from 'react';
import { lacksMakersCode } from '@/services/labels/labels';
import { sizeKey, type ProductMatch, sizesOf } from '@/services/scanner/product-codes';
import { searchProducts } from '@/services/stock/product-search';
import { useBooks } from '../useBooks';

export const LABEL_FILTERS = ['all', 'unmarked'] as const;
export type LabelFilter = (typeof LABEL_FILTERS)[number];

interface LabelChoice {
  listed: ProductMatch[];
  /** It outlasts the search and the filter that each was chosen under. */
  chosen: ProductMatch[];
  isChosen: (item: ProductMatch) => boolean;
  setChosen: (items: readonly ProductMatch[], isChosen: boolean) => void;
}

/** The products and packs to label: those of one product if it is named, and otherwise any. */
export function useLabelChoice(
  productId: string | undefined,
  query: string,
  filter: LabelFilter,
): LabelChoice {
  const products = useBooks((state) => state.product);
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set(productId ? [productId] : []));
  const isChosen = (item: ProductMatch): boolean => keys.has(sizeKey(item));

  const all = useMemo(() => searchProducts(products, '').flatMap(sizesOf), [products]);
  const listed = useMemo(() => {
    if (productId) return all.filter(({ product }) => product.id === productId);
    const found = searchProducts(products, query).flatMap(sizesOf);
    return filter === 'all' ? found : found.filter(lacksMakersCode);
  }, [all, products, productId, query, filter]);

  function setChosen(items: readonly ProductMatch[], isNowChosen: boolean): void {
    const next = new Set(keys);
    for (const key of items.map(sizeKey)) {
      if (isNowChosen) next.add(key);
      else next.delete(key);
    }
    setKeys(next);
  }

  return { listed, chosen: all.filter(isChosen), isChosen, setChosen };
}
