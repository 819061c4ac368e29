import { baseQtyOf, type Bill, netTotals } from '../documents/bill';
import type { BookDocument } from '../documents/document';
import { expiryDateOf, expiryDatesOf } from '../documents/expiry';
import type { GoodsReturn, ReturnItem } from '../documents/goods-return';
import { type Count, countTimeOf } from '../documents/stock';
import { moveId, shortMoveId, type StockChange, type StockMove } from '../stock/move';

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
    case 'correction':
    case 'expense':
    case 'cashAdjustment':
    case 'transfer':
    case 'saleOrder':
    case 'purchaseOrder':
      return [];
  }
}

function countMoves(count: Count): StockMove[] {
  return count.items.map((item, index) => {
    const { productId, qty, unitCostPaisa, expiresOn, replacesDate } = item;
    const dates = expiresOn && { expiresOn, replacesDate };
    const change: StockChange = { kind: 'count', qty, unitCostPaisa, ...dates };
    const move = moveOf(count, index, productId, change);
    return { ...move, occurredAt: countTimeOf(count, item) };
  });
}

function billMoves(bill: Bill): StockMove[] {
  const nets = netTotals(bill);
  const moves = bill.items.map((item, index) => {
    const qty = baseQtyOf(item);
    if (item.productId === undefined || qty === 0) return undefined;
    const totalPaisa = nets[index] ?? 0;
    const change: StockChange =
      bill.kind === 'sale'
        ? { kind: 'sale', qty: -qty, totalPaisa }
        : {
            kind: 'purchase',
            qty,
            totalPaisa,
            supplierId: bill.contactId,
            ...expiryDatesOf({ ...item, expiresOn: expiryDateOf(item, bill.date) }),
          };
    return moveOf(bill, index, item.productId, change);
  });
  return moves.filter((move) => move !== undefined);
}

function returnMoves(goodsReturn: GoodsReturn): StockMove[] {
  const { kind, correctsId, deliveredAt = goodsReturn.occurredAt } = goodsReturn;
  return goodsReturn.items.flatMap((item, index) => {
    if (item.productId === undefined || item.qty === 0) return [];
    const delivery = correctsId
      ? { id: moveId(correctsId, item.itemIndex), occurredAt: deliveredAt }
      : undefined;
    const move = moveOf(goodsReturn, index, item.productId, returnChange(kind, item, delivery));
    if (!delivery || item.reason !== 'short') return move;
    // Date short goods just after their bill, or they would come off a later count a second time.
    return { ...move, id: shortMoveId(delivery.id, move.id), occurredAt: deliveredAt };
  });
}

function returnChange(
  kind: GoodsReturn['kind'],
  { qty, totalPaisa, reason }: ReturnItem,
  delivery: Pick<StockMove, 'id' | 'occurredAt'> | undefined,
): StockChange {
  if (kind === 'purchaseReturn') return { kind, qty: -qty, totalPaisa };
  const goods = reason === 'damaged' ? { qty: 0, damagedQty: qty } : { qty };
  return { kind, ...goods, totalPaisa, sale: delivery };
}

function moveOf(
  { id, occurredAt, date }: BookDocument,
  index: number,
  productId: string,
  change: StockChange,
): StockMove {
  return { id: moveId(id, index), productId, occurredAt, date, change };
}
