import { daysBetween } from '@jorakhata/domain/calendar';
import type { ClearedDate, Contact } from '@jorakhata/domain/ledger/contact';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { balanceOf } from '@/database/selectors';
import { idAfterDay } from '@/database/tables';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';

const REMEMBERED_DAYS = 90;

/**
 * Clears the collection date of each contact who has paid, so that a later due does not revive it,
 * and puts it back if a correction shows that they had not paid up.
 */
export function reviewPaidUpDates(shop: ShopSession): Promise<void> {
  return runAction(shop, async (action) => {
    // Part-way through a restore, a contact can be here before their entries are.
    if (!action.state.position.isRestored) return;
    const dated = [...action.state.contact.values()].filter(hasDateToWatch);
    for (const contact of dated) {
      const change = await dateChangeFor(action, contact);
      if (change) await action.save('contact', { ...contact, ...change }, { isHousekeeping: true });
    }
  });
}

export function hasDateToWatch(contact: Contact | undefined): boolean {
  return (contact?.collectionDate ?? contact?.clearedDate) !== undefined;
}

async function dateChangeFor(
  action: Action,
  { id, collectionDate, clearedDate }: Contact,
): Promise<Pick<Contact, 'collectionDate' | 'clearedDate'> | undefined> {
  const { clock } = action.shop;
  const owes = isCollectable(balanceOf(action.state, id));
  if (collectionDate && !owes) {
    const cleared = { collectionDate, clearedOn: clock.today(), markId: clock.newId() };
    return { collectionDate: undefined, clearedDate: cleared };
  }
  if (!clearedDate) return undefined;
  if (collectionDate || daysBetween(clearedDate.clearedOn, clock.today()) > REMEMBERED_DAYS)
    return { clearedDate: undefined };
  if (!owes || !isCollectable(await balanceWhenCleared(action, id, clearedDate))) return undefined;
  return { collectionDate: clearedDate.collectionDate, clearedDate: undefined };
}

/** The balance at that moment, by the ledger as it now stands. Corrections of earlier lines count. */
async function balanceWhenCleared(
  { state, transaction }: Action,
  contactId: string,
  { clearedOn, markId }: ClearedDate,
): Promise<Paisa> {
  const since = await transaction.committed.range('ledger', {
    prefix: `${contactId}/`,
    from: `${clearedOn}/${markId}`,
  });
  const laterIds = new Set(since.map(([key]) => idAfterDay(key)));
  return since
    .filter(([, { correctsId }]) => !correctsId || laterIds.has(correctsId))
    .reduce((sum, [, { changePaisa }]) => sum - changePaisa, balanceOf(state, contactId));
}
