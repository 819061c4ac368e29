import { shiftDay } from '@jorakhata/domain/calendar';
import { amountLine } from '@jorakhata/domain/counter/line';
import type { Expense } from '@jorakhata/domain/documents/cash';
import { saveDocument } from '@/services/documents';
import { type Phone, taka } from '../support/phones';

interface Dated {
  daysAgo?: number;
  mode?: Expense['mode'];
}

function stamp({ clock }: Phone, { daysAgo = 0, mode = 'cash' }: Dated) {
  return { id: clock.newId(), date: shiftDay(clock.today(), -daysAgo), mode };
}

/** A sale of one amount-only line, paid in full. Amounts are in taka. */
export async function sellAmount(
  phone: Phone,
  amount: number,
  more: Dated & { cost?: number } = {},
) {
  const totalPaisa = taka(amount);
  const line = amountLine('Goods', totalPaisa);
  await saveDocument(phone, {
    ...stamp(phone, more),
    kind: 'sale',
    receiptNo: '1',
    items: [{ ...line, unitCostPaisa: more.cost && taka(more.cost) }],
    discountPaisa: 0,
    totalPaisa,
    paidPaisa: totalPaisa,
  });
}

export async function spend(phone: Phone, amount: number, category: string, more: Dated = {}) {
  const expense = { ...stamp(phone, more), category, amountPaisa: taka(amount) };
  await saveDocument(phone, { ...expense, kind: 'expense' });
  return expense.id;
}
