import type { Day } from '@jorakhata/domain/calendar';
import { isCollectable, nextNotifyDay } from '@jorakhata/domain/ledger/reminder';
import pLimit from 'p-limit';
import { balanceOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { TableMap } from '@/database/table-map';
import type { Unsubscribe } from '@/device/device';
import { reportUnexpected } from '../errors';
import { trackAlert } from '../pending-alerts';
import type { ShopSession } from '../shop-session';
import {
  cancelCollectionAlerts,
  planCollectionAlerts,
  scheduleCollectionAlert,
} from './collection-alerts';
import { hasDateToWatch, reviewPaidUpDates } from './paid-up-dates';

/** Keeps the phone's scheduled notifications in step with the books' collection dates. */
export function watchCollections(shop: ShopSession): Unsubscribe {
  const { notifier, crashes } = shop.device;
  const inTurn = pLimit(1);
  /** The alerts last scheduled, as JSON by id. Undefined after a launch or a failure. */
  let scheduled: Map<string, string> | undefined;
  let planned: { firstDay?: Day; contactIds: readonly string[] } = { contactIds: [] };
  let isStopped = false;

  async function reconcile(): Promise<void> {
    if (isStopped) return;
    await reviewPaidUpDates(shop);

    const { firstDay, upcoming, dueIds } = planCollectionAlerts(shop);
    planned = { firstDay, contactIds: upcoming.map(({ contactId }) => contactId) };
    const wanted = new Map(upcoming.map((alert) => [alert.id, JSON.stringify(alert)]));
    for (const id of dueIds) wanted.set(id, '');
    if (!scheduled || [...scheduled.keys()].some((id) => !wanted.has(id))) {
      await cancelCollectionAlerts(notifier, [...wanted.keys()]);
    }

    const changed = upcoming.filter(({ id }) => scheduled?.get(id) !== wanted.get(id));
    // A date set on another phone can arrive before this one has asked for permission.
    if (changed.length > 0) await notifier.requestPermission();
    for (const alert of changed) if (!isStopped) await scheduleCollectionAlert(notifier, alert);
    scheduled = wanted;
  }

  function check(): void {
    if (inTurn.pendingCount > 0) return;
    const scheduling = inTurn(reconcile).catch((error: unknown) => {
      scheduled = undefined;
      reportUnexpected(crashes, error);
    });
    trackAlert(scheduling);
  }

  const stops = [
    shop.books.state.subscribe((state, before) => {
      if (altersPlan(before, state, planned.contactIds)) check();
    }),
    shop.preferences.subscribe(check),
    // Sync status changes on every attempt, including after a resume. Use that to notice a new day,
    // when past alerts have left room for more.
    shop.sync.status.subscribe(() => {
      if (!scheduled || planned.firstDay !== nextNotifyDay(shop.device.now())) check();
    }),
  ];
  check();
  return () => {
    isStopped = true;
    for (const stop of stops) stop();
  };
}

/** Whether a change can affect the alerts. Planning reads every contact, so other changes skip it. */
function altersPlan(before: BooksState, after: BooksState, plannedIds: readonly string[]): boolean {
  const hasDate = (id: string): boolean =>
    [before, after].some(({ contact }) => hasDateToWatch(contact.get(id)));
  const altersAlert = (id: string): boolean =>
    plannedIds.includes(id) ||
    after.contact.get(id)?.clearedDate !== undefined ||
    isCollectable(balanceOf(before, id)) !== isCollectable(balanceOf(after, id));
  return (
    before.position.isRestored !== after.position.isRestored ||
    (before.openProposals !== after.openProposals && plannedIds.length > 0) ||
    TableMap.changedKeys(before.contact, after.contact).some(hasDate) ||
    TableMap.changedKeys(before.balances, after.balances).filter(hasDate).some(altersAlert)
  );
}
