import type { Day } from '@jorakhata/domain/calendar';
import { isCollectable, nextNotifyDay } from '@jorakhata/domain/ledger/reminder';
import pLimit from 'p-limit';
import { balanceOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { TableMap } from '@/database/table-map';
import type { Unsubscribe } from '@/device/device';
import { reportUnexpected } from '../explain';
import type { ShopSession } from '../shop-session';
import { cancelAlerts, planAlerts, scheduleAlert } from './collection-alerts';
import { clearSettledDates } from './settled-dates';

/** Keeps the phone's scheduled notifications in step with the books' collection dates. */
export function watchCollections(shop: ShopSession): Unsubscribe {
  const { notifier, crashes } = shop.device;
  const inTurn = pLimit(1);
  /** What the phone was last given, by id. Unknown after a start. */
  let given: Map<string, string> | undefined;
  let planned: { firstDay?: Day; contactIds: readonly string[] } = { contactIds: [] };
  let isStopped = false;

  async function reconcile(): Promise<void> {
    if (isStopped) return;
    await clearSettledDates(shop);

    const { firstDay, upcoming, dueIds } = planAlerts(shop);
    planned = { firstDay, contactIds: upcoming.map(({ contactId }) => contactId) };
    const wanted = new Map(upcoming.map((alert) => [alert.id, JSON.stringify(alert)]));
    for (const id of dueIds) wanted.set(id, '');
    if (!given || [...given.keys()].some((id) => !wanted.has(id))) {
      await cancelAlerts(notifier, [...wanted.keys()]);
    }

    const changed = upcoming.filter(({ id }) => given?.get(id) !== wanted.get(id));
    // The date may have been set on another phone, and this one never asked.
    if (changed.length > 0) await notifier.requestPermission();
    for (const alert of changed) if (!isStopped) await scheduleAlert(notifier, alert);
    given = wanted;
  }

  function check(): void {
    if (inTurn.pendingCount > 0) return;
    inTurn(reconcile).catch((error: unknown) => {
      given = undefined;
      reportUnexpected(crashes, error);
    });
  }

  const stops = [
    shop.books.state.subscribe((state, before) => {
      if (altersPlan(before, state, planned.contactIds)) check();
    }),
    shop.preferences.subscribe(check),
    // Every attempt to sync ends here, also the first after a resume, when time has freed places.
    shop.sync.status.subscribe(() => {
      if (!given || planned.firstDay !== nextNotifyDay(shop.device.now())) check();
    }),
  ];
  check();
  return () => {
    isStopped = true;
    for (const stop of stops) stop();
  };
}

/** Planning goes through every contact, so it is spared the saves that cannot change its result. */
function altersPlan(before: BooksState, after: BooksState, plannedIds: readonly string[]): boolean {
  const hasDate = (id: string): boolean =>
    [before, after].some(({ contact }) => contact.get(id)?.collectionDate);
  const altersAlert = (id: string): boolean =>
    plannedIds.includes(id) ||
    isCollectable(balanceOf(before, id)) !== isCollectable(balanceOf(after, id));
  return (
    before.position.isRestored !== after.position.isRestored ||
    TableMap.changedKeys(before.contact, after.contact).some(hasDate) ||
    TableMap.changedKeys(before.balances, after.balances).filter(hasDate).some(altersAlert)
  );
}
