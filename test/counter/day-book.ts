import { shiftDay } from '@jorakhata/domain/calendar';
import { amountLine } from '@jorakhata/domain/counter/line';
import type { Expense } from '@jorakhata/domain/documents/cash';
import { saveDocument } from '@/services/documents';
import { type Phone, taka } from '../support/phones';
import { newProduct } from './counter';

interface Dated {
  daysAgo?: number;
  mode?: Expense['mode'];
}

function stamp({ clock }: Phone, { daysAgo = 0, mode = 'cash' }: Dated) {
  return { id: clock.newId(), date: shiftDay(clock.today(), -daysAgo), mode };
}

/** A sale of one line, paid in full. Without a cost it names no product. Amounts are in taka. */
export async function sellAmount(
  phone: Phone,
  amount: number,
  more: Dated & { cost?: number } = {},
) {
  const totalPaisa = taka(amount);
  const line = amountLine('Goods', totalPaisa);
  const { cost } = more;
  const product = cost ? await newProduct(phone, 'Goods', { price: amount, cost }) : undefined;
  await saveDocument(phone, {
    ...stamp(phone, more),
    kind: 'sale',
    receiptNo: '1',
    items: [{ ...line, productId: product?.id }],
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
