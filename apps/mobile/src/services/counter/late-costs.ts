import { dateOf, type Instant, shiftDay } from '@jorakhata/domain/calendar';
import { isSoldWithoutCost, withLateCosts } from '@jorakhata/domain/counter/late-cost';
import { isLinked } from '@jorakhata/domain/documents/document';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import { changeOf } from '@jorakhata/domain/sync/records';
import type { Books } from '@/database/books';
import { movesOf } from '@/database/history';
import { queueWrite } from '@/database/outbox';
import { levelOf } from '@/database/selectors';
import { TableMap } from '@/database/table-map';
import type { Unsubscribe } from '@/device/device';
import type { ShopSession } from '../shop-session';
import { findBill, returnsOf } from './corrections';

/** The Shop tab shows profit for today and this many earlier days. Older sales get no late cost. */
export const RECENT_DAYS = 6;

/** Gives a product's first cost, typed or bought on any phone, to its recent sales that had none. */
export function watchLateCosts({ books, clock, device }: ShopSession): Unsubscribe {
  return books.state.subscribe((after, before) => {
    const costed = TableMap.changedKeys(before.stock, after.stock).filter(
      (id) =>
        isSoldWithoutCost(levelOf(before, id)) && levelOf(after, id).costMilliPaisa !== undefined,
    );
    if (costed.length === 0) return;
    const since = dateOf(shiftDay(clock.today(), -RECENT_DAYS)).getTime();
    fillCosts(books, costed, since).catch((error: unknown) => device.crashes.report(error));
  });
}

function fillCosts(books: Books, productIds: readonly string[], since: Instant): Promise<void> {
  return books.transact(async (transaction) => {
    for (const [saleId, levels] of await firstCosts(books, productIds, since)) {
      const sale = await findBill(books, saleId);
      const returns = (await returnsOf(books, saleId)).reverse();
      if (!sale || [sale, ...returns].some(isLinked)) continue;

      for (const costed of withLateCosts(sale, returns, levels)) {
        // Only 1 ms newer, so that a person's edit on another phone always wins over this one.
        const updatedAt = costed.updatedAt + 1;
        await queueWrite(transaction, changeOf('document', { ...costed, updatedAt }));
      }
    }
  });
}

/**
 * By sale and product, the first stock level at or after the sale that has a cost. It depends only
 * on the moves, so every phone finds the same.
 */
async function firstCosts(
  books: Books,
  productIds: readonly string[],
  since: Instant,
): Promise<Map<string, Map<string, StockLevel>>> {
  const bySale = new Map<string, Map<string, StockLevel>>();
  for (const productId of productIds) {
    let level: StockLevel | undefined;
    for (const { change, after, documentId } of await movesOf(books, productId, { since })) {
      if (after.costMilliPaisa !== undefined) level = after;
      if (!level || change.kind !== 'sale') continue;
      const levels = bySale.get(documentId) ?? new Map<string, StockLevel>();
      bySale.set(documentId, levels.set(productId, level));
    }
  }
  return bySale;
}
