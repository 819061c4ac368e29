import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { applyChange } from '@jorakhata/domain/stock/costing';
import { saleOf } from '@jorakhata/domain/stock/fold';
import type { Books } from '@/database/books';
import { levelOf } from '@/database/selectors';
import { StoredMoves } from '@/database/stock/stored-moves';

/** What posting a return would gain, or below zero lose: damaged goods, or a refund off their cost. */
export async function gainOnReturn(books: Books, goodsReturn: GoodsReturn): Promise<Paisa> {
  // Short goods only make their delivery smaller.
  const items = goodsReturn.items.filter(({ reason }) => reason !== 'short');
  let gainPaisa = 0;
  for (const move of effectsOf({ ...goodsReturn, items }).stockMoves) {
    const level = levelOf(books.state.getState(), move.productId);
    const { deliveredAt } = goodsReturn;
    const delivered =
      deliveredAt === undefined
        ? []
        : await new StoredMoves(books.read, move.productId).at(deliveredAt);
    const cost = saleOf(move, delivered)?.costMilliPaisa ?? level.costMilliPaisa;
    if (cost !== undefined) gainPaisa += applyChange(level, move.change, cost).gainPaisa ?? 0;
  }
  return gainPaisa;
}
