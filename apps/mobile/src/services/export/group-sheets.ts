import { expensesOf, joinedGroups, memberName } from '../groups/reading';
import type { Khata } from '../khata';
import { positiveCell } from './dealing-cells';
import { sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, type Worksheet } from './workbook';

export function groupSheet(books: Snapshot): Worksheet {
  const members = joinedGroups(books.state).flatMap((joined) =>
    joined.members.map((member) => ({ ...member, group: joined.group })),
  );
  return sheetOf(books, 'groups', members, [
    ['group', ({ group }) => group.name],
    ['member', ({ name }) => name],
    ['paid', ({ standing }) => amountCell(standing.paidPaisa)],
    ['share', ({ standing }) => amountCell(standing.sharePaisa)],
    ['settled', ({ standing }) => amountCell(standing.settledPaisa)],
    ['isOwed', ({ netPaisa }) => positiveCell(netPaisa)],
    ['owes', ({ netPaisa }) => positiveCell(-netPaisa)],
  ]);
}

/** A row for each share. An expense's amount stands on its first row only, so both columns add up. */
export async function groupExpenseSheet(khata: Khata, books: Snapshot): Promise<Worksheet> {
  const reading = joinedGroups(books.state).map(async (joined) =>
    (await expensesOf(khata.books, joined.group.id))
      .filter(({ lostCopyOf }) => !lostCopyOf)
      .reverse()
      .flatMap((expense) => expense.shares.map((share, nth) => ({ joined, expense, share, nth }))),
  );
  return sheetOf(books, 'groupExpenses', (await Promise.all(reading)).flat(), [
    ['group', ({ joined }) => joined.group.name],
    ['date', ({ expense }) => dayCell(expense.date)],
    ['type', ({ expense }) => books.terms[expense.kind]],
    ['payer', ({ joined, expense }) => memberName(joined, expense.payerMemberId)],
    ['amount', ({ expense, nth }) => (nth === 0 ? amountCell(expense.amountPaisa) : undefined)],
    ['member', ({ joined, share }) => memberName(joined, share.memberId)],
    ['share', ({ share }) => amountCell(share.amountPaisa)],
    ['note', ({ expense }) => expense.note],
  ]);
}
