import type { Product } from '@jorakhata/domain/stock/product';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import { notificationText } from '../notification-text';
import type { ShopSession } from '../shop-session';

const MOST_NAMED = 5;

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

  if (crossed.length > 1) {
    const names = crossed.slice(0, MOST_NAMED).map(({ name }) => name);
    return notify(
      t('stock.alert.many', { count: crossed.length }),
      names.join(', ') + (crossed.length > MOST_NAMED ? '…' : ''),
    );
  }

  const { stockQty } = levelOf(state, product.id);
  const qty = formatFor(chosen.language).quantity(stockQty, product.unit);
  return notify(
    t('stock.alert.one', { name: product.name }),
    stockQty > 0 ? t('stock.alert.left', { qty }) : t('stock.alert.none'),
  );
}
