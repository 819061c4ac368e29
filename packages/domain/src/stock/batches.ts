import type { Day } from '../calendar';
import { type ExpiryShare, MAX_EXPIRY_DATES, UNDATED } from '../documents/expiry';
import { allocate, sumOf } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { compareText } from '../text/order';
import type { Batch, StockLevel } from './level';
import type { PurchaseMove, StockChange } from './move';

export type DatedStock = Pick<StockLevel, 'stockQty' | 'batches'>;

export function qtyIn(batches: readonly { qty: Quantity }[]): Quantity {
  return sumOf(batches, ({ qty }) => qty);
}

export function expiredIn(batches: readonly Batch[], today: Day): Batch[] {
  return batches.filter(({ expiresOn }) => expiresOn < today);
}

/** The stock that can still be sold. */
export function goodQtyOf({ stockQty, batches }: DatedStock, today: Day): Quantity {
  return batches ? stockQty - qtyIn(expiredIn(batches, today)) : stockQty;
}

/** The dated goods that a sale takes. Undated goods go first, then good ones, and expired ones last. */
export function batchesSold(
  { stockQty, batches = [] }: DatedStock,
  qty: Quantity,
  day: Day,
): Batch[] {
  const expired = expiredIn(batches, day);
  const undatedQty = stockQty - qtyIn(batches);
  return firstOf([...batches.slice(expired.length), ...expired], qty - undatedQty);
}

export function stockAfterSale(stock: DatedStock, qty: Quantity, day: Day): DatedStock {
  const batches = without(stock.batches ?? [], batchesSold(stock, qty, day));
  return { stockQty: stock.stockQty - qty, batches };
}

/** What is left of each date after a move. `returnedDate` is that of a customer's returned goods. */
export function batchesAfter(
  stock: DatedStock,
  change: StockChange,
  { day, returnedDate }: { day: Day; returnedDate?: Day },
): Batch[] {
  const { stockQty, batches = [] } = stock;
  const { qty = 0 } = change;
  switch (change.kind) {
    case 'sale':
      return stockAfterSale(stock, -qty, day).batches ?? [];
    case 'purchase':
      return received(stock, qty, batchesBought(change));
    case 'saleReturn':
      return received(stock, qty, returnedDate ? [{ expiresOn: returnedDate, qty }] : []);
    case 'purchaseReturn':
    case 'writeOff':
      return lessEarliest(batches, -qty);
    case 'count': {
      const { expiresOn, replacesDate, qty: countedQty = stockQty } = change;
      if (expiresOn && replacesDate) return redated(stock, replacesDate, expiresOn);
      if (expiresOn && countedQty > 0) return [{ expiresOn, qty: countedQty }];
      return lessEarliest(batches, stockQty - countedQty);
    }
  }
}

function redated({ stockQty, batches = [] }: DatedStock, from: string, expiresOn: Day): Batch[] {
  const goods =
    from === UNDATED
      ? { qty: stockQty - qtyIn(batches) }
      : batches.find((batch) => batch.expiresOn === from);
  const others = { stockQty, batches: batches.filter((batch) => batch !== goods) };
  return received(others, 0, goods ? [{ ...goods, expiresOn }] : []);
}

function batchesBought({ qty, supplierId, expiresOn, expiryShares }: PurchaseMove): Batch[] {
  const shares = expiryShares && qty > 0 ? sharedOut(qty, expiryShares) : [{ expiresOn, qty }];
  return shares.flatMap((share) =>
    share.expiresOn ? { expiresOn: share.expiresOn, qty: share.qty, supplierId } : [],
  );
}

/** Shares of whole units stay whole when the line's quantity is corrected. */
function sharedOut(qty: Quantity, shares: readonly ExpiryShare[]): ExpiryShare[] {
  const weights = shares.map((share) => share.qty);
  const step = [qty, ...weights].every((each) => each % ONE === 0) ? ONE : 1;
  const parts = allocate(qty / step, weights);
  return shares.map((share, index) => ({ ...share, qty: (parts[index] ?? 0) * step }));
}

/** Goods that only make up for stock below zero are gone already. */
function received(stock: DatedStock, qty: Quantity, added: readonly Batch[]): Batch[] {
  const byDate = new Map<Day, Batch>();
  for (const batch of [...(stock.batches ?? []), ...added]) {
    const heldQty = byDate.get(batch.expiresOn)?.qty ?? 0;
    if (batch.qty > 0) byDate.set(batch.expiresOn, { ...batch, qty: heldQty + batch.qty });
  }
  const batches = [...byDate.values()].sort((a, b) => compareText(a.expiresOn, b.expiresOn));
  return capped(lessEarliest(batches, qtyIn(batches) - (stock.stockQty + qty)));
}

/** Expired goods that are never written off would pile up, so the earliest dates become one. */
function capped(batches: Batch[]): Batch[] {
  const [earliest] = batches;
  if (!earliest || batches.length <= MAX_EXPIRY_DATES) return batches;
  const later = batches.slice(1 - MAX_EXPIRY_DATES);
  return [{ ...earliest, qty: qtyIn(batches) - qtyIn(later) }, ...later];
}

function lessEarliest(batches: readonly Batch[], qty: Quantity): Batch[] {
  return without(batches, firstOf(batches, qty));
}

function firstOf(batches: readonly Batch[], qty: Quantity): Batch[] {
  let neededQty = qty;
  return batches.flatMap((batch) => {
    const takenQty = Math.min(batch.qty, neededQty);
    neededQty -= takenQty;
    return takenQty > 0 ? { ...batch, qty: takenQty } : [];
  });
}

function without(batches: readonly Batch[], taken: readonly Batch[]): Batch[] {
  return batches.flatMap((batch) => {
    const qty = batch.qty - (taken.find((each) => each.expiresOn === batch.expiresOn)?.qty ?? 0);
    return qty > 0 ? { ...batch, qty } : [];
  });
}
