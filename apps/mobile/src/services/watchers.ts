import type { Unsubscribe } from '@/device/device';
import { watchCollections } from './ledger/watch-collections';
import type { ShopSession } from './shop-session';
import { watchAutomaticLevels } from './stock/automatic-levels';
import { watchExpiry } from './stock/expiry-alerts';
import { watchRemovedProducts } from './stock/import/undo-import';
import { watchLowStock } from './stock/low-stock-alerts';
import { watchInbox } from './trade/watch-inbox';
import { watchMatches } from './trade/watch-matches';

type Watcher = (shop: ShopSession) => Unsubscribe;

/** These start at once: they read no products, and must hear the result of the first sync. */
const LEDGER_WATCHERS = [watchInbox, watchMatches, watchCollections];

/** These compare stock before and after each change, and would take loading it for a change. */
const STOCK_WATCHERS = [watchLowStock, watchAutomaticLevels, watchExpiry, watchRemovedProducts];

/** Starts all that follows the books in the background while a user is signed in. */
export function startWatchers(shop: ShopSession): Unsubscribe {
  const stops = [
    ...STOCK_WATCHERS.map((watch) => startOnceProductsLoad(shop, watch)),
    ...LEDGER_WATCHERS.map((watch) => watch(shop)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Follows the state rather than `loadProducts`, since a save or rebuild retries a failed load. */
function startOnceProductsLoad(shop: ShopSession, watch: Watcher): Unsubscribe {
  const { state } = shop.books;
  if (state.getState().areProductsLoaded) return watch(shop);
  let isStopped = false;
  let stop = state.subscribe(({ areProductsLoaded }) => {
    if (!areProductsLoaded) return;
    stop();
    // A microtask runs after this change is announced, and before the next commit can finish.
    queueMicrotask(() => {
      if (!isStopped) stop = watch(shop);
    });
  });
  return () => {
    isStopped = true;
    stop();
  };
}
