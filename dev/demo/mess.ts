import { shiftDay } from '@jorakhata/domain/calendar/day';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import type { Khata } from '@/services/khata';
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

export async function keepMess(khata: Khata): Promise<void> {
  const groupId = await createGroup(khata, 'Green Road mess', MESSMATES);
  const memberIds = khata.books.state.getState().group.get(groupId)?.memberIds ?? [];
  for (const [place, payerMemberId] of memberIds.entries()) {
    for (const [note, taka, daysAgo] of SPENDING[place] ?? []) {
      const more = { payerMemberId, note, date: shiftDay(khata.clock.today(), -daysAgo) };
      await saveGroupExpense(khata, sharedExpense(khata, groupId, taka * 100, more));
    }
  }
}
