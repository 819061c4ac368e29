import { setHours } from 'date-fns/setHours';
import { dateOf, type Day, dayOf, type Instant, shiftDay } from '../calendar';
import type { Paisa } from '../money/amount';
import type { Contact } from './contact';

const NOTIFY_HOUR = 9;

/** A reminder is derived from the contact and their balance, so all of a user's phones agree. */
export interface Reminder {
  id: string;
  contactId: string;
  dueDate: Day;
}

/** Only someone who owes the user is reminded, or collected from. */
export function isCollectable(balancePaisa: Paisa): boolean {
  return balancePaisa > 0;
}

/** 09:00 on the day, in the device's zone. */
export function notifyTimeOn(day: Day): Instant {
  return setHours(dateOf(day), NOTIFY_HOUR).getTime();
}

/** The first day whose 09:00 is still to come. */
export function nextNotifyDay(now: Instant): Day {
  const today = dayOf(now);
  return notifyTimeOn(today) > now ? today : shiftDay(today, 1);
}

export function reminderOf(
  { id: contactId, collectionDate: dueDate }: Pick<Contact, 'id' | 'collectionDate'>,
  balancePaisa: Paisa,
): Reminder | undefined {
  if (!dueDate || !isCollectable(balancePaisa)) return undefined;
  return { id: `${contactId}/${dueDate}`, contactId, dueDate };
}
