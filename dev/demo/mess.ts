import { shiftDay } from '@jorakhata/domain/calendar/day';
import { equalShares } from '@jorakhata/domain/groups/shares';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import type { Khata } from '@/services/khata';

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
      const amountPaisa = taka * 100;
      await saveGroupExpense(khata, {
        id: khata.clock.newId(),
        date: shiftDay(khata.clock.today(), -daysAgo),
        groupId,
        kind: 'expense',
        payerMemberId,
        note,
        amountPaisa,
        split: 'equal',
        shares: equalShares(amountPaisa, payerMemberId, memberIds),
        deleted: false,
      });
    }
  }
}
