import { shiftDay } from '@jorakhata/domain/calendar';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import type { ShopSession } from '@/services/shop-session';
import { sharedExpense } from '../acting/groups';

const MESSMATES = ['Sumon', 'হাবিব ভাই', 'Tareq'];

/** What each member paid for, the founder first. */
const SPENDING: [note: string, taka: number, daysAgo: number][][] = [
  [
    ['Gas cylinder', 1450, 12],
    ['চাল আর তেল', 2350, 3],
  ],
  [['Electricity', 1280, 9]],
  [['বুয়ার বেতন', 3000, 6]],
  [['মাছ-সবজি', 860, 1]],
];

export async function keepMess(shop: ShopSession): Promise<void> {
  const groupId = await createGroup(shop, 'Green Road mess', MESSMATES);
  const memberIds = shop.books.state.getState().group.get(groupId)?.memberIds ?? [];
  for (const [place, payerMemberId] of memberIds.entries()) {
    for (const [note, taka, daysAgo] of SPENDING[place] ?? []) {
      const more = { payerMemberId, note, date: shiftDay(shop.clock.today(), -daysAgo) };
      await saveGroupExpense(shop, sharedExpense(shop, groupId, taka * 100, more));
    }
  }
}
