import type { Unsubscribe } from '@/device/device';
import { watchLateCosts } from './counter/late-costs';
import type { Khata } from './khata';
import { watchMatches } from './matching/watch-matches';
import { watchCollections } from './reminders/watch-collections';
import { watchLowStock } from './stock/watch-low-stock';
import { watchInbox } from './trade/watch-inbox';

const WATCHERS = [watchLowStock, watchLateCosts, watchInbox, watchMatches, watchCollections];

/** Starts all that follows the books in the background while a user is signed in. */
export function startWatchers(khata: Khata): Unsubscribe {
  const stops = WATCHERS.map((watch) => watch(khata));
  return () => stops.forEach((stop) => stop());
}
