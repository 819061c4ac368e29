import { daysBetween } from '@jorakhata/domain/calendar';
import { day, id } from '@jorakhata/domain/fields/stored';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { z } from 'zod';
import { balanceOf } from '@/database/selectors';
import { idAfterDay } from '@/database/tables';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { contactsByCollectionDate } from './collection-alerts';

const KEY = 'clearedCollectionDates';
const REMEMBERED_DAYS = 90;

const clearedSchema = z.object({
  contactId: id,
  collectionDate: day,
  clearedOn: day,
  /** An id made at that moment. It sorts before every entry that was written afterwards. */
  markId: id,
});
type Cleared = z.infer<typeof clearedSchema>;

/**
 * Clears the collection date of each contact who has paid, so that a later due does not revive it.
 * The phone remembers the date, and puts it back if a correction shows that they had not paid up.
 * Gives the ids of the contacts whose date may still come back.
 */
export function reviewPaidUpDates(shop: ShopSession): Promise<string[]> {
  return runAction(shop, async (action) => {
    // Part-way through a restore, a contact can be here before their entries are.
    if (!action.state.position.isRestored) return [];
    const stored = clearedSchema.array().parse((await action.transaction.get('local', KEY)) ?? []);
    const kept = await restoreUnpaid(action, stored);
    const added = await clearPaidUp(action);
    const cleared = [...kept, ...added];
    if (added.length > 0 || kept.length < stored.length)
      action.keepLocally(KEY, cleared.length > 0 ? cleared : undefined);
    return cleared.map(({ contactId }) => contactId);
  });
}

async function clearPaidUp(action: Action): Promise<Cleared[]> {
  const { state, shop } = action;
  const cleared: Cleared[] = [];
  for (const contact of contactsByCollectionDate(state.contact)) {
    const { id: contactId, collectionDate } = contact;
    if (!collectionDate || isCollectable(balanceOf(state, contactId))) continue;
    await action.save(
      'contact',
      { ...contact, collectionDate: undefined },
      { isHousekeeping: true },
    );
    cleared.push({
      contactId,
      collectionDate,
      clearedOn: shop.clock.today(),
      markId: shop.clock.newId(),
    });
  }
  return cleared;
}

/** Gives the dates that are still worth remembering. */
async function restoreUnpaid(action: Action, stored: readonly Cleared[]): Promise<Cleared[]> {
  const kept: Cleared[] = [];
  for (const cleared of stored) {
    const { contactId, collectionDate, clearedOn } = cleared;
    const contact = action.state.contact.get(contactId);
    const isOld = daysBetween(clearedOn, action.shop.clock.today()) > REMEMBERED_DAYS;
    if (!contact || contact.collectionDate || isOld) continue;

    const isUnpaid =
      isCollectable(balanceOf(action.state, contactId)) &&
      isCollectable(await balanceWhenCleared(action, cleared));
    if (isUnpaid)
      await action.save('contact', { ...contact, collectionDate }, { isHousekeeping: true });
    else kept.push(cleared);
  }
  return kept;
}

/** The balance at that moment, by the ledger as it now stands. Corrections of earlier lines count. */
async function balanceWhenCleared(
  { state, transaction }: Action,
  { contactId, clearedOn, markId }: Cleared,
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
