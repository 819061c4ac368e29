import type { Instant } from '@jorakhata/domain/calendar/day';
import { formatAmount } from '@jorakhata/domain/money/amount';
import { nextNotifyDay, notifyTimeOn, reminderOf } from '@jorakhata/domain/reminders/reminder';
import { compareText } from '@jorakhata/domain/text/order';
import { balanceOf } from '@/database/selectors';
import type { Notifier } from '@/device/device';
import { translatorFor } from '@/language/i18n';
import type { Khata } from '../khata';

const ID_PREFIX = 'collection/';

/** iOS keeps 64 scheduled notifications and silently loses the rest. */
const MAX_SCHEDULED = 60;

interface Alert {
  id: string;
  at: Instant;
  title: string;
  body: string;
  path: string;
}

interface AlertPlan {
  upcoming: Alert[];
  /** Their time has passed, but Android may deliver an alarm late, so they are not cancelled. */
  dueIds: string[];
}

export function planAlerts({ books, device, preferences }: Khata): AlertPlan {
  const state = books.state.getState();
  const { language, lockEnabled } = preferences.getState();
  const t = translatorFor(language);
  // Notifications fire by the phone's own clock, right or wrong.
  const firstDay = nextNotifyDay(device.now());
  const reminders = [...state.contact.values()]
    .filter(({ collectionDate }) => collectionDate)
    .flatMap((contact) => reminderOf(contact, balanceOf(state, contact.id)) ?? []);

  const upcoming = reminders
    .filter(({ dueDate }) => dueDate >= firstDay)
    .sort((a, b) => compareText(a.dueDate, b.dueDate))
    .slice(0, MAX_SCHEDULED)
    .map(({ id, contactId, dueDate }) => {
      const name = state.contact.get(contactId)?.name;
      const amount = formatAmount(balanceOf(state, contactId), language);
      // Anyone can read a notification, so behind the lock it gives no name or amount.
      const text = lockEnabled
        ? { title: t('sharing.lockedAlertTitle'), body: t('sharing.lockedAlertBody') }
        : { title: t('sharing.alertTitle', { name }), body: t('sharing.alertBody', { amount }) };
      return {
        ...text,
        id: ID_PREFIX + id,
        at: notifyTimeOn(dueDate),
        path: `contact/${contactId}`,
      };
    });
  const dueIds = reminders
    .filter(({ dueDate }) => dueDate < firstDay)
    .map(({ id }) => ID_PREFIX + id);
  return { upcoming, dueIds };
}

export async function cancelAlerts(
  notifier: Notifier,
  keptIds: readonly string[] = [],
): Promise<void> {
  for (const id of await notifier.scheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !keptIds.includes(id)) await notifier.cancel(id);
  }
}
