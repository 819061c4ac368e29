import type { Day } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Books } from '@/database/books';
import { type LedgerLine, ledgerOf } from '@/database/history';
import type { Balance } from '@/database/tables';

const FIRST_READ_ROWS = 16;

/** Any change to a ledger replaces its balance, so only that contact is read again. */
const known = new WeakMap<Balance, Day>();

/** By contact: the date of the oldest due that is still unpaid. Settled contacts are left out. */
export async function oldestDueDates(books: Books): Promise<Map<string, Day>> {
  const dates = new Map<string, Day>();
  for (const [contactId, balance] of books.state.getState().balances) {
    if (balance.balancePaisa === 0) continue;
    const date = known.get(balance) ?? (await readOldestDue(books, contactId));
    if (!date) continue;
    known.set(balance, date);
    dates.set(contactId, date);
  }
  return dates;
}

/** Reads back from the newest line only as far as the unpaid ones go. */
async function readOldestDue(books: Books, contactId: string): Promise<Day | undefined> {
  for (let limit = FIRST_READ_ROWS; ; limit *= 8) {
    const lines = await ledgerOf(books, contactId, limit);
    const oldest = oldestUnpaid(lines);
    if (oldest) return oldest.date;
    // What is left is owed for a correction of a line that this ledger does not hold.
    if (lines.length < limit) return lines.findLast(({ correctsId }) => correctsId)?.date;
  }
}

/**
 * Payments settle the oldest dues first, so the balance is made of the newest. A return, reversal
 * or correction is no payment: it changes the line that it names.
 */
function oldestUnpaid(newestFirst: readonly LedgerLine[]): LedgerLine | undefined {
  const balancePaisa = newestFirst[0]?.balanceAfterPaisa ?? 0;
  const corrections = new Map<string, Paisa>();
  let leftPaisa = Math.abs(balancePaisa);
  for (const line of newestFirst) {
    const { id, correctsId } = line;
    const duePaisa = Math.sign(balancePaisa) * line.changePaisa + (corrections.get(id) ?? 0);
    if (correctsId) corrections.set(correctsId, (corrections.get(correctsId) ?? 0) + duePaisa);
    else leftPaisa -= Math.max(duePaisa, 0);
    if (leftPaisa <= 0) return line;
  }
  return undefined;
}
