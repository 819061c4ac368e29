import type { Bill } from '../documents/bill';
import { type GoodsReturn, portionOf, returnablePortions } from '../documents/goods-return';
import { costOf, type StockLevel } from '../stock/level';

export function isSoldWithoutCost({ saleCount, costMilliPaisa }: StockLevel): boolean {
  return saleCount > 0 && costMilliPaisa === undefined;
}

/**
 * Fills in missing costs from `levels` (by product id), and gives the sale and returns that
 * changed. An existing cost never changes. `returns` must be oldest first.
 */
export function withLateCosts(
  sale: Bill,
  returns: readonly GoodsReturn[],
  levels: ReadonlyMap<string, StockLevel>,
): (Bill | GoodsReturn)[] {
  const gaining = new Set<string>();
  const items = sale.items.map((item) => {
    const level = levels.get(item.productId ?? '');
    if (!level || item.unitCostPaisa !== undefined) return item;
    gaining.add(sale.id);
    return { ...item, unitCostPaisa: costOf(level, item.factor) };
  });
  const costed = { ...sale, items };

  const earlier: GoodsReturn[] = [];
  for (const goodsReturn of returns) {
    const lines = returnablePortions(costed, earlier);
    const returned = goodsReturn.items.map((item) => {
      const left = lines[item.itemIndex];
      if (item.costPaisa !== undefined || left?.costPaisa === undefined || left.qty <= 0) {
        return item;
      }
      gaining.add(goodsReturn.id);
      return { ...item, costPaisa: portionOf(left, item.qty).costPaisa };
    });
    earlier.push({ ...goodsReturn, items: returned });
  }
  return [costed, ...earlier].filter(({ id }) => gaining.has(id));
}
