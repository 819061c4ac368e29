import type { Day } from '@jorakhata/domain/calendar';
import { goodQtyOf } from '@jorakhata/domain/stock/batches';
import type { Product } from '@jorakhata/domain/stock/product';
import { alertStateOf } from '@jorakhata/domain/stock/status';
import pLimit from 'p-limit';
import { movesOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { TableMap } from '@/database/table-map';
import type { Stock } from '@/database/tables';
import type { Unsubscribe } from '@/device/device';
import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import { notificationText } from '../notification-text';
import { trackAlert } from '../pending-alerts';
import type { ShopSession } from '../shop-session';

/**
 * Notifies when a product falls to its low-stock level. Stock changes only in a transaction, so
 * comparing the state before and after finds each fall once, with nothing to store over a restart.
 */
export function watchLowStock(shop: ShopSession): Unsubscribe {
  const inTurn = pLimit(1);
  return shop.books.state.subscribe((after, before) => {
    if (!before.position.isRestored) return;
    if (after.stock === before.stock && after.product === before.product) return;
    const low = lowAmongChanged(before, after, shop.clock.today());
    if (low.length === 0) return;
    const raising = crossingsOf(shop, low, before, after).then((crossed) =>
      inTurn(() => announceLowStock(shop, after, crossed)),
    );
    trackAlert(raising.catch((error: unknown) => shop.device.crashes.report(error)));
  });
}

interface LowGoods {
  product: Product;
  stock: Stock;
}

function lowAmongChanged(before: BooksState, after: BooksState, today: Day): LowGoods[] {
  const changedIds = TableMap.changedKeys(before.stock, after.stock).concat(
    TableMap.changedKeys(before.product, after.product),
  );
  const low: LowGoods[] = [];
  for (const id of new Set(changedIds.sort())) {
    const product = after.product.get(id);
    const stock = after.stock.get(id);
    if (!product || product.archived || !stock) continue;
    if (alertStateOf(product, stock, today) === 'tripped') low.push({ product, stock });
  }
  return low;
}

/** Those of the low goods that have only now fallen to their level. */
async function crossingsOf(
  { books, clock }: ShopSession,
  low: readonly LowGoods[],
  before: BooksState,
  after: BooksState,
): Promise<Product[]> {
  const today = clock.today();
  const crossed: Product[] = [];
  for (const { product, stock } of low) {
    const { id } = product;
    const was = before.stock.get(id);
    // A new automatic level is announced by the code that sets it, which knows when to stay quiet.
    const earlier = { ...levelOf(before, id), autoLowAt: stock.autoLowAt };
    if (alertStateOf(before.product.get(id) ?? {}, earlier, today) === 'armed') {
      crossed.push(product);
    } else if (was !== stock && after.position.cursor !== before.position.cursor) {
      // One pull can bring both the restocking and the sales that used it up.
      const moves = await movesOf(books, id, { since: (was?.lastMovedAt ?? -1) + 1 });
      const arrived = moves.filter(({ occurredAt }) => occurredAt <= stock.lastMovedAt);
      if (arrived.some((move) => alertStateOf(product, move.after, today) === 'armed'))
        crossed.push(product);
    }
  }
  return crossed;
}

const MOST_NAMED = 5;

export function namesText(products: readonly Product[]): string {
  const names = products.slice(0, MOST_NAMED).map(({ name }) => name);
  return names.join(', ') + (products.length > MOST_NAMED ? '…' : '');
}

/** One notification for all that ran low together. */
export async function announceLowStock(
  shop: ShopSession,
  state: BooksState,
  crossed: readonly Product[],
): Promise<void> {
  const { notifier } = shop.device;
  const [product] = crossed;
  if (!product || !(await notifier.requestPermission())) return;

  const chosen = shop.preferences.getState();
  const t = translatorFor(chosen.language);
  const lockedTitle = t('stock.status.low');
  const path = crossed.length > 1 ? 'reorder' : `product/${product.id}`;
  const notify = (title: string, body: string): Promise<void> =>
    notifier.notifyNow(...notificationText(chosen, { title, body, lockedTitle }), path);

  if (crossed.length > 1)
    return notify(t('stock.alert.many', { count: crossed.length }), namesText(crossed));

  const goodQty = goodQtyOf(levelOf(state, product.id), shop.clock.today());
  const qty = formatFor(chosen.language).quantity(goodQty, product.unit);
  return notify(
    t('stock.alert.one', { name: product.name }),
    goodQty > 0 ? t('stock.alert.left', { qty }) : t('stock.alert.none'),
  );
}
