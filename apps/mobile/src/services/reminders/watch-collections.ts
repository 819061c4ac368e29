import pLimit from 'p-limit';
import type { Unsubscribe } from '@/device/device';
import { isExpected } from '../explain';
import type { Khata } from '../khata';
import { cancelAlerts, planAlerts } from './alerts';
import { clearSettledDates } from './settled-dates';

/** Keeps the phone's scheduled notifications in step with the books' collection dates. */
export function watchCollections(khata: Khata): Unsubscribe {
  const { notifier, crashes } = khata.device;
  const inTurn = pLimit(1);
  /** What the phone was last given, by id. Unknown after a start. */
  let given: Map<string, string> | undefined;
  let isStopped = false;

  async function reconcile(): Promise<void> {
    if (isStopped) return;
    await clearSettledDates(khata);

    const { upcoming, dueIds } = planAlerts(khata);
    const wanted = new Map(upcoming.map(({ id, title, body }) => [id, title + body]));
    for (const id of dueIds) wanted.set(id, '');
    if (!given || [...given.keys()].some((id) => !wanted.has(id))) {
      await cancelAlerts(notifier, [...wanted.keys()]);
    }

    const changed = upcoming.filter(({ id }) => given?.get(id) !== wanted.get(id));
    // The date may have been set on another phone, and this one never asked.
    if (changed.length > 0) await notifier.requestPermission();
    for (const { id, at, title, body, path } of changed) {
      if (!isStopped) await notifier.schedule(id, at, title, body, path);
    }
    given = wanted;
  }

  function check(): void {
    if (inTurn.pendingCount > 0) return;
    inTurn(reconcile).catch((error: unknown) => {
      given = undefined;
      if (!isExpected(error)) crashes.report(error);
    });
  }

  const stops = [
    khata.books.state.subscribe((state, before) => {
      if (state.contact !== before.contact || state.balances !== before.balances) check();
    }),
    khata.preferences.subscribe(check),
    // Every attempt to sync ends here, also the first after a resume, when time has freed places.
    khata.sync.status.subscribe(check),
  ];
  check();
  return () => {
    isStopped = true;
    for (const stop of stops) stop();
  };
}
