import type { Product } from '@jorakhata/domain/stock/product';
import { alertStateOf } from '@jorakhata/domain/stock/status';
import pLimit from 'p-limit';
import type { Books } from '@/database/books';
import { movesOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { TableMap } from '@/database/table-map';
import type { Unsubscribe } from '@/device/device';
import type { ShopSession } from '../shop-session';
import { announceLowStock } from './low-stock-alert';

/**
 * Stock changes only in a transaction, so comparing the books before and after each one finds every
 * crossing exactly once, with nothing to remember over a restart.
 */
export function watchLowStock(shop: ShopSession): Unsubscribe {
  const inTurn = pLimit(1);
  return shop.books.state.subscribe((after, before) => {
    if (!before.areProductsLoaded || !before.position.isRestored) return;
    if (after.stock === before.stock && after.product === before.product) return;
    crossingsOf(shop.books, before, after)
      .then((crossed) => inTurn(() => announceLowStock(shop, after, crossed)))
      .catch((error: unknown) => shop.device.crashes.report(error));
  });
}

async function crossingsOf(
  books: Books,
  before: BooksState,
  after: BooksState,
): Promise<Product[]> {
  const crossed: Product[] = [];
  const changedIds = new Set([
    ...TableMap.changedKeys(before.stock, after.stock),
    ...TableMap.changedKeys(before.product, after.product),
  ]);
  for (const id of [...changedIds].sort()) {
    const [product, was, stock] = [
      after.product.get(id),
      before.stock.get(id),
      after.stock.get(id),
    ];
    if (!product || product.archived) continue;
    if (!stock || alertStateOf(product, stock) !== 'tripped') continue;

    if (alertStateOf(before.product.get(id) ?? {}, levelOf(before, id)) === 'armed') {
      crossed.push(product);
    } else if (was !== stock && after.position.cursor !== before.position.cursor) {
      // One pull can bring both the restocking and the sales that used it up.
      const moves = await movesOf(books, id, { since: (was?.lastMovedAt ?? -1) + 1 });
      const arrived = moves.filter(({ occurredAt }) => occurredAt <= stock.lastMovedAt);
      if (arrived.some((move) => alertStateOf(product, move.after) === 'armed'))
        crossed.push(product);
    }
  }
  return crossed;
}
