import type { GroupExpense, Share } from '@jorakhata/domain/groups/records';
import { idAfterDay } from '@/database/tables';
import { type JoinedGroup, joinedGroups, memberName } from '../../groups/read-groups';
import { positiveCell } from './document-cells';
import { rowsInBatches } from './history-by-day';
import { isWithin, sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, type Worksheet } from './worksheet';

export function groupSheet(books: Snapshot): Worksheet {
  const members = joinedGroups(books.state).flatMap((joined) =>
    joined.members.map((member) => ({ ...member, group: joined.group })),
  );
  return sheetOf(
    books,
    'groups',
    [members],
    [
      ['group', ({ group }) => group.name],
      ['member', ({ name }) => name],
      ['paid', ({ totals: standing }) => amountCell(standing.paidPaisa)],
      ['share', ({ totals: standing }) => amountCell(standing.sharePaisa)],
      ['settled', ({ totals: standing }) => amountCell(standing.settledPaisa)],
      ['isOwed', ({ netPaisa }) => positiveCell(netPaisa)],
      ['owes', ({ netPaisa }) => positiveCell(-netPaisa)],
    ],
  );
}

interface ShareRow {
  joined: JoinedGroup;
  expense: GroupExpense;
  share: Share;
  nth: number;
}

async function* sharesIn({ state, read, range }: Snapshot): AsyncIterable<ShareRow[]> {
  for (const joined of joinedGroups(state)) {
    for await (const rows of rowsInBatches(read, 'groupBook', `${joined.group.id}/`)) {
      const ids = rows.map(([key]) => idAfterDay(key));
      yield (await read.getMany('groupExpense', ids)).flatMap((expense) =>
        !expense || expense.lostCopyOf || !isWithin(range, expense.date)
          ? []
          : expense.shares.map((share, nth) => ({ joined, expense, share, nth })),
      );
    }
  }
}

/** A row for each share. An expense's amount stands on its first row only, so both columns add up. */
export function groupExpenseSheet(books: Snapshot): Worksheet {
  return sheetOf(books, 'groupExpenses', sharesIn(books), [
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
