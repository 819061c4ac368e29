import { type Day, daysBetween, shiftDay } from '@jorakhata/domain/calendar';
import { nextNotifyDay, notifyTimeOn } from '@jorakhata/domain/ledger/reminder';
import pLimit from 'p-limit';
import type { BooksState } from '@/database/state';
import { TableMap } from '@/database/table-map';
import type { Notifier, Unsubscribe } from '@/device/device';
import { translatorFor } from '@/language/i18n';
import { reportUnexpected } from '../errors';
import { notificationText } from '../notification-text';
import { trackAlert } from '../pending-alerts';
import type { ShopSession } from '../shop-session';
import { expiringGoodsOf } from './expiring-goods';
import { namesText } from './low-stock-alerts';

const ID_PREFIX = 'expiry/';

/** Goods are announced from this many days before their date until as many after it. */
const ALERT_DAYS = 7;

interface ExpiryAlert {
  day: Day;
  text: [title: string, body: string];
}

/** Keeps one notification scheduled, for the next morning with goods to look at. So a day has at most one. */
export function watchExpiry(shop: ShopSession): Unsubscribe {
  const { notifier, crashes } = shop.device;
  const inTurn = pLimit(1);
  let firstDay: Day | undefined;
  let scheduled: string | undefined;
  let isStopped = false;

  async function reconcile(): Promise<void> {
    firstDay = nextNotifyDay(shop.device.now());
    const alert = await nextAlert(shop, firstDay);
    const wanted = JSON.stringify(alert ?? null);
    if (isStopped || wanted === scheduled) return;
    // The last morning's is kept, as Android may deliver an alarm late.
    await cancelExpiryAlerts(notifier, shiftDay(firstDay, -1));
    if (alert && (await notifier.requestPermission()) && !isStopped) {
      const { day, text } = alert;
      await notifier.schedule(
        ID_PREFIX + day,
        notifyTimeOn(day),
        ...text,
        'needs-a-look?show=expiring',
      );
    }
    scheduled = wanted;
  }

  function check(): void {
    if (inTurn.pendingCount === 0)
      trackAlert(inTurn(reconcile).catch((error: unknown) => reportUnexpected(crashes, error)));
  }

  const stops = [
    shop.books.state.subscribe((after, before) => changesDatedGoods(before, after) && check()),
    shop.preferences.subscribe(check),
    shop.sync.status.subscribe(() => firstDay !== nextNotifyDay(shop.device.now()) && check()),
  ];
  check();
  return () => {
    isStopped = true;
    for (const stop of stops) stop();
  };
}

function changesDatedGoods(before: BooksState, after: BooksState): boolean {
  return [
    ...TableMap.changedKeys(before.stock, after.stock),
    ...TableMap.changedKeys(before.product, after.product),
  ].some((id) => before.stock.get(id)?.batches ?? after.stock.get(id)?.batches);
}

async function nextAlert(
  { books, clock, preferences }: ShopSession,
  firstDay: Day,
): Promise<ExpiryAlert | undefined> {
  const { product, stock } = books.state.getState();
  if (![...stock.values()].some(({ batches }) => batches)) return undefined;

  for (let ahead = 0; ahead < ALERT_DAYS; ahead++) {
    const day = shiftDay(firstDay, ahead);
    const expiring = await expiringGoodsOf(books, product, clock.today(), {
      on: day,
      withinDays: ALERT_DAYS,
    });
    const recent = expiring.filter(({ expiresOn }) => daysBetween(expiresOn, day) <= ALERT_DAYS);
    if (recent.length === 0) continue;

    const chosen = preferences.getState();
    const t = translatorFor(chosen.language);
    const text = notificationText(chosen, {
      title: t('stock.expiry.alert', { count: recent.length }),
      body: namesText(recent.map((goods) => goods.product)),
      lockedTitle: t('stock.expiry.dates'),
    });
    return { day, text };
  }
  return undefined;
}

export async function cancelExpiryAlerts(notifier: Notifier, keptDay: Day = ''): Promise<void> {
  for (const id of await notifier.scheduledIds()) {
    if (id.startsWith(ID_PREFIX) && id !== ID_PREFIX + keptDay) await notifier.cancel(id);
  }
}
