import type { Day } from '@jorakhata/domain/calendar';
import { oncePerObject } from '@jorakhata/domain/collections';
import {
  nextNotifyDay,
  notifyTimeOn,
  type Reminder,
  reminderOf,
} from '@jorakhata/domain/ledger/reminder';
import { withoutOrders } from '@jorakhata/domain/ledger/what-waits';
import { formatAmount, type Paisa } from '@jorakhata/domain/money/amount';
import { compareText } from '@jorakhata/domain/text/order';
import { balanceIfAccepted } from '@jorakhata/domain/trade/preview';
import { balanceOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { Notifier } from '@/device/device';
import { translatorFor } from '@/language/i18n';
import type { Preferences } from '../account/preferences';
import { notificationText } from '../notification-text';
import type { ShopSession } from '../shop-session';
import { localLinkFigures } from '../trade/match-checks';

const ID_PREFIX = 'collection/';

/** iOS keeps 64 scheduled notifications and silently loses the rest. */
const MAX_SCHEDULED = 60;

/** Everything that affects a notification, so that a changed alert means rescheduling it. */
interface Alert extends Reminder, Preferences {
  name: string;
  balancePaisa: Paisa;
  /** What would be left to collect if all that waits were accepted. */
  leftPaisa?: Paisa;
}

interface AlertPlan {
  /** The first day that can still be scheduled. The plan is out of date once that moves on. */
  firstDay: Day;
  upcoming: Alert[];
  /** Alerts whose time has passed. They are not cancelled, as Android may deliver an alarm late. */
  dueIds: string[];
}

/** The contacts that have a collection date, earliest first. */
const contactsByCollectionDate = oncePerObject((contacts: BooksState['contact']) =>
  [...contacts.values()]
    .filter(({ collectionDate }) => collectionDate)
    .sort((a, b) => compareText(a.collectionDate ?? '', b.collectionDate ?? '')),
);

export function planCollectionAlerts({ books, device, preferences }: ShopSession): AlertPlan {
  const state = books.state.getState();
  const chosen = preferences.getState();
  // Notifications fire by the phone's own clock, right or wrong.
  const plan: AlertPlan = { firstDay: nextNotifyDay(device.now()), upcoming: [], dueIds: [] };

  for (const contact of contactsByCollectionDate(state.contact)) {
    if (plan.upcoming.length === MAX_SCHEDULED) break;
    const balancePaisa = balanceOf(state, contact.id);
    const reminder = reminderOf(contact, balancePaisa);
    if (!reminder) continue;
    const id = ID_PREFIX + reminder.id;
    if (reminder.dueDate < plan.firstDay) plan.dueIds.push(id);
    else
      plan.upcoming.push({
        ...reminder,
        ...chosen,
        id,
        name: contact.name,
        balancePaisa,
        leftPaisa: leftIfAccepted(state, contact.id),
      });
  }
  return plan;
}

function leftIfAccepted(state: BooksState, contactId: string): Paisa | undefined {
  const waiting = withoutOrders(
    [...state.openProposals.values()].filter((open) => open.contactId === contactId),
  );
  const figures = waiting[0] && localLinkFigures(state, waiting[0].linkId);
  return figures && Math.max(0, balanceIfAccepted(figures, waiting));
}

export function scheduleCollectionAlert(notifier: Notifier, alert: Alert): Promise<void> {
  const { id, contactId, dueDate, name, balancePaisa, leftPaisa, language } = alert;
  const t = translatorFor(language);
  const body: string[] = [
    t('ledger.sharing.alertBody', { amount: formatAmount(balancePaisa, language) }),
  ];
  if (leftPaisa !== undefined)
    body.push(t('ledger.sharing.alertWaiting', { amount: formatAmount(leftPaisa, language) }));
  const text = notificationText(alert, {
    title: t('ledger.sharing.alertTitle', { name }),
    body: body.join(' '),
    lockedTitle: t('ledger.sharing.lockedAlertTitle'),
  });
  return notifier.schedule(id, notifyTimeOn(dueDate), ...text, `contact/${contactId}`);
}

export async function cancelCollectionAlerts(
  notifier: Notifier,
  keptIds: readonly string[] = [],
): Promise<void> {
  for (const id of await notifier.scheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !keptIds.includes(id)) await notifier.cancel(id);
  }
}
