import type { Day, Instant } from '@jorakhata/domain/calendar';
import { day, instant, quantity } from '@jorakhata/domain/fields/stored';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { z } from 'zod';
import type { Books } from '@/database/books';
import { type Action, runAction } from '../action';
import { DRAFT_PREFIXES } from '../drafts';
import { writeLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import { saveCounts } from './counts';

/** Each product has its own local key, so that noting a count never rewrites the others. */
const PREFIX = DRAFT_PREFIXES.stockTake;
const notedSchema = z.object({ qty: quantity, countedAt: instant, expiresOn: day.optional() });

/** One product's count in a stock-take. It stays on this phone, out of the books, until saved. */
interface Tally {
  productId: string;
  qty: Quantity;
  countedAt: Instant;
  expiresOn?: Day;
}

export async function readTallies(books: Books): Promise<Tally[]> {
  const rows = await books.read.range('local', { prefix: PREFIX });
  return rows.map(([productId, noted]) => ({ productId, ...notedSchema.parse(noted) }));
}

export function noteTally(
  shop: ShopSession,
  productId: string,
  qty: Quantity,
  expiresOn?: Day,
): Promise<void> {
  return runAction(shop, (action) => {
    const lastMovedAt = action.state.stock.get(productId)?.lastMovedAt ?? 0;
    const noted = { qty, expiresOn, countedAt: Math.max(shop.clock.now(), lastMovedAt + 1) };
    action.keepLocally(PREFIX + productId, noted);
  });
}

export function forgetTally(shop: ShopSession, productId: string): Promise<void> {
  return writeLocal(shop, PREFIX + productId, undefined);
}

export function saveStockTake(shop: ShopSession): Promise<void> {
  return runAction(shop, async (action) => {
    const tallies = await takeTallies(action);
    await saveCounts(
      action,
      tallies.filter(({ productId }) => action.state.product.has(productId)),
    );
  });
}

export async function discardStockTake(shop: ShopSession): Promise<void> {
  await runAction(shop, takeTallies);
}

async function takeTallies(action: Action): Promise<Tally[]> {
  const tallies = await readTallies(action.shop.books);
  for (const { productId } of tallies) action.keepLocally(PREFIX + productId, undefined);
  return tallies;
}
