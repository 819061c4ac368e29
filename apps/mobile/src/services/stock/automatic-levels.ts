import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { day } from '@jorakhata/domain/fields/stored';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import { automaticLevelOf } from '@jorakhata/domain/stock/reorder';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { z } from 'zod';
import type { Books } from '@/database/books';
import type { Unsubscribe } from '@/device/device';
import { runAction } from '../action';
import { reportUnexpected } from '../errors';
import { readLocal } from '../local-values';
import { trackAlert } from '../pending-alerts';
import type { ShopSession } from '../shop-session';
import { announceLowStock } from './low-stock-alerts';
import { paceOf } from './stock-history';

const LAST_RUN_KEY = 'automaticLevels';
const lastRunSchema = z.object({ day, gaveLevels: z.boolean() });

/** The screen has its turn after this many products. */
const PRODUCTS_AT_A_TIME = 20;

/** Works out the automatic levels once a day, and announces what they or a passed date make low. */
export function watchAutomaticLevels(shop: ShopSession): Unsubscribe {
  const stopping = new AbortController();
  let checkedOn: Day | undefined;

  function check(): void {
    const today = shop.clock.today();
    if (today === checkedOn || !shop.books.state.getState().position.isRestored) return;
    checkedOn = today;
    const setting = setAutomaticLevels(shop, stopping.signal);
    trackAlert(setting.catch((error: unknown) => reportUnexpected(shop.device.crashes, error)));
  }

  // Sync status changes on every attempt, including after a resume, so it reveals a new day.
  const unsubscribe = shop.sync.status.subscribe(check);
  check();
  return () => {
    stopping.abort();
    unsubscribe();
  };
}

async function setAutomaticLevels(shop: ShopSession, signal: AbortSignal): Promise<void> {
  const { books } = shop;
  const today = shop.clock.today();
  const last = await readLocal(shop, LAST_RUN_KEY, lastRunSchema);
  // A rebuild of the books drops the levels.
  const hasLevels = [...books.state.getState().stock.values()].some(({ autoLowAt }) => autoLowAt);
  const isFirstRun = !last || (last.gaveLevels && !hasLevels);
  if (!isFirstRun && last.day === today) return;

  const levels = await levelsFor(books, today, signal);
  if (signal.aborted) return;
  const crossed = await runAction(shop, (action) => {
    const nowLow: Product[] = [];
    action.state.stock.forEach((stock, id) => {
      const [product, autoLowAt] = [action.state.product.get(id), levels.get(id)];
      if (!product) return;
      const updated = autoLowAt === stock.autoLowAt ? stock : { ...stock, autoLowAt };
      if (updated !== stock) action.transaction.set('stock', id, updated);
      const wasLow = needsRestocking(product, stock, last?.day ?? today);
      if (!wasLow && !product.archived && needsRestocking(product, updated, today))
        nowLow.push(product);
    });
    action.keepLocally(LAST_RUN_KEY, { day: today, gaveLevels: levels.size > 0 });
    return nowLow;
  });
  // On the first run these products were low already, so they get a badge and no notification.
  if (!isFirstRun) await announceLowStock(shop, books.state.getState(), crossed);
}

/** The levels above zero. They use whole days only, so every phone finds the same at any hour. */
async function levelsFor(
  books: Books,
  today: Day,
  signal: AbortSignal,
): Promise<Map<string, Quantity>> {
  await books.catchUp();
  const { product, stock } = books.state.getState();
  const sold = [...product.values()].filter(
    ({ id, archived }) => !archived && stock.get(id)?.soldQty,
  );
  const yesterday = shiftDay(today, -1);
  const levels = new Map<string, Quantity>();
  for (const [index, { id, unit }] of sold.entries()) {
    if (signal.aborted) break;
    const level = automaticLevelOf(unit, await paceOf(books, id, yesterday));
    if (level > 0) levels.set(id, level);
    if ((index + 1) % PRODUCTS_AT_A_TIME === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return levels;
}
