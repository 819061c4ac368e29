import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import {
  EXPIRY_HORIZON_DAYS,
  type ExpiryRisk,
  expiryRiskOf,
} from '@jorakhata/domain/stock/attention';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { SalesPace } from '@jorakhata/domain/stock/reorder';
import { compareText } from '@jorakhata/domain/text/order';
import type { Books } from '@/database/books';
import type { BooksState } from '@/database/state';
import { paceOf } from './stock-history';

export type ExpiringGoods = ProductWithStock & ExpiryRisk;

/** Kept by level, so that a sale reads again only the products that it moved. */
const paces = new WeakMap<StockLevel, SalesPace & { today: Day }>();

interface Outlook {
  /** The day to judge by, if nothing is sold until then. */
  on?: Day;
  withinDays?: number;
}

/** What has expired or will not sell in time, the earliest date first. */
export async function expiringGoodsOf(
  books: Books,
  products: BooksState['product'],
  today: Day,
  { on = today, withinDays = EXPIRY_HORIZON_DAYS }: Outlook = {},
): Promise<ExpiringGoods[]> {
  const lastDay = shiftDay(on, withinDays);
  const found: ExpiringGoods[] = [];
  for (const [id, level] of books.state.getState().stock) {
    const earliest = level.batches?.[0]?.expiresOn;
    const product = earliest && earliest <= lastDay && products.get(id);
    if (!product || product.archived) continue;

    let pace = paces.get(level);
    if (pace?.today !== today) pace = { ...(await paceOf(books, id, today)), today };
    paces.set(level, pace);
    const risk = expiryRiskOf(level, pace, on);
    if (risk && risk.expiresOn <= lastDay) found.push({ ...risk, product, level });
  }
  return found.sort(
    (a, b) => compareText(a.expiresOn, b.expiresOn) || compareText(a.product.name, b.product.name),
  );
}
