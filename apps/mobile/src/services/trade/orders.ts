import { type Bill, billTotal } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import { type OrderCartLine, orderItemOf } from '@jorakhata/domain/trade/cart';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import { recogniseGoods } from '@jorakhata/domain/trade/recognition';
import type { Books } from '@/database/books';
import { documentsById, ledgerOf } from '@/database/history';
import { runAction } from '../action';
import { UNNUMBERED } from '../counter/receipt-numbers';
import { DRAFT_PREFIXES } from '../drafts';
import type { ShopSession } from '../shop-session';
import type { OpenedDocument } from '../sync/queue-edits';
import { unarchiveProducts } from './mappings';

/** How far back in a supplier's ledger "bought before" looks. */
const RECENT_ENTRIES = 60;

interface Ordering {
  contactId: string;
  lines: readonly OrderCartLine[];
  note?: string;
  /** An open order of the user's, which this revises. */
  orderId?: string;
  opened?: OpenedDocument;
}

export function orderCartKey(contactId: string): string {
  return DRAFT_PREFIXES.order + contactId;
}

/** Queues an order at the prices that the buyer saw, and empties its cart. Gives its id. */
export function sendOrder(shop: ShopSession, ordering: Ordering): Promise<string> {
  const { contactId, lines, note, orderId: id = shop.clock.newId() } = ordering;
  return runAction(shop, async (action) => {
    const own = ownGoodsOf(action.state, contactId);
    const items = lines.map((line) => orderItemOf(line, recogniseGoods(line, own)));
    await unarchiveProducts(action, items);
    await action.saveDocument({
      kind: 'purchase',
      linkState: 'ordered',
      id,
      contactId,
      date: shop.clock.today(),
      note,
      receiptNo: UNNUMBERED,
      items,
      discountPaisa: 0,
      totalPaisa: billTotal({ items, discountPaisa: 0 }),
      paidPaisa: 0,
      mode: 'credit',
      opened: ordering.opened,
    });
    if (!ordering.orderId) action.keepLocally(orderCartKey(contactId), undefined);
    return id;
  });
}

/** The latest agreed purchases of a supplier's own items, newest first. */
export async function recentOrders(books: Books, contactId: string): Promise<Bill[]> {
  const lines = await ledgerOf(books, contactId, RECENT_ENTRIES);
  const ids = lines.flatMap(({ id, kind, reversedById }) =>
    kind === 'purchase' && !reversedById ? id : [],
  );
  const purchases: BookDocument[] = await documentsById(books, ids);
  return purchases.filter(isBill).filter(({ items }) => items.some((item) => item.partnerItem));
}
