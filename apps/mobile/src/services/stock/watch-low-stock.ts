import type { Product } from '@jorakhata/domain/stock/product';
import { alertStateOf } from '@jorakhata/domain/stock/status';
import pLimit from 'p-limit';
import type { Books } from '@/database/books';
import { movesOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { Unsubscribe } from '@/device/device';
import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { Khata } from '../khata';

const MOST_NAMED = 5;

/**
 * Stock changes only in a transaction, so comparing the books before and after each one finds every
 * crossing exactly once, with nothing to remember over a restart.
 */
export function watchLowStock(khata: Khata): Unsubscribe {
  const inTurn = pLimit(1);
  return khata.books.state.subscribe((after, before) => {
    if (!before.isShelfLoaded || !before.position.isRestored) return;
    if (after.stock === before.stock && after.product === before.product) return;
    crossingsOf(khata.books, before, after)
      .then((crossed) => inTurn(() => announce(khata, after, crossed)))
      .catch((error: unknown) => khata.device.crashes.report(error));
  });
}

async function crossingsOf(
  books: Books,
  before: BooksState,
  after: BooksState,
): Promise<Product[]> {
  const crossed: Product[] = [];
  for (const [id, product] of after.product) {
    const [was, stock] = [before.stock.get(id), after.stock.get(id)];
    if (!stock || product.archived || alertStateOf(product, stock) !== 'tripped') continue;

    if (alertStateOf(before.product.get(id) ?? {}, levelOf(before, id)) === 'armed') {
      crossed.push(product);
    } else if (was !== stock) {
      // One pull can bring both the restocking and the sales that used it up.
      const moves = await movesOf(books, id, { since: (was?.lastMovedAt ?? -1) + 1 });
      const arrived = moves.filter(({ occurredAt }) => occurredAt <= stock.lastMovedAt);
      if (arrived.some((move) => alertStateOf(product, move.after) === 'armed'))
        crossed.push(product);
    }
  }
  return crossed;
}

async function announce(
  khata: Khata,
  state: BooksState,
  crossed: readonly Product[],
): Promise<void> {
  const { notifier } = khata.device;
  const [product] = crossed;
  if (!product || !(await notifier.requestPermission())) return;

  const { language } = khata.preferences.getState();
  const t = translatorFor(language);
  if (crossed.length > 1) {
    const names = crossed.slice(0, MOST_NAMED).map(({ name }) => name);
    const body = names.join(', ') + (crossed.length > MOST_NAMED ? '…' : '');
    return notifier.notifyNow(t('stock.alert.many', { count: crossed.length }), body, 'reorder');
  }

  const { stockQty } = levelOf(state, product.id);
  const qty = formatFor(language).quantity(stockQty, product.unit);
  return notifier.notifyNow(
    t('stock.alert.one', { name: product.name }),
    stockQty > 0 ? t('stock.alert.left', { qty }) : t('stock.alert.none'),
    `product/${product.id}`,
  );
}
