import type { Unsubscribe } from '@/device/device';
import { watchLateCosts } from './counter/late-costs';
import { watchCollections } from './ledger/watch-collections';
import type { ShopSession } from './shop-session';
import { watchLowStock } from './stock/watch-low-stock';
import { watchInbox } from './trade/watch-inbox';
import { watchMatches } from './trade/watch-matches';

const WATCHERS = [watchLowStock, watchLateCosts, watchInbox, watchMatches, watchCollections];

/** Starts all that follows the books in the background while a user is signed in. */
export function startWatchers(shop: ShopSession): Unsubscribe {
  const stops = WATCHERS.map((watch) => watch(shop));
  return () => stops.forEach((stop) => stop());
}
