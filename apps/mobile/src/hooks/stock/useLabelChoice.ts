import { useMemo } from 'react';
import { lacksMakersCode } from '@/services/stock/barcode/labels';
import { type ProductMatch, sizeKey, sizesOf } from '@/services/stock/barcode/product-codes';
import { searchProducts } from '@/services/stock/product-search';
import { useBooks } from '../useBooks';
import { type Choosing, useChoice } from '../useChoice';

export const LABEL_FILTERS = ['all', 'unmarked'] as const;
export type LabelFilter = (typeof LABEL_FILTERS)[number];

interface LabelChoice extends Choosing<ProductMatch> {
  listed: ProductMatch[];
  /** It outlasts the search and the filter that each was chosen under. */
  chosen: ProductMatch[];
}

/** The products and packs to label: those of one product if it is named, and otherwise any. */
export function useLabelChoice(
  productId: string | undefined,
  query: string,
  filter: LabelFilter,
): LabelChoice {
  const products = useBooks((state) => state.product);
  const { isChosen, choose } = useChoice(sizeKey, productId ? [productId] : []);

  const all = useMemo(() => searchProducts(products, '').flatMap(sizesOf), [products]);
  const listed = useMemo(() => {
    if (productId) return all.filter(({ product }) => product.id === productId);
    const found = searchProducts(products, query).flatMap(sizesOf);
    return filter === 'all' ? found : found.filter(lacksMakersCode);
  }, [all, products, productId, query, filter]);

  return { listed, chosen: all.filter(isChosen), isChosen, choose };
}
