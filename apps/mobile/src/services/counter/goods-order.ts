import type { Product } from '@jorakhata/domain/stock/product';
import type { BooksState } from '@/database/state';
import { searchProducts } from '../stock/product-search';
import type { UsualGoods } from './buyers';

/**
 * The goods on sale: a supplier's own or a buyer's usual ones first, then the most sold. The order
 * is that of the books as they were `opened`, so that no sale moves a tile, and newer products come last.
 */
export function goodsInOrder(
  products: BooksState['product'],
  opened: Pick<BooksState, 'product' | 'stock'>,
  { supplierId, usualGoods }: { supplierId?: string; usualGoods?: UsualGoods } = {},
): Product[] {
  const salesOf = ({ id }: Product): number =>
    opened.stock.get(id)?.saleCount ?? (opened.product.has(id) ? 0 : -1);
  const isFirst = ({ id }: Product): boolean =>
    supplierId === undefined
      ? usualGoods?.has(id) === true
      : opened.stock.get(id)?.supplierIds?.includes(supplierId) === true;

  const goods = searchProducts(products, '', (product) => -salesOf(product));
  if (supplierId === undefined && !usualGoods?.size) return goods;
  return goods.filter(isFirst).concat(goods.filter((product) => !isFirst(product)));
}
