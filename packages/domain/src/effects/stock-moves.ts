import { baseQtyOf, type Bill, netTotals } from '../documents/bill';
import type { BookDocument } from '../documents/document';
import type { GoodsReturn } from '../documents/goods-return';
import { type Count, countTimeOf } from '../documents/stock';
import type { StockChange, StockMove } from '../stock/level';

export function stockMovesOf(document: BookDocument): StockMove[] {
  switch (document.kind) {
    case 'sale':
    case 'purchase':
      return billMoves(document);
    case 'saleReturn':
    case 'purchaseReturn':
      return returnMoves(document);
    case 'count':
      return countMoves(document);
    case 'writeOff':
      return document.items.map(({ productId, qty }, index) =>
        moveOf(document, index, productId, { kind: 'writeOff', qty: -qty }),
      );
    case 'entry':
    case 'reversal':
    case 'expense':
    case 'cashAdjustment':
    case 'transfer':
      return [];
  }
}

function countMoves(count: Count): StockMove[] {
  return count.items.map((item, index) => {
    const { productId, qty, unitCostPaisa } = item;
    const move = moveOf(count, index, productId, { kind: 'count', qty, unitCostPaisa });
    return { ...move, occurredAt: countTimeOf(count, item) };
  });
}

function billMoves(bill: Bill): StockMove[] {
  const nets = netTotals(bill);
  return bill.items.flatMap((item, index) => {
    const qty = baseQtyOf(item);
    if (item.productId === undefined || qty === 0) return [];
    const change: StockChange =
      bill.kind === 'sale'
        ? { kind: 'sale', qty: -qty }
        : { kind: 'purchase', qty, totalPaisa: nets[index] ?? 0, supplierId: bill.contactId };
    return moveOf(bill, index, item.productId, change);
  });
}

function returnMoves(goodsReturn: GoodsReturn): StockMove[] {
  const { kind } = goodsReturn;
  return goodsReturn.items.flatMap(({ productId, qty, reason, itemIndex }, index) => {
    const isLoss = kind === 'saleReturn' && reason === 'damaged';
    if (productId === undefined || qty === 0 || isLoss) return [];

    const change = { kind, qty: kind === 'saleReturn' ? qty : -qty };
    const move = moveOf(goodsReturn, index, productId, change);
    if (reason !== 'short') return move;
    // Date short goods just after their bill, or they would come off a later count a second time.
    const id = `${moveId(goodsReturn.correctsId, itemIndex)}.${move.id}`;
    return { ...move, id, occurredAt: goodsReturn.deliveredAt };
  });
}

function moveOf(
  document: BookDocument,
  index: number,
  productId: string,
  change: StockChange,
): StockMove {
  return { id: moveId(document.id, index), productId, occurredAt: document.occurredAt, change };
}

function moveId(documentId: string, index: number): string {
  return `${documentId}.${index.toString(36).padStart(2, '0')}`;
}
